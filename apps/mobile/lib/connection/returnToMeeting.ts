import { audioOnlyChanged } from '@/store/connectionSlice';
import { cameraSwitched } from '@/store/devicesSlice';
import { enableDevice } from '../devices/permissions';
import { DEVICE_KINDS } from '../media/adapters';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import { startParticipation } from '../meeting/openMeeting';
import { navigationRef } from '../navigation';
import type { AppServices } from '../services';
import type { SavedParticipation } from './ParticipationStorage';

async function restoreMeeting(services: AppServices, saved: SavedParticipation): Promise<ActiveMeeting> {
  const { store } = services;
  const meeting = startParticipation(services, saved.grant, saved.displayName);
  store.dispatch(audioOnlyChanged(saved.isAudioOnly));
  if (saved.cameraFacing !== store.getState().devices.cameraFacing) {
    store.dispatch(cameraSwitched());
  }
  for (const device of DEVICE_KINDS.filter((kind) => saved.enabledDevices[kind])) {
    await enableDevice(services, device);
  }
  return meeting;
}

/** Resumes a participation after an app restart. It connects first, because Pre-join would turn the devices on. */
export async function returnToMeeting(services: AppServices, saved: SavedParticipation): Promise<void> {
  // An earlier attempt that timed out has left its meeting in place.
  const meeting = services.activeMeeting.getValue() ?? (await restoreMeeting(services, saved));
  try {
    meeting.socket.connect();
    await meeting.socket.waitUntilConnected();
    navigationRef.navigate('Meeting');
  } catch (error) {
    meeting.socket.disconnect();
    // When the server refuses the token, the meeting closes and the app shows the reason.
    if (services.activeMeeting.getValue() === meeting) {
      throw error;
    }
  }
}
