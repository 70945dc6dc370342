import path from 'node:path';
import { DEFAULT_POOL_SIZE } from './database/pool';
import { StartupError } from './startup';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];
const PROCESS_ROLES = ['all', 'web', 'jobs'] as const;
const MAX_PORT = 65_535;
// Each pool of job workers keeps one connection for LISTEN.
const MIN_POOL_SIZE = 6;

export type Environment = Record<string, string | undefined>;

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  /** Whether the process serves clients, runs jobs, or does both. */
  processRole: (typeof PROCESS_ROLES)[number];
  host: string;
  port: number;
  /** The origin at which phones reach the server. */
  publicUrl: string;
  trustedProxyCount: number;
  dataDirectory: string;
  signingSecret: string;
  janusUrls: string[];
  janusApiSecret: string;
  turn: { urls: string[]; secret: string } | null;
  metrics: { host: string; port: number } | null;
  logLevel: string;
}

function createSettingError(name: string, value: string | undefined, fix: string): StartupError {
  return new StartupError(`${name} is ${value ? 'invalid' : 'not set'}: set it to ${fix}.`);
}

function readText(environment: Environment, name: string): string | undefined {
  return environment[name]?.trim() || undefined;
}

/** Converts the full-width characters of a Chinese IME. Not for secrets and paths, which must stay as they are. */
function readNormalizedText(environment: Environment, name: string): string | undefined {
  return readText(environment, name)?.normalize('NFKC');
}

function parseUrl(name: string, value: string | undefined, protocols: string[], example: string): string {
  if (!value || !protocols.includes(URL.parse(value)?.protocol ?? '')) {
    throw createSettingError(name, value, `a URL such as ${example}`);
  }
  return value;
}

function readUrl(environment: Environment, name: string, protocols: string[], example: string): string {
  return parseUrl(name, readText(environment, name), protocols, example);
}

function readUrlList(environment: Environment, name: string, protocols: string[], example: string): string[] {
  const values = readNormalizedText(environment, name)?.match(/[^\s,;、]+/g) ?? [undefined];
  return values.map((value) => parseUrl(name, value, protocols, example));
}

function readInteger(
  environment: Environment,
  name: string,
  defaultValue: number,
  [minimum, maximum]: [number, number],
): number {
  const value = readNormalizedText(environment, name) ?? String(defaultValue);
  if (!/^\d+$/.test(value) || Number(value) < minimum || Number(value) > maximum) {
    throw createSettingError(name, value, `an integer from ${minimum} to ${maximum}`);
  }
  return Number(value);
}

function readSecret(environment: Environment, name: string): string {
  const value = readText(environment, name) ?? '';
  if (value.length < MIN_SECRET_LENGTH || new Set(value).size < MIN_DISTINCT_SECRET_CHARACTERS) {
    throw createSettingError(
      name,
      value,
      `at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -hex 32"`,
    );
  }
  return value;
}

function readDataDirectory(environment: Environment): string {
  const value = readText(environment, 'DATA_DIRECTORY');
  if (!value) {
    throw createSettingError('DATA_DIRECTORY', value, 'a writable directory such as /var/lib/xinglin');
  }
  return path.resolve(value);
}

function readChoice<Choice extends string>(
  environment: Environment,
  name: string,
  choices: readonly Choice[],
  defaultValue: Choice,
): Choice {
  const value = readNormalizedText(environment, name)?.toLowerCase() ?? defaultValue;
  const choice = choices.find((candidate) => candidate === value);
  if (!choice) {
    throw createSettingError(name, value, `one of ${choices.join(', ')}`);
  }
  return choice;
}

function readMetrics(environment: Environment): Config['metrics'] {
  const port = readInteger(environment, 'METRICS_PORT', 0, [0, MAX_PORT]);
  return port === 0 ? null : { host: readText(environment, 'METRICS_HOST') ?? '127.0.0.1', port };
}

function readTurn(environment: Environment): Config['turn'] {
  if (!readText(environment, 'TURN_URLS')) {
    return null;
  }
  return {
    urls: readUrlList(environment, 'TURN_URLS', ['turn:', 'turns:'], 'turns:turn.hospital.example:443'),
    secret: readSecret(environment, 'TURN_SECRET'),
  };
}

export function readDatabaseUrl(environment: Environment): string {
  const example = 'postgresql://xinglin:password@localhost:5432/xinglin';
  return readUrl(environment, 'DATABASE_URL', ['postgres:', 'postgresql:'], example);
}

export function readPublicUrl(environment: Environment): string {
  const example = 'https://meet.hospital.example';
  const url = new URL(readUrl(environment, 'PUBLIC_URL', ['http:', 'https:'], example));
  if (url.pathname !== '/') {
    throw createSettingError('PUBLIC_URL', url.href, `a URL without a path, such as ${example}`);
  }
  return url.origin;
}

export function readConfig(environment: Environment): Config {
  return {
    databaseUrl: readDatabaseUrl(environment),
    databasePoolSize: readInteger(environment, 'DATABASE_POOL_SIZE', DEFAULT_POOL_SIZE, [MIN_POOL_SIZE, 200]),
    processRole: readChoice(environment, 'PROCESS_ROLE', PROCESS_ROLES, 'all'),
    host: readText(environment, 'HOST') ?? '127.0.0.1',
    port: readInteger(environment, 'PORT', 4000, [0, MAX_PORT]),
    publicUrl: readPublicUrl(environment),
    trustedProxyCount: readInteger(environment, 'TRUSTED_PROXY_COUNT', 0, [0, 5]),
    dataDirectory: readDataDirectory(environment),
    signingSecret: readSecret(environment, 'SIGNING_SECRET'),
    janusUrls: readUrlList(environment, 'JANUS_URLS', ['ws:', 'wss:', 'ws+unix:'], 'ws://127.0.0.1:8188'),
    janusApiSecret: readSecret(environment, 'JANUS_API_SECRET'),
    turn: readTurn(environment),
    metrics: readMetrics(environment),
    logLevel: readChoice(environment, 'LOG_LEVEL', LOG_LEVELS, 'info'),
  };
}
