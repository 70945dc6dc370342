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
  type ReportedLinkStatus,
  type RequestName,
  type RequestPayloads,
  type RequestResults,
  type SignalName,
  type SignalPayloads,
  type SocketAuth,
} from '@xinglin/protocol';
import { EventEmitter } from 'eventemitter3';
import type { Socket } from 'socket.io-client';
import { ValueStore, type Unsubscribe } from '../ValueStore';
import { getSocketLiveness, HEARTBEAT_INTERVAL_MS, type SocketTimes } from './retryPolicy';
import type { SocketAttempt } from './socketAttempt';
import { SocketConnector } from './SocketConnector';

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
  /** Sent with each heartbeat, for the other participants to see. */
  linkStatus: ReportedLinkStatus = 'good';
  private readonly connector: SocketConnector;
  private readonly signals = new EventEmitter<string>();
  private readonly times: SocketTimes = { silentSinceMs: null, reconnectingSinceMs: null };
  private socket: Socket | undefined;
  private hasSnapshot = false;
  private hasAbandonedAuthentication = false;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private clockOffsetMs = 0;

  constructor(
    serverUrl: string,
    auth: SocketAuth,
    private readonly onEvent: (event: MeetingEvent) => void,
  ) {
    this.connector = new SocketConnector(serverUrl, auth, (socket) => this.adoptSocket(socket));
  }

  get isConnected(): boolean {
    return this.status.getValue() === 'connected';
  }

  /** Changes with each new socket, but not when a stalled socket responds again. */
  get connectionId(): string | undefined {
    return this.socket?.id;
  }

  private get isAuthenticating(): boolean {
    return this.socket !== undefined && !this.hasSnapshot;
  }

  /** The server's clock, which deadlines refer to. The phone's own clock may be wrong. */
  getServerTimeMs = (): number => Date.now() + this.clockOffsetMs;

  /** Connects at once, in place of any current socket. */
  connect(firstAttempt?: SocketAttempt): void {
    this.closeSocket();
    this.times.silentSinceMs = Date.now();
    this.heartbeatTimer ??= setInterval(() => this.checkLiveness(), HEARTBEAT_INTERVAL_MS);
    this.connector.restartAttempts(firstAttempt);
    if (this.status.getValue() !== 'connecting') {
      this.startReconnecting();
    }
  }

  /** Skips the backoff, if reconnecting. A stalled socket stays open until another has opened. */
  retryImmediately(): void {
    if (this.status.getValue() === 'reconnecting' && !this.isAuthenticating) {
      this.connector.restartAttempts();
    }
  }

  disconnect(): void {
    clearInterval(this.heartbeatTimer);
    this.heartbeatTimer = undefined;
    this.closeSocket();
    this.stopReconnecting('disconnected');
  }

  /** Calls the listener whenever the status returns to `connected`. A new socket's snapshot is applied first. */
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
    this.signals.on(name, listener);
    return () => this.signals.off(name, listener);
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
      const unsubscribe = this.status.subscribe(() => {
        if (this.status.getValue() === 'reconnecting') {
          return;
        }
        clearTimeout(timer);
        unsubscribe();
        if (this.isConnected) {
          resolve();
        } else {
          reject(new AppError('network_unavailable', 'The socket was closed before it connected'));
        }
      });
    });
  }

  /** The command's events have been applied by the time it resolves. */
  async sendCommand<Name extends CommandName>(name: Name, payload: CommandPayloads[Name]): Promise<void> {
    await this.sendMessage(name, payload);
  }

  sendRequest<Name extends RequestName>(
    name: Name,
    payload: RequestPayloads[Name],
  ): Promise<RequestResults[Name]> {
    return this.sendMessage(name, payload);
  }

  private sendMessage<Result>(name: string, payload: unknown): Promise<Result> {
    return this.socket
      ? sendSocketMessage(this.socket, name, payload)
      : Promise.reject(new AppError('network_unavailable', `${name} was not sent because no socket is open`));
  }

  private adoptSocket(socket: Socket): void {
    this.closeSocket();
    this.socket = socket;
    this.times.silentSinceMs = Date.now();
    socket.onAny((name: string, payload: unknown) => this.handleMessage(name, payload));
    socket.on('disconnect', () => this.handleSocketLoss());
    socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
      const reason = error.data && CLOSE_REASONS_BY_ERROR[error.data.code];
      if (reason) {
        this.onEvent({ name: 'connection.close', payload: { reason } });
      } else {
        this.handleSocketLoss();
      }
    });
    socket.connect();
  }

  private closeSocket(): void {
    this.hasAbandonedAuthentication ||= this.isAuthenticating;
    this.socket?.off().offAny().disconnect();
    this.socket = undefined;
    this.hasSnapshot = false;
    this.times.silentSinceMs = null;
  }

  private handleMessage(name: string, payload: unknown): void {
    this.recordResponse();
    if (isEventName(name)) {
      this.handleEvent({ name, payload } as MeetingEvent);
    } else {
      this.signals.emit(name, payload);
    }
  }

  private handleEvent(event: MeetingEvent): void {
    const isReplaced = event.name === 'connection.close' && event.payload.reason === 'replaced';
    if (isReplaced && this.hasAbandonedAuthentication) {
      // TCP can deliver a closed socket's authentication late, and the server then prefers that socket.
      this.hasAbandonedAuthentication = false;
      this.handleSocketLoss();
      return;
    }
    this.onEvent(event);
    if (event.name === 'meeting.snapshot' && this.socket && !this.hasSnapshot) {
      this.hasSnapshot = true;
      // After a failure the previous offset stays until the next connect.
      this.synchronizeClock().catch(() => undefined);
      this.recordResponse();
    }
  }

  private recordResponse(): void {
    if (this.hasSnapshot) {
      this.times.silentSinceMs = null;
      this.stopReconnecting('connected');
    }
  }

  private async synchronizeClock(): Promise<void> {
    const sentAtMs = Date.now();
    const { serverTimeMs } = await this.sendRequest('connection.ping', {});
    this.clockOffsetMs = serverTimeMs - (sentAtMs + Date.now()) / 2;
  }

  private checkLiveness(): void {
    const liveness = getSocketLiveness(this.times, Date.now());
    if (liveness === 'expired') {
      this.disconnect();
    } else if (liveness === 'dead') {
      this.handleSocketLoss();
    } else if (liveness === 'stalled') {
      this.startReconnecting();
    }
    if (this.hasSnapshot) {
      this.times.silentSinceMs ??= Date.now();
      this.sendRequest('connection.heartbeat', { linkStatus: this.linkStatus }).then(
        () => this.recordResponse(),
        () => undefined,
      );
    }
  }

  private handleSocketLoss(): void {
    this.closeSocket();
    this.startReconnecting();
  }

  private startReconnecting(): void {
    if (!this.isAuthenticating) {
      this.connector.scheduleAttempt();
    }
    this.times.reconnectingSinceMs ??= Date.now();
    this.status.setValue('reconnecting');
  }

  private stopReconnecting(status: 'connected' | 'disconnected'): void {
    this.connector.cancelAttempts();
    this.times.reconnectingSinceMs = null;
    this.status.setValue(status);
  }
}
