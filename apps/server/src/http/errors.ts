import { AppError, type ErrorCode } from '@xinglin/protocol';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { toClientError } from '../validation';

const DEFAULT_STATUS = 409;

const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_request: 400,
  invalid_authorization_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  forbidden: 403,
  wrong_passcode: 403,
  invitation_revoked: 403,
  meeting_ended: 403,
  meeting_not_open: 403,
  meeting_locked: 403,
  meeting_full: 403,
  participant_removed: 403,
  participant_denied: 403,
  not_found: 404,
  meeting_not_found: 404,
  payload_too_large: 413,
  file_too_large: 413,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  timeout: 504,
  storage_full: 507,
};

export function getHttpStatus(code: ErrorCode): number {
  return STATUS_BY_CODE[code] ?? DEFAULT_STATUS;
}

/** Express and its body parsers report a bad request as an error with a 4xx `status`. */
function convertExpressError(error: unknown): unknown {
  if (!(error instanceof Error && 'status' in error && Number(error.status) < 500)) {
    return error;
  }
  switch (error.status) {
    case 404:
      return new AppError('not_found', 'The requested file does not exist');
    case 413:
      return new AppError('payload_too_large', 'The request body exceeds the size limit');
    default:
      return new AppError('invalid_request', 'The request URL, headers or body are malformed');
  }
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const clientError = toClientError(convertExpressError(error), logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (clientError.details?.retryAfterSeconds) {
      response.set('Retry-After', String(clientError.details.retryAfterSeconds));
    }
    response.status(getHttpStatus(clientError.code)).json({ error: clientError.toBody() });
  };
}
