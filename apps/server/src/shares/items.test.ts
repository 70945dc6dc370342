import { randomUUID } from 'node:crypto';
import { selectActiveShareItem, selectScreenPresenterId } from '@xinglin/protocol';
import { describe, expect, it } from 'vitest';
import { moveToBreakoutRooms } from '../../../../test/support/breakouts';
import { generatePhoto, uploadFile } from '../../../../test/support/files';
import { flushEvents, joinAsGuest } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { shareSmallPhotos, startPresentation } from '../../../../test/support/shares';

const server = await setUpServer();
const viewport = { x: 0.25, y: 0.5, width: 0.25, height: 0.125, rotation: 90 };

async function addFileKeepingActiveItem(presenter) {
  const itemId = randomUUID();
  const fileId = await uploadFile(server, presenter, await generatePhoto());
  await presenter.sendCommand('share.addFile', { itemId, fileId, roomId: null, keepsActiveItem: true });
  return itemId;
}

describe('items', () => {
  it('makes photos that are added together one item with pages', async () => {
    const { viewer } = await startPresentation(server);

    expect(viewer.state.share.items).toMatchObject([{ fileKind: 'image', pageCount: 2, pageIndex: 0 }]);
  });

  it('switches the active item within the same share', async () => {
    const { presenter, viewer, itemId, shareId } = await startPresentation(server);
    await presenter.sendCommand('share.addScreen', {});

    await presenter.sendCommand('share.activate', { itemId });

    await flushEvents(viewer);
    expect(viewer.state.share).toMatchObject({ id: shareId, activeItemId: itemId });
  });

  it('activates the existing screen item instead of adding a second', async () => {
    const { presenter, itemId } = await startPresentation(server);
    await presenter.sendCommand('share.addScreen', {});
    await presenter.sendCommand('share.activate', { itemId });

    await presenter.sendCommand('share.addScreen', {});

    expect(presenter.state.share.items).toHaveLength(2);
    expect(selectScreenPresenterId(presenter.state)).toBe(presenter.id);
  });

  it('refuses a sixth item and leaves the share untouched', async () => {
    const { presenter } = await startPresentation(server);
    await Promise.all([2, 3, 4, 5].map(() => shareSmallPhotos(server, presenter)));
    const { share } = presenter.state;

    await expect(shareSmallPhotos(server, presenter)).rejects.toMatchObject({
      code: 'share_item_limit_exceeded',
    });

    expect(presenter.state.share).toBe(share);
  });

  it('adds a file without activating it when keepsActiveItem is set', async () => {
    const { presenter, itemId } = await startPresentation(server);

    await addFileKeepingActiveItem(presenter);

    expect(presenter.state.share).toMatchObject({ activeItemId: itemId, items: [{ id: itemId }, {}] });
  });

  it('activates the first item of a share although keepsActiveItem is set', async () => {
    const { presenter, shareId } = await startPresentation(server);
    await presenter.sendCommand('share.stop', { shareId });

    const itemId = await addFileKeepingActiveItem(presenter);

    expect(presenter.state.share.activeItemId).toBe(itemId);
  });

  it('ignores a repeated share.addFile', async () => {
    const { presenter, itemId } = await startPresentation(server);

    await presenter.sendCommand('share.addFile', {
      itemId,
      fileId: presenter.state.uploadedFiles[0].id,
      roomId: null,
    });

    expect(selectActiveShareItem(presenter.state).pageCount).toBe(2);
  });

  it("refuses another participant's file", async () => {
    const { presenter, viewer } = await startPresentation(server);
    const fileId = await uploadFile(server, viewer, await generatePhoto());

    const command = presenter.sendCommand('share.addFile', { itemId: randomUUID(), fileId, roomId: null });

    await expect(command).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses a file that was picked for a room which the sender has left', async () => {
    const { host, viewer } = await startPresentation(server);
    const fileId = await uploadFile(server, viewer, await generatePhoto());
    await moveToBreakoutRooms(host, [[viewer]]);

    const command = viewer.sendCommand('share.addFile', { itemId: randomUUID(), fileId, roomId: null });

    await expect(command).rejects.toMatchObject({ code: 'share_room_changed' });
  });

  it('shows another file rather than the screen when the active item is removed', async () => {
    const { presenter, itemId } = await startPresentation(server);
    await presenter.sendCommand('share.addScreen', {});

    await presenter.sendCommand('share.removeItem', { itemId: await shareSmallPhotos(server, presenter) });

    expect(presenter.state.share.activeItemId).toBe(itemId);
  });

  it('ends the share when its last item is removed', async () => {
    const { presenter, itemId } = await startPresentation(server);

    await presenter.sendCommand('share.removeItem', { itemId });

    expect(presenter.state.share).toBeNull();
  });

  it.each(['share.activate', 'share.removeItem', 'share.setPage', 'share.setViewport', 'share.moveViewport'])(
    'refuses %s from anyone but the presenter',
    async (name) => {
      const { host, itemId } = await startPresentation(server);

      const message = host.sendCommand(name, { itemId, pageIndex: 0, viewport });

      await expect(message).rejects.toMatchObject({ code: 'forbidden' });
    },
  );
});

describe('pages and viewports', () => {
  it('keeps the page and viewport of a tab while another is shown', async () => {
    const { presenter, itemId } = await startPresentation(server);
    await presenter.sendCommand('share.setPage', { itemId, pageIndex: 1 });
    await presenter.sendCommand('share.setViewport', { itemId, pageIndex: 1, viewport });

    await presenter.sendCommand('share.addScreen', {});
    await presenter.sendCommand('share.activate', { itemId });

    expect(selectActiveShareItem(presenter.state)).toMatchObject({ pageIndex: 1, viewport });
  });

  it('gives a late joiner the current page, region and strokes', async () => {
    const { meeting, presenter, itemId } = await startPresentation(server);
    const page = { itemId, pageIndex: 1 };
    await presenter.sendCommand('share.setPage', page);
    await presenter.sendCommand('share.setViewport', { ...page, viewport });
    await presenter.sendCommand('stroke.add', { ...page, id: randomUUID(), points: [[0.3, 0.6]] });

    const { state } = await joinAsGuest(server, meeting);

    expect(selectActiveShareItem(state)).toMatchObject({ pageIndex: 1, viewport });
    expect(state.strokes).toEqual([presenter.state.strokes[0]]);
  });

  it('relays a moving viewport to the room', async () => {
    const { presenter, viewer, itemId } = await startPresentation(server);
    const signal = new Promise((resolve) => viewer.socket.once('share.viewportMoved', resolve));

    await presenter.sendRequest('share.moveViewport', { itemId, pageIndex: 0, viewport });

    expect(await signal).toEqual({ itemId, pageIndex: 0, viewport });
  });

  it('refuses a page past the last', async () => {
    const { presenter, itemId } = await startPresentation(server);

    const command = presenter.sendCommand('share.setPage', { itemId, pageIndex: 2 });

    await expect(command).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it.each([{ width: 0 }, { x: -1 }, { rotation: 45 }, { y: null }])(
    'refuses a viewport with %o',
    async (fields) => {
      const { presenter, itemId } = await startPresentation(server);

      const command = presenter.sendCommand('share.setViewport', {
        itemId,
        pageIndex: 0,
        viewport: { ...viewport, ...fields },
      });

      await expect(command).rejects.toMatchObject({ code: 'invalid_request' });
    },
  );
});
