import type { EventReducers } from './messages';

export type RecordingErrorCode = never;

export const recordingCommandSchemas = {};

export interface RecordingState {
  /** The recording in progress. */
  recording: { id: string; status: 'starting' | 'recording' } | null;
}

export const EMPTY_RECORDING_STATE: RecordingState = { recording: null };

export interface RecordingEvents {
  'recording.state': RecordingState;
}

export const recordingEventReducers: EventReducers<RecordingState, RecordingEvents> = {
  'recording.state': (_state, { recording }) => ({ recording }),
};
