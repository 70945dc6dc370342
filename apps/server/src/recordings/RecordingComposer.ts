import type { Stroke, Viewport } from '@xinglin/protocol';

export interface RecordedPage {
  kind: 'page';
  fileId: string;
  /** The index within the file. */
  pageIndex: number;
  viewport: Viewport;
  /** Each refers to an earlier `stroke` event. */
  strokeIds: string[];
}

export type SharedContent = RecordedPage | { kind: 'screen'; presenterId: string };

export type RecordingEventPayload =
  | { kind: 'presence'; participantId: string; displayName: string; isPresent: boolean }
  | { kind: 'stroke'; stroke: Stroke }
  | { kind: 'share'; content: SharedContent | null };

/** `offsetMs` counts from the start of the recording. */
export type RecordingEvent = RecordingEventPayload & { offsetMs: number };

export interface CompositionRequest {
  startedAt: Date;
  stoppedAt: Date;
  events: RecordingEvent[];
  trackDirectory: string;
  /** Returns `undefined` for a page that could not be rendered, which the room did not see either. */
  findPageImagePath: (page: RecordedPage) => string | undefined;
  /** An empty directory for intermediate and output files. The caller deletes it. */
  workDirectory: string;
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface Composition {
  videoPath: string;
  thumbnailPath: string;
  durationMs: number;
}

/** Turns a recording's tracks and events into one MP4 and a JPEG thumbnail. */
export interface RecordingComposer {
  composeRecording(request: CompositionRequest): Promise<Composition>;
}
