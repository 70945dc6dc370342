import { classifyLink, getNextHoldMs, INITIAL_HOLD_MS, PROBE_FAILURE_WINDOW_MS } from './linkCondition';
import type { LinkSample } from './LinkSampler';

// WebRTC drops the upper layers by itself, but sends the lowest even when that leaves no room for audio.
const MIN_CAMERA_KBPS = 70;
const STARVED_SAMPLES_BEFORE_PAUSE = 3;
const LOSSY_SAMPLES_BEFORE_LAYER_LIMIT = 3;

export interface UplinkState {
  isCameraPaused: boolean;
  starvedSampleCount: number;
  stableSinceMs: number;
  resumedAtMs: number;
  /** How long the link must be clear before the camera is sent again. */
  holdMs: number;
}

export const INITIAL_UPLINK_STATE: UplinkState = {
  isCameraPaused: false,
  starvedSampleCount: 0,
  stableSinceMs: -Infinity,
  resumedAtMs: -Infinity,
  holdMs: INITIAL_HOLD_MS,
};

/** Decides whether the camera yields to the microphone. With either of them off, there is nothing to decide. */
export function adaptUplink(state: UplinkState, sample: LinkSample, sendsBothDevices: boolean): UplinkState {
  if (!sendsBothDevices) {
    return INITIAL_UPLINK_STATE;
  }
  const { atMs } = sample;
  const isClear = classifyLink(sample.uplinkLossRatio, sample.queueDelayMs) === 'clear';
  if (state.isCameraPaused) {
    const stableSinceMs = isClear ? state.stableSinceMs : atMs;
    return atMs - stableSinceMs >= state.holdMs
      ? { ...state, isCameraPaused: false, resumedAtMs: atMs }
      : { ...state, stableSinceMs };
  }
  const isStarved = !isClear && sample.sendEstimateKbps < MIN_CAMERA_KBPS;
  const starvedSampleCount = isStarved ? state.starvedSampleCount + 1 : 0;
  if (starvedSampleCount < STARVED_SAMPLES_BEFORE_PAUSE) {
    return { ...state, starvedSampleCount };
  }
  const hasResumeFailed = atMs - state.resumedAtMs < PROBE_FAILURE_WINDOW_MS;
  const holdMs = hasResumeFailed ? getNextHoldMs(state.holdMs) : INITIAL_HOLD_MS;
  return { ...state, isCameraPaused: true, starvedSampleCount: 0, stableSinceMs: atMs, holdMs };
}

/** Janus asks for a lost packet only twice, so under loss only the lowest layer's small frames arrive whole. */
export function shouldSendUpperLayers(sendsUpperLayers: boolean, recentSamples: LinkSample[]): boolean {
  const lossySamples = recentSamples.filter(
    ({ uplinkLossRatio }) => classifyLink(uplinkLossRatio, 0) !== 'clear',
  );
  return lossySamples.length < (sendsUpperLayers ? LOSSY_SAMPLES_BEFORE_LAYER_LIMIT : 1);
}
