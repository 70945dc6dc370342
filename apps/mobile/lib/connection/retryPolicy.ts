/** How long the app keeps reconnecting before it shows "Disconnected". */
export const RECONNECT_WINDOW_MS = 60_000;

const INITIAL_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4000;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}
