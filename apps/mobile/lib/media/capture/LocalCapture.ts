import type { MediaSource } from '@xinglin/protocol';
import { EventEmitter } from 'eventemitter3';
import { shallowEqual } from 'react-redux';
import { ValueStore } from '../../ValueStore';
import type { CameraFacing, CaptureAdapter, DeviceKind } from '../adapters';
import { buildCameraConstraints, buildMicrophoneConstraints } from './constraints';
import { DeviceCapture } from './DeviceCapture';

/** What may be sent. A muted microphone is `null` here. */
export type LocalStreams = Record<MediaSource, MediaStream | null>;

export const EMPTY_LOCAL_STREAMS: LocalStreams = { microphone: null, camera: null, screen: null };

interface CaptureSettings {
  isActive: boolean;
  isMuted: boolean;
  cameraFacing: CameraFacing | null;
  originalAudio: boolean;
}

export class LocalCapture extends EventEmitter<{ failed: [DeviceKind] }> {
  readonly streams = new ValueStore(EMPTY_LOCAL_STREAMS);
  private readonly microphone: DeviceCapture;
  private readonly camera: DeviceCapture;
  private screenStream: MediaStream | null = null;
  private settings: CaptureSettings = {
    isActive: false,
    isMuted: true,
    cameraFacing: null,
    originalAudio: false,
  };
  private isClosed = false;

  constructor(private readonly adapter: CaptureAdapter) {
    super();
    this.microphone = this.createDeviceCapture('microphone');
    this.camera = this.createDeviceCapture('camera');
  }

  updateSettings(changes: Partial<CaptureSettings>): void {
    const settings = { ...this.settings, ...changes };
    if (this.isClosed || shallowEqual(settings, this.settings)) {
      return;
    }
    this.settings = settings;
    const { isActive, isMuted, cameraFacing, originalAudio } = settings;
    // A muted microphone stays open, disabled, so that unmuting loses no words.
    const needsMicrophone = isActive && (!isMuted || this.microphone.isRequested);
    this.microphone.setConstraints(needsMicrophone ? buildMicrophoneConstraints(originalAudio) : null);
    this.camera.setConstraints(isActive && cameraFacing ? buildCameraConstraints(cameraFacing) : null);
    this.publishStreams();
  }

  async startScreenCapture(): Promise<boolean> {
    this.screenStream ??= await this.adapter.captureScreen();
    if (this.isClosed) {
      this.stopScreenCapture();
    }
    this.screenStream?.getVideoTracks()[0]?.addEventListener('ended', () => this.stopScreenCapture());
    this.publishStreams();
    return this.screenStream !== null;
  }

  stopScreenCapture(): void {
    const { screenStream } = this;
    if (screenStream) {
      this.screenStream = null;
      this.publishStreams();
      this.adapter.stopCapture(screenStream);
    }
  }

  close(): void {
    this.updateSettings({ isActive: false });
    this.stopScreenCapture();
    this.isClosed = true;
  }

  private createDeviceCapture(device: DeviceKind): DeviceCapture {
    return new DeviceCapture(this.adapter, {
      onStreamChange: () => this.publishStreams(),
      onFailure: () => this.emit('failed', device),
    });
  }

  private publishStreams(): void {
    const { isMuted } = this.settings;
    this.microphone.stream?.getTracks().forEach((track) => (track.enabled = !isMuted));
    this.streams.setValue({
      microphone: isMuted ? null : this.microphone.stream,
      camera: this.camera.stream,
      screen: this.screenStream,
    });
  }
}
