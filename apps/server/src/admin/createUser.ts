import { parseArgs } from 'node:util';
import { createUser, newUserSchema } from '../accounts/service';
import type { Database } from '../database/pool';
import { generateToken } from '../security/secrets';
import { parseInput } from '../validation';

const PASSWORD_BYTE_COUNT = 12;

/** The password is generated, so that none appears in the shell's history or the process list. */
export async function runCreateUser(database: Database, args: string[]): Promise<string> {
  const { values } = parseArgs({
    args,
    options: { email: { type: 'string' }, name: { type: 'string' }, hospital: { type: 'string' } },
  });
  const password = generateToken(PASSWORD_BYTE_COUNT);
  const user = await createUser(
    database,
    parseInput(newUserSchema, { ...values, displayName: values.name, password }),
  );
  return `Created ${user.email} with password ${password}`;
}
