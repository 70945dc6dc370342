import { afterEach, expect, it, vi } from 'vitest';
import { createIceServers } from './iceServers';

afterEach(() => vi.useRealTimers());

it('gives no ICE server unless TURN is configured', () => {
  expect(createIceServers(undefined, 'participant-1')).toEqual([]);
});

it('issues a TURN credential that expires after one hour', () => {
  vi.setSystemTime(1_000_000);

  const iceServers = createIceServers({ urls: ['turn:turn.example'], secret: 'secret' }, 'participant-1');

  expect(iceServers).toMatchObject([{ urls: ['turn:turn.example'], username: '4600:participant-1' }]);
});
