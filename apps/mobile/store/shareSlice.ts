import { createSlice } from '@reduxjs/toolkit';

const shareSlice = createSlice({ name: 'share', initialState: {}, reducers: {} });

export const shareReducer = shareSlice.reducer;
