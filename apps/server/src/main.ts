import { APP_URL_SCHEME, SIGN_IN_REDIRECT_PATH } from '@xinglin/protocol';
import { readConfig } from './config';
import { createServer } from './createServer';
import { readEnvironment } from './environment';
import { createLogger } from './logger';
import { JanusMediaServer } from './media/janus/JanusMediaServer';
import { FfmpegRecordingComposer } from './recordings/composer/FfmpegRecordingComposer';
import { runEntryPoint, stopOnSignal } from './startup';

await runEntryPoint(async () => {
  const config = readConfig(readEnvironment());
  const logger = createLogger(config.logLevel);
  const server = await createServer({
    config,
    logger,
    mediaServer: new JanusMediaServer(config, logger),
    recordingComposer: new FfmpegRecordingComposer(),
    signInRedirectUris: [`${APP_URL_SCHEME}://${SIGN_IN_REDIRECT_PATH}`],
  });
  stopOnSignal(server.stop);
});
