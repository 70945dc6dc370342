import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

const DATA_EXCEPTION_CLASS = '22';

/** PostgreSQL's data exceptions and JSON syntax errors quote the value that caused them. */
function isInputQuoted(error: Error): boolean {
  return (
    error instanceof SyntaxError ||
    (error instanceof pg.DatabaseError && String(error.code).startsWith(DATA_EXCEPTION_CLASS))
  );
}

/** Omits the other fields of an error: those of pg and body-parser hold row values and request bodies. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: isInputQuoted(error) ? error.stack?.replace(error.message, '[redacted]') : error.stack,
  };
}

/** Writes one JSON object a line, to standard output unless `destination` is given. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { error: serializeError },
    },
    destination,
  );
}
