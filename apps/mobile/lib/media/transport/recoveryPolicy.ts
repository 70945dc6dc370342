const ICE_RESTART_INTERVAL_MS = 5000;
const MAX_ICE_RESTART_COUNT = 2;
const CONNECT_TIMEOUT_MS = 15_000;

/** How long media may fail to connect, while the socket works, before the user is told. */
export const UNAVAILABLE_NOTICE_DELAY_MS = 10_000;

/** The worse of the states of the two peer connections. */
export type Connectivity = 'connecting' | 'connected' | 'interrupted';

export interface RecoveryInput {
  connectivity: Connectivity;
  negotiatedAtMs: number;
  /** The restarts since the session was last connected. */
  iceRestartCount: number;
}

export function selectRecoveryAction(input: RecoveryInput, nowMs: number): 'none' | 'restartIce' | 'reopen' {
  const elapsedMs = nowMs - input.negotiatedAtMs;
  if (input.connectivity === 'interrupted' && elapsedMs >= ICE_RESTART_INTERVAL_MS) {
    return input.iceRestartCount < MAX_ICE_RESTART_COUNT ? 'restartIce' : 'reopen';
  }
  return input.connectivity === 'connecting' && elapsedMs >= CONNECT_TIMEOUT_MS ? 'reopen' : 'none';
}
