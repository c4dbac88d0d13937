import { isAnyOf } from '@reduxjs/toolkit';
import type { Services } from '../services';
import { connectionChanged } from './connectionSlice';
import type { StartAppListening } from './createAppStore';
import { sessionEnded, sessionRestored, sessionStarted } from './sessionSlice';

export const UNREVOKED_TOKEN_STORAGE_KEY = 'pacefolk.unrevokedToken';

/** Revokes token on the server. It stays in the keychain until the server has answered. */
async function revokeToken(
  { config, secureStorage }: Services,
  token: string,
): Promise<void> {
  // baseQuery sends only the current session's token, and the API reset aborts its requests.
  const request = new Request(`${config.apiUrl}/sessions/current`, {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${token}` },
  });
  const response = await fetch(request).catch(() => null);
  if (response?.ok || response?.status === 401) {
    await secureStorage.removeItem(UNREVOKED_TOKEN_STORAGE_KEY);
  }
}

/**
 * Signing out does not wait for the server. This revokes the session then, or else at the next
 * launch, reconnection or sign-in.
 */
export function listenToSignOut(startListening: StartAppListening): void {
  startListening({
    actionCreator: sessionEnded,
    async effect({ payload: reason }, { extra, getOriginalState }) {
      const token = getOriginalState().session.grant?.token;
      if (reason === 'signedOut' && token) {
        await extra.secureStorage.setItem(UNREVOKED_TOKEN_STORAGE_KEY, token);
        await revokeToken(extra, token);
      }
    },
  });
  startListening({
    matcher: isAnyOf(sessionRestored, sessionStarted, connectionChanged),
    async effect(_action, { extra, getState }) {
      const token = await extra.secureStorage.getItem(
        UNREVOKED_TOKEN_STORAGE_KEY,
      );
      if (token && getState().connection.isConnected) {
        await revokeToken(extra, token);
      }
    },
  });
}
