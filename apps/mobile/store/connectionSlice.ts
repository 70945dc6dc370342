import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ConnectionStatus } from '@/lib/connection/MeetingSocket';
import { meetingOpened } from './meetingActions';

interface ConnectionState {
  status: ConnectionStatus;
}

const initialState: ConnectionState = { status: 'connecting' };

const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionStatusChanged(state, action: PayloadAction<ConnectionStatus>) {
      state.status = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(meetingOpened, () => initialState),
});

export const { connectionStatusChanged } = connectionSlice.actions;
export const connectionReducer = connectionSlice.reducer;
