import type { LinkSample } from './LinkSampler';
import {
  hasDroppedFrames,
  hasPausedVideo,
  selectAllocation,
  SHARE_KBPS,
  type DownlinkLimit,
  type VideoAllocation,
} from './videoAllocation';
import {
  classifyLink,
  getNextHoldMs,
  HIGH_LOSS_RATIO,
  INITIAL_HOLD_MS,
  PROBE_FAILURE_WINDOW_MS,
} from './linkCondition';

// Samples taken this soon after a decrease still hold the loss that caused it.
const SETTLING_MS = 1500;
const PROBE_INTERVAL_MS = 4000;
const MIN_OVERLOADED_SAMPLE_COUNT = 2;
const MAX_OVERLOADED_SAMPLE_COUNT = 5;
const USABLE_THROUGHPUT_RATIO = 0.9;

/**
 * Retransmissions of a higher layer overload the link for a few seconds, even if the current one fits. A `drain`
 * is a short decrease that makes room for them, and a `restore` undoes it. A `probe` tests for more capacity.
 */
type BudgetChange = 'decrease' | 'drain' | 'restore' | 'probe';

export interface DownlinkState extends DownlinkLimit {
  lastChange: BudgetChange;
  changedAtMs: number;
  stableSinceMs: number;
  /** How long the link must be stable before the first probe. */
  holdMs: number;
  /** The throughput of each of the latest consecutive overloaded samples. */
  overloadedKbps: number[];
}

export const INITIAL_DOWNLINK_STATE: DownlinkState = {
  budgetKbps: Infinity,
  canDropFrames: false,
  canPauseScreen: false,
  lastChange: 'decrease',
  changedAtMs: -Infinity,
  stableSinceMs: -Infinity,
  holdMs: INITIAL_HOLD_MS,
  overloadedKbps: [],
};

function isIncrease(change: BudgetChange): boolean {
  return change === 'restore' || change === 'probe';
}

function fitsThroughput({ overloadedKbps }: DownlinkState, allocation: VideoAllocation): boolean {
  return Math.max(...overloadedKbps) * USABLE_THROUGHPUT_RATIO >= allocation.requiredKbps;
}

function getRequiredOverloadCount(lower: VideoAllocation, change: BudgetChange): number {
  if (change === 'decrease') {
    return MIN_OVERLOADED_SAMPLE_COUNT;
  }
  return hasPausedVideo(lower) ? MAX_OVERLOADED_SAMPLE_COUNT : 1;
}

function decreaseBudget(
  state: DownlinkState,
  sample: LinkSample,
  lower: VideoAllocation,
  change: BudgetChange,
): DownlinkState {
  const isRecentChange = sample.atMs - state.changedAtMs < PROBE_FAILURE_WINDOW_MS;
  const hasIncreaseFailed = isIncrease(state.lastChange) && isRecentChange;
  const throughputKbps = Math.max(sample.receivedKbps, ...state.overloadedKbps);
  const usableKbps = hasIncreaseFailed ? Infinity : throughputKbps * USABLE_THROUGHPUT_RATIO;
  const holdMs = isRecentChange ? state.holdMs : INITIAL_HOLD_MS;
  return {
    budgetKbps: Math.min(lower.requiredKbps, usableKbps),
    canDropFrames: hasDroppedFrames(lower),
    canPauseScreen: lower.isScreenPaused,
    lastChange: hasIncreaseFailed ? 'decrease' : change,
    changedAtMs: sample.atMs,
    stableSinceMs: sample.atMs,
    holdMs: hasIncreaseFailed ? getNextHoldMs(holdMs) : holdMs,
    overloadedKbps: [],
  };
}

/** Janus sends no padding, so the only test of more capacity is to ask for more video. */
function increaseBudget(
  state: DownlinkState,
  atMs: number,
  higher: VideoAllocation | undefined,
): DownlinkState {
  return {
    ...state,
    budgetKbps: higher?.requiredKbps ?? Infinity,
    canDropFrames: higher !== undefined && hasDroppedFrames(higher),
    canPauseScreen: false,
    lastChange: state.lastChange === 'drain' ? 'restore' : 'probe',
    changedAtMs: atMs,
    stableSinceMs: atMs,
  };
}

/** Updates the downlink's budget with one sample. `allocations` are ordered from best to worst. */
export function adaptDownlink(
  previous: DownlinkState,
  sample: LinkSample,
  allocations: VideoAllocation[],
  isDownloadingPage: boolean,
): DownlinkState {
  if (!isIncrease(previous.lastChange) && sample.atMs - previous.changedAtMs < SETTLING_MS) {
    return previous;
  }
  const condition = classifyLink(sample.downlinkLossRatio, sample.queueDelayMs);
  // A page's download fills the queue of any link. Unless the loss is high, no frames are dropped for it.
  const isDownloadQueue = isDownloadingPage && sample.downlinkLossRatio < HIGH_LOSS_RATIO;
  const isOverloaded = condition === 'overloaded' && !isDownloadQueue;
  // WebRTC does not count the download, which is assumed to use what is reserved for it.
  const throughputKbps = sample.receivedKbps + (isDownloadingPage ? SHARE_KBPS : 0);
  const overloadedKbps = isOverloaded ? [...previous.overloadedKbps, throughputKbps] : [];
  const state = { ...previous, overloadedKbps };
  const current = selectAllocation(allocations, state);
  const lower = allocations.find(({ requiredKbps }) => requiredKbps < current.requiredKbps);
  const higher = allocations.filter(({ requiredKbps }) => requiredKbps > current.requiredKbps).pop();

  // Dropping frames does nothing against random loss, so only overload causes or prolongs it.
  if (lower && condition !== 'clear') {
    const change = fitsThroughput(state, current) ? 'drain' : 'decrease';
    if (!hasDroppedFrames(lower) || overloadedKbps.length >= getRequiredOverloadCount(lower, change)) {
      return decreaseBudget(state, sample, lower, change);
    }
  }
  if (hasDroppedFrames(current) ? condition === 'overloaded' : condition !== 'clear') {
    return { ...state, stableSinceMs: sample.atMs };
  }
  const waitMs = ['drain', 'probe'].includes(state.lastChange) ? PROBE_INTERVAL_MS : state.holdMs;
  const isIncreaseDue = state.budgetKbps < Infinity && sample.atMs - state.stableSinceMs >= waitMs;
  return isIncreaseDue ? increaseBudget(state, sample.atMs, higher) : state;
}
