import { object, string } from 'yup';
import { createIdListField, flagField, idField } from './fields';
import { MAX_PARTICIPANT_COUNT } from './meetings';
import { emptyPayloadSchema, upsertById, type EventReducers } from './messages';

export type ParticipantErrorCode = 'participant_not_found' | 'participant_denied' | 'connection_replaced';

export type ParticipantRole = 'host' | 'cohost' | 'guest';

/** `prejoin` holds a token but has not tapped Join, and is visible to nobody else. */
export type ParticipantState = 'prejoin' | 'waiting' | 'admitted' | 'denied' | 'left' | 'removed';

export interface Participant {
  id: string;
  displayName: string;
  role: ParticipantRole;
  state: ParticipantState;
  canPin: boolean;
  /** The breakout room that the participant is assigned to. */
  breakoutRoomId: string | null;
  /** The room that the participant is in; `null` is the main room. */
  roomId: string | null;
  audioMuted: boolean;
  videoOn: boolean;
  connected: boolean;
  handRaisedAt: string | null;
  joinedAt: string;
}

const targetSchema = object({ participantId: idField });

export const participantCommandSchemas = {
  'participant.admit': object({ participantIds: createIdListField(MAX_PARTICIPANT_COUNT) }),
  'participant.deny': targetSchema,
  'participant.remove': targetSchema,
  'participant.setDevices': object({ audioMuted: flagField.optional(), videoOn: flagField.optional() }),
  'participant.setRole': targetSchema.shape({
    role: string()
      .required()
      .oneOf(['cohost', 'guest'] as const),
  }),
  'participant.allowPinning': targetSchema.shape({ canPin: flagField }),
  'participant.mute': targetSchema,
  'participant.muteAll': emptyPayloadSchema,
  'participant.raiseHand': emptyPayloadSchema,
  'participant.lowerHand': targetSchema,
};

export interface RosterState {
  selfId: string;
  /** The viewer, everyone admitted if the viewer is, and those waiting if the viewer moderates. In join order. */
  participants: Participant[];
}

export interface ParticipantEvents {
  'participant.state': Participant;
  /** Sent only to the participant whom a moderator muted. */
  'participant.muted': { moderatorName: string };
}

export function isPresent({ state }: Pick<Participant, 'state'>): boolean {
  return state === 'waiting' || state === 'admitted';
}

export function isModerator({ role, state }: Pick<Participant, 'role' | 'state'>): boolean {
  return state === 'admitted' && role !== 'guest';
}

function sortByJoinOrder(participants: Participant[]): Participant[] {
  const getSortKey = ({ joinedAt, id }: Participant): string => joinedAt + id;
  return [...participants].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

export function selectParticipant(state: RosterState, participantId: string): Participant | undefined {
  return state.participants.find(({ id }) => id === participantId);
}

export function selectSelf(state: RosterState): Participant {
  const self = selectParticipant(state, state.selfId);
  if (!self) {
    throw new Error(`participants has no entry for selfId ${state.selfId}`);
  }
  return self;
}

/** The admitted participants in the viewer's room, the viewer included. */
export function selectRoomParticipants(state: RosterState): Participant[] {
  const self = selectSelf(state);
  return state.participants.filter((other) => other.state === 'admitted' && other.roomId === self.roomId);
}

export const participantEventReducers: EventReducers<RosterState, ParticipantEvents> = {
  'participant.state': ({ participants, selfId }, participant) => ({
    participants:
      isPresent(participant) || participant.id === selfId
        ? sortByJoinOrder(upsertById(participants, participant))
        : participants.filter(({ id }) => id !== participant.id),
  }),
  'participant.muted': () => ({}),
};
