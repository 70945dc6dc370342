import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { meetingClosed } from './meetingActions';
import { persistSlice } from './persistSlice';

// A device that has left is not told when the meeting ends, so the oldest entries are dropped.
const MAX_STORED_MEETING_COUNT = 10;

/** What the user arranged in one meeting. Only this device has it. */
export interface LocalLayout {
  pinnedIds: string[];
  ownOrder: string[];
}

interface LayoutState {
  /** Most recently changed first. */
  meetings: (LocalLayout & { meetingId: string })[];
}

const EMPTY_LOCAL_LAYOUT: LocalLayout = { pinnedIds: [], ownOrder: [] };
const initialState: LayoutState = { meetings: [] };

export function selectLocalLayout({ meetings }: LayoutState, meetingId: string): LocalLayout {
  return meetings.find((entry) => entry.meetingId === meetingId) ?? EMPTY_LOCAL_LAYOUT;
}

const layoutSlice = createSlice({
  name: 'layout',
  initialState,
  reducers: {
    localLayoutChanged(state, { payload }: PayloadAction<Partial<LocalLayout> & { meetingId: string }>) {
      const entry = { ...selectLocalLayout(state, payload.meetingId), ...payload };
      const otherEntries = state.meetings.filter(({ meetingId }) => meetingId !== payload.meetingId);
      state.meetings = [entry, ...otherEntries].slice(0, MAX_STORED_MEETING_COUNT);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(meetingClosed, (state, { payload }) => {
      if (payload.reason === 'ended') {
        state.meetings = state.meetings.filter(({ meetingId }) => meetingId !== payload.meetingId);
      }
    }),
});

export const { localLayoutChanged } = layoutSlice.actions;
export const layoutReducer = persistSlice(layoutSlice);
