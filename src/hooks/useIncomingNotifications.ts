import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { generatedApi } from '../api/generated';
import { notificationReceived } from '../api/socketActions';
import { useServices } from '../services';
import type { PushMessage } from '../services/push';
import type { AppThunk } from '../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../store/hooks';

const NOTIFICATION_LIST_PATH = 'notifications';
const { getNotification, registerPushDevice } = generatedApi.endpoints;

function registerDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { push }) => {
    const token = await push.registerDevice();
    if (token) {
      await dispatch(
        registerPushDevice.initiate(
          { pushDeviceInput: { token } },
          { track: false },
        ),
      );
    }
  };
}

/** Resolves to null for a notification that the server hides from this user. */
function fetchMessage(
  notificationId: string,
): AppThunk<Promise<PushMessage | null>> {
  return async dispatch => {
    const { data } = await dispatch(
      getNotification.initiate({ notificationId }, { subscribe: false }),
    );
    if (!data) {
      return null;
    }
    const { id, title, body, path } = data;
    return { id, title, body, path: path ?? NOTIFICATION_LIST_PATH };
  };
}

/** Registers the device, and shows each push message or socket notification once. */
export function useIncomingNotifications(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const sessionToken = useAppSelector(({ session: { grant } }) =>
    grant?.hasProfile ? grant.token : null,
  );

  useEffect(() => {
    if (sessionToken === null) {
      return undefined;
    }
    const shownIds = new Set<string>();
    function showOnce(message: PushMessage | null): void {
      if (message && !shownIds.has(message.id)) {
        shownIds.add(message.id);
        push.showLocalNotification(message);
      }
    }

    dispatch(registerDevice());
    const unsubscribeFromPush = push.onMessage(message => {
      dispatch(generatedApi.util.invalidateTags(['notifications']));
      showOnce(message);
    });
    const socketListener = {
      actionCreator: notificationReceived,
      effect: async ({ payload }: ReturnType<typeof notificationReceived>) =>
        showOnce(await dispatch(fetchMessage(payload.notificationId))),
    };
    dispatch(addListener(socketListener));
    return () => {
      unsubscribeFromPush();
      dispatch(removeListener(socketListener));
    };
  }, [dispatch, push, sessionToken]);
}
