import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import type { Environment } from './config';
import { StartupError } from './startup';

const ENVIRONMENT_FILE = '.env';
const UNQUOTED_VALUE_WITH_NUMBER_SIGN = /^[ \t]*(?:export )?(\w+)[ \t]*=[ \t]*[^\s"'`#]+#/m;

export function parseEnvironmentFile(text: string): Environment {
  // dotenv would read the rest of a password or a secret as a comment.
  const name = UNQUOTED_VALUE_WITH_NUMBER_SIGN.exec(text)?.[1];
  if (name) {
    throw new StartupError(`${name} in ${ENVIRONMENT_FILE} contains "#": put quotes around the value.`);
  }
  return parse(text);
}

/** The process's environment, over the values of `.env` in the working directory. */
export function readEnvironment(): Environment {
  const text = existsSync(ENVIRONMENT_FILE) ? readFileSync(ENVIRONMENT_FILE, 'utf8') : '';
  return { ...parseEnvironmentFile(text), ...process.env };
}
