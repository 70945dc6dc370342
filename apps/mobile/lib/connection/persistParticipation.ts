import { isPresent, selectSelf } from '@xinglin/protocol';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import { MINUTE_MS } from '../time';
import type { Unsubscribe } from '../ValueStore';

/** Saves the participation from the tap on Join until it closes. */
export function persistParticipation(
  meeting: ActiveMeeting,
  { store, participationStorage }: AppServices,
): Unsubscribe[] {
  let lastConnectedAtMs = Date.now();

  function saveParticipation(): void {
    const state = meeting.getState();
    const self = selectSelf(state);
    const { devices, connection } = store.getState();
    if (meeting.socket.isConnected) {
      // Rounded, so that the time alone causes one write a minute.
      lastConnectedAtMs = Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS;
    }
    if (isPresent(self)) {
      participationStorage.saveParticipation({
        grant: { ...meeting.grant, meeting: state.meeting },
        displayName: self.displayName,
        enabledDevices: devices.enabled,
        cameraFacing: devices.cameraFacing,
        isAudioOnly: connection.isAudioOnly,
        lastConnectedAtMs,
      });
    }
  }

  const timer = setInterval(saveParticipation, MINUTE_MS);
  return [
    store.subscribe(saveParticipation),
    meeting.onStateChange(saveParticipation),
    () => clearInterval(timer),
    () => {
      if (participationStorage.saved.getValue()?.grant.participantId === meeting.grant.participantId) {
        participationStorage.clearParticipation();
      }
    },
  ];
}
