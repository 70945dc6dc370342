import type http from 'node:http';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { object, string } from 'yup';
import type { Feature, Services } from '../feature';
import { getUpgradeAddress } from '../http/request';
import {
  connectParticipant,
  disconnectParticipant,
  HEARTBEAT_INTERVAL_MS,
  type ConnectionGrant,
} from '../lifecycle/connection';
import type { Monitor } from '../monitoring/Monitor';
import { RateLimiter } from '../security/rateLimits';
import { parseInput, toClientError } from '../validation';
import { Connection } from './Connection';
import { ConnectionRegistry } from './ConnectionRegistry';
import { MessageDispatcher } from './MessageDispatcher';
import { NotificationListener } from './NotificationListener';
import { EVENT_CHANNEL } from './outbox';
import { PendingOperations } from './PendingOperations';
import { SIGNAL_CHANNEL, type RoomSignal } from './signals';

const MAX_MESSAGE_BYTES = 256 * 1024;
// The app opens a socket before it has a token, and the request for the token can take 15 s.
const AUTHENTICATION_TIMEOUT_MS = 30_000;
const PING_INTERVAL_MS = 5000;
const PING_TIMEOUT_MS = 20_000;
const SHUTDOWN_TIMEOUT_MS = 3000;

const authSchema = object({ participantToken: string().strict().required().max(128) });

/** Returns a function that acknowledges the messages in progress, then closes the sockets and `httpServer`. */
export async function startSocketServer(
  httpServer: http.Server,
  services: Services,
  features: Feature[],
  monitor: Monitor,
): Promise<() => Promise<void>> {
  const { config, database, logger } = services;
  const registry = new ConnectionRegistry(database, logger);
  const dispatcher = new MessageDispatcher(services, features, registry, monitor);
  const upgradeLimiter = new RateLimiter('upgradesPerAddress');
  const addressLimiter = new RateLimiter('connectionsPerAddress');
  const tokenLimiter = new RateLimiter('connectionsPerToken');
  const pendingDisconnects = new PendingOperations();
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
    connectTimeout: AUTHENTICATION_TIMEOUT_MS,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });

  function recordDisconnect({ connectionId, snapshot }: ConnectionGrant): void {
    const participant = { meetingId: snapshot.meeting.id, id: snapshot.selfId, connectionId };
    pendingDisconnects.addOperation(
      disconnectParticipant(services, participant).catch((error: unknown) =>
        logger.error({ error }, 'Recording a disconnect failed'),
      ),
    );
  }

  async function authenticateSocket(socket: Socket): Promise<ConnectionGrant> {
    await addressLimiter.recordUse(getUpgradeAddress(socket.request, config.trustedProxyCount));
    const { participantToken } = parseInput(authSchema, socket.handshake.auth);
    await tokenLimiter.recordUse(participantToken);
    const grant = await connectParticipant(services, participantToken);
    // Socket.IO emits neither `connection` nor `disconnect` for a client that left during authentication.
    if (socket.conn.readyState !== 'open') {
      recordDisconnect(grant);
    }
    return grant;
  }

  // Engine.IO's requests bypass Express, and `io.use` never sees a client that does not authenticate.
  io.engine.use((request: http.IncomingMessage, _response: unknown, next: (error?: unknown) => void) => {
    upgradeLimiter.recordUse(getUpgradeAddress(request, config.trustedProxyCount)).then(() => next(), next);
  });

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
    dispatcher.handleMessages(socket, connection);
    monitor.connectionCount.inc();
    connection.once('disconnect', () => {
      monitor.connectionCount.dec();
      recordDisconnect(socket.data);
    });
    registry.addConnection(connection);
  });

  return async () => {
    clearInterval(heartbeatTimer);
    await dispatcher.pendingMessages.waitForOperations();
    // io.close() would discard the acknowledgements that Engine.IO has not written yet.
    await waitForNextTurn();
    const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await io.close();
    clearTimeout(shutdownTimer);
    await Promise.all([listener.disconnect(), pendingDisconnects.waitForOperations()]);
  };
}
