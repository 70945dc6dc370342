import { AppError, type JoinGrant, type ResolveRequest } from '@xinglin/protocol';
import type { AuthenticatedUser } from '../accounts/queries';
import type { Database } from '../database/pool';
import type { Services } from '../feature';
import { scheduleParticipantExpiry } from '../lifecycle/deadlines';
import { endParticipation } from '../lifecycle/departure';
import { assertJoinable, assertNotEnded } from '../lifecycle/joinRules';
import {
  insertParticipant,
  listExcessPrejoinParticipants,
  type NewParticipant,
} from '../participants/queries';
import type { MeetingContext } from '../realtime/context';
import { runLimitedAttempt } from '../security/attemptLimits';
import { generateToken, hashToken, verifyPassword } from '../security/secrets';
import { findMeetingByNumber, getMeeting, type MeetingRecord } from './queries';

const MAX_WRONG_NUMBERS_PER_ADDRESS = 50;
const MAX_WRONG_PASSCODES_PER_ADDRESS = 20;
const MAX_WRONG_PASSCODES_PER_MEETING = 100;
const MAX_PREJOIN_COUNT = 150;

async function assertPasscode(
  database: Database,
  { id, passcodeHash, invitationToken }: MeetingRecord,
  request: ResolveRequest,
  clientAddress: string,
): Promise<void> {
  const { passcode } = request;
  // Hashes are compared so that the comparison's duration reveals nothing of the token.
  if (!passcodeHash || hashToken(request.invitationToken ?? '') === hashToken(invitationToken)) {
    return;
  }
  if (!passcode) {
    throw request.invitationToken
      ? new AppError('invitation_revoked', 'invitationToken is not the current token of the meeting')
      : new AppError('wrong_passcode', 'passcode is required for this meeting');
  }
  const limits = [
    { key: `passcode:${id}:${clientAddress}`, maxFailureCount: MAX_WRONG_PASSCODES_PER_ADDRESS },
    { key: `passcode:${id}`, maxFailureCount: MAX_WRONG_PASSCODES_PER_MEETING },
  ];
  if (!(await runLimitedAttempt(database, limits, () => verifyPassword(passcodeHash, passcode)))) {
    throw new AppError('wrong_passcode', 'passcode does not match');
  }
}

/** Creates a participant in the `prejoin` state. */
export async function issueJoinGrant(
  context: MeetingContext,
  { name, installationId }: Pick<ResolveRequest, 'name' | 'installationId'>,
  user: AuthenticatedUser | undefined,
): Promise<JoinGrant> {
  const { transaction, meeting } = context;
  const participantToken = generateToken();
  const newParticipant: NewParticipant = {
    meetingId: meeting.id,
    userId: user?.id ?? null,
    sessionId: user?.sessionId ?? null,
    installationId: installationId ?? null,
    tokenHash: hashToken(participantToken),
    displayName: name,
    role: user?.id === meeting.hostId ? 'host' : 'guest',
  };
  await assertJoinable(context, newParticipant);
  const participant = await insertParticipant(transaction, newParticipant);
  await scheduleParticipantExpiry(transaction, participant);
  // Evicting the oldest, instead of refusing the newest, keeps unused grants from blocking the meeting.
  for (const excess of await listExcessPrejoinParticipants(transaction, meeting.id, MAX_PREJOIN_COUNT)) {
    await endParticipation(context, excess, 'expired');
  }
  return {
    participantId: participant.id,
    participantToken,
    meeting: await getMeeting(transaction, meeting.id),
  };
}

export async function resolveMeeting(
  { database, runInMeeting }: Services,
  request: ResolveRequest,
  user: AuthenticatedUser | undefined,
  clientAddress: string,
): Promise<JoinGrant> {
  const limit = { key: `number:${clientAddress}`, maxFailureCount: MAX_WRONG_NUMBERS_PER_ADDRESS };
  const meeting = await runLimitedAttempt(database, [limit], () =>
    findMeetingByNumber(database, request.number),
  );
  if (!meeting) {
    throw new AppError('meeting_not_found', 'number matches no meeting');
  }
  assertNotEnded(meeting);
  if (user?.id !== meeting.hostId) {
    await assertPasscode(database, meeting, request, clientAddress);
  }
  return runInMeeting(meeting.id, (context) => issueJoinGrant(context, request, user));
}
