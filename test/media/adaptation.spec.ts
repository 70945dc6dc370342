import { expect, expectAudio, expectVideo } from './fixtures';
import { measureMedia } from './mediaStats';
import { test } from './networkFixtures';

test('a slow downlink pauses video and keeps audio, until it recovers', async ({ remoteCall, network }) => {
  const { guest } = remoteCall;

  await network.setConditions({ downlink: { rateKbps: 80 } });

  await expect(guest.getText('connection.videoPausedNotice')).toBeVisible();
  await expect.poll(async () => (await measureMedia(guest)).videoStreamCount).toBe(0);
  await expectAudio(guest);
  await network.setConditions({});
  await expectVideo(guest);
});

test('on a slow uplink the camera yields to the microphone', async ({ remoteCall, network }) => {
  const { host, guest } = remoteCall;

  await network.setConditions({ uplink: { rateKbps: 60 } });

  await expect(guest.getText('connection.ownCameraPausedNotice')).toBeVisible();
  await expect(host.getTile('Dr Lin')).toContainText('Video paused');
  await expectAudio(host);
});
