import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '..';
import { readNativeConfig } from './config';
import { GoogleMapView } from './GoogleMapView';
import { createNativeLocation } from './location';
import { nativeNetworkStatus } from './networkStatus';
import { keychainStorage } from './secureStorage';

export function createNativeServices(): Services {
  return {
    config: readNativeConfig(),
    keyValueStorage: AsyncStorage,
    secureStorage: keychainStorage,
    networkStatus: nativeNetworkStatus,
    location: createNativeLocation(),
    MapView: GoogleMapView,
  };
}
