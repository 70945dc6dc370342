import {
  createRedImage,
  getBackgroundOption,
  readCornerColor,
  uploadBackground,
} from '../browser/backgrounds';
import { expect, test } from '../browser/fixtures';
import { startLiveMeeting } from '../support/scenarios';

test('a background chosen in Settings shows on Pre-join and in the call', async ({ openApp, server }) => {
  const { meeting } = await startLiveMeeting(server);
  const app = await openApp();
  await app.getButton('account.settings').click();
  await getBackgroundOption(app, 'backgrounds.mint').click();
  await app.getButton('common.back').click();

  await app.submitJoinForm(meeting.number);
  await expect.poll(() => readCornerColor(app.page.locator('video'))).toBe('green');

  await app.getButton('join.enter').click();
  await expect.poll(() => readCornerColor(app.getTile('Dr Lin').locator('video'))).toBe('green');
});

test('an image added during the call replaces the room until it is removed', async ({ openApp, server }) => {
  const { meeting } = await startLiveMeeting(server);
  const app = await openApp();
  await app.joinCall(meeting);
  await app.tapToolbarButton('call.more');
  await app.getButton('backgrounds.title').click();
  const ownVideo = app.page.locator('[aria-label="Dr Lin"] video');

  await uploadBackground(app, await createRedImage());
  await expect.poll(() => readCornerColor(ownVideo)).toBe('red');

  await app.getButton('backgrounds.remove').click();
  await app.tapDialogButton('backgrounds.confirmRemove');
  await expect.poll(() => readCornerColor(ownVideo)).toBe('neutral');
});

test('a damaged image is refused', async ({ openApp }) => {
  const app = await openApp();
  await app.getButton('account.settings').click();

  await uploadBackground(app, Buffer.from('not an image'));

  await expect(app.getText('backgrounds.unreadable')).toBeVisible();
});
