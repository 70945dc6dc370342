import type { FrameReport } from './adapters';

const MAX_PROCESSING_MS = 66;
const MAX_MASK_AGE_MS = 300;
const WINDOW_MS = 5000;
const MAX_SLOW_FRAME_RATIO = 0.75;

/** Judges frames in windows of 5 s, so that neither one stall nor one fast frame decides. */
export class SlowFrameDetector {
  private windowStartMs = 0;
  private frameCount = 0;
  private slowFrameCount = 0;

  /** Returns `true` if this frame completes a window in which the device was too slow. */
  recordFrame({ processingMs, maskAgeMs }: FrameReport, nowMs: number): boolean {
    if (this.frameCount === 0) {
      this.windowStartMs = nowMs;
    }
    this.frameCount += 1;
    if (processingMs > MAX_PROCESSING_MS || maskAgeMs > MAX_MASK_AGE_MS) {
      this.slowFrameCount += 1;
    }
    if (nowMs - this.windowStartMs < WINDOW_MS) {
      return false;
    }
    const isTooSlow = this.slowFrameCount / this.frameCount > MAX_SLOW_FRAME_RATIO;
    this.frameCount = 0;
    this.slowFrameCount = 0;
    return isTooSlow;
  }
}
