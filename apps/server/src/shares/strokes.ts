import {
  AppError,
  getAuthorColor,
  MAX_STROKE_COUNT,
  type CommandPayloads,
  type PageReference,
} from '@xinglin/protocol';
import type { CommandContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { assertPresenterOrModerator, assertPageExists, getShare, runShareHooks } from './service';
import { deleteLatestStroke, deletePageStrokes, insertStroke, listStrokes } from './strokeQueries';

export async function addStroke(
  context: CommandContext,
  input: CommandPayloads['stroke.add'],
): Promise<void> {
  const { transaction, actor } = context;
  const share = await getShare(context);
  assertPageExists(share, input);
  const strokes = await listStrokes(transaction, share.id);
  if (strokes.length >= MAX_STROKE_COUNT) {
    throw new AppError('stroke_limit_exceeded', `A share holds at most ${MAX_STROKE_COUNT} strokes`);
  }
  const color = getAuthorColor(strokes, actor.id);
  const stroke = { ...input, color, authorId: actor.id, authorName: actor.displayName };
  if (await insertStroke(transaction, stroke)) {
    await enqueueEvent(context, { roomId: actor.roomId }, 'stroke.added', stroke);
    await runShareHooks(context, actor.roomId);
  }
}

async function publishRemoval(context: CommandContext, strokes: { id: string }[]): Promise<void> {
  const { roomId } = context.actor;
  if (strokes.length > 0) {
    await enqueueEvent(context, { roomId }, 'stroke.removed', { strokeIds: strokes.map(({ id }) => id) });
    await runShareHooks(context, roomId);
  }
}

export async function undoStroke(context: CommandContext, page: PageReference): Promise<void> {
  assertPageExists(await getShare(context), page);
  await publishRemoval(context, await deleteLatestStroke(context.transaction, page, context.actor.id));
}

export async function clearStrokes(context: CommandContext, page: PageReference): Promise<void> {
  const share = await getShare(context);
  assertPresenterOrModerator(share, context.actor);
  assertPageExists(share, page);
  await publishRemoval(context, await deletePageStrokes(context.transaction, page));
}
