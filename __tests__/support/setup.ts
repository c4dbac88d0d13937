import { configure } from '@testing-library/react-native';
import { installFakeSocket } from './fakeSocket';

configure({ asyncUtilTimeout: 10_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so FlashList would render no rows.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

// RTK Query keeps unused data on a 60 s timer, which would outlive the test environment.
beforeEach(() => jest.useFakeTimers());
beforeEach(installFakeSocket);
afterEach(() => jest.clearAllTimers());
