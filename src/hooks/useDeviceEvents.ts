import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { connectionChanged } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshPosition } from '../store/locationThunks';

/** Reports foreground and connectivity changes to the store, and keeps the position current. */
export function useDeviceEvents(): void {
  const dispatch = useAppDispatch();
  const { networkStatus } = useServices();
  const isRestored = useAppSelector(state => state.session.isRestored);

  useEffect(() => {
    // Rehydration replaces the whole state, so it would discard an earlier report.
    if (!isRestored) {
      return undefined;
    }
    dispatch(refreshPosition());
    return setupListeners(
      dispatch,
      (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
        const appStateSubscription = AppState.addEventListener(
          'change',
          appState => {
            dispatch(appState === 'active' ? onFocus() : onFocusLost());
            if (appState === 'active') {
              dispatch(refreshPosition());
            }
          },
        );
        const unsubscribeFromNetwork = networkStatus.subscribe(isConnected => {
          dispatch(connectionChanged(isConnected));
          dispatch(isConnected ? onOnline() : onOffline());
        });
        return () => {
          appStateSubscription.remove();
          unsubscribeFromNetwork();
        };
      },
    );
  }, [dispatch, networkStatus, isRestored]);
}
