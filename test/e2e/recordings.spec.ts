import { expect, test } from '../browser/fixtures';
import { recordMeeting, waitForRecording } from '../support/recordings';
import { createAccount, scheduleMeeting } from '../support/scenarios';

test('check 5: Auto-record', async ({ openApp, server }) => {
  const composer = server.services.recordingComposer;
  const account = await createAccount(server);
  await scheduleMeeting(server, account, { autoRecord: true });
  const host = await openApp({ account });

  await host.startCall();
  await expect(host.getText('recordings.indicator')).toBeVisible();
  await waitForRecording(server, account, 'recording');

  composer.isPaused = true;
  await host.getButton('call.leave').click();
  await host.tapDialogButton('call.endMeeting');
  await host.getTab('recordings.title').click();
  await expect(host.getText('recordings.processing')).toBeVisible();

  composer.isPaused = false;
  await expect(host.getText('recordings.ready')).toBeVisible();
});

test('a host plays, shares and deletes a recording', async ({ openApp, server }) => {
  const { account } = await recordMeeting(server);
  const host = await openApp({ account });
  await host.getTab('recordings.title').click();

  await host.page.getByRole('button', { name: 'Play Stroke consultation' }).click();
  await expect
    .poll(() => host.page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);

  const downloadStarted = host.page.waitForEvent('download');
  await host.getButton('recordings.share').click();
  expect((await downloadStarted).suggestedFilename()).toMatch(/^Stroke consultation [\d-]+ [\d.]+mp4$/);

  await host.getButton('common.back').click();
  await host.page.getByRole('button', { name: 'Actions for recording' }).click();
  await host.tapDialogButton('common.delete');
  await host.getText('recordings.deleteTitle').waitFor();
  await host.tapDialogButton('common.delete');
  await expect(host.getText('recordings.empty')).toBeVisible();
});
