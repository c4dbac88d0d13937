import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinates } from '../api/generated';
import type { PositionResult } from '../services/location';

/** Held in memory only: the position is never persisted. */
export interface LocationState {
  status: PositionResult['status'];
  position: Coordinates | null;
}

const initialState: LocationState = { status: 'unknown', position: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    positionRead: (_state, { payload }: PayloadAction<PositionResult>) => ({
      status: payload.status,
      position: payload.status === 'available' ? payload.position : null,
    }),
  },
});

export const { positionRead } = locationSlice.actions;
