import { randomUUID } from 'node:crypto';
import { MAX_STROKE_COUNT, selectVisibleStrokes } from '@xinglin/protocol';
import { expect, it } from 'vitest';
import { moveToBreakoutRooms } from '../../../../test/support/breakouts';
import { setUpServer } from '../../../../test/support/setUpServer';
import { startPresentation } from '../../../../test/support/shares';
import { insertStroke } from './strokeQueries';

const server = await setUpServer();
const points = [[0.1, 0.2]];

async function drawStroke(author, itemId, pageIndex = 0) {
  const id = randomUUID();
  await author.sendCommand('stroke.add', { id, itemId, pageIndex, points });
  return id;
}

function listStrokeIds({ state }) {
  return state.strokes.map(({ id }) => id);
}

it('gives each author one colour and their name', async () => {
  const { presenter, viewer, itemId } = await startPresentation(server);

  for (const author of [viewer, presenter, viewer]) {
    await drawStroke(author, itemId);
  }

  expect(viewer.state.strokes).toMatchObject([
    { authorName: 'Guest 2', color: '#2563EB' },
    { authorName: 'Guest 1', color: '#C026D3' },
    { authorName: 'Guest 2', color: '#2563EB' },
  ]);
});

it('keeps a stroke with its page', async () => {
  const { presenter, viewer, itemId } = await startPresentation(server);
  await drawStroke(viewer, itemId, 0);
  const secondPageStrokeId = await drawStroke(viewer, itemId, 1);

  await presenter.sendCommand('share.setPage', { itemId, pageIndex: 1 });

  expect(selectVisibleStrokes(presenter.state)).toMatchObject([{ id: secondPageStrokeId }]);
});

it("undoes only the sender's latest stroke", async () => {
  const { presenter, viewer, itemId } = await startPresentation(server);
  const firstId = await drawStroke(viewer, itemId);
  await drawStroke(viewer, itemId);
  const presenterStrokeId = await drawStroke(presenter, itemId);

  await viewer.sendCommand('stroke.undo', { itemId, pageIndex: 0 });

  expect(listStrokeIds(viewer)).toEqual([firstId, presenterStrokeId]);
});

it.each(['presenter', 'host'])('lets the %s clear one page', async (role) => {
  const { [role]: sender, viewer, itemId } = await startPresentation(server);
  await drawStroke(viewer, itemId, 0);
  const secondPageStrokeId = await drawStroke(viewer, itemId, 1);

  await sender.sendCommand('stroke.clear', { itemId, pageIndex: 0 });

  expect(listStrokeIds(sender)).toEqual([secondPageStrokeId]);
});

it('does not let a viewer clear a page', async () => {
  const { viewer, itemId } = await startPresentation(server);

  await expect(viewer.sendCommand('stroke.clear', { itemId, pageIndex: 0 })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('refuses a stroke from another room', async () => {
  const { host, viewer, itemId } = await startPresentation(server);
  await moveToBreakoutRooms(host, [[viewer]]);

  await expect(drawStroke(viewer, itemId)).rejects.toMatchObject({ code: 'share_item_not_found' });
});

it('removes the strokes of a removed item', async () => {
  const { presenter, itemId } = await startPresentation(server);
  await drawStroke(presenter, itemId);
  await presenter.sendCommand('share.addScreen', {});

  await presenter.sendCommand('share.removeItem', { itemId });

  expect(presenter.state.strokes).toEqual([]);
});

it('refuses a stroke past the limit', async () => {
  const { viewer, itemId } = await startPresentation(server);
  const stroke = { itemId, pageIndex: 0, authorId: viewer.id, color: '#2563EB', points };
  await Promise.all(
    Array.from({ length: MAX_STROKE_COUNT }, () =>
      insertStroke(server.database, { ...stroke, id: randomUUID() }),
    ),
  );

  await expect(drawStroke(viewer, itemId)).rejects.toMatchObject({ code: 'stroke_limit_exceeded' });
});
