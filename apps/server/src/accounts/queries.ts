import type { User } from '@xinglin/protocol';
import type { Queryable, Transaction } from '../database/pool';
import { buildSelectList, queryOptionalRow, queryRows, type ColumnMap } from '../database/sql';

const SESSION_LIFETIME = '30 days';
const AUTHORIZATION_CODE_LIFETIME = '2 minutes';
const CREDENTIAL_TABLES = ['authorization_codes', 'password_links', 'sessions'];

export interface UserRecord {
  id: string;
  email: string;
  displayName: string;
  hospital: string | null;
  passwordHash: string | null;
  disabledAt: Date | null;
  createdAt: Date;
}

export interface AuthenticatedUser extends UserRecord {
  sessionId: string;
}

const USER_FIELDS = buildSelectList({
  id: 'users.id',
  email: 'email',
  displayName: 'display_name',
  hospital: 'hospital',
  passwordHash: 'password_hash',
  disabledAt: 'disabled_at',
  createdAt: 'users.created_at',
} satisfies ColumnMap<UserRecord>);

export function toUser({ id, email, displayName, hospital, createdAt }: UserRecord): User {
  return { id, email, displayName, hospital, createdAt: createdAt.toISOString() };
}

/** Returns `undefined` when the email is taken. */
export function insertUser(
  database: Queryable,
  user: Pick<UserRecord, 'email' | 'displayName' | 'hospital' | 'passwordHash'>,
): Promise<UserRecord | undefined> {
  return queryOptionalRow(
    database,
    `INSERT INTO users (email, display_name, hospital, password_hash) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING RETURNING ${USER_FIELDS}`,
    [user.email, user.displayName, user.hospital, user.passwordHash],
  );
}

export function findUserByEmail(database: Queryable, email: string): Promise<UserRecord | undefined> {
  return queryOptionalRow(database, `SELECT ${USER_FIELDS} FROM users WHERE email = $1`, [email]);
}

export function listUsers(database: Queryable): Promise<UserRecord[]> {
  return queryRows(database, `SELECT ${USER_FIELDS} FROM users ORDER BY email`);
}

export async function updateUserDisabled(
  transaction: Transaction,
  userId: string,
  isDisabled: boolean,
): Promise<void> {
  await transaction.query('UPDATE users SET disabled_at = CASE WHEN $2 THEN now() END WHERE id = $1', [
    userId,
    isDisabled,
  ]);
}

export function findUserBySession(
  database: Queryable,
  tokenHash: string,
): Promise<AuthenticatedUser | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${USER_FIELDS}, sessions.id AS "sessionId" FROM sessions JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND expires_at > now() AND disabled_at IS NULL`,
    [tokenHash],
  );
}

export async function findSessionTokenHash(
  database: Queryable,
  sessionId: string,
): Promise<string | undefined> {
  const session = await queryOptionalRow<{ tokenHash: string }>(
    database,
    'SELECT token_hash AS "tokenHash" FROM sessions WHERE id = $1',
    [sessionId],
  );
  return session?.tokenHash;
}

export async function insertSession(database: Queryable, userId: string, tokenHash: string): Promise<void> {
  await database.query(
    'INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, now() + $3::interval)',
    [userId, tokenHash, SESSION_LIFETIME],
  );
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Returns `false` when the account has been disabled or given another password since `user` was read. */
export async function insertAuthorizationCode(
  database: Queryable,
  user: UserRecord,
  codeHash: string,
  codeChallenge: string,
): Promise<boolean> {
  // FOR SHARE waits for a revocation in progress, which could not delete a code that it does not see.
  const { rowCount } = await database.query(
    `INSERT INTO authorization_codes (user_id, code_hash, code_challenge, expires_at)
     SELECT id, $3, $4, now() + $5::interval FROM users
     WHERE id = $1 AND password_hash = $2 AND disabled_at IS NULL FOR SHARE`,
    [user.id, user.passwordHash, codeHash, codeChallenge, AUTHORIZATION_CODE_LIFETIME],
  );
  return rowCount === 1;
}

export function consumeAuthorizationCode(
  database: Queryable,
  codeHash: string,
  codeChallenge: string,
): Promise<UserRecord | undefined> {
  return queryOptionalRow(
    database,
    `DELETE FROM authorization_codes USING users
     WHERE users.id = user_id AND code_hash = $1 AND code_challenge = $2
       AND expires_at > now() AND disabled_at IS NULL
     RETURNING ${USER_FIELDS}`,
    [codeHash, codeChallenge],
  );
}

export async function upsertPasswordLink(
  transaction: Transaction,
  userId: string,
  tokenHash: string,
  lifetimeHours: number,
): Promise<void> {
  await transaction.query(
    `INSERT INTO password_links (user_id, token_hash, expires_at) VALUES ($1, $2, now() + $3 * interval '1 hour')
     ON CONFLICT (user_id) DO UPDATE SET token_hash = excluded.token_hash, expires_at = excluded.expires_at`,
    [userId, tokenHash, lifetimeHours],
  );
}

export function findUserByPasswordLink(
  database: Queryable,
  tokenHash: string,
): Promise<UserRecord | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${USER_FIELDS} FROM password_links JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND expires_at > now() AND disabled_at IS NULL`,
    [tokenHash],
  );
}

/** Deletes the link and stores `passwordHash` for its user. */
export function consumePasswordLink(
  transaction: Transaction,
  tokenHash: string,
  passwordHash: string,
): Promise<UserRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `WITH link AS (DELETE FROM password_links WHERE token_hash = $1 AND expires_at > now() RETURNING user_id)
     UPDATE users SET password_hash = $2 FROM link WHERE users.id = user_id AND disabled_at IS NULL
     RETURNING ${USER_FIELDS}`,
    [tokenHash, passwordHash],
  );
}

export async function deleteUserCredentials(transaction: Transaction, userId: string): Promise<void> {
  for (const table of CREDENTIAL_TABLES) {
    await transaction.query(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
  }
}

export async function deleteExpiredCredentials(database: Queryable): Promise<void> {
  for (const table of CREDENTIAL_TABLES) {
    await database.query(`DELETE FROM ${table} WHERE expires_at <= now()`);
  }
}
