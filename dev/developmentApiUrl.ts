import { NativeModules } from 'react-native';

/**
 * Replaces localhost in apiUrl with the host that served the bundle. On an emulator or a phone,
 * localhost is the device itself, and Metro's host is the computer that also runs the API.
 */
export function resolveDevelopmentApiUrl(apiUrl: string): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const metroHost = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];
  return metroHost ? apiUrl.replace('//localhost', `//${metroHost}`) : apiUrl;
}
