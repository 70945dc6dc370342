import { EventEmitter } from 'node:events';
import {
  applyMeetingEvent,
  type CloseReason,
  type MeetingState,
  type RequestName,
  type RequestPayloads,
  type RequestResults,
  type SignalName,
  type SignalPayloads,
} from '@xinglin/protocol';
import type { Socket } from 'socket.io';
import type { AccessLevel } from './access';
import type { StoredEvent } from './outbox';

export type RequestHandlers<Names extends RequestName = RequestName> = {
  [Name in Names]: {
    access: AccessLevel;
    handle: (
      connection: Connection,
      payload: RequestPayloads[Name],
    ) => RequestResults[Name] | Promise<RequestResults[Name]>;
  };
};

/** One participant's socket on this process. */
export class Connection extends EventEmitter<{ stateChange: []; disconnect: [] }> {
  /** Set once a `connection.close` event has been delivered. Nothing is sent after that. */
  closeReason: CloseReason | null = null;

  constructor(
    readonly id: string,
    private readonly socket: Socket,
    /** The same state that the client holds. Requests are authorized against it without a query. */
    public state: MeetingState,
    public deliveredSequence: number,
  ) {
    super();
    socket.once('disconnect', () => this.emit('disconnect'));
  }

  get meetingId(): string {
    return this.state.meeting.id;
  }

  get participantId(): string {
    return this.state.selfId;
  }

  /** `events` are the meeting's consecutive events in order; those for other recipients are skipped. */
  deliverEvents(events: StoredEvent[]): void {
    const previousState = this.state;
    for (const event of events.filter(({ sequence }) => sequence > this.deliveredSequence)) {
      this.deliveredSequence = event.sequence;
      if (!this.closeReason && event.recipientIds.includes(this.participantId)) {
        this.state = applyMeetingEvent(this.state, event);
        this.closeReason = event.name === 'connection.close' ? event.payload.reason : null;
        this.socket.emit(event.name, event.payload);
      }
    }
    if (this.state !== previousState) {
      this.emit('stateChange');
    }
  }

  sendSignal<Name extends SignalName>(name: Name, payload: SignalPayloads[Name]): void {
    if (!this.closeReason) {
      this.socket.emit<string>(name, payload);
    }
  }

  /** Unless a `connection.close` event came first, the client reconnects and receives a new snapshot. */
  disconnect(): void {
    this.socket.disconnect(true);
  }
}
