import { useNavigation } from '@react-navigation/native';
import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { generatedApi, type ChatMessage } from '../api/generated';
import { messagePagesApi } from '../api/messagePages';
import { messageReceived } from '../api/socketActions';
import type { RootParamList } from '../navigation/types';
import type { AppThunk } from '../store/createAppStore';
import { useAppDispatch } from '../store/hooks';

const { getNotificationPreferences } = generatedApi.endpoints;

function notifyOfMessage(
  { id, senderId, text }: ChatMessage,
  openThreadUserId: string | undefined,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    if (senderId === openThreadUserId && getState().api.config.focused) {
      return;
    }
    const { data: preferences } = await dispatch(
      getNotificationPreferences.initiate(undefined, { subscribe: false }),
    );
    const { data: thread } = await dispatch(
      messagePagesApi.endpoints.messagePages.initiate(
        { userId: senderId },
        { subscribe: false },
      ),
    );
    const sender = thread?.pages[0].peer;
    if (sender && !preferences?.disabledKinds.includes('message_received')) {
      // The server's push message has the same id, so it replaces this notification.
      await push.showLocalNotification({
        id,
        title: sender.displayName,
        body: text,
        path: `messages/${senderId}`,
      });
    }
  };
}

/** Shows a local notification for each incoming message whose thread is not on screen. */
export function useMessageNotifications(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    function getOpenThreadUserId(): string | undefined {
      const route = navigation.getState()?.routes.at(-1);
      return route?.name === 'Thread'
        ? (route.params as RootParamList['Thread']).userId
        : undefined;
    }

    const listener = {
      actionCreator: messageReceived,
      effect: ({ payload }: ReturnType<typeof messageReceived>) =>
        dispatch(notifyOfMessage(payload, getOpenThreadUserId())),
    };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [dispatch, navigation]);
}
