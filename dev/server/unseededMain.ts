import { runEntryPoint, stopOnSignal } from '../../apps/server/src/startup';
import { createDevServer } from './createDevServer';

await runEntryPoint(async () => {
  const server = await createDevServer({ settings: process.env, previewUrl: process.env.PREVIEW_URL });
  stopOnSignal(server.stop);
});
