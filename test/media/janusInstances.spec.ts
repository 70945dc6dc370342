import { JanusProcess } from '../../dev/janus/JanusProcess';
import { SimulatedPublisher } from '../../dev/simulation/SimulatedPublisher';
import { findMediaSession } from '../../apps/server/src/media/queries';
import { joinAsGuest, startLiveMeeting } from '../support/scenarios';
import { TestServer } from '../support/TestServer';
import { test as base, expect } from './fixtures';

const test = base.extend({
  cluster: async ({ janus }, use) => {
    const instances = [await JanusProcess.launchInNamespace(), await JanusProcess.launchInNamespace()];
    const server = await TestServer.launch({
      settings: { JANUS_URLS: instances.map(({ url }) => url).join(), JANUS_API_SECRET: janus.apiSecret },
    });
    await use({ server, instances });
    await server.destroy();
    await Promise.all(instances.map((instance) => instance.stop()));
  },
});

/** Returns the URL of the instance that the session is on. */
async function openMediaSession(server, participant) {
  const publisher = new SimulatedPublisher(participant);
  await publisher.openSession(1);
  await publisher.close();
  return (await findMediaSession(server.database, participant.id)).instanceId;
}

async function startMeetingWithMedia(server) {
  const { meeting, host } = await startLiveMeeting(server);
  return { meeting, host, instanceUrl: await openMediaSession(server, host) };
}

test('a new meeting is assigned to the less loaded instance', async ({ cluster: { server } }) => {
  const first = await startMeetingWithMedia(server);

  const second = await startMeetingWithMedia(server);

  expect(second.instanceUrl).not.toBe(first.instanceUrl);
});

test("a guest is assigned to their meeting's instance, although it is busier", async ({
  cluster: { server },
}) => {
  const { meeting, instanceUrl } = await startMeetingWithMedia(server);

  const guest = await joinAsGuest(server, meeting);

  expect(await openMediaSession(server, guest)).toBe(instanceUrl);
});

test('a meeting moves to another instance when its own is down', async ({
  cluster: { server, instances },
}) => {
  const { host, instanceUrl } = await startMeetingWithMedia(server);

  await instances.find(({ url }) => url === instanceUrl).kill();

  // Until the server has seen the connection close, it answers `media_unavailable`, and the app asks again.
  await expect
    .poll(() =>
      openMediaSession(server, host).catch((error) => {
        expect(error.code).toBe('media_unavailable');
      }),
    )
    .toBe(instances.find(({ url }) => url !== instanceUrl).url);
});
