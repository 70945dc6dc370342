import { breakoutCommandSchemas } from './breakouts';
import { chatCommandSchemas } from './chat';
import { AppError, type ErrorBody } from './errors';
import { layoutCommandSchemas } from './layout';
import { mediaRequestSchemas, type MediaRequestResults, type MediaSignals } from './media';
import { meetingCommandSchemas } from './meetings';
import { emptyPayloadSchema, type PayloadsOf } from './messages';
import { participantCommandSchemas } from './participants';
import { reactionCommandSchemas } from './reactions';
import { recordingCommandSchemas } from './recordings';
import {
  shareCommandSchemas,
  shareRequestSchemas,
  type ShareRequestResults,
  type ShareSignals,
} from './shares';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Commands change stored state under the meeting's lock. Their outcome arrives as events. */
export const commandSchemas = {
  ...breakoutCommandSchemas,
  ...chatCommandSchemas,
  ...layoutCommandSchemas,
  ...meetingCommandSchemas,
  ...participantCommandSchemas,
  ...reactionCommandSchemas,
  ...recordingCommandSchemas,
  ...shareCommandSchemas,
};
export type CommandPayloads = PayloadsOf<typeof commandSchemas>;
export type CommandName = keyof CommandPayloads;

/** Requests are frequent or latency-sensitive client messages. They skip the lock and the outbox. */
export const requestSchemas = {
  ...mediaRequestSchemas,
  ...shareRequestSchemas,
  'connection.ping': emptyPayloadSchema,
};
export type RequestPayloads = PayloadsOf<typeof requestSchemas>;
export type RequestName = keyof RequestPayloads;

export interface RequestResults extends MediaRequestResults, ShareRequestResults {
  'connection.ping': { serverTimeMs: number };
}

/** Signals are server messages that are neither stored nor ordered with events. */
export interface SignalPayloads extends MediaSignals, ShareSignals {}
export type SignalName = keyof SignalPayloads;

export type Acknowledgement<Result = unknown> =
  { ok: true; result: Result } | { ok: false; error: ErrorBody };

export interface SocketAuth {
  participantToken: string;
}

/** The part of a Socket.IO client socket that sending needs. */
interface ClientSocket {
  connected: boolean;
  timeout(timeoutMs: number): { emitWithAck(name: string, payload: unknown): Promise<unknown> };
}

/** Sends a command or a request, and resolves to its result or rejects with an `AppError`. */
export async function sendSocketMessage<Result>(
  socket: ClientSocket,
  name: string,
  payload: unknown,
): Promise<Result> {
  // Socket.IO would buffer the message and send it after a reconnect, when it may no longer be intended.
  if (!socket.connected) {
    throw new AppError('network_unavailable', `${name} was not sent because the socket is not connected`);
  }
  const reply = (await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => {
      throw new AppError(
        socket.connected ? 'timeout' : 'network_unavailable',
        `${name} was not acknowledged`,
      );
    })) as Acknowledgement<Result>;
  if (!reply.ok) {
    throw AppError.fromBody(reply.error);
  }
  return reply.result;
}
