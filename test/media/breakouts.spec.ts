import { closeBreakoutRooms, openBreakoutRooms } from '../support/breakouts';
import { flushEvents, startLiveMeeting } from '../support/scenarios';
import { expect, expectAudio, expectSilence, test } from './fixtures';
import { measureMedia } from './mediaStats';

/** A meeting whose host sends no media, with one app for each name. The apps send only audio. */
async function startAudioCall({ openApp, server }, names) {
  const { meeting, host } = await startLiveMeeting(server);
  const callers = [];
  for (const name of names) {
    const app = await openApp({ permissions: ['microphone'] });
    await app.joinCall(meeting, name);
    await flushEvents(host);
    callers.push({ app, id: host.state.participants.at(-1).id });
  }
  await Promise.all(callers.map(({ app }) => expectAudio(app)));
  return { host, callers };
}

async function joinRoom({ app }, name) {
  await app.getButton('breakouts.joinRoom', { name }).click();
  await app.getButton('breakouts.returnToMain').waitFor();
}

test("a breakout member receives only their own room's audio", async ({ openApp, server }) => {
  const { host, callers } = await startAudioCall({ openApp, server }, ['A', 'B', 'C', 'D']);
  const [listener, roomPeer, otherRoomMember, mainRoomMember] = callers;
  await openBreakoutRooms(host, [[listener, roomPeer], [otherRoomMember]]);
  await Promise.all([joinRoom(listener, '1'), joinRoom(roomPeer, '1'), joinRoom(otherRoomMember, '2')]);
  await expectAudio(listener.app);

  await roomPeer.app.tapToolbarButton('devices.mute');

  for (const { app } of [otherRoomMember, mainRoomMember]) {
    await expect.poll(async () => (await measureMedia(app)).packetsSent).toBeGreaterThan(0);
    expect((await measureMedia(app)).packetsReceived).toBe(0);
  }
  await expectSilence(listener.app);
});

test('a member whom the host moves hears the new room', async ({ openApp, server }) => {
  const { host, callers } = await startAudioCall({ openApp, server }, ['A', 'B']);
  const [moved, other] = callers;
  const roomIds = await openBreakoutRooms(host, [[moved], [other]]);
  await Promise.all([joinRoom(moved, '1'), joinRoom(other, '2')]);
  await expectSilence(moved.app);

  await host.sendCommand('breakout.assign', { participantId: moved.id, roomId: roomIds[1] });

  await Promise.all([expectAudio(moved.app), expectAudio(other.app)]);
});

test('after Close, a participant who ignored the prompt has main-room audio', async ({ openApp, server }) => {
  const { host, callers } = await startAudioCall({ openApp, server }, ['A', 'B']);
  const [member, prompted] = callers;
  await openBreakoutRooms(host, [callers]);
  await joinRoom(member, '1');
  const prompt = prompted.app.getButton('breakouts.joinRoom', { name: '1' });
  await prompt.waitFor();
  await expectSilence(prompted.app);

  await closeBreakoutRooms(server, host);

  await expect(prompt).toBeHidden();
  await Promise.all([expectAudio(prompted.app), expectAudio(member.app)]);
});
