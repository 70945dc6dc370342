import express, { type Express } from 'express';
import { collectDefaultMetrics, Gauge, type Registry } from 'prom-client';
import type { Services } from '../feature';
import { readFreeBytes } from '../fileSystem';
import { countJobs } from '../jobs/queries';
import { createHealthRouter } from './healthRouter';

interface SampledGauge {
  name: string;
  help: string;
  readValue: () => number | Promise<number>;
}

function listSampledGauges({ config, database, mediaServer }: Services): SampledGauge[] {
  return [
    {
      name: 'xinglin_database_waiting_clients',
      help: 'Operations that wait for a connection from the pool',
      readValue: () => database.waitingCount,
    },
    {
      name: 'xinglin_jobs_due',
      help: 'Jobs that are due and that no worker has started',
      readValue: async () => (await countJobs(database)).due,
    },
    {
      name: 'xinglin_jobs_failed',
      help: 'Jobs that have used all their attempts',
      readValue: async () => (await countJobs(database)).failed,
    },
    {
      name: 'xinglin_media_instances_reachable',
      help: 'Janus instances that this process can reach',
      readValue: async () => (await mediaServer.listAvailableInstanceIds()).length,
    },
    {
      name: 'xinglin_data_directory_free_bytes',
      help: 'Free space on the file system of DATA_DIRECTORY',
      readValue: () => readFreeBytes(config.dataDirectory),
    },
  ];
}

/** The app of the private port: Prometheus metrics and the health endpoints. */
export function createMetricsApp(services: Services, registry: Registry): Express {
  collectDefaultMetrics({ register: registry });
  for (const { name, help, readValue } of listSampledGauges(services)) {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        // One unreachable dependency must not fail the whole scrape.
        this.set(await Promise.resolve(readValue()).catch(() => NaN));
      },
    });
  }
  return express()
    .use(createHealthRouter(services.database))
    .get('/metrics', async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    });
}
