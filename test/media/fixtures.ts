import { test as base, expect } from '../browser/fixtures';
import { createAccount, scheduleMeeting } from '../support/scenarios';
import { measureMedia, observePeerConnections } from './mediaStats';

// Chromium's fake microphone beeps twice a second. Comfort noise stays far below this.
export const MIN_AUDIBLE_ENERGY = 0.001;

export const test = base.extend({
  openApp: ({ openApp }, use) =>
    use(async (options) => {
      const app = await openApp(options);
      await observePeerConnections(app.page);
      return app;
    }),
});

/** A live meeting whose host, Dr Chen Wei, is in the call through the app. */
export async function startHostCall({ openApp, server }, meetingFields = {}) {
  const account = await createAccount(server);
  const meeting = await scheduleMeeting(server, account, meetingFields);
  const host = await openApp({ account });
  await host.startCall();
  return { account, meeting, host };
}

export async function expectAudio(app) {
  await expect.poll(async () => (await measureMedia(app)).audioEnergy).toBeGreaterThan(MIN_AUDIBLE_ENERGY);
}

export async function expectSilence(app) {
  await expect.poll(async () => (await measureMedia(app, 3000)).audioEnergy).toBeLessThan(MIN_AUDIBLE_ENERGY);
}

export async function expectVideo(app) {
  await expect.poll(async () => (await measureMedia(app)).framesDecoded).toBeGreaterThan(2);
}

export { expect };
