import pg from 'pg';
import type { Logger } from 'pino';
import { describeError, StartupError } from '../startup';

export const DEFAULT_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_TIMEOUT_MS = 5 * 60_000;
// Releases the meeting locks of a process that is frozen or cut off from the network.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** With the system's default delay, a connection to a host that has crashed looks open for 2 hours. */
export const KEEP_ALIVE_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

export type Database = pg.Pool;
export type Transaction = pg.PoolClient;
export type Queryable = Database | Transaction;

export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize: number = DEFAULT_POOL_SIZE,
): Promise<Database> {
  const database = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    ...KEEP_ALIVE_OPTIONS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a PostgreSQL restart would be an uncaught exception.
  const logError = (error: Error): void => logger.warn({ error }, 'PostgreSQL connection failed');
  database.on('error', logError);
  database.on('connect', (client) => client.on('error', logError));
  try {
    await database.query('SELECT 1');
  } catch (error) {
    await database.end();
    throw new StartupError(
      `DATABASE_URL is unreachable (${describeError(error)}): start PostgreSQL, or correct the address, role and database name.`,
    );
  }
  return database;
}

export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const transaction = await database.connect();
  try {
    await transaction.query('BEGIN');
    const result = await operation(transaction);
    await transaction.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a lost connection, which the pool discards. `error` says why it was lost.
    await transaction.query('ROLLBACK').catch(() => undefined);
    throw error;
  } finally {
    transaction.release();
  }
}
