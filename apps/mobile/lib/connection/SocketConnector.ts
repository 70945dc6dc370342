import type { SocketAuth } from '@xinglin/protocol';
import type { Socket } from 'socket.io-client';
import { getRetryDelayMs } from './retryPolicy';
import { abortSocketAttempt, startSocketAttempt, type SocketAttempt } from './socketAttempt';

/** Opens a WebSocket to the server, retrying with backoff. */
export class SocketConnector {
  private pendingAttempt: SocketAttempt | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private attemptCount = 0;
  private attemptedAtMs = 0;

  constructor(
    private readonly serverUrl: string,
    private readonly auth: SocketAuth,
    private readonly onOpen: (socket: Socket) => void,
  ) {}

  /** Does nothing while an attempt is scheduled or in progress. */
  scheduleAttempt(): void {
    if (this.pendingAttempt || this.retryTimer !== undefined) {
      return;
    }
    const delayMs = getRetryDelayMs(this.attemptCount) - Math.abs(Date.now() - this.attemptedAtMs);
    if (delayMs > 0) {
      this.retryTimer = setTimeout(() => this.openSocket(), delayMs);
    } else {
      this.openSocket();
    }
  }

  restartAttempts(firstAttempt?: SocketAttempt): void {
    this.cancelAttempts();
    this.openSocket(firstAttempt);
  }

  /** Also resets the backoff. */
  cancelAttempts(): void {
    clearTimeout(this.retryTimer);
    if (this.pendingAttempt) {
      abortSocketAttempt(this.pendingAttempt);
    }
    this.retryTimer = undefined;
    this.pendingAttempt = undefined;
    this.attemptCount = 0;
  }

  private openSocket(attempt = startSocketAttempt(this.serverUrl)): void {
    this.retryTimer = undefined;
    this.pendingAttempt = attempt;
    this.attemptCount += 1;
    this.attemptedAtMs = Date.now();
    void attempt.hasOpened.then((hasOpened) => this.finishAttempt(attempt, hasOpened));
  }

  private finishAttempt(attempt: SocketAttempt, hasOpened: boolean): void {
    if (attempt !== this.pendingAttempt) {
      return;
    }
    this.pendingAttempt = undefined;
    if (hasOpened) {
      attempt.socket.auth = this.auth;
      this.onOpen(attempt.socket);
    } else {
      abortSocketAttempt(attempt);
      this.scheduleAttempt();
    }
  }
}
