import fc from 'fast-check';
import { adaptDownlink, INITIAL_DOWNLINK_STATE } from './downlinkPolicy';
import { isLinkWeak } from './linkCondition';
import { selectRecoveryAction } from './recoveryPolicy';
import { adaptUplink, INITIAL_UPLINK_STATE } from './uplinkPolicy';
import { listAllocations, selectAllocation, SHARE_KBPS } from './videoAllocation';

const CLEAR_SAMPLE = { downlinkLossRatio: 0, uplinkLossRatio: 0, queueDelayMs: 0, sendEstimateKbps: 2000 };

const buildTiles = (ids, size = 400) =>
  [...ids].map((participantId) => ({ participantId, size, isSpeaker: participantId === 's' }));
const formatCamera = ({ participantId, spatialLayer, isFrameRateHalved }) =>
  `${participantId}${spatialLayer}${isFrameRateHalved ? '/2' : ''}`;
const formatAllocation = ({ cameras, isScreenPaused }) =>
  isScreenPaused ? 'no screen' : cameras.map(formatCamera).join(' ');

/** The allocation after each second on a link that `getLink` describes. */
function simulateDownlink(durationSeconds, getLink, sharedContent = 'none') {
  const allocations = listAllocations(buildTiles('abcs'), sharedContent);
  const isDownloadingPage = sharedContent === 'file';
  let state = INITIAL_DOWNLINK_STATE;
  return Array.from({ length: durationSeconds }, (_, second) => {
    const { capacityKbps = Infinity, randomLossRatio = 0, otherKbps = 0 } = getLink(second);
    const sentKbps = selectAllocation(allocations, state).requiredKbps + otherKbps;
    const deliveredRatio = Math.min(1, capacityKbps / sentKbps) * (1 - randomLossRatio);
    const receivedKbps = (sentKbps - (isDownloadingPage ? SHARE_KBPS : 0)) * deliveredRatio;
    const downlinkLossRatio = 1 - deliveredRatio;
    const queueDelayMs = sentKbps > capacityKbps ? 200 : 0;
    const sample = { ...CLEAR_SAMPLE, atMs: second * 1000, receivedKbps, downlinkLossRatio, queueDelayMs };
    state = adaptDownlink(state, sample, allocations, isDownloadingPage);
    return formatAllocation(selectAllocation(allocations, state));
  });
}

/** The seconds at which the camera is paused or resumed. */
function simulateUplink(durationSeconds, getSample, sendsBothDevices = true) {
  let state = INITIAL_UPLINK_STATE;
  return Array.from({ length: durationSeconds }, (_, second) => second).filter((second) => {
    const wasPaused = state.isCameraPaused;
    const sample = { ...CLEAR_SAMPLE, atMs: second * 1000, ...getSample(wasPaused) };
    state = adaptUplink(state, sample, sendsBothDevices);
    return state.isCameraPaused !== wasPaused;
  });
}

describe('video allocation', () => {
  it("gives up resolution, then frame rate, then others' video, then the speaker's, and the screen last", () => {
    expect(listAllocations(buildTiles('abs', 800), 'screen').map(formatAllocation)).toEqual([
      ...['s2 a2 b2', 's2 a1 b1', 's2 a0 b0', 's1 a0 b0', 's0 a0 b0'],
      ...['s0/2 a0/2 b0/2', 's0/2 a0/2', 's0/2', '', 'no screen'],
    ]);
  });

  it('requests a participant who has two tiles once, for the larger', () => {
    const tiles = [...buildTiles('a', 100), ...buildTiles('a', 800)];

    expect(formatAllocation(listAllocations(tiles, 'none')[0])).toBe('a2');
  });

  it('leaves room for a shared file', () => {
    const allocations = listAllocations(buildTiles('abcs'), 'file');

    expect(formatAllocation(selectAllocation(allocations, { budgetKbps: 300, canDropFrames: true }))).toBe(
      's0/2',
    );
  });

  it('shows a screen although the budget was too low for it beside a file', () => {
    const allocations = listAllocations(buildTiles('s'), 'screen');
    const limit = { budgetKbps: 100, canDropFrames: true, canPauseScreen: false };

    expect(selectAllocation(allocations, limit).isScreenPaused).toBe(false);
  });
});

describe('downlink', () => {
  it('changes nothing on a clear link', () => {
    expect(new Set(simulateDownlink(120, () => ({})))).toEqual(new Set(['s1 a1 b1 c1']));
  });

  it('fits four tiles into 500 kbit/s after one sample', () => {
    expect(simulateDownlink(1, () => ({ capacityKbps: 500 }))).toEqual(['s0 a0 b0 c0']);
  });

  it('keeps four tiles at half the frame rate at 300 kbit/s', () => {
    expect(simulateDownlink(4, () => ({ capacityKbps: 300 })).at(-1)).toBe('s0/2 a0/2 b0/2 c0/2');
  });

  it('keeps only the speaker at 150 kbit/s', () => {
    expect(simulateDownlink(4, () => ({ capacityKbps: 150 })).at(-1)).toBe('s0/2');
  });

  it('pauses all video at 100 kbit/s', () => {
    expect(simulateDownlink(4, () => ({ capacityKbps: 100 })).at(-1)).toBe('');
  });

  it('pauses a shared screen at 100 kbit/s', () => {
    expect(simulateDownlink(8, () => ({ capacityKbps: 100 }), 'screen').at(-1)).toBe('no screen');
  });

  it('keeps every tile while a page download fills the queue', () => {
    const history = simulateDownlink(20, () => ({ capacityKbps: 530 }), 'file');

    expect(new Set(history)).toEqual(new Set(['s0 a0 b0 c0']));
  });

  it('halves the frame rate but pauses nothing for a page download at 490 kbit/s', () => {
    expect(simulateDownlink(8, () => ({ capacityKbps: 490 }), 'file').at(-1)).toBe('s0/2 a0/2 b0/2 c0/2');
  });

  it('pauses all video for a shared file at 150 kbit/s', () => {
    expect(simulateDownlink(8, () => ({ capacityKbps: 150 }), 'file').at(-1)).toBe('');
  });

  it('halves the frame rate for only 4 s when retransmissions overload a link that is large enough', () => {
    const history = simulateDownlink(15, (second) => ({
      capacityKbps: 500,
      otherKbps: second < 3 ? 300 : 0,
    }));

    expect(history.filter((allocation) => allocation !== 's0 a0 b0 c0')).toEqual(
      Array(4).fill('s0/2 a0/2 b0/2 c0/2'),
    );
  });

  it('lowers the layers but drops no frames under random loss', () => {
    const history = simulateDownlink(120, () => ({ randomLossRatio: 0.2 }));

    expect([...new Set(history)]).toEqual(['s1 a0 b0 c0', 's0 a0 b0 c0']);
  });

  it('probes a link at its limit less and less often', () => {
    const history = simulateDownlink(200, () => ({ capacityKbps: 500 }));

    const probeSeconds = history.flatMap((allocation, second) =>
      allocation === 's0 a0 b0 c0' ? [] : second,
    );
    expect(probeSeconds).toEqual([10, 41, 102, 163]);
  });

  it('returns to full quality within 100 s of the end of any impairment', () => {
    const link = fc.record({
      capacityKbps: fc.integer({ min: 20, max: 3000 }),
      randomLossRatio: fc.constantFrom(0, 0.05, 0.2, 0.6),
    });
    const property = fc.property(fc.array(link, { maxLength: 12 }), (links) => {
      const history = simulateDownlink(
        links.length * 10 + 100,
        (second) => links[Math.floor(second / 10)] ?? {},
      );

      expect(history.at(-1)).toBe('s1 a1 b1 c1');
    });

    fc.assert(property, { seed: 7 });
  });
});

describe('uplink', () => {
  const STARVED_SAMPLE = { uplinkLossRatio: 0.3, sendEstimateKbps: 40 };

  it('pauses the camera after three starved samples, for as long as the loss lasts', () => {
    expect(simulateUplink(60, () => STARVED_SAMPLE)).toEqual([2]);
  });

  it('waits longer before each new attempt to send the camera', () => {
    expect(simulateUplink(60, (isPaused) => (isPaused ? {} : STARVED_SAMPLE))).toEqual([2, 12, 15, 45, 48]);
  });

  it('keeps the camera under loss while the estimate has room for it', () => {
    expect(simulateUplink(60, () => ({ uplinkLossRatio: 0.2 }))).toEqual([]);
  });

  it('keeps the camera of a muted participant', () => {
    expect(simulateUplink(60, () => STARVED_SAMPLE, false)).toEqual([]);
  });
});

it.each([
  [[0, 0.3, 0], false],
  [[0.3, 0, 0.3], true],
])('given the loss ratios %j, reports a weak link: %s', (lossRatios, expected) => {
  expect(isLinkWeak(lossRatios.map((uplinkLossRatio) => ({ ...CLEAR_SAMPLE, uplinkLossRatio })))).toBe(
    expected,
  );
});

it.each([
  ['connected', 60_000, 0, 'none'],
  ['interrupted', 4000, 1, 'none'],
  ['interrupted', 5000, 1, 'restartIce'],
  ['interrupted', 5000, 2, 'reopen'],
  ['connecting', 14_000, 0, 'none'],
  ['connecting', 15_000, 0, 'reopen'],
])(
  'a session that is %s after %d ms and %d restarts needs: %s',
  (connectivity, nowMs, iceRestartCount, expected) => {
    expect(selectRecoveryAction({ connectivity, negotiatedAtMs: 0, iceRestartCount }, nowMs)).toBe(expected);
  },
);
