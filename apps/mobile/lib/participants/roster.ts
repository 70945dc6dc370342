import {
  selectRoomParticipants,
  type Participant,
  type ParticipantRole,
  type ParticipantState,
  type RosterState,
} from '@xinglin/protocol';
import { t } from '../i18n';
import { filterByName } from './search';

const ROLE_ORDER: ParticipantRole[] = ['host', 'cohost', 'guest'];

export function selectParticipantIds({ participants }: RosterState, state: ParticipantState): string[] {
  return participants.filter((participant) => participant.state === state).map(({ id }) => id);
}

export function isInViewerRoom(state: RosterState, participantId: string): boolean {
  return selectRoomParticipants(state).some(({ id }) => id === participantId);
}

/** In the order in which the hands were raised. */
export function selectRaisedHandIds({ participants }: RosterState): string[] {
  return participants
    .flatMap(({ id, handRaisedAt }) => (handRaisedAt ? [{ id, raisedAtMs: Date.parse(handRaisedAt) }] : []))
    .sort((first, second) => first.raisedAtMs - second.raisedAtMs)
    .map(({ id }) => id);
}

/** Those who match `query`. The admitted are ordered: the viewer, raised hands, host, co-hosts, guests. */
export function selectRosterSections(
  state: RosterState,
  query: string,
): { waitingIds: string[]; admittedIds: string[] } {
  const matches = { ...state, participants: filterByName(state.participants, query) };
  const admitted = matches.participants.filter((participant) => participant.state === 'admitted');
  const idsByRole = ROLE_ORDER.flatMap((role) => admitted.filter((other) => other.role === role)).map(
    ({ id }) => id,
  );
  const selfIds = idsByRole.filter((id) => id === state.selfId);
  return {
    waitingIds: selectParticipantIds(matches, 'waiting'),
    admittedIds: [...new Set([...selfIds, ...selectRaisedHandIds(matches), ...idsByRole])],
  };
}

/** The display name, marked if it is the viewer's own. */
export function formatParticipantName({ id, displayName }: Participant, selfId: string): string {
  return id === selfId ? t('participants.self', { name: displayName }) : displayName;
}
