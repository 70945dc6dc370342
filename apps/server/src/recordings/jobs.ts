import type { Queryable } from '../database/pool';
import { enqueueJob, type JobOptions } from '../jobs/job';
import type { RecordingRecord } from './queries';

export interface RecordingJobPayload {
  meetingId: string;
  recordingId: string;
}

declare module '../jobs/job' {
  interface JobPayloads {
    monitor_recording: RecordingJobPayload;
    /** Enqueued when the media server has not created a participant's tracks. */
    fail_recording: RecordingJobPayload;
    close_recording_tracks: RecordingJobPayload;
    process_recording: RecordingJobPayload;
    delete_recording_sources: RecordingJobPayload;
    delete_recording_files: RecordingJobPayload;
  }
}

type RecordingJobName =
  | 'monitor_recording'
  | 'close_recording_tracks'
  | 'process_recording'
  | 'delete_recording_sources'
  | 'delete_recording_files';

/** Replaces the recording's pending job of the same name. */
export function enqueueRecordingJob(
  database: Queryable,
  name: RecordingJobName,
  { id, meetingId }: RecordingRecord,
  options: Omit<JobOptions, 'key'> = {},
): Promise<void> {
  return enqueueJob(database, name, { meetingId, recordingId: id }, { ...options, key: id });
}
