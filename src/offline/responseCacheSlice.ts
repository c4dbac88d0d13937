import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  sessionEnded,
  sessionRestored,
  sessionStarted,
} from '../store/sessionSlice';

// Raise it when a response changes shape. The cache of another version is discarded.
const RESPONSE_CACHE_VERSION = 1;
// In characters. Android cannot read a stored value above 2 MB.
export const MAX_CACHE_LENGTH = 800_000;
const MAX_RESPONSE_LENGTH = MAX_CACHE_LENGTH / 4;
const MAX_RESPONSE_COUNT = 300;

export interface CachedResponse {
  cacheKey: string;
  json: string;
  /** A time in milliseconds. The response with the earliest is evicted first. */
  retainUntil: number;
}

interface ResponseCacheState {
  version: number;
  userId: string | null;
  responses: CachedResponse[];
}

const initialState: ResponseCacheState = {
  version: RESPONSE_CACHE_VERSION,
  userId: null,
  responses: [],
};

function evictExcess(responses: CachedResponse[]): CachedResponse[] {
  let totalLength = 0;
  return responses
    .filter(({ json }) => json.length <= MAX_RESPONSE_LENGTH)
    .sort((first, second) => second.retainUntil - first.retainUntil)
    .slice(0, MAX_RESPONSE_COUNT)
    .filter(({ json }) => {
      totalLength += json.length;
      return totalLength <= MAX_CACHE_LENGTH;
    });
}

/** The persisted copies of query results. Screens read them only through RTK Query. */
export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    responseSaved(state, { payload }: PayloadAction<CachedResponse>) {
      state.responses = evictExcess([
        payload,
        ...state.responses.filter(
          ({ cacheKey }) => cacheKey !== payload.cacheKey,
        ),
      ]);
    },
    responsesRemoved(state, { payload: cacheKeys }: PayloadAction<string[]>) {
      state.responses = state.responses.filter(
        ({ cacheKey }) => !cacheKeys.includes(cacheKey),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(
        isAnyOf(sessionRestored, sessionStarted),
        (state, { payload: grant }) => {
          const userId = grant?.userId ?? null;
          const isUsable =
            state.userId === userId && state.version === RESPONSE_CACHE_VERSION;
          return isUsable ? state : { ...initialState, userId };
        },
      ),
});

export const { responseSaved, responsesRemoved } = responseCacheSlice.actions;
