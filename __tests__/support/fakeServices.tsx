import { View } from 'react-native';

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
    ...overrides,
  };
}
