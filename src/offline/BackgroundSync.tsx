import { useChatConnection } from '../hooks/useChatConnection';
import { useCommentDelivery } from './useCommentDelivery';
import { useJoinedRunPrefetch } from './useJoinedRunPrefetch';
import { useMessageDelivery } from './useMessageDelivery';
import { useReadMarkerDelivery } from './useReadMarkerDelivery';
import { useReceiptDelivery } from './useReceiptDelivery';

/** Runs the socket, delivers what is queued, and caches joined runs. Mount it once per session. */
export function BackgroundSync() {
  useMessageDelivery(useChatConnection());
  useCommentDelivery();
  useReadMarkerDelivery();
  useReceiptDelivery();
  useJoinedRunPrefetch('going');
  useJoinedRunPrefetch('organising');
  return null;
}
