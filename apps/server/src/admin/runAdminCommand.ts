import { AppError } from '@xinglin/protocol';
import { readDatabaseUrl, type Environment } from '../config';
import { migrateDatabase } from '../database/migrate';
import { connectDatabase } from '../database/pool';
import { createLogger } from '../logger';
import { StartupError } from '../startup';
import { formatUsage, parseOptions } from './command';
import { EXPORT_AUDIT_LOG_COMMAND } from './exportAuditLog';
import { USER_COMMANDS } from './userCommands';

const COMMANDS = [...USER_COMMANDS, EXPORT_AUDIT_LOG_COMMAND];
const USAGE = ['Usage:', ...COMMANDS.map(formatUsage)].join('\n  ');

/** Returns the text to print, or throws a `StartupError` that says what to correct. */
export async function runAdminCommand(
  [commandName, ...args]: string[],
  environment: Environment,
): Promise<string> {
  if (commandName === 'help' || [commandName, ...args].includes('--help')) {
    return USAGE;
  }
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    throw new StartupError(USAGE);
  }
  const options = parseOptions(command, args);
  const logger = createLogger('error');
  const database = await connectDatabase(readDatabaseUrl(environment), logger);
  try {
    await migrateDatabase(database, logger);
    return await command.run({ database, environment, options });
  } catch (error) {
    throw error instanceof AppError ? new StartupError(error.message) : error;
  } finally {
    await database.end();
  }
}
