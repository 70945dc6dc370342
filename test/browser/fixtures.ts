import { test as base, expect } from '@playwright/test';
import { JanusProcess } from '../../dev/janus/JanusProcess';
import { TestServer } from '../support/TestServer';
import { AppPage, type AppOptions } from './AppPage';
import { servePreview } from './servePreview';

interface WorkerFixtures {
  usesJanus: boolean;
  janus: JanusProcess | undefined;
  server: TestServer;
}

interface TestFixtures {
  /** Launches a fresh installation of the app. An uncaught error in it fails the test. */
  openApp: (options?: Partial<AppOptions>) => Promise<AppPage>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  usesJanus: [false, { scope: 'worker', option: true }],

  janus: [
    async ({ usesJanus }, use) => {
      const janus = usesJanus ? await JanusProcess.launchInNamespace() : undefined;
      await use(janus);
      await janus?.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ janus }, use) => {
      const preview = await servePreview();
      const settings = janus ? { JANUS_URLS: janus.url, JANUS_API_SECRET: janus.apiSecret } : {};
      const server = await TestServer.launch({ previewUrl: preview.url, settings });
      await use(server);
      await server.destroy();
      preview.stop();
    },
    { scope: 'worker' },
  ],

  openApp: async ({ browser, server, usesJanus }, use) => {
    const apps: AppPage[] = [];
    const defaults = {
      serverUrl: server.url,
      previewUrl: server.options.previewUrl,
      usesFakeMedia: !usesJanus,
    };
    await use(async (options) => {
      const app = await AppPage.launch(browser, { ...defaults, ...options });
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map((app) => app.close()));
    expect(apps.flatMap((app) => app.uncaughtErrors)).toEqual([]);
  },
});

export { expect };
