import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runAdmin } from '../../../../test/support/admin';
import { joinAsGuest, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';

const server = await setUpServer();

function createOutputPath() {
  return path.join(server.services.config.dataDirectory, `${randomUUID()}.csv`);
}

async function exportCsv(...args: string[]) {
  const outputPath = createOutputPath();
  await runAdmin(server, 'export-audit-log', '--output', outputPath, ...args);
  return readFile(outputPath, 'utf8');
}

async function exportTimes(...args: string[]) {
  const csv = await exportCsv('--time-zone', 'Asia/Shanghai', ...args);
  const rows = csv.split('\r\n').slice(1, -1);
  return rows.map((row) => row.split(',')[1]);
}

function insertEntries(timestamps) {
  return server.database.query(
    `INSERT INTO audit_entries (occurred_at, action) SELECT unnest($1::timestamptz[]), 'meeting.ended'`,
    [timestamps],
  );
}

describe('export-audit-log', () => {
  it('starts with the byte order mark by which Excel recognizes UTF-8', async () => {
    expect(await exportCsv()).toMatch(/^\uFEFFEntry,Time/);
  });

  it('writes the name, the account and the grouped meeting number', async () => {
    await startLiveMeeting(server, {}, { displayName: '陈伟, "主任"', email: 'chen@provincial.test' });

    expect(await exportCsv()).toMatch(
      /,participant\.joined,"陈伟, ""主任""",chen@provincial\.test,,,\d{3} \d{4} \d{4},/,
    );
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '＝1+1'])(
    'keeps the name %s from being a formula',
    async (name) => {
      const { meeting } = await startLiveMeeting(server);
      await joinAsGuest(server, meeting, { name: `\t ${name}` });

      expect(await exportCsv()).toContain(`,participant.joined,'${name},`);
    },
  );

  it('selects whole days of the given time zone', async () => {
    await insertEntries([
      '2020-02-29T15:59:59Z',
      '2020-02-29T16:00:00Z',
      '2020-03-02T15:59:59Z',
      '2020-03-02T16:00:00Z',
    ]);

    expect(await exportTimes('--from', '2020/3/1', '--to', '2020年3月2日')).toEqual([
      '2020-03-01 00:00:00',
      '2020-03-02 23:59:59',
    ]);
  });

  it('writes every entry of a log that is longer than one batch', async () => {
    await insertEntries(Array(2500).fill('2019-06-01T00:00:00Z'));

    expect(await exportTimes('--to', '2019-12-31')).toHaveLength(2500);
  });

  it('does not overwrite a file', async () => {
    const args = ['export-audit-log', '--output', createOutputPath()];
    await runAdmin(server, ...args);

    await expect(runAdmin(server, ...args)).rejects.toThrow('file already exists');
  });

  it('leaves no file when it fails', async () => {
    const outputPath = createOutputPath();
    await server.database.query('ALTER TABLE audit_entries RENAME TO renamed_entries');
    onTestFinished(() => server.database.query('ALTER TABLE renamed_entries RENAME TO audit_entries'));

    await expect(runAdmin(server, 'export-audit-log', '--output', outputPath)).rejects.toThrow(
      'export failed',
    );

    await expect(readFile(outputPath)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  it.each([
    [['--from', '01/02/2027'], '--from 01/02/2027 is not a date'],
    [['--to', '2027-02-30'], '--to 2027-02-30 is not a date'],
    [['--from', '2027-02-01', '--to', '2027-01-01'], '--from 2027-02-01 is after --to 2027-01-01'],
    [['--time-zone', 'Beijing'], '--time-zone Beijing is unknown'],
    [['--time-zone', '+08:00'], '--time-zone +08:00 is an offset'],
  ])('names the mistake in %j', async (args, expectedMessage) => {
    await expect(exportCsv(...args)).rejects.toThrow(expectedMessage);
  });
});
