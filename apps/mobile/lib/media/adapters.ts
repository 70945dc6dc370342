import type { ComponentType } from 'react';
import type { MeetingChannel } from '../meeting/MeetingChannel';
import type { MediaSession } from './MediaSession';

export const DEVICE_KINDS = ['microphone', 'camera'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];
export type CameraFacing = 'front' | 'back';

export interface VideoViewProps {
  stream: MediaStream;
  width: number;
  height: number;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
}

/** The platform's WebRTC implementation, in the W3C's types. */
export interface WebRtcAdapter {
  createPeerConnection: (configuration: RTCConfiguration) => RTCPeerConnection;
  createStream: (tracks: MediaStreamTrack[]) => MediaStream;
  /** Frees a stream from `createStream`, and leaves its tracks running. */
  releaseStream: (stream: MediaStream) => void;
}

/** Each captured stream holds one track. */
export interface CaptureAdapter {
  getUserMedia: (constraints: MediaStreamConstraints) => Promise<MediaStream>;
  /** Resolves to `null` if the user declines the system's prompt. */
  captureScreen: () => Promise<MediaStream | null>;
  stopCapture: (stream: MediaStream) => void;
}

export interface MediaAdapters {
  createSession: (channel: MeetingChannel) => MediaSession;
  requestPermission: (device: DeviceKind) => Promise<boolean>;
  hasPermission: (device: DeviceKind) => Promise<boolean>;
  VideoView: ComponentType<VideoViewProps>;
  /** Fills its parent. It holds the camera, so it must be unmounted before the media session joins. */
  CameraPreview: ComponentType<{ facing: CameraFacing }>;
}
