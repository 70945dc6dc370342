import {
  AppError,
  isEventName,
  REQUEST_TIMEOUT_MS,
  sendSocketMessage,
  type CloseReason,
  type CommandName,
  type CommandPayloads,
  type ErrorBody,
  type ErrorCode,
  type MeetingEvent,
  type RequestName,
  type RequestPayloads,
  type RequestResults,
  type SignalName,
  type SignalPayloads,
  type SocketAuth,
} from '@xinglin/protocol';
import { io, type Socket } from 'socket.io-client';
import { ValueStore, type Unsubscribe } from '../ValueStore';
import { getRetryDelayMs, RECONNECT_WINDOW_MS } from './retryPolicy';

export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting' | 'disconnected';

const CLOSE_REASONS_BY_ERROR: Partial<Record<ErrorCode, CloseReason>> = {
  unauthorized: 'expired',
  meeting_ended: 'ended',
  meeting_not_found: 'ended',
  participant_denied: 'denied',
  participant_removed: 'removed',
};

/** The socket of one participation. It reconnects by itself until the reconnect window ends. */
export class MeetingSocket {
  readonly status = new ValueStore<ConnectionStatus>('connecting');
  private readonly socket: Socket;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private windowTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private clockOffsetMs = 0;

  constructor(serverUrl: string, auth: SocketAuth, onEvent: (event: MeetingEvent) => void) {
    this.socket = io(serverUrl, {
      auth,
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      reconnection: false,
    });
    this.socket.onAny((name: string, payload: unknown) => {
      if (isEventName(name)) {
        onEvent({ name, payload } as MeetingEvent);
      }
    });
    this.socket.on('meeting.snapshot', () => this.handleSnapshot());
    this.socket.on('disconnect', (reason) => {
      if (reason !== 'io client disconnect') {
        this.scheduleRetry();
      }
    });
    this.socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
      const reason = error.data && CLOSE_REASONS_BY_ERROR[error.data.code];
      if (reason) {
        onEvent({ name: 'connection.close', payload: { reason } });
      } else {
        this.scheduleRetry();
      }
    });
  }

  get isConnected(): boolean {
    return this.status.getValue() === 'connected';
  }

  /** The server's clock, which deadlines refer to. The phone's own clock may be wrong. */
  getServerTimeMs = (): number => Date.now() + this.clockOffsetMs;

  connect(): void {
    if (this.status.getValue() === 'disconnected') {
      this.status.setValue('reconnecting');
    }
    this.socket.disconnect().connect();
  }

  disconnect(): void {
    this.stopRetrying();
    this.socket.disconnect();
    this.status.setValue('disconnected');
  }

  /** Calls the listener after each connect, once the new snapshot has been applied. */
  onConnect(listener: () => void): Unsubscribe {
    return this.status.subscribe(() => {
      if (this.isConnected) {
        listener();
      }
    });
  }

  onSignal<Name extends SignalName>(
    name: Name,
    listener: (payload: SignalPayloads[Name]) => void,
  ): Unsubscribe {
    this.socket.on<string>(name, listener);
    return () => this.socket.off<string>(name, listener);
  }

  waitUntilConnected(): Promise<void> {
    if (this.isConnected) {
      return Promise.resolve();
    }
    if (this.status.getValue() === 'disconnected') {
      this.connect();
    }
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        unsubscribe();
        reject(new AppError('timeout', `The socket did not connect within ${REQUEST_TIMEOUT_MS} ms`));
      }, REQUEST_TIMEOUT_MS);
      const unsubscribe = this.onConnect(() => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      });
    });
  }

  /** The command's events have been applied by the time it resolves. */
  async sendCommand<Name extends CommandName>(name: Name, payload: CommandPayloads[Name]): Promise<void> {
    await sendSocketMessage(this.socket, name, payload);
  }

  sendRequest<Name extends RequestName>(
    name: Name,
    payload: RequestPayloads[Name],
  ): Promise<RequestResults[Name]> {
    return sendSocketMessage(this.socket, name, payload);
  }

  private handleSnapshot(): void {
    if (!this.isConnected) {
      this.stopRetrying();
      // After a failure the previous offset stays until the next connect.
      this.synchronizeClock().catch(() => undefined);
      this.status.setValue('connected');
    }
  }

  private async synchronizeClock(): Promise<void> {
    const sentAtMs = Date.now();
    const { serverTimeMs } = await this.sendRequest('connection.ping', {});
    this.clockOffsetMs = serverTimeMs - (sentAtMs + Date.now()) / 2;
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.windowTimer ??= setTimeout(() => this.disconnect(), RECONNECT_WINDOW_MS);
    this.retryTimer = setTimeout(() => this.connect(), getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
    this.status.setValue('reconnecting');
  }

  private stopRetrying(): void {
    clearTimeout(this.retryTimer);
    clearTimeout(this.windowTimer);
    this.windowTimer = undefined;
    this.failureCount = 0;
  }
}
