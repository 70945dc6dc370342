import { randomUUID } from 'node:crypto';
import {
  AppError,
  assertItemCapacity,
  MAX_PAGE_COUNT,
  type CommandPayloads,
  type FileKind,
  type PageReference,
  type PageViewport,
  type ShareItem,
  type ShareSession,
} from '@xinglin/protocol';
import { insertAuditEntry } from '../audit/queries';
import { enqueuePageRender, markFileShared } from '../files/queries';
import type { CommandContext } from '../realtime/context';
import { claimPresenterRole, endShare } from './presenters';
import {
  deleteItem,
  findSharedPage,
  hasItemFile,
  insertItem,
  insertItemPages,
  insertShare,
  updateActiveItem,
  updateItemPage,
  updatePageViewport,
} from './queries';
import { getItem, assertPageExists, getOwnShare, publishShare } from './service';

/** Adds the item to `share`, or to a new share, whose first item is active despite `keepsActiveItem`. */
async function createItem(
  { transaction, actor }: CommandContext,
  share: ShareSession | undefined,
  item: Pick<ShareItem, 'id' | 'kind'>,
  keepsActiveItem = false,
): Promise<void> {
  assertItemCapacity(share?.items.length ?? 0);
  const shareId = share?.id ?? (await insertShare(transaction, actor, item.id));
  if (!(await insertItem(transaction, shareId, item))) {
    throw new AppError('invalid_request', `itemId ${item.id} is in use`);
  }
  if (!keepsActiveItem) {
    await updateActiveItem(transaction, shareId, item.id);
  }
}

export async function addScreen(context: CommandContext): Promise<void> {
  const share = await claimPresenterRole(context);
  const screenItem = share?.items.find(({ kind }) => kind === 'screen');
  if (share && screenItem) {
    await updateActiveItem(context.transaction, share.id, screenItem.id);
  } else {
    await createItem(context, share, { id: randomUUID(), kind: 'screen' });
  }
  await publishShare(context, context.actor.roomId);
}

function getNextPhotoIndex(item: ShareItem, fileKind: FileKind): number {
  if (item.kind !== 'file' || item.fileKind !== 'image' || fileKind !== 'image') {
    throw new AppError('invalid_request', `A file of kind ${fileKind} cannot be added to item ${item.id}`);
  }
  if (item.pageCount >= MAX_PAGE_COUNT) {
    throw new AppError('file_page_limit_exceeded', `Item ${item.id} has ${item.pageCount} pages`);
  }
  return item.pageCount;
}

/** Sending the same command again changes nothing, so a client may repeat it after a lost acknowledgement. */
export async function addFile(
  context: CommandContext,
  { itemId, fileId, roomId, keepsActiveItem }: CommandPayloads['share.addFile'],
): Promise<void> {
  const { transaction, meeting, actor } = context;
  if (roomId !== actor.roomId) {
    throw new AppError('share_room_changed', `roomId is ${roomId}; the sender is in room ${actor.roomId}`);
  }
  const file = await markFileShared(transaction, fileId, actor.id);
  if (!file) {
    throw new AppError('not_found', `Participant ${actor.id} has no ready file ${fileId}`);
  }
  if (await hasItemFile(transaction, itemId, fileId)) {
    return;
  }
  const share = await claimPresenterRole(context);
  const item = share?.items.find(({ id }) => id === itemId);
  if (!item) {
    await createItem(context, share, { id: itemId, kind: 'file' }, keepsActiveItem);
  }
  const pageIndex = item ? getNextPhotoIndex(item, file.kind) : 0;
  await insertItemPages(transaction, { itemId, pageIndex }, fileId);
  await enqueuePageRender(transaction, { meetingId: meeting.id, fileId, pageIndex: 0 }, 'detail');
  await insertAuditEntry(transaction, { action: 'file.shared', meeting, actor, target: { id: fileId } });
  await publishShare(context, roomId);
}

export async function activateItem(context: CommandContext, { itemId }: { itemId: string }): Promise<void> {
  const share = await getOwnShare(context);
  await updateActiveItem(context.transaction, share.id, getItem(share, itemId).id);
  await publishShare(context, context.actor.roomId);
}

export async function removeItem(context: CommandContext, { itemId }: { itemId: string }): Promise<void> {
  const { transaction, actor } = context;
  const share = await getOwnShare(context);
  const removedItem = getItem(share, itemId);
  const otherItems = share.items.filter((item) => item !== removedItem);
  // A file is preferred, so that the screen appears unasked only when nothing else is left.
  const nextItem = otherItems.findLast(({ kind }) => kind === 'file') ?? otherItems[0];
  if (!nextItem) {
    await endShare(context, share.id, actor.roomId);
    return;
  }
  if (share.activeItemId === itemId) {
    await updateActiveItem(transaction, share.id, nextItem.id);
  }
  await deleteItem(transaction, itemId);
  await publishShare(context, actor.roomId);
}

export async function setPage(context: CommandContext, page: PageReference): Promise<void> {
  const { transaction, actor } = context;
  assertPageExists(await getOwnShare(context), page);
  await updateItemPage(transaction, page);
  const filePage = await findSharedPage(transaction, actor, page);
  if (filePage) {
    await enqueuePageRender(transaction, filePage, 'detail');
  }
  await publishShare(context, actor.roomId);
}

export async function setViewport(context: CommandContext, pageViewport: PageViewport): Promise<void> {
  assertPageExists(await getOwnShare(context), pageViewport);
  await updatePageViewport(context.transaction, pageViewport);
  await publishShare(context, context.actor.roomId);
}
