import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level: string, message: string) => {
    logger[level === 'error' ? 'error' : 'debug'](message);
  });
}
