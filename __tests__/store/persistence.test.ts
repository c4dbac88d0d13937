import { waitFor } from '@testing-library/react-native';
import { generatedApi } from '../../src/api/generated';
import { connectionChanged } from '../../src/store/connectionSlice';
import { createAppStore } from '../../src/store/createAppStore';
import { preferencesChanged } from '../../src/store/preferencesSlice';
import { sessionEnded, sessionStarted } from '../../src/store/sessionSlice';
import { installFakeApi } from '../support/fakeApi';
import { createFakeServices, createFakeStorage } from '../support/fakeServices';
import { stallResponse } from '../support/offline';

const CACHE_STORAGE_KEY = 'pacefolk.v1.responseCache';
const SEND_QUEUE = { userId: 'user-id', items: [{ clientId: 'client-id' }] };

async function restoreStore(serviceOverrides) {
  const store = createAppStore(createFakeServices(serviceOverrides));
  await waitFor(() => expect(store.getState().session.isRestored).toBe(true));
  return store;
}

it.each([
  ['cannot be read', () => Promise.reject(new Error('row is too large'))],
  ['is not JSON', async () => '{"responses":'],
])(
  'keeps the send queue when the stored cache %s',
  async (_name, readCache) => {
    const storage = createFakeStorage({
      'pacefolk.v1.sendQueue': JSON.stringify(SEND_QUEUE),
    });
    const getItem = key =>
      key === CACHE_STORAGE_KEY ? readCache() : storage.getItem(key);

    const store = await restoreStore({
      keyValueStorage: { ...storage, getItem },
    });

    expect(store.getState().sendQueue).toEqual(SEND_QUEUE);
  },
);

it('writes a change once while its write is running', async () => {
  const setItem = jest.fn(stallResponse);
  const store = await restoreStore({
    keyValueStorage: { ...createFakeStorage(), setItem },
  });
  store.dispatch(preferencesChanged({ unitSystem: 'imperial' }));

  store.dispatch(connectionChanged(false));

  expect(
    setItem.mock.calls.filter(([, json]) => json.includes('imperial')),
  ).toHaveLength(1);
});

it('drops the server data at the end of a session without waiting for the keychain', async () => {
  installFakeApi();
  const { getOwnProfile } = generatedApi.endpoints;
  const store = await restoreStore({
    secureStorage: { ...createFakeStorage(), removeItem: stallResponse },
  });
  store.dispatch(sessionStarted({ token: 'token', userId: 'user-id' }));
  await store.dispatch(getOwnProfile.initiate()).unwrap();

  store.dispatch(sessionEnded('expired'));

  expect(getOwnProfile.select()(store.getState()).data).toBeUndefined();
});

it('clears the displayed notifications at the end of a session', async () => {
  const push = { clearNotifications: jest.fn(async () => {}) };
  const store = await restoreStore({ push });
  store.dispatch(sessionStarted({ token: 'token', userId: 'user-id' }));

  store.dispatch(sessionEnded('expired'));

  expect(push.clearNotifications).toHaveBeenCalledTimes(1);
});
