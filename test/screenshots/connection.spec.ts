import { advanceClock } from '../browser/advanceClock';
import { joinAsGuest } from '../support/scenarios';
import { captureScreen, expect, test } from './fixtures';
import { SAMPLE_DATA, startSampleMeeting } from './sampleData';

async function joinSampleCall({ openApp, server, language }) {
  const { meeting } = await startSampleMeeting(server, language);
  const { guestName, otherNames } = SAMPLE_DATA[language];
  const guests = await Promise.all(
    otherNames.slice(0, 2).map((name) => joinAsGuest(server, meeting, { name })),
  );
  const app = await openApp();
  await app.joinCall(meeting, guestName);
  return { app, guests };
}

function simulateHealth({ page }, health) {
  return page.evaluate((changes) => window.simulateMediaHealth(changes), health);
}

test('degraded links and audio-only mode', async ({ openApp, server, language }) => {
  const { app, guests } = await joinSampleCall({ openApp, server, language });

  await simulateHealth(app, { quality: 'poor', pausedCameraIds: guests.map(({ id }) => id) });
  await captureScreen(app, 'connection-video-paused');
  await simulateHealth(app, { quality: 'poor', isOwnCameraPaused: true });
  await captureScreen(app, 'connection-own-video-paused');
  await simulateHealth(app, { quality: 'unavailable' });
  await captureScreen(app, 'connection-media-unavailable');
  await simulateHealth(app, {});
  await app.tapToolbarButton('call.more');
  await app.getSwitch('connection.audioOnly').click();
  await app.getButton('common.close').click();
  await captureScreen(app, 'connection-audio-only');
});

test("other participants' links", async ({ openApp, server, language }) => {
  const { app, guests } = await joinSampleCall({ openApp, server, language });
  const timer = setInterval(
    () => guests[0].socket.emit('connection.heartbeat', { linkStatus: 'weak' }),
    1000,
  );
  guests[1].disconnect();
  await simulateHealth(app, { quality: 'weak' });

  await expect(app.getText('connection.weak')).toHaveCount(2);
  await captureScreen(app, 'connection-tiles');
  await app.tapToolbarButton('call.more');
  await app.getButton('gallery.speakerView').click();
  await captureScreen(app, 'connection-filmstrip');
  clearInterval(timer);
});

test('reconnecting, disconnected and the return after a restart', async ({ openApp, server, language }) => {
  const { app } = await joinSampleCall({ openApp, server, language });

  await server.stop();
  await app.getText('connection.reconnecting').waitFor();
  await captureScreen(app, 'connection-reconnecting');
  await advanceClock(app, 60_000);
  await app.getText('connection.disconnected').waitFor();
  await captureScreen(app, 'connection-disconnected');
  await server.start();
  await app.page.reload();
  await app.getButton('connection.returnAction').waitFor();
  await captureScreen(app, 'home-return-to-meeting');
});
