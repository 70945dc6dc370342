import { randomUUID } from 'node:crypto';
import { moveToBreakoutRooms } from '../../support/breakouts';
import { generatePdf, generatePhoto, shareFiles } from '../../support/files';
import { startRecording, stopRecording } from '../../support/recordings';
import { joinAsGuest, startLiveMeeting } from '../../support/scenarios';
import { dropConnection } from '../../support/time';
import { DecodedRecording, listStartsBetween } from './DecodedRecording';
import {
  expect,
  expectMarkersInSync,
  MAX_SYNC_ERROR_MS,
  POINTS,
  recordInterval,
  SIGNATURES,
  test,
} from './markers';

const PAGE_CENTER = [510, 300];

async function measureCommand(sendCommand) {
  const sentMs = Date.now();
  await sendCommand();
  return { sentMs, acknowledgedMs: Date.now() };
}

function expectTimeOfCommand(timeMs, { sentMs, acknowledgedMs }) {
  expect(timeMs).toBeGreaterThanOrEqual(sentMs);
  expect(timeMs).toBeLessThanOrEqual(acknowledgedMs + MAX_SYNC_ERROR_MS);
}

test('a participant without devices gives a streamable 720p H.264 and AAC file of their avatar', async ({
  server,
}) => {
  const { account, host } = await startLiveMeeting(
    server,
    { autoRecord: true },
    { displayName: "O'Neil: 100%, 王" },
  );
  const { middleMs } = await recordInterval(1000);
  await stopRecording(host);

  const video = await DecodedRecording.load(server, account);

  const head = await fetch(video.recording.fileUrl, { headers: { range: 'bytes=0-63' } });
  expect(await head.text()).toContain('moov');
  expect(video.streams).toMatchObject([
    { codec_name: 'h264', width: 1280, height: 720, pix_fmt: 'yuv420p' },
    { codec_name: 'aac' },
  ]);
  expect(video.getColor(middleMs, POINTS.avatar)).toBe('avatar');
});

test('sound and picture stay in sync after a late join, a mute, a camera gap and a reconnect', async ({
  server,
  publishMarkers,
}) => {
  const { account, meeting, host } = await startLiveMeeting(server);
  await publishMarkers(host, SIGNATURES.host);
  await startRecording(host);
  const hostTurn = await recordInterval(4000);
  await host.sendCommand('participant.setDevices', { audioMuted: true });
  const guest = await joinAsGuest(server, meeting);
  const stopGuestMarkers = await publishMarkers(guest, SIGNATURES.guest);
  const afterJoin = await recordInterval(4000);
  await guest.sendCommand('participant.setDevices', { audioMuted: true, videoOn: false });
  const gap = await recordInterval(3000);
  await guest.sendCommand('participant.setDevices', { audioMuted: false, videoOn: true });
  const afterGap = await recordInterval(3500);
  await stopGuestMarkers();
  await dropConnection(server, guest);
  await guest.connect();
  await publishMarkers(guest, SIGNATURES.guest);
  const afterReconnect = await recordInterval(4000);
  const end = await measureCommand(() => host.sendCommand('meeting.end', {}));

  const video = await DecodedRecording.load(server, account);

  expectMarkersInSync(video, SIGNATURES.host, hostTurn);
  [afterJoin, afterGap, afterReconnect].forEach((interval) =>
    expectMarkersInSync(video, SIGNATURES.guest, interval),
  );
  const colors = [hostTurn, afterJoin, gap, afterGap, afterReconnect].map(({ endMs }) =>
    video.getColor(endMs - 500, POINTS.avatar),
  );
  expect(colors).toEqual(['red', 'blue', 'avatar', 'blue', 'blue']);
  expect(
    listStartsBetween(video.listToneIntervals(SIGNATURES.guest.frequency), gap.middleMs, gap.endMs - 200),
  ).toEqual([]);
  expectTimeOfCommand(video.endMs, end);
});

test('shared pages appear when they were shown, beside the speaker', async ({ server, publishMarkers }) => {
  const { account, host } = await startLiveMeeting(server);
  await publishMarkers(host, SIGNATURES.host);
  const itemId = await shareFiles(server, host, await generatePdf({ pageColors: ['yellow', 'lime'] }));
  await startRecording(host);
  await recordInterval(1500);
  const pageTurn = await measureCommand(() => host.sendCommand('share.setPage', { itemId, pageIndex: 1 }));
  const { middleMs } = await recordInterval(1500);
  const shareStop = await measureCommand(() =>
    host.sendCommand('share.stop', { shareId: host.state.share.id }),
  );
  await recordInterval(500);
  await stopRecording(host);

  const video = await DecodedRecording.load(server, account);

  const [secondPage] = video.listColorIntervals(PAGE_CENTER, 'lime');
  expect(video.listColorIntervals(PAGE_CENTER, 'yellow')).toEqual([
    { startMs: video.startMs, endMs: secondPage.startMs },
  ]);
  expectTimeOfCommand(secondPage.startMs, pageTurn);
  expectTimeOfCommand(secondPage.endMs, shareStop);
  expect(video.getColor(middleMs, POINTS.sideSpeaker)).toBe('red');
});

test('a shared photo has its zoom and annotations', async ({ server }) => {
  const { account, host } = await startLiveMeeting(server);
  const page = { itemId: await shareFiles(server, host, await generatePhoto()), pageIndex: 0 };
  await startRecording(host);
  await host.sendCommand('share.setViewport', {
    ...page,
    viewport: { x: 0.5, y: 0.5, width: 0.5, height: 0.5, rotation: 0 },
  });
  // The stroke crosses the video at y = 365.
  await host.sendCommand('stroke.add', {
    ...page,
    id: randomUUID(),
    points: [
      [0.6, 0.7535],
      [0.9, 0.7535],
    ],
  });
  const { middleMs } = await recordInterval(1000);
  await stopRecording(host);

  const video = await DecodedRecording.load(server, account);

  expect(video.getColor(middleMs, [200, 100])).toBe('yellow');
  expect(video.getColor(middleMs, [510, 365])).toBe('stroke');
});

test('nothing from the waiting room or a breakout room is recorded', async ({ server, publishMarkers }) => {
  const { account, meeting, host } = await startLiveMeeting(server);
  const breakoutGuest = await joinAsGuest(server, meeting);
  await moveToBreakoutRooms(host, [[breakoutGuest]]);
  await host.sendCommand('meeting.configure', { waitingRoom: true });
  await publishMarkers(await joinAsGuest(server, meeting), SIGNATURES.other);
  await publishMarkers(breakoutGuest, SIGNATURES.guest);
  await publishMarkers(host, SIGNATURES.host);
  await startRecording(host);
  await shareFiles(server, breakoutGuest, await generatePdf({ pageColors: ['lime'] }));
  await recordInterval(3000);
  await stopRecording(host);

  const video = await DecodedRecording.load(server, account);

  const audibleNames = Object.keys(SIGNATURES).filter(
    (name) => video.listToneIntervals(SIGNATURES[name].frequency).length > 0,
  );
  const visibleColors = ['red', 'blue', 'fuchsia', 'lime'].filter(
    (color) => video.listColorIntervals(PAGE_CENTER, color).length > 0,
  );
  expect(audibleNames).toEqual(['host']);
  expect(visibleColors).toEqual(['red']);
});
