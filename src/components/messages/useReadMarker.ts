import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ChatMessage } from '../../api/generated';
import { clearUnreadCount } from '../../api/messagePages';
import { markerQueued } from '../../offline/readMarkersSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Marks the messages from userId as read while the thread is on screen, also offline. */
export function useReadMarker(userId: string, messages: ChatMessage[]): void {
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useAppSelector(state => state.api.config.focused);
  const isOnScreen = isScreenFocused && isAppFocused;
  const messageId = messages.find(({ senderId }) => senderId === userId)?.id;

  useEffect(() => {
    if (isOnScreen && messageId) {
      dispatch(markerQueued({ userId, messageId }));
      dispatch(clearUnreadCount(messageId));
    }
  }, [dispatch, isOnScreen, messageId, userId]);
}
