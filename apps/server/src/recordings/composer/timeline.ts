import { isDeepStrictEqual } from 'node:util';
import type { RecordingEvent } from '../RecordingComposer';
import type { Clip } from './clips';
import {
  listPresenceStates,
  listShareStates,
  type RecordedParticipant,
  type ScenePage,
  type ShareState,
} from './roomStates';
import type { SpeakerTurn } from './speakers';

export const FRAME_RATE = 25;
export const FRAME_DURATION_MS = 1000 / FRAME_RATE;
const MIN_DURATION_MS = 1000;
// Covers the wait for a keyframe when a reconnect starts a new track, so that the avatar does not flash.
const CAMERA_HOLD_MS = 400;

export interface Interval {
  startMs: number;
  endMs: number;
}

interface Picture {
  speaker: RecordedParticipant | undefined;
  camera: Clip | undefined;
  screen: Clip | undefined;
  page: ScenePage | undefined;
  isSharing: boolean;
}

/** An interval of whole frames during which the same sources are shown. */
export type Scene = Interval & Picture;

export interface TimelineInput {
  /** From start to stop. */
  durationMs: number;
  events: RecordingEvent[];
  /** Ordered by `startMs`. */
  clips: Clip[];
  speakerTurns: SpeakerTurn[];
}

function roundUpToFrame(offsetMs: number): number {
  return Math.ceil(offsetMs / FRAME_DURATION_MS) * FRAME_DURATION_MS;
}

function findStateAt<State extends { offsetMs: number }>(
  states: State[],
  offsetMs: number,
): State | undefined {
  return states.findLast((state) => state.offsetMs <= offsetMs);
}

function groupClipsByParticipant(clips: Clip[]): Map<string, Clip[]> {
  const participantIds = [...new Set(clips.map(({ track }) => track.participantId))];
  return new Map(participantIds.map((id) => [id, clips.filter(({ track }) => track.participantId === id)]));
}

function findCameraClip(clips: Clip[], offsetMs: number): Clip | undefined {
  return clips.findLast(
    ({ track, startMs, endMs }) =>
      track.source === 'camera' && startMs <= offsetMs && offsetMs < endMs + CAMERA_HOLD_MS,
  );
}

/** A screen that does not change sends no frames, so its latest clip is shown past its end. */
function findScreenClip(clips: Clip[], share: ShareState, offsetMs: number): Clip | undefined {
  return clips.findLast(
    ({ track, startMs, endMs }) => track.source === 'screen' && startMs <= offsetMs && endMs > share.offsetMs,
  );
}

/** The latest speaker who is still there, or else the first person to have arrived. */
function selectSpeaker(
  candidates: RecordedParticipant[],
  speakerTurns: SpeakerTurn[],
  offsetMs: number,
): RecordedParticipant | undefined {
  const findCandidate = (turn: SpeakerTurn | undefined): RecordedParticipant | undefined =>
    candidates.find(({ participantId }) => participantId === turn?.participantId);
  return (
    findCandidate(speakerTurns.findLast((turn) => turn.offsetMs <= offsetMs && findCandidate(turn))) ??
    candidates[0]
  );
}

/** Decides what each frame shows. The scenes are contiguous, and omit a final period with nobody in the room. */
export function planTimeline({ durationMs, events, clips, speakerTurns }: TimelineInput): Scene[] {
  const presenceStates = listPresenceStates(events);
  const shareStates = listShareStates(events);
  // Weak links produce thousands of clips, and planning blocks the event loop that renews the lease.
  const clipsByParticipant = groupClipsByParticipant(clips);
  const listClips = (participantId: string): Clip[] => clipsByParticipant.get(participantId) ?? [];

  function getPicture(offsetMs: number): Picture {
    const { present = [], absent = [] } = findStateAt(presenceStates, offsetMs) ?? {};
    // Media outlives the socket.
    const stillSending = absent.filter(({ participantId }) =>
      listClips(participantId).some(({ startMs, endMs }) => startMs <= offsetMs && offsetMs < endMs),
    );
    const speaker = selectSpeaker([...present, ...stillSending], speakerTurns, offsetMs);
    const share = findStateAt(shareStates, offsetMs);
    return {
      speaker,
      camera: speaker && findCameraClip(listClips(speaker.participantId), offsetMs),
      screen: share?.screenPresenterId
        ? findScreenClip(listClips(share.screenPresenterId), share, offsetMs)
        : undefined,
      page: share?.page,
      isSharing: Boolean(share?.page ?? share?.screenPresenterId),
    };
  }

  const lastPresence = presenceStates.at(-1);
  const emptySinceMs = lastPresence?.present.length === 0 ? lastPresence.offsetMs : durationMs;
  const activityEndMs = clips.reduce((latestMs, { endMs }) => Math.max(latestMs, endMs), emptySinceMs);
  const endMs = roundUpToFrame(Math.max(MIN_DURATION_MS, Math.min(durationMs, activityEndMs)));
  const changeOffsets = [
    ...[...presenceStates, ...shareStates, ...speakerTurns].map(({ offsetMs }) => offsetMs),
    ...clips.flatMap((clip) => [clip.startMs, clip.endMs, clip.endMs + CAMERA_HOLD_MS]),
  ]
    .map(roundUpToFrame)
    .filter((offsetMs) => offsetMs > 0 && offsetMs < endMs);

  const cuts = [0, ...new Set(changeOffsets)]
    .sort((first, second) => first - second)
    .map((startMs) => ({ startMs, picture: getPicture(startMs) }))
    .filter(({ picture }, index, all) => !isDeepStrictEqual(picture, all[index - 1]?.picture));
  return cuts.map(({ startMs, picture }, index) => ({
    ...picture,
    startMs,
    endMs: cuts[index + 1]?.startMs ?? endMs,
  }));
}

export function splitInterval<Item extends Interval>(item: Item, maxDurationMs: number): Item[] {
  return Array.from({ length: Math.ceil((item.endMs - item.startMs) / maxDurationMs) }, (_value, index) => {
    const startMs = item.startMs + index * maxDurationMs;
    return { ...item, startMs, endMs: Math.min(startMs + maxDurationMs, item.endMs) };
  });
}
