import { drawCtSlice } from '../../dev/samples/ctSlice';
import {
  getSharedPage,
  getSharedScreen,
  getShareTab,
  pickFiles,
  readCenterColor,
  startScreenShare,
} from '../browser/sharing';
import { generatePdf } from '../support/files';
import { startLiveMeeting } from '../support/scenarios';
import { expect, startHostCall } from './fixtures';
import { readRtpStats } from './mediaStats';
import { test } from './networkFixtures';

const PRESENTER_NAME = 'Dr Chen Wei';

/** Resolves to the ID of the track, once new frames of the screen are being decoded. */
async function expectScreenFrames(viewer) {
  const video = getSharedScreen(viewer, PRESENTER_NAME).locator('video');
  await expect.poll(() => video.evaluate(({ videoWidth }) => videoWidth)).toBeGreaterThan(0);
  const trackId = await video.evaluate(({ srcObject }) => srcObject.getVideoTracks()[0].id);
  await expect.poll(() => countNewFrames(viewer, trackId)).toBeGreaterThan(0);
  return trackId;
}

async function countNewFrames({ page }, trackId) {
  const countFrames = async () =>
    (await readRtpStats(page)).find(({ trackIdentifier }) => trackIdentifier === trackId)?.framesDecoded ?? 0;
  const initialCount = await countFrames();
  await page.waitForTimeout(1500);
  return (await countFrames()) - initialCount;
}

async function sharePdfAndScreen({ openApp, server }) {
  const { meeting, host: presenter } = await startHostCall({ openApp, server });
  const viewer = await openApp();
  await viewer.joinCall(meeting);
  await pickFiles(presenter, 'document', await generatePdf());
  await getShareTab(presenter, 'Labs.pdf').waitFor();
  await startScreenShare(presenter);
  return { presenter, viewer, trackId: await expectScreenFrames(viewer) };
}

test('check 9: a viewer is switched from the screen to the PDF and back', async ({ openApp, server }) => {
  const { presenter, viewer, trackId } = await sharePdfAndScreen({ openApp, server });

  await getShareTab(presenter, 'Labs.pdf').click();
  await expect.poll(() => readCenterColor(viewer)).toBe('red');
  await expect.poll(() => countNewFrames(viewer, trackId)).toBe(0);

  await getShareTab(presenter, 'Screen').click();
  await expectScreenFrames(viewer);
});

test("a presenter's relaunch ends the screen and keeps the PDF", async ({ openApp, server }) => {
  const { presenter, viewer } = await sharePdfAndScreen({ openApp, server });

  await presenter.page.reload();
  await presenter.getButton('connection.returnAction').click();

  await expect(getSharedPage(viewer, 'Labs.pdf', 1, 3)).toBeVisible();
  await expect(presenter.page.getByRole('tab')).toHaveText([/Labs.pdf/]);
});

test('an upload resumes where it was when the phone changed networks', async ({
  openRemoteApp,
  network,
  server,
}) => {
  const { meeting } = await startLiveMeeting(server);
  const app = await openRemoteApp({ permissions: [] });
  await app.joinCall(meeting);
  const chunkOffsets = [];
  app.page.on('request', (request) => {
    if (request.method() === 'PATCH') {
      chunkOffsets.push(Number(request.headers()['upload-offset']));
    }
  });
  await network.setConditions({ uplink: { rateKbps: 1000 } });
  await pickFiles(app, 'library', await drawCtSlice(0, 3000));
  await app.page.getByText(/Uploading [6-9]\d%/).waitFor();
  const offsetRequest = app.page.waitForRequest((request) => request.method() === 'HEAD', {
    timeout: 60_000,
  });

  await network.changeAddress();

  await offsetRequest;
  await expect(getSharedPage(app, 'Photo', 1, 1)).toBeVisible();
  expect(chunkOffsets).toEqual(chunkOffsets.toSorted((first, second) => first - second));
});
