import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { Unsubscribe } from '../ValueStore';
import { selectOwnItems } from './shareSelectors';

/** Ends the screen capture with its share item, and the item with its capture. */
export function startScreenController(meeting: ActiveMeeting): Unsubscribe[] {
  const { media, socket } = meeting;
  let hadScreenItem = false;
  let isRemovingItem = false;

  function reconcileScreen(): void {
    const screenItem = selectOwnItems(meeting.getState()).find(({ kind }) => kind === 'screen');
    const hasLostItem = hadScreenItem && !screenItem;
    hadScreenItem = screenItem !== undefined;
    if (hasLostItem) {
      media.stopScreenShare();
    } else if (screenItem && !media.localStreams.getValue().screen && socket.isConnected && !isRemovingItem) {
      // The system's own control stopped the capture, or the app was relaunched.
      isRemovingItem = true;
      void socket
        .sendCommand('share.removeItem', { itemId: screenItem.id })
        // The next connect or change of state tries again.
        .catch(() => undefined)
        .finally(() => (isRemovingItem = false));
    }
  }

  return [
    meeting.onStateChange(reconcileScreen),
    media.localStreams.subscribe(reconcileScreen),
    socket.onConnect(reconcileScreen),
  ];
}
