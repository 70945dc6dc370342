import { runEntryPoint, stopOnSignal } from '../../apps/server/src/startup';
import { startSeededServer } from './startSeededServer';

await runEntryPoint(async () => {
  const server = await startSeededServer(0);
  stopOnSignal(server.stop);
});
