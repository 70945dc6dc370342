import { Router, type Request, type Response } from 'express';
import { object, string } from 'yup';
import type { Database } from '../database/pool';
import { getPageLanguage } from '../pages/renderPage';
import { hashToken } from '../security/secrets';
import { parseInput } from '../validation';
import { findPasswordError, setPassword } from './passwordLinks';
import { findUserByPasswordLink } from './queries';
import { renderExpiredLinkPage, renderPasswordFormPage, renderPasswordSavedPage } from './setPasswordPage';

const passwordFormSchema = object({
  password: string().strict().defined(),
  confirmation: string().strict().defined(),
});

/** Ignores what follows the token, since a messenger may take the next punctuation mark into the link. */
function getLinkToken({ query }: Request): string {
  return typeof query.token === 'string' ? (/^[\w-]+/.exec(query.token)?.[0] ?? '') : '';
}

function sendExpiredLinkPage(request: Request, response: Response): void {
  response.status(410).send(renderExpiredLinkPage(getPageLanguage(request)));
}

export function createPasswordRouter(database: Database): Router {
  const router = Router();

  // Opening the link does not use it up, because messengers fetch links to preview them.
  router.get('/set-password', async (request, response) => {
    const user = await findUserByPasswordLink(database, hashToken(getLinkToken(request)));
    if (!user) {
      sendExpiredLinkPage(request, response);
      return;
    }
    response.send(renderPasswordFormPage(getPageLanguage(request), user));
  });

  router.post('/set-password', async (request, response) => {
    const token = getLinkToken(request);
    const { password, confirmation } = parseInput(passwordFormSchema, request.body);
    const user = await findUserByPasswordLink(database, hashToken(token));
    const errorCode = findPasswordError(password, confirmation);
    if (user && errorCode) {
      response.status(400).send(renderPasswordFormPage(getPageLanguage(request), user, errorCode));
    } else if (user && (await setPassword(database, token, password))) {
      response.send(renderPasswordSavedPage(getPageLanguage(request), user));
    } else {
      sendExpiredLinkPage(request, response);
    }
  });

  return router;
}
