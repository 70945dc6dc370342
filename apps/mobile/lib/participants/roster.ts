import type { Participant, ParticipantState, RosterState } from '@xinglin/protocol';
import { t } from '../i18n';

export function selectParticipantIds({ participants }: RosterState, state: ParticipantState): string[] {
  return participants.filter((participant) => participant.state === state).map(({ id }) => id);
}

/** The display name, marked if it is the viewer's own. */
export function formatParticipantName({ id, displayName }: Participant, selfId: string): string {
  return id === selfId ? t('participants.self', { name: displayName }) : displayName;
}
