import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { formatMeetingNumber } from '@xinglin/protocol';
import which from 'which';
import { JanusProcess } from '../janus/JanusProcess';
import { startSimulatedParticipants } from '../simulation/simulatedParticipants';
import { createDevServer } from './createDevServer';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases';
import { SEED_HOST, SEED_MEETING_NUMBER, seedDatabase } from './seed';

export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export interface SeededServer {
  url: string;
  usesFakeMedia: boolean;
  stop: () => Promise<void>;
}

/** Reads the options `--fake-media` and `--participants COUNT` from the command line. */
export async function startSeededServer(defaultParticipantCount: number): Promise<SeededServer> {
  const { values: options } = parseArgs({
    options: { 'fake-media': { type: 'boolean' }, participants: { type: 'string' } },
  });
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const usesFakeMedia = options['fake-media'] === true || !(await which('janus', { nothrow: true }));
  const janus = usesFakeMedia ? undefined : await JanusProcess.launch();
  const server = await createDevServer({
    previewUrl: PREVIEW_URL,
    settings: {
      PUBLIC_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://localhost:${Number(process.env.PORT) || 4000}`,
      DATA_DIRECTORY: fileURLToPath(new URL('../../.data', import.meta.url)),
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: databaseUrl,
      JANUS_URLS: janus?.url,
      ...(janus && { JANUS_API_SECRET: janus.apiSecret }),
    },
  });
  const { publicUrl, port } = server.services.config;
  await seedDatabase(server.services);
  const stopParticipants = await startSimulatedParticipants({
    serverUrl: `http://127.0.0.1:${port}`,
    meetingNumber: SEED_MEETING_NUMBER,
    participantCount: Number(options.participants ?? defaultParticipantCount),
    publishesVideo: !usesFakeMedia,
  });

  console.log(`
  Server        ${publicUrl}
  Media         ${usesFakeMedia ? 'FAKE: drawn portraits and no sound (--fake-media, or janus is not on PATH)' : 'Janus'}
  Test login    ${SEED_HOST.email} / ${SEED_HOST.password}
  Live meeting  ${formatMeetingNumber(SEED_MEETING_NUMBER)}`);

  return {
    url: publicUrl,
    usesFakeMedia,
    async stop() {
      await stopParticipants();
      await server.stop();
      await janus?.stop();
    },
  };
}
