import { AppError } from '@xinglin/protocol';
import type { Database } from '../database/pool';
import { queryOptionalRow, queryRow } from '../database/sql';
import { hashToken } from './secrets';

const FAILURE_WINDOW = '10 minutes';

export interface AttemptLimit {
  key: string;
  maxFailureCount: number;
}

function createLimitError({ maxFailureCount }: AttemptLimit): AppError {
  return new AppError('too_many_attempts', `${maxFailureCount} attempts failed within ${FAILURE_WINDOW}`);
}

async function assertBelowLimit(database: Database, limit: AttemptLimit): Promise<void> {
  const exhausted = await queryOptionalRow(
    database,
    'SELECT 1 FROM failed_attempts WHERE key_hash = $1 AND failure_count >= $2 AND expires_at > now()',
    [hashToken(limit.key), limit.maxFailureCount],
  );
  if (exhausted) {
    throw createLimitError(limit);
  }
}

async function recordFailure(database: Database, limit: AttemptLimit): Promise<void> {
  const { failureCount } = await queryRow<{ failureCount: number }>(
    database,
    `INSERT INTO failed_attempts AS existing (key_hash, failure_count, expires_at)
     VALUES ($1, 1, now() + $2::interval)
     ON CONFLICT (key_hash) DO UPDATE SET
       failure_count = CASE WHEN existing.expires_at > now() THEN existing.failure_count + 1 ELSE 1 END,
       expires_at = CASE WHEN existing.expires_at > now() THEN existing.expires_at ELSE excluded.expires_at END
     RETURNING failure_count AS "failureCount"`,
    [hashToken(limit.key), FAILURE_WINDOW],
  );
  if (failureCount > limit.maxFailureCount) {
    throw createLimitError(limit);
  }
}

/**
 * Runs a credential check, of which only a falsy result counts against the limits. The limits are checked
 * again after a success, so that a correct guess among many concurrent wrong ones is not revealed.
 */
export async function runLimitedAttempt<Result>(
  database: Database,
  limits: AttemptLimit[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await Promise.all(limits.map((limit) => assertBelowLimit(database, limit)));
  const result = await attempt();
  await Promise.all(
    limits.map((limit) => (result ? assertBelowLimit(database, limit) : recordFailure(database, limit))),
  );
  return result;
}

export async function deleteExpiredAttempts(database: Database): Promise<void> {
  await database.query('DELETE FROM failed_attempts WHERE expires_at <= now()');
}
