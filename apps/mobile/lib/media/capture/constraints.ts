import type { CameraFacing } from '../adapters';

export function buildMicrophoneConstraints(originalAudio: boolean): MediaStreamConstraints {
  // `highpassFilter` is the binding's own constraint, which the W3C's types lack.
  const audio: MediaTrackConstraints & { highpassFilter: boolean } = {
    echoCancellation: true,
    noiseSuppression: !originalAudio,
    autoGainControl: !originalAudio,
    highpassFilter: !originalAudio,
  };
  return { audio };
}

/** The rear camera shows a patient or a scan, and a virtual background could erase part of either. */
export function allowsBackground(facing: CameraFacing): boolean {
  return facing === 'front';
}

export function buildCameraConstraints(facing: CameraFacing): MediaStreamConstraints {
  return {
    video: {
      facingMode: facing === 'front' ? 'user' : 'environment',
      width: 1280,
      height: 720,
      frameRate: 24,
    },
  };
}
