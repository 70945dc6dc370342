import { randomInt, randomUUID } from 'node:crypto';
import {
  AppError,
  MEETING_NUMBER_LENGTH,
  type HostedMeeting,
  type MeetingInput,
  type MeetingListQuery,
  type NewMeetingInput,
  type Page,
} from '@xinglin/protocol';
import type { UserRecord } from '../accounts/queries';
import { insertAuditEntry } from '../audit/queries';
import { runInTransaction, type Database, type Transaction } from '../database/pool';
import { buildPage, parseCursor } from '../http/pagination';
import { enqueueJob } from '../jobs/job';
import { assertNotEnded } from '../lifecycle/joinRules';
import { changeMeeting, endMeeting } from '../lifecycle/meetingStatus';
import { scheduleIdleEnd } from '../lifecycle/deadlines';
import type { MeetingContext } from '../realtime/context';
import { deleteMeetingEvents, enqueueEvent } from '../realtime/outbox';
import { generateToken, hashPassword } from '../security/secrets';
import {
  deleteMeetingRow,
  getHostedMeeting,
  insertMeeting,
  listHostedMeetings,
  lockMeeting,
  updateMeeting,
  type MeetingRecord,
  type NewMeeting,
} from './queries';

const PAGE_SIZE = 30;
const INVITATION_TOKEN_BYTE_COUNT = 18;

declare module '../jobs/job' {
  interface JobPayloads {
    delete_meeting_files: { meetingId: string };
  }
}

function generateMeetingNumber(): string {
  return String(randomInt(10 ** (MEETING_NUMBER_LENGTH - 1), 10 ** MEETING_NUMBER_LENGTH));
}

/** The invitation token stands in for the passcode, so the two are always replaced together. */
async function createJoinCredentials(
  passcode: string | null | undefined,
): Promise<Pick<MeetingRecord, 'passcodeHash' | 'invitationToken'>> {
  return {
    passcodeHash: passcode ? await hashPassword(passcode) : null,
    invitationToken: generateToken(INVITATION_TOKEN_BYTE_COUNT),
  };
}

/** Applies a repeated creation request. Returns `undefined` when no meeting has `fields.id`. */
async function updateExistingMeeting(
  transaction: Transaction,
  fields: Omit<NewMeeting, 'number'>,
): Promise<MeetingRecord | undefined> {
  const existing = await lockMeeting(transaction, fields.id);
  if (existing && existing.hostId !== fields.hostId) {
    throw new AppError('invalid_request', `id ${fields.id} is already in use`);
  }
  return existing?.status === 'scheduled' ? updateMeeting(transaction, fields.id, fields) : existing;
}

export async function createMeeting(
  database: Database,
  hostId: string,
  input: NewMeetingInput,
): Promise<HostedMeeting> {
  const fields = {
    id: input.id ?? randomUUID(),
    hostId,
    title: input.title,
    startAt: new Date(input.startAt),
    waitingRoom: input.waitingRoom ?? true,
    autoRecord: input.autoRecord ?? false,
    ...(await createJoinCredentials(input.passcode)),
  };
  return runInTransaction(database, async (transaction) => {
    let meeting: MeetingRecord | undefined;
    while (!meeting) {
      meeting =
        (await insertMeeting(transaction, { ...fields, number: generateMeetingNumber() })) ??
        (await updateExistingMeeting(transaction, fields));
    }
    await scheduleIdleEnd(transaction, meeting);
    return getHostedMeeting(transaction, meeting.id);
  });
}

export async function listMeetings(
  database: Database,
  hostId: string,
  { period, cursor }: MeetingListQuery,
): Promise<Page<HostedMeeting>> {
  const meetings = await listHostedMeetings(database, hostId, period, parseCursor(cursor), PAGE_SIZE + 1);
  return buildPage(meetings, PAGE_SIZE, ({ startAt, id }) => ({ timestamp: new Date(startAt), id }));
}

export async function editMeeting(context: MeetingContext, input: MeetingInput): Promise<HostedMeeting> {
  assertNotEnded(context.meeting);
  const credentials = input.passcode === undefined ? undefined : await createJoinCredentials(input.passcode);
  await changeMeeting(context, {
    title: input.title,
    startAt: new Date(input.startAt),
    waitingRoom: input.waitingRoom,
    autoRecord: input.autoRecord,
    ...credentials,
  });
  if (credentials) {
    await enqueueEvent(context, 'admitted', 'invitation.state', {
      invitationToken: credentials.invitationToken,
    });
  }
  return getHostedMeeting(context.transaction, context.meeting.id);
}

export async function deleteMeeting(context: MeetingContext, host: UserRecord): Promise<void> {
  const { transaction, meeting } = context;
  if (meeting.status === 'live') {
    throw new AppError('meeting_live', `Meeting ${meeting.id} is live and cannot be deleted`);
  }
  await deleteMeetingEvents(transaction, meeting.id);
  if (meeting.status === 'scheduled') {
    await endMeeting(context, host);
  }
  await deleteMeetingRow(transaction, meeting.id);
  await enqueueJob(transaction, 'delete_meeting_files', { meetingId: meeting.id });
  await insertAuditEntry(transaction, { action: 'meeting.deleted', meeting, actor: host });
}
