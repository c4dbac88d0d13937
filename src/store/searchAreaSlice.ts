import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RadiusKm, TownSummary } from '../api/generated';
import { DEFAULT_RADIUS_KM } from '../config/searchRadii';
import { sessionEnded } from './sessionSlice';

export interface SearchAreaState {
  isAroundMe: boolean;
  /** null means the home town. */
  town: TownSummary | null;
  radiusKm: RadiusKm;
}

const initialState: SearchAreaState = {
  isAroundMe: false,
  town: null,
  radiusKm: DEFAULT_RADIUS_KM,
};

export const searchAreaSlice = createSlice({
  name: 'searchArea',
  initialState,
  reducers: {
    townSelected(state, action: PayloadAction<TownSummary | null>) {
      state.isAroundMe = false;
      state.town = action.payload;
    },
    aroundMeSelected(state) {
      state.isAroundMe = true;
      state.town = null;
    },
    radiusSelected(state, action: PayloadAction<RadiusKm>) {
      state.radiusKm = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { townSelected, aroundMeSelected, radiusSelected } =
  searchAreaSlice.actions;
