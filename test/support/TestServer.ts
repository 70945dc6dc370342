import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDevServer, type DevServerOptions } from '../../dev/server/createDevServer';
import { createDatabaseIfMissing, dropDatabase, getDevDatabaseUrl } from '../../dev/server/databases';
import { findFreePort } from '../../dev/ports';
import { generateToken } from '../../apps/server/src/security/secrets';
import type { RunningServer } from '../../apps/server/src/createServer';

export interface RequestOptions {
  body?: unknown;
  token?: string;
  address?: string;
}

/** The real server on a database and a data directory of its own. */
export class TestServer {
  private running!: RunningServer;

  private constructor(readonly options: DevServerOptions) {}

  static async launch({ settings, previewUrl }: Partial<DevServerOptions> = {}) {
    const port = await findFreePort();
    const databaseUrl = getDevDatabaseUrl(`xinglin_test_${randomUUID().replaceAll('-', '')}`);
    await createDatabaseIfMissing(databaseUrl);
    const server = new TestServer({
      previewUrl,
      settings: {
        DATABASE_URL: databaseUrl,
        DATA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'xinglin-data-')),
        PORT: String(port),
        PUBLIC_URL: `http://${settings?.HOST ?? '127.0.0.1'}:${port}`,
        SIGNING_SECRET: generateToken(),
        // Lets a test choose its client address with X-Forwarded-For.
        TRUSTED_PROXY_COUNT: '1',
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
        ...settings,
      },
    });
    await server.start();
    return server;
  }

  get url() {
    return this.services.config.publicUrl;
  }

  get services() {
    return this.running.services;
  }

  get database() {
    return this.services.database;
  }

  async start() {
    this.running = await createDevServer(this.options);
  }

  /** Keeps the data, so that `start` acts as a restart. */
  async stop() {
    await this.running.stop();
  }

  async destroy() {
    await this.stop();
    await dropDatabase(this.services.config.databaseUrl);
    await rm(this.services.config.dataDirectory, { recursive: true, force: true });
  }

  /** Sends a JSON request, and returns the status and the parsed body. */
  async sendRequest(method: string, route: string, { body, token, address }: RequestOptions = {}) {
    const response = await fetch(this.url + route, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(address && { 'x-forwarded-for': address }),
      },
    });
    return { status: response.status, body: response.status === 204 ? undefined : await response.json() };
  }
}
