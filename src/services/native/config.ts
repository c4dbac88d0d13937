import Config from 'react-native-config';
import type { AppConfig } from '../config';

export function readNativeConfig(): AppConfig {
  return { apiUrl: (Config.API_URL ?? '').replace(/\/+$/, '') };
}
