import { randomUUID } from 'node:crypto';
import { selectParticipant } from '@xinglin/protocol';
import { beforeEach, describe, expect, it } from 'vitest';
import { moveToBreakoutRooms } from '../../../../test/support/breakouts';
import {
  connectGuest,
  flushEvents,
  getCloseReason,
  joinAsGuest,
  joinGuests,
  listRosterNames,
  startLiveMeeting,
} from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { dropConnection } from '../../../../test/support/time';

const server = await setUpServer();
let meeting, host, cohost, guest;

beforeEach(async () => {
  ({ meeting, host } = await startLiveMeeting(server));
  [cohost, guest] = await joinGuests(server, meeting, 2);
  await host.sendCommand('participant.setRole', { participantId: cohost.id, role: 'cohost' });
});

async function joinWaitingRoom() {
  await host.sendCommand('meeting.configure', { waitingRoom: true });
  return joinAsGuest(server, meeting, { name: 'Dr Sun' });
}

describe('co-hosts', () => {
  it('see who was already waiting when they are appointed', async () => {
    await joinWaitingRoom();

    await host.sendCommand('participant.setRole', { participantId: guest.id, role: 'cohost' });
    await flushEvents(guest);

    expect(listRosterNames(guest)).toContain('Dr Sun');
  });

  it('no longer see who is waiting once the role is withdrawn', async () => {
    await joinWaitingRoom();

    await host.sendCommand('participant.setRole', { participantId: cohost.id, role: 'guest' });
    await flushEvents(cohost);

    expect(listRosterNames(cohost)).toEqual(['Dr Chen Wei', 'Guest 1', 'Guest 2']);
  });

  it('admit while the host is away', async () => {
    const waiting = await joinWaitingRoom();
    await host.sendCommand('meeting.leave', {});

    await cohost.sendCommand('participant.admit', { participantIds: [waiting.id] });
    await flushEvents(waiting);

    expect(waiting.self.state).toBe('admitted');
  });

  it.each([
    ['participant.remove', {}],
    ['participant.setRole', { role: 'guest' }],
  ])('cannot apply %s to the host', async (name, fields) => {
    await expect(cohost.sendCommand(name, { participantId: host.id, ...fields })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('cannot make themselves host', async () => {
    await expect(
      cohost.sendCommand('participant.setRole', { participantId: cohost.id, role: 'host' }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('Mute', () => {
  it('tells the participant who muted them', async () => {
    await host.sendCommand('participant.mute', { participantId: guest.id });
    await flushEvents(guest);

    expect(guest.events).toContainEqual({
      name: 'participant.muted',
      payload: { moderatorName: 'Dr Chen Wei' },
    });
  });

  it('lets the participant unmute themselves', async () => {
    await host.sendCommand('participant.mute', { participantId: guest.id });

    await guest.sendCommand('participant.setDevices', { audioMuted: false });

    expect(guest.self.audioMuted).toBe(false);
  });

  it('cannot be undone by the host', async () => {
    await host.sendCommand('participant.mute', { participantId: guest.id });

    await host.sendCommand('participant.setDevices', { participantId: guest.id, audioMuted: false });

    expect(selectParticipant(host.state, guest.id).audioMuted).toBe(true);
  });
});

describe('Mute all', () => {
  it('mutes everyone but the moderator', async () => {
    await cohost.sendCommand('participant.muteAll', {});

    expect(cohost.state.participants.map(({ audioMuted }) => audioMuted)).toEqual([true, false, true]);
  });

  it('tells a participant who is already muted, as during a cellular call', async () => {
    await guest.sendCommand('participant.setDevices', { audioMuted: true });

    await host.sendCommand('participant.muteAll', {});
    await flushEvents(guest);

    expect(guest.events.map(({ name }) => name)).toContain('participant.muted');
  });

  it('does not reach another room', async () => {
    await moveToBreakoutRooms(host, [[guest]]);

    await host.sendCommand('participant.muteAll', {});

    expect(host.state.participants.map(({ audioMuted }) => audioMuted)).toEqual([false, true, false]);
  });
});

describe('Remove', () => {
  it('closes the connection with its reason', async () => {
    await host.sendCommand('participant.remove', { participantId: guest.id });

    await expect.poll(() => [getCloseReason(guest), guest.socket.connected]).toEqual(['removed', false]);
  });

  it('invalidates the token of a participant who was disconnected', async () => {
    await dropConnection(server, guest);

    await host.sendCommand('participant.remove', { participantId: guest.id });

    await expect(guest.connect()).rejects.toMatchObject({ code: 'participant_removed' });
  });

  it('refuses the same installation under another name', async () => {
    const installationId = randomUUID();
    const removed = await joinAsGuest(server, meeting, { installationId });

    await host.sendCommand('participant.remove', { participantId: removed.id });

    await expect(connectGuest(server, meeting, { installationId, name: 'Dr Wu' })).rejects.toMatchObject({
      code: 'participant_removed',
    });
  });
});

describe('Allow pinning', () => {
  it('applies to one participant', async () => {
    await host.sendCommand('participant.allowPinning', { participantId: guest.id, canPin: true });

    expect(host.state.participants.map(({ canPin }) => canPin)).toEqual([false, false, true]);
  });
});

describe('a raised hand', () => {
  it('keeps its position when it is raised again', async () => {
    await guest.sendCommand('participant.raiseHand', {});
    await cohost.sendCommand('participant.raiseHand', {});

    await guest.sendCommand('participant.raiseHand', {});

    expect(Date.parse(guest.self.handRaisedAt)).toBeLessThan(Date.parse(cohost.self.handRaisedAt));
  });

  it('can be lowered by its owner', async () => {
    await guest.sendCommand('participant.raiseHand', {});

    await guest.sendCommand('participant.lowerHand', { participantId: guest.id });

    expect(guest.self.handRaisedAt).toBeNull();
  });
});

describe('Lock meeting', () => {
  it('refuses a guest who was already on Pre-join', async () => {
    const lateGuest = await connectGuest(server, meeting);

    await host.sendCommand('meeting.configure', { locked: true });

    await expect(
      lateGuest.sendCommand('meeting.join', { audioMuted: true, videoOn: false }),
    ).rejects.toMatchObject({ code: 'meeting_locked' });
  });

  it('lets a participant reconnect', async () => {
    await dropConnection(server, guest);
    await host.sendCommand('meeting.configure', { locked: true });

    await guest.connect();

    expect(guest.self.state).toBe('admitted');
  });
});

describe('turning the waiting room off', () => {
  it('admits those waiting', async () => {
    const waiting = await joinWaitingRoom();

    await cohost.sendCommand('meeting.configure', { waitingRoom: false });
    await flushEvents(waiting);

    expect(waiting.self.state).toBe('admitted');
  });
});
