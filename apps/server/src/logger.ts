import { pino, type Logger } from 'pino';

/** Omits the other fields of an error: those of pg and body-parser hold row values and request bodies. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
