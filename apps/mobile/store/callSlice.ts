import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CloseReason } from '@xinglin/protocol';
import { meetingClosed, meetingOpened } from './meetingActions';

export type PanelName =
  | 'background'
  | 'breakouts'
  | 'chat'
  | 'details'
  | 'hostControls'
  | 'more'
  | 'participants'
  | 'reactions'
  | 'share';

/** A panel remounts when rotation moves it between the sheet and the side, so its input is kept here. */
interface CallState {
  openPanel: PanelName | null;
  /** The search text of the participant list or the recipient picker. */
  nameQuery: string;
  isRecipientPickerOpen: boolean;
  broadcastDraft: string;
  /** Why the last meeting closed. Home explains it until the user dismisses it. */
  closeReason: CloseReason | null;
}

const INITIAL_PANEL_STATE = { openPanel: null, nameQuery: '', isRecipientPickerOpen: false };
const initialState: CallState = { ...INITIAL_PANEL_STATE, broadcastDraft: '', closeReason: null };

const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    panelOpened(state, action: PayloadAction<PanelName>) {
      return { ...state, ...INITIAL_PANEL_STATE, openPanel: action.payload };
    },
    panelClosed(state) {
      return { ...state, ...INITIAL_PANEL_STATE };
    },
    panelBackPressed(state) {
      const openPanel = state.isRecipientPickerOpen ? state.openPanel : null;
      return { ...state, ...INITIAL_PANEL_STATE, openPanel };
    },
    nameQueryChanged(state, action: PayloadAction<string>) {
      state.nameQuery = action.payload;
    },
    recipientPickerToggled(state, action: PayloadAction<boolean>) {
      state.isRecipientPickerOpen = action.payload;
      state.nameQuery = '';
    },
    broadcastDraftChanged(state, action: PayloadAction<string>) {
      state.broadcastDraft = action.payload;
    },
    /** Keeps a draft that the user has changed since sending `action.payload`. */
    broadcastSent(state, action: PayloadAction<string>) {
      if (state.broadcastDraft === action.payload) {
        state.broadcastDraft = '';
      }
    },
    closeReasonDismissed(state) {
      state.closeReason = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(meetingOpened, () => initialState)
      .addCase(meetingClosed, (_state, action) => ({ ...initialState, closeReason: action.payload.reason })),
});

export const {
  panelOpened,
  panelClosed,
  panelBackPressed,
  nameQueryChanged,
  recipientPickerToggled,
  broadcastDraftChanged,
  broadcastSent,
  closeReasonDismissed,
} = callSlice.actions;
export const callReducer = callSlice.reducer;
