import type { ComponentType } from 'react';
import type { BackgroundAdapter, BackgroundStorage } from '../backgrounds/adapters';
import type { SystemCallAdapter } from '../devices/adapters';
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
  /** Set on a video that covers another, because Android does not stack video surfaces in view order. */
  isOverlay?: boolean;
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
  background: BackgroundAdapter;
}

export interface MediaAdapters {
  createSession: (channel: MeetingChannel) => MediaSession;
  requestPermission: (device: DeviceKind) => Promise<boolean>;
  hasPermission: (device: DeviceKind) => Promise<boolean>;
  systemCall: SystemCallAdapter;
  backgroundStorage: BackgroundStorage;
  VideoView: ComponentType<VideoViewProps>;
  /** Fills its parent. It holds the camera, so it must be unmounted before the media session opens it. */
  CameraPreview: ComponentType<{ facing: CameraFacing }>;
}
