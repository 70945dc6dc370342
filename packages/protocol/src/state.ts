import {
  breakoutEventReducers,
  EMPTY_BREAKOUT_STATE,
  type BreakoutEvents,
  type BreakoutState,
} from './breakouts';
import { chatEventReducers, EMPTY_CHAT_STATE, type ChatEvents, type ChatState } from './chat';
import {
  EMPTY_INVITATION_STATE,
  invitationEventReducers,
  type InvitationEvents,
  type InvitationState,
} from './invitations';
import { EMPTY_LAYOUT_STATE, layoutEventReducers, type LayoutEvents, type LayoutState } from './layout';
import { meetingEventReducers, type MeetingEvents, type MeetingInfoState } from './meetings';
import type { EventReducers } from './messages';
import { participantEventReducers, type ParticipantEvents, type RosterState } from './participants';
import {
  EMPTY_REACTION_STATE,
  reactionEventReducers,
  type ReactionEvents,
  type ReactionState,
} from './reactions';
import {
  EMPTY_RECORDING_STATE,
  recordingEventReducers,
  type RecordingEvents,
  type RecordingState,
} from './recordings';
import { EMPTY_SHARE_STATE, shareEventReducers, type ShareEvents, type ShareState } from './shares';

export interface FeatureState
  extends BreakoutState, ChatState, InvitationState, LayoutState, ReactionState, RecordingState, ShareState {}

/** Everything that one participant may see of a meeting. */
export interface MeetingState extends MeetingInfoState, RosterState, FeatureState {}

/** The feature state of a participant who is not admitted. */
export const EMPTY_FEATURE_STATE: FeatureState = {
  ...EMPTY_BREAKOUT_STATE,
  ...EMPTY_CHAT_STATE,
  ...EMPTY_INVITATION_STATE,
  ...EMPTY_LAYOUT_STATE,
  ...EMPTY_REACTION_STATE,
  ...EMPTY_RECORDING_STATE,
  ...EMPTY_SHARE_STATE,
};

export type CloseReason = 'left' | 'denied' | 'removed' | 'ended' | 'replaced' | 'expired';

export interface EventPayloads
  extends
    BreakoutEvents,
    ChatEvents,
    InvitationEvents,
    LayoutEvents,
    MeetingEvents,
    ParticipantEvents,
    ReactionEvents,
    RecordingEvents,
    ShareEvents {
  /** The first event of every connection. Sent again when what the participant may see changes. */
  'meeting.snapshot': MeetingState;
  /** The last event of a connection that the server closes for good. */
  'connection.close': { reason: CloseReason };
}

export type EventName = keyof EventPayloads;

export type MeetingEvent<Name extends EventName = EventName> = {
  [Each in Name]: { name: Each; payload: EventPayloads[Each] };
}[Name];

const eventReducers: EventReducers<MeetingState, EventPayloads> = {
  ...breakoutEventReducers,
  ...chatEventReducers,
  ...invitationEventReducers,
  ...layoutEventReducers,
  ...meetingEventReducers,
  ...participantEventReducers,
  ...reactionEventReducers,
  ...recordingEventReducers,
  ...shareEventReducers,
  'meeting.snapshot': (_state, snapshot) => snapshot,
  'connection.close': () => ({}),
};

export function isEventName(name: string): name is EventName {
  return Object.hasOwn(eventReducers, name);
}

/** A snapshot with every later event applied equals a fresh snapshot. */
export function applyMeetingEvent<Name extends EventName>(
  state: MeetingState,
  event: MeetingEvent<Name>,
): MeetingState {
  return { ...state, ...eventReducers[event.name](state, event.payload) };
}
