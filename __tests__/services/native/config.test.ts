import { NativeModules, Platform } from 'react-native';
import { resolveDevelopmentApiUrl } from '../../../dev/developmentApiUrl';
import { readNativeConfig } from '../../../src/services/native/config';

jest.mock('react-native-config', () => ({
  API_URL: 'https://api.example.com/',
  BUGSNAG_API_KEY: '',
  GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
}));

it('removes the trailing slash of API_URL', () => {
  expect(readNativeConfig().apiUrl).toBe('https://api.example.com');
});

it('reads an empty setting as null', () => {
  expect(readNativeConfig().bugsnagApiKey).toBeNull();
});

it.each(['android', 'ios'])('selects the Google client of %s', platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(readNativeConfig().googleClientId).toBe(`${platform}-client`);
});

it.each([
  [
    'http://10.0.2.2:8081/dev/index.bundle',
    'http://localhost:8000',
    'http://10.0.2.2:8000',
  ],
  [
    'http://10.0.2.2:8081/dev/index.bundle',
    'https://api.example.com',
    'https://api.example.com',
  ],
  ['file:///main.jsbundle', 'http://localhost:8000', 'http://localhost:8000'],
])(
  'a debug bundle from %s resolves %s to %s',
  (scriptURL, apiUrl, expectedUrl) => {
    NativeModules.SourceCode = { getConstants: () => ({ scriptURL }) };
    expect(resolveDevelopmentApiUrl(apiUrl)).toBe(expectedUrl);
  },
);
