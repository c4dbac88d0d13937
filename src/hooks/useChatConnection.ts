import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { ChatSocket, type ChatConnection } from '../api/chatSocket';
import { handleSocketEvent, refetchMissedData } from '../api/socketEvents';
import { useServices } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sessionEnded } from '../store/sessionSlice';
import { useIsOffline } from './useIsOffline';

/** Runs the app's one socket. Returns its connection while that is open. */
export function useChatConnection(): ChatConnection | null {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices().config;
  const token = useAppSelector(state => state.session.grant?.token);
  const isOffline = useIsOffline();
  const [connection, setConnection] = useState<ChatConnection | null>(null);

  useEffect(() => {
    if (!token || isOffline) {
      return undefined;
    }
    const socket = new ChatSocket({
      apiUrl,
      token,
      onConnectionChange: setConnection,
      onEvent: event => dispatch(handleSocketEvent(event)),
      onUnauthenticated: () => dispatch(sessionEnded('expired')),
    });
    socket.connect();
    // The system can drop a background app's connection without a close event.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        socket.connect();
      }
    });
    return () => {
      subscription.remove();
      socket.disconnect();
    };
  }, [apiUrl, dispatch, isOffline, token]);

  useEffect(() => {
    if (connection) {
      dispatch(refetchMissedData(connection));
    }
  }, [connection, dispatch]);

  return connection;
}
