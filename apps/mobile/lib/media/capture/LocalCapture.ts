import type { MediaSource } from '@xinglin/protocol';
import { EventEmitter } from 'eventemitter3';
import { shallowEqual } from 'react-redux';
import {
  VirtualBackground,
  type BackgroundEffect,
  type BackgroundFailure,
} from '../../backgrounds/VirtualBackground';
import { ValueStore } from '../../ValueStore';
import type { CameraFacing, CaptureAdapter, DeviceKind } from '../adapters';
import { allowsBackground, buildCameraConstraints, buildMicrophoneConstraints } from './constraints';
import { DeviceCapture, type DeviceDriver } from './DeviceCapture';
import { ScreenCapture } from './ScreenCapture';

/** What may be sent. A muted microphone is `null` here. */
export type LocalStreams = Record<MediaSource, MediaStream | null>;

export const EMPTY_LOCAL_STREAMS: LocalStreams = { microphone: null, camera: null, screen: null };

interface CaptureSettings {
  isActive: boolean;
  /** Opens the camera before the capture is active, without sending it. */
  isPreviewing: boolean;
  isMuted: boolean;
  cameraFacing: CameraFacing | null;
  hasBackground: boolean;
  originalAudio: boolean;
}

interface MicrophoneRequest {
  originalAudio: boolean;
}

/** A stream is processed for its whole life or not at all, so no raw frame can slip into a processed one. */
interface CameraRequest {
  facing: CameraFacing;
  isProcessed: boolean;
}

export class LocalCapture extends EventEmitter<{
  failed: [DeviceKind];
  backgroundFailed: [BackgroundFailure];
}> {
  readonly streams = new ValueStore(EMPTY_LOCAL_STREAMS);
  readonly previewStream = new ValueStore<MediaStream | null>(null);
  private readonly microphone: DeviceCapture<MicrophoneRequest>;
  private readonly camera: DeviceCapture<CameraRequest>;
  private readonly screen: ScreenCapture;
  private readonly background: VirtualBackground;
  private settings: CaptureSettings = {
    isActive: false,
    isPreviewing: false,
    isMuted: true,
    cameraFacing: null,
    hasBackground: false,
    originalAudio: false,
  };
  private isClosed = false;

  constructor(private readonly adapter: CaptureAdapter) {
    super();
    this.microphone = this.createDeviceCapture('microphone', ({ originalAudio }) =>
      adapter.getUserMedia(buildMicrophoneConstraints(originalAudio)),
    );
    this.camera = this.createDeviceCapture('camera', (request, signal) => this.openCamera(request, signal));
    this.screen = new ScreenCapture(adapter, () => this.publishStreams());
    this.background = new VirtualBackground(adapter.background, (failure) => {
      this.emit('backgroundFailed', failure);
      this.setBackground(null);
    });
  }

  updateSettings(changes: Partial<CaptureSettings>): void {
    const settings = { ...this.settings, ...changes };
    if (this.isClosed || shallowEqual(settings, this.settings)) {
      return;
    }
    this.settings = settings;
    this.microphone.setRequest(this.buildMicrophoneRequest());
    this.camera.setRequest(this.buildCameraRequest());
    this.publishStreams();
  }

  setBackground(effect: BackgroundEffect | null): void {
    if (!this.isClosed) {
      this.background.setEffect(effect);
      this.updateSettings({ hasBackground: effect !== null });
    }
  }

  async startScreenCapture(): Promise<boolean> {
    return !this.isClosed && this.screen.start();
  }

  stopScreenCapture(): void {
    this.screen.stop();
  }

  close(): void {
    this.isClosed = true;
    this.microphone.setRequest(null);
    this.camera.setRequest(null);
    this.screen.stop();
    this.background.setEffect(null);
  }

  private buildMicrophoneRequest(): MicrophoneRequest | null {
    const { isActive, isMuted, originalAudio } = this.settings;
    // A muted microphone stays open, disabled, so that unmuting loses no words.
    return isActive && (!isMuted || this.microphone.isRequested) ? { originalAudio } : null;
  }

  private buildCameraRequest(): CameraRequest | null {
    const { isActive, isPreviewing, cameraFacing, hasBackground } = this.settings;
    if (!cameraFacing || !(isActive || isPreviewing)) {
      return null;
    }
    return { facing: cameraFacing, isProcessed: hasBackground && allowsBackground(cameraFacing) };
  }

  private async openCamera(
    { facing, isProcessed }: CameraRequest,
    signal: AbortSignal,
  ): Promise<MediaStream | null> {
    const cameraStream = await this.adapter.getUserMedia(buildCameraConstraints(facing));
    if (!isProcessed || signal.aborted) {
      return cameraStream;
    }
    const processedStream = await this.background.processCamera(cameraStream, signal);
    if (!processedStream) {
      this.adapter.stopCapture(cameraStream);
    }
    return processedStream;
  }

  private createDeviceCapture<Request extends object>(
    device: DeviceKind,
    openStream: DeviceDriver<Request>['openStream'],
  ): DeviceCapture<Request> {
    return new DeviceCapture({
      openStream,
      closeStream: (stream) => this.adapter.stopCapture(stream),
      onStreamChange: () => this.publishStreams(),
      onFailure: () => this.emit('failed', device),
    });
  }

  private publishStreams(): void {
    const { isActive, isMuted } = this.settings;
    this.microphone.stream?.getTracks().forEach((track) => (track.enabled = !isMuted));
    this.previewStream.setValue(this.camera.stream);
    this.streams.setValue({
      microphone: isMuted ? null : this.microphone.stream,
      camera: isActive ? this.camera.stream : null,
      screen: this.screen.stream,
    });
  }
}
