import { selectSelf } from '@xinglin/protocol';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { showDialog, type DialogAction } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { useCommand } from './useCommand';

interface LeavePrompt {
  showPrompt: () => void;
  isEnding: boolean;
}

/** Asks before leaving. The host chooses between Leave and End. */
export function useLeavePrompt(): LeavePrompt {
  const meeting = useActiveMeeting();
  const end = useCommand('meeting.end');

  function showPrompt(): void {
    const isHost = selectSelf(meeting.getState()).role === 'host';
    const endAction: DialogAction = {
      label: t('call.endMeeting'),
      variant: 'danger',
      onPress: () => end.mutate({}),
    };
    const leaveAction: DialogAction = {
      label: t('call.leaveMeeting'),
      variant: isHost ? 'dangerOutline' : 'danger',
      onPress: () => meeting.leave(),
    };
    showDialog({
      title: t('call.leaveTitle'),
      message: t(isHost ? 'call.hostLeaveMessage' : 'call.leaveMessage'),
      actions: isHost ? [endAction, leaveAction] : [leaveAction],
    });
  }

  return { showPrompt, isEnding: end.isPending };
}
