import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '..';
import { nativeCamera } from './camera';
import { readNativeConfig } from './config';
import { createCrashReporter } from './crashReporter';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileSystem } from './fileSystem';
import { GoogleMapView } from './GoogleMapView';
import { createNativeLocation } from './location';
import { nativeMapsApp } from './mapsApp';
import { nativeNetworkStatus } from './networkStatus';
import { nativePhotoPicker } from './photoPicker';
import { createNativePush } from './push';
import { keychainStorage } from './secureStorage';
import { nativeShare } from './share';
import { createNativeSocialSignIn } from './socialSignIn';
import { SystemDateTimePicker } from './SystemDateTimePicker';

export function createNativeServices(): Services {
  const config = readNativeConfig();
  return {
    // First, so that it reports errors in the creation of the other services.
    crashReporter: createCrashReporter(config.bugsnagApiKey),
    config: { apiUrl: config.apiUrl },
    keyValueStorage: AsyncStorage,
    secureStorage: keychainStorage,
    networkStatus: nativeNetworkStatus,
    location: createNativeLocation(AsyncStorage),
    camera: nativeCamera,
    photoPicker: nativePhotoPicker,
    documentPicker: nativeDocumentPicker,
    fileSystem: nativeFileSystem,
    share: nativeShare,
    maps: nativeMapsApp,
    push: createNativePush(),
    socialSignIn: createNativeSocialSignIn(config),
    billing: null,
    AdSlot: null,
    MapView: GoogleMapView,
    DateTimePicker: SystemDateTimePicker,
  };
}
