import NetInfo from '@react-native-community/netinfo';
import { nativeNetworkStatus } from '../../../src/services/native/networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(handleState =>
    handleState({ isConnected }),
  );
  nativeNetworkStatus.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expectedValue);
});
