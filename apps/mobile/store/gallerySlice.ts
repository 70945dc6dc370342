import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { meetingOpened } from './meetingActions';

export type ViewMode = 'gallery' | 'speaker';

interface GalleryState {
  viewMode: ViewMode;
  /** The other participant who spoke last. */
  activeSpeakerId: string | null;
}

const initialState: GalleryState = { viewMode: 'gallery', activeSpeakerId: null };

const gallerySlice = createSlice({
  name: 'gallery',
  initialState,
  reducers: {
    viewModeChanged(state, action: PayloadAction<ViewMode>) {
      state.viewMode = action.payload;
    },
    activeSpeakerChanged(state, action: PayloadAction<string>) {
      state.activeSpeakerId = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(meetingOpened, () => initialState),
});

export const { viewModeChanged, activeSpeakerChanged } = gallerySlice.actions;
export const galleryReducer = gallerySlice.reducer;
