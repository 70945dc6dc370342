import {
  AppError,
  isModerator,
  type PageReference,
  type ShareItem,
  type ShareSession,
} from '@xinglin/protocol';
import type { ParticipantRecord } from '../participants/queries';
import type { CommandContext, MeetingContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { findShare } from './queries';

export function findRoomShare(
  { transaction, meeting }: MeetingContext,
  roomId: string | null,
): Promise<ShareSession | undefined> {
  return findShare(transaction, { meetingId: meeting.id, roomId });
}

/** The share of the actor's room. */
export async function getShare({ transaction, actor }: CommandContext): Promise<ShareSession> {
  const share = await findShare(transaction, actor);
  if (!share) {
    throw new AppError('share_item_not_found', `Nothing is shared in room ${actor.roomId}`);
  }
  return share;
}

export function assertPresenter(share: ShareSession | null, { id }: { id: string }): void {
  if (share?.presenterId !== id) {
    throw new AppError('forbidden', `Participant ${id} is not the presenter`);
  }
}

export function assertPresenterOrModerator(share: ShareSession, actor: ParticipantRecord): void {
  if (!isModerator(actor)) {
    assertPresenter(share, actor);
  }
}

/** The share that the actor presents. */
export async function getOwnShare(context: CommandContext): Promise<ShareSession> {
  const share = await getShare(context);
  assertPresenter(share, context.actor);
  return share;
}

export function getItem(share: ShareSession, itemId: string): ShareItem {
  const item = share.items.find(({ id }) => id === itemId);
  if (!item) {
    throw new AppError('share_item_not_found', `Share ${share.id} has no item ${itemId}`);
  }
  return item;
}

export function assertPageExists(share: ShareSession, { itemId, pageIndex }: PageReference): void {
  const item = getItem(share, itemId);
  if (item.kind !== 'file' || pageIndex >= item.pageCount) {
    throw new AppError('invalid_request', `Item ${itemId} has no page with pageIndex ${pageIndex}`);
  }
}

export async function runShareHooks(context: MeetingContext, roomId: string | null): Promise<void> {
  for (const feature of context.features) {
    await feature.onShareChanged?.(context, roomId);
  }
}

export async function publishShare(context: MeetingContext, roomId: string | null): Promise<void> {
  const share = (await findRoomShare(context, roomId)) ?? null;
  await enqueueEvent(context, { roomId }, 'share.active', { share });
  await runShareHooks(context, roomId);
}
