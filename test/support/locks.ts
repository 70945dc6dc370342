import type { Transaction } from '../../apps/server/src/database/pool';
import { waitUntil } from './time';

/** Resolves once another connection waits for a lock that `transaction` holds. */
export function waitForBlockedQuery(transaction: Transaction) {
  return waitUntil(async () => {
    const { rowCount } = await transaction.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  });
}
