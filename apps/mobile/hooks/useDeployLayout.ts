import { useDispatch } from 'react-redux';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { t } from '@/lib/i18n';
import { showSuccessToast } from '@/lib/toasts';
import { editingEnded } from '@/store/gallerySlice';
import { localLayoutChanged } from '@/store/layoutSlice';
import { useCommand } from './useCommand';

export function useDeployLayout(): { deployLayout: (order: string[]) => void; isDeploying: boolean } {
  const dispatch = useDispatch();
  const meetingId = useActiveMeeting().grant.meeting.id;
  const deploy = useCommand('layout.deploy');

  function handleSuccess(): void {
    // The order now belongs to the meeting, so Release returns this moderator to the default order too.
    dispatch(localLayoutChanged({ meetingId, ownOrder: [] }));
    dispatch(editingEnded());
    showSuccessToast(t('layout.deployed'));
  }

  return {
    deployLayout: (order) => deploy.mutate({ order }, { onSuccess: handleSuccess }),
    isDeploying: deploy.isPending,
  };
}
