const MIN_PACKET_COUNT = 8;
const ROUND_TRIP_HISTORY_LENGTH = 120;

/** The link between two readings of the statistics. */
export interface LinkSample {
  atMs: number;
  receivedKbps: number;
  downlinkLossRatio: number;
  uplinkLossRatio: number;
  /** The round-trip time above its recent minimum. */
  queueDelayMs: number;
  /** WebRTC's own estimate of the uplink. It has none for the downlink. */
  sendEstimateKbps: number;
}

/** The fields that are read from the entries of a `getStats` report. */
export interface StatsEntry {
  id: string;
  type: string;
  kind?: string;
  localId?: string;
  selectedCandidatePairId?: string;
  bytesReceived?: number;
  packetsReceived?: number;
  retransmittedPacketsReceived?: number;
  packetsLost?: number;
  packetsSent?: number;
  fractionLost?: number;
  responsesReceived?: number;
  currentRoundTripTime?: number;
  availableOutgoingBitrate?: number;
}

export interface StatsReading {
  atMs: number;
  publisher: StatsEntry[];
  subscriber: StatsEntry[];
}

type CounterName = Extract<keyof StatsEntry, `${string}Received` | `packets${string}`>;

function getIncrease(entry: StatsEntry | undefined, previous: StatsEntry[], name: CounterName): number {
  return Math.max((entry?.[name] ?? 0) - (previous.find(({ id }) => id === entry?.id)?.[name] ?? 0), 0);
}

function findTransport(entries: StatsEntry[]): StatsEntry | undefined {
  return entries.find(({ type }) => type === 'transport');
}

function findSelectedPair(entries: StatsEntry[]): StatsEntry | undefined {
  const pairId = findTransport(entries)?.selectedCandidatePairId;
  return entries.find(({ id }) => id === pairId);
}

function getLowerMedian(values: number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)];
}

function getMedianLossRatio(
  packetCounts: { lostCount: number; expectedCount: number }[],
): number | undefined {
  return getLowerMedian(
    packetCounts
      .filter(({ expectedCount }) => expectedCount >= MIN_PACKET_COUNT)
      .map(({ lostCount, expectedCount }) => lostCount / expectedCount),
  );
}

/** The median over the streams, because loss on one sender's uplink shows in that sender's streams too. */
function getDownlinkLossRatio(
  entries: StatsEntry[],
  previous: StatsEntry[],
  kind: string,
): number | undefined {
  const streamCounts = entries
    .filter((entry) => entry.type === 'inbound-rtp' && entry.kind === kind)
    .map((entry) => {
      const repairedCount = getIncrease(entry, previous, 'retransmittedPacketsReceived');
      // Whether `packetsLost` includes repaired packets depends on the version of WebRTC.
      const lostCount = Math.max(getIncrease(entry, previous, 'packetsLost'), repairedCount);
      const expectedCount = lostCount + getIncrease(entry, previous, 'packetsReceived') - repairedCount;
      return { lostCount, expectedCount };
    });
  // At a low frame rate, only the streams together have enough packets.
  const totalCounts = {
    lostCount: streamCounts.reduce((sum, { lostCount }) => sum + lostCount, 0),
    expectedCount: streamCounts.reduce((sum, { expectedCount }) => sum + expectedCount, 0),
  };
  return getMedianLossRatio(streamCounts) ?? getMedianLossRatio([totalCounts]);
}

/** A stream that has stopped keeps its last receiver report, so only those that sent packets count. */
function getUplinkLossRatio(entries: StatsEntry[], previous: StatsEntry[]): number | undefined {
  const ratios = entries
    .filter((entry) => entry.type === 'outbound-rtp')
    .filter((entry) => getIncrease(entry, previous, 'packetsSent') >= MIN_PACKET_COUNT)
    .flatMap(({ id }) => entries.find(({ localId }) => localId === id)?.fractionLost ?? []);
  return getLowerMedian(ratios);
}

/** Turns the cumulative statistics of one session's peer connections into samples. */
export class LinkSampler {
  private previous: StatsReading | undefined;
  private roundTripsMs: number[] = [];
  private wasReceiving = true;

  /** Returns no sample for an outage or the interval after it, whose loss says nothing about capacity. */
  addReading(reading: StatsReading): LinkSample | undefined {
    const { previous, wasReceiving } = this;
    this.previous = reading;
    this.recordRoundTrip(reading.publisher, previous?.publisher ?? []);
    this.recordRoundTrip(reading.subscriber, previous?.subscriber ?? []);
    if (!previous || reading.atMs <= previous.atMs) {
      return undefined;
    }
    const { atMs, publisher, subscriber } = reading;
    const receivedBytes = getIncrease(findTransport(subscriber), previous.subscriber, 'bytesReceived');
    // While the others are muted with their cameras off, only the publisher's RTCP feedback arrives.
    const feedbackBytes = getIncrease(findTransport(publisher), previous.publisher, 'bytesReceived');
    this.wasReceiving = receivedBytes + feedbackBytes > 0;
    if (!wasReceiving || !this.wasReceiving) {
      return undefined;
    }
    const roundTripMs = this.roundTripsMs.at(-1) ?? 0;
    return {
      atMs,
      receivedKbps: (receivedBytes * 8) / (atMs - previous.atMs),
      // Retransmitted audio counts as received, so only video shows all of the loss.
      downlinkLossRatio:
        getDownlinkLossRatio(subscriber, previous.subscriber, 'video') ??
        getDownlinkLossRatio(subscriber, previous.subscriber, 'audio') ??
        0,
      uplinkLossRatio: getUplinkLossRatio(publisher, previous.publisher) ?? 0,
      queueDelayMs: roundTripMs - Math.min(roundTripMs, ...this.roundTripsMs),
      sendEstimateKbps: (findSelectedPair(publisher)?.availableOutgoingBitrate ?? Infinity) / 1000,
    };
  }

  private recordRoundTrip(entries: StatsEntry[], previous: StatsEntry[]): void {
    const pair = findSelectedPair(entries);
    if (pair?.currentRoundTripTime !== undefined && getIncrease(pair, previous, 'responsesReceived') > 0) {
      const roundTripMs = pair.currentRoundTripTime * 1000;
      this.roundTripsMs = [...this.roundTripsMs, roundTripMs].slice(-ROUND_TRIP_HISTORY_LENGTH);
    }
  }
}
