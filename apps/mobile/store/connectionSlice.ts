import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LinkStatus, SignalPayloads } from '@xinglin/protocol';
import type { ConnectionStatus } from '@/lib/connection/MeetingSocket';
import { GOOD_MEDIA_HEALTH, type MediaHealth } from '@/lib/media/transport/MediaTransport';
import { meetingOpened } from './meetingActions';

interface ConnectionState {
  status: ConnectionStatus;
  mediaHealth: MediaHealth;
  linkStatusesByParticipantId: Record<string, LinkStatus>;
  /** The user has chosen to receive no cameras. */
  isAudioOnly: boolean;
}

const initialState: ConnectionState = {
  status: 'connecting',
  mediaHealth: GOOD_MEDIA_HEALTH,
  linkStatusesByParticipantId: {},
  isAudioOnly: false,
};

const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionStatusChanged(state, action: PayloadAction<ConnectionStatus>) {
      state.status = action.payload;
    },
    mediaHealthChanged(state, action: PayloadAction<MediaHealth>) {
      state.mediaHealth = action.payload;
    },
    linkStatusChanged(state, { payload }: PayloadAction<SignalPayloads['connection.linkStatus']>) {
      state.linkStatusesByParticipantId[payload.participantId] = payload.linkStatus;
    },
    audioOnlyChanged(state, action: PayloadAction<boolean>) {
      state.isAudioOnly = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(meetingOpened, () => initialState),
});

export const { connectionStatusChanged, mediaHealthChanged, linkStatusChanged, audioOnlyChanged } =
  connectionSlice.actions;
export const connectionReducer = connectionSlice.reducer;
