import { selectSelf } from '@xinglin/protocol';
import { playHaptic } from '../haptics';
import { t } from '../i18n';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import { showToast } from '../toasts';
import type { Unsubscribe } from '../ValueStore';
import { selectRoomName } from './roomName';

/** Announces each change of room, since it changes who hears the user. */
export function startBreakoutController(meeting: ActiveMeeting): Unsubscribe[] {
  let previousRoomId: string | null = null;

  function announceRoomChange(): void {
    const state = meeting.getState();
    const { roomId } = selectSelf(state);
    if (roomId !== previousRoomId) {
      previousRoomId = roomId;
      showToast(
        roomId
          ? t('breakouts.movedToRoom', { room: selectRoomName(state, roomId) })
          : t('breakouts.movedToMain'),
      );
    }
  }

  const requestAttention = (): void => playHaptic('attentionNeeded');
  return [
    meeting.onStateChange(announceRoomChange),
    meeting.onEvent('breakout.open', requestAttention),
    meeting.onEvent('breakout.broadcast', requestAttention),
    meeting.onEvent('breakout.close', requestAttention),
  ];
}
