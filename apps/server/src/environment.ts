import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import type { Environment } from './config';

const ENVIRONMENT_FILE = '.env';

/** The process's environment, over the values of `.env` in the working directory. */
export function readEnvironment(): Environment {
  const fileValues = existsSync(ENVIRONMENT_FILE) ? parse(readFileSync(ENVIRONMENT_FILE)) : {};
  return { ...fileValues, ...process.env };
}
