import { waitUntil } from '../support/time';
import { captureScreen, expect, test } from './fixtures';
import { SAMPLE_DATA, scheduleSampleMeeting, startSampleMeeting } from './sampleData';

test('Home, Settings and Join as a guest', async ({ openApp, language }) => {
  const app = await openApp();
  await expect(app.getButton('join.title')).toBeVisible();
  await captureScreen(app, 'home-guest');
  await app.getButton('account.settings').click();
  await captureScreen(app, 'settings-guest');
  await app.getButton('common.back').click();
  await app.getButton('join.title').click();
  await captureScreen(app, 'join');
  await app.getButton('common.back').click();
  await app.submitJoinForm('1234567890', SAMPLE_DATA[language].guestName);
  await expect(app.getText('errors.meeting_not_found')).toBeVisible();
  await captureScreen(app, 'join-not-found');
  await app.page.context().setOffline(true);
  await captureScreen(app, 'join-offline', {
    async enterState() {
      await app.getField('join.number').clear();
      await app.getField('join.number').fill('1234567890');
      await expect(app.getButton('common.retry')).toBeHidden();
      await app.getButton('join.submit').click();
    },
  });
});

test('Pre-join and Waiting', async ({ openApp, server, language }) => {
  const { meeting } = await scheduleSampleMeeting(server, language);
  const app = await openApp();
  await app.submitJoinForm(meeting.number, SAMPLE_DATA[language].guestName);
  await expect(app.getButton('join.enter')).toBeVisible();
  await captureScreen(app, 'prejoin');
  await app.getButton('join.enter').click();
  await expect(app.getText('join.hostAbsent')).toBeVisible();
  await captureScreen(app, 'waiting');
});

test('permission denied, then the meeting ends', async ({ openApp, server, language }) => {
  const { meeting, host } = await startSampleMeeting(server, language);
  const app = await openApp({ permissions: [] });
  await app.submitJoinForm(meeting.number, SAMPLE_DATA[language].guestName);
  await expect(app.getText('devices.bothDenied')).toBeVisible();
  await captureScreen(app, 'prejoin-permission-denied');
  await app.getButton('join.enter').click();
  await captureScreen(app, 'call-permission-denied');
  await app.tapToolbarButton('share.title');
  await app.getButton('files.camera').click();
  await expect(app.getText('files.cameraDeniedTitle')).toBeVisible();
  await captureScreen(app, 'share-camera-denied');
  await host.sendCommand('meeting.end', {});
  await captureScreen(app, 'home-meeting-ended');
});

test('admission denied', async ({ openApp, server, language }) => {
  const { longestName, longestTitle } = SAMPLE_DATA[language];
  const { meeting, host } = await startSampleMeeting(server, language, {
    waitingRoom: true,
    title: longestTitle,
  });
  const app = await openApp();
  await app.requestToJoin(meeting, longestName);
  await waitUntil(() => host.state.participants.length === 2);
  await captureScreen(app, 'waiting-longest-text');
  await host.sendCommand('participant.deny', { participantId: host.state.participants[1].id });
  await expect(app.getText('errors.participant_denied')).toBeVisible();
  await captureScreen(app, 'home-denied');
});

test('the leave prompt of a guest, who is then removed', async ({ openApp, server, language }) => {
  const { meeting, host } = await startSampleMeeting(server, language);
  const app = await openApp();
  await app.joinCall(meeting, SAMPLE_DATA[language].guestName);
  await app.getButton('call.leave').click();
  await captureScreen(app, 'call-leave-guest');
  await app.tapDialogButton('common.cancel');
  await host.sendCommand('participant.remove', { participantId: host.state.participants[1].id });
  await expect(app.getText('errors.participant_removed')).toBeVisible();
  await captureScreen(app, 'home-removed');
});
