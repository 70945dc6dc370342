import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { FfmpegRecordingComposer } from '../../../apps/server/src/recordings/composer/FfmpegRecordingComposer';
import { serializeMjr } from '../../../dev/simulation/serializeMjr';
import { packetizeFrame } from '../../../dev/simulation/SimulatedPublisher';
import { DecodedRecording } from './DecodedRecording';
import { encodeKeyframe, encodeTone, getTonePacket, POINTS } from './markers';

// Track files that a live call cannot produce on demand.

const participantId = randomUUID();
const TONE_FREQUENCY = 500;

async function composeTracks(durationMs, tracks, events = []) {
  const directory = test.info().outputPath('recording');
  await mkdir(directory);
  for (const [suffix, content] of tracks) {
    await writeFile(`${directory}/${participantId}_${randomUUID()}-${suffix}.mjr`, content);
  }
  const { videoPath } = await new FfmpegRecordingComposer().composeRecording({
    startedAt: new Date(0),
    stoppedAt: new Date(durationMs),
    events: [
      { kind: 'presence', offsetMs: 0, participantId, displayName: 'Dr Lin', isPresent: true },
      ...events,
    ],
    trackDirectory: directory,
    workDirectory: directory,
    findPageImagePath: () => undefined,
    signal: new AbortController().signal,
    onProgress() {},
  });
  return DecodedRecording.decode({ fileUrl: videoPath, startedAt: new Date(0).toISOString() });
}

async function buildVideoFrame(arrivalMs, color, size?) {
  return { arrivalMs, payloads: packetizeFrame(await encodeKeyframe(color, 'white', size), arrivalMs) };
}

/** 600 ms of tone, with no packets for the silence after it. */
function buildToneFrames(tone, arrivalMs, trackMs) {
  return Array.from({ length: 30 }, (_, index) => ({
    arrivalMs: arrivalMs + index * 20,
    trackMs: trackMs + index * 20,
    payloads: [getTonePacket(tone, index * 20)],
  }));
}

test('audio keeps its time across silence, a stopped RTP clock and the boundary of two parts', async () => {
  const tone = await encodeTone(TONE_FREQUENCY);
  const frames = [
    [0, 0],
    [1200, 1200],
    [28_800, 1800],
    [30_000, 3000],
  ].flatMap(([arrivalMs, trackMs]) => buildToneFrames(tone, arrivalMs, trackMs));

  const video = await composeTracks(32_000, [['audio-0', serializeMjr('audio', 1000, frames)]]);

  expect(video.listToneIntervals(TONE_FREQUENCY).map(({ startMs }) => startMs)).toEqual([
    1000, 2200, 29_800, 31_000,
  ]);
});

test('a camera that changes its frame size keeps its proportions', async () => {
  const frames = await Promise.all([
    buildVideoFrame(0, 'red', '1280x720'),
    buildVideoFrame(1000, 'lime', '320x180'),
    buildVideoFrame(2000, 'blue', '360x640'),
    buildVideoFrame(3000, 'yellow', '1280x720'),
  ]);

  const video = await composeTracks(3400, [['video-1', serializeMjr('video', 0, frames)]]);

  const listColors = (point) => [200, 1200, 2200, 3200].map((timeMs) => video.getColor(timeMs, point));
  expect(listColors(POINTS.upperHalf)).toEqual(['red', 'lime', 'blue', 'yellow']);
  expect(listColors([1200, 600])).toEqual(['white', 'white', 'tile', 'white']);
});

test('a screen that sent one frame stays visible in later scenes', async () => {
  const track = serializeMjr('video', 0, [await buildVideoFrame(0, 'lime')]);
  const events = [
    { kind: 'share', offsetMs: 0, content: { kind: 'screen', presenterId: participantId } },
    { kind: 'presence', offsetMs: 0, participantId: randomUUID(), displayName: '赵敏', isPresent: true },
    { kind: 'presence', offsetMs: 2000, participantId, displayName: 'Dr Lin', isPresent: false },
  ];

  const video = await composeTracks(3000, [['video-2', track]], events);

  expect(video.listColorIntervals([510, 100], 'lime')).toEqual([{ startMs: 0, endMs: 3000 }]);
});

test('a scene of one frame is joined to the next', async () => {
  const track = serializeMjr('video', 40, [
    await buildVideoFrame(0, 'red'),
    await buildVideoFrame(900, 'red'),
  ]);

  const video = await composeTracks(1000, [['video-1', track]]);

  expect(video.listColorIntervals(POINTS.upperHalf, 'red')).toEqual([{ startMs: 40, endMs: 1000 }]);
});

test('tracks that were cut off in their first frame do not fail the recording', async () => {
  const { payloads } = await buildVideoFrame(0, 'red', '1280x720');
  const cutKeyframe = (startMs, length) =>
    serializeMjr('video', startMs, [{ arrivalMs: 0, payloads: [payloads[0].subarray(0, length)] }]);
  const [audioFrame] = buildToneFrames(await encodeTone(TONE_FREQUENCY), 0, 0);

  const video = await composeTracks(2000, [
    ['audio-0', serializeMjr('audio', 0, [audioFrame])],
    ['video-1', cutKeyframe(0, 6)],
    ['video-1', cutKeyframe(500, 40)],
    ['video-1', cutKeyframe(1000, 1000)],
    ['video-2', Buffer.from('MJR00002')],
  ]);

  expect(video.endMs).toBe(2000);
});

test("undecodable audio does not take another track's audio with it", async () => {
  const frames = buildToneFrames(await encodeTone(TONE_FREQUENCY), 0, 0);
  // An Opus packet of zero frames is invalid.
  const invalidFrames = frames.map((frame) => ({ ...frame, payloads: [Buffer.of(0xfb, 0)] }));

  const video = await composeTracks(2000, [
    ['audio-0', serializeMjr('audio', 1000, frames)],
    ['audio-0', serializeMjr('audio', 1000, invalidFrames)],
  ]);

  expect(video.listToneIntervals(TONE_FREQUENCY)).toMatchObject([{ startMs: 1000 }]);
});
