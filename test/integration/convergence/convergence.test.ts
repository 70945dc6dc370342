import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import { getParticipant } from '../../../apps/server/src/participants/queries';
import { readSnapshot } from '../../../apps/server/src/realtime/snapshot';
import type { HeadlessParticipant } from '../../../dev/simulation/HeadlessParticipant';
import { drawQuadrants, generatePhoto, uploadFile } from '../../support/files';
import {
  connectGuest,
  connectWithGrant,
  joinAsGuest,
  joinAsHost,
  joinGuests,
  startLiveMeeting,
} from '../../support/scenarios';
import { launchPeerProcess } from '../../support/serverProcesses';
import { setUpServer } from '../../support/setUpServer';
import { COMMAND_ACTIONS, ignoreRefusal } from './actions';
import { listLeakedEvents } from './visibility';

const CLIENT_COUNT = 6;
const HOST_INDEX = 0;
// For a longer search: PROPERTY_SEED=2 PROPERTY_RUN_COUNT=200 npm run test:server -- convergence
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 8);

const server = await setUpServer();
const peer = await launchPeerProcess(server);
afterAll(() => peer.stop('SIGKILL'));
const photo = await generatePhoto({ image: drawQuadrants({ width: 40, height: 30 }) });

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 3, arbitrary: fc.constant('disconnect') },
    { weight: 14, arbitrary: fc.constant('reconnect') },
    ...Object.entries(COMMAND_ACTIONS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  actorIndex: fc.oneof(fc.constant(HOST_INDEX), fc.nat(CLIENT_COUNT - 1), fc.nat(CLIENT_COUNT - 1)),
  targetIndex: fc.nat(CLIENT_COUNT - 1),
  flag: fc.boolean(),
});
// The steps of one batch run concurrently.
const batchArbitrary = fc.uniqueArray(stepArbitrary, {
  selector: (step) => step.actorIndex,
  minLength: 1,
  maxLength: 4,
});
const scriptArbitrary = fc.noBias(fc.array(batchArbitrary, { maxLength: 100, size: 'max' }));

/** Returns every connection that the script opened. */
async function runScript(batches) {
  const { account, meeting, host } = await startLiveMeeting(server);
  await uploadFile(server, host, photo);
  await uploadFile(peer, host, photo);
  const admitted = await joinGuests(peer, meeting, CLIENT_COUNT - 3);
  await host.sendCommand('meeting.configure', { waitingRoom: true });
  const clients = [host, ...admitted, await joinAsGuest(server, meeting), await connectGuest(peer, meeting)];
  const allClients = [...clients];

  async function reconnectClient(index, endpoint) {
    clients[index] = await connectWithGrant(endpoint, clients[index].grant).catch((error) => {
      ignoreRefusal(error);
      return index === HOST_INDEX ? joinAsHost(server, account, meeting) : joinAsGuest(endpoint, meeting);
    });
    allClients.push(clients[index]);
  }

  async function runStep({ name, actorIndex, targetIndex, flag }) {
    if (name === 'disconnect') {
      clients[actorIndex].disconnect();
    } else if (name === 'reconnect') {
      await reconnectClient(actorIndex, flag ? server : peer);
    } else {
      const [, runAction] = COMMAND_ACTIONS[name];
      await runAction({ actor: clients[actorIndex], target: clients[targetIndex], flag }).catch(
        ignoreRefusal,
      );
    }
  }

  for (const batch of batches) {
    await Promise.all(batch.map(runStep));
  }
  return allClients;
}

function readFreshSnapshot({ id, grant }: HeadlessParticipant) {
  return server.services.runInMeeting(grant.meeting.id, async (context) =>
    readSnapshot(context, await getParticipant(context.transaction, grant.meeting.id, id)),
  );
}

it(
  'keeps each client equal to a fresh snapshot and leaks nothing, whatever clients do',
  { timeout: 600_000 },
  async () => {
    const receivedNames = new Set();

    await fc.assert(
      fc.asyncProperty(scriptArbitrary, async (batches) => {
        const clients = await runScript(batches);

        await vi.waitFor(async () => {
          for (const client of clients.filter(({ socket }) => socket.connected)) {
            const snapshot = await readFreshSnapshot(client);
            expect(client.state).toEqual(snapshot);
          }
        }, 10_000);
        expect(clients.flatMap(({ events }) => listLeakedEvents(events))).toEqual([]);

        for (const client of clients) {
          client.events.forEach(({ name }) => receivedNames.add(name));
          client.disconnect();
        }
      }),
      // A failure that depends on a race does not shrink reliably.
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );

    // Guards against scripts in which the server refuses nearly everything.
    expect([...receivedNames]).toEqual(
      expect.arrayContaining([
        'breakout.open',
        'chat.message',
        'connection.close',
        'layout.deploy',
        'recording.state',
        'share.active',
        'spotlight.set',
        'stroke.added',
      ]),
    );
  },
);
