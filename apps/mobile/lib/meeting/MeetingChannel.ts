import type { MeetingState } from '@xinglin/protocol';
import type { MeetingSocket } from '../connection/MeetingSocket';
import type { Unsubscribe } from '../ValueStore';

/** The part of the active meeting that its media session uses. */
export interface MeetingChannel {
  socket: MeetingSocket;
  isDownloadingPage: boolean;
  getState(): MeetingState;
  onStateChange(listener: () => void): Unsubscribe;
}
