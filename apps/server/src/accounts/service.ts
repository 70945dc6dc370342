import {
  AppError,
  createNormalizedField,
  displayNameField,
  normalizeSingleLineText,
  type SessionGrant,
  type SessionRequest,
} from '@xinglin/protocol';
import { object, string, type InferType } from 'yup';
import { insertAuditEntry } from '../audit/queries';
import { runInTransaction, type Database } from '../database/pool';
import type { Services } from '../feature';
import { endUserParticipations } from '../lifecycle/departure';
import { runLimitedAttempt } from '../security/attemptLimits';
import { generateToken, hashPassword, hashToken, verifyPassword } from '../security/secrets';
import {
  consumeAuthorizationCode,
  deleteSession,
  findUserByEmail,
  insertAuthorizationCode,
  insertSession,
  insertUser,
  toUser,
  type AuthenticatedUser,
  type UserRecord,
} from './queries';

const MAX_FAILURES_PER_EMAIL = 10;
const MAX_FAILURES_PER_ADDRESS = 50;

export function normalizeEmail(text: string): string {
  return normalizeSingleLineText(text)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('。', '.')
    .toLowerCase();
}

const emailField = createNormalizedField(normalizeEmail).max(254);

export const newUserSchema = object({
  email: emailField.required().email(),
  displayName: displayNameField,
  hospital: createNormalizedField(normalizeSingleLineText).max(80),
});
/** Without `password`, the user cannot sign in until they set one through a password link. */
export type NewUser = InferType<typeof newUserSchema> & { password?: string };

export const credentialsSchema = object({
  email: emailField.defined(),
  password: string().strict().defined(),
});
export type Credentials = InferType<typeof credentialsSchema>;

export async function createUser(database: Database, newUser: NewUser): Promise<UserRecord> {
  const passwordHash = newUser.password ? await hashPassword(newUser.password) : null;
  return runInTransaction(database, async (transaction) => {
    const user = await insertUser(transaction, {
      ...newUser,
      hospital: newUser.hospital || null,
      passwordHash,
    });
    if (!user) {
      throw new AppError('invalid_request', `email ${newUser.email} already has an account`);
    }
    await insertAuditEntry(transaction, { action: 'account.created', target: user });
    return user;
  });
}

async function findUserByCredentials(
  database: Database,
  { email, password }: Credentials,
): Promise<UserRecord | undefined> {
  const user = await findUserByEmail(database, email);
  if (!user?.passwordHash || user.disabledAt) {
    // Costs as much as a verification, so the response time does not reveal which emails have accounts.
    await hashPassword(password);
    return undefined;
  }
  return (await verifyPassword(user.passwordHash, password)) ? user : undefined;
}

export async function issueAuthorizationCode(
  database: Database,
  credentials: Credentials,
  codeChallenge: string,
  clientAddress: string,
): Promise<string> {
  const limits = [
    { key: `password:email:${credentials.email}`, maxFailureCount: MAX_FAILURES_PER_EMAIL },
    { key: `password:address:${clientAddress}`, maxFailureCount: MAX_FAILURES_PER_ADDRESS },
  ];
  const user = await runLimitedAttempt(database, limits, () => findUserByCredentials(database, credentials));
  const code = generateToken();
  const isIssued = user && (await insertAuthorizationCode(database, user, hashToken(code), codeChallenge));
  if (!isIssued) {
    throw new AppError('invalid_credentials', 'email and password match no enabled account');
  }
  return code;
}

export function createSession(
  database: Database,
  { code, codeVerifier }: SessionRequest,
): Promise<SessionGrant> {
  return runInTransaction(database, async (transaction) => {
    const user = await consumeAuthorizationCode(transaction, hashToken(code), hashToken(codeVerifier));
    if (!user) {
      throw new AppError('invalid_authorization_code', 'code is expired, used, or not bound to codeVerifier');
    }
    const sessionToken = generateToken();
    await insertSession(transaction, user.id, hashToken(sessionToken));
    await insertAuditEntry(transaction, { action: 'account.signed_in', actor: user });
    return { sessionToken, user: toUser(user) };
  });
}

export async function revokeSession(services: Services, user: AuthenticatedUser): Promise<void> {
  await runInTransaction(services.database, async (transaction) => {
    await deleteSession(transaction, user.sessionId);
    await insertAuditEntry(transaction, { action: 'account.signed_out', actor: user });
  });
  await endUserParticipations(services, user.id, user.sessionId);
}
