import { countCodePoints } from '@xinglin/protocol';
import { insertAuditEntry } from '../audit/queries';
import { runInTransaction, type Database } from '../database/pool';
import { generateToken, hashPassword, hashToken, normalizePassword } from '../security/secrets';
import { consumePasswordLink, upsertPasswordLink, type UserRecord } from './queries';
import { revokeUserAccess } from './revocation';

export const PASSWORD_LINK_LIFETIME_HOURS = 72;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
const MIN_DISTINCT_PASSWORD_CHARACTERS = 5;

export type PasswordErrorCode = 'invalid_length' | 'too_simple' | 'mismatch';

export function findPasswordError(password: string, confirmation: string): PasswordErrorCode | undefined {
  const normalized = normalizePassword(password);
  const length = countCodePoints(normalized);
  if (length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    return 'invalid_length';
  }
  // Digits alone are usually a phone number.
  if (/^\d+$/.test(normalized) || new Set(normalized).size < MIN_DISTINCT_PASSWORD_CHARACTERS) {
    return 'too_simple';
  }
  return normalized === normalizePassword(confirmation) ? undefined : 'mismatch';
}

/** Returns the URL of the page on which the user sets a password, and revokes their earlier link. */
export async function issuePasswordLink(
  database: Database,
  publicUrl: string,
  user: UserRecord,
): Promise<string> {
  const token = generateToken();
  await runInTransaction(database, async (transaction) => {
    await upsertPasswordLink(transaction, user.id, hashToken(token), PASSWORD_LINK_LIFETIME_HOURS);
    await insertAuditEntry(transaction, { action: 'account.password_link_issued', target: user });
  });
  return `${publicUrl}/set-password?token=${token}`;
}

/** Signs the user out everywhere. Returns `undefined` when the link is expired, revoked or used. */
export async function setPassword(
  database: Database,
  token: string,
  password: string,
): Promise<UserRecord | undefined> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(database, async (transaction) => {
    const user = await consumePasswordLink(transaction, hashToken(token), passwordHash);
    if (user) {
      await revokeUserAccess(transaction, user.id);
      await insertAuditEntry(transaction, { action: 'account.password_set', actor: user });
    }
    return user;
  });
}
