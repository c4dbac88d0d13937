import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PHOTO_FILE = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
};

function FakeViewfinder({ ref, position, onReady }) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => PHOTO_FILE }));
  useEffect(() => onReady(), [onReady]);
  return <View aria-label={`Viewfinder: ${position}`} />;
}

/** Choose a value with fireEvent(screen.getByLabelText('Picker'), 'confirm', date). */
function FakeDateTimePicker(props) {
  return <View aria-label="Picker" {...props} />;
}

export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
}

export function createFakeServices(overrides = {}) {
  return {
    config: { apiUrl: 'http://api.test' },
    keyValueStorage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    networkStatus: { subscribe: () => () => {} },
    location: {
      requestPermission: async () => false,
      getCurrentPosition: async () => ({ status: 'denied' }),
    },
    MapView: () => <View aria-label="Map" />,
    DateTimePicker: FakeDateTimePicker,
    camera: {
      getPermission: () => 'granted',
      requestPermission: async () => 'granted',
      Viewfinder: FakeViewfinder,
    },
    photoPicker: { pickPhotos: jest.fn(async () => [PHOTO_FILE]) },
    documentPicker: { pickFile: jest.fn(async () => null) },
    fileSystem: {
      readBytes: async () => new Uint8Array(),
      createUploadBody: async () => new FormData(),
    },
    share: {
      shareLink: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    maps: { openDirections: jest.fn(async () => {}) },
    push: {
      registerDevice: jest.fn(async () => null),
      onMessage: jest.fn(() => () => {}),
      onPress: jest.fn(() => () => {}),
      clearNotifications: jest.fn(async () => {}),
      showLocalNotification: jest.fn(async () => {}),
    },
    socialSignIn: { providers: [], signIn: jest.fn(async () => null) },
    crashReporter: { reportError: jest.fn() },
    billing: null,
    AdSlot: null,
    ...overrides,
  };
}
