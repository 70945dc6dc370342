import { startTurnServer, TURN_PORT } from '../../dev/network/startTurnServer';
import { TestServer } from '../support/TestServer';
import { startLiveMeeting } from '../support/scenarios';
import { expect, startHostCall } from './fixtures';
import { waitForTransports } from './mediaStats';
import { expectAudioAndVideo, test as base } from './networkFixtures';

const test = base.extend<{ turnServer: TestServer }>({
  turnServer: async ({ janus, server }, use) => {
    const coturn = await startTurnServer();
    const settings = { JANUS_URLS: janus.url, JANUS_API_SECRET: janus.apiSecret, ...coturn.settings };
    const turnServer = await TestServer.launch({ previewUrl: server.options.previewUrl, settings });
    await use(turnServer);
    await turnServer.destroy();
    coturn.stop();
  },
});

function listHttpPorts(server) {
  return [server.url, server.options.previewUrl].map((url) => Number(new URL(url).port));
}

/** How each peer connection reaches Janus: `udp`, `tcp` or `relay`. */
function listMediaRoutes({ page }) {
  return page.evaluate(async () => {
    const reports = await Promise.all(window.peerConnections.slice(-2).map((peer) => peer.getStats()));
    return reports.map((report) => {
      const transport = [...report.values()].find(({ type }) => type === 'transport');
      const candidate = report.get(report.get(transport.selectedCandidatePairId).localCandidateId);
      return candidate.relayProtocol ? 'relay' : candidate.protocol;
    });
  });
}

test('media uses UDP where it is open', async ({ openRemoteApp, server }) => {
  const { meeting } = await startLiveMeeting(server);
  const guest = await openRemoteApp();

  await guest.submitJoinForm(meeting.number);
  await waitForTransports(guest);

  await expect.poll(() => listMediaRoutes(guest)).toEqual(['udp', 'udp']);
});

test('the call connects with UDP blocked', async ({ openApp, openRemoteApp, server, network }) => {
  const { meeting, host } = await startHostCall({ openApp, server });
  await network.setConditions({ openPorts: { tcp: 'all', udp: [] } });
  const guest = await openRemoteApp();

  await guest.joinCall(meeting);

  await expectAudioAndVideo(host, guest);
  expect(await listMediaRoutes(guest)).toEqual(['tcp', 'tcp']);
});

test('the call connects with only the TURN port open', async ({
  turnServer,
  openApp,
  openRemoteApp,
  network,
}) => {
  const { meeting } = await startLiveMeeting(turnServer);
  await network.setConditions({ openPorts: { tcp: [...listHttpPorts(turnServer), TURN_PORT], udp: [] } });
  const options = { serverUrl: turnServer.url };
  const apps = await Promise.all([openApp(options), openRemoteApp(options)]);

  await Promise.all(apps.map((app) => app.joinCall(meeting)));

  await expectAudioAndVideo(...apps);
  expect(await listMediaRoutes(apps[1])).toEqual(['relay', 'relay']);
});

test('with every media port blocked, the user is told and chat works', async ({
  openRemoteApp,
  server,
  network,
}) => {
  const { meeting, host } = await startLiveMeeting(server);
  await network.setConditions({ openPorts: { tcp: listHttpPorts(server), udp: [] } });
  const guest = await openRemoteApp();

  await guest.joinCall(meeting);

  await expect(guest.getText('connection.unavailableNotice')).toBeVisible();
  await guest.tapToolbarButton('chat.title');
  await guest.page.getByRole('textbox').fill('I cannot hear you');
  await guest.getButton('chat.send').click();
  await expect
    .poll(() => host.events.find(({ name }) => name === 'chat.message')?.payload.text)
    .toBe('I cannot hear you');
});
