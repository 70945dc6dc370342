import { Router, type Request, type RequestHandler } from 'express';
import { RateLimiter, type RateLimitName } from '../security/rateLimits';
import { hashToken } from '../security/secrets';
import { getBearerToken, getClientAddress } from './request';

// Anyone may call these routes, and most of them compute an Argon2 hash.
const CREDENTIAL_ROUTES = ['/sign-in', '/set-password', '/sessions', '/meetings/resolve'];

function getTokenKey(request: Request): string | undefined {
  const token = getBearerToken(request);
  return token && hashToken(token);
}

/** A request for which `getKey` returns `undefined` is not counted. */
function limitRequests(
  name: RateLimitName,
  getKey: (request: Request) => string | undefined,
): RequestHandler {
  const limiter = new RateLimiter(name);
  return async (request, _response, next) => {
    const key = getKey(request);
    if (key !== undefined) {
      await limiter.recordUse(key);
    }
    next();
  };
}

export function createRateLimitRouter(): Router {
  const limitMeetingWrites = limitRequests('meetingWritesPerToken', getTokenKey);
  const limitCredentialChecks = limitRequests('credentialChecksPerAddress', getClientAddress);
  const router = Router()
    .use(limitRequests('httpRequestsPerAddress', getClientAddress))
    .use(limitRequests('httpRequestsPerToken', getTokenKey))
    .post('/meetings', limitMeetingWrites)
    .put('/meetings/:meetingId', limitMeetingWrites);
  // One route each, because the log names a refused request by its route.
  CREDENTIAL_ROUTES.forEach((route) => router.post(route, limitCredentialChecks));
  return router;
}
