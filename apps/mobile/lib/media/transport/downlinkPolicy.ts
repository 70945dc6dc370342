import type { LinkSample } from './LinkSampler';
import {
  hasPausedVideo,
  selectAllocation,
  type DownlinkLimit,
  type VideoAllocation,
} from './videoAllocation';
import { classifyLink, getNextHoldMs, INITIAL_HOLD_MS, PROBE_FAILURE_WINDOW_MS } from './linkCondition';

// Samples taken this soon after a decrease still hold the loss that caused it.
const SETTLING_MS = 1500;
const PROBE_INTERVAL_MS = 4000;
const OVERLOADED_SAMPLES_BEFORE_PAUSE = 2;
const USABLE_THROUGHPUT_RATIO = 0.9;

export interface DownlinkState extends DownlinkLimit {
  changedAtMs: number;
  /** Whether the last change raised the budget. */
  isProbing: boolean;
  stableSinceMs: number;
  /** How long the link must be stable after a decrease before the budget rises. */
  holdMs: number;
  overloadedSampleCount: number;
}

export const INITIAL_DOWNLINK_STATE: DownlinkState = {
  budgetKbps: Infinity,
  canPauseVideo: false,
  changedAtMs: -Infinity,
  isProbing: false,
  stableSinceMs: -Infinity,
  holdMs: INITIAL_HOLD_MS,
  overloadedSampleCount: 0,
};

function decreaseBudget(state: DownlinkState, sample: LinkSample, lower: VideoAllocation): DownlinkState {
  const isRecentChange = sample.atMs - state.changedAtMs < PROBE_FAILURE_WINDOW_MS;
  const hasProbeFailed = state.isProbing && isRecentChange;
  const usableKbps = hasProbeFailed ? Infinity : sample.receivedKbps * USABLE_THROUGHPUT_RATIO;
  const holdMs = isRecentChange ? state.holdMs : INITIAL_HOLD_MS;
  return {
    budgetKbps: Math.min(lower.requiredKbps, usableKbps),
    canPauseVideo: hasPausedVideo(lower),
    changedAtMs: sample.atMs,
    isProbing: false,
    stableSinceMs: sample.atMs,
    holdMs: hasProbeFailed ? getNextHoldMs(holdMs) : holdMs,
    overloadedSampleCount: 0,
  };
}

/** Janus sends no padding, so the only test of more capacity is to ask for more video. */
function probeBudget(state: DownlinkState, atMs: number, higher: VideoAllocation | undefined): DownlinkState {
  return {
    ...state,
    budgetKbps: higher?.requiredKbps ?? Infinity,
    canPauseVideo: higher !== undefined && hasPausedVideo(higher),
    changedAtMs: atMs,
    isProbing: true,
    stableSinceMs: atMs,
  };
}

/** Updates the downlink's budget with one sample. `allocations` are ordered from best to worst. */
export function adaptDownlink(
  previous: DownlinkState,
  sample: LinkSample,
  allocations: VideoAllocation[],
): DownlinkState {
  if (!previous.isProbing && sample.atMs - previous.changedAtMs < SETTLING_MS) {
    return previous;
  }
  const condition = classifyLink(sample.downlinkLossRatio, sample.queueDelayMs);
  const overloadedSampleCount = condition === 'overloaded' ? previous.overloadedSampleCount + 1 : 0;
  const state = { ...previous, overloadedSampleCount };
  const current = selectAllocation(allocations, state);
  const lower = allocations.find(({ requiredKbps }) => requiredKbps < current.requiredKbps);
  const higher = allocations.filter(({ requiredKbps }) => requiredKbps > current.requiredKbps).pop();

  // Pausing video does nothing against random loss, so only overload causes or prolongs a pause.
  const mustPause = overloadedSampleCount >= OVERLOADED_SAMPLES_BEFORE_PAUSE;
  if (lower && (hasPausedVideo(lower) ? mustPause : condition !== 'clear')) {
    return decreaseBudget(state, sample, lower);
  }
  if (hasPausedVideo(current) ? condition === 'overloaded' : condition !== 'clear') {
    return { ...state, stableSinceMs: sample.atMs };
  }
  const waitMs = state.isProbing ? PROBE_INTERVAL_MS : state.holdMs;
  const isProbeDue = state.budgetKbps < Infinity && sample.atMs - state.stableSinceMs >= waitMs;
  return isProbeDue ? probeBudget(state, sample.atMs, higher) : state;
}
