import { setTimeout as sleep } from 'node:timers/promises';
import type { HeadlessParticipant } from '../../dev/simulation/HeadlessParticipant';
import type { TestServer } from './TestServer';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export async function waitUntil(condition, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Condition was false for ${timeoutMs} ms: ${condition}`);
    }
    await sleep(20);
  }
}

export function waitForDueJobs({ database }: TestServer) {
  return waitUntil(async () => {
    const { rowCount } = await database.query(
      'SELECT FROM graphile_worker.jobs WHERE run_at <= now() AND (attempts < max_attempts OR locked_at IS NOT NULL)',
    );
    return rowCount === 0;
  });
}

/** Simulates elapsed time by moving every stored timestamp back, then waits for the jobs that became due. */
export async function advanceTime(server: TestServer, durationMs) {
  const interval = `interval '${durationMs} milliseconds'`;
  const { rows: tables } = await server.database.query(`
    SELECT table_name AS name, array_agg(column_name::text) AS columns FROM information_schema.columns
    WHERE table_schema = 'public' AND data_type = 'timestamp with time zone'
      AND table_name <> 'audit_entries' AND column_name <> 'heartbeat_at'
    GROUP BY table_name`);
  for (const { name, columns } of tables) {
    const assignments = columns.map((column) => `${column} = ${column} - ${interval}`);
    await server.database.query(`UPDATE ${name} SET ${assignments.join()}`);
  }
  await server.database.query(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => run_at - ${interval}) FROM graphile_worker.jobs`,
  );
  await waitForDueJobs(server);
}

/** Closes the socket without leaving, and waits until the server has recorded it. */
export async function dropConnection({ database }: TestServer, participant: HeadlessParticipant) {
  participant.disconnect();
  await waitUntil(async () => {
    const { rowCount } = await database.query(
      'SELECT FROM participants WHERE id = $1 AND connection_id IS NULL',
      [participant.id],
    );
    return rowCount === 1;
  });
}
