import { APP_URL_SCHEME, SIGN_IN_REDIRECT_PATH } from '@xinglin/protocol';
import cors from 'cors';
import express, { type RequestHandler } from 'express';
import onHeaders from 'on-headers';
import { readConfig, type Environment } from '../../apps/server/src/config';
import { createServer, type RunningServer } from '../../apps/server/src/createServer';
import { createLogger } from '../../apps/server/src/logger';
import { JanusMediaServer } from '../../apps/server/src/media/janus/JanusMediaServer';
import { FfmpegRecordingComposer } from '../../apps/server/src/recordings/composer/FfmpegRecordingComposer';
import { generateToken } from '../../apps/server/src/security/secrets';
import { FakeMediaServer } from './FakeMediaServer';
import { FakeRecordingComposer } from './FakeRecordingComposer';

export interface DevServerOptions {
  /** Settings as in `.env.example`. Without `JANUS_URLS`, the server gets the fake media. */
  settings: Environment;
  /** The origin of the browser preview, which needs CORS and a sign-in redirect that a phone does not. */
  previewUrl?: string;
}

// The preview is another origin. It opens the sign-in page as a popup, and embeds images and videos.
const removeIsolationHeaders: RequestHandler = (_request, response, next) => {
  onHeaders(response, () => {
    response.removeHeader('Cross-Origin-Opener-Policy');
    response.removeHeader('Cross-Origin-Resource-Policy');
  });
  next();
};

export function createDevServer({ settings, previewUrl }: DevServerOptions): Promise<RunningServer> {
  const config = readConfig({
    SIGNING_SECRET: generateToken(),
    JANUS_API_SECRET: generateToken(),
    ...settings,
    JANUS_URLS: settings.JANUS_URLS ?? 'ws://unused.invalid',
  });
  const logger = createLogger(config.logLevel);
  const app = express();
  const signInRedirectUris = [`${APP_URL_SCHEME}://${SIGN_IN_REDIRECT_PATH}`];
  if (previewUrl) {
    app.use(cors({ origin: previewUrl, exposedHeaders: '*', maxAge: 600 }), removeIsolationHeaders);
    signInRedirectUris.push(`${previewUrl}/${SIGN_IN_REDIRECT_PATH}`);
  }
  const media = settings.JANUS_URLS
    ? { mediaServer: new JanusMediaServer(config, logger), recordingComposer: new FfmpegRecordingComposer() }
    : { mediaServer: new FakeMediaServer(), recordingComposer: new FakeRecordingComposer() };
  return createServer({ config, logger, ...media, signInRedirectUris }, app);
}
