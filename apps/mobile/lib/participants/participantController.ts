import { isModerator, selectParticipant, selectSelf, type Participant } from '@xinglin/protocol';
import { playHaptic } from '../haptics';
import { t } from '../i18n';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import { showToast } from '../toasts';
import type { Unsubscribe } from '../ValueStore';

function announceOwnChange(previous: Participant, current: Participant): void {
  if (previous.role !== current.role) {
    showToast(t(current.role === 'cohost' ? 'participants.promoted' : 'participants.demoted'));
  } else if (!previous.canPin && current.canPin) {
    showToast(t('participants.pinningAllowed'));
  }
}

/** Tells the user of the roster changes that concern them, whichever panel is open. */
export function startParticipantController(meeting: ActiveMeeting): Unsubscribe[] {
  let previousState = meeting.getState();

  function announceChange(current: Participant): void {
    const previous = selectParticipant(previousState, current.id);
    const self = selectSelf(meeting.getState());
    if (!previous) {
      if (current.state === 'waiting') {
        playHaptic('attentionNeeded');
      }
    } else if (current.id === self.id) {
      announceOwnChange(previous, current);
    } else if (isModerator(self) && !previous.handRaisedAt && current.handRaisedAt) {
      showToast(t('participants.raisedHand', { name: current.displayName }));
    }
  }

  return [
    meeting.onEvent('participant.state', announceChange),
    meeting.onStateChange(() => {
      previousState = meeting.getState();
    }),
  ];
}
