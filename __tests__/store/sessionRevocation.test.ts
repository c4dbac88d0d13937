import { waitFor } from '@testing-library/react-native';
import { connectionChanged } from '../../src/store/connectionSlice';
import { createAppStore } from '../../src/store/createAppStore';
import { UNREVOKED_TOKEN_STORAGE_KEY } from '../../src/store/sessionRevocation';
import { sessionEnded, sessionStarted } from '../../src/store/sessionSlice';
import { installFakeApi } from '../support/fakeApi';
import { createFakeServices } from '../support/fakeServices';
import { failConnection } from '../support/offline';

async function signOutWithoutConnection() {
  const revokeSession = jest.fn().mockImplementationOnce(failConnection);
  installFakeApi({ 'DELETE /sessions/current': revokeSession });
  const services = createFakeServices();
  const store = createAppStore(services);
  await waitFor(() => expect(store.getState().session.isRestored).toBe(true));
  store.dispatch(sessionStarted({ token: 'old-token', userId: 'user-id' }));
  store.dispatch(sessionEnded('signedOut'));
  await waitFor(() => expect(revokeSession).toHaveBeenCalledTimes(1));
  return { store, services, revokeSession };
}

it('revokes a session that was signed out offline on reconnect', async () => {
  const { store, services, revokeSession } = await signOutWithoutConnection();

  store.dispatch(connectionChanged(true));

  await waitFor(async () =>
    expect(
      await services.secureStorage.getItem(UNREVOKED_TOKEN_STORAGE_KEY),
    ).toBeNull(),
  );
  const [request] = revokeSession.mock.calls[1];
  expect(request.headers.get('Authorization')).toBe('Bearer old-token');
});

it('revokes a session that is still unrevoked at the next sign-in', async () => {
  const { store, revokeSession } = await signOutWithoutConnection();

  store.dispatch(sessionStarted({ token: 'new-token', userId: 'other-id' }));

  await waitFor(() => expect(revokeSession).toHaveBeenCalledTimes(2));
  const [request] = revokeSession.mock.calls[1];
  expect(request.headers.get('Authorization')).toBe('Bearer old-token');
});
