import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitIntoClips } from './clips';

const MICROPHONE = { source: 'microphone' };
const CAMERA = { source: 'camera' };

/** A frame every 100 ms of track time. */
function buildFrames(fromMs, toMs, getDelay, fields = {}) {
  return Array.from({ length: (toMs - fromMs) / 100 }, (_, index) => {
    const trackMs = fromMs + index * 100;
    return {
      trackMs,
      arrivalMs: trackMs + getDelay(trackMs),
      isKeyframe: true,
      followsLoss: false,
      rotation: 0,
      ...fields,
    };
  });
}

it('is not misled by a late first packet', () => {
  const frames = buildFrames(0, 5000, (trackMs) => Math.max(1000, 1300 - trackMs));

  expect(splitIntoClips(MICROPHONE, frames)).toMatchObject([{ startMs: 1000, delayMs: 1000 }]);
});

it('keeps one clip through a one-second network stall', () => {
  const frames = buildFrames(0, 9000, (trackMs) => (trackMs >= 4000 && trackMs < 5000 ? 5000 - trackMs : 0));

  expect(splitIntoClips(MICROPHONE, frames)).toHaveLength(1);
});

it('realigns a track whose clock stood still during a short mute', () => {
  const frames = buildFrames(0, 10_000, (trackMs) => (trackMs < 5000 ? 0 : 800));

  expect(splitIntoClips(MICROPHONE, frames)).toMatchObject([
    { startMs: 0, endMs: 5000 },
    { startMs: 5800, delayMs: 800 },
  ]);
});

it('omits video between a gap with lost frames and the next keyframe', () => {
  const frames = [
    ...buildFrames(0, 1000, () => 0),
    ...buildFrames(5000, 5300, () => 0, { isKeyframe: false, followsLoss: true }),
    ...buildFrames(5300, 6000, () => 0),
  ];

  expect(splitIntoClips(CAMERA, frames).map(({ startMs }) => startMs)).toEqual([0, 5300]);
});

it('stays within 70 ms of a clock that drifts for an hour', () => {
  fc.assert(
    fc.property(fc.integer({ min: -300, max: 300 }), (partsPerMillion) => {
      const getDelay = (trackMs) => (trackMs * partsPerMillion) / 1e6;

      const clips = splitIntoClips(MICROPHONE, buildFrames(0, 3_600_000, getDelay));

      const errors = clips.map(({ endMs, delayMs }) => Math.abs(getDelay(endMs - delayMs) - delayMs));
      expect(Math.max(...errors)).toBeLessThan(70);
    }),
    { seed: 1, numRuns: 10 },
  );
});
