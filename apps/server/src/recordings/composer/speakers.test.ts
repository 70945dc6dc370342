import { expect, it } from 'vitest';
import { detectSpeakerTurns } from './speakers';

function buildSamples(participantId, fromMs, toMs, decibels = -20) {
  return Array.from({ length: (toMs - fromMs) / 100 }, (_, index) => ({
    participantId,
    offsetMs: fromMs + index * 100,
    decibels,
  }));
}

it('starts each turn where its speech starts', () => {
  const turns = detectSpeakerTurns([...buildSamples('b', 4000, 6000), ...buildSamples('a', 1000, 3000)]);

  expect(turns).toEqual([
    { participantId: 'a', offsetMs: 1000 },
    { participantId: 'b', offsetMs: 4000 },
  ]);
});

it('ignores a short interjection', () => {
  const turns = detectSpeakerTurns([...buildSamples('a', 0, 9000), ...buildSamples('b', 4000, 4800, -10)]);

  expect(turns).toEqual([{ participantId: 'a', offsetMs: 0 }]);
});

it('prefers a speaker to a noisy ward', () => {
  const turns = detectSpeakerTurns([...buildSamples('ward', 0, 5000, -38), ...buildSamples('a', 0, 5000)]);

  expect(turns).toEqual([{ participantId: 'a', offsetMs: 0 }]);
});

it('finds no turn in faint noise', () => {
  expect(detectSpeakerTurns(buildSamples('a', 0, 5000, -60))).toEqual([]);
});
