import { Logger as JobLogger, type Job } from 'graphile-worker';
import type { Logger } from 'pino';

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level: string, message: string, meta?: { job?: Job; error?: unknown }) => {
    if (meta?.job && meta.error) {
      // graphile-worker's own message quotes the error's text, which must pass through the serializer.
      const { task_identifier: jobName, attempts: attemptCount } = meta.job;
      logger.error({ error: meta.error, jobName, attemptCount }, 'Job failed');
    } else {
      logger[level === 'error' ? 'error' : 'debug'](message);
    }
  });
}
