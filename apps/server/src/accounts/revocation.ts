import { insertAuditEntry } from '../audit/queries';
import { runInTransaction, type Database, type Transaction } from '../database/pool';
import { enqueueJob } from '../jobs/job';
import { deleteUserCredentials, updateUserDisabled, type UserRecord } from './queries';

declare module '../jobs/job' {
  interface JobPayloads {
    end_user_participations: { userId: string };
  }
}

/** Ends the user's sessions and links. A job closes their sockets, which any process may hold. */
export async function revokeUserAccess(transaction: Transaction, userId: string): Promise<void> {
  await deleteUserCredentials(transaction, userId);
  await enqueueJob(transaction, 'end_user_participations', { userId });
}

export function disableUser(database: Database, user: UserRecord): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await updateUserDisabled(transaction, user.id, true);
    await revokeUserAccess(transaction, user.id);
    await insertAuditEntry(transaction, { action: 'account.disabled', target: user });
  });
}

export function enableUser(database: Database, user: UserRecord): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await updateUserDisabled(transaction, user.id, false);
    await insertAuditEntry(transaction, { action: 'account.enabled', target: user });
  });
}
