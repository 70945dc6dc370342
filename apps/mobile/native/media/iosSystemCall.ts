import { AudioDeviceModule, type AutomaticAppleAudioConfiguration } from '@livekit/react-native-webrtc';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import {
  AUDIO_ROUTES,
  type AudioRoute,
  type AudioRoutes,
  type SystemCallAdapter,
} from '@/lib/devices/adapters';
import { systemCallModule } from '@/modules/system-call';
import { onAppActive } from './onAppActive';

const KEEP_AWAKE_TAG = 'call';

/** Raw values of `AVAudioSession.Port`. */
const PORTS: Record<AudioRoute, { inputs: string[]; outputs: string[] }> = {
  speaker: { inputs: ['MicrophoneBuiltIn'], outputs: ['Speaker'] },
  earpiece: { inputs: ['MicrophoneBuiltIn'], outputs: ['Receiver'] },
  headphones: { inputs: ['MicrophoneWired', 'USBAudio'], outputs: ['Headphones', 'USBAudio'] },
  bluetooth: {
    inputs: ['BluetoothHFP', 'CarAudio'],
    outputs: ['BluetoothHFP', 'BluetoothA2DPOutput', 'BluetoothLE', 'CarAudio'],
  },
};

function readAudioRoutes(): AudioRoutes {
  const { availableInputs, currentOutputs } = systemCallModule.getAudioPorts();
  const isPlaying = (route: AudioRoute): boolean =>
    PORTS[route].outputs.some((port) => currentOutputs.includes(port));
  const isConnected = (route: AudioRoute): boolean =>
    isPlaying(route) || PORTS[route].inputs.some((port) => availableInputs.includes(port));
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  const availability: Record<AudioRoute, boolean> = {
    speaker: true,
    // Wired headphones take the earpiece's place.
    earpiece: !isPad && !isConnected('headphones'),
    headphones: isConnected('headphones'),
    bluetooth: isConnected('bluetooth'),
  };
  return {
    available: AUDIO_ROUTES.filter((route) => availability[route]),
    selected: AUDIO_ROUTES.find(isPlaying) ?? 'speaker',
  };
}

/**
 * The binding applies this whenever its audio engine starts. Without a headset, `videoChat` plays through the
 * speaker and `voiceChat` through the earpiece.
 */
function setAudioMode(audioMode: 'videoChat' | 'voiceChat'): void {
  const configuration: AutomaticAppleAudioConfiguration = {
    audioCategory: 'playAndRecord',
    audioCategoryOptions: ['allowBluetooth', 'allowBluetoothA2DP'],
    audioMode,
  };
  AudioDeviceModule.setAutomaticAudioSessionConfiguration({
    recording: configuration,
    playout: configuration,
    deactivateOnStop: true,
  });
}

// The engine can start on Pre-join, before the call does. The binding ignores this on Android.
setAudioMode('videoChat');

export const iosSystemCall: SystemCallAdapter = {
  startCall({ onAudioRoutesChange, onInterruptionChange }) {
    let isInterrupted = false;

    function setInterrupted(value: boolean): void {
      isInterrupted = value;
      onInterruptionChange(value);
    }

    // iOS does not always announce the end of an interruption, but refuses the session while one lasts.
    function recheckInterruption(): void {
      if (isInterrupted) {
        systemCallModule.activateAudioSession().then(
          () => setInterrupted(false),
          () => undefined,
        );
      }
    }

    const subscriptions = [
      systemCallModule.addListener('onAudioRouteChange', () => onAudioRoutesChange(readAudioRoutes())),
      systemCallModule.addListener('onInterruptionChange', (event) => setInterrupted(event.isInterrupted)),
      onAppActive(recheckInterruption),
    ];
    onAudioRoutesChange(readAudioRoutes());
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      setAudioMode('videoChat');
      void systemCallModule.resetAudioRoute();
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
    };
  },

  async selectAudioRoute(route) {
    setAudioMode(route === 'earpiece' ? 'voiceChat' : 'videoChat');
    await systemCallModule.routeAudio(route === 'earpiece', route === 'speaker', PORTS[route].inputs);
  },
};
