import { AppError, type Acknowledgement } from '@xinglin/protocol';
import pLimit from 'p-limit';
import type { Socket } from 'socket.io';
import type { Feature, Services } from '../feature';
import type { Monitor } from '../monitoring/Monitor';
import { RateLimiter } from '../security/rateLimits';
import { toClientError } from '../validation';
import type { Connection } from './Connection';
import type { ConnectionRegistry } from './ConnectionRegistry';
import { executeCommand, executeRequest, isCommandName, isRequestName } from './messageHandling';
import { PendingOperations } from './PendingOperations';

const MAX_COMMAND_BYTES = 64 * 1024;

function assertCommandSize(input: unknown): void {
  const byteCount = Buffer.byteLength(JSON.stringify(input ?? null));
  if (byteCount > MAX_COMMAND_BYTES) {
    throw new AppError(
      'payload_too_large',
      `The payload has ${byteCount} bytes; the maximum is ${MAX_COMMAND_BYTES}`,
    );
  }
}

/** Limits, executes and acknowledges clients' messages. One connection's commands run in the order sent. */
export class MessageDispatcher {
  readonly pendingMessages = new PendingOperations();
  private readonly commandLimiter = new RateLimiter('commandsPerParticipant');
  private readonly requestLimiter = new RateLimiter('requestsPerParticipant');
  private readonly mediaSessionLimiter = new RateLimiter('mediaSessionsPerParticipant');

  constructor(
    private readonly services: Services,
    private readonly features: Feature[],
    private readonly registry: ConnectionRegistry,
    private readonly monitor: Monitor,
  ) {}

  handleMessages(socket: Socket, connection: Connection): void {
    const { services, features } = this;
    const { meetingId, participantId } = connection;
    const commandQueue = pLimit(1);

    const executeMessage = async (name: unknown, input: unknown): Promise<unknown> => {
      if (isRequestName(name)) {
        // Unlike other requests, `media.open` takes the meeting's lock and creates a Janus session.
        const limiter = name === 'media.open' ? this.mediaSessionLimiter : this.requestLimiter;
        await limiter.recordUse(participantId);
        return executeRequest(features, connection, name, input);
      }
      await this.commandLimiter.recordUse(participantId);
      if (!isCommandName(name)) {
        throw new AppError('invalid_request', 'The message name is neither a command nor a request');
      }
      assertCommandSize(input);
      await commandQueue(async () => {
        await executeCommand(services, features, connection, name, input);
        // The sender's state reflects the command by the time it is acknowledged.
        await this.registry.deliverEvents(meetingId);
      });
      return null;
    };

    socket.onAny((name: unknown, input: unknown, callback: unknown) => {
      this.pendingMessages.addOperation(
        this.acknowledgeMessage(connection, name, executeMessage(name, input), callback),
      );
    });
    connection.on('stateChange', () => {
      if (connection.closeReason) {
        // Queued and deferred, so that the command that closed the connection is acknowledged first.
        void commandQueue(() => setImmediate(() => connection.disconnect()));
      }
    });
  }

  private async acknowledgeMessage(
    { meetingId, participantId }: Connection,
    name: unknown,
    execution: Promise<unknown>,
    callback: unknown,
  ): Promise<void> {
    const startedAtMs = performance.now();
    const acknowledgement = await execution.then<Acknowledgement, Acknowledgement>(
      (result) => ({ ok: true, result }),
      (error: unknown) => ({ ok: false, error: toClientError(error, this.services.logger).toBody() }),
    );
    if (typeof callback === 'function') {
      (callback as (acknowledgement: Acknowledgement) => void)(acknowledgement);
    }
    this.monitor.recordMessage({
      name: isCommandName(name) || isRequestName(name) ? name : 'other',
      result: acknowledgement.ok ? 'ok' : acknowledgement.error.code,
      meetingId,
      participantId,
      durationMs: performance.now() - startedAtMs,
    });
  }
}
