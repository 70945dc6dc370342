import { joinAsGuest } from '../support/scenarios';
import { captureScreen, expect, test } from './fixtures';
import { joinSampleGuests, SAMPLE_DATA, scheduleSampleMeeting, startSampleMeeting } from './sampleData';

test('galleries of 1, 2, 3, 5 and 12, and speaker view', async ({ openApp, server, language }) => {
  const { account, meeting } = await scheduleSampleMeeting(server, language);
  const app = await openApp({ account });
  await app.startCall();
  let guestCount = 0;
  for (const tileCount of [1, 2, 3, 5, 12]) {
    await joinSampleGuests(server, language, meeting, guestCount, tileCount - 1);
    guestCount = tileCount - 1;
    await expect(app.page.getByRole('figure')).toHaveCount(Math.min(tileCount, 4));
    await captureScreen(app, `gallery-${tileCount}`);
  }
  await app.tapToolbarButton('call.more');
  await captureScreen(app, 'call-more');
  await app.getButton('gallery.speakerView').click();
  await captureScreen(app, 'speaker-view');
  await app.getButton('call.leave').click();
  await captureScreen(app, 'call-leave');
});

test('the longest names and title, and meeting details', async ({ openApp, server, language }) => {
  const { longestName, longestTitle } = SAMPLE_DATA[language];
  const { meeting } = await startSampleMeeting(server, language, { title: longestTitle });
  await joinAsGuest(server, meeting, { name: longestName }, { audioMuted: true, videoOn: false });
  const app = await openApp();
  await app.joinCall(meeting, longestName);
  await expect(app.page.getByRole('figure')).toHaveCount(3);
  await captureScreen(app, 'call-longest-text');
  await app.page.getByRole('button', { name: app.translate('call.details') }).click();
  await captureScreen(app, 'call-details');
});
