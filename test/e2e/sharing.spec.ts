import { selectActiveShareItem } from '@xinglin/protocol';
import { expect, test } from '../browser/fixtures';
import {
  dragAcross,
  getAuthorLabel,
  getSharedContent,
  getSharedPage,
  getSharedScreen,
  getShareTab,
  pickFiles,
  readCenterColor,
  startScreenShare,
} from '../browser/sharing';
import { generatePdf, generatePhoto, shareFiles } from '../support/files';
import { startLiveMeeting } from '../support/scenarios';

async function joinLiveMeeting({ openApp, server }) {
  const { meeting, host } = await startLiveMeeting(server);
  const app = await openApp();
  await app.joinCall(meeting, 'Dr Lin');
  return { app, host, meeting };
}

/** Moves two fingers apart about the centre of the locator. */
async function pinchOpen(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let distance = 30; distance <= 150; distance += 10) {
    const touchPoints = [-1, 1].map((side) => ({ x: x + width / 2 + side * distance, y: y + height / 2 }));
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('check 9: viewers see the PDF when its tab is tapped, without the share stopping', async ({
  openApp,
  server,
}) => {
  const { app: presenter, host, meeting } = await joinLiveMeeting({ openApp, server });
  const viewer = await openApp({ viewport: 'landscapeTablet' });
  await viewer.joinCall(meeting, 'Dr Zhao');
  await pickFiles(presenter, 'document', await generatePdf({ name: '化验单.pdf' }));
  await getShareTab(presenter, '化验单.pdf').waitFor();
  await startScreenShare(presenter);
  await getSharedScreen(viewer, 'Dr Lin').waitFor();

  await getShareTab(presenter, '化验单.pdf').click();

  await expect(getSharedPage(viewer, '化验单.pdf', 1, 3)).toBeVisible();
  await expect.poll(() => readCenterColor(viewer)).toBe('red');
  const shareIds = host.events
    .filter(({ name }) => name === 'share.active')
    .map(({ payload }) => payload.share?.id);
  expect([...new Set(shareIds)]).toEqual([host.state.share.id]);
});

test("the presenter's swipe, pinch and drawing reach the room", async ({ openApp, server }) => {
  const { app, host } = await joinLiveMeeting({ openApp, server });
  const photo = await generatePhoto();
  await pickFiles(app, 'library', photo, photo);
  await getSharedPage(app, 'Photos', 1, 2).waitFor();
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);

  await dragAcross(getSharedPage(app, 'Photos', 1, 2), [
    [0.8, 0.5],
    [0.2, 0.5],
  ]);
  const page = getSharedPage(app, 'Photos', 2, 2);
  await page.waitFor();
  await app.getButton('share.draw').click();
  await pinchOpen(page);
  await expect.poll(() => selectActiveShareItem(host.state).viewport.width).toBeLessThan(0.5);
  await dragAcross(page, [
    [0.45, 0.45],
    [0.55, 0.55],
  ]);

  await expect.poll(() => host.state.strokes).toMatchObject([{ authorName: 'Dr Lin', pageIndex: 1 }]);
  expect(host.state.strokes[0].points[0]).toEqual([expect.closeTo(0.45), expect.closeTo(0.45)]);
  await expect(getAuthorLabel(app, 'Dr Lin')).toBeInViewport();
});

test("a viewer follows the presenter's region, looks alone and returns", async ({ openApp, server }) => {
  const { app, host } = await joinLiveMeeting({ openApp, server });
  const page = { itemId: await shareFiles(server, host, await generatePhoto()), pageIndex: 0 };
  const showRegion = (x, y) =>
    host.sendCommand('share.setViewport', {
      ...page,
      viewport: { x, y, width: 0.2, height: 0.2, rotation: 90 },
    });

  await showRegion(0.7, 0.1);
  await expect.poll(() => readCenterColor(app)).toBe('lime');

  await app.getButton('share.zoom').click();
  await showRegion(0.1, 0.7);
  await host.sendCommand('stroke.add', { ...page, id: crypto.randomUUID(), points: [[0, 0]] });
  await getAuthorLabel(app, 'Dr Chen Wei').waitFor({ state: 'attached' });
  expect(await readCenterColor(app)).toBe('lime');

  await app.getButton('share.backToPresenter').click();
  await expect.poll(() => readCenterColor(app)).toBe('blue');
});

test('a viewer reads ahead in the whole PDF', async ({ openApp, server }) => {
  const { app, host } = await joinLiveMeeting({ openApp, server });
  await shareFiles(server, host, await generatePdf({ pageColors: ['red', 'lime', 'lime', 'blue'] }));
  await app.getButton('share.readAll').click();

  await getSharedContent(app).frameLocator('iframe').getByText('Page 4 of 4').scrollIntoViewIfNeeded();

  await expect.poll(() => readCenterColor(app)).toBe('blue');
});

test('the reader says when a page has only its low-resolution image', async ({ openApp, server }) => {
  const { app, host } = await joinLiveMeeting({ openApp, server });
  await app.page.route('**/pages/*/detail', (route) => route.abort());
  await shareFiles(server, host, await generatePdf());

  await app.getButton('share.readAll').click();

  const reader = getSharedContent(app).frameLocator('iframe');
  await expect(reader.getByText('Page 1 of 3 · Low resolution. Tap to try again.')).toBeVisible();
});
