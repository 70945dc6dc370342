import { isPresent, type CommandPayloads } from '@xinglin/protocol';
import { insertAuditEntry } from '../audit/queries';
import { listParticipantsByIdentity } from '../participants/queries';
import type { CommandContext } from '../realtime/context';
import { endParticipation } from './departure';
import { assertJoinable } from './joinRules';
import { startMeeting } from './meetingStatus';
import { changeParticipant } from './roster';

/** One installation has one tile. An account may have several, but only on devices that are connected. */
async function replaceEarlierParticipations(context: CommandContext): Promise<void> {
  const { transaction, actor } = context;
  for (const earlier of await listParticipantsByIdentity(transaction, actor)) {
    const isSameInstallation =
      actor.installationId !== null && earlier.installationId === actor.installationId;
    const canReturn = isPresent(earlier) || earlier.departureReason === 'timeout';
    if (canReturn && (isSameInstallation || earlier.connectionId === null)) {
      await endParticipation(context, earlier, 'replaced');
    }
  }
}

export async function joinMeeting(
  context: CommandContext,
  { audioMuted, videoOn }: CommandPayloads['meeting.join'],
): Promise<void> {
  const { transaction, meeting, actor, now } = context;
  if (actor.state !== 'prejoin') {
    return;
  }
  await replaceEarlierParticipations(context);
  await assertJoinable(context, actor);
  if (actor.role === 'host') {
    await startMeeting(context);
  }
  const mustWait = actor.role === 'guest' && (meeting.waitingRoom || meeting.status !== 'live');
  await changeParticipant(context, actor, {
    state: mustWait ? 'waiting' : 'admitted',
    firstAdmittedAt: mustWait ? null : now,
    joinedAt: now,
    audioMuted,
    videoOn,
  });
  await insertAuditEntry(transaction, { action: 'participant.joined', meeting, actor });
  if (!mustWait) {
    await insertAuditEntry(transaction, { action: 'participant.admitted', meeting, target: actor });
  }
}
