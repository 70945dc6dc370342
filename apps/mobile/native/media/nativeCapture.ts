import { Platform } from 'react-native';
import type { CaptureAdapter } from '@/lib/media/adapters';
import { matchVoiceProcessing } from './iosAudioSession';
import { nativeBackground } from './nativeBackground';
import { captureAndroidScreen, captureIosScreen } from './screenCapture';
import { stopCapture } from './webRtc';

export const nativeCapture: CaptureAdapter = {
  async getUserMedia(constraints) {
    if (Platform.OS === 'ios' && typeof constraints.audio === 'object') {
      // Without noise suppression, WebRTC replaces Apple's voice processing with its own echo canceller.
      // If iOS refuses the matching mode, as it may during a phone call, the microphone still works.
      await matchVoiceProcessing(constraints.audio.noiseSuppression !== false).catch(() => undefined);
    }
    return navigator.mediaDevices.getUserMedia(constraints);
  },
  captureScreen: Platform.OS === 'ios' ? captureIosScreen : captureAndroidScreen,
  stopCapture,
  background: nativeBackground,
};
