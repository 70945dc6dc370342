import {
  applyMeetingEvent,
  type CloseReason,
  type EventName,
  type EventPayloads,
  type JoinGrant,
  type MeetingEvent,
  type MeetingState,
} from '@xinglin/protocol';
import type { AxiosInstance } from 'axios';
import { EventEmitter } from 'eventemitter3';
import { createApiClient } from '../api';
import { MeetingSocket } from '../connection/MeetingSocket';
import type { MediaSession } from '../media/MediaSession';
import type { AppServices } from '../services';
import type { Unsubscribe } from '../ValueStore';
import { buildInitialState } from './initialState';
import type { MeetingChannel } from './MeetingChannel';

/** One participation, from Pre-join until it closes. It lives outside React and outlasts navigation. */
export class ActiveMeeting implements MeetingChannel {
  /** The React Query key of the meeting's state. Queries that belong to the meeting start with it too. */
  readonly queryKey: string[];
  /** Sends the participant token. */
  readonly api: AxiosInstance;
  readonly socket: MeetingSocket;
  readonly media: MediaSession;
  /** Set by the page controller. */
  isDownloadingPage = false;
  private readonly initialState: MeetingState;
  private readonly emitter = new EventEmitter<string>();
  private isClosed = false;

  constructor(
    private readonly services: AppServices,
    readonly grant: JoinGrant,
    displayName: string,
  ) {
    const { serverUrl, media } = services.adapters;
    const { participantId, participantToken } = grant;
    this.queryKey = ['activeMeeting', participantId];
    this.initialState = buildInitialState(grant, displayName);
    services.queryClient.setQueryDefaults(this.queryKey, { gcTime: Infinity });
    this.api = createApiClient(serverUrl, () => participantToken);
    this.socket = new MeetingSocket(serverUrl, { participantToken }, (event) => this.handleEvent(event));
    this.media = media.createSession(this);
  }

  getState(): MeetingState {
    return this.services.queryClient.getQueryData<MeetingState>(this.queryKey) ?? this.initialState;
  }

  onStateChange(listener: () => void): Unsubscribe {
    this.emitter.on('stateChange', listener);
    return () => this.emitter.off('stateChange', listener);
  }

  /** The listener runs after the event has been applied to the state. */
  onEvent<Name extends EventName>(name: Name, listener: (payload: EventPayloads[Name]) => void): Unsubscribe {
    this.emitter.on(name, listener);
    return () => this.emitter.off(name, listener);
  }

  onClose(listener: (reason: CloseReason) => void): Unsubscribe {
    return this.onEvent('connection.close', ({ reason }) => listener(reason));
  }

  async join(): Promise<void> {
    await this.socket.waitUntilConnected();
    const { microphone, camera } = this.services.store.getState().devices.enabled;
    await this.socket.sendCommand('meeting.join', { audioMuted: !microphone, videoOn: camera });
  }

  /** Closes at once. If the server cannot be told, it times the participant out. */
  leave(): void {
    const disconnectSocket = (): void => this.socket.disconnect();
    this.socket.sendCommand('meeting.leave', {}).then(disconnectSocket, disconnectSocket);
    this.close('left');
  }

  private handleEvent(event: MeetingEvent): void {
    if (event.name === 'connection.close') {
      this.close(event.payload.reason);
      this.socket.disconnect();
    } else if (!this.isClosed) {
      this.services.queryClient.setQueryData(this.queryKey, applyMeetingEvent(this.getState(), event));
      this.emitter.emit(event.name, event.payload);
      this.emitter.emit('stateChange');
    }
  }

  private close(reason: CloseReason): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.media.leave();
      this.emitter.emit('connection.close', { reason });
    }
  }
}
