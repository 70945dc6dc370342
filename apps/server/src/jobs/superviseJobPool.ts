import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type CronItem, type WorkerEvents } from 'graphile-worker';
import type { JobPool, Services } from '../feature';
import { createJobLogger } from './jobLogger';
import { POOL_HEARTBEAT_INTERVAL_MS, recordPoolHeartbeat } from './queries';

// Bounds how late a job with a future `runAt` starts.
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 1000;

export interface ScheduledJobPool extends JobPool {
  cronItems?: CronItem[];
}

/** Resolves when the pool has stopped, because of `signal` or by itself. */
async function runJobPool(
  { database, logger }: Services,
  pool: ScheduledJobPool,
  signal: AbortSignal,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  let heartbeatTimer: NodeJS.Timeout | undefined;
  events.once('pool:create', ({ workerPool }) => {
    heartbeatTimer = setInterval(() => {
      recordPoolHeartbeat(database, workerPool.id).catch((error: unknown) =>
        logger.warn({ error }, 'Job pool heartbeat failed'),
      );
    }, POOL_HEARTBEAT_INTERVAL_MS);
  });
  const runner = await run({
    events,
    pgPool: database,
    logger: createJobLogger(logger),
    taskList: pool.jobs,
    concurrency: pool.concurrency,
    parsedCronItems: parseCronItems(pool.cronItems ?? []),
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // Without batching, a job that ends while PostgreSQL is down causes an unhandled rejection.
    // With it, only the pool stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  try {
    if (!signal.aborted) {
      await Promise.race([runner.promise, once(signal, 'abort')]);
    }
    if (signal.aborted) {
      await runner.stop();
    }
  } finally {
    clearInterval(heartbeatTimer);
  }
}

/** Keeps a pool of workers running until `signal` is aborted. */
export async function superviseJobPool(
  services: Services,
  pool: ScheduledJobPool,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await runJobPool(services, pool, signal).catch((error: unknown) =>
      services.logger.error({ error }, 'Job pool failed'),
    );
    if (!signal.aborted) {
      await sleep(RESTART_DELAY_MS);
    }
  }
}
