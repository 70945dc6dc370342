import { ClientNetwork } from '../../dev/network/ClientNetwork';
import { AppPage, type AppOptions } from '../browser/AppPage';
import { getLaunchOptions } from '../browser/chromium';
import { test as base, expect, expectAudio, expectVideo, startHostCall } from './fixtures';
import { observePeerConnections } from './mediaStats';

interface NetworkFixtures {
  network: ClientNetwork;
  /** Launches the app behind `network`. */
  openRemoteApp: (options?: Partial<AppOptions>) => Promise<AppPage>;
  /** A call between Dr Chen Wei on the server's network and Dr Lin behind `network`. */
  remoteCall: { host: AppPage; guest: AppPage };
}

export const test = base.extend<NetworkFixtures>({
  network: async ({ server: _server }, use) => {
    const network = await ClientNetwork.create();
    await use(network);
    await network.destroy();
  },

  openRemoteApp: async ({ network, server }, use) => {
    const browser = await network.launchBrowser(getLaunchOptions());
    const defaults = { serverUrl: server.url, previewUrl: server.options.previewUrl, usesFakeMedia: false };
    const apps: AppPage[] = [];
    await use(async (options) => {
      const app = await AppPage.launch(browser, { ...defaults, ...options });
      await observePeerConnections(app.page);
      apps.push(app);
      return app;
    });
    expect(apps.flatMap((app) => app.uncaughtErrors)).toEqual([]);
  },

  remoteCall: async ({ openApp, openRemoteApp, server }, use) => {
    const [{ meeting, host }, guest] = await Promise.all([
      startHostCall({ openApp, server }),
      openRemoteApp(),
    ]);
    await guest.joinCall(meeting);
    await Promise.all([expectVideo(host), expectVideo(guest)]);
    await use({ host, guest });
  },
});

export async function expectAudioAndVideo(...apps: AppPage[]) {
  // The first check can be satisfied by media that was buffered before a fault.
  await Promise.all(apps.map(expectVideo));
  await Promise.all(apps.flatMap((app) => [expectAudio(app), expectVideo(app)]));
}
