import { findFreePort } from '../../dev/ports';
import { ServerProcess } from '../../dev/server/ServerProcess';
import { generateToken } from '../../apps/server/src/security/secrets';
import type { TestServer } from './TestServer';

// Keeps several processes in each test worker within PostgreSQL's default of 100 connections.
export const SMALL_POOL = { DATABASE_POOL_SIZE: '6' };

/** Another process with the database, data directory and media of `server`. */
export function launchPeerProcess({ options }: TestServer, settings = {}) {
  return ServerProcess.launch('development', {
    ...options.settings,
    ...SMALL_POOL,
    PROCESS_ROLE: 'all',
    PREVIEW_URL: options.previewUrl,
    ...settings,
  });
}

/** What `npm start` runs, on the database of `server`. Nothing listens at its Janus address. */
export async function launchProductionProcess({ options }: TestServer, settings = {}) {
  return ServerProcess.launch('production', {
    ...options.settings,
    ...SMALL_POOL,
    PROCESS_ROLE: 'all',
    JANUS_URLS: `ws://127.0.0.1:${await findFreePort()}`,
    JANUS_API_SECRET: generateToken(),
    ...settings,
  });
}
