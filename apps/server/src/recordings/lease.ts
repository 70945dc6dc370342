import { randomUUID } from 'node:crypto';
import type { Services } from '../feature';
import type { MeetingContext } from '../realtime/context';
import { ignoreDeletedMeeting } from '../realtime/meetingTransaction';
import { findRecording, renewLease, updateRecording, type RecordingRecord } from './queries';

const LEASE_DURATION_MS = 30_000;
const RENEWAL_INTERVAL_MS = 1000;

export const NO_LEASE = { leaseId: null, leaseExpiresAt: null, progress: 0 };

export type LeasedRecording = RecordingRecord & { leaseId: string; stoppedAt: Date };

/** The exclusive right to process a recording. It renews itself, and stores `progress` each time. */
export class ProcessingLease {
  progress = 0;
  private readonly abortController = new AbortController();
  /** Aborted when the recording is deleted or the lease is revoked. */
  readonly signal = this.abortController.signal;
  private readonly renewalTimer = setInterval(() => void this.renew(), RENEWAL_INTERVAL_MS);

  constructor(
    private readonly services: Services,
    readonly recording: LeasedRecording,
  ) {}

  /** Ends the lease and runs `operation` in one transaction. Does nothing when the lease has been lost. */
  async release(operation?: (context: MeetingContext) => Promise<unknown>): Promise<void> {
    const { id, meetingId, leaseId } = this.recording;
    clearInterval(this.renewalTimer);
    await this.services
      .runInMeeting(meetingId, async (context) => {
        if ((await findRecording(context.transaction, id))?.leaseId === leaseId) {
          await updateRecording(context.transaction, id, NO_LEASE);
          await operation?.(context);
        }
      })
      .catch(ignoreDeletedMeeting);
  }

  private async renew(): Promise<void> {
    const { database, logger } = this.services;
    try {
      if (!(await renewLease(database, this.recording, LEASE_DURATION_MS, this.progress))) {
        this.abortController.abort();
      }
    } catch (error) {
      logger.warn({ error, recordingId: this.recording.id }, 'Renewing a processing lease failed');
    }
  }
}

/** Returns `undefined` unless the recording is waiting to be processed. */
export async function leaseRecording(
  { transaction, now }: MeetingContext,
  recordingId: string,
): Promise<LeasedRecording | undefined> {
  const recording = await findRecording(transaction, recordingId);
  if (recording?.status !== 'processing' || recording.leaseId || !recording.stoppedAt) {
    return undefined;
  }
  const lease = { leaseId: randomUUID(), leaseExpiresAt: new Date(now.getTime() + LEASE_DURATION_MS) };
  await updateRecording(transaction, recordingId, lease);
  return { ...recording, ...lease, stoppedAt: recording.stoppedAt };
}
