import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { applyMeetingEvent, commandSchemas, type MeetingState } from '@xinglin/protocol';
import { Server } from 'socket.io';
import { buildMeetingState } from '../support/builders';

/** Stands in for the server in screen tests: it replays the events and responses that a test gives it. */
export class FakeSocketServer {
  /** The snapshot that a connecting client receives. `replayEvent` keeps it current. */
  state: MeetingState = buildMeetingState();
  stateAfterJoin: MeetingState | undefined;
  /** While this is `false`, a client that has lost its socket stays in Reconnecting. */
  acceptsSockets = true;
  /** The commands and the HTTP requests received, in order. */
  readonly commands: { name: string; payload: unknown }[] = [];
  readonly httpRequests: { route: string; body: unknown }[] = [];
  private acknowledgementDelay: Promise<void> | undefined;
  private readonly responsesByRoute = new Map();
  private readonly refusalsByName = new Map();
  private readonly httpServer = http.createServer((request, response) =>
    this.answerRequest(request, response),
  );
  private readonly io = new Server(this.httpServer, { transports: ['websocket'], serveClient: false });

  get url() {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async start() {
    this.io.use((_socket, next) =>
      next(this.acceptsSockets ? undefined : new Error('acceptsSockets is false')),
    );
    this.io.on('connection', (socket) => {
      socket.emit('meeting.snapshot', this.state);
      socket.onAny(async (name, payload, acknowledge) => {
        const response = this.answerMessage(name, payload);
        await this.acknowledgementDelay;
        acknowledge(response);
      });
    });
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async stop() {
    this.httpServer.closeAllConnections();
    await this.io.close();
  }

  /** `route` is a method and a path, such as `GET /meetings`. */
  setResponse(route, body, status = 200, headers = {}) {
    this.responsesByRoute.set(route, { body, status, headers });
  }

  refuseRoute(route, status, code, details?) {
    this.setResponse(route, { error: { code, message: code, details } }, status);
  }

  refuseCommand(name, code) {
    this.refusalsByName.set(name, code);
  }

  /** Returns a function that sends the acknowledgements delayed until then. */
  delayAcknowledgements() {
    let sendAcknowledgements;
    this.acknowledgementDelay = new Promise((resolve) => (sendAcknowledgements = resolve));
    return sendAcknowledgements;
  }

  replayEvent(name, payload) {
    this.state = applyMeetingEvent(this.state, { name, payload });
    this.io.emit(name, payload);
  }

  sendSignal(name, payload) {
    this.io.emit(name, payload);
  }

  dropConnections() {
    this.io.disconnectSockets(true);
  }

  private answerMessage(name, payload) {
    if (name in commandSchemas) {
      this.commands.push({ name, payload });
    }
    const code = this.refusalsByName.get(name);
    if (code) {
      return { ok: false, error: { code, message: code } };
    }
    if (name === 'meeting.join' && this.stateAfterJoin) {
      this.replayEvent('meeting.snapshot', this.stateAfterJoin);
    }
    // The app repeats this command until the state agrees with it.
    if (name === 'participant.setDevices') {
      this.replayEvent('participant.state', {
        ...this.state.participants.find(({ id }) => id === this.state.selfId),
        ...payload,
      });
    }
    return { ok: true, result: name === 'connection.ping' ? { serverTimeMs: Date.now() } : null };
  }

  private async answerRequest(request, response) {
    const route = `${request.method} ${request.url.split('?')[0]}`;
    this.httpRequests.push({ route, body: JSON.parse((await readText(request)) || 'null') });
    const { status, body, headers } = this.responsesByRoute.get(route) ?? {
      status: 200,
      body: { items: [], nextCursor: null },
    };
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));
  }
}
