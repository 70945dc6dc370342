import { expect, expectAudio, expectVideo } from './fixtures';
import { measureMedia } from './mediaStats';
import { test } from './networkFixtures';

// After each failed attempt to restore video the app waits longer before the next, up to 60 s.
const RECOVERY_TIMEOUT_MS = 75_000;

function listSentTrackKinds({ page }) {
  return page.evaluate(() =>
    window.peerConnections.flatMap((peer) => peer.getSenders()).flatMap(({ track }) => track?.kind ?? []),
  );
}

test('a slow downlink pauses video and keeps audio, until it recovers', async ({ remoteCall, network }) => {
  const { guest } = remoteCall;

  await network.setConditions({ downlink: { rateKbps: 80 } });

  await expect(guest.getText('connection.videoPausedNotice')).toBeVisible();
  await expect.poll(async () => (await measureMedia(guest)).videoStreamCount).toBe(0);
  await expectAudio(guest);
  await network.setConditions({});
  await expect(guest.getText('connection.videoPaused')).toBeHidden({ timeout: RECOVERY_TIMEOUT_MS });
  await expectVideo(guest);
});

test('on a slow uplink the camera yields to the microphone', async ({ remoteCall, network }) => {
  const { host, guest } = remoteCall;

  await network.setConditions({ uplink: { rateKbps: 60 } });

  await expect(guest.getText('connection.ownCameraPausedNotice')).toBeVisible();
  await expect.poll(() => listSentTrackKinds(guest)).toEqual(['audio']);
  await expectAudio(host);
});
