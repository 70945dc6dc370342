import { runEntryPoint, stopOnSignal } from '../apps/server/src/startup';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, spawnExpo } from './expo';
import { PREVIEW_PORT, PREVIEW_URL, startSeededServer } from './server/startSeededServer';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const SIMULATED_PARTICIPANT_COUNT = 5;

await runEntryPoint(async () => {
  const server = await startSeededServer(SIMULATED_PARTICIPANT_COUNT);
  console.log(
    `  Preview       ${PREVIEW_URL}\n  Metro         port ${METRO_PORT}, for a development build on a phone\n`,
  );

  const bundlers = [
    spawnExpo(MOBILE_DIRECTORY, ['start', '--dev-client', '--port', METRO_PORT], {
      EXPO_PUBLIC_API_URL: server.url,
    }),
    spawnExpo(PREVIEW_DIRECTORY, ['start', '--port', PREVIEW_PORT], {
      EXPO_PUBLIC_API_URL: server.url,
      EXPO_PUBLIC_FAKE_MEDIA: String(server.usesFakeMedia),
    }),
  ];
  stopOnSignal(async () => {
    bundlers.forEach((bundler) => bundler.kill());
    await server.stop();
  });
});
