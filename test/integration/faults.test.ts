import { describe, expect, it, onTestFinished } from 'vitest';
import { enqueueJob } from '../../apps/server/src/jobs/job';
import { listChatTexts, sendChat } from '../support/chat';
import { DatabaseProxy } from '../support/DatabaseProxy';
import { waitForBlockedQuery } from '../support/locks';
import { joinAsGuest, startLiveMeeting } from '../support/scenarios';
import { launchProductionProcess, SMALL_POOL } from '../support/serverProcesses';
import { setUpServer } from '../support/setUpServer';
import { waitForDueJobs, waitUntil } from '../support/time';

const server = await setUpServer({ settings: { ...SMALL_POOL, PROCESS_ROLE: 'web' } });

/** The guest is connected to `peer`, which runs the jobs and reaches PostgreSQL through `proxy`. */
async function startCall() {
  const proxy = await DatabaseProxy.launch(server.services.config.databaseUrl);
  const peer = await launchProductionProcess(server, { DATABASE_URL: proxy.databaseUrl });
  onTestFinished(async () => {
    await peer.stop('SIGKILL');
    proxy.stop();
  });
  const { meeting, host } = await startLiveMeeting(server);
  return { proxy, peer, meeting, host, guest: await joinAsGuest(peer, meeting) };
}

/** Runs `injectFault` while the work that `startWork` causes waits for the meeting's lock. */
function interruptWork(meeting, startWork, injectFault) {
  return server.services.runInMeeting(meeting.id, async ({ transaction }) => {
    await startWork();
    await waitForBlockedQuery(transaction);
    await injectFault();
  });
}

function interruptJob(meeting, injectFault) {
  const startJob = () => enqueueJob(server.database, 'end_idle_meeting', { meetingId: meeting.id });
  return interruptWork(meeting, startJob, injectFault);
}

async function getHealthStatus({ url }, endpointName) {
  return (await fetch(`${url}/health/${endpointName}`)).status;
}

describe('a process that is killed', () => {
  it('loses no acknowledged message', async () => {
    const { peer, guest } = await startCall();
    const acknowledgedTexts = [];
    const sends = Array.from({ length: 40 }, (_, index) =>
      sendChat(guest, `Message ${index}`).then(() => acknowledgedTexts.push(`Message ${index}`)),
    );
    await sends[9];

    await Promise.allSettled([peer.stop('SIGKILL'), ...sends]);
    await peer.start();
    await guest.connect();

    expect(listChatTexts(guest).slice(0, acknowledgedTexts.length)).toEqual(acknowledgedTexts);
  });

  it('has its job in progress run again after a minute', async () => {
    const { peer, meeting } = await startCall();
    await interruptJob(meeting, () => peer.stop('SIGKILL'));
    await server.database.query(`UPDATE job_pools SET heartbeat_at = heartbeat_at - interval '1 minute'`);
    const { rowCount: lockedJobCount } = await server.database.query(
      `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'
       WHERE locked_at IS NOT NULL`,
    );

    await peer.start();
    await enqueueJob(server.database, 'run_maintenance', {});

    expect(lockedJobCount).toBeGreaterThan(0);
    await expect(waitForDueJobs(server)).resolves.toBeUndefined();
  });
});

describe('a process that receives SIGTERM', () => {
  it('acknowledges the command in progress, then exits with code 0', async () => {
    const { peer, meeting, guest } = await startCall();
    const outcomes = [];

    await interruptWork(
      meeting,
      () => outcomes.push(sendChat(guest, 'BP 150/95').then(() => 'acknowledged')),
      () => {
        outcomes.push(peer.stop('SIGTERM'));
        return waitUntil(() => peer.output.includes('Server is stopping'));
      },
    );

    expect(await Promise.all(outcomes)).toEqual(['acknowledged', 0]);
  });
});

describe('a process that loses PostgreSQL', () => {
  it('is live but not ready', async () => {
    const { proxy, peer } = await startCall();

    proxy.stop();

    expect([await getHealthStatus(peer, 'live'), await getHealthStatus(peer, 'ready')]).toEqual([200, 503]);
  });

  it('delivers the events that it missed on the same socket', async () => {
    const { proxy, host, guest } = await startCall();
    proxy.stop();
    await sendChat(host, 'BP 150/95');

    await proxy.start();

    await expect.poll(() => listChatTexts(guest)).toEqual(['BP 150/95']);
  });

  it('runs commands and jobs again, although a job was in progress', async () => {
    const { proxy, peer, meeting, host, guest } = await startCall();
    await host.sendCommand('participant.setRole', { participantId: guest.id, role: 'cohost' });
    await interruptJob(meeting, () => proxy.stop());
    await waitUntil(() => peer.output.includes('Job pool failed'));

    await proxy.start();
    await guest.sendCommand('recording.start', {});

    await expect.poll(() => guest.state.recording.status).toBe('recording');
  });
});
