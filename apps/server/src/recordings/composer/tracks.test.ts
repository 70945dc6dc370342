import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { expect, it, onTestFinished } from 'vitest';
import { ORIENTATION_EXTENSION_ID, serializeMjr } from '../../../../../dev/simulation/serializeMjr';
import { listTracks, readClips } from './tracks';

const KEYFRAME = Buffer.of(0x90, 0xe0, 0x80, 0x01, 0x01, 0x01, 0x00);
const DELTA_FRAME = Buffer.of(0x90, 0xe0, 0x80, 0x00, 0x00, 0x00, 0x01);

/** One packet every 100 ms, from 5 s into the recording. */
function buildCameraFile(frames, firstTrackMs = 0) {
  return serializeMjr(
    'video',
    5000,
    frames.map(({ payload = KEYFRAME, extensions }, index) => ({
      arrivalMs: index * 100,
      trackMs: firstTrackMs + index * 100,
      payloads: [payload],
      extensions,
    })),
  );
}

async function readCameraClips(content) {
  const directory = await mkdtemp(`${tmpdir()}/xinglin-tracks-`);
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(`${directory}/${randomUUID()}_${randomUUID()}-video-1.mjr`, content);
  return readClips(directory, await listTracks(directory), new Date(0));
}

it('starts a clip at the wall-clock time of its first keyframe', async () => {
  const clips = await readCameraClips(
    buildCameraFile([{ payload: DELTA_FRAME }, {}, { payload: DELTA_FRAME }]),
  );

  expect(clips).toMatchObject([{ track: { source: 'camera' }, startMs: 5100, endMs: 5240, delayMs: 5000 }]);
});

it('continues a clip when the RTP timestamp wraps around', async () => {
  const clips = await readCameraClips(buildCameraFile([{}, {}, {}], 2 ** 32 / 90 - 150));

  expect(clips).toMatchObject([{ startMs: 5000, endMs: 5240 }]);
});

it('starts a new clip when the phone is rotated', async () => {
  const extensions = [
    { id: 3, payload: Buffer.of(0xd0, 0xd0) },
    { id: ORIENTATION_EXTENSION_ID, payload: Buffer.of(3) },
  ];

  const clips = await readCameraClips(buildCameraFile([{}, { extensions }, {}]));

  expect(clips).toMatchObject([
    { rotation: 0, endMs: 5100 },
    { rotation: 270, startMs: 5100, endMs: 5240 },
  ]);
});

it('reads a file that was cut off at any byte', async () => {
  const content = buildCameraFile([{}, {}]);
  const endTimes = new Set();

  for (let length = 0; length <= content.length; length += 1) {
    endTimes.add((await readCameraClips(content.subarray(0, length)))[0]?.endMs);
  }

  expect([...endTimes]).toEqual([undefined, 5040, 5140]);
});

it('finds no clips in a file that a power failure has zeroed', async () => {
  expect(await readCameraClips(Buffer.alloc(4096))).toEqual([]);
});
