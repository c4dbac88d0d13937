import type { Services } from '../../src/services';
import type { NetworkStatus } from '../../src/services/networkStatus';
import type { KeyValueStorage } from '../../src/services/storage';
import { FakeAdSlot } from '../fakes/FakeAdSlot';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakePush } from '../fakes/fakePush';
import { createFakeSocialSignIn } from '../fakes/fakeSocialSignIn';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import {
  browserDocumentPicker,
  browserFileSystem,
  browserPhotoPicker,
} from './browserFiles';
import { browserMapsApp, browserShare } from './browserSharing';
import { fakeCamera } from './fakeCamera';
import { fakeLocation } from './fakeLocation';
import { LeafletMapView } from './LeafletMapView';
import { removeSystemBanners, showSystemBanner } from './systemBanner';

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

const apiUrl = `http://127.0.0.1:${import.meta.env.API_PORT}`;
// Opening the preview with ?billing=none shows the paywall of a release build.
const hasBilling =
  new URLSearchParams(location.search).get('billing') !== 'none';

export const browserServices: Services = {
  config: { apiUrl },
  keyValueStorage: browserStorage,
  secureStorage: browserStorage,
  networkStatus: browserNetworkStatus,
  location: fakeLocation,
  camera: fakeCamera,
  photoPicker: browserPhotoPicker,
  documentPicker: browserDocumentPicker,
  fileSystem: browserFileSystem,
  share: browserShare,
  maps: browserMapsApp,
  push: createFakePush({
    registerDevice: async () => null,
    // A banner is a link, which the browser opens.
    onPress: () => () => {},
    clearNotifications: async () => removeSystemBanners(),
    showLocalNotification: async ({ title, body, path }) =>
      showSystemBanner(title, body, path),
  }),
  socialSignIn: createFakeSocialSignIn(apiUrl),
  crashReporter: { reportError: error => console.error(error) },
  billing: hasBilling ? createFakeBilling(apiUrl, browserStorage) : null,
  AdSlot: FakeAdSlot,
  MapView: LeafletMapView,
  DateTimePicker: BrowserDateTimePicker,
};
