import {
  assertFeaturedTileCount,
  isModerator,
  isPinningAllowed,
  selectSelf,
  type Participant,
} from '@xinglin/protocol';
import { localLayoutChanged, selectLocalLayout } from '@/store/layoutSlice';
import type { AppStore } from '@/store/store';
import { showMenu, type MenuAction } from '../dialogs';
import { playHaptic } from '../haptics';
import { t } from '../i18n';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import { showErrorToast, showToast } from '../toasts';
import { selectPinnedIds } from './tileOrder';

function createPinAction(meeting: ActiveMeeting, store: AppStore, participantId: string): MenuAction {
  const meetingId = meeting.grant.meeting.id;
  const getPinnedIds = (): string[] =>
    selectPinnedIds(meeting.getState(), selectLocalLayout(store.getState().layout, meetingId));
  const getOtherPinnedIds = (): string[] => getPinnedIds().filter((id) => id !== participantId);

  async function pinTile(): Promise<void> {
    await meeting.socket.sendCommand('pin.set', { participantIds: [...getOtherPinnedIds(), participantId] });
    // On a slow link, another pin may have been stored while this one was being checked.
    const pinnedIds = [...getOtherPinnedIds(), participantId];
    assertFeaturedTileCount(pinnedIds, 'pin_limit_exceeded');
    store.dispatch(localLayoutChanged({ meetingId, pinnedIds }));
    if (meeting.getState().deployedOrder) {
      showToast(t('gallery.pinnedWhileDeployed'));
    }
  }

  function unpinTile(): void {
    store.dispatch(localLayoutChanged({ meetingId, pinnedIds: getOtherPinnedIds() }));
  }

  return getPinnedIds().includes(participantId)
    ? { icon: 'bookmark', label: t('gallery.unpin'), onPress: unpinTile }
    : { icon: 'bookmark', label: t('gallery.pin'), onPress: () => void pinTile().catch(showErrorToast) };
}

function createSpotlightAction(meeting: ActiveMeeting, participantId: string): MenuAction {
  const spotlighted = !meeting.getState().spotlightIds.includes(participantId);
  return {
    icon: 'star',
    label: t(spotlighted ? 'gallery.spotlight' : 'gallery.removeSpotlight'),
    onPress: () =>
      void meeting.socket.sendCommand('spotlight.set', { participantId, spotlighted }).catch(showErrorToast),
  };
}

export function showTileMenu(
  meeting: ActiveMeeting,
  store: AppStore,
  { id, displayName }: Participant,
): void {
  const state = meeting.getState();
  const self = selectSelf(state);
  const actions = [
    isPinningAllowed(state.meeting, self) && createPinAction(meeting, store, id),
    isModerator(self) && createSpotlightAction(meeting, id),
  ];
  playHaptic('itemLifted');
  if (actions.some(Boolean)) {
    showMenu({ title: displayName, actions });
  } else {
    showToast(t('errors.pinning_not_allowed'));
  }
}
