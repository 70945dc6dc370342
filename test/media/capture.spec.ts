import { execFileSync } from 'node:child_process';
import { chromium } from '@playwright/test';
import { AppPage } from '../browser/AppPage';
import { createRedImage, readCornerColor, uploadBackground } from '../browser/backgrounds';
import { getLaunchOptions } from '../browser/chromium';
import { expect, expectVideo, startHostCall, test } from './fixtures';

const TONE_FREQUENCY_HZ = 100;
/** About -34 dBFS. */
const TONE_AMPLITUDE = 0.02;

/** A browser of its own, because a browser's echo canceller removes whatever any of its pages plays. */
function launchBrowserWithTone() {
  const tonePath = test.info().outputPath('tone.wav');
  const source = `aevalsrc=${TONE_AMPLITUDE}*sin(2*PI*${TONE_FREQUENCY_HZ}*t):s=48000:d=20`;
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, tonePath]);
  const options = getLaunchOptions();
  return chromium.launch({
    ...options,
    args: [...options.args, `--use-file-for-fake-audio-capture=${tonePath}`],
  });
}

/** The median level of the tone in the received audio, over the last 3 of 6 seconds, in dB. */
function measureToneLevel({ page }: AppPage) {
  return page.evaluate(async (frequencyHz) => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 16384, smoothingTimeConstant: 0 });
    for (const { track } of window.peerConnections.flatMap((connection) => connection.getReceivers())) {
      if (track.kind === 'audio') {
        context.createMediaStreamSource(new MediaStream([track])).connect(analyser);
      }
    }
    const spectrum = new Float32Array(analyser.frequencyBinCount);
    const binIndex = Math.round((frequencyHz * analyser.fftSize) / context.sampleRate);
    const levels = [];
    while (levels.length < 30) {
      await new Promise((resolve) => setTimeout(resolve, 200));
      analyser.getFloatFrequencyData(spectrum);
      levels.push(spectrum[binIndex]);
    }
    await context.close();
    return levels.slice(15).sort((first, second) => first - second)[7];
  }, TONE_FREQUENCY_HZ);
}

test('a quiet 100 Hz tone arrives at least 10 dB stronger with original audio', async ({
  openApp,
  server,
}) => {
  const { meeting, host } = await startHostCall({ openApp, server });
  await host.tapToolbarButton('devices.mute');
  await host.tapToolbarButton('devices.turnCameraOff');
  const browser = await launchBrowserWithTone();
  try {
    const guest = await AppPage.launch(browser, {
      serverUrl: server.url,
      previewUrl: server.options.previewUrl,
      usesFakeMedia: false,
      permissions: ['microphone'],
    });
    await guest.joinCall(meeting);
    await guest.tapToolbarButton('call.more');
    const processedLevel = await measureToneLevel(host);
    // Silence measures -Infinity, which any level would exceed.
    expect(processedLevel).toBeGreaterThan(-Infinity);

    await guest.getSwitch('devices.originalAudio').click();

    await expect.poll(() => measureToneLevel(host)).toBeGreaterThan(processedLevel + 10);
  } finally {
    await browser.close();
  }
});

test('the host receives the guest’s virtual background', async ({ openApp, server }) => {
  const { meeting, host } = await startHostCall({ openApp, server });
  const guest = await openApp();
  await guest.submitJoinForm(meeting.number);
  await uploadBackground(guest, await createRedImage());
  await guest.getButton('backgrounds.remove').waitFor();

  await guest.getButton('join.enter').click();

  await expectVideo(host);
  await expect.poll(() => readCornerColor(host.getTile('Dr Lin').locator('video'))).toBe('red');
});
