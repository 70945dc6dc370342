import { getRetryDelayMs, getSocketLiveness } from './retryPolicy';

it.each([
  [2000, 'responsive'],
  [3000, 'stalled'],
  [19_999, 'stalled'],
  [20_000, 'dead'],
])('treats a socket that has been silent for %d ms as %s', (nowMs, expected) => {
  expect(getSocketLiveness({ silentSinceMs: 0, reconnectingSinceMs: null }, nowMs)).toBe(expected);
});

it('backs off from an immediate attempt to one every 2 s', () => {
  expect([0, 1, 2, 3, 4, 50].map(getRetryDelayMs)).toEqual([0, 250, 500, 1000, 2000, 2000]);
});
