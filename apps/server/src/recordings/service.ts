import { AppError, isActiveRecordingStatus, type Page, type Recording } from '@xinglin/protocol';
import type { AuthenticatedUser } from '../accounts/queries';
import { insertAuditEntry } from '../audit/queries';
import type { Config } from '../config';
import type { Services } from '../feature';
import { buildPage, parseCursor } from '../http/pagination';
import type { MeetingContext } from '../realtime/context';
import { enqueueRecordingJob } from './jobs';
import {
  deleteRecordingRow,
  listMeetingRecordings,
  listRecordedMeetings,
  updateRecording,
  type RecordingRecord,
} from './queries';
import { createSignedUrl } from './signedUrls';
import { changeRecording, publishRecordingState } from './state';
import { THUMBNAIL_FILE_NAME, VIDEO_FILE_NAME } from './storage';

const MEETINGS_PER_PAGE = 20;
// One playback is many range requests, which share an audit entry.
const OPEN_AUDIT_INTERVAL_MS = 5 * 60_000;

export function toRecording(
  config: Config,
  record: RecordingRecord,
  meetingTitle: string,
  host: AuthenticatedUser,
): Recording {
  const { id, meetingId, status, startedAt, stoppedAt, progress, failureReason, byteCount } = record;
  const durationMs = record.durationMs ?? (stoppedAt ?? new Date()).getTime() - startedAt.getTime();
  const signUrl = (fileName: string): string | null =>
    status === 'ready' ? createSignedUrl(config, record, host.sessionId, fileName) : null;
  return {
    id,
    meetingId,
    meetingTitle,
    status,
    startedAt: startedAt.toISOString(),
    durationSec: Math.max(0, Math.round(durationMs / 1000)),
    progress,
    failureReason,
    byteCount: byteCount === null ? null : Number(byteCount),
    fileUrl: signUrl(VIDEO_FILE_NAME),
    thumbnailUrl: signUrl(THUMBNAIL_FILE_NAME),
  };
}

/** Pages by meeting, so that one meeting's recordings are never split between pages. */
export async function listRecordings(
  { config, database }: Services,
  host: AuthenticatedUser,
  cursor: string | undefined,
): Promise<Page<Recording>> {
  const rows = await listRecordedMeetings(database, host.id, parseCursor(cursor), MEETINGS_PER_PAGE + 1);
  const { items: meetings, nextCursor } = buildPage(rows, MEETINGS_PER_PAGE, ({ startedAt, id }) => ({
    timestamp: startedAt,
    id,
  }));
  const records = await listMeetingRecordings(
    database,
    meetings.map(({ id }) => id),
  );
  const items = meetings.flatMap(({ id, title }) =>
    records
      .filter(({ meetingId }) => meetingId === id)
      .map((record) => toRecording(config, record, title, host)),
  );
  return { items, nextCursor };
}

export async function retryRecording(context: MeetingContext, recording: RecordingRecord): Promise<void> {
  if (recording.status === 'failed') {
    await changeRecording(context, recording, {
      status: 'processing',
      failureReason: null,
      expiredLeaseCount: 0,
    });
    await enqueueRecordingJob(context.transaction, 'monitor_recording', recording);
  }
}

export async function deleteRecording(
  context: MeetingContext,
  recording: RecordingRecord,
  host: AuthenticatedUser,
): Promise<void> {
  const { transaction, meeting } = context;
  if (isActiveRecordingStatus(recording.status)) {
    throw new AppError('recording_in_progress', `Recording ${recording.id} is active and cannot be deleted`);
  }
  await deleteRecordingRow(transaction, recording.id);
  await publishRecordingState(context);
  await enqueueRecordingJob(transaction, 'delete_recording_files', recording);
  await insertAuditEntry(transaction, {
    action: 'recording.deleted',
    meeting,
    actor: host,
    target: recording,
  });
}

export async function auditOpening(
  { transaction, meeting, now }: MeetingContext,
  recording: RecordingRecord,
  host: AuthenticatedUser,
): Promise<void> {
  if (now.getTime() - (recording.openedAt?.getTime() ?? 0) >= OPEN_AUDIT_INTERVAL_MS) {
    await updateRecording(transaction, recording.id, { openedAt: now });
    await insertAuditEntry(transaction, {
      action: 'recording.opened',
      meeting,
      actor: host,
      target: recording,
    });
  }
}
