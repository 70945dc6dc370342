import { DatabaseProxy } from '../support/DatabaseProxy';
import { launchPeerProcess } from '../support/serverProcesses';
import { test as base, expect, expectAudio, expectSilence, expectVideo, startHostCall } from './fixtures';
import { countPeerConnections } from './mediaStats';

/** `call` has a host and a guest on `serverProcess`, which reaches PostgreSQL through `databaseProxy`. */
const test = base.extend({
  databaseProxy: async ({ server }, use) => {
    const proxy = await DatabaseProxy.launch(server.services.config.databaseUrl);
    await use(proxy);
    proxy.stop();
  },
  serverProcess: async ({ server, databaseProxy }, use) => {
    const serverProcess = await launchPeerProcess(server, { DATABASE_URL: databaseProxy.databaseUrl });
    await use(serverProcess);
    await serverProcess.stop('SIGKILL');
  },
  call: async ({ openApp, server, serverProcess }, use) => {
    const openProcessApp = (options = {}) => openApp({ ...options, serverUrl: serverProcess.url });
    const { meeting, host } = await startHostCall({ openApp: openProcessApp, server });
    const guest = await openProcessApp();
    await guest.joinCall(meeting);
    await expectTwoWayMedia({ host, guest });
    await use({ host, guest });
  },
});

function expectTwoWayMedia({ host, guest }) {
  return Promise.all([expectVideo(host), expectAudio(host), expectVideo(guest), expectAudio(guest)]);
}

/** Unmuting needs a command, a new subscription and a negotiation, so it shows that control is restored. */
async function expectMediaControl({ host, guest }) {
  await guest.tapToolbarButton('devices.mute');
  await expectSilence(host);
  await guest.tapToolbarButton('devices.turnCameraOff');
  await expect(host.getTile('Dr Lin').locator('video')).toHaveCount(0);
  await guest.tapToolbarButton('devices.unmute');
  await expectAudio(host);
}

test('audio and video continue while the server is down', async ({ call, serverProcess }) => {
  await serverProcess.stop('SIGKILL');

  await expect(call.guest.getText('connection.reconnecting').first()).toBeVisible();
  await expectTwoWayMedia(call);
});

test('a server that was killed resumes control of the same peer connections', async ({
  call,
  serverProcess,
}) => {
  const previousCount = await countPeerConnections(call.host);

  await serverProcess.stop('SIGKILL');
  await serverProcess.start();

  await expectMediaControl(call);
  expect(await countPeerConnections(call.host)).toBe(previousCount);
});

test('the call recovers by itself after Janus restarts', async ({ call, janus }) => {
  const previousCount = await countPeerConnections(call.host);

  await janus.kill();
  await janus.start();

  await expect.poll(() => countPeerConnections(call.host)).toBeGreaterThan(previousCount);
  await expectTwoWayMedia(call);
});

test('the call continues through a PostgreSQL outage', async ({ call, databaseProxy }) => {
  databaseProxy.stop();
  await expectTwoWayMedia(call);

  await databaseProxy.start();

  await expectMediaControl(call);
});
