import { AppError } from './errors';
import { upsertById, type EventReducers } from './messages';
import type { Size } from './pageGeometry';
import { normalizeSingleLineText } from './text';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Applies to one PDF, and to the photos of one share item. */
export const MAX_PAGE_COUNT = 500;
/** Applies to a photo, and to each image inside a PDF. */
export const MAX_IMAGE_MEGAPIXELS = 110;
const MAX_FILE_NAME_LENGTH = 120;
const FILE_NAME_SUFFIX_LENGTH = 20;

export type FileErrorCode =
  | 'file_too_large'
  | 'file_type_unsupported'
  | 'file_damaged'
  | 'file_password_protected'
  | 'file_page_limit_exceeded'
  | 'file_pixel_limit_exceeded'
  | 'file_processing_failed'
  | 'upload_interrupted'
  | 'upload_quota_exceeded'
  | 'storage_full';

export type FileKind = 'pdf' | 'image';

/** Each page is served as a small `preview` and as a full-resolution `detail` image. */
export const PAGE_VARIANTS = ['preview', 'detail'] as const;
export type PageVariant = (typeof PAGE_VARIANTS)[number];

/** A completed upload. Its ID is the last segment of its tus URL. */
export interface UploadedFile {
  id: string;
  /** A `ready` file can be shared. */
  status: 'processing' | 'ready' | 'failed';
  errorCode: FileErrorCode | null;
}

export interface FileState {
  /** The viewer's own completed uploads, oldest first. */
  uploadedFiles: UploadedFile[];
}

export interface FileEvents {
  /** Sent only to the uploader. */
  'file.state': UploadedFile;
}

export const fileEventReducers: EventReducers<FileState, FileEvents> = {
  'file.state': ({ uploadedFiles }, file) => ({ uploadedFiles: upsertById(uploadedFiles, file) }),
};

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AppError('file_too_large', `sizeBytes is ${sizeBytes}; the maximum is ${MAX_FILE_BYTES}`);
  }
  if (sizeBytes === 0) {
    throw new AppError('file_damaged', 'sizeBytes is 0');
  }
}

/** A long name is shortened in the middle, which keeps its extension. */
export function normalizeFileName(fileName: string): string {
  const characters = [...normalizeSingleLineText(fileName)];
  const excessCount = characters.length - MAX_FILE_NAME_LENGTH;
  if (excessCount > 0) {
    characters.splice(MAX_FILE_NAME_LENGTH - FILE_NAME_SUFFIX_LENGTH - 1, excessCount + 1, '…');
  }
  return characters.join('');
}

export const UPLOADS_PATH = '/uploads';
export const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };

export interface SharedPage extends Size {
  /** Why the page cannot be rendered. */
  errorCode: FileErrorCode | null;
}

/** The response is `{ pages: SharedPage[] }`. */
export function getPageListUrlPath(itemId: string): string {
  return `/share-items/${itemId}/pages`;
}

export function getPageUrlPath(itemId: string, pageIndex: number, variant: PageVariant): string {
  return `${getPageListUrlPath(itemId)}/${pageIndex}/${variant}`;
}
