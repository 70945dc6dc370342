import type { FileErrorCode, FileKind, PageVariant, Size, UploadedFile } from '@xinglin/protocol';
import type { Queryable } from '../database/pool';
import {
  buildSelectList,
  queryOptionalRow,
  queryRow,
  queryRows,
  updateRow,
  type ColumnMap,
} from '../database/sql';
import { enqueueJob } from '../jobs/job';

export interface FileReference {
  meetingId: string;
  fileId: string;
}

export interface FilePageReference extends FileReference {
  /** The index within the file, which for a photo is always 0. */
  pageIndex: number;
}

export interface FileRecord {
  id: string;
  uploaderId: string;
  kind: FileKind | null;
  status: 'uploading' | UploadedFile['status'];
  errorCode: FileErrorCode | null;
  uploadedAt: Date;
}

declare module '../jobs/job' {
  interface JobPayloads {
    start_renderer: object;
    process_file: FileReference;
    render_page: { page: FilePageReference; variant: PageVariant };
    /** Renders the previews from `pageIndex` to the end of the file. */
    render_previews: FilePageReference;
  }
}

const COLUMNS: ColumnMap<FileRecord> = {
  id: 'id',
  uploaderId: 'uploader_id',
  kind: 'kind',
  status: 'status',
  errorCode: 'error_code',
  uploadedAt: 'uploaded_at',
};
const REFERENCE_COLUMNS = 'meeting_id AS "meetingId", id AS "fileId"';

/** A preview that someone waits for comes first, then a detail image, then the previews rendered in advance. */
export const RENDER_PRIORITIES = { preview: 0, detail: 1, background: 2 };

/** A renderer takes over a second to start, which can pass before the upload ends. */
export function enqueueRendererStart(database: Queryable): Promise<void> {
  return enqueueJob(database, 'start_renderer', {}, { key: 'any' });
}

export function enqueuePageRender(
  database: Queryable,
  page: FilePageReference,
  variant: PageVariant,
): Promise<void> {
  const key = `${page.fileId}:${page.pageIndex}:${variant}`;
  return enqueueJob(
    database,
    'render_page',
    { page, variant },
    { key, priority: RENDER_PRIORITIES[variant] },
  );
}

export async function insertFile(
  database: Queryable,
  file: FileReference & { uploaderId: string; name: string | null; sizeBytes: number },
): Promise<void> {
  await database.query(
    'INSERT INTO files (id, meeting_id, uploader_id, name, size_bytes) VALUES ($1, $2, $3, $4, $5)',
    [file.fileId, file.meetingId, file.uploaderId, file.name, file.sizeBytes],
  );
}

export function findFile(database: Queryable, fileId: string): Promise<FileRecord | undefined> {
  return queryOptionalRow(database, `SELECT ${buildSelectList(COLUMNS)} FROM files WHERE id = $1`, [fileId]);
}

export function updateFile(
  database: Queryable,
  fileId: string,
  changes: Partial<FileRecord>,
): Promise<FileRecord> {
  return updateRow(database, 'files', COLUMNS, fileId, changes);
}

export async function recordUploadActivity(database: Queryable, fileId: string): Promise<void> {
  await database.query(`UPDATE files SET uploaded_at = now() WHERE id = $1 AND status = 'uploading'`, [
    fileId,
  ]);
}

/** Returns `undefined` unless the file is ready and belongs to the uploader. */
export function markFileShared(
  database: Queryable,
  fileId: string,
  uploaderId: string,
): Promise<{ kind: FileKind } | undefined> {
  return queryOptionalRow(
    database,
    `UPDATE files SET was_shared = true WHERE id = $1 AND uploader_id = $2 AND status = 'ready' RETURNING kind`,
    [fileId, uploaderId],
  );
}

/** Returns whether the row was deleted. A file that was shared stays until its meeting is deleted. */
export async function deleteUnsharedFile(database: Queryable, fileId: string): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM files WHERE id = $1 AND NOT was_shared', [fileId]);
  return rowCount === 1;
}

export function listUploadedFiles(database: Queryable, uploaderId: string): Promise<UploadedFile[]> {
  return queryRows(
    database,
    `SELECT id, status, error_code AS "errorCode" FROM files
     WHERE uploader_id = $1 AND status <> 'uploading' ORDER BY uploaded_at`,
    [uploaderId],
  );
}

export function getUploadUsage(
  database: Queryable,
  uploaderId: string,
): Promise<{ fileCount: number; totalBytes: number }> {
  return queryRow(
    database,
    `SELECT count(*)::int AS "fileCount", coalesce(sum(size_bytes), 0)::float8 AS "totalBytes" FROM files
     WHERE uploader_id = $1`,
    [uploaderId],
  );
}

/** The files that were never shared and have had no upload request for `idleMs`. */
export function listIdleFiles(
  database: Queryable,
  idleMs: number,
): Promise<(FileReference & Pick<FileRecord, 'status'>)[]> {
  return queryRows(
    database,
    `SELECT ${REFERENCE_COLUMNS}, status FROM files
     WHERE NOT was_shared AND uploaded_at < now() - $1 * interval '1 millisecond'`,
    [idleMs],
  );
}

export async function insertFilePages(database: Queryable, fileId: string, sizes: Size[]): Promise<void> {
  await database.query(
    `INSERT INTO file_pages (file_id, page_index, width, height)
     SELECT $1, ordinal - 1, width, height
     FROM unnest($2::int[], $3::int[]) WITH ORDINALITY AS page (width, height, ordinal)`,
    [fileId, sizes.map(({ width }) => width), sizes.map(({ height }) => height)],
  );
}

export interface FilePageRecord extends Size {
  kind: FileKind;
  errorCode: FileErrorCode | null;
}

export function findFilePage(
  database: Queryable,
  { fileId, pageIndex }: FilePageReference,
): Promise<FilePageRecord | undefined> {
  return queryOptionalRow(
    database,
    `SELECT kind, width, height, file_pages.error_code AS "errorCode"
     FROM file_pages JOIN files ON files.id = file_id WHERE file_id = $1 AND page_index = $2`,
    [fileId, pageIndex],
  );
}

export async function updatePageError(
  database: Queryable,
  { fileId, pageIndex }: FilePageReference,
  errorCode: FileErrorCode | null,
): Promise<void> {
  await database.query('UPDATE file_pages SET error_code = $3 WHERE file_id = $1 AND page_index = $2', [
    fileId,
    pageIndex,
    errorCode,
  ]);
}

/** Returns whether this is the viewer's first view of the file. */
export async function insertFileView(
  database: Queryable,
  fileId: string,
  viewerId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'INSERT INTO file_views (file_id, viewer_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [fileId, viewerId],
  );
  return rowCount === 1;
}
