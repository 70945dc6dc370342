import { AudioDeviceModule } from '@livekit/react-native-webrtc';
import { Platform } from 'react-native';
import type { CaptureAdapter } from '@/lib/media/adapters';
import { nativeBackground } from './nativeBackground';
import { captureAndroidScreen, captureIosScreen } from './screenCapture';
import { stopCapture } from './webRtc';

/** Apple's voice processing ignores constraints. Bypassing it also turns off its echo cancellation. */
function configureAppleVoiceProcessing({ noiseSuppression, autoGainControl }: MediaTrackConstraints): void {
  AudioDeviceModule.setVoiceProcessingBypassed(noiseSuppression === false);
  AudioDeviceModule.setVoiceProcessingAGCEnabled(autoGainControl !== false);
}

export const nativeCapture: CaptureAdapter = {
  async getUserMedia(constraints) {
    if (Platform.OS === 'ios' && typeof constraints.audio === 'object') {
      configureAppleVoiceProcessing(constraints.audio);
    }
    return navigator.mediaDevices.getUserMedia(constraints);
  },
  captureScreen: Platform.OS === 'ios' ? captureIosScreen : captureAndroidScreen,
  stopCapture,
  background: nativeBackground,
};
