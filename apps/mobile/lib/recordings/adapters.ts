import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  url: string;
  startSeconds: number;
  onError: (positionSeconds: number) => void;
}

export interface VideoShareRequest {
  url: string;
  fileName: string;
  signal: AbortSignal;
  onProgress: (downloadedByteCount: number) => void;
}

export interface RecordingAdapters {
  /** Fills its parent, and plays at once with the system's controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Downloads the video, opens the system share sheet, and deletes the download afterwards. */
  shareVideo: (request: VideoShareRequest) => Promise<void>;
  /** Deletes the downloads that remain when the app is closed during `shareVideo`. */
  deleteDownloads: () => void;
}
