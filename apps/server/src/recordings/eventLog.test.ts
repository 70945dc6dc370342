import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { moveToBreakoutRooms } from '../../../../test/support/breakouts';
import { generatePhoto, shareFiles } from '../../../../test/support/files';
import { startRecording } from '../../../../test/support/recordings';
import { joinAsGuest, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { listRecordingEvents } from './queries';

const server = await setUpServer();

async function listEvents(recordingId, kind) {
  return (await listRecordingEvents(server.database, recordingId)).filter((event) => event.kind === kind);
}

it('omits a waiting participant', async () => {
  const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
  const recordingId = await startRecording(host);

  await joinAsGuest(server, meeting);

  expect(await listEvents(recordingId, 'presence')).toMatchObject([{ participantId: host.id, offsetMs: 0 }]);
});

it('logs a move to a breakout room as a departure', async () => {
  const { meeting, host } = await startLiveMeeting(server);
  const guest = await joinAsGuest(server, meeting);
  const recordingId = await startRecording(host);

  await moveToBreakoutRooms(host, [[guest]]);

  expect((await listEvents(recordingId, 'presence')).at(-1)).toMatchObject({
    participantId: guest.id,
    isPresent: false,
  });
});

it("omits a breakout room's share", async () => {
  const { host } = await startLiveMeeting(server);
  await moveToBreakoutRooms(host, [[host]]);
  const recordingId = await startRecording(host);

  await host.sendCommand('share.addScreen', {});

  expect(await listEvents(recordingId, 'share')).toMatchObject([{ content: null }]);
});

it('logs a share that began before the recording', async () => {
  const { host } = await startLiveMeeting(server);
  await host.sendCommand('share.addScreen', {});

  const recordingId = await startRecording(host);

  expect(await listEvents(recordingId, 'share')).toMatchObject([
    { offsetMs: 0, content: { presenterId: host.id } },
  ]);
});

it('stores each stroke of a page once', async () => {
  const { host } = await startLiveMeeting(server);
  const itemId = await shareFiles(server, host, await generatePhoto());
  const recordingId = await startRecording(host);
  const strokeIds = [randomUUID(), randomUUID()];

  for (const id of strokeIds) {
    await host.sendCommand('stroke.add', { id, itemId, pageIndex: 0, points: [[0.5, 0.5]] });
  }

  expect((await listEvents(recordingId, 'stroke')).map(({ stroke }) => stroke.id)).toEqual(strokeIds);
});
