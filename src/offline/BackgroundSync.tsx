import { useChatConnection } from '../hooks/useChatConnection';
import { useCommentDelivery } from './useCommentDelivery';
import { useJoinedRunPrefetch } from './useJoinedRunPrefetch';
import { useMessageDelivery } from './useMessageDelivery';

/** Runs the socket, drains the send queue and caches joined runs. Mount it once per session. */
export function BackgroundSync() {
  useMessageDelivery(useChatConnection());
  useCommentDelivery();
  useJoinedRunPrefetch('going');
  useJoinedRunPrefetch('organising');
  return null;
}
