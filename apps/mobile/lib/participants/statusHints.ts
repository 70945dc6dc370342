import { selectSelf, type MeetingState, type Participant } from '@xinglin/protocol';
import { selectRoomName } from '../breakouts/roomName';
import { t } from '../i18n';
import { selectRaisedHandIds } from './roster';

/** The short facts under a name in the Participants panel. */
export function selectStatusHints(state: MeetingState, participant: Participant): string[] {
  const { id, role, roomId, connected, canPin } = participant;
  const handPosition = selectRaisedHandIds(state).indexOf(id) + 1;
  const isRoomRelevant = roomId !== null || selectSelf(state).roomId !== null;
  return [
    handPosition > 0 && t('participants.handPosition', { position: handPosition }),
    handPosition === 0 && role === 'guest' && t('participants.guest'),
    !connected && t('participants.reconnecting'),
    state.share?.presenterId === id && t('participants.presenting'),
    isRoomRelevant && selectRoomName(state, roomId),
    canPin && t('participants.canPin'),
  ].filter((hint) => hint !== false);
}
