import { expect, expectAudio, expectSilence, expectVideo, startHostCall, test } from './fixtures';
import { measureMedia, readRtpStats, waitForTransports } from './mediaStats';

/** Makes the app behave like a modified client, which neither stops its microphone nor closes its connections. */
function keepMediaRunning({ page }) {
  return page.evaluate(() => {
    RTCPeerConnection.prototype.close = () => undefined;
    RTCRtpSender.prototype.replaceTrack = async () => undefined;
    RTCRtpSender.prototype.setParameters = async () => undefined;
    MediaStreamTrack.prototype.stop = () => undefined;
    Object.defineProperty(MediaStreamTrack.prototype, 'enabled', { get: () => true, set: () => undefined });
  });
}

/** The energy that the app's microphone has fed to its publisher connection so far. */
function readCapturedEnergy({ page }) {
  return page.evaluate(async () => {
    const reports = await Promise.all(window.peerConnections.map((connection) => connection.getStats()));
    const stats = reports.flatMap((report) => [...report.values()]);
    return stats.find(({ type, kind }) => type === 'media-source' && kind === 'audio').totalAudioEnergy;
  });
}

async function chooseMenuAction(host, name, actionKey) {
  await host.tapToolbarButton('participants.toolbarLabel');
  await host.getButton('participants.manage', { name }).click();
  await host.tapDialogButton(actionKey);
}

test('a participant muted by the host is silent even if their client keeps sending', async ({
  openApp,
  server,
}) => {
  const { meeting, host } = await startHostCall({ openApp, server });
  const guest = await openApp({ permissions: ['microphone'] });
  await guest.joinCall(meeting);
  await expectAudio(host);
  await keepMediaRunning(guest);

  await chooseMenuAction(host, 'Dr Lin', 'participants.mute');

  await expectSilence(host);
  const initialEnergy = await readCapturedEnergy(guest);
  const [sent, received] = await Promise.all([measureMedia(guest, 3000), measureMedia(host, 3000)]);
  expect(await readCapturedEnergy(guest)).toBeGreaterThan(initialEnergy);
  expect(sent.packetsSent).toBeGreaterThan(0);
  expect(received.packetsReceived).toBe(0);
});

test('a removed participant receives nothing and reaches nobody, even if their client stays connected', async ({
  openApp,
  server,
}) => {
  const { meeting, host } = await startHostCall({ openApp, server });
  const guest = await openApp();
  await guest.joinCall(meeting);
  await Promise.all([expectVideo(guest), expectAudio(guest), expectAudio(host)]);
  await keepMediaRunning(guest);

  await chooseMenuAction(host, 'Dr Lin', 'participants.remove');
  await host.tapDialogButton('participants.remove');

  await guest.getButton('join.title').waitFor();
  await expect.poll(async () => (await measureMedia(guest)).packetsReceived, { timeout: 10_000 }).toBe(0);
  const [hostMedia, guestMedia] = await Promise.all([measureMedia(host, 3000), measureMedia(guest, 3000)]);
  expect(hostMedia.packetsSent).toBeGreaterThan(0);
  expect([hostMedia.packetsReceived, guestMedia.packetsReceived]).toEqual([0, 0]);
});

test('a second guest with the name of an admitted one receives no media', async ({ openApp, server }) => {
  const { meeting, host } = await startHostCall({ openApp, server }, { waitingRoom: true });
  const admitted = await openApp({ permissions: ['microphone'] });
  await admitted.requestToJoin(meeting, 'Dr Lin');
  await host.getButton('participants.admitName', { name: 'Dr Lin' }).click();
  const namesake = await openApp({ permissions: ['microphone'] });

  await namesake.requestToJoin(meeting, 'Dr Lin');
  await namesake.getText('join.waiting').waitFor();
  await waitForTransports(namesake);

  await Promise.all([expectAudio(admitted), expectVideo(admitted)]);
  expect((await readRtpStats(namesake.page)).filter(({ packetsReceived }) => packetsReceived > 0)).toEqual(
    [],
  );
});
