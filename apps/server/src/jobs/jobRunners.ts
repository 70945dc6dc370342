import { parseCronItems, run, type CronItem, type Runner, type TaskList } from 'graphile-worker';
import type { Feature, JobPool, Services } from '../feature';
import { defineJob } from './job';
import { createJobLogger } from './jobLogger';

const SHARED_POOL_CONCURRENCY = 4;
// Bounds how late a job with a future `runAt` starts.
const POLL_INTERVAL_MS = 1000;

function startRunner(services: Services, pool: JobPool, cronItems: CronItem[] = []): Promise<Runner> {
  return run({
    pgPool: services.database,
    logger: createJobLogger(services.logger),
    taskList: pool.jobs,
    concurrency: pool.concurrency,
    parsedCronItems: parseCronItems(cronItems),
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
  });
}

async function runMaintenance({ logger }: Services, features: Feature[]): Promise<void> {
  for (const feature of features) {
    await feature.runMaintenance?.().catch((error: unknown) => logger.error({ error }, 'Maintenance failed'));
  }
}

/** Returns a function that stops the runners. */
export async function startJobRunners(services: Services, features: Feature[]): Promise<() => Promise<void>> {
  const sharedJobs = features.reduce<TaskList>(
    (jobs, feature) => ({ ...jobs, ...feature.jobs }),
    defineJob('run_maintenance', () => runMaintenance(services, features)),
  );
  const runners = await Promise.all([
    startRunner(services, { jobs: sharedJobs, concurrency: SHARED_POOL_CONCURRENCY }, [
      { task: 'run_maintenance', match: '* * * * *' },
    ]),
    ...features.flatMap(({ jobPool }) => (jobPool ? [startRunner(services, jobPool)] : [])),
  ]);
  return async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
  };
}
