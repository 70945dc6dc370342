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

async function listenOnPort(httpServer: http.Server, { host, port }: Config): Promise<void> {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(
      `HOST and PORT cannot be bound (${describeError(error)}): choose a local address and a free port.`,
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
  const database = await connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database, logger);

  const { services, features } = createFeatures(dependencies, database);
  mountRoutes(app, services, features);
  const httpServer = http.createServer(app);
  const stopSocketServer = await startSocketServer(httpServer, services, features);
  const stopJobRunners = await startJobRunners(services, features);
  await listenOnPort(httpServer, config);

  return {
    services,
    async stop() {
      await stopSocketServer();
      await stopJobRunners();
      mediaServer.disconnect();
      await database.end();
    },
  };
}
