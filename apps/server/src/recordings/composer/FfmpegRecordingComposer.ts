import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { loadImage } from '@napi-rs/canvas';
import pLimit from 'p-limit';
import type { Composition, CompositionRequest, RecordingComposer } from '../RecordingComposer';
import { measureLoudness, mixAudio } from './audio';
import type { Clip, Track } from './clips';
import { extractThumbnail, joinParts } from './output';
import { detectSpeakerTurns, type SpeakerTurn } from './speakers';
import { planTimeline, splitInterval, type Scene } from './timeline';
import { convertTrack, listTracks, readClips } from './tracks';
import { encodeScene } from './video';

// Janus buffers the end of each track until the stop has reached it.
const TRACK_CLOSE_DELAY_MS = 2000;
const PROCESS_COUNT = 2;
// Each ffmpeg run covers at most this long, which keeps memory and the cost per minute constant.
const MAX_PART_DURATION_MS = 30_000;
const PROGRESS = { planned: 0.1, encoded: 0.9 };

/** After a failure it starts no more operations, and waits for the running ones so that none outlives the job. */
async function mapConcurrently<Item, Result>(
  items: Item[],
  operation: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(PROCESS_COUNT);
  const failure = new AbortController();
  const results = items.map((item) =>
    limit(() => {
      failure.signal.throwIfAborted();
      return operation(item).catch((error: unknown) => {
        failure.abort(error);
        throw error;
      });
    }),
  );
  await Promise.allSettled(results);
  return Promise.all(results);
}

function listClipTracks(clips: (Clip | undefined)[]): Track[] {
  return [...new Set(clips.flatMap((clip) => clip?.track ?? []))];
}

async function analyzeAudio(request: CompositionRequest, clips: Clip[]): Promise<SpeakerTurn[]> {
  const samplesByTrack = await mapConcurrently(listClipTracks(clips), async (track) => {
    await convertTrack(request, request.trackDirectory, track);
    return measureLoudness(
      request,
      track,
      clips.filter((clip) => clip.track === track),
    );
  });
  return detectSpeakerTurns(samplesByTrack.flat());
}

function mixAudioParts(request: CompositionRequest, clips: Clip[], durationMs: number): Promise<string[]> {
  return mapConcurrently(
    splitInterval({ startMs: 0, endMs: durationMs }, MAX_PART_DURATION_MS),
    async (part) => {
      const fileName = `audio-${part.startMs}.wav`;
      await mixAudio(request, clips, part, fileName);
      return fileName;
    },
  );
}

async function encodeVideoParts(
  request: CompositionRequest,
  scenes: Scene[],
  durationMs: number,
): Promise<string[]> {
  const shownTracks = listClipTracks(scenes.flatMap(({ camera, screen }) => [camera, screen]));
  await mapConcurrently(shownTracks, (track) => convertTrack(request, request.trackDirectory, track));
  const parts = scenes.flatMap((scene) => splitInterval(scene, MAX_PART_DURATION_MS));
  let encodedMs = 0;
  return mapConcurrently(parts, async (part) => {
    request.signal.throwIfAborted();
    const fileName = `video-${part.startMs}.mp4`;
    const imagePath = part.page && request.findPageImagePath(part.page);
    const pageImage = imagePath ? await loadImage(await readFile(imagePath)) : undefined;
    await encodeScene(request, part, pageImage, fileName);
    encodedMs += part.endMs - part.startMs;
    request.onProgress(PROGRESS.planned + ((PROGRESS.encoded - PROGRESS.planned) * encodedMs) / durationMs);
    return fileName;
  });
}

/** Composes the tracks that Janus wrote. Needs `janus-pp-rec` and `ffmpeg` on `PATH`. */
export class FfmpegRecordingComposer implements RecordingComposer {
  async composeRecording(request: CompositionRequest): Promise<Composition> {
    const { trackDirectory, startedAt, stoppedAt, events, signal } = request;
    await sleep(Math.max(0, stoppedAt.getTime() + TRACK_CLOSE_DELAY_MS - Date.now()), undefined, { signal });
    const clips = await readClips(trackDirectory, await listTracks(trackDirectory), startedAt);
    const audioClips = clips.filter(({ track }) => track.source === 'microphone');
    const speakerTurns = await analyzeAudio(request, audioClips);
    const scenes = planTimeline({
      durationMs: stoppedAt.getTime() - startedAt.getTime(),
      events,
      clips,
      speakerTurns,
    });
    const durationMs = scenes.at(-1)?.endMs ?? 0;
    request.onProgress(PROGRESS.planned);

    const audioParts = await mixAudioParts(request, audioClips, durationMs);
    const videoParts = await encodeVideoParts(request, scenes, durationMs);
    const videoPath = await joinParts(request, videoParts, audioParts);
    return {
      videoPath,
      durationMs,
      thumbnailPath: await extractThumbnail(request, videoPath, durationMs / 2),
    };
  }
}
