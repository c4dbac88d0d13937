import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useMarkMessagesReadMutation,
  type ChatMessage,
} from '../../api/generated';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppSelector } from '../../store/hooks';

/** Marks the messages from userId as read while the thread is on screen. */
export function useReadMarker(userId: string, messages: ChatMessage[]): void {
  const [markMessagesRead] = useMarkMessagesReadMutation();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useAppSelector(state => state.api.config.focused);
  const isOffline = useIsOffline();
  const canMark = isScreenFocused && isAppFocused && !isOffline;
  const messageId = messages.find(({ senderId }) => senderId === userId)?.id;

  useEffect(() => {
    if (canMark && messageId) {
      markMessagesRead({ userId, readMarkerInput: { messageId } });
    }
  }, [canMark, markMessagesRead, messageId, userId]);
}
