import { fileURLToPath } from 'node:url';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runSchemaMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/jobLogger';
import type { Database } from './pool';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  const client = await database.connect();
  try {
    // Serializes processes that start together. Destroying the client releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtext('xinglin_migrations'))`);
    await runJobQueueMigrations({ pgPool: database, logger: createJobLogger(logger) });
    await runSchemaMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release(true);
  }
}
