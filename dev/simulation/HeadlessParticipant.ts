import {
  AppError,
  applyMeetingEvent,
  isEventName,
  selectSelf,
  sendSocketMessage,
  type CommandName,
  type CommandPayloads,
  type ErrorBody,
  type JoinGrant,
  type MeetingEvent,
  type MeetingState,
  type Participant,
  type RequestName,
  type RequestPayloads,
  type RequestResults,
  type ResolveRequest,
} from '@xinglin/protocol';
import { io, type Socket } from 'socket.io-client';

export async function requestJoinGrant(serverUrl: string, request: ResolveRequest): Promise<JoinGrant> {
  const response = await fetch(`${serverUrl}/meetings/resolve`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(request),
  });
  const body = (await response.json()) as JoinGrant | { error: ErrorBody };
  if ('error' in body) {
    throw AppError.fromBody(body.error);
  }
  return body;
}

/** A meeting client without a user interface, for simulated participants, tests and benchmarks. */
export class HeadlessParticipant {
  /** Every event received, in order. */
  readonly events: MeetingEvent[] = [];
  readonly socket: Socket;
  private currentState: MeetingState | undefined;

  constructor(
    serverUrl: string,
    readonly grant: JoinGrant,
  ) {
    this.socket = io(serverUrl, {
      auth: { participantToken: grant.participantToken },
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      reconnection: false,
    });
    this.socket.onAny((name: string, payload: unknown) => {
      if (isEventName(name)) {
        const event = { name, payload } as MeetingEvent;
        this.events.push(event);
        this.currentState =
          event.name === 'meeting.snapshot' ? event.payload : applyMeetingEvent(this.state, event);
      }
    });
  }

  get id(): string {
    return this.grant.participantId;
  }

  get state(): MeetingState {
    if (!this.currentState) {
      throw new Error(`Participant ${this.id} has received no snapshot`);
    }
    return this.currentState;
  }

  get self(): Participant {
    return selectSelf(this.state);
  }

  /** Resolves when the snapshot has arrived. */
  connect(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.socket.once('meeting.snapshot', () => resolve());
      this.socket.once('connect_error', (error: Error & { data?: ErrorBody }) => {
        this.socket.disconnect();
        reject(error.data ? AppError.fromBody(error.data) : error);
      });
      this.socket.connect();
    });
  }

  /** Resolves once the state satisfies `condition`. */
  waitForState(condition: (state: MeetingState) => boolean): Promise<void> {
    return new Promise((resolve) => {
      const checkState = (): void => {
        if (condition(this.state)) {
          this.socket.offAny(checkState);
          resolve();
        }
      };
      this.socket.onAny(checkState);
      checkState();
    });
  }

  disconnect(): void {
    this.socket.disconnect();
  }

  sendCommand<Name extends CommandName>(name: Name, payload: CommandPayloads[Name]): Promise<null> {
    return sendSocketMessage(this.socket, name, payload);
  }

  sendRequest<Name extends RequestName>(
    name: Name,
    payload: RequestPayloads[Name],
  ): Promise<RequestResults[Name]> {
    return sendSocketMessage(this.socket, name, payload);
  }
}
