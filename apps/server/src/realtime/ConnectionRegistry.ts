import { selectSelf } from '@xinglin/protocol';
import type { Logger } from 'pino';
import type { Database } from '../database/pool';
import { recordHeartbeats } from '../participants/queries';
import type { Connection } from './Connection';
import { KeyedQueue } from './KeyedQueue';
import { listEventsAfter } from './outbox';
import type { RoomSignal } from './signals';

/** The connections of this process, and the delivery of events and signals to them. */
export class ConnectionRegistry {
  private readonly connectionsByMeetingId = new Map<string, Set<Connection>>();
  private readonly deliveryQueue = new KeyedQueue();
  private readonly queuedDeliveriesByMeetingId = new Map<string, Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  addConnection(connection: Connection): void {
    const { meetingId } = connection;
    const connections = this.connectionsByMeetingId.get(meetingId) ?? new Set();
    this.connectionsByMeetingId.set(meetingId, connections.add(connection));
    connection.once('disconnect', () => {
      connections.delete(connection);
      if (connections.size === 0) {
        this.connectionsByMeetingId.delete(meetingId);
      }
    });
    void this.deliverEvents(meetingId);
  }

  /** Delivers every event committed so far. Calls made during a read share the one read that follows it. */
  deliverEvents(meetingId: string): Promise<void> {
    const delivery =
      this.queuedDeliveriesByMeetingId.get(meetingId) ??
      this.deliveryQueue.run(meetingId, () => {
        this.queuedDeliveriesByMeetingId.delete(meetingId);
        return this.readAndDeliverEvents(meetingId);
      });
    this.queuedDeliveriesByMeetingId.set(meetingId, delivery);
    return delivery;
  }

  deliverSignal({ meetingId, roomId, name, payload }: RoomSignal): void {
    for (const connection of this.connectionsByMeetingId.get(meetingId) ?? []) {
      const self = selectSelf(connection.state);
      if (self.state === 'admitted' && self.roomId === roomId) {
        connection.sendSignal(name, payload);
      }
    }
  }

  /** Records heartbeats, delivers missed events, and drops the connections that the database has given up. */
  async synchronizeConnections(): Promise<void> {
    const connections = [...this.connectionsByMeetingId.values()].flatMap((set) => [...set]);
    try {
      const currentIds = await recordHeartbeats(
        this.database,
        connections.map(({ id }) => id),
      );
      for (const meetingId of this.connectionsByMeetingId.keys()) {
        await this.deliverEvents(meetingId);
      }
      connections
        .filter(({ id, closeReason }) => !currentIds.has(id) && !closeReason)
        .forEach((connection) => connection.disconnect());
    } catch (error) {
      this.logger.error({ error }, 'Heartbeat failed');
    }
  }

  private async readAndDeliverEvents(meetingId: string): Promise<void> {
    const connections = [...(this.connectionsByMeetingId.get(meetingId) ?? [])];
    if (connections.length === 0) {
      return;
    }
    const sequence = Math.min(...connections.map(({ deliveredSequence }) => deliveredSequence));
    try {
      const events = await listEventsAfter(this.database, meetingId, sequence);
      connections.forEach((connection) => connection.deliverEvents(events));
    } catch (error) {
      this.logger.error({ error, meetingId }, 'Event delivery failed; the next heartbeat retries it');
    }
  }
}
