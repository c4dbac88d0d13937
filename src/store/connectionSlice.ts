import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isConnected: true },
  reducers: {
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
