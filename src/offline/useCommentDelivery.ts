import { useCallback } from 'react';
import { insertComment } from '../api/commentPages';
import { getErrorMessage } from '../api/errors';
import { generatedApi } from '../api/generated';
import { useToast } from '../components/common/ToastProvider';
import type { AppThunk } from '../store/createAppStore';
import { useAppDispatch } from '../store/hooks';
import { itemRefused, itemRemoved, type QueuedComment } from './sendQueueSlice';
import { isTransientError } from './transientErrors';
import { useRetriedDelivery, type DeliveryOutcome } from './useRetriedDelivery';
import { useQueuedComments } from './useSendQueue';

function sendComment({
  runId,
  clientId,
  text,
}: QueuedComment): AppThunk<Promise<DeliveryOutcome>> {
  return async dispatch => {
    const { data, error } = await dispatch(
      generatedApi.endpoints.createComment.initiate(
        { runId, commentInput: { clientId, text } },
        { track: false },
      ),
    );
    if (data) {
      dispatch(insertComment(runId, data));
      dispatch(itemRemoved(clientId));
      return 'sent';
    }
    if (isTransientError(error)) {
      return 'pending';
    }
    dispatch(itemRefused({ clientId, refusal: getErrorMessage(error) }));
    return 'refused';
  };
}

/** Sends the first pending comment, with backoff, until the server accepts or refuses it. */
export function useCommentDelivery(): void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const firstComment = useQueuedComments().find(
    ({ refusal }) => refusal === null,
  );
  const deliverComment = useCallback(
    async (comment: QueuedComment) => {
      const outcome = await dispatch(sendComment(comment));
      if (outcome === 'refused') {
        showToast('Your comment couldn’t be posted.', 'error');
      }
      return outcome;
    },
    [dispatch, showToast],
  );
  useRetriedDelivery(firstComment, deliverComment);
}
