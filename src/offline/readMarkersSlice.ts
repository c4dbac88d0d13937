import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded, sessionStarted } from '../store/sessionSlice';

/** The user has read the thread with userId up to messageId. */
export interface ReadMarker {
  userId: string;
  messageId: string;
}

const initialState: ReadMarker[] = [];

/** The read markers that the server has not stored, at most one for each thread. */
export const readMarkersSlice = createSlice({
  name: 'readMarkers',
  initialState,
  reducers: {
    markerQueued: (state, { payload }: PayloadAction<ReadMarker>) => [
      ...state.filter(({ userId }) => userId !== payload.userId),
      payload,
    ],
    markerRemoved: (state, { payload }: PayloadAction<ReadMarker>) =>
      state.filter(({ messageId }) => messageId !== payload.messageId),
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(sessionStarted, sessionEnded),
      () => initialState,
    ),
});

export const { markerQueued, markerRemoved } = readMarkersSlice.actions;
