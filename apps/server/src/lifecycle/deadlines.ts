import type { Transaction } from '../database/pool';
import { enqueueJob } from '../jobs/job';
import type { MeetingRecord } from '../meetings/queries';
import type { ParticipantRecord } from '../participants/queries';

const RECONNECT_TIMEOUT_MS = 2 * 60_000;
const TOKEN_IDLE_TIMEOUT_MS = 30 * 60_000;
const PREJOIN_TIMEOUT_MS = 30 * 60_000;
const MEETING_IDLE_TIMEOUT_MS = 24 * 60 * 60_000;

declare module '../jobs/job' {
  interface JobPayloads {
    expire_participant: { meetingId: string; participantId: string };
    end_idle_meeting: { meetingId: string };
  }
}

function addMilliseconds(date: Date | null, durationMs: number): Date | null {
  return date && new Date(date.getTime() + durationMs);
}

export function hasPassed(deadline: Date | null, now: Date): boolean {
  return deadline !== null && deadline <= now;
}

export function getTokenDeadline({ disconnectedAt }: ParticipantRecord): Date | null {
  return addMilliseconds(disconnectedAt, TOKEN_IDLE_TIMEOUT_MS);
}

/** When the participant's state becomes `left` unless something changes first. */
export function getParticipantDeadline(participant: ParticipantRecord): Date | null {
  switch (participant.state) {
    case 'prejoin':
      return addMilliseconds(participant.joinedAt, PREJOIN_TIMEOUT_MS);
    case 'waiting':
      return getTokenDeadline(participant);
    case 'admitted':
      return addMilliseconds(participant.disconnectedAt, RECONNECT_TIMEOUT_MS);
    default:
      return null;
  }
}

export function getIdleDeadline({ startAt, lastDepartureAt }: MeetingRecord): Date {
  return new Date(Math.max(startAt.getTime(), lastDepartureAt?.getTime() ?? 0) + MEETING_IDLE_TIMEOUT_MS);
}

/** The job reads the deadline from the row again, so a job that is no longer due needs no cancelling. */
export async function scheduleParticipantExpiry(
  transaction: Transaction,
  participant: ParticipantRecord,
): Promise<void> {
  const runAt = getParticipantDeadline(participant);
  if (runAt) {
    const payload = { meetingId: participant.meetingId, participantId: participant.id };
    await enqueueJob(transaction, 'expire_participant', payload, { runAt, key: participant.id });
  }
}

export async function scheduleIdleEnd(transaction: Transaction, meeting: MeetingRecord): Promise<void> {
  const options = { runAt: getIdleDeadline(meeting), key: meeting.id };
  await enqueueJob(transaction, 'end_idle_meeting', { meetingId: meeting.id }, options);
}
