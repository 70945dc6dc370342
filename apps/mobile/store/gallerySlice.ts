import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { meetingOpened } from './meetingActions';

export type ViewMode = 'gallery' | 'speaker';

interface GalleryState {
  viewMode: ViewMode;
  /** The others who have been speaking for at least 1 s, earliest first. */
  speakerIds: string[];
  /** `speakerIds`, then the earlier speakers, latest first. The first is the active speaker. */
  recentSpeakerIds: string[];
  /** The active-speaker order as of its last change. */
  defaultOrder: string[];
  /** `null` outside edit-layout mode. */
  editor: { draftOrder: string[]; selectedId: string | null } | null;
}

const initialState: GalleryState = {
  viewMode: 'gallery',
  speakerIds: [],
  recentSpeakerIds: [],
  defaultOrder: [],
  editor: null,
};

export function selectActiveSpeakerId({ recentSpeakerIds }: GalleryState): string | undefined {
  return recentSpeakerIds[0];
}

const gallerySlice = createSlice({
  name: 'gallery',
  initialState,
  reducers: {
    viewModeChanged(state, action: PayloadAction<ViewMode>) {
      state.viewMode = action.payload;
    },
    speakersChanged(state, action: PayloadAction<string[]>) {
      state.speakerIds = action.payload;
      state.recentSpeakerIds = [...new Set([...action.payload, ...state.recentSpeakerIds])];
    },
    defaultOrderChanged(state, action: PayloadAction<string[]>) {
      state.defaultOrder = action.payload;
    },
    /** Also starts edit-layout mode. */
    draftOrderChanged(state, action: PayloadAction<string[]>) {
      state.editor = { draftOrder: action.payload, selectedId: null };
    },
    tileSelected({ editor }, action: PayloadAction<string>) {
      if (editor) {
        editor.selectedId = action.payload;
      }
    },
    editingEnded(state) {
      state.editor = null;
    },
  },
  extraReducers: (builder) => builder.addCase(meetingOpened, () => initialState),
});

export const {
  viewModeChanged,
  speakersChanged,
  defaultOrderChanged,
  draftOrderChanged,
  tileSelected,
  editingEnded,
} = gallerySlice.actions;
export const galleryReducer = gallerySlice.reducer;
