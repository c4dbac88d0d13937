import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnitSystem } from '../utils/units';

export type Appearance = 'system' | 'light' | 'dark';

export interface PreferencesState {
  appearance: Appearance;
  unitSystem: UnitSystem;
}

const initialState: PreferencesState = {
  appearance: 'system',
  unitSystem: 'metric',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<PreferencesState>>,
    ) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
