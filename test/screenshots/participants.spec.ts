import { joinAsGuest } from '../support/scenarios';
import { dropConnection } from '../support/time';
import { captureScreen, expect, test } from './fixtures';
import { joinSampleGuests, SAMPLE_DATA, scheduleSampleMeeting, startSampleMeeting } from './sampleData';

test('Participants, for the host', async ({ openApp, server, language }) => {
  const { otherNames, longestName } = SAMPLE_DATA[language];
  const { account, meeting } = await scheduleSampleMeeting(server, language, { waitingRoom: true });
  const app = await openApp({ account });
  await app.startCall();

  const reconnecting = await joinAsGuest(server, meeting, { name: longestName });
  await expect(app.getText('participants.arrival', { name: longestName })).toBeVisible();
  await captureScreen(app, 'arrival');

  const [speaker, cohost] = await joinSampleGuests(server, language, meeting, 0, 3);
  await expect(app.getText('participants.arrivals', { count: 4 })).toBeVisible();
  await captureScreen(app, 'arrivals');

  await app.getButton('participants.view').click();
  await app.getButton('participants.admitAll').click();
  await app.getButton('participants.manage', { name: otherNames[1] }).click();
  await app.tapDialogButton('participants.makeCohost');
  await speaker.sendCommand('participant.raiseHand', {});
  await cohost.sendCommand('participant.raiseHand', {});
  await dropConnection(server, reconnecting);
  const [, sleeping] = await joinSampleGuests(server, language, meeting, 3, 5);
  await dropConnection(server, sleeping);
  await expect(app.getText('participants.waitingSection', { count: 2 })).toBeVisible();
  await expect(app.getText('participants.raisedHand', { name: otherNames[1] })).toBeHidden();
  await captureScreen(app, 'participants');

  await app.getButton('participants.manage', { name: otherNames[0] }).click();
  await captureScreen(app, 'participant-menu');
  await app.tapDialogButton('participants.remove');
  await captureScreen(app, 'participant-remove');
  await app.tapDialogButton('common.cancel');

  await app.getField('participants.search').fill('Qian');
  await captureScreen(app, 'participants-no-match');
  await app.getField('participants.search').clear();
  await app.getButton('participants.muteAll').click();
  await captureScreen(app, 'mute-all');
});

test('Host Controls', async ({ openApp, server, language }) => {
  const { account } = await scheduleSampleMeeting(server, language, { waitingRoom: true });
  const app = await openApp({ account });
  await app.startCall();

  await app.tapToolbarButton('call.more');
  await captureScreen(app, 'more-host');
  await app.getButton('hostControls.title').click();
  await captureScreen(app, 'host-controls');
  await app.getSwitch('hostControls.waitingRoom').click();
  await captureScreen(app, 'waiting-room-off');
});

test('Participants and reactions, for a guest', async ({ openApp, server, language }) => {
  const { meeting, host } = await startSampleMeeting(server, language);
  const [first, second] = await joinSampleGuests(server, language, meeting, 0, 2);
  const app = await openApp();
  await app.joinCall(meeting, SAMPLE_DATA[language].guestName);
  await first.sendCommand('participant.raiseHand', {});
  await second.sendCommand('participant.raiseHand', {});

  await app.tapToolbarButton('reactions.toolbarLabel');
  await host.sendCommand('reaction.set', { emoji: '👍' });
  await first.sendCommand('reaction.set', { emoji: '👏' });
  await captureScreen(app, 'reactions');

  await app.getButton('reactions.raiseHand').click();
  await app.tapToolbarButton('participants.toolbarLabel');
  await captureScreen(app, 'participants-guest');
});

test('Invitation page', async ({ openApp, server }) => {
  const app = await openApp();

  await app.page.goto(`${server.url}/join/12345678901`);
  await captureScreen(app, 'invitation-page');
  await app.page.goto(`${server.url}/join/1234`);
  await captureScreen(app, 'invitation-page-incomplete');
});

test('Invitation page in WeChat', async ({ browser, server, language }) => {
  const page = await browser.newPage({ userAgent: 'Mozilla/5.0 MicroMessenger/8.0.50', locale: language });

  await page.goto(`${server.url}/join/12345678901`);
  await captureScreen({ page }, 'invitation-page-wechat');
  await page.close();
});
