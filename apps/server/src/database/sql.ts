import type { QueryResultRow } from 'pg';
import type { Queryable } from './pool';

const OPTIONAL_FILTER = /\$\d+(::\w+)? IS NULL\s+OR/;

const statementNamesBySql = new Map<string, string>();

/** PostgreSQL parses a named statement once for each connection, and can reuse its plan. */
function getStatementName(sql: string): string | undefined {
  // A reused plan cannot apply `$1 IS NULL OR ...` to an index, so a cursor would scan every earlier page.
  if (OPTIONAL_FILTER.test(sql)) {
    return undefined;
  }
  const name = statementNamesBySql.get(sql) ?? `xinglin_${statementNamesBySql.size}`;
  statementNamesBySql.set(sql, name);
  return name;
}

export async function queryRows<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await database.query<Row>({ name: getStatementName(sql), text: sql, values });
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, sql, values);
  return row;
}

export async function queryRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) {
    throw new Error(`Expected one row and received none from: ${sql}`);
  }
  return row;
}

/** Maps each field of a record to its column. */
export type ColumnMap<Row> = Record<keyof Row & string, string>;

export function buildSelectList(columns: Record<string, string>): string {
  return Object.entries(columns)
    .map(([field, column]) => `${column} AS "${field}"`)
    .join(', ');
}

/** Updates the row with the given ID, skipping `undefined` changes. Only names in `columns` reach the SQL. */
export function updateRow<Row extends QueryResultRow>(
  database: Queryable,
  table: string,
  columns: ColumnMap<Row>,
  id: string,
  changes: Partial<Row>,
): Promise<Row> {
  const changedColumns = Object.entries<string>(columns).filter(([field]) => changes[field] !== undefined);
  const assignments = changedColumns.map(([, column], index) => `${column} = $${index + 2}`);
  return queryRow<Row>(
    database,
    `UPDATE ${table} SET ${assignments.join(', ') || 'id = id'} WHERE id = $1 RETURNING ${buildSelectList(columns)}`,
    [id, ...changedColumns.map(([field]): unknown => changes[field])],
  );
}
