import { setTimeout as sleep } from 'node:timers/promises';
import { SimulatedPublisher } from '../../../dev/simulation/SimulatedPublisher';
import { test as base, expect } from '../fixtures';
import { listStartsBetween, readProgramOutput, type DecodedRecording } from './DecodedRecording';

// A marker starts on each second of the wall clock: the participant's tone sounds, and the lower half of their
// portrait picture turns from black to white. The upper half always has their colour.
export const MARKER = { periodMs: 1000, durationMs: 700 };
export const SIGNATURES = {
  host: { frequency: 500, color: 'red' },
  guest: { frequency: 1200, color: 'blue' },
  other: { frequency: 2100, color: 'fuchsia' },
};
export const POINTS = {
  upperHalf: [640, 100],
  lowerHalf: [640, 600],
  avatar: [640, 240],
  sideSpeaker: [1150, 280],
};
export const MAX_SYNC_ERROR_MS = 150;

const AUDIO_PACKET = { durationMs: 20, byteCount: 80 };
const FRAME_INTERVAL_MS = 40;

export function encodeTone(frequency) {
  const tone = `sine=${frequency}:r=48000:d=${MARKER.durationMs}ms,volume=2,apad`;
  return readProgramOutput(
    `ffmpeg -f lavfi -i ${tone} -t ${MARKER.periodMs}ms -map 0 -c:a libopus -vbr off -b:a 32k -f data -`,
  );
}

export function getTonePacket(tone, timeMs) {
  const offset = ((timeMs % MARKER.periodMs) / AUDIO_PACKET.durationMs) * AUDIO_PACKET.byteCount;
  return tone.subarray(offset, offset + AUDIO_PACKET.byteCount);
}

export function encodeKeyframe(upperColor, lowerColor, size = '180x320') {
  const picture = `color=${upperColor}:s=${size},drawbox=y=ih/2:c=${lowerColor}:t=fill`;
  return readProgramOutput(`ffmpeg -f lavfi -i ${picture} -frames:v 1 -c:v libvpx -f rawvideo -`);
}

/** Sends whatever the participant's state, as a modified client could. Returns a function that stops it. */
async function startMarkers(participant, { frequency, color }) {
  const [tone, markerFrame, pauseFrame] = await Promise.all([
    encodeTone(frequency),
    encodeKeyframe(color, 'white'),
    encodeKeyframe(color, 'black'),
  ]);
  const publisher = new SimulatedPublisher(participant);
  await publisher.openSession(1);
  let timeMs = Math.ceil(Date.now() / FRAME_INTERVAL_MS) * FRAME_INTERVAL_MS;
  const timer = setInterval(() => {
    for (; timeMs <= Date.now(); timeMs += AUDIO_PACKET.durationMs) {
      const phaseMs = timeMs % MARKER.periodMs;
      publisher.sendAudioPacket(getTonePacket(tone, timeMs), timeMs);
      if (timeMs % FRAME_INTERVAL_MS === 0) {
        publisher.sendVideoFrame([phaseMs < MARKER.durationMs ? markerFrame : pauseFrame], timeMs);
      }
    }
  }, 5);
  return async () => {
    clearInterval(timer);
    await publisher.close();
  };
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  publishMarkers: async ({}, use) => {
    const stopFunctions = [];
    await use(async (participant, signature) => {
      const stopMarkers = await startMarkers(participant, signature);
      stopFunctions.push(stopMarkers);
      return stopMarkers;
    });
    await Promise.all(stopFunctions.map((stopMarkers) => stopMarkers()));
  },
});

/** Lets `durationMs` of media be recorded, and returns the interval. */
export async function recordInterval(durationMs) {
  const startMs = Date.now();
  await sleep(durationMs);
  return { startMs, middleMs: startMs + durationMs / 2, endMs: startMs + durationMs };
}

/** Compares each marker in the last 2 s of `interval` with the nearest start of its tone. */
export function expectMarkersInSync(video: DecodedRecording, { frequency }, { endMs }) {
  const pictureStarts = listStartsBetween(
    video.listColorIntervals(POINTS.lowerHalf, 'white'),
    endMs - 2200,
    endMs - 200,
  );
  const toneIntervals = video.listToneIntervals(frequency);
  expect(pictureStarts).not.toEqual([]);
  for (const pictureStartMs of pictureStarts) {
    const errorMs = Math.min(...toneIntervals.map(({ startMs }) => Math.abs(startMs - pictureStartMs)));
    expect(errorMs).toBeLessThanOrEqual(MAX_SYNC_ERROR_MS);
  }
}

export { expect };
