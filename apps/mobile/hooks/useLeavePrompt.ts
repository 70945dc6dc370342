import { selectSelf } from '@xinglin/protocol';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useServices } from '@/context/ServicesContext';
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
  const { store } = useServices();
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
    const message = t(isHost ? 'call.hostLeaveMessage' : 'call.leaveMessage');
    const unsentCount = store.getState().chat.queue.length;
    showDialog({
      title: t('call.leaveTitle'),
      message: unsentCount > 0 ? `${message}\n\n${t('chat.unsentWarning', { count: unsentCount })}` : message,
      actions: isHost ? [endAction, leaveAction] : [leaveAction],
    });
  }

  return { showPrompt, isEnding: end.isPending };
}
