import { selectParticipant } from '@xinglin/protocol';
import { beforeEach, describe, expect, it } from 'vitest';
import { sendChat } from '../support/chat';
import { flushEvents, getCloseReason, joinAsGuest, startLiveMeeting } from '../support/scenarios';
import { setUpServer } from '../support/setUpServer';
import { advanceTime, dropConnection, MINUTE_MS } from '../support/time';

const server = await setUpServer();
let meeting, host;

beforeEach(async () => {
  ({ meeting, host } = await startLiveMeeting(server, { waitingRoom: true }));
});

async function joinAndAdmit(name) {
  const guest = await joinAsGuest(server, meeting, { name });
  await host.sendCommand('participant.admit', { participantIds: [guest.id] });
  return guest;
}

function listWaitingIds(moderator) {
  return moderator.state.participants.filter(({ state }) => state === 'waiting').map(({ id }) => id);
}

describe('a second guest with the name of an admitted one', () => {
  let admitted, namesake;

  beforeEach(async () => {
    admitted = await joinAndAdmit('Dr Lin');
    namesake = await joinAsGuest(server, meeting, { name: 'Dr Lin' });
  });

  it('still waits', () => {
    expect(namesake.self.state).toBe('waiting');
  });

  it('receives nothing of the roster', async () => {
    await admitted.sendCommand('participant.raiseHand', {});
    await admitted.sendCommand('reaction.set', { emoji: '👍' });
    await flushEvents(namesake);

    expect(JSON.stringify(namesake.events)).not.toMatch(new RegExp(`${admitted.id}|${host.id}`));
  });

  it('receives no chat, public or addressed to that name', async () => {
    await sendChat(host, 'BP 150/95');
    await sendChat(host, 'BP 150/95', { recipientId: admitted.id });
    await flushEvents(namesake);

    expect(JSON.stringify(namesake.events)).not.toContain('BP 150/95');
  });

  it('cannot read the chat history', async () => {
    const token = namesake.grant.participantToken;

    expect((await server.sendRequest('GET', '/chat/messages', { token })).status).toBe(403);
  });
});

describe('a waiting guest whose phone sleeps for 10 minutes', () => {
  let guest;

  beforeEach(async () => {
    guest = await joinAsGuest(server, meeting);
    await dropConnection(server, guest);
    await advanceTime(server, 10 * MINUTE_MS);
  });

  it('keeps one queue entry, ahead of later arrivals', async () => {
    const laterGuest = await joinAsGuest(server, meeting);

    await guest.connect();
    await flushEvents(host);

    expect(listWaitingIds(host)).toEqual([guest.id, laterGuest.id]);
  });

  it.each([0, 5])(
    'is in the meeting on reconnecting %i minutes after being admitted',
    async (minuteCount) => {
      await host.sendCommand('participant.admit', { participantIds: [guest.id] });
      await advanceTime(server, minuteCount * MINUTE_MS);

      await guest.connect();

      expect(guest.self.state).toBe('admitted');
    },
  );
});

describe('a host who disconnects for 3 minutes', () => {
  let arrival;

  beforeEach(async () => {
    await dropConnection(server, host);
    arrival = await joinAsGuest(server, meeting);
    await advanceTime(server, 3 * MINUTE_MS);
    await host.connect();
  });

  it('reconnects as host', () => {
    expect(host.self).toMatchObject({ role: 'host', state: 'admitted' });
  });

  it('sees who arrived', () => {
    expect(listWaitingIds(host)).toEqual([arrival.id]);
  });
});

describe('two moderators acting at once', () => {
  let cohost;

  beforeEach(async () => {
    cohost = await joinAndAdmit('Dr Zhao');
    await host.sendCommand('participant.setRole', { participantId: cohost.id, role: 'cohost' });
  });

  it('leave a guest either admitted or denied, and agree with the guest on which', async () => {
    const guest = await joinAsGuest(server, meeting);

    const [, denial] = await Promise.allSettled([
      host.sendCommand('participant.admit', { participantIds: [guest.id] }),
      cohost.sendCommand('participant.deny', { participantId: guest.id }),
    ]);

    const expectedState = denial.status === 'fulfilled' ? 'denied' : 'admitted';
    await expect
      .poll(() => [
        getCloseReason(guest) ?? guest.self.state,
        ...[host, cohost].map(({ state }) => selectParticipant(state, guest.id)?.state ?? 'denied'),
      ])
      .toEqual([expectedState, expectedState, expectedState]);
  });

  it('admit a guest once', async () => {
    const guest = await joinAsGuest(server, meeting);

    await Promise.all(
      [host, cohost].map((moderator) =>
        moderator.sendCommand('participant.admit', { participantIds: [guest.id] }),
      ),
    );

    const { rows } = await server.database.query('SELECT action FROM audit_entries WHERE target_id = $1', [
      guest.id,
    ]);
    expect(rows).toEqual([{ action: 'participant.admitted' }]);
  });

  it('cannot demote each other both', async () => {
    const otherCohost = await joinAndAdmit('Dr Wang');
    await host.sendCommand('participant.setRole', { participantId: otherCohost.id, role: 'cohost' });

    await Promise.allSettled([
      cohost.sendCommand('participant.setRole', { participantId: otherCohost.id, role: 'guest' }),
      otherCohost.sendCommand('participant.setRole', { participantId: cohost.id, role: 'guest' }),
    ]);
    await flushEvents(host);

    expect(host.state.participants.map(({ role }) => role).sort()).toEqual(['cohost', 'guest', 'host']);
  });

  it('keep each other’s change to a different setting', async () => {
    await Promise.all([
      host.sendCommand('meeting.configure', { locked: true }),
      cohost.sendCommand('meeting.configure', { allowPinning: true }),
    ]);
    await flushEvents(host);

    expect(host.state.meeting).toMatchObject({ locked: true, allowPinning: true });
  });
});
