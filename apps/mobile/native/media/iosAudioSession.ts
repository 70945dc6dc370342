import { AudioDeviceModule } from '@livekit/react-native-webrtc';
import { Platform } from 'react-native';
import { AUDIO_ROUTES, type AudioRoute, type AudioRoutes } from '@/lib/devices/adapters';
import { systemCallModule, type AudioMode, type AudioCategoryOption } from '@/modules/system-call';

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

/** `null` leaves the choice to iOS, which prefers a headset to the speaker. */
let chosenRoute: AudioRoute | null = null;
let hasVoiceProcessing = true;

export function readAudioRoutes(): AudioRoutes {
  const { availableInputs, currentOutputs } = systemCallModule.getAudioPorts();
  const isPlaying = (route: AudioRoute): boolean =>
    PORTS[route].outputs.some((port) => currentOutputs.includes(port));
  const isConnected = (route: AudioRoute): boolean =>
    isPlaying(route) || PORTS[route].inputs.some((port) => availableInputs.includes(port));
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  const availability: Record<AudioRoute, boolean> = {
    speaker: true,
    // Wired headphones replace the earpiece.
    earpiece: !isPad && !isConnected('headphones'),
    headphones: isConnected('headphones'),
    bluetooth: isConnected('bluetooth'),
  };
  return {
    available: AUDIO_ROUTES.filter((route) => availability[route]),
    selected: AUDIO_ROUTES.find(isPlaying) ?? 'speaker',
  };
}

function getAudioMode(): AudioMode {
  // The chat modes lower the output's gain, and only Apple's voice processing raises it again.
  if (!hasVoiceProcessing) {
    return 'default';
  }
  return chosenRoute === 'earpiece' ? 'voiceChat' : 'videoChat';
}

function getCategoryOptions(): AudioCategoryOption[] {
  return chosenRoute === 'earpiece'
    ? ['allowBluetooth']
    : ['allowBluetooth', 'allowBluetoothA2DP', 'defaultToSpeaker'];
}

/** The binding applies this each time that its audio engine starts to play or to record. */
function updateBindingConfiguration(): void {
  const configuration = {
    audioCategory: 'playAndRecord' as const,
    audioMode: getAudioMode(),
    audioCategoryOptions: getCategoryOptions(),
  };
  AudioDeviceModule.setAutomaticAudioSessionConfiguration({
    recording: configuration,
    playout: configuration,
    deactivateOnStop: true,
  });
}

async function reconfigureSession(): Promise<void> {
  updateBindingConfiguration();
  await systemCallModule.setAudioCategory(getAudioMode(), getCategoryOptions());
  // A change of category cancels the speaker override.
  if (chosenRoute) {
    const { inputs } = PORTS[chosenRoute];
    await systemCallModule.routeAudio(chosenRoute === 'earpiece', chosenRoute === 'speaker', inputs);
  }
}

export async function selectAudioRoute(route: AudioRoute): Promise<void> {
  chosenRoute = route;
  await reconfigureSession();
}

/** Sets the session's mode to suit a microphone with or without Apple's voice processing. */
export async function matchVoiceProcessing(isEnabled: boolean): Promise<void> {
  if (isEnabled !== hasVoiceProcessing) {
    hasVoiceProcessing = isEnabled;
    await reconfigureSession();
  }
}

export async function resetAudioSession(): Promise<void> {
  chosenRoute = null;
  hasVoiceProcessing = true;
  updateBindingConfiguration();
  await systemCallModule.resetAudioRoute();
}

// The engine can start on Pre-join, before the call does. The binding ignores this on Android.
updateBindingConfiguration();
