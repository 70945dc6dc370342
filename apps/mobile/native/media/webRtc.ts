import {
  AudioDeviceModule,
  MediaStream as NativeMediaStream,
  registerGlobals,
} from '@livekit/react-native-webrtc';
import { Platform } from 'react-native';
import type { CaptureAdapter, WebRtcAdapter } from '@/lib/media/adapters';

// Installs the binding's classes under their W3C names.
registerGlobals();

if (Platform.OS === 'ios') {
  const callConfiguration: Parameters<typeof AudioDeviceModule.setAutomaticAudioSessionConfiguration>[0] = {
    recording: {
      audioCategory: 'playAndRecord',
      audioMode: 'videoChat',
      audioCategoryOptions: ['allowBluetooth'],
    },
    recordingWithoutVoiceProcessing: {
      audioCategory: 'playAndRecord',
      audioMode: 'default',
      audioCategoryOptions: ['allowBluetooth', 'defaultToSpeaker'],
    },
    playout: { audioCategory: 'playback', audioMode: 'spokenAudio' },
    deactivateOnStop: true,
  };
  AudioDeviceModule.setAutomaticAudioSessionConfiguration(callConfiguration);
}

export function toNativeStream(stream: unknown): NativeMediaStream {
  if (!(stream instanceof NativeMediaStream)) {
    throw new TypeError('stream was not created by the WebRTC binding');
  }
  return stream;
}

export const nativeWebRtc: WebRtcAdapter = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: (tracks) => new MediaStream(tracks),
  releaseStream: (stream) => toNativeStream(stream).release(false),
};

export const nativeCapture: CaptureAdapter = {
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  captureScreen: () => navigator.mediaDevices.getDisplayMedia(),
  // `track.stop()` frees nothing in this binding.
  stopCapture: (stream) => toNativeStream(stream).release(),
};
