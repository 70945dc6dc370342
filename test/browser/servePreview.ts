import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { PREVIEW_BUILD_DIRECTORY } from './buildPreview';

export async function servePreview() {
  const server = express()
    .use(express.static(PREVIEW_BUILD_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_BUILD_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
