import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  connectGuest,
  connectWithGrant,
  createAccount,
  joinAsGuest,
  startLiveMeeting,
} from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { getUpgradeAddress } from '../http/request';

const server = await setUpServer();

// With the clock stopped, a window lasts however long a test takes.
beforeEach(() => vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => vi.useRealTimers());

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

describe('a socket', () => {
  it('is refused its 201st command in 10 seconds', async () => {
    const { meeting } = await startLiveMeeting(server);
    const guest = await connectGuest(server, meeting);

    expect(await sendCommands(guest, 201)).toEqual({ ok: 200, rate_limited: 1 });
  });

  it('may send commands again in the next window', async () => {
    const { host } = await startLiveMeeting(server);
    await sendCommands(host, 201);

    vi.advanceTimersByTime(10_000);

    expect(await sendCommands(host, 1)).toEqual({ ok: 1 });
  });

  it('is not limited by another participant at the same address', async () => {
    const { meeting, host } = await startLiveMeeting(server);

    await sendCommands(await joinAsGuest(server, meeting), 201);

    expect(await sendCommands(host, 1)).toEqual({ ok: 1 });
  });

  it('is refused its 1,001st request in 10 seconds', async () => {
    const { host } = await startLiveMeeting(server);

    const counts = await countOutcomes(1001, () => host.sendRequest('connection.ping', {}));

    expect(counts).toEqual({ ok: 1000, rate_limited: 1 });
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

  it('is refused the 1,201st join request from one address in a minute', async () => {
    const counts = await countOutcomes(1201, () =>
      server.sendRequest('POST', '/meetings/resolve', { body: {}, address: '192.0.2.1' }),
    );

    expect(counts).toEqual({ 400: 1200, 429: 1 });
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
