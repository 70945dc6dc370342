import { AppRegistry, DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  AUDIO_ROUTES,
  type AudioRoute,
  type AudioRoutes,
  type SystemCallAdapter,
} from '@/lib/devices/adapters';
import { onAppActive } from '@/lib/onAppActive';
import { systemCallModule } from '@/modules/system-call';

const TASK_NAME = 'OngoingCall';

const DEVICE_NAMES: Record<AudioRoute, string> = {
  speaker: 'SPEAKER_PHONE',
  earpiece: 'EARPIECE',
  headphones: 'WIRED_HEADSET',
  bluetooth: 'BLUETOOTH',
};

interface AudioDeviceStatus {
  /** A JSON array of device names. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

function parseAudioRoutes({ availableAudioDeviceList, selectedAudioDevice }: AudioDeviceStatus): AudioRoutes {
  return {
    available: AUDIO_ROUTES.filter((route) => availableAudioDeviceList.includes(`"${DEVICE_NAMES[route]}"`)),
    selected: AUDIO_ROUTES.find((route) => DEVICE_NAMES[route] === selectedAudioDevice) ?? 'speaker',
  };
}

let callEnded = Promise.resolve();

// Android runs JavaScript timers in the background only during a headless task. This one lasts for the call.
AppRegistry.registerHeadlessTask(TASK_NAME, () => () => callEnded);

/** Repeating this regains the audio focus, and gives the service a microphone permission granted since. */
function acquireCallResources(): void {
  // This also keeps the screen on.
  InCallManager.start({ media: 'video' });
  // Android refuses the service while the app is in the background, and the next activation tries again.
  systemCallModule.startCallService(TASK_NAME).catch(() => undefined);
}

export const androidSystemCall: SystemCallAdapter = {
  startCall({ onAudioRoutesChange, onInterruptionChange }) {
    let isInterrupted = false;
    let finishTask: () => void;
    callEnded = new Promise((resolve) => (finishTask = resolve));
    const subscriptions = [
      DeviceEventEmitter.addListener('onAudioDeviceChanged', (status: AudioDeviceStatus) =>
        onAudioRoutesChange(parseAudioRoutes(status)),
      ),
      // A call takes the focus transiently. A media app takes it permanently, and no event would end that.
      DeviceEventEmitter.addListener('onAudioFocusChange', ({ eventText }: { eventText: string }) => {
        isInterrupted = eventText === 'AUDIOFOCUS_LOSS_TRANSIENT';
        onInterruptionChange(isInterrupted);
      }),
      onAppActive(() => {
        // Taking the focus from the other call would cancel the event that announces its end.
        if (!isInterrupted) {
          acquireCallResources();
        }
      }),
    ];
    acquireCallResources();

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      InCallManager.stop();
      finishTask();
    };
  },

  async selectAudioRoute(route) {
    await InCallManager.chooseAudioRoute(DEVICE_NAMES[route]);
  },
};
