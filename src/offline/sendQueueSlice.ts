import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SubjectReference, UserSummary } from '../api/generated';
import {
  sessionEnded,
  sessionRestored,
  sessionStarted,
} from '../store/sessionSlice';

export const MAX_QUEUE_LENGTH = 100;

interface MessageTarget {
  kind: 'message';
  recipient: UserSummary;
  subject: SubjectReference | null;
}

interface CommentTarget {
  kind: 'comment';
  runId: string;
}

interface QueuedText {
  clientId: string;
  text: string;
  createdAt: string;
  /** Why the server refused the item, in users' words. null while it is pending. */
  refusal: string | null;
}

export type QueueTarget = MessageTarget | CommentTarget;
export type QueuedMessage = QueuedText & MessageTarget;
export type QueuedComment = QueuedText & CommentTarget;
export type QueuedItem = QueuedMessage | QueuedComment;

interface SendQueueState {
  userId: string | null;
  /** In sending order. */
  items: QueuedItem[];
}

const initialState: SendQueueState = { userId: null, items: [] };

/** The messages and comments that the server has not acknowledged. */
export const sendQueueSlice = createSlice({
  name: 'sendQueue',
  initialState,
  reducers: {
    itemQueued(state, action: PayloadAction<QueuedItem>) {
      state.items.push(action.payload);
    },
    itemRemoved(state, { payload: clientId }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.clientId !== clientId);
    },
    itemRefused(
      state,
      { payload }: PayloadAction<{ clientId: string; refusal: string }>,
    ) {
      const item = state.items.find(
        ({ clientId }) => clientId === payload.clientId,
      );
      if (item) {
        item.refusal = payload.refusal;
      }
    },
    itemRetried(state, { payload: item }: PayloadAction<QueuedItem>) {
      state.items = [
        ...state.items.filter(({ clientId }) => clientId !== item.clientId),
        { ...item, refusal: null },
      ];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, (state, { payload: reason }) =>
        reason === 'expired' ? state : initialState,
      )
      .addMatcher(
        isAnyOf(sessionRestored, sessionStarted),
        (state, { payload: grant }) =>
          grant === null || grant.userId === state.userId
            ? state
            : { userId: grant.userId, items: [] },
      ),
});

export const { itemQueued, itemRemoved, itemRefused, itemRetried } =
  sendQueueSlice.actions;
