import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '@xinglin/protocol';
import { meetingClosed, meetingOpened } from './meetingActions';
import { persistSlice } from './persistSlice';

export interface ChatRecipient {
  id: string;
  displayName: string;
}

/** A message that the server has not acknowledged. Its room and recipient never change. */
export interface QueuedMessage {
  id: string;
  roomId: string | null;
  recipient: ChatRecipient | null;
  text: string;
  queuedAtMs: number;
  /** Once this is set, the message is sent again only if the user asks. */
  failureCode: ErrorCode | null;
}

interface ChatSliceState {
  meetingId: string | null;
  participantId: string | null;
  queue: QueuedMessage[];
  /** The `sentAt` of the newest message read, by the key from `getRoomKey`. */
  lastReadAtByRoom: Record<string, string>;
  draft: string;
  /** `null` is everyone. */
  recipient: ChatRecipient | null;
}

const initialState: ChatSliceState = {
  meetingId: null,
  participantId: null,
  queue: [],
  lastReadAtByRoom: {},
  draft: '',
  recipient: null,
};

export function getRoomKey(roomId: string | null): string {
  return roomId ?? 'main';
}

function updateQueuedMessage(state: ChatSliceState, changes: Partial<QueuedMessage> & { id: string }): void {
  state.queue = state.queue.map((message) =>
    message.id === changes.id ? { ...message, ...changes } : message,
  );
}

const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<string>) {
      state.draft = action.payload;
    },
    recipientChosen(state, action: PayloadAction<ChatRecipient | null>) {
      state.recipient = action.payload;
    },
    draftQueued(state, action: PayloadAction<Omit<QueuedMessage, 'recipient' | 'failureCode'>>) {
      state.queue.push({ ...action.payload, recipient: state.recipient, failureCode: null });
      state.draft = '';
    },
    messageFailed(state, action: PayloadAction<{ id: string; failureCode: ErrorCode }>) {
      updateQueuedMessage(state, action.payload);
    },
    messageRetried(state, action: PayloadAction<{ id: string; queuedAtMs: number }>) {
      updateQueuedMessage(state, { ...action.payload, failureCode: null });
    },
    messageDequeued(state, action: PayloadAction<string>) {
      state.queue = state.queue.filter(({ id }) => id !== action.payload);
    },
    messagesRead(state, action: PayloadAction<{ roomId: string | null; sentAt: string }>) {
      state.lastReadAtByRoom[getRoomKey(action.payload.roomId)] = action.payload.sentAt;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(meetingOpened, (state, { payload: { meetingId, participantId } }) => {
        if (meetingId !== state.meetingId) {
          return { ...initialState, meetingId, participantId };
        }
        // Someone else may be joining from this device, and must not become the sender unasked.
        if (participantId !== state.participantId) {
          state.participantId = participantId;
          state.queue.forEach((message) => (message.failureCode = 'unauthorized'));
        }
        return state;
      })
      // An expired token takes the user to Join, from where they return to the same meeting.
      .addCase(meetingClosed, (state, { payload: { reason } }) =>
        reason === 'expired' ? state : initialState,
      ),
});

export const {
  draftChanged,
  recipientChosen,
  draftQueued,
  messageFailed,
  messageRetried,
  messageDequeued,
  messagesRead,
} = chatSlice.actions;
export const chatReducer = persistSlice(chatSlice, [
  'meetingId',
  'participantId',
  'queue',
  'lastReadAtByRoom',
]);
