import type http from 'node:http';
import { AppError, type Acknowledgement } from '@xinglin/protocol';
import pLimit from 'p-limit';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { object, string } from 'yup';
import type { Feature, Services } from '../feature';
import {
  connectParticipant,
  disconnectParticipant,
  HEARTBEAT_INTERVAL_MS,
  type ConnectionGrant,
} from '../lifecycle/connection';
import { parseInput, toClientError } from '../validation';
import { Connection } from './Connection';
import { ConnectionRegistry } from './ConnectionRegistry';
import { executeCommand, executeRequest, isCommandName, isRequestName } from './messageHandling';
import { NotificationListener } from './NotificationListener';
import { EVENT_CHANNEL } from './outbox';
import { SIGNAL_CHANNEL, type RoomSignal } from './signals';

const MAX_MESSAGE_BYTES = 256 * 1024;
const PING_INTERVAL_MS = 5000;
const PING_TIMEOUT_MS = 20_000;
const SHUTDOWN_TIMEOUT_MS = 3000;

const authSchema = object({ participantToken: string().strict().required().max(128) });

function handleMessages(
  socket: Socket,
  connection: Connection,
  registry: ConnectionRegistry,
  services: Services,
  features: Feature[],
): void {
  const commandQueue = pLimit(1);

  async function executeMessage(name: unknown, input: unknown): Promise<unknown> {
    if (isRequestName(name)) {
      return executeRequest(features, connection, name, input);
    }
    if (!isCommandName(name)) {
      throw new AppError('invalid_request', 'The message name is neither a command nor a request');
    }
    await executeCommand(services, features, connection, name, input);
    // The sender's state reflects the command by the time it is acknowledged.
    await registry.deliverEvents(connection.meetingId);
    return null;
  }

  async function answerMessage(name: unknown, input: unknown, callback: unknown): Promise<void> {
    const acknowledgement = await executeMessage(name, input).then<Acknowledgement, Acknowledgement>(
      (result) => ({ ok: true, result }),
      (error: unknown) => ({ ok: false, error: toClientError(error, services.logger).toBody() }),
    );
    if (typeof callback === 'function') {
      (callback as (acknowledgement: Acknowledgement) => void)(acknowledgement);
    }
  }

  socket.onAny((name: unknown, input: unknown, callback: unknown) => {
    void (isCommandName(name)
      ? commandQueue(answerMessage, name, input, callback)
      : answerMessage(name, input, callback));
  });
  connection.on('stateChange', () => {
    if (connection.closeReason) {
      // Queued, so that the command that closed the connection is acknowledged first.
      void commandQueue(() => connection.disconnect());
    }
  });
}

/** Returns a function that closes the sockets and `httpServer`. */
export async function startSocketServer(
  httpServer: http.Server,
  services: Services,
  features: Feature[],
): Promise<() => Promise<void>> {
  const { config, database, logger } = services;
  const registry = new ConnectionRegistry(database, logger);
  const pendingDisconnects = new Set<Promise<unknown>>();
  const listener = new NotificationListener({
    databaseUrl: config.databaseUrl,
    logger,
    handlersByChannel: {
      [EVENT_CHANNEL]: (meetingId) => void registry.deliverEvents(meetingId),
      [SIGNAL_CHANNEL]: (json) => registry.deliverSignal(JSON.parse(json) as RoomSignal),
    },
    onListening: () => void registry.synchronizeConnections(),
  });
  await listener.connect();
  const heartbeatTimer = setInterval(() => void registry.synchronizeConnections(), HEARTBEAT_INTERVAL_MS);

  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, ConnectionGrant>(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });

  function recordDisconnect({ connectionId, snapshot }: ConnectionGrant): void {
    const pending = disconnectParticipant(services, {
      meetingId: snapshot.meeting.id,
      id: snapshot.selfId,
      connectionId,
    })
      .catch((error: unknown) => logger.error({ error }, 'Recording a disconnect failed'))
      .finally(() => pendingDisconnects.delete(pending));
    pendingDisconnects.add(pending);
  }

  async function authenticateSocket(socket: Socket): Promise<ConnectionGrant> {
    const { participantToken } = parseInput(authSchema, socket.handshake.auth);
    const grant = await connectParticipant(services, participantToken);
    // Socket.IO emits neither `connection` nor `disconnect` for a client that left during authentication.
    if (socket.conn.readyState !== 'open') {
      recordDisconnect(grant);
    }
    return grant;
  }

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      (grant) => {
        socket.data = grant;
        next();
      },
      (error: unknown) => {
        const body = toClientError(error, logger).toBody();
        next(Object.assign(new Error(body.message), { data: body }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { connectionId, snapshot, sequence } = socket.data;
    const connection = new Connection(connectionId, socket, snapshot, sequence);
    socket.emit('meeting.snapshot', snapshot);
    handleMessages(socket, connection, registry, services, features);
    connection.once('disconnect', () => recordDisconnect(socket.data));
    registry.addConnection(connection);
  });

  return async () => {
    clearInterval(heartbeatTimer);
    const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await io.close();
    clearTimeout(shutdownTimer);
    await Promise.all([listener.disconnect(), ...pendingDisconnects]);
  };
}
