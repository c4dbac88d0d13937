import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionGrant } from '../api/generated';

export type SessionEndReason = 'signedOut' | 'expired';

export interface SessionState {
  isRestored: boolean;
  grant: SessionGrant | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = {
  isRestored: false,
  grant: null,
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, action: PayloadAction<SessionGrant | null>) {
      state.isRestored = true;
      state.grant = action.payload;
    },
    sessionStarted(state, action: PayloadAction<SessionGrant>) {
      state.grant = action.payload;
      state.endReason = null;
    },
    onboardingCompleted(state) {
      if (state.grant) {
        state.grant.hasProfile = true;
      }
    },
    sessionEnded(state, action: PayloadAction<SessionEndReason>) {
      state.grant = null;
      state.endReason = action.payload;
    },
  },
  selectors: {
    selectIsSessionExpired: state => state.endReason === 'expired',
  },
});

export const { selectIsSessionExpired } = sessionSlice.selectors;
export const {
  sessionRestored,
  sessionStarted,
  onboardingCompleted,
  sessionEnded,
} = sessionSlice.actions;
