import type { BackgroundEffect, BackgroundFailure } from '../backgrounds/VirtualBackground';
import type { ReadableStore, Unsubscribe } from '../ValueStore';
import type { CameraFacing, DeviceKind } from './adapters';
import type { LocalCapture, LocalStreams } from './capture/LocalCapture';
import type { MediaTransport, RemoteStreams } from './transport/MediaTransport';

/** The audio and video of one participation: what the device captures, and the transport that carries it. */
export class MediaSession {
  readonly localStreams: ReadableStore<LocalStreams>;
  /** The local camera whenever it is open, whether or not it is being sent. */
  readonly previewStream: ReadableStore<MediaStream | null>;
  readonly remoteStreams: ReadableStore<RemoteStreams>;
  /** In the order in which they started speaking. */
  readonly speakingIds: ReadableStore<string[]>;

  constructor(
    private readonly capture: LocalCapture,
    readonly transport: MediaTransport,
  ) {
    this.localStreams = capture.streams;
    this.previewStream = capture.previewStream;
    this.remoteStreams = transport.remoteStreams;
    this.speakingIds = transport.speakingIds;
    capture.streams.subscribe(() => transport.sendStreams(capture.streams.getValue()));
  }

  /** Starts capturing. Until then the transport is connected but carries nothing. */
  join(): void {
    this.capture.updateSettings({ isActive: true });
  }

  setMuted(isMuted: boolean): void {
    this.capture.updateSettings({ isMuted });
  }

  /** `null` turns the camera off. */
  setCamera(cameraFacing: CameraFacing | null): void {
    this.capture.updateSettings({ cameraFacing });
  }

  /** Opens the camera, if it is on, before `join`. Nothing is sent. */
  startPreview(): Unsubscribe {
    this.capture.updateSettings({ isPreviewing: true });
    return () => this.capture.updateSettings({ isPreviewing: false });
  }

  /** `null` shows the room. After any other call, no unprocessed frame of the front camera is sent. */
  setBackground(effect: BackgroundEffect | null): void {
    this.capture.setBackground(effect);
  }

  setOriginalAudio(originalAudio: boolean): void {
    this.capture.updateSettings({ originalAudio });
    this.transport.setOriginalAudio(originalAudio);
  }

  /** Resolves to `false` if the user declines. `localStreams.screen` returns to `null` when capture ends. */
  shareScreen(): Promise<boolean> {
    return this.capture.startScreenCapture();
  }

  stopScreenShare(): void {
    this.capture.stopScreenCapture();
  }

  onCaptureFailed(listener: (device: DeviceKind) => void): Unsubscribe {
    this.capture.on('failed', listener);
    return () => this.capture.off('failed', listener);
  }

  /** The session then continues without a background. */
  onBackgroundFailed(listener: (failure: BackgroundFailure) => void): Unsubscribe {
    this.capture.on('backgroundFailed', listener);
    return () => this.capture.off('backgroundFailed', listener);
  }

  leave(): void {
    this.transport.close();
    this.capture.close();
  }
}
