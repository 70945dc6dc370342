import { startSimulatedParticipants } from '../../dev/simulation/simulatedParticipants';
import { startLiveMeeting } from '../support/scenarios';
import { expect, expectAudio, expectSilence, expectVideo, startHostCall, test } from './fixtures';
import { measureMedia, readRtpStats, waitForTransports } from './mediaStats';

async function countPackets(app) {
  const stats = await readRtpStats(app.page);
  return stats.reduce(
    (sum, { packetsSent = 0, packetsReceived = 0 }) => sum + packetsSent + packetsReceived,
    0,
  );
}

test('a host and a guest see and hear each other', async ({ openApp, server }) => {
  const { meeting, host } = await startHostCall({ openApp, server });
  const guest = await openApp();

  await guest.joinCall(meeting);

  await Promise.all([expectVideo(host), expectAudio(host), expectVideo(guest), expectAudio(guest)]);
});

test('muting silences a participant, and unmuting restores them', async ({ openApp, server }) => {
  const { meeting, host } = await startHostCall({ openApp, server });
  const guest = await openApp();
  await guest.joinCall(meeting);
  await expectAudio(host);

  await guest.tapToolbarButton('devices.mute');
  await expectSilence(host);

  await guest.tapToolbarButton('devices.unmute');
  await expectAudio(host);
});

test('a camera that is turned off and on again is received again', async ({ openApp, server }) => {
  const { meeting, host } = await startHostCall({ openApp, server });
  const guest = await openApp();
  await guest.joinCall(meeting);
  await expectVideo(host);
  await guest.tapToolbarButton('devices.turnCameraOff');
  await expect(host.getTile('Dr Lin').locator('video')).toHaveCount(0);

  await guest.tapToolbarButton('devices.turnCameraOn');

  await expectVideo(host);
});

test('no RTP passes to or from a participant on Pre-join', async ({ openApp, server }) => {
  const { meeting, host } = await startHostCall({ openApp, server });
  const guest = await openApp();

  await guest.submitJoinForm(meeting.number);
  await waitForTransports(guest);

  expect((await measureMedia(host, 3000)).packetsSent).toBeGreaterThan(0);
  expect(await countPackets(guest)).toBe(0);
});

test('no RTP passes to or from a waiting participant', async ({ openApp, server }) => {
  const { meeting, host } = await startHostCall({ openApp, server }, { waitingRoom: true });
  const guest = await openApp();

  await guest.requestToJoin(meeting);
  await guest.getText('join.waiting').waitFor();
  await waitForTransports(guest);

  expect((await measureMedia(host, 3000)).packetsSent).toBeGreaterThan(0);
  expect(await countPackets(guest)).toBe(0);
});

test('only the tiles on the current page receive video', async ({ openApp, server }) => {
  const { meeting, host } = await startLiveMeeting(server);
  await host.sendCommand('meeting.leave', {});
  // The first page holds the viewer and three cameras. The second holds one camera and one avatar.
  const stopParticipants = await startSimulatedParticipants({
    serverUrl: server.url,
    meetingNumber: meeting.number,
    participantCount: 5,
    publishesVideo: true,
  });
  const viewer = await openApp({ permissions: ['microphone'] });
  await viewer.joinCall(meeting);
  await expectVideo(viewer);
  await expect.poll(async () => (await measureMedia(viewer)).videoStreamCount).toBe(3);

  await viewer.page.getByRole('button', { name: 'Next page' }).click();

  await expect.poll(async () => (await measureMedia(viewer)).videoStreamCount).toBe(1);
  await stopParticipants();
});
