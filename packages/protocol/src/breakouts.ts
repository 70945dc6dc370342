import { number, object, string } from 'yup';
import { createTextField, idField } from './fields';
import { emptyPayloadSchema, type EventReducers } from './messages';

export const MAX_BREAKOUT_ROOM_COUNT = 20;
const MAX_BROADCAST_LENGTH = 200;
export const BREAKOUT_COUNTDOWN_MS = 60_000;

export type BreakoutErrorCode = 'breakout_already_open' | 'breakout_not_open' | 'breakout_room_not_found';

export const ASSIGNMENT_MODES = ['automatic', 'manual'] as const;
export type AssignmentMode = (typeof ASSIGNMENT_MODES)[number];

export type BreakoutStatus = 'draft' | 'open' | 'closing' | 'closed';

export interface BreakoutRoom {
  id: string;
  /** "1" to "20". The app adds the word for room in the viewer's language. */
  name: string;
}

/** A set of rooms that open and close together. */
export interface Breakout {
  id: string;
  status: BreakoutStatus;
  mode: AssignmentMode;
  rooms: BreakoutRoom[];
  /** The server's time at which the countdown ends, while `status` is `closing`. */
  closesAt: string | null;
}

export interface BreakoutBroadcast {
  senderName: string;
  text: string;
  sentAt: string;
}

/** `null` is the main room. */
const roomIdField = idField.nullable();

export const breakoutCommandSchemas = {
  /** Creates or resizes the draft. */
  'breakout.configure': object({
    roomCount: number().strict().required().integer().min(1).max(MAX_BREAKOUT_ROOM_COUNT),
    mode: string().required().oneOf(ASSIGNMENT_MODES),
  }),
  'breakout.assign': object({ participantId: idField, roomId: roomIdField }),
  'breakout.open': emptyPayloadSchema,
  'breakout.join': object({ roomId: roomIdField }),
  'breakout.broadcast': object({ text: createTextField(MAX_BROADCAST_LENGTH, 'invalid_broadcast') }),
  'breakout.close': emptyPayloadSchema,
};

export interface BreakoutState {
  /** The breakout that is not closed, or `null` before the first draft. */
  breakout: Breakout | null;
  /** Its latest broadcast since the viewer's first admission. */
  breakoutBroadcast: BreakoutBroadcast | null;
}

export const EMPTY_BREAKOUT_STATE: BreakoutState = { breakout: null, breakoutBroadcast: null };

export interface BreakoutEvents {
  /** Also ends the countdown: a new draft with the same groups replaces the rooms that closed. */
  'breakout.draft': Breakout;
  'breakout.open': Breakout;
  'breakout.broadcast': BreakoutBroadcast;
  /** Starts the countdown. */
  'breakout.close': Breakout;
}

export const breakoutEventReducers: EventReducers<BreakoutState, BreakoutEvents> = {
  'breakout.draft': (_state, breakout) => ({ breakout, breakoutBroadcast: null }),
  'breakout.open': (_state, breakout) => ({ breakout }),
  'breakout.broadcast': (_state, breakoutBroadcast) => ({ breakoutBroadcast }),
  'breakout.close': (_state, breakout) => ({ breakout }),
};
