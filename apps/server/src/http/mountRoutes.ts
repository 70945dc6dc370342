import { AppError } from '@xinglin/protocol';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Feature, Services } from '../feature';
import { createHealthRouter } from '../monitoring/healthRouter';
import type { Monitor } from '../monitoring/Monitor';
import { STATIC_DIRECTORY } from '../pages/renderPage';
import { createErrorHandler } from './errors';
import { createRateLimitRouter } from './rateLimitRouter';

const MAX_BODY_SIZE = '16kb';

function toContentSecuritySource(uri: string): string {
  const url = new URL(uri);
  return url.origin === 'null' ? url.protocol : url.origin;
}

export function mountRoutes(
  app: Express,
  { config, database, logger, signInRedirectUris }: Services,
  features: Feature[],
  monitor: Monitor,
): void {
  app.set('trust proxy', config.trustedProxyCount);
  app.use(monitor.recordRequest);
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          baseUri: ["'none'"],
          frameAncestors: ["'none'"],
          // Browsers apply form-action to the redirect that follows a submission.
          formAction: ["'self'", ...signInRedirectUris.map(toContentSecuritySource)],
        },
      },
    }),
  );
  app.use(createRateLimitRouter());
  app.use('/static', express.static(STATIC_DIRECTORY, { maxAge: '1h' }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createHealthRouter(database));
  app.use(express.json({ limit: MAX_BODY_SIZE }), express.urlencoded({ limit: MAX_BODY_SIZE }));
  app.use(features.flatMap((feature) => feature.router ?? []));
  app.use((request) => {
    throw new AppError('not_found', `No route matches this ${request.method} request`);
  });
  app.use(createErrorHandler(logger));
}
