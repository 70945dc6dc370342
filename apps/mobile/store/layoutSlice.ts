import { createSlice } from '@reduxjs/toolkit';

const layoutSlice = createSlice({ name: 'layout', initialState: {}, reducers: {} });

export const layoutReducer = layoutSlice.reducer;
