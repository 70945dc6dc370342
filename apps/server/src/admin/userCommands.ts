import { MAX_DISPLAY_NAME_LENGTH, displayNameField } from '@xinglin/protocol';
import { issuePasswordLink, PASSWORD_LINK_LIFETIME_HOURS } from '../accounts/passwordLinks';
import { findUserByEmail, listUsers, type UserRecord } from '../accounts/queries';
import { disableUser, enableUser } from '../accounts/revocation';
import { createUser, newUserSchema, normalizeEmail } from '../accounts/service';
import { readPublicUrl } from '../config';
import { StartupError } from '../startup';
import { parseInput } from '../validation';
import type { AdminCommand, AdminContext } from './command';

const LINK_NOTE = `This link works once, within ${PASSWORD_LINK_LIFETIME_HOURS} hours. Send it to that person alone:`;
const NO_PASSWORD_STATUS = 'no-password';

async function getUser({ database, options }: AdminContext): Promise<UserRecord> {
  const email = normalizeEmail(options.email ?? '');
  const user = await findUserByEmail(database, email);
  if (!user) {
    throw new StartupError(`--email ${email} matches no account: run list-users to see the accounts.`);
  }
  return user;
}

function getUserStatus({ disabledAt, passwordHash }: UserRecord): string {
  if (disabledAt) {
    return 'disabled';
  }
  return passwordHash ? 'active' : NO_PASSWORD_STATUS;
}

/** The doctor chooses the password, so that it appears in no terminal and no administrator knows it. */
async function runCreateUser({ database, environment, options }: AdminContext): Promise<string> {
  const publicUrl = readPublicUrl(environment);
  if (!displayNameField.isValidSync(options.name)) {
    throw new StartupError(`--name must have 1 to ${MAX_DISPLAY_NAME_LENGTH} characters.`);
  }
  const user = await createUser(
    database,
    parseInput(newUserSchema, { ...options, displayName: options.name }),
  );
  return `Created ${user.email}. ${LINK_NOTE}\n${await issuePasswordLink(database, publicUrl, user)}`;
}

async function runListUsers({ database }: AdminContext): Promise<string> {
  const users = await listUsers(database);
  const emailWidth = Math.max(...users.map(({ email }) => email.length));
  // The name is last, because padding cannot align the columns that follow double-width characters.
  const lines = users.map((user) =>
    [
      user.email.padEnd(emailWidth),
      getUserStatus(user).padEnd(NO_PASSWORD_STATUS.length),
      user.hospital ? `${user.displayName} (${user.hospital})` : user.displayName,
    ].join('  '),
  );
  return lines.join('\n') || 'There are no accounts yet: run create-user.';
}

async function runIssuePasswordLink(context: AdminContext): Promise<string> {
  const user = await getUser(context);
  if (user.disabledAt) {
    throw new StartupError(`${user.email} is disabled: run enable-user first.`);
  }
  return `${LINK_NOTE}\n${await issuePasswordLink(context.database, readPublicUrl(context.environment), user)}`;
}

async function runDisableUser(context: AdminContext): Promise<string> {
  const user = await getUser(context);
  await disableUser(context.database, user);
  return `Disabled ${user.email} and ended their sessions.`;
}

async function runEnableUser(context: AdminContext): Promise<string> {
  const user = await getUser(context);
  await enableUser(context.database, user);
  return `Enabled ${user.email}.`;
}

export const USER_COMMANDS: AdminCommand[] = [
  {
    name: 'create-user',
    requiredOptions: ['email', 'name'],
    optionalOptions: ['hospital'],
    run: runCreateUser,
  },
  { name: 'list-users', requiredOptions: [], optionalOptions: [], run: runListUsers },
  { name: 'issue-password-link', requiredOptions: ['email'], optionalOptions: [], run: runIssuePasswordLink },
  { name: 'disable-user', requiredOptions: ['email'], optionalOptions: [], run: runDisableUser },
  { name: 'enable-user', requiredOptions: ['email'], optionalOptions: [], run: runEnableUser },
];
