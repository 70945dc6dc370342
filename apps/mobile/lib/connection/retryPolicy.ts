export const HEARTBEAT_INTERVAL_MS = 1000;
/** TCP repeats a lost SYN at doubling intervals, so a new attempt notices a restored link sooner. */
export const CONNECT_TIMEOUT_MS = 5000;

const STALL_TIMEOUT_MS = 2500;
const SILENCE_TIMEOUT_MS = 20_000;
const RECONNECT_WINDOW_MS = 60_000;
const INITIAL_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 2000;

export interface SocketTimes {
  /** When the oldest message that the server has not answered was sent. */
  silentSinceMs: number | null;
  /** When the app began to show "Reconnecting…". */
  reconnectingSinceMs: number | null;
}

/** A `stalled` socket stays open, a `dead` one is closed, and `expired` ends the attempts to reconnect. */
export type SocketLiveness = 'responsive' | 'stalled' | 'dead' | 'expired';

/** Uses elapsed time and not a count of timer calls, because a phone suspends timers in the background. */
export function getSocketLiveness(times: SocketTimes, nowMs: number): SocketLiveness {
  const silenceMs = nowMs - (times.silentSinceMs ?? nowMs);
  if (nowMs - (times.reconnectingSinceMs ?? nowMs) >= RECONNECT_WINDOW_MS) {
    return 'expired';
  }
  if (silenceMs >= SILENCE_TIMEOUT_MS) {
    return 'dead';
  }
  return silenceMs >= STALL_TIMEOUT_MS ? 'stalled' : 'responsive';
}

/** The first attempt is immediate. */
export function getRetryDelayMs(attemptCount: number): number {
  return attemptCount === 0
    ? 0
    : Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}
