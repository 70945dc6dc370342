import type { JobHelpers, TaskList } from 'graphile-worker';
import type { Queryable } from '../database/pool';
import { queryRows } from '../database/sql';

/** Each feature adds its job names and payload types to this interface by declaration merging. */
export interface JobPayloads {
  run_maintenance: object;
}
export type JobName = keyof JobPayloads;

export interface JobOptions {
  runAt?: Date;
  /** A pending job with the same name and key is replaced. */
  key?: string;
  maxAttempts?: number;
  /** Lower values run first. */
  priority?: number;
}

/** Pass the transaction of the write that needs the job, so that both commit or neither does. */
export async function enqueueJob<Name extends JobName>(
  database: Queryable,
  name: Name,
  payload: JobPayloads[Name],
  { runAt, key, maxAttempts, priority }: JobOptions = {},
): Promise<void> {
  await queryRows(
    database,
    `SELECT FROM graphile_worker.add_job($1, $2, run_at => $3, job_key => $4, max_attempts => $5, priority => $6)`,
    [name, JSON.stringify(payload), runAt, key && `${name}:${key}`, maxAttempts, priority],
  );
}

export function defineJob<Name extends JobName>(
  name: Name,
  run: (payload: JobPayloads[Name], helpers: JobHelpers) => Promise<void>,
): TaskList {
  return { [name]: (payload, helpers) => run(payload as JobPayloads[Name], helpers) };
}
