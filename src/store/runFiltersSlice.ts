import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CountRunsApiArg } from '../api/generated';
import { sessionEnded } from './sessionSlice';

/** The filter arguments of the run list. A filter that is off is undefined. */
export type RunFilters = Omit<
  CountRunsApiArg,
  'townId' | 'isAroundMe' | 'radiusKm'
>;

const initialState: RunFilters = {};

export const runFiltersSlice = createSlice({
  name: 'runFilters',
  initialState,
  reducers: {
    runFiltersApplied: (_state, action: PayloadAction<RunFilters>) =>
      action.payload,
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { runFiltersApplied } = runFiltersSlice.actions;
