import { commandSchemas } from '@xinglin/protocol';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { endParticipation } from '../../apps/server/src/lifecycle/departure';
import { getAdmittedParticipant } from '../../apps/server/src/lifecycle/roster';
import { createAccount, joinAsGuest, joinAsHost, scheduleMeeting } from '../support/scenarios';
import { setUpServer } from '../support/setUpServer';
import { readFreshSnapshot } from '../support/snapshots';
import { waitForDueJobs } from '../support/time';
import { COMMAND_TABLE, CONNECTED } from './commandTable';

const server = await setUpServer();

async function joinAdmittedGuest(host) {
  const guest = await joinAsGuest(server, host.state.meeting);
  await host.sendCommand('participant.admit', { participantIds: [guest.id] });
  return guest;
}

const SENDER_FACTORIES = {
  'waiting participant': (host) => joinAsGuest(server, host.state.meeting),
  guest: joinAdmittedGuest,
  'co-host': async (host) => {
    const cohost = await joinAdmittedGuest(host);
    await host.sendCommand('participant.setRole', { participantId: cohost.id, role: 'cohost' });
    return cohost;
  },
  host: (host) => host,
};

/** Resolves to `accepted`, or to the code of the refusal. */
function attemptCommand(sender, name, payload) {
  return sender.sendCommand(name, payload).then(
    () => 'accepted',
    ({ code }) => code,
  );
}

it('has a row for every command', () => {
  expect(Object.keys(COMMAND_TABLE).sort()).toEqual(Object.keys(commandSchemas).sort());
});

describe.each(Object.entries(COMMAND_TABLE))('%s', (name, [allowedSenders, buildPayload]) => {
  const cases = CONNECTED.map((kind) => [allowedSenders.includes(kind) ? 'accepted' : 'forbidden', kind]);
  let account, host, scenario;

  beforeAll(async () => {
    account = await createAccount(server);
  });

  beforeEach(async () => {
    host = await joinAsHost(server, account, await scheduleMeeting(server, account, { waitingRoom: true }));
    const target = await joinAdmittedGuest(host);
    scenario = { server, host, target, uploader: target };
  });

  it.each(cases)('is %s from a %s', async (expectedOutcome, kind) => {
    const sender = await SENDER_FACTORIES[kind](host);
    const payload = await buildPayload(
      kind === 'waiting participant' ? scenario : { ...scenario, uploader: sender },
    );

    expect(await attemptCommand(sender, name, payload)).toBe(expectedOutcome);
  });

  // Remove closes the socket, so the only command that a removed participant can have is one in flight.
  it('is refused from a co-host who is removed while it waits for the lock', async () => {
    const sender = await SENDER_FACTORIES['co-host'](host);
    const payload = await buildPayload({ ...scenario, uploader: sender });
    let outcome;

    await server.services.runInMeeting(host.state.meeting.id, async (context) => {
      outcome = attemptCommand(sender, name, payload);
      await sender.sendRequest('connection.ping', {});
      await endParticipation(context, await getAdmittedParticipant(context, sender.id), 'removed');
    });

    expect(await outcome).toBe('connection_replaced');
  });

  it('changes nothing when it comes from the host of another meeting', async () => {
    const sender = await joinAsHost(server, account, await scheduleMeeting(server, account));
    const payload = await buildPayload(scenario);
    await waitForDueJobs(server);
    const expectedState = await readFreshSnapshot(server, host);

    const outcome = await attemptCommand(sender, name, payload);

    expect(outcome).not.toBe('internal_error');
    expect(await readFreshSnapshot(server, host)).toEqual(expectedState);
  });
});
