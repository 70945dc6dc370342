import { once } from 'node:events';
import http from 'node:http';
import { Manager } from 'socket.io-client';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  connectGuest,
  connectWithGrant,
  createAccount,
  joinAsGuest,
  startLiveMeeting,
} from '../../../../test/support/scenarios';
import { buildOfferSdp } from '../../../../test/support/sdp';
import { setUpServer } from '../../../../test/support/setUpServer';
import { getUpgradeAddress } from '../http/request';
import { RATE_LIMITS } from './rateLimits';

const server = await setUpServer();

// With the clock stopped, a window lasts however long a test takes.
beforeEach(() => vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => vi.useRealTimers().restoreAllMocks());

function setMaxCount(limitName, maxCount) {
  vi.spyOn(RATE_LIMITS[limitName], 'maxCount', 'get').mockReturnValue(maxCount);
}

/** Runs `operation` sequentially, and returns how often it ended with each result or error code. */
async function countOutcomes(repeatCount, operation) {
  const counts = {};
  for (let index = 0; index < repeatCount; index += 1) {
    const outcome = await operation().then(
      (result) => result?.status ?? 'ok',
      (error) => error.code,
    );
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

function sendCommands(participant, commandCount) {
  return countOutcomes(commandCount, () =>
    participant.sendCommand('meeting.join', { audioMuted: true, videoOn: false }),
  );
}

/** Opens a WebSocket without authenticating on it, and closes it. */
async function requestUpgrade() {
  const request = http.get(`${server.url}/socket.io/?EIO=4&transport=websocket`, {
    headers: {
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': '13',
      'sec-websocket-key': Buffer.alloc(16).toString('base64'),
      'x-forwarded-for': '192.0.2.3',
    },
  });
  const [response] = await Promise.race([once(request, 'upgrade'), once(request, 'response')]);
  response.socket.destroy();
  return { status: response.statusCode };
}

describe('a socket', () => {
  it('is refused its 201st command in 10 seconds', async () => {
    const { meeting } = await startLiveMeeting(server);
    const guest = await connectGuest(server, meeting);

    expect(await sendCommands(guest, 201)).toEqual({ ok: 200, rate_limited: 1 });
  });

  it('may send commands again in the next window', async () => {
    const { host } = await startLiveMeeting(server);
    setMaxCount('commandsPerParticipant', 3);
    await sendCommands(host, 4);

    vi.advanceTimersByTime(10_000);

    expect(await sendCommands(host, 1)).toEqual({ ok: 1 });
  });

  it('is not limited by another participant at the same address', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    setMaxCount('commandsPerParticipant', 3);

    await sendCommands(await joinAsGuest(server, meeting), 4);

    expect(await sendCommands(host, 1)).toEqual({ ok: 1 });
  });

  it('is refused its 1,001st request in 10 seconds', async () => {
    const { host } = await startLiveMeeting(server);

    const counts = await countOutcomes(1001, () => host.sendRequest('connection.ping', {}));

    expect(counts).toEqual({ ok: 1000, rate_limited: 1 });
  });

  it('is refused its 21st media session in 10 seconds', async () => {
    const { host } = await startLiveMeeting(server);

    const counts = await countOutcomes(21, () =>
      host.sendRequest('media.open', { offerSdp: buildOfferSdp() }),
    );

    expect(counts).toEqual({ ok: 20, rate_limited: 1 });
  });

  it('is refused an upgrade past the limit of its address', async () => {
    setMaxCount('upgradesPerAddress', 3);

    expect(await countOutcomes(4, requestUpgrade)).toEqual({ 101: 3, 400: 1 });
  });

  it('is closed after 30 seconds if it answers pings but never authenticates', async () => {
    const manager = new Manager(server.url, { transports: ['websocket'], reconnection: false });
    const startMs = performance.now();

    await new Promise((resolve) => manager.once('close', resolve));

    expect((performance.now() - startMs) / 1000).toBeCloseTo(30, -1);
  });

  it('is refused authentication past the limit of its address', async () => {
    setMaxCount('connectionsPerAddress', 0);

    await expect(startLiveMeeting(server)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('is refused the 121st connection with one token in a minute', async () => {
    const counts = await countOutcomes(121, () => connectWithGrant(server, { participantToken: 'unknown' }));

    expect(counts).toEqual({ unauthorized: 120, rate_limited: 1 });
  });

  it('is refused a command over 64 KB', async () => {
    const { host } = await startLiveMeeting(server);

    await expect(
      host.sendCommand('layout.deploy', { order: Array(2000).fill(host.id) }),
    ).rejects.toMatchObject({ code: 'payload_too_large' });
  });
});

describe('an HTTP client', () => {
  it('is told when to retry after 120 meeting writes in a minute', async () => {
    const { token } = await createAccount(server);
    const postMeeting = () =>
      fetch(`${server.url}/meetings`, { method: 'POST', headers: { authorization: `Bearer ${token}` } });
    await countOutcomes(120, postMeeting);

    const response = await postMeeting();

    expect([response.status, response.headers.get('retry-after')]).toEqual([429, '60']);
  });

  it.each([
    ['credentialChecksPerAddress', '/meetings/resolve', { address: '192.0.2.11' }],
    ['credentialChecksPerAddress', '/sessions', { address: '192.0.2.12' }],
    ['credentialChecksPerAddress', '/sign-in', { address: '192.0.2.13' }],
    ['credentialChecksPerAddress', '/set-password', { address: '192.0.2.14' }],
    ['httpRequestsPerAddress', '/unknown', { address: '192.0.2.15' }],
    ['httpRequestsPerToken', '/unknown', { token: 'any' }],
  ])('is refused past %s on %s', async (limitName, route, options) => {
    setMaxCount(limitName, 3);

    const counts = await countOutcomes(4, () => server.sendRequest('POST', route, { body: {}, ...options }));

    expect(counts[429]).toBe(1);
  });
});

describe('getUpgradeAddress', () => {
  it.each([
    [0, '127.0.0.1'],
    [1, '192.0.2.2'],
    [2, '192.0.2.1'],
    [5, '192.0.2.1'],
  ])('with %i trusted proxies returns %s', (trustedProxyCount, expectedAddress) => {
    const request = {
      headers: { 'x-forwarded-for': '192.0.2.1, 192.0.2.2' },
      socket: { remoteAddress: '127.0.0.1' },
    };

    expect(getUpgradeAddress(request, trustedProxyCount)).toBe(expectedAddress);
  });
});
