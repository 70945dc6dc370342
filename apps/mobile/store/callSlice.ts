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

interface CallState {
  openPanel: PanelName | null;
  /** Why the last meeting closed. Home explains it until the user dismisses it. */
  closeReason: CloseReason | null;
}

const initialState: CallState = { openPanel: null, closeReason: null };

const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    panelOpened(state, action: PayloadAction<PanelName>) {
      state.openPanel = action.payload;
    },
    panelClosed(state) {
      state.openPanel = null;
    },
    closeReasonDismissed(state) {
      state.closeReason = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(meetingOpened, () => initialState)
      .addCase(meetingClosed, (_state, action) => ({ openPanel: null, closeReason: action.payload.reason })),
});

export const { panelOpened, panelClosed, closeReasonDismissed } = callSlice.actions;
export const callReducer = callSlice.reducer;
