import { Asset } from 'expo-asset';
import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';
import type { BackgroundAdapter } from './adapters';
import { SlowFrameDetector } from './SlowFrameDetector';

/** The ID of a bundled asset, or the URI of a file. */
export type ImageSource = number | string;
export type BackgroundEffect = { kind: 'blur' } | { kind: 'image'; source: ImageSource };
export type BackgroundFailure = 'tooSlow' | 'failed';

// Falling back shows the room, and iOS can refuse GPU work for a frame or two as the app enters the background.
const MAX_CONSECUTIVE_FAILURE_COUNT = 12;

async function resolveImageUri(source: ImageSource): Promise<string> {
  if (typeof source === 'string') {
    return source;
  }
  const asset = await Asset.fromModule(source).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Keeps the device's frame processor on the chosen effect, and reports when it cannot keep up. */
export class VirtualBackground {
  private effect: BackgroundEffect | null = null;
  // An image that is slow to load must not replace one that was chosen after it.
  private readonly loadQueue = pLimit(1);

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
      return;
    }
    this.loadQueue(() => this.loadEffect(effect)).catch(() => {
      if (effect === this.effect) {
        this.onFailure('failed');
      }
    });
  }

  /** Resolves to `null` if processing does not start. That is no failure once `signal` has aborted. */
  async processCamera(cameraStream: MediaStream, signal: AbortSignal): Promise<MediaStream | null> {
    this.monitorFrames(signal);
    try {
      return await this.adapter.processCamera(cameraStream, signal);
    } catch {
      if (!signal.aborted) {
        this.onFailure('failed');
      }
      return null;
    }
  }

  private async loadEffect(effect: BackgroundEffect): Promise<void> {
    await this.adapter.setImage(effect.kind === 'image' ? await resolveImageUri(effect.source) : null);
  }

  private monitorFrames(signal: AbortSignal): void {
    const detector = new SlowFrameDetector();
    let consecutiveFailureCount = 0;
    const unsubscribe = this.adapter.onFrame((report) => {
      consecutiveFailureCount = report.hasFailed ? consecutiveFailureCount + 1 : 0;
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
        this.onFailure('failed');
      } else if (detector.recordFrame(report, Date.now())) {
        this.onFailure('tooSlow');
      }
    });
    signal.addEventListener('abort', unsubscribe);
  }
}
