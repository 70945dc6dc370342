import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import http from 'node:http';
import express, { type Express } from 'express';
import type { Config } from './config';
import { createFeatures } from './createFeatures';
import { migrateDatabase } from './database/migrate';
import { connectDatabase } from './database/pool';
import type { ServerDependencies, Services } from './feature';
import { mountRoutes } from './http/mountRoutes';
import { startJobRunners } from './jobs/jobRunners';
import { createMetricsApp } from './monitoring/metricsApp';
import { Monitor } from './monitoring/Monitor';
import { startSocketServer } from './realtime/socketServer';
import { describeError, StartupError } from './startup';

export interface RunningServer {
  services: Services;
  stop: () => Promise<void>;
}

async function prepareDataDirectory({ dataDirectory }: Config): Promise<void> {
  try {
    await mkdir(dataDirectory, { recursive: true, mode: 0o750 });
    await access(dataDirectory, constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `DATA_DIRECTORY is not writable (${describeError(error)}): choose a directory that this user owns.`,
    );
  }
}

async function listenOnPort(
  httpServer: http.Server,
  { host, port }: { host: string; port: number },
  settingNames: string,
): Promise<void> {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(
      `${settingNames} cannot be bound (${describeError(error)}): choose a local address and a free port.`,
    );
  }
}

/** Migrates the database and starts listening. An entry point may pass an `app` that has middleware already. */
export async function createServer(
  dependencies: ServerDependencies,
  app: Express = express(),
): Promise<RunningServer> {
  const { config, logger, mediaServer } = dependencies;
  await prepareDataDirectory(config);
  const database = await connectDatabase(config.databaseUrl, logger, config.databasePoolSize);
  await migrateDatabase(database, logger);

  const { services, features } = createFeatures(dependencies, database);
  const monitor = new Monitor(logger);
  const shutdownSteps: (() => Promise<void> | void)[] = [];
  if (config.processRole !== 'jobs') {
    mountRoutes(app, services, features, monitor);
    const httpServer = http.createServer(app);
    shutdownSteps.push(await startSocketServer(httpServer, services, features, monitor));
    await listenOnPort(httpServer, config, 'HOST and PORT');
    logger.info({ host: config.host, port: config.port }, 'Listening for clients');
  }
  if (config.processRole !== 'web') {
    shutdownSteps.push(startJobRunners(services, features));
  }
  if (config.metrics) {
    const metricsServer = http.createServer(createMetricsApp(services, monitor.registry));
    shutdownSteps.push(() => metricsServer.close().closeAllConnections());
    await listenOnPort(metricsServer, config.metrics, 'METRICS_HOST and METRICS_PORT');
  }
  logger.info({ processRole: config.processRole }, 'Server has started');

  return {
    services,
    async stop() {
      logger.info('Server is stopping');
      for (const runStep of shutdownSteps) {
        await runStep();
      }
      mediaServer.disconnect();
      await database.end();
      logger.info('Server has stopped');
    },
  };
}
