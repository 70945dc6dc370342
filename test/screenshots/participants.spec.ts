import { captureScreen, expect, test } from './fixtures';
import { joinSampleGuests, scheduleSampleMeeting } from './sampleData';

test('Participants with people waiting', async ({ openApp, server, language }) => {
  const { account, meeting } = await scheduleSampleMeeting(server, language, { waitingRoom: true });
  const app = await openApp({ account });
  await app.startCall();
  await joinSampleGuests(server, language, meeting, 0, 3);
  await app.tapToolbarButton('participants.toolbarLabel');
  await app.getButton('participants.admitAll').click();
  await joinSampleGuests(server, language, meeting, 3, 5);
  await expect(app.getText('participants.waitingSection', { count: 2 })).toBeVisible();
  await captureScreen(app, 'participants');
});
