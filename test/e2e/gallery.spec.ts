import { VIEWPORTS } from '../browser/AppPage';
import { expect, test } from '../browser/fixtures';
import { continueDrag, dragAndDrop, getCenter, openLongPressMenu, startDrag } from '../browser/gestures';
import { createAccount, joinGuests, scheduleMeeting, startLiveMeeting } from '../support/scenarios';

const HOST = 'Dr Chen Wei';

function expectTiles(app, names) {
  return expect.poll(() => app.listTileNames()).toEqual(names);
}

async function pinTile(app, name) {
  await openLongPressMenu(app.getTile(name));
  await app.tapDialogButton('gallery.pin');
}

async function startEditing(app) {
  await app.tapToolbarButton('call.more');
  await app.getButton('layout.edit').click();
  await app.getText('layout.dragHint').waitFor();
}

async function getCellCenter(app, position) {
  const cell = app.page.getByRole('button', { name: new RegExp(`position ${position}$`) });
  await cell.hover();
  return getCenter(cell);
}

async function swipeToNextPage({ page }) {
  await page.getByRole('figure').first().hover();
  await dragAndDrop(page, { x: 360, y: 300 }, { x: 30, y: 300 });
}

test('check 6: Pin limit', async ({ openApp, server }) => {
  const { meeting, host } = await startLiveMeeting(server);
  await host.sendCommand('meeting.configure', { allowPinning: true });
  await joinGuests(server, meeting, 10);
  const guest = await openApp({ viewport: 'tablet' });
  await guest.joinCall(meeting);
  for (let index = 1; index <= 7; index += 1) {
    await pinTile(guest, `Guest ${index}`);
    await expect(guest.page.getByRole('img', { name: 'Pinned' })).toHaveCount(index);
  }
  await guest.page.getByRole('button', { name: 'Next page' }).click();
  await pinTile(guest, 'Guest 8');
  await expectTiles(guest, ['Dr Lin', 'Guest 9', 'Guest 10']);
  await pinTile(guest, 'Guest 9');
  await expectTiles(guest, [HOST, 'Dr Lin', 'Guest 10']);

  await pinTile(guest, 'Guest 10');

  await expect(guest.page.getByText('Up to 9', { exact: true })).toBeVisible();
  await expectTiles(guest, [HOST, 'Dr Lin', 'Guest 10']);
});

test('check 7: Deploy and release layout', async ({ openApp, server }) => {
  const account = await createAccount(server);
  const meeting = await scheduleMeeting(server, account);
  const [host, guest] = await Promise.all([openApp({ account }), openApp()]);
  await host.startCall();
  await joinGuests(server, meeting, 2);
  await guest.joinCall(meeting);
  await expectTiles(host, ['Guest 1', HOST, 'Guest 2', 'Dr Lin']);
  await startEditing(host);

  await dragAndDrop(host.page, await getCellCenter(host, 3), await getCellCenter(host, 1));
  await host.getButton('layout.deploy').click();

  await expectTiles(guest, ['Guest 2', 'Guest 1', HOST, 'Dr Lin']);
  await expectTiles(host, ['Guest 2', 'Guest 1', HOST, 'Dr Lin']);

  await host.tapToolbarButton('call.more');
  await host.getButton('hostControls.title').click();
  await host.getButton('layout.release').click();
  await host.getButton('common.close').click();

  await expectTiles(guest, [HOST, 'Dr Lin', 'Guest 1', 'Guest 2']);
  await expectTiles(host, ['Guest 1', HOST, 'Guest 2', 'Dr Lin']);
});

test('a tile held at the edge of the gallery moves to the next page', async ({ openApp, server }) => {
  const { meeting, host } = await startLiveMeeting(server);
  await host.sendCommand('meeting.configure', { allowOwnLayout: true });
  await joinGuests(server, meeting, 4);
  const guest = await openApp();
  await guest.joinCall(meeting);
  await startEditing(guest);

  await startDrag(guest.page, await getCellCenter(guest, 4), { x: 380, y: 600 });
  await guest.getText('gallery.page', { page: 2, pageCount: 2 }).waitFor();
  await continueDrag(guest.page, { x: 200, y: 280 });
  await guest.page.mouse.up();
  await guest.getButton('common.done').click();

  await expectTiles(guest, ['Guest 2', 'Guest 4']);
});

test('the gallery stays on its page through rotation, departures and arrivals', async ({
  openApp,
  server,
}) => {
  const { meeting } = await startLiveMeeting(server);
  const guests = await joinGuests(server, meeting, 7);
  const viewer = await openApp();
  await viewer.joinCall(meeting);
  await swipeToNextPage(viewer);
  await viewer.getTile('Guest 3').waitFor();
  await swipeToNextPage(viewer);
  await viewer.getTile('Guest 7').waitFor();

  await viewer.page.setViewportSize(VIEWPORTS.landscapePhone);
  await expect.poll(() => viewer.getTile('Guest 7').boundingBox()).toMatchObject({ x: 6, width: 832 });

  await guests[6].sendCommand('meeting.leave', {});
  await viewer.page.getByRole('button', { name: 'Page 2 of 2' }).waitFor();
  await joinGuests(server, meeting, 1);
  await viewer.page.getByRole('button', { name: 'Page 2 of 3' }).waitFor();
  await expect(viewer.getTile('Guest 3').locator('video')).toBeInViewport({ ratio: 0.99 });
});

test('on a tablet, a tap on the gallery closes More', async ({ openApp, server }) => {
  const { meeting } = await startLiveMeeting(server);
  const app = await openApp({ viewport: 'tablet' });
  await app.joinCall(meeting);
  await app.tapToolbarButton('call.more');
  const panel = app.page.getByRole('region', { name: 'More' });
  await panel.waitFor();

  await app.page.mouse.click(100, 300);

  await expect(panel).toBeHidden();
});
