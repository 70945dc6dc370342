import { LinkSampler } from './LinkSampler';

/** The sample for the last of the subscriber's reports, which are one second apart. */
function getLastSample(...reports) {
  const sampler = new LinkSampler();
  return reports
    .map((subscriber, index) => sampler.addReading({ atMs: index * 1000, publisher: [], subscriber }))
    .at(-1);
}

const buildTransport = (bytesReceived) => ({
  id: 'T',
  type: 'transport',
  selectedCandidatePairId: 'P',
  bytesReceived,
});
const buildVideo = (id, counters) => ({ id, type: 'inbound-rtp', kind: 'video', ...counters });

it.each([
  ['includes', { packetsLost: 20 }],
  ['excludes', { packetsLost: 0 }],
])('measures the loss before repair when packetsLost %s repaired packets', (_, counters) => {
  const video = buildVideo('a', { packetsReceived: 100, retransmittedPacketsReceived: 20, ...counters });

  expect(getLastSample([buildTransport(0)], [buildTransport(1000), video]).downlinkLossRatio).toBe(0.2);
});

it("does not take one sender's loss for the viewer's", () => {
  const videos = [
    buildVideo('a', { packetsReceived: 50, packetsLost: 50 }),
    buildVideo('b', { packetsReceived: 100 }),
  ];

  expect(getLastSample([buildTransport(0)], [buildTransport(1000), ...videos]).downlinkLossRatio).toBe(0);
});

it('adds up streams that each have too few packets to show a loss ratio', () => {
  const videos = ['a', 'b'].map((id) => buildVideo(id, { packetsReceived: 4, packetsLost: 1 }));

  expect(getLastSample([buildTransport(0)], [buildTransport(1000), ...videos]).downlinkLossRatio).toBe(0.2);
});

it('measures queue delay from the lowest round-trip time', () => {
  const buildReport = (count, currentRoundTripTime) => [
    buildTransport(count * 1000),
    { id: 'P', type: 'candidate-pair', responsesReceived: count, currentRoundTripTime },
  ];

  expect(getLastSample(buildReport(1, 0.25), buildReport(2, 0.5)).queueDelayMs).toBe(250);
});

it('samples the uplink of a participant who receives no media', () => {
  const sampler = new LinkSampler();
  sampler.addReading({ atMs: 0, publisher: [buildTransport(0)], subscriber: [] });
  const publisher = [
    buildTransport(200),
    { id: 'O', type: 'outbound-rtp', packetsSent: 50 },
    { id: 'R', type: 'remote-inbound-rtp', localId: 'O', fractionLost: 0.3 },
  ];

  expect(sampler.addReading({ atMs: 1000, publisher, subscriber: [] }).uplinkLossRatio).toBe(0.3);
});

it('gives no sample for the interval after an outage', () => {
  expect(
    getLastSample([buildTransport(1000)], [buildTransport(1000)], [buildTransport(2000)]),
  ).toBeUndefined();
});
