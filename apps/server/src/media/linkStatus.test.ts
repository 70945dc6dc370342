import { expect, it } from 'vitest';
import { moveToBreakoutRooms } from '../../../../test/support/breakouts';
import { joinAsGuest, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';

const server = await setUpServer();

async function startCall(meetingFields = {}) {
  const { meeting, host } = await startLiveMeeting(server, meetingFields);
  const hostSignals = [];
  host.socket.on('connection.linkStatus', (payload) => hostSignals.push(payload));
  return { host, hostSignals, guest: await joinAsGuest(server, meeting) };
}

const sendHeartbeat = (participant, linkStatus) =>
  participant.sendRequest('connection.heartbeat', { linkStatus });

it('tells the room about a weak link', async () => {
  const { guest, hostSignals } = await startCall();

  await sendHeartbeat(guest, 'weak');

  await expect.poll(() => hostSignals[0]).toEqual({ participantId: guest.id, linkStatus: 'weak' });
});

it('tells nobody about the link of a waiting participant', async () => {
  const { host, guest, hostSignals } = await startCall({ waitingRoom: true });

  await sendHeartbeat(guest, 'weak');
  await sendHeartbeat(host, 'good');

  await expect.poll(() => hostSignals[0]?.participantId).toBe(host.id);
});

it('tells no other room', async () => {
  const { host, guest, hostSignals } = await startCall();
  await moveToBreakoutRooms(host, [[guest]]);

  await sendHeartbeat(guest, 'weak');
  await sendHeartbeat(host, 'good');

  await expect.poll(() => hostSignals[0]?.participantId).toBe(host.id);
});

it('refuses an unknown status', async () => {
  const { guest } = await startCall();

  await expect(sendHeartbeat(guest, 'excellent')).rejects.toMatchObject({ code: 'invalid_request' });
});
