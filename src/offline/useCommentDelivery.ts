import { useEffect } from 'react';
import { insertComment } from '../api/commentPages';
import { getErrorCode, getErrorMessage } from '../api/errors';
import { generatedApi } from '../api/generated';
import { useToast } from '../components/common/ToastProvider';
import { useIsOffline } from '../hooks/useIsOffline';
import type { AppThunk } from '../store/createAppStore';
import { useAppDispatch } from '../store/hooks';
import { getBackoffDelayMs } from '../utils/backoff';
import { itemRefused, itemRemoved, type QueuedComment } from './sendQueueSlice';
import { TRANSIENT_ERROR_CODES } from './transientErrors';
import { useQueuedComments } from './useSendQueue';

function sendComment({
  runId,
  clientId,
  text,
}: QueuedComment): AppThunk<Promise<'sent' | 'refused' | 'pending'>> {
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
    const code = getErrorCode(error);
    if (code === undefined || TRANSIENT_ERROR_CODES.includes(code)) {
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
  const isOffline = useIsOffline();
  const comment = useQueuedComments().find(({ refusal }) => refusal === null);

  useEffect(() => {
    if (!comment || isOffline) {
      return undefined;
    }
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const attemptSend = async (failureCount: number): Promise<void> => {
      const outcome = await dispatch(sendComment(comment));
      if (outcome === 'refused') {
        showToast('Your comment couldn’t be posted.', 'error');
      }
      if (outcome === 'pending' && !isCancelled) {
        timer = setTimeout(
          () => attemptSend(failureCount + 1),
          getBackoffDelayMs(failureCount),
        );
      }
    };
    attemptSend(0);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [comment, dispatch, isOffline, showToast]);
}
