import { AppError, idField, type Page } from '@xinglin/protocol';

/** The sort key of the last row of the previous page. */
export interface Cursor {
  timestamp: Date;
  id: string;
}

export function parseCursor(text: string | undefined): Cursor | undefined {
  if (text === undefined) {
    return undefined;
  }
  const [timestampMs = '', id] = text.split('_');
  if (!/^\d{1,13}$/.test(timestampMs) || !idField.isValidSync(id)) {
    throw new AppError('invalid_request', 'cursor must be the nextCursor of a previous page');
  }
  return { timestamp: new Date(Number(timestampMs)), id };
}

/** `rows` is the result of a query limited to `pageSize + 1`; the extra row shows that a next page exists. */
export function buildPage<Row>(rows: Row[], pageSize: number, getCursor: (row: Row) => Cursor): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  const { timestamp, id } = getCursor(lastItem);
  return { items, nextCursor: `${timestamp.getTime()}_${id}` };
}
