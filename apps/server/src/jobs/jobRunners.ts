import type { TaskList } from 'graphile-worker';
import type { Feature, Services } from '../feature';
import { defineJob } from './job';
import { releaseAbandonedJobs } from './queries';
import { superviseJobPool, type ScheduledJobPool } from './superviseJobPool';

const SHARED_POOL_CONCURRENCY = 4;

async function runMaintenance({ database, logger }: Services, features: Feature[]): Promise<void> {
  await releaseAbandonedJobs(database);
  for (const feature of features) {
    await feature.runMaintenance?.().catch((error: unknown) => logger.error({ error }, 'Maintenance failed'));
  }
}

/** Returns a function that stops the runners. */
export function startJobRunners(services: Services, features: Feature[]): () => Promise<void> {
  const sharedPool: ScheduledJobPool = {
    jobs: features.reduce<TaskList>(
      (jobs, feature) => ({ ...jobs, ...feature.jobs }),
      defineJob('run_maintenance', () => runMaintenance(services, features)),
    ),
    concurrency: SHARED_POOL_CONCURRENCY,
    cronItems: [{ task: 'run_maintenance', match: '* * * * *' }],
  };
  const pools = [sharedPool, ...features.flatMap(({ jobPool }) => jobPool ?? [])];
  const controller = new AbortController();
  const supervisors = pools.map((pool) => superviseJobPool(services, pool, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(supervisors);
  };
}
