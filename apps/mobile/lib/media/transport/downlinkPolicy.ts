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
const MIN_OVERLOADED_SAMPLE_COUNT = 2;
const MAX_OVERLOADED_SAMPLE_COUNT = 5;
const USABLE_THROUGHPUT_RATIO = 0.9;

export interface DownlinkState extends DownlinkLimit {
  changedAtMs: number;
  /** Whether the last change raised the budget. */
  isProbing: boolean;
  stableSinceMs: number;
  /** How long the link must be stable after a decrease before the budget rises. */
  holdMs: number;
  /** The throughput of each of the latest consecutive overloaded samples. */
  overloadedKbps: number[];
}

export const INITIAL_DOWNLINK_STATE: DownlinkState = {
  budgetKbps: Infinity,
  canPauseVideo: false,
  changedAtMs: -Infinity,
  isProbing: false,
  stableSinceMs: -Infinity,
  holdMs: INITIAL_HOLD_MS,
  overloadedKbps: [],
};

/** Retransmissions of a higher layer overload the link for a few seconds, even if the current one fits. */
function mustPauseVideo({ overloadedKbps }: DownlinkState, current: VideoAllocation): boolean {
  const fitsLink = Math.max(...overloadedKbps) * USABLE_THROUGHPUT_RATIO >= current.requiredKbps;
  return overloadedKbps.length >= (fitsLink ? MAX_OVERLOADED_SAMPLE_COUNT : MIN_OVERLOADED_SAMPLE_COUNT);
}

function decreaseBudget(state: DownlinkState, sample: LinkSample, lower: VideoAllocation): DownlinkState {
  const isRecentChange = sample.atMs - state.changedAtMs < PROBE_FAILURE_WINDOW_MS;
  const hasProbeFailed = state.isProbing && isRecentChange;
  const throughputKbps = Math.max(sample.receivedKbps, ...state.overloadedKbps);
  const usableKbps = hasProbeFailed ? Infinity : throughputKbps * USABLE_THROUGHPUT_RATIO;
  const holdMs = isRecentChange ? state.holdMs : INITIAL_HOLD_MS;
  return {
    budgetKbps: Math.min(lower.requiredKbps, usableKbps),
    canPauseVideo: hasPausedVideo(lower),
    changedAtMs: sample.atMs,
    isProbing: false,
    stableSinceMs: sample.atMs,
    holdMs: hasProbeFailed ? getNextHoldMs(holdMs) : holdMs,
    overloadedKbps: [],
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
  const overloadedKbps = condition === 'overloaded' ? [...previous.overloadedKbps, sample.receivedKbps] : [];
  const state = { ...previous, overloadedKbps };
  const current = selectAllocation(allocations, state);
  const lower = allocations.find(({ requiredKbps }) => requiredKbps < current.requiredKbps);
  const higher = allocations.filter(({ requiredKbps }) => requiredKbps > current.requiredKbps).pop();

  // Pausing video does nothing against random loss, so only overload causes or prolongs a pause.
  if (lower && (hasPausedVideo(lower) ? mustPauseVideo(state, current) : condition !== 'clear')) {
    return decreaseBudget(state, sample, lower);
  }
  if (hasPausedVideo(current) ? condition === 'overloaded' : condition !== 'clear') {
    return { ...state, stableSinceMs: sample.atMs };
  }
  const waitMs = state.isProbing ? PROBE_INTERVAL_MS : state.holdMs;
  const isProbeDue = state.budgetKbps < Infinity && sample.atMs - state.stableSinceMs >= waitMs;
  return isProbeDue ? probeBudget(state, sample.atMs, higher) : state;
}
