import { createSlice } from '@reduxjs/toolkit';

export const runFiltersSlice = createSlice({
  name: 'runFilters',
  initialState: {},
  reducers: {},
});
