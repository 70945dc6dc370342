import { randomUUID } from 'node:crypto';
import { REACTION_EMOJIS } from '@xinglin/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { joinGuests, startLiveMeeting } from '../support/scenarios';
import { setUpServer } from '../support/setUpServer';
import { readFreshSnapshot } from '../support/snapshots';

const server = await setUpServer();

function createCommandArbitrary(participantIds) {
  const participantId = fc.constantFrom(...participantIds);
  const payloadsByName = {
    'participant.setRole': { participantId, role: fc.constantFrom('cohost', 'guest') },
    'participant.allowPinning': { participantId, canPin: fc.boolean() },
    'participant.mute': { participantId },
    'participant.muteAll': {},
    'participant.setDevices': { audioMuted: fc.boolean() },
    'participant.raiseHand': {},
    'participant.lowerHand': { participantId },
    'meeting.configure': { locked: fc.boolean(), allowPinning: fc.boolean() },
    'reaction.set': { emoji: fc.constantFrom(...REACTION_EMOJIS) },
    'chat.send': {
      id: fc.constant(null).map(() => randomUUID()),
      roomId: fc.constant(null),
      recipientId: fc.option(participantId, { freq: 2 }),
      text: fc.lorem(),
    },
  };
  return fc.oneof(
    ...Object.entries(payloadsByName).map(([name, fields]) => fc.tuple(fc.constant(name), fc.record(fields))),
  );
}

it.each([1, 2, 3])(
  'leaves every client equal to a fresh snapshot after concurrent commands (seed %i)',
  async (seed) => {
    const { meeting, host } = await startLiveMeeting(server);
    const [cohost, ...guests] = await joinGuests(server, meeting, 3);
    await host.sendCommand('participant.setRole', { participantId: cohost.id, role: 'cohost' });
    const commands = fc.sample(createCommandArbitrary(guests.map(({ id }) => id)), { seed, numRuns: 30 });

    await Promise.all(
      commands.map(([name, payload], index) => [host, cohost][index % 2].sendCommand(name, payload)),
    );

    for (const client of [host, cohost, ...guests]) {
      await expect.poll(() => client.state).toEqual(await readFreshSnapshot(server, client));
    }
  },
);
