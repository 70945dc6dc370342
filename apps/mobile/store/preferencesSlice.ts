import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { persistSlice } from './persistSlice';

export interface DevicePreferences {
  originalAudio: boolean;
}

const initialState: DevicePreferences = { originalAudio: false };

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    originalAudioChanged(state, action: PayloadAction<boolean>) {
      state.originalAudio = action.payload;
    },
  },
});

export const { originalAudioChanged } = preferencesSlice.actions;
export const preferencesReducer = persistSlice(preferencesSlice);
