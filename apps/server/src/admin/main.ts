import { AppError } from '@xinglin/protocol';
import { readDatabaseUrl } from '../config';
import { migrateDatabase } from '../database/migrate';
import { connectDatabase, type Database } from '../database/pool';
import { readEnvironment } from '../environment';
import { createLogger } from '../logger';
import { describeError, runEntryPoint, StartupError } from '../startup';
import { runCreateUser } from './createUser';

const USAGE = 'Usage: npm run admin -- create-user --email EMAIL --name NAME [--hospital HOSPITAL]';

const COMMANDS = new Map<string, (database: Database, args: string[]) => Promise<string>>([
  ['create-user', runCreateUser],
]);

await runEntryPoint(async () => {
  const [commandName = '', ...args] = process.argv.slice(2);
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand) {
    throw new StartupError(USAGE);
  }
  const logger = createLogger('error');
  const database = await connectDatabase(readDatabaseUrl(readEnvironment()), logger);
  try {
    await migrateDatabase(database, logger);
    process.stdout.write(`${await runCommand(database, args)}\n`);
  } catch (error) {
    // parseArgs reports an unknown option as a TypeError.
    const isUsageError = error instanceof AppError || error instanceof TypeError;
    throw isUsageError ? new StartupError(`${describeError(error)}\n${USAGE}`) : error;
  } finally {
    await database.end();
  }
});
