import { describe, expect, it } from 'vitest';
import { setUpServer } from '../../../test/support/setUpServer';
import { createLogger } from './logger';

const { database } = await setUpServer();

async function logFailure(operation) {
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });
  await operation().catch((error) => logger.error({ error }, 'Operation failed'));
  return lines.join('');
}

describe('a logged error', () => {
  it.each([
    ['22P02', () => database.query('SELECT $1::uuid', ['HIV positive'])],
    ['23502', () => database.query('INSERT INTO users (email) VALUES ($1)', ['HIV positive'])],
    ['SyntaxError', async () => JSON.parse('HIV positive')],
  ])('names %s without the value that caused it', async (expectedText, operation) => {
    const output = await logFailure(operation);

    expect(output).toContain(expectedText);
    expect(output).not.toContain('HIV');
  });
});
