import { afterAll } from 'vitest';
import { TestServer } from './TestServer';

/** Launches a server for the tests of one file. */
export async function setUpServer(options?: Parameters<typeof TestServer.launch>[0]) {
  const server = await TestServer.launch(options);
  afterAll(() => server.destroy());
  return server;
}
