import { randomUUID } from 'node:crypto';
import { drawCtSlice } from '../../dev/samples/ctSlice';
import { drawEcg } from '../../dev/samples/ecg';
import { drawLabReport } from '../../dev/samples/labReport';
import {
  dragAcross,
  getSharedContent,
  getSharedPage,
  getShareTab,
  pickFiles,
  startScreenShare,
} from '../browser/sharing';
import { generatePdf, shareFiles } from '../support/files';
import { dropConnection } from '../support/time';
import { captureScreen, expect, test } from './fixtures';
import { joinSampleGuests, SAMPLE_DATA, startSampleMeeting } from './sampleData';

const TITLES = { en: { ecg: 'ECG', labs: 'Labs.pdf' }, zh: { ecg: '心电图', labs: '化验单.pdf' } };

function listCirclePoints(x, y, radiusX, radiusY = radiusX) {
  return Array.from({ length: 33 }, (_, step) => [
    x + radiusX * Math.cos(step / 5),
    y + radiusY * Math.sin(step / 5),
  ]);
}

async function joinSampleCall({ openApp, server, language }) {
  const { meeting, host } = await startSampleMeeting(server, language);
  const [colleague] = await joinSampleGuests(server, language, meeting, 0, 1);
  const app = await openApp();
  await app.joinCall(meeting, SAMPLE_DATA[language].guestName);
  return { app, host, colleague };
}

async function waitForDetail(app, ...page: [title: string, number: number, total: number]) {
  await getSharedPage(app, ...page).waitFor();
  await expect(app.getText('files.detailLoading')).toBeHidden();
}

test('presenting a screen, an ECG and a PDF', async ({ openApp, server, language }) => {
  const { app, host } = await joinSampleCall({ openApp, server, language });
  const { ecg, labs } = TITLES[language];
  await app.tapToolbarButton('share.title');
  await captureScreen(app, 'share-sheet');
  await app.getButton('share.screen').click();
  await captureScreen(app, 'share-own-screen');

  await pickFiles(app, 'library', await drawEcg(`${ecg}.jpg`));
  await waitForDetail(app, ecg, 1, 1);
  const points = listCirclePoints(0.6, 0.425, 0.03, 0.045);
  await host.sendCommand('stroke.add', {
    id: randomUUID(),
    itemId: host.state.share.activeItemId,
    pageIndex: 0,
    points,
  });
  await getSharedPage(app, ecg, 1, 1).dblclick({ position: { x: 250, y: 120 }, delay: 30, force: true });
  await captureScreen(app, 'share-presenter-zoomed');

  await pickFiles(app, 'document', await drawLabReport(labs, 24));
  await app.getButton('share.nextPage').click();
  await waitForDetail(app, labs, 2, 24);
  await captureScreen(app, 'share-presenter');
  await app.getButton('share.goToPage').click();
  await captureScreen(app, 'share-page-picker');
  await app.getButton('common.close').click();
  await app.tapToolbarButton('share.title');
  await captureScreen(app, 'share-sheet-items');
  await app.getButton('common.close').click();
  await getShareTab(app, ecg).click();
  await app.getButton('share.stop').click();
  await captureScreen(app, 'share-stop-dialog');
});

test('the confirmations before marks are erased', async ({ openApp, server, language }) => {
  const { app } = await joinSampleCall({ openApp, server, language });
  const { ecg } = TITLES[language];
  await pickFiles(app, 'library', await drawEcg(`${ecg}.jpg`));
  await waitForDetail(app, ecg, 1, 1);
  await app.getButton('share.draw').click();
  await dragAcross(getSharedPage(app, ecg, 1, 1), listCirclePoints(0.6, 0.425, 0.06));
  await app.getButton('share.clear').click();
  await captureScreen(app, 'share-clear-dialog');
  await app.tapDialogButton('common.cancel');
  await app.tapToolbarButton('share.title');
  await app.getButton('share.removeItem', { title: ecg }).click();
  await captureScreen(app, 'share-remove-dialog');
});

test('viewing, drawing and reading', async ({ openApp, server, language }) => {
  const { app, host } = await joinSampleCall({ openApp, server, language });
  await host.sendCommand('share.addScreen', {});
  await captureScreen(app, 'share-viewer-screen');

  const photos = app.translate('files.photoTitle', { count: 2 });
  const slice = { ...(await drawCtSlice(0)), name: '' };
  const itemId = await shareFiles(server, host, slice, slice);
  await host.sendCommand('stroke.add', {
    id: randomUUID(),
    itemId,
    pageIndex: 0,
    points: listCirclePoints(0.68, 0.47, 0.1, 0.14),
  });
  await waitForDetail(app, photos, 1, 2);
  await app.getButton('share.draw').click();
  await dragAcross(getSharedPage(app, photos, 1, 2), listCirclePoints(0.45, 0.38, 0.06));
  await captureScreen(app, 'share-drawing');
  await app.getButton('common.done').click();
  await app.getButton('share.zoom').click();
  await app.getButton('share.enterFullScreen').click();
  await captureScreen(app, 'share-viewer-zoomed-alone');
  await app.getButton('share.exitFullScreen').click();

  await shareFiles(server, host, await drawLabReport(TITLES[language].labs));
  await waitForDetail(app, TITLES[language].labs, 1, 3);
  await app.getButton('share.readAll').click();
  await getSharedContent(app).frameLocator('iframe').locator('img[src]').first().waitFor();
  await captureScreen(app, 'share-reader');
});

test('a page that is loading, and one that fails', async ({ openApp, server, language }) => {
  const { app, host } = await joinSampleCall({ openApp, server, language });
  const heldRoutes = [];
  await app.page.route('**/share-items/**', (route) => heldRoutes.push(route));
  await shareFiles(server, host, await drawLabReport(`${SAMPLE_DATA[language].longestTitle}.pdf`));
  await app.getText('files.pageLoading').waitFor();
  await captureScreen(app, 'share-page-loading');

  await app.page.route('**/share-items/**', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await app.getText('errors.network_unavailable').waitFor();
  await captureScreen(app, 'share-page-failed');
});

test('uploads in progress, refused and paused', async ({ openApp, server, language }) => {
  const { app } = await joinSampleCall({ openApp, server, language });
  const title = TITLES[language].labs;
  await pickFiles(app, 'document', await generatePdf({ name: title, userPassword: 'secret' }));
  await app.getText('errors.file_password_protected').waitFor();
  await captureScreen(app, 'share-upload-refused');
  await app.getButton('files.dismissUpload', { title }).click();

  let firstUrl;
  await app.page.route('**/uploads/*', async (route, request) => {
    firstUrl ??= request.url();
    if (request.url() === firstUrl) {
      await route.continue();
    }
  });
  await pickFiles(app, 'library', ...(await Promise.all([0, 1, 2].map((index) => drawCtSlice(index)))));
  await waitForDetail(app, app.translate('files.photoTitle', { count: 1 }), 1, 1);
  await captureScreen(app, 'share-uploading');
  await app.getButton('share.stop').click();
  await app.getText('files.paused').waitFor();
  await captureScreen(app, 'share-upload-paused');
});

test('taking over', async ({ openApp, server, language }) => {
  const { app, host, colleague } = await joinSampleCall({ openApp, server, language });
  await shareFiles(server, colleague, await drawLabReport(TITLES[language].labs));
  await app.tapToolbarButton('share.title');
  await captureScreen(app, 'share-take-over');
  await app.getButton('share.requestTakeOver').click();
  await captureScreen(app, 'share-take-over-waiting');
  await app.getButton('common.cancel').click();

  await dropConnection(server, colleague);
  await app.tapToolbarButton('share.title');
  await captureScreen(app, 'share-presenter-disconnected');
  await app.getButton('common.close').click();

  await startScreenShare(app);
  await app.getText('share.sharingScreen').waitFor();
  await host.sendCommand('share.requestTakeOver', {});
  await captureScreen(app, 'share-take-over-request');
});
