import { isAnyOf } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import type { AppThunk, StartAppListening } from './createAppStore';
import {
  onboardingCompleted,
  sessionEnded,
  sessionRestored,
  sessionStarted,
} from './sessionSlice';

export const SESSION_STORAGE_KEY = 'pacefolk.session';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    // The keychain rejects after a device restore invalidates its key. The user then signs in.
    const storedGrant = await secureStorage
      .getItem(SESSION_STORAGE_KEY)
      .catch(() => null);
    dispatch(sessionRestored(storedGrant ? JSON.parse(storedGrant) : null));
  };
}

/** Mirrors the session in the keychain, and drops the user's data when the session ends. */
export function listenToSession(startListening: StartAppListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, onboardingCompleted),
    effect: (_action, { extra, getState }) =>
      extra.secureStorage.setItem(
        SESSION_STORAGE_KEY,
        JSON.stringify(getState().session.grant),
      ),
  });
  startListening({
    actionCreator: sessionEnded,
    async effect(_action, { extra, dispatch }) {
      // First, so that a keychain error cannot leave the data to the next user.
      dispatch(baseApi.util.resetApiState());
      await Promise.all([
        extra.secureStorage.removeItem(SESSION_STORAGE_KEY),
        extra.push.clearNotifications(),
      ]);
    },
  });
}
