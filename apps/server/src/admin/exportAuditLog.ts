import { open, rm } from 'node:fs/promises';
import path from 'node:path';
import { writeAuditCsv } from '../audit/auditCsv';
import { describeError, StartupError } from '../startup';
import type { AdminCommand, AdminContext } from './command';

const YEAR_FIRST_DATE = /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/;

/** Returns YYYY-MM-DD. A date that does not start with the year is refused, because its order is ambiguous. */
function parseDate(optionName: string, text: string | undefined): string | undefined {
  if (text === undefined) {
    return undefined;
  }
  const [, year = '', month = '', day = ''] = YEAR_FIRST_DATE.exec(text.normalize('NFKC').trim()) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!year || new Date(date).getUTCDate() !== Number(day)) {
    throw new StartupError(`--${optionName} ${text} is not a date: write it as 2027-01-31.`);
  }
  return date;
}

function parseTimeZone(timeZone: string | undefined): string {
  // Node.js 22 accepts +08:00, which PostgreSQL reads as 8 hours west of Greenwich.
  if (timeZone && /^[+\-−]/.test(timeZone)) {
    throw new StartupError(`--time-zone ${timeZone} is an offset: use a name such as Asia/Shanghai.`);
  }
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new StartupError(`--time-zone ${timeZone} is unknown: use a name such as Asia/Shanghai.`);
  }
}

async function runExportAuditLog({ database, environment, options }: AdminContext): Promise<string> {
  const firstDate = parseDate('from', options.from);
  const lastDate = parseDate('to', options.to);
  if (firstDate && lastDate && firstDate > lastDate) {
    throw new StartupError(`--from ${firstDate} is after --to ${lastDate}.`);
  }
  const timeZone = parseTimeZone(options['time-zone']);
  // A file, because npm's own lines on standard output would come before the byte order mark.
  const defaultName = `audit-log-${new Date().toISOString().replace(/[-:]|\.\d+/g, '')}.csv`;
  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const outputPath = path.resolve(environment.INIT_CWD ?? '', options.output ?? defaultName);
  const file = await open(outputPath, 'wx', 0o600).catch((error: unknown) => {
    throw new StartupError(
      `--output cannot be created (${describeError(error)}): name a new file in a writable directory.`,
    );
  });
  const entryCount = await writeAuditCsv(
    database,
    { firstDate, lastDate, timeZone },
    file.createWriteStream(),
  ).catch(async (error: unknown) => {
    // A truncated file would look like a complete log.
    await rm(outputPath);
    throw new StartupError(`The export failed (${describeError(error)}), and no file was written.`);
  });
  return `Wrote ${entryCount} ${entryCount === 1 ? 'entry' : 'entries'} to ${outputPath}`;
}

export const EXPORT_AUDIT_LOG_COMMAND: AdminCommand = {
  name: 'export-audit-log',
  requiredOptions: [],
  optionalOptions: ['output', 'from', 'to', 'time-zone'],
  run: runExportAuditLog,
};
