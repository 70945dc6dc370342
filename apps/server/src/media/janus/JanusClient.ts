import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { AppError } from '@xinglin/protocol';
import type { Logger } from 'pino';
import { WebSocket } from 'ws';
import {
  JanusError,
  VIDEO_ROOM_PLUGIN,
  type JanusMessage,
  type JanusRequest,
  type Jsep,
  type VideoRoomData,
} from './messages';

const HANDSHAKE_TIMEOUT_MS = 2000;
const RESPONSE_TIMEOUT_MS = 10_000;

export interface JanusSessionObserver {
  onMessage(message: JanusMessage): void;
  onConnectionLost(): void;
}

export interface PluginResponse {
  data: VideoRoomData;
  jsep: Jsep | undefined;
}

interface PendingRequest {
  resolvesOnAck: boolean;
  resolve(message: JanusMessage): void;
  reject(error: Error): void;
}

/** The WebSocket to one Janus instance. It connects on first use, and again after a failure. */
export class JanusClient {
  private connecting: Promise<WebSocket> | undefined;
  private socket: WebSocket | undefined;
  private readonly pendingRequests = new Map<string, PendingRequest>();
  private readonly observersBySessionId = new Map<number, JanusSessionObserver>();

  constructor(
    private readonly url: string,
    private readonly apiSecret: string,
    private readonly logger: Logger,
  ) {}

  connect(): Promise<WebSocket> {
    this.connecting ??= this.openSocket();
    return this.connecting;
  }

  disconnect(): void {
    this.socket?.terminate();
  }

  /** Returns a function that removes the observer. */
  observeSession(sessionId: number, observer: JanusSessionObserver): () => void {
    this.observersBySessionId.set(sessionId, observer);
    return () => {
      if (this.observersBySessionId.get(sessionId) === observer) {
        this.observersBySessionId.delete(sessionId);
      }
    };
  }

  /** An `ack` normally only precedes the response. `resolvesOnAck` is for a request that gets nothing else. */
  async sendRequest(request: JanusRequest, { resolvesOnAck = false } = {}): Promise<JanusMessage> {
    const socket = await this.connect();
    const transaction = randomUUID();
    let timer: NodeJS.Timeout | undefined;
    try {
      return await new Promise((resolve, reject) => {
        this.pendingRequests.set(transaction, { resolvesOnAck, resolve, reject });
        timer = setTimeout(() => {
          reject(new AppError('media_unavailable', `Janus did not respond within ${RESPONSE_TIMEOUT_MS} ms`));
        }, RESPONSE_TIMEOUT_MS);
        socket.send(JSON.stringify({ ...request, transaction, apisecret: this.apiSecret }));
      });
    } finally {
      clearTimeout(timer);
      this.pendingRequests.delete(transaction);
    }
  }

  createSession(): Promise<number> {
    return this.requestId({ janus: 'create' });
  }

  attachHandle(sessionId: number): Promise<number> {
    return this.requestId({ janus: 'attach', session_id: sessionId, plugin: VIDEO_ROOM_PLUGIN });
  }

  async sendPluginRequest(
    sessionId: number,
    handleId: number,
    body: object,
    jsep?: Jsep,
  ): Promise<PluginResponse> {
    const response = await this.sendRequest({
      janus: 'message',
      session_id: sessionId,
      handle_id: handleId,
      body,
      jsep,
    });
    const data = response.plugindata?.data;
    if (!data || data.error_code) {
      throw new JanusError(data?.error_code ?? 0, data?.error ?? 'the response has no plugindata');
    }
    return { data, jsep: response.jsep };
  }

  private async requestId(request: JanusRequest): Promise<number> {
    const { data } = await this.sendRequest(request);
    if (!data) {
      throw new JanusError(0, `the response to ${request.janus} has no data.id`);
    }
    return data.id;
  }

  private async openSocket(): Promise<WebSocket> {
    const socket = new WebSocket(this.url, 'janus-protocol', { handshakeTimeout: HANDSHAKE_TIMEOUT_MS });
    this.socket = socket;
    socket.on('message', (data: Buffer) => this.handleMessage(JSON.parse(data.toString()) as JanusMessage));
    socket.on('error', (error) => this.logger.warn({ error, url: this.url }, 'Janus connection failed'));
    socket.on('close', () => this.handleClose());
    await once(socket, 'open').catch(() => {
      throw new AppError('media_unavailable', 'The Janus instance is unreachable');
    });
    return socket;
  }

  private handleMessage(message: JanusMessage): void {
    const pending = this.pendingRequests.get(message.transaction ?? '');
    if (!pending) {
      this.observersBySessionId.get(message.session_id ?? 0)?.onMessage(message);
    } else if (message.error) {
      pending.reject(new JanusError(message.error.code, message.error.reason));
    } else if (message.janus !== 'ack' || pending.resolvesOnAck) {
      pending.resolve(message);
    }
  }

  private handleClose(): void {
    this.connecting = undefined;
    for (const pending of this.pendingRequests.values()) {
      pending.reject(new AppError('media_unavailable', 'The connection to Janus closed'));
    }
    for (const observer of this.observersBySessionId.values()) {
      observer.onConnectionLost();
    }
  }
}
