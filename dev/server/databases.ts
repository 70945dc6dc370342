import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { readDatabaseUrl } from '../../apps/server/src/config';
import { connectDatabase } from '../../apps/server/src/database/pool';
import { createLogger } from '../../apps/server/src/logger';

// Debian's socket directory, and that of Homebrew and Postgres.app.
const SOCKET_DIRECTORY = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';

/** `DATABASE_URL`, or else the local server as the current user. `name` replaces the database's name. */
export function getDevDatabaseUrl(name?: string): string {
  const user = process.env.PGUSER ?? userInfo().username;
  const defaultUrl = `postgresql:///xinglin_dev?host=${process.env.PGHOST ?? SOCKET_DIRECTORY}&user=${user}`;
  const url = new URL(readDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || defaultUrl }));
  url.pathname = name ? `/${name}` : url.pathname;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(sql: string, values: string[] = []): Promise<number> {
  const database = await connectDatabase(getDevDatabaseUrl('postgres'), createLogger('silent'));
  try {
    return (await database.query(sql, values)).rowCount ?? 0;
  } finally {
    await database.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if ((await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name])) === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  // DROP DATABASE WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected.
  await runMaintenanceQuery(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
}
