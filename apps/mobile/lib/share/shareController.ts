import type { EventPayloads } from '@xinglin/protocol';
import { panelOpened } from '@/store/callSlice';
import { startPageController } from '../files/pageController';
import { startUploadController } from '../files/uploadController';
import { playHaptic } from '../haptics';
import { t } from '../i18n';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import { showSuccessToast, showToast } from '../toasts';
import type { Unsubscribe } from '../ValueStore';
import { startScreenController } from './screenController';
import { selectIsPresenter } from './shareSelectors';

export function startShareController(meeting: ActiveMeeting, services: AppServices): Unsubscribe[] {
  let wasPresenter = false;

  /** A moderator, a take-over or a room move ends a share without the presenter's doing. */
  function announceShareEnd(): void {
    const isPresenter = selectIsPresenter(meeting.getState());
    if (wasPresenter && !isPresenter) {
      showToast(t('share.stopped'));
    }
    wasPresenter = isPresenter;
  }

  function announceTakeOver({ requesterId, outcome }: EventPayloads['share.takeOverClosed']): void {
    if (requesterId !== meeting.grant.participantId || outcome === 'cancelled') {
      return;
    }
    if (outcome === 'approved') {
      showSuccessToast(t('share.takeOverApproved'));
      services.store.dispatch(panelOpened('share'));
    } else {
      showToast(t(outcome === 'declined' ? 'share.takeOverDeclined' : 'share.takeOverExpired'));
    }
  }

  return [
    ...startScreenController(meeting),
    ...startUploadController(meeting, services),
    ...startPageController(meeting, services),
    meeting.onStateChange(announceShareEnd),
    meeting.onEvent('share.takeOverClosed', announceTakeOver),
    meeting.onEvent('share.takeOverRequested', () => {
      if (selectIsPresenter(meeting.getState())) {
        playHaptic('attentionNeeded');
      }
    }),
  ];
}
