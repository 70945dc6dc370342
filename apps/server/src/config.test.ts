import { describe, expect, it } from 'vitest';
import { readConfig } from './config';
import { connectDatabase } from './database/pool';
import { parseEnvironmentFile } from './environment';
import { createLogger } from './logger';
import { findFreePort } from '../../../dev/ports';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/xinglin',
  PUBLIC_URL: 'https://meet.hospital.example/',
  DATA_DIRECTORY: '/var/lib/xinglin',
  SIGNING_SECRET: '9f86d081884c7d659a2feaa0c55ad015',
  JANUS_URLS: 'ws://127.0.0.1:8188, ws://127.0.0.1:8189',
  JANUS_API_SECRET: '60303ae22b998861bce3b28f33eec1be',
};

describe('readConfig', () => {
  it('splits JANUS_URLS at commas', () => {
    expect(readConfig(VALID_ENVIRONMENT).janusUrls).toEqual(['ws://127.0.0.1:8188', 'ws://127.0.0.1:8189']);
  });

  it('reads the full-width characters of a Chinese IME', () => {
    const config = readConfig({
      ...VALID_ENVIRONMENT,
      PORT: '４０１０',
      PROCESS_ROLE: 'Ｗｅｂ',
      JANUS_URLS: 'ws://a：1，ws://b：2',
    });

    expect(config).toMatchObject({ port: 4010, processRole: 'web', janusUrls: ['ws://a:1', 'ws://b:2'] });
  });

  it('listens on the loopback address by default', () => {
    expect(readConfig(VALID_ENVIRONMENT).host).toBe('127.0.0.1');
  });

  it.each([
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'mysql://localhost/xinglin'],
    ['PORT', '80a'],
    ['PUBLIC_URL', 'meet.hospital.example'],
    ['PUBLIC_URL', 'https://hospital.example/meet'],
    ['PROCESS_ROLE', 'worker'],
    ['DATABASE_POOL_SIZE', '2'],
    ['SIGNING_SECRET', 'secret'],
    ['JANUS_API_SECRET', 'a'.repeat(64)],
    ['LOG_LEVEL', 'loud'],
  ])('names %s and the fix in one line when it is %j', (name, value) => {
    expect(() => readConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(
      new RegExp(`^${name} .*: set it to .*$`),
    );
  });
});

describe('parseEnvironmentFile', () => {
  it.each([
    ['\uFEFFSECRET = a\r\n', 'a'],
    ['SECRET=a # comment', 'a'],
    ['SECRET="a#b"', 'a#b'],
  ])('reads %j', (text, expectedValue) => {
    expect(parseEnvironmentFile(text)).toEqual({ SECRET: expectedValue });
  });

  it('refuses a value that a number sign would cut short', () => {
    expect(() => parseEnvironmentFile('PORT=1\nSECRET=a#b')).toThrow('SECRET in .env contains "#"');
  });
});

describe('connectDatabase', () => {
  it('names DATABASE_URL when nothing listens at its address', async () => {
    const databaseUrl = `postgresql://127.0.0.1:${await findFreePort()}/xinglin`;

    await expect(connectDatabase(databaseUrl, createLogger('silent'))).rejects.toThrow(
      /^DATABASE_URL is unreachable .*start PostgreSQL.*$/,
    );
  });
});
