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
  /** The active speaker's video is the last to be given up. */
  isSpeaker: boolean;
  /** Whether the sender's link or the viewer's is degraded. */
  hasWeakLink: boolean;
}

/** `poor` means that some video is paused, and `unavailable` that media cannot connect. */
export type LinkQuality = 'good' | 'weak' | 'poor' | 'unavailable';

/** The state of the link, and the video that is paused to protect audio. */
export interface MediaHealth {
  quality: LinkQuality;
  pausedCameraIds: string[];
  isScreenPaused: boolean;
  isOwnCameraPaused: boolean;
}

export const GOOD_MEDIA_HEALTH: MediaHealth = {
  quality: 'good',
  pausedCameraIds: [],
  isScreenPaused: false,
  isOwnCameraPaused: false,
};

/** Carries the local streams to the room and the room's streams back. Remote audio plays by itself. */
export interface MediaTransport {
  readonly remoteStreams: ReadableStore<RemoteStreams>;
  readonly speakingIds: ReadableStore<string[]>;
  readonly health: ReadableStore<MediaHealth>;
  sendStreams(streams: LocalStreams): void;
  setOriginalAudio(originalAudio: boolean): void;
  /** A participant's camera is received only while a tile of theirs is registered. */
  registerTile(tile: VisibleTile): Unsubscribe;
  /** Takes effect once the socket is connected. */
  restartIce(): void;
  close(): void;
}
