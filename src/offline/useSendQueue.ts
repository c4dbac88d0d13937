import { createSelector, nanoid } from '@reduxjs/toolkit';
import { useToast } from '../components/common/ToastProvider';
import type { RootState } from '../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  itemQueued,
  MAX_QUEUE_LENGTH,
  type QueuedComment,
  type QueuedMessage,
  type QueueTarget,
} from './sendQueueSlice';

const selectItems = (state: RootState) => state.sendQueue.items;
const selectMessages = createSelector(selectItems, items =>
  items.filter(item => item.kind === 'message'),
);
const selectComments = createSelector(selectItems, items =>
  items.filter(item => item.kind === 'comment'),
);

export function useQueuedMessages(): QueuedMessage[] {
  return useAppSelector(selectMessages);
}

export function useQueuedComments(): QueuedComment[] {
  return useAppSelector(selectComments);
}

/** Returns a function that queues text and returns whether the queue had capacity for it. */
export function useEnqueue(): (target: QueueTarget, text: string) => boolean {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isFull = useAppSelector(
    state => selectItems(state).length >= MAX_QUEUE_LENGTH,
  );
  return (target, text) => {
    if (isFull) {
      showToast('Too much is waiting to send. Reconnect first.', 'error');
      return false;
    }
    dispatch(
      itemQueued({
        ...target,
        clientId: nanoid(),
        text,
        createdAt: new Date().toISOString(),
        refusal: null,
      }),
    );
    return true;
  };
}
