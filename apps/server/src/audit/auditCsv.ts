import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { formatMeetingNumber } from '@xinglin/protocol';
import { stringify } from 'csv-stringify';
import type { Database } from '../database/pool';
import { listAuditRows, type AuditPeriod, type AuditRow } from './queries';

const BATCH_SIZE = 1000;

/** Writes the entries of `period`, oldest first, and returns their count. */
export async function writeAuditCsv(
  database: Database,
  period: AuditPeriod,
  destination: Writable,
): Promise<number> {
  let entryCount = 0;

  async function* readRows(): AsyncGenerator<AuditRow> {
    let rows: AuditRow[] = [];
    do {
      rows = await listAuditRows(database, period, rows.at(-1)?.id ?? '0', BATCH_SIZE);
      entryCount += rows.length;
      for (const row of rows) {
        // Excel would show eleven ungrouped digits as 1.23E+10.
        yield { ...row, meetingNumber: row.meetingNumber && formatMeetingNumber(row.meetingNumber) };
      }
    } while (rows.length === BATCH_SIZE);
  }

  const columns: Record<keyof AuditRow, string> = {
    id: 'Entry',
    localTime: `Time (${period.timeZone})`,
    action: 'Action',
    actorName: 'Actor',
    actorEmail: 'Actor account',
    targetName: 'Target',
    targetEmail: 'Target account',
    meetingNumber: 'Meeting number',
    meetingId: 'Meeting ID',
    actorId: 'Actor ID',
    targetId: 'Target ID',
  };
  // Without the byte order mark, Excel reads the file in the system's code page and garbles Chinese names.
  const csv = stringify({
    columns,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  });
  await pipeline(readRows, csv, destination);
  return entryCount;
}
