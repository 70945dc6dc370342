import { AppError } from '@xinglin/protocol';
import type { Logger } from 'pino';
import { ValidationError, type AnySchema, type InferType } from 'yup';

/** Returns the normalized input without unknown fields, or throws `invalid_request`. */
export function parseInput<Schema extends AnySchema>(schema: Schema, input: unknown): InferType<Schema> {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup throws a TypeError for input keys such as `constructor`.
    const field = error instanceof ValidationError ? error.path : undefined;
    const reason = error instanceof ValidationError ? error.message.slice(0, 200) : 'malformed input';
    throw new AppError('invalid_request', `${field || 'input'}: ${reason}`, field ? { field } : undefined);
  }
}

/** Logs an unexpected error and hides its text from the client. */
export function toClientError(error: unknown, logger: Logger): AppError {
  if (error instanceof AppError) {
    return error;
  }
  logger.error({ error }, 'Request failed');
  return new AppError('internal_error', 'The server failed to process the request');
}
