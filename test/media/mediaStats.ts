import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
  }
}

/** Keeps the peer connections that the page creates from now on, after a reload too. */
export async function observePeerConnections(page: Page) {
  function wrapConstructor() {
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
  }
  await page.addInitScript(wrapConstructor);
  await page.evaluate(wrapConstructor);
}

type RtpStats = RTCInboundRtpStreamStats & RTCOutboundRtpStreamStats;

/** The RTP streams of every open peer connection. */
export function readRtpStats(page: Page) {
  return page.evaluate(async () => {
    const open = window.peerConnections.filter(({ signalingState }) => signalingState !== 'closed');
    const reports = await Promise.all(open.map((connection) => connection.getStats()));
    const stats = reports.flatMap((report) => [...report.values()] as RtpStats[]);
    return stats.filter(({ type }) => type === 'inbound-rtp' || type === 'outbound-rtp');
  });
}

export function countPeerConnections({ page }: { page: Page }) {
  return page.evaluate(() => window.peerConnections.length);
}

export async function waitForTransports({ page }: { page: Page }) {
  await page.waitForFunction(
    () =>
      window.peerConnections.filter(({ connectionState }) => connectionState === 'connected').length === 2,
  );
}

/** What the app sends and receives during the next `durationMs`. */
export async function measureMedia({ page }: { page: Page }, durationMs = 1500) {
  const before = await readRtpStats(page);
  await sleep(durationMs);
  const after = await readRtpStats(page);

  function listIncreases(
    field: 'packetsSent' | 'packetsReceived' | 'framesDecoded' | 'totalAudioEnergy',
    kind?: string,
  ) {
    return after
      .filter((stats) => !kind || stats.kind === kind)
      .map((stats) => (stats[field] ?? 0) - (before.find(({ id }) => id === stats.id)?.[field] ?? 0))
      .filter((increase) => increase > 0);
  }

  const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
  return {
    packetsSent: sumValues(listIncreases('packetsSent')),
    packetsReceived: sumValues(listIncreases('packetsReceived')),
    framesDecoded: sumValues(listIncreases('framesDecoded')),
    audioEnergy: sumValues(listIncreases('totalAudioEnergy')),
    videoStreamCount: listIncreases('packetsReceived', 'video').length,
  };
}
