import {
  AppError,
  TAKE_OVER_TIMEOUT_MS,
  type CommandPayloads,
  type ShareSession,
  type TakeOverOutcome,
} from '@xinglin/protocol';
import { enqueueJob } from '../jobs/job';
import { getParticipant, type ParticipantRecord } from '../participants/queries';
import type { CommandContext, MeetingContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { deleteShare, type RoomReference } from './queries';
import { assertPresenterOrModerator, findRoomShare, getShare, publishShare } from './service';
import { findTakeOverRequest, updateTakeOverRequest } from './takeOverQueries';

declare module '../jobs/job' {
  interface JobPayloads {
    expire_take_over: RoomReference;
  }
}

interface OpenTakeOver {
  share: ShareSession;
  roomId: string | null;
  requesterId: string;
  isExpired: boolean;
}

async function findTakeOver(context: MeetingContext, roomId: string | null): Promise<OpenTakeOver | null> {
  const share = await findRoomShare(context, roomId);
  const request = share && (await findTakeOverRequest(context.transaction, share.id));
  return request
    ? {
        share,
        roomId,
        requesterId: request.requesterId,
        isExpired: new Date(request.expiresAt) <= context.now,
      }
    : null;
}

async function closeTakeOver(
  context: MeetingContext,
  { share, roomId, requesterId }: OpenTakeOver,
  outcome: TakeOverOutcome,
): Promise<void> {
  await updateTakeOverRequest(context.transaction, share.id, null);
  await enqueueEvent(context, { roomId }, 'share.takeOverClosed', { requesterId, outcome });
}

/** By default an open take-over request counts as approved, since its sender may share now. */
export async function endShare(
  context: MeetingContext,
  shareId: string,
  roomId: string | null,
  takeOverOutcome: TakeOverOutcome = 'approved',
): Promise<void> {
  const takeOver = await findTakeOver(context, roomId);
  await deleteShare(context.transaction, shareId);
  await publishShare(context, roomId);
  if (takeOver) {
    await closeTakeOver(context, takeOver, takeOverOutcome);
  }
}

/** Returns the actor's own share, if any. Ends a disconnected presenter's, and throws for a connected one's. */
export async function claimPresenterRole(context: CommandContext): Promise<ShareSession | undefined> {
  const { transaction, meeting, actor } = context;
  const share = await findRoomShare(context, actor.roomId);
  if (!share || share.presenterId === actor.id) {
    return share;
  }
  if ((await getParticipant(transaction, meeting.id, share.presenterId)).connectionId) {
    throw new AppError('share_in_progress', `Participant ${share.presenterId} is presenting`);
  }
  await endShare(context, share.id, actor.roomId, 'cancelled');
  return undefined;
}

export async function stopShare(
  context: CommandContext,
  { shareId }: CommandPayloads['share.stop'],
): Promise<void> {
  const share = await findRoomShare(context, context.actor.roomId);
  if (share?.id === shareId) {
    assertPresenterOrModerator(share, context.actor);
    await endShare(context, shareId, context.actor.roomId);
  }
}

export async function expireTakeOver(context: MeetingContext, roomId: string | null): Promise<void> {
  const takeOver = await findTakeOver(context, roomId);
  if (takeOver?.isExpired) {
    await closeTakeOver(context, takeOver, 'expired');
  }
}

export async function requestTakeOver(context: CommandContext): Promise<void> {
  const { transaction, now } = context;
  const { id: requesterId, meetingId, roomId } = context.actor;
  const share = await getShare(context);
  if (share.presenterId === requesterId) {
    throw new AppError('invalid_request', `Participant ${requesterId} is the presenter already`);
  }
  await expireTakeOver(context, roomId);
  const openRequest = await findTakeOverRequest(transaction, share.id);
  if (openRequest?.requesterId === requesterId) {
    return;
  }
  if (openRequest) {
    throw new AppError('take_over_pending', `Participant ${openRequest.requesterId} has an open request`);
  }
  const expiresAt = new Date(now.getTime() + TAKE_OVER_TIMEOUT_MS);
  const request = { requesterId, expiresAt: expiresAt.toISOString() };
  await updateTakeOverRequest(transaction, share.id, request);
  await enqueueEvent(context, { roomId }, 'share.takeOverRequested', request);
  await enqueueJob(transaction, 'expire_take_over', { meetingId, roomId }, { runAt: expiresAt });
}

export async function answerTakeOver(
  context: CommandContext,
  { requesterId, approved }: CommandPayloads['share.answerTakeOver'],
): Promise<void> {
  const takeOver = await findTakeOver(context, context.actor.roomId);
  if (takeOver?.requesterId !== requesterId || takeOver.isExpired) {
    throw new AppError('take_over_expired', `Participant ${requesterId} has no open request`);
  }
  assertPresenterOrModerator(takeOver.share, context.actor);
  if (approved) {
    await endShare(context, takeOver.share.id, takeOver.roomId);
  } else {
    await closeTakeOver(context, takeOver, 'declined');
  }
}

async function withdrawTakeOver(
  context: MeetingContext,
  requesterId: string,
  roomId: string | null,
): Promise<void> {
  const takeOver = await findTakeOver(context, roomId);
  if (takeOver?.requesterId === requesterId) {
    await closeTakeOver(context, takeOver, 'cancelled');
  }
}

export function cancelTakeOver(context: CommandContext): Promise<void> {
  return withdrawTakeOver(context, context.actor.id, context.actor.roomId);
}

export async function handleRoomLeft(
  context: MeetingContext,
  participant: ParticipantRecord,
  roomId: string | null,
): Promise<void> {
  const share = await findRoomShare(context, roomId);
  if (share?.presenterId === participant.id) {
    await endShare(context, share.id, roomId);
  } else if (share) {
    await withdrawTakeOver(context, participant.id, roomId);
  }
}
