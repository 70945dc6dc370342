import type { ShareSession } from '@xinglin/protocol';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useCommand } from '@/hooks/useCommand';
import { showDialog } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { selectIsPresenter, selectPresenterName } from '@/lib/share/shareSelectors';

/** The props of a Stop button. It asks first if the share is someone else's, or if marks would be lost. */
export function useStopShare(share: ShareSession): { onPress: () => void; isLoading: boolean } {
  const meeting = useActiveMeeting();
  const stop = useCommand('share.stop');

  function confirmStop(): void {
    const state = meeting.getState();
    const isPresenter = selectIsPresenter(state);
    const stopShare = (): void => stop.mutate({ shareId: share.id });
    if (isPresenter && state.strokes.length === 0) {
      stopShare();
      return;
    }
    showDialog({
      title: isPresenter
        ? t('share.stopTitle')
        : t('share.stopOtherTitle', { name: selectPresenterName(state) }),
      message: t('share.stopMessage'),
      actions: [{ label: t('share.stop'), variant: 'danger', onPress: stopShare }],
    });
  }

  return { onPress: confirmStop, isLoading: stop.isPending };
}
