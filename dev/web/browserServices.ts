import type { Services } from '../../src/services';
import type { NetworkStatus } from '../../src/services/networkStatus';
import type { KeyValueStorage } from '../../src/services/storage';
import { fakeLocation } from './fakeLocation';
import { LeafletMapView } from './LeafletMapView';

const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const browserNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, controller);
    window.addEventListener('offline', reportStatus, controller);
    reportStatus();
    return () => controller.abort();
  },
};

export const browserServices: Services = {
  config: { apiUrl: `http://127.0.0.1:${import.meta.env.API_PORT}` },
  keyValueStorage: browserStorage,
  secureStorage: browserStorage,
  networkStatus: browserNetworkStatus,
  location: fakeLocation,
  MapView: LeafletMapView,
};
