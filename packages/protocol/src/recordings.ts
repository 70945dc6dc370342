import { object, string } from 'yup';
import { idField } from './fields';
import { emptyPayloadSchema, type EventReducers } from './messages';

export type RecordingErrorCode = 'recording_in_progress';

export type ActiveRecordingStatus = 'starting' | 'recording';
export type RecordingStatus = ActiveRecordingStatus | 'processing' | 'ready' | 'failed';
export type RecordingFailureReason = 'storage_full' | 'storage_unavailable' | 'processing_failed';

/** A recording as its meeting's host lists it. */
export interface Recording {
  id: string;
  meetingId: string;
  meetingTitle: string;
  status: RecordingStatus;
  startedAt: string;
  durationSec: number;
  /** The processed fraction, from 0 to 1. */
  progress: number;
  failureReason: RecordingFailureReason | null;
  byteCount: number | null;
  /** Both URLs are signed for the session that requested them, and expire. `null` until `ready`. */
  fileUrl: string | null;
  thumbnailUrl: string | null;
}

export const recordingListQuerySchema = object({ cursor: string().max(128) });

export const recordingCommandSchemas = {
  'recording.start': emptyPayloadSchema,
  'recording.stop': object({ recordingId: idField }),
};

export interface RecordingState {
  /** The recording in progress. Pre-join and the waiting room know of it too. */
  recording: { id: string; status: ActiveRecordingStatus } | null;
  /** For moderators: set while the meeting's latest recording has failed. */
  recordingFailure: { recordingId: string; reason: RecordingFailureReason } | null;
}

export const EMPTY_RECORDING_STATE: RecordingState = { recording: null, recordingFailure: null };

export interface RecordingEvents {
  'recording.state': Pick<RecordingState, 'recording'>;
  'recording.failure': Pick<RecordingState, 'recordingFailure'>;
}

export const recordingEventReducers: EventReducers<RecordingState, RecordingEvents> = {
  'recording.state': (_state, { recording }) => ({ recording }),
  'recording.failure': (_state, { recordingFailure }) => ({ recordingFailure }),
};

export function isActiveRecordingStatus(status: RecordingStatus): status is ActiveRecordingStatus {
  return status === 'starting' || status === 'recording';
}

export function isFinalRecordingStatus(status: RecordingStatus): boolean {
  return status === 'ready' || status === 'failed';
}
