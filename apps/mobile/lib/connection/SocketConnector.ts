import type { SocketAuth } from '@xinglin/protocol';
import { io, type Socket } from 'socket.io-client';
import { CONNECT_TIMEOUT_MS, getRetryDelayMs } from './retryPolicy';

/** Engine.IO leaves a WebSocket that is still opening to finish, and later attempts can queue behind it. */
function abortSocket(socket: Socket): void {
  socket.disconnect();
  socket.io.engine.transport.close();
}

/**
 * Opens a WebSocket to the server, retrying with backoff. It does not authenticate, so an attempt leaves the
 * participant's current socket untouched.
 */
export class SocketConnector {
  private pendingSocket: Socket | undefined;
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
    if (this.pendingSocket || this.retryTimer !== undefined) {
      return;
    }
    const delayMs = getRetryDelayMs(this.attemptCount) - Math.abs(Date.now() - this.attemptedAtMs);
    if (delayMs > 0) {
      this.retryTimer = setTimeout(() => this.openSocket(), delayMs);
    } else {
      this.openSocket();
    }
  }

  restartAttempts(): void {
    this.cancelAttempts();
    this.openSocket();
  }

  /** Also resets the backoff. */
  cancelAttempts(): void {
    clearTimeout(this.retryTimer);
    if (this.pendingSocket) {
      abortSocket(this.pendingSocket);
    }
    this.retryTimer = undefined;
    this.pendingSocket = undefined;
    this.attemptCount = 0;
  }

  private openSocket(): void {
    const socket = io(this.serverUrl, {
      auth: this.auth,
      transports: ['websocket'],
      timeout: CONNECT_TIMEOUT_MS,
      forceNew: true,
      autoConnect: false,
      reconnection: false,
    });
    this.retryTimer = undefined;
    this.pendingSocket = socket;
    this.attemptCount += 1;
    this.attemptedAtMs = Date.now();
    socket.io.open((error) => {
      this.pendingSocket = undefined;
      if (error) {
        abortSocket(socket);
        this.scheduleAttempt();
      } else {
        this.onOpen(socket);
      }
    });
  }
}
