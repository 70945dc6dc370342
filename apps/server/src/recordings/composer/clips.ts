import type { MediaSource, PageRotation } from '@xinglin/protocol';

// Longer than the 400 ms between Opus packets during silence.
const MAX_GAP_MS = 1500;
const LAST_FRAME_DURATION_MS = 40;
const DELAY_TOLERANCE_MS = 60;
const DELAY_WINDOW_MS = 3000;

/** One file that Janus wrote. */
export interface Track {
  participantId: string;
  source: MediaSource;
  fileName: string;
}

export interface Frame {
  /** When Janus received it, from the start of the recording. */
  arrivalMs: number;
  /** Its RTP time, from the start of the track. */
  trackMs: number;
  /** Whether decoding can start here. True for every audio frame. */
  isKeyframe: boolean;
  /** Whether frames before it were sent but not recorded. */
  followsLoss: boolean;
  rotation: PageRotation;
}

/** A part of a track that plays without interruption, from `startMs` to `endMs` of the recording. */
export interface Clip {
  track: Track;
  startMs: number;
  endMs: number;
  /** Recording time minus track time. */
  delayMs: number;
  rotation: PageRotation;
}

/** The least delayed frame in the window is the one that network jitter affected least. */
function getMinimumDelay(frames: Frame[], startIndex: number, endArrivalMs: number): number {
  let minimumDelayMs = Infinity;
  for (let index = startIndex; index < frames.length; index += 1) {
    const frame = frames[index];
    if (!frame || frame.arrivalMs > endArrivalMs) {
      break;
    }
    minimumDelayMs = Math.min(minimumDelayMs, frame.arrivalMs - frame.trackMs);
  }
  return minimumDelayMs;
}

/**
 * Places a track on the recording's clock. A sender's RTP clock drifts, and may stand still while its device is
 * off, so a new clip starts wherever the arrival times disagree with it for longer than jitter would explain.
 */
export function splitIntoClips(track: Track, frames: Frame[]): Clip[] {
  const clips: Clip[] = [];
  let isDecodable = false;
  frames.forEach((frame, index) => {
    const { arrivalMs, trackMs, rotation } = frame;
    const clip = clips.at(-1);
    const followsGap = arrivalMs - (frames[index - 1]?.arrivalMs ?? -Infinity) > MAX_GAP_MS;
    const isContinuous = isDecodable && !followsGap;
    isDecodable = frame.isKeyframe || (isDecodable && !(followsGap && frame.followsLoss));
    if (!isDecodable) {
      return;
    }
    const getDelay = (): number => getMinimumDelay(frames, index, arrivalMs + DELAY_WINDOW_MS);
    const matchesClip = (delayMs: number): boolean =>
      Math.abs(delayMs - (clip?.delayMs ?? 0)) <= DELAY_TOLERANCE_MS;
    if (
      isContinuous &&
      clip?.rotation === rotation &&
      (matchesClip(arrivalMs - trackMs) || matchesClip(getDelay()))
    ) {
      clip.endMs = trackMs + clip.delayMs + LAST_FRAME_DURATION_MS;
      return;
    }
    const delayMs = getDelay();
    const startMs = trackMs + delayMs;
    if (clip && isContinuous) {
      // Audio keeps each sample exactly once. Video leaves no gap, in which the avatar would flash.
      clip.endMs = track.source === 'microphone' ? trackMs + clip.delayMs : startMs;
    }
    clips.push({ track, startMs, endMs: startMs + LAST_FRAME_DURATION_MS, delayMs, rotation });
  });
  return clips;
}
