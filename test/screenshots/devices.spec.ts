import sharp from 'sharp';
import { BACKGROUND_DRAWINGS } from '../../dev/backgroundDrawings';
import { getBackgroundOption, uploadBackground } from '../browser/backgrounds';
import { captureScreen, expect, test } from './fixtures';
import { SAMPLE_DATA, startSampleMeeting } from './sampleData';

function createSamplePhoto() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">${BACKGROUND_DRAWINGS.lake}</svg>`;
  return sharp(Buffer.from(svg)).modulate({ hue: 170 }).png().toBuffer();
}

test('backgrounds and the speaker test on Pre-join', async ({ openApp, server, language }) => {
  const { meeting } = await startSampleMeeting(server, language);
  const app = await openApp();
  await app.submitJoinForm(meeting.number, SAMPLE_DATA[language].guestName);
  await getBackgroundOption(app, 'backgrounds.office').click();
  await captureScreen(app, 'prejoin-background');
  await getBackgroundOption(app, 'backgrounds.blur').click();
  await captureScreen(app, 'prejoin-blur-speaker-test', {
    async enterState() {
      await app.getButton('devices.testSpeaker').click();
      await expect(app.getButton('devices.testingSpeaker')).toBeVisible();
    },
    exitState: () => app.getButton('devices.testSpeaker').waitFor(),
  });
  await app.getButton('devices.switchCamera').click();
  await app.getSwitch('devices.originalAudio').click();
  await captureScreen(app, 'prejoin-rear-camera');
  await app.getButton('devices.turnCameraOff').click();
  await captureScreen(app, 'prejoin-camera-off');
});

test('an own background in Settings', async ({ openApp }) => {
  const app = await openApp();
  await app.getButton('account.settings').click();
  await uploadBackground(app, await createSamplePhoto());
  await expect(app.getButton('backgrounds.remove')).toBeVisible();
  await captureScreen(app, 'settings-background');
  await app.getButton('backgrounds.remove').click();
  await captureScreen(app, 'settings-background-remove');
});

test('the audio output, a phone call and the background in a call', async ({ openApp, server, language }) => {
  const { meeting } = await startSampleMeeting(server, language);
  const app = await openApp();
  await app.joinCall(meeting, SAMPLE_DATA[language].guestName);
  await app.getButton('devices.currentAudioRoute', { route: app.translate('devices.speaker') }).click();
  await captureScreen(app, 'call-audio-output');
  await app.tapDialogButton('devices.bluetooth');
  await app.page.evaluate(() => dispatchEvent(new Event('phonecallstart')));
  await expect(app.getText('devices.interrupted')).toBeVisible();
  await captureScreen(app, 'call-interrupted');
  await app.page.evaluate(() => dispatchEvent(new Event('phonecallend')));
  await app.tapToolbarButton('call.more');
  await app.getButton('backgrounds.title').click();
  await getBackgroundOption(app, 'backgrounds.grove').click();
  await captureScreen(app, 'call-background');

  await uploadBackground(app, await createSamplePhoto());
  await expect(app.getButton('backgrounds.remove')).toBeVisible();
  // The image's file is lost, so choosing it again fails.
  await app.page.evaluate(() => localStorage.clear());
  await captureScreen(app, 'call-background-failed', {
    async enterState() {
      await getBackgroundOption(app, 'backgrounds.upload', { number: 1 }).click();
      await expect(app.getText('backgrounds.failed')).toBeVisible();
    },
  });
});
