import type { Unsubscribe } from '../ValueStore';

export interface FrameReport {
  processingMs: number;
  /** How long ago the frame that the person mask came from was captured. */
  maskAgeMs: number;
  /** The frame could not be processed, and was hidden instead. */
  hasFailed: boolean;
}

/** Replaces what is behind the person, on the device. */
export interface BackgroundAdapter {
  /** `null` blurs the room. Rejects if the image cannot be read. */
  setImage: (imageUri: string | null) => Promise<void>;
  /**
   * Resolves to a stream that holds only processed frames, and whose `stopCapture` also closes `cameraStream`.
   * It may reject once `signal` aborts.
   */
  processCamera: (cameraStream: MediaStream, signal: AbortSignal) => Promise<MediaStream>;
  onFrame: (listener: (report: FrameReport) => void) => Unsubscribe;
}

/** Keeps the user's own background images. */
export interface BackgroundStorage {
  saveImage: (fileName: string, temporaryUri: string) => Promise<void>;
  getImageUri: (fileName: string) => string;
  deleteImage: (fileName: string) => void;
}
