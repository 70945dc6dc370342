import type { LinkSample } from './LinkSampler';

const QUEUE_OVERFLOW_LOSS_RATIO = 0.03;
export const HIGH_LOSS_RATIO = 0.1;
const SEVERE_LOSS_RATIO = 0.45;
const FULL_QUEUE_DELAY_MS = 120;
const HIGH_QUEUE_DELAY_MS = 400;

const MIN_DEGRADED_SAMPLE_COUNT = 2;
const HOLD_FACTOR = 3;
const MAX_HOLD_MS = 60_000;

export const INITIAL_HOLD_MS = 10_000;
/** Overload this soon after video was restored counts as the result of restoring it. */
export const PROBE_FAILURE_WINDOW_MS = 20_000;

/** `overloaded` means that more is sent than the link carries. `impaired` is loss or delay of any other cause. */
export type LinkCondition = 'clear' | 'impaired' | 'overloaded';

export function classifyLink(lossRatio: number, queueDelayMs: number): LinkCondition {
  const isQueueOverflowing = lossRatio >= QUEUE_OVERFLOW_LOSS_RATIO && queueDelayMs >= FULL_QUEUE_DELAY_MS;
  if (isQueueOverflowing || lossRatio >= SEVERE_LOSS_RATIO) {
    return 'overloaded';
  }
  return lossRatio >= HIGH_LOSS_RATIO || queueDelayMs >= HIGH_QUEUE_DELAY_MS ? 'impaired' : 'clear';
}

/** One bad sample is not shown to the user. */
export function isLinkWeak(recentSamples: LinkSample[]): boolean {
  const degradedSamples = recentSamples.filter(
    ({ downlinkLossRatio, uplinkLossRatio, queueDelayMs }) =>
      classifyLink(Math.max(downlinkLossRatio, uplinkLossRatio), queueDelayMs) !== 'clear',
  );
  return degradedSamples.length >= MIN_DEGRADED_SAMPLE_COUNT;
}

/** Each failed attempt to restore video delays the next, so that a link at its limit does not oscillate. */
export function getNextHoldMs(holdMs: number): number {
  return Math.min(holdMs * HOLD_FACTOR, MAX_HOLD_MS);
}
