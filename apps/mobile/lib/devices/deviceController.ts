import { selectSelf } from '@xinglin/protocol';
import { deviceToggled, selectLiveDevices } from '@/store/devicesSlice';
import { t } from '../i18n';
import type { DeviceKind } from '../media/adapters';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import { showToast } from '../toasts';
import type { Unsubscribe } from '../ValueStore';

const REPORT_RETRY_DELAY_MS = 1000;

/** Keeps the media session and the server in step with the devices that the user has turned on. */
export function startDeviceController(meeting: ActiveMeeting, { store }: AppServices): Unsubscribe[] {
  const { media, socket } = meeting;
  let isReporting = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function disableDevice(device: DeviceKind): void {
    store.dispatch(deviceToggled({ device, isEnabled: false }));
  }

  function finishReport(): void {
    isReporting = false;
    reportDevices();
  }

  function reportDevices(): void {
    const { microphone, camera } = selectLiveDevices(store.getState().devices);
    const self = selectSelf(meeting.getState());
    const isCurrent = self.audioMuted === !microphone && self.videoOn === camera;
    if (isCurrent || isReporting || self.state === 'prejoin' || !socket.isConnected) {
      return;
    }
    isReporting = true;
    // Only the changed field is sent, so that a camera toggle cannot undo a moderator's concurrent mute.
    const change = self.audioMuted === microphone ? { audioMuted: !microphone } : { videoOn: camera };
    socket.sendCommand('participant.setDevices', change).then(finishReport, () => {
      retryTimer = setTimeout(finishReport, REPORT_RETRY_DELAY_MS);
    });
  }

  function applyDevices(): void {
    const { devices, preferences } = store.getState();
    const { microphone, camera } = selectLiveDevices(devices);
    media.setOriginalAudio(preferences.originalAudio);
    media.setMuted(!microphone);
    media.setCamera(camera ? devices.cameraFacing : null);
    if (selectSelf(meeting.getState()).state === 'admitted') {
      media.join();
    }
    reportDevices();
  }

  /** A moderator may have muted this participant while the socket was down. */
  function adoptServerMute(): void {
    const self = selectSelf(meeting.getState());
    if (!socket.isConnected && self.state !== 'prejoin' && self.audioMuted) {
      disableDevice('microphone');
    }
  }

  /** This also turns off a microphone that another call has paused, so that it stays off after that call. */
  function applyModeratorMute(moderatorName: string): void {
    if (store.getState().devices.enabled.microphone) {
      disableDevice('microphone');
      showToast(t('devices.mutedBy', { name: moderatorName }));
    }
  }

  return [
    store.subscribe(applyDevices),
    meeting.onStateChange(applyDevices),
    meeting.onEvent('meeting.snapshot', adoptServerMute),
    meeting.onEvent('participant.muted', ({ moderatorName }) => applyModeratorMute(moderatorName)),
    media.onCaptureFailed((device) => {
      disableDevice(device);
      showToast(t(`devices.${device}Failed`), 'danger');
    }),
    () => clearTimeout(retryTimer),
  ];
}
