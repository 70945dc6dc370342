import type { Database } from '../database/pool';
import { queryRow } from '../database/sql';

export const POOL_HEARTBEAT_INTERVAL_MS = 5000;
const POOL_HEARTBEAT_TIMEOUT = '1 minute';

export interface JobCounts {
  due: number;
  failed: number;
}

export async function recordPoolHeartbeat(database: Database, poolId: string): Promise<void> {
  await database.query(
    'INSERT INTO job_pools VALUES ($1, now()) ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()',
    [poolId],
  );
}

/** By itself, graphile-worker keeps the jobs of a killed process locked for 4 hours. */
export async function releaseAbandonedJobs(database: Database): Promise<void> {
  // After a PostgreSQL outage every heartbeat is old, so the pools get two intervals to report again.
  await database.query(
    `DELETE FROM job_pools WHERE heartbeat_at < now() - $1::interval
       AND pg_postmaster_start_time() < now() - $2 * interval '1 millisecond'`,
    [POOL_HEARTBEAT_TIMEOUT, 2 * POOL_HEARTBEAT_INTERVAL_MS],
  );
  await database.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - $1::interval
       EXCEPT SELECT id FROM job_pools))`,
    [POOL_HEARTBEAT_TIMEOUT],
  );
}

export function countJobs(database: Database): Promise<JobCounts> {
  return queryRow(
    database,
    `SELECT count(*) FILTER (WHERE locked_at IS NULL AND attempts < max_attempts AND run_at <= now())::int AS due,
            count(*) FILTER (WHERE locked_at IS NULL AND attempts >= max_attempts)::int AS failed
     FROM graphile_worker.jobs`,
  );
}
