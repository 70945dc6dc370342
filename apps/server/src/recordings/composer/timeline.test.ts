import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planTimeline } from './timeline';

function buildPresence(participantId, offsetMs, isPresent = true) {
  return { kind: 'presence', participantId, displayName: participantId, offsetMs, isPresent };
}

function buildPageShare(offsetMs, pageIndex, strokeIds = []) {
  return { kind: 'share', offsetMs, content: { kind: 'page', pageIndex, strokeIds } };
}

function buildScreenShare(offsetMs) {
  return { kind: 'share', offsetMs, content: { kind: 'screen', presenterId: 'a' } };
}

function buildClip(participantId, source, startMs, endMs) {
  return { track: { participantId, source }, startMs, endMs };
}

/** Plans 10 s with `a` and `b` present, and returns each scene's start with the selected value. */
function listCuts({ events = [], clips = [], speakerTurns = [] }, selectValue) {
  const input = {
    durationMs: 10_000,
    events: [buildPresence('a', 0), buildPresence('b', 0), ...events],
    clips,
    speakerTurns,
  };
  return planTimeline(input).map((scene) => [scene.startMs, selectValue(scene)]);
}

describe('the speaker', () => {
  const selectName = ({ speaker }) => speaker?.displayName;
  const speakerTurns = [{ participantId: 'b', offsetMs: 2000 }];

  it('is the first to have arrived until someone speaks', () => {
    expect(listCuts({ speakerTurns }, selectName)).toEqual([
      [0, 'a'],
      [2000, 'b'],
    ]);
  });

  it('is replaced on leaving the main room', () => {
    const cuts = listCuts({ speakerTurns, events: [buildPresence('b', 6000, false)] }, selectName);

    expect(cuts.at(-1)).toEqual([6000, 'a']);
  });

  it('stays while their media outlives their socket', () => {
    const clips = [buildClip('b', 'microphone', 0, 8000)];

    const cuts = listCuts({ speakerTurns, clips, events: [buildPresence('b', 6000, false)] }, selectName);

    expect(cuts.at(-1)).toEqual([8000, 'a']);
  });

  it('has no camera during a gap', () => {
    const clips = [buildClip('a', 'camera', 0, 3000), buildClip('a', 'camera', 7000, 10_000)];

    expect(listCuts({ clips }, ({ camera }) => camera !== undefined)).toEqual([
      [0, true],
      [3400, false],
      [7000, true],
    ]);
  });

  it("is not cut by another participant's camera", () => {
    expect(listCuts({ clips: [buildClip('b', 'camera', 3000, 5000)] }, selectName)).toEqual([[0, 'a']]);
  });
});

describe('a share', () => {
  it('omits a page that was flicked past', () => {
    const events = [buildPageShare(0, 0), buildPageShare(4000, 1), buildPageShare(4200, 2)];

    expect(listCuts({ events }, ({ page }) => page.pageIndex)).toEqual([
      [0, 0],
      [4200, 2],
    ]);
  });

  it('has a stroke from when it is drawn until it is removed', () => {
    const stroke = { kind: 'stroke', offsetMs: 2000, stroke: { id: 's' } };
    const events = [buildPageShare(0, 0), stroke, buildPageShare(2000, 0, ['s']), buildPageShare(5000, 0)];

    expect(listCuts({ events }, ({ page }) => page.strokes.length)).toEqual([
      [0, 0],
      [2000, 1],
      [5000, 0],
    ]);
  });

  it('keeps showing a screen that has stopped changing', () => {
    const input = { events: [buildScreenShare(0)], clips: [buildClip('a', 'screen', 0, 1000)] };

    expect(listCuts(input, ({ screen }) => screen.startMs)).toEqual([[0, 0]]);
  });

  it('keeps showing an unchanged screen when its share is logged again', () => {
    const events = [buildScreenShare(0), buildScreenShare(5000)];

    const cuts = listCuts(
      { events, clips: [buildClip('a', 'screen', 0, 1000)] },
      ({ screen }) => screen?.startMs,
    );

    expect(cuts).toEqual([[0, 0]]);
  });

  it('does not show the last frame of an earlier screen share', () => {
    const events = [buildScreenShare(0), buildPageShare(2000, 0), buildScreenShare(6000)];

    const cuts = listCuts({ events, clips: [buildClip('a', 'screen', 0, 2000)] }, ({ screen }) => screen);

    expect(cuts.at(-1)).toEqual([6000, undefined]);
  });
});

it('ends when the room has emptied for good', () => {
  const events = [buildPresence('a', 4000, false), buildPresence('b', 4000, false)];

  expect(listCuts({ events }, ({ endMs }) => endMs)).toEqual([[0, 4000]]);
});

it('covers the recording with whole frames, whatever the clips', () => {
  const clipArbitrary = fc
    .tuple(fc.integer({ min: -2000, max: 12_000 }), fc.nat(3000))
    .map(([startMs, durationMs]) => buildClip('a', 'camera', startMs, startMs + durationMs));
  fc.assert(
    fc.property(fc.array(clipArbitrary), (clips) => {
      const frameCounts = listCuts({ clips }, ({ startMs, endMs }) => (endMs - startMs) / 40).map(
        ([, count]) => count,
      );

      expect(frameCounts.filter((count) => count < 1 || !Number.isInteger(count))).toEqual([]);
      expect(frameCounts.reduce((sum, count) => sum + count)).toBe(250);
    }),
    { seed: 1 },
  );
});
