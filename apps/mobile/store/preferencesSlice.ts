import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { persistSlice } from './persistSlice';

export interface BackgroundChoice {
  kind: 'none' | 'blur' | 'image';
  /** Set if, and only if, `kind` is `image`. */
  imageUri: string | null;
}

export interface DevicePreferences {
  originalAudio: boolean;
  backgroundKind: BackgroundChoice['kind'];
  backgroundImageUri: string | null;
  /** Newest first. */
  uploadedBackgroundUris: string[];
}

const initialState: DevicePreferences = {
  originalAudio: false,
  backgroundKind: 'none',
  backgroundImageUri: null,
  uploadedBackgroundUris: [],
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    originalAudioChanged(state, action: PayloadAction<boolean>) {
      state.originalAudio = action.payload;
    },
    backgroundChosen(state, { payload }: PayloadAction<BackgroundChoice>) {
      state.backgroundKind = payload.kind;
      state.backgroundImageUri = payload.imageUri;
    },
    backgroundUploaded(state, { payload: imageUri }: PayloadAction<string>) {
      state.uploadedBackgroundUris.unshift(imageUri);
    },
    backgroundRemoved(state, { payload: imageUri }: PayloadAction<string>) {
      state.uploadedBackgroundUris = state.uploadedBackgroundUris.filter((uri) => uri !== imageUri);
      // Removing the image in use must not reveal the room.
      if (state.backgroundImageUri === imageUri) {
        state.backgroundKind = 'blur';
        state.backgroundImageUri = null;
      }
    },
  },
});

export const { originalAudioChanged, backgroundChosen, backgroundUploaded, backgroundRemoved } =
  preferencesSlice.actions;
export const preferencesReducer = persistSlice(preferencesSlice);
