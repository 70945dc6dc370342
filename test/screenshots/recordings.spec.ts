import { startRecording, stopRecording, waitForRecording } from '../support/recordings';
import { createAccount, joinAsHost, scheduleMeeting } from '../support/scenarios';
import { advanceTime, MINUTE_MS } from '../support/time';
import { captureScreen, expect, test } from './fixtures';
import { SAMPLE_DATA, scheduleSampleMeeting, startSampleMeeting } from './sampleData';

test.afterEach(({ server }) => {
  Object.assign(server.services.recordingComposer, { isPaused: false, error: undefined });
});

async function addRecording(server, { account, host }, status) {
  Object.assign(server.services.recordingComposer, {
    isPaused: status === 'processing',
    error: status === 'failed' ? new Error('Simulated failure') : undefined,
  });
  await startRecording(host);
  await advanceTime(server, 12.4 * MINUTE_MS);
  await stopRecording(host);
  await waitForRecording(server, account, status);
}

function getFirstCard(app) {
  return app.page
    .getByRole('group')
    .filter({ has: app.getText('recordings.ready') })
    .first();
}

test('Recordings in every status', async ({ openApp, server, language }) => {
  const scenario = await startSampleMeeting(server, language, { title: SAMPLE_DATA[language].longestTitle });
  const { account } = scenario;
  const app = await openApp({ account });
  await app.getTab('recordings.title').click();
  await expect(app.getText('recordings.empty')).toBeVisible();
  await captureScreen(app, 'recordings-empty');

  await app.getTab('home.tab').click();
  for (const status of ['ready', 'failed', 'processing']) {
    await addRecording(server, scenario, status);
  }
  const fields = { title: SAMPLE_DATA[language].titles[1], autoRecord: true };
  await joinAsHost(server, account, await scheduleMeeting(server, account, fields));
  await app.getTab('recordings.title').click();
  await expect(app.page.getByText('50%')).toBeVisible();
  await captureScreen(app, 'recordings');
  await getFirstCard(app).getByRole('button').last().click();
  await captureScreen(app, 'recordings-menu');
  await app.tapDialogButton('common.delete');
  await captureScreen(app, 'recordings-delete');
});

test('Recordings while loading, failing and offline', async ({ openApp, server, language }) => {
  const app = await openApp({ account: await createAccount(server, SAMPLE_DATA[language].host) });
  const heldRoutes = [];
  await app.page.route('**/recordings', (route) => heldRoutes.push(route));
  await app.getTab('recordings.title').click();
  await captureScreen(app, 'recordings-loading');
  await heldRoutes[0].abort();
  await expect(app.getText('common.loadFailed')).toBeVisible();
  await captureScreen(app, 'recordings-error');
  await app.page.context().setOffline(true);
  await captureScreen(app, 'recordings-offline');
});

test('the player', async ({ openApp, server, language }) => {
  const scenario = await startSampleMeeting(server, language);
  await addRecording(server, scenario, 'ready');
  const app = await openApp({ account: scenario.account });
  const playButton = getFirstCard(app).getByRole('button').first();
  await app.getTab('recordings.title').click();
  await app.page.route('**/video.mp4?*', (route) => route.abort());
  await playButton.click();
  await expect(app.getText('recordings.playbackFailed')).toBeVisible();
  await captureScreen(app, 'recording-player-error');

  await app.page.unrouteAll();
  await app.getButton('common.retry').click();
  await captureScreen(app, 'recording-player', {
    enterState: () => app.page.locator('video').evaluate((video) => video.pause()),
  });

  await app.page.route('**/video.mp4?*', () => {});
  await app.getButton('recordings.share').click();
  await captureScreen(app, 'recording-player-download');
});

test('recording a call', async ({ openApp, server, language }) => {
  const { account } = await scheduleSampleMeeting(server, language, { autoRecord: true });
  const app = await openApp({ account });
  await app.getButton('meetings.start').click();
  await expect(app.getText('recordings.autoNotice')).toBeVisible();
  await captureScreen(app, 'recording-prejoin');

  await app.getButton('join.enter').click();
  await app.tapToolbarButton('call.more');
  await app.getButton('hostControls.title').click();
  await expect(app.getText('recordings.notice')).toBeHidden();
  await captureScreen(app, 'recording-controls');
  await app.getButton('recordings.stop').click();
  await captureScreen(app, 'recording-stop');

  server.services.recordingComposer.error = new Error('Simulated failure');
  await app.getButton('recordings.stop').last().click();
  await expect(app.getText('recordings.failureTitle')).toBeVisible();
  await captureScreen(app, 'recording-failed');
});
