import { AppError, type CommandPayloads } from '@xinglin/protocol';
import { insertAuditEntry } from '../audit/queries';
import { admitParticipants } from '../lifecycle/admission';
import { endParticipation } from '../lifecycle/departure';
import { changeParticipant, getAdmittedParticipant } from '../lifecycle/roster';
import { assertAccess } from '../realtime/access';
import type { CommandContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { getParticipant, listParticipants, type ParticipantRecord } from './queries';

interface Target {
  participantId: string;
}

function assertNotHost(participant: ParticipantRecord): void {
  if (participant.role === 'host') {
    throw new AppError(
      'forbidden',
      `Participant ${participant.id} is the host and cannot be removed or demoted`,
    );
  }
}

/** IDs that are no longer waiting are skipped, because another moderator may have acted first. */
export async function admitWaitingParticipants(
  context: CommandContext,
  { participantIds }: CommandPayloads['participant.admit'],
): Promise<void> {
  const waiting = await listParticipants(context.transaction, context.meeting.id, ['waiting']);
  await admitParticipants(
    context,
    waiting.filter(({ id }) => participantIds.includes(id)),
  );
}

export async function denyParticipant(context: CommandContext, { participantId }: Target): Promise<void> {
  const participant = await getParticipant(context.transaction, context.meeting.id, participantId, 'waiting');
  await endParticipation(context, participant, 'denied');
}

export async function removeParticipant(context: CommandContext, { participantId }: Target): Promise<void> {
  const participant = await getAdmittedParticipant(context, participantId);
  assertNotHost(participant);
  await endParticipation(context, participant, 'removed');
}

export async function setRole(
  context: CommandContext,
  { participantId, role }: CommandPayloads['participant.setRole'],
): Promise<void> {
  const { transaction, meeting, actor } = context;
  const target = await getAdmittedParticipant(context, participantId);
  assertNotHost(target);
  if (target.role === role) {
    return;
  }
  await changeParticipant(context, target, { role });
  const action = role === 'cohost' ? 'participant.promoted' : 'participant.demoted';
  await insertAuditEntry(transaction, { action, meeting, actor, target });
}

export async function setDevices(
  context: CommandContext,
  { audioMuted, videoOn }: CommandPayloads['participant.setDevices'],
): Promise<void> {
  await changeParticipant(context, context.actor, { audioMuted, videoOn });
}

export async function allowPinning(
  context: CommandContext,
  { participantId, canPin }: CommandPayloads['participant.allowPinning'],
): Promise<void> {
  await changeParticipant(context, await getAdmittedParticipant(context, participantId), { canPin });
}

/** A muted participant is told too, because a microphone that a cellular call paused resumes after that call. */
async function applyModeratorMute(context: CommandContext, participant: ParticipantRecord): Promise<void> {
  // This comes first, or the client would see a mute that it did not ask for and report its microphone as on.
  await enqueueEvent(context, { participantIds: [participant.id] }, 'participant.muted', {
    moderatorName: context.actor.displayName,
  });
  if (!participant.audioMuted) {
    await changeParticipant(context, participant, { audioMuted: true });
  }
}

export async function muteParticipant(context: CommandContext, { participantId }: Target): Promise<void> {
  await applyModeratorMute(context, await getAdmittedParticipant(context, participantId));
}

/** Mutes everyone else in the actor's room. */
export async function muteRoom(context: CommandContext): Promise<void> {
  const { transaction, meeting, actor } = context;
  for (const participant of await listParticipants(transaction, meeting.id, ['admitted'])) {
    if (participant.roomId === actor.roomId && participant.id !== actor.id) {
      await applyModeratorMute(context, participant);
    }
  }
}

export async function raiseHand(context: CommandContext): Promise<void> {
  await changeParticipant(context, context.actor, {
    handRaisedAt: context.actor.handRaisedAt ?? context.now,
  });
}

export async function lowerHand(context: CommandContext, { participantId }: Target): Promise<void> {
  if (participantId !== context.actor.id) {
    assertAccess(context.actor, 'moderator');
  }
  await changeParticipant(context, await getAdmittedParticipant(context, participantId), {
    handRaisedAt: null,
  });
}
