import { useChatConnection } from '../hooks/useChatConnection';
import { useCommentDelivery } from './useCommentDelivery';
import { useJoinedRunPrefetch } from './useJoinedRunPrefetch';
import { useMessageDelivery } from './useMessageDelivery';
import { useReceiptDelivery } from './useReceiptDelivery';

/** Runs the socket, delivers queued items and receipts, and caches joined runs. Mount it once per session. */
export function BackgroundSync() {
  useMessageDelivery(useChatConnection());
  useCommentDelivery();
  useReceiptDelivery();
  useJoinedRunPrefetch('going');
  useJoinedRunPrefetch('organising');
  return null;
}
