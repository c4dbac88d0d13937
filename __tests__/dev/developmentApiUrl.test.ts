import { NativeModules } from 'react-native';
import { resolveDevelopmentApiUrl } from '../../dev/developmentApiUrl';

it.each([
  [
    'an Android emulator',
    'http://10.0.2.2:8081/dev/index.bundle',
    'http://10.0.2.2:8000',
  ],
  [
    'an iOS simulator',
    'http://localhost:8081/dev/index.bundle',
    'http://localhost:8000',
  ],
  [
    'a phone',
    'http://192.168.1.20:8081/dev/index.bundle',
    'http://192.168.1.20:8000',
  ],
  ['an embedded bundle', 'file:///app/main.jsbundle', 'http://localhost:8000'],
])('resolves localhost for %s', (_device, scriptURL, expectedUrl) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });

  expect(resolveDevelopmentApiUrl('http://localhost:8000')).toBe(expectedUrl);
});
