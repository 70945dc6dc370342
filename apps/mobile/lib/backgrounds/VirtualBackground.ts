import { Asset } from 'expo-asset';
import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';
import type { Unsubscribe } from '../ValueStore';
import type { BackgroundAdapter } from './adapters';
import { SlowFrameDetector } from './SlowFrameDetector';

/** The ID of a bundled asset, or the URI of a file. */
export type ImageSource = number | string;
export type BackgroundEffect = { kind: 'blur' } | { kind: 'image'; source: ImageSource };
export type BackgroundFailure = 'tooSlow' | 'failed';

async function resolveImageUri(source: ImageSource): Promise<string> {
  if (typeof source === 'string') {
    return source;
  }
  const asset = await Asset.fromModule(source).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Keeps the device's frame processor on the chosen effect, and reports when it cannot keep up. */
export class VirtualBackground {
  effect: BackgroundEffect | null = null;
  // An image that is slow to load must not replace one that was chosen after it.
  private readonly loadQueue = pLimit(1);
  private unsubscribeFromFrames: Unsubscribe | undefined;

  constructor(
    private readonly adapter: BackgroundAdapter,
    private readonly onFailure: (failure: BackgroundFailure) => void,
  ) {}

  setEffect(effect: BackgroundEffect | null): void {
    if (shallowEqual(effect, this.effect)) {
      return;
    }
    this.effect = effect;
    if (!effect) {
      this.unsubscribeFromFrames?.();
      return;
    }
    this.loadQueue(() => this.loadEffect(effect)).catch(() => {
      if (effect === this.effect) {
        this.onFailure('failed');
      }
    });
  }

  /** Resolves to `null` if the effect has been cleared, or if processing fails to start. */
  async processCamera(cameraStream: MediaStream): Promise<MediaStream | null> {
    if (!this.effect) {
      return null;
    }
    this.monitorFrames();
    try {
      return await this.adapter.processCamera(cameraStream);
    } catch {
      this.reportFailure('failed');
      return null;
    }
  }

  private async loadEffect(effect: BackgroundEffect): Promise<void> {
    await this.adapter.setImage(effect.kind === 'image' ? await resolveImageUri(effect.source) : null);
  }

  private monitorFrames(): void {
    const detector = new SlowFrameDetector();
    this.unsubscribeFromFrames?.();
    this.unsubscribeFromFrames = this.adapter.onFrame((report) => {
      if (report.hasFailed) {
        this.reportFailure('failed');
      } else if (detector.recordFrame(report, Date.now())) {
        this.reportFailure('tooSlow');
      }
    });
  }

  private reportFailure(failure: BackgroundFailure): void {
    if (this.effect) {
      this.onFailure(failure);
    }
  }
}
