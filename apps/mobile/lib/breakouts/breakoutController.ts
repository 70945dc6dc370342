import { selectSelf } from '@xinglin/protocol';
import { playHaptic } from '../haptics';
import { t } from '../i18n';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import { showToast } from '../toasts';
import type { Unsubscribe } from '../ValueStore';

/** Draws attention to each change of room, since it changes who hears the user. */
export function startBreakoutController(meeting: ActiveMeeting): Unsubscribe[] {
  const requestAttention = (): void => playHaptic('attentionNeeded');
  let previousRoomId: string | null = null;

  function announceRoomChange(): void {
    const state = meeting.getState();
    const { roomId } = selectSelf(state);
    if (roomId === previousRoomId) {
      return;
    }
    previousRoomId = roomId;
    requestAttention();
    // While the rooms are open, the banner names the room.
    if (state.breakout?.status === 'draft') {
      showToast(t('breakouts.closed'));
    }
  }

  return [
    meeting.onEvent('meeting.snapshot', announceRoomChange),
    meeting.onEvent('breakout.open', requestAttention),
    meeting.onEvent('breakout.broadcast', requestAttention),
    meeting.onEvent('breakout.close', requestAttention),
  ];
}
