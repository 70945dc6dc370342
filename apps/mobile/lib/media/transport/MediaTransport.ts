import type { ReadableStore, Unsubscribe } from '../../ValueStore';
import type { LocalStreams } from '../capture/LocalCapture';

export interface RemoteStreams {
  cameras: Record<string, MediaStream>;
  screen: MediaStream | null;
}

export const EMPTY_REMOTE_STREAMS: RemoteStreams = { cameras: {}, screen: null };

export interface VisibleTile {
  participantId: string;
  /** The tile's longer side, in points. */
  size: number;
}

/** Carries the local streams to the room and the room's streams back. Remote audio plays by itself. */
export interface MediaTransport {
  readonly remoteStreams: ReadableStore<RemoteStreams>;
  readonly speakingIds: ReadableStore<string[]>;
  sendStreams(streams: LocalStreams): void;
  setOriginalAudio(originalAudio: boolean): void;
  /** A participant's camera is received only while a tile of theirs is registered. */
  registerTile(tile: VisibleTile): Unsubscribe;
  close(): void;
}
