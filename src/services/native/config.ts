import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { AppConfig } from '../config';

export interface NativeConfig extends AppConfig {
  bugsnagApiKey: string | null;
  /** This platform's OAuth client id. */
  googleClientId: string | null;
  isAppleSignInEnabled: boolean;
}

export function readNativeConfig(): NativeConfig {
  const googleClientId =
    Platform.OS === 'ios'
      ? Config.GOOGLE_IOS_CLIENT_ID
      : Config.GOOGLE_ANDROID_CLIENT_ID;
  return {
    apiUrl: (Config.API_URL ?? '').replace(/\/+$/, ''),
    bugsnagApiKey: Config.BUGSNAG_API_KEY || null,
    googleClientId: googleClientId || null,
    isAppleSignInEnabled: Config.APPLE_SIGN_IN_ENABLED === 'true',
  };
}
