import { parseArgs } from 'node:util';
import type { Environment } from '../config';
import type { Database } from '../database/pool';
import { describeError, StartupError } from '../startup';

export type CommandOptions = Record<string, string | undefined>;

export interface AdminContext {
  database: Database;
  environment: Environment;
  options: CommandOptions;
}

export interface AdminCommand {
  name: string;
  requiredOptions: string[];
  optionalOptions: string[];
  /** Returns the text to print. */
  run: (context: AdminContext) => Promise<string>;
}

export function formatUsage({ name, requiredOptions, optionalOptions }: AdminCommand): string {
  const formatOption = (option: string): string => `--${option} ${option.toUpperCase().replace('-', '_')}`;
  const optional = optionalOptions.map((option) => `[${formatOption(option)}]`);
  return ['npm run admin --', name, ...requiredOptions.map(formatOption), ...optional].join(' ');
}

export function parseOptions(command: AdminCommand, args: string[]): CommandOptions {
  const names = [...command.requiredOptions, ...command.optionalOptions];
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' as const }]));
  try {
    const { values } = parseArgs({ args, options });
    const missingName = command.requiredOptions.find((name) => !values[name]);
    if (missingName) {
      throw new Error(`Option '--${missingName}' is required`);
    }
    return values;
  } catch (error) {
    throw new StartupError(
      `${describeError(error)}\nUsage: ${formatUsage(command)}\nPut quotes around a value that has spaces.`,
    );
  }
}
