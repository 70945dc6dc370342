import { createSlice } from '@reduxjs/toolkit';

const chatSlice = createSlice({ name: 'chat', initialState: {}, reducers: {} });

export const chatReducer = chatSlice.reducer;
