import { getCenter, openLongPressMenu, startDrag } from '../browser/gestures';
import { joinGuests } from '../support/scenarios';
import { captureScreen, expect, test } from './fixtures';
import { joinSampleGuests, SAMPLE_DATA, scheduleSampleMeeting, startSampleMeeting } from './sampleData';

test("a host's pins, spotlight and edit-layout mode", async ({ openApp, server, language }) => {
  const { otherNames } = SAMPLE_DATA[language];
  const { account, meeting } = await scheduleSampleMeeting(server, language);
  const app = await openApp({ account });
  await app.startCall();
  await joinSampleGuests(server, language, meeting, 0, 11);
  await app.tapToolbarButton('call.more');
  await app.getButton('hostControls.title').click();
  await app.getSwitch('hostControls.allowPinning').click();
  await app.getButton('common.close').click();

  await openLongPressMenu(app.getTile(otherNames[2]));
  await captureScreen(app, 'tile-menu');
  await app.tapDialogButton('gallery.pin');
  for (const name of [otherNames[2], otherNames[0]]) {
    await openLongPressMenu(app.getTile(name));
    await app.tapDialogButton('gallery.spotlight');
    await app.getTile(name).getByLabel(app.translate('gallery.spotlighted')).waitFor();
  }
  await captureScreen(app, 'gallery-spotlight');

  await app.tapToolbarButton('call.more');
  await app.getButton('gallery.speakerView').click();
  await captureScreen(app, 'speaker-view-spotlight');

  await app.tapToolbarButton('call.more');
  await app.getButton('layout.edit').click();
  await captureScreen(app, 'layout-dragging', {
    async enterState() {
      const tiles = app.page.getByRole('figure', { includeHidden: true });
      await startDrag(app.page, await getCenter(tiles.nth(3)), await getCenter(tiles.first()));
    },
    exitState: () => app.page.mouse.up(),
  });
  await captureScreen(app, 'layout-editor');

  await app.getButton('layout.deploy').click();
  await app.tapToolbarButton('call.more');
  await app.getButton('hostControls.title').click();
  await app.getText('layout.deployed').waitFor({ state: 'hidden' });
  await captureScreen(app, 'layout-deployed', {
    enterState: () =>
      app.getButton('layout.release').evaluate((row) => row.scrollIntoView({ block: 'center' })),
  });
});

test("a guest's own order, and 100 participants", async ({ openApp, server, language }) => {
  const { guestName, otherNames } = SAMPLE_DATA[language];
  const { meeting, host } = await startSampleMeeting(server, language);
  await host.sendCommand('meeting.configure', { allowOwnLayout: true });
  await joinSampleGuests(server, language, meeting, 0, 11);
  await joinGuests(server, meeting, 87);
  const app = await openApp();
  await app.joinCall(meeting, guestName);
  await expect(app.getText('gallery.page', { page: 1, pageCount: 25 })).toBeVisible();
  await captureScreen(app, 'gallery-100');

  await app.tapToolbarButton('call.more');
  await app.getButton('layout.edit').click();
  await app.getButton('layout.position', { name: otherNames[0], position: 3 }).click();
  await captureScreen(app, 'layout-selected');

  await app.getButton('common.done').click();
  await app.tapToolbarButton('call.more');
  await captureScreen(app, 'layout-own-order');
});
