import { hasErrorCode, sessionRequestSchema } from '@xinglin/protocol';
import { Router } from 'express';
import { object, string } from 'yup';
import type { Services } from '../feature';
import { authenticateUser } from '../http/authentication';
import { getHttpStatus } from '../http/errors';
import { getClientAddress } from '../http/request';
import { getPageLanguage } from '../pages/renderPage';
import { parseInput } from '../validation';
import { toUser } from './queries';
import { createSession, credentialsSchema, issueAuthorizationCode, revokeSession } from './service';
import { renderSignInPage } from './signInPage';

export function createAccountRouter(services: Services): Router {
  const { database, signInRedirectUris } = services;
  const router = Router();
  const signInQuerySchema = object({
    redirectUri: string().strict().required().oneOf(signInRedirectUris),
    codeChallenge: string()
      .strict()
      .required()
      .matches(/^[\w-]{43}$/),
  });

  router.get('/sign-in', (request, response) => {
    parseInput(signInQuerySchema, request.query);
    response.send(renderSignInPage(getPageLanguage(request)));
  });

  router.post('/sign-in', async (request, response) => {
    const { redirectUri, codeChallenge } = parseInput(signInQuerySchema, request.query);
    const credentials = parseInput(credentialsSchema, request.body);
    try {
      const code = await issueAuthorizationCode(
        database,
        credentials,
        codeChallenge,
        getClientAddress(request),
      );
      response.redirect(303, `${redirectUri}?code=${code}`);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_credentials', 'too_many_attempts')) {
        throw error;
      }
      const failure = { email: credentials.email, code: error.code };
      response.status(getHttpStatus(error.code)).send(renderSignInPage(getPageLanguage(request), failure));
    }
  });

  router.post('/sessions', async (request, response) => {
    response.status(201).json(await createSession(database, parseInput(sessionRequestSchema, request.body)));
  });

  router.delete('/sessions/current', async (request, response) => {
    await revokeSession(services, await authenticateUser(database, request));
    response.status(204).end();
  });

  router.get('/users/me', async (request, response) => {
    response.json(toUser(await authenticateUser(database, request)));
  });

  return router;
}
