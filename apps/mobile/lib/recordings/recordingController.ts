import { isModerator, selectSelf, type MeetingState } from '@xinglin/protocol';
import { panelOpened } from '@/store/callSlice';
import { showDialog } from '../dialogs';
import { playHaptic } from '../haptics';
import { t, type MessageKey } from '../i18n';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import { showToast } from '../toasts';
import type { Unsubscribe } from '../ValueStore';
import { getFailureMessage } from './recordingText';

/** Before admission, `RecordingNotice` tells the participant. */
function selectAnnouncedId(state: MeetingState): string | undefined {
  return selectSelf(state).state === 'admitted' ? state.recording?.id : undefined;
}

function selectNoticeKey(state: MeetingState): MessageKey {
  if (!state.recording) {
    return 'recordings.stoppedNotice';
  }
  return selectSelf(state).roomId === null ? 'recordings.notice' : 'recordings.mainRoomNotice';
}

/** Announces each start, stop and failure. It compares states, since a change during an outage has no event. */
export function startRecordingController(meeting: ActiveMeeting, { store }: AppServices): Unsubscribe[] {
  let previous = meeting.getState();

  function announceChanges(): void {
    const current = meeting.getState();
    const failure = current.recordingFailure;
    const isNewFailure = failure && failure.recordingId !== previous.recordingFailure?.recordingId;
    if (isNewFailure && isModerator(selectSelf(previous))) {
      const controlsAction = {
        label: t('hostControls.title'),
        onPress: () => store.dispatch(panelOpened('hostControls')),
      };
      playHaptic('actionFailed');
      showDialog({
        title: t('recordings.failureTitle'),
        message: getFailureMessage(failure.reason),
        actions: store.getState().call.openPanel === 'hostControls' ? [] : [controlsAction],
        dismissLabel: t('common.close'),
      });
    } else if (selectAnnouncedId(current) !== selectAnnouncedId(previous)) {
      showToast(t(selectNoticeKey(current)));
    }
    previous = current;
  }

  return [meeting.onStateChange(announceChanges)];
}
