import { AppError, type ErrorCode } from '@xinglin/protocol';
import type { Upload } from '@/store/shareSlice';
import { getErrorMessage } from '../errorMessages';
import { t } from '../i18n';
import type { PickedFile } from './adapters';

/** Sending the same file again cannot fix these. */
const CONTENT_ERROR_CODES: ErrorCode[] = [
  'file_too_large',
  'file_type_unsupported',
  'file_damaged',
  'file_password_protected',
  'file_page_limit_exceeded',
  'file_pixel_limit_exceeded',
];

function sumBytes(files: PickedFile[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

export function getUploadTitle({ files }: Upload): string {
  return files[0]?.name ?? t('files.photoCount', { count: files.length });
}

export function getUploadFraction({ files, fileIndex, sentBytes }: Upload): number {
  return (sumBytes(files.slice(0, fileIndex)) + sentBytes) / Math.max(sumBytes(files), 1);
}

/** Uploads keep their order, except that one smaller than a set's next photo does not wait for the set. */
export function selectNextUpload(uploads: Upload[]): Upload | undefined {
  const [first, ...others] = uploads.filter(({ status }) => status === 'queued');
  const nextFileBytes = first?.files[first.fileIndex]?.sizeBytes ?? 0;
  return others.find(({ files }) => sumBytes(files) < nextFileBytes) ?? first;
}

function describeStatus(upload: Upload): string {
  switch (upload.status) {
    case 'failed':
      return getErrorMessage(
        new AppError(upload.errorCode ?? 'internal_error', `Upload ${upload.id} failed`),
      );
    case 'shared':
      return '';
    default:
      return t(`files.${upload.status}`, { percent: Math.floor(getUploadFraction(upload) * 100) });
  }
}

export function describeUpload(upload: Upload): string {
  const { files, fileIndex, status } = upload;
  const description = describeStatus(upload);
  return files.length > 1 && status !== 'queued' && status !== 'paused'
    ? t('files.photoStatus', { number: fileIndex + 1, total: files.length, description })
    : description;
}

/** What the user can do about an upload that has stopped. One bad photo need not hold up the others. */
export function getRecovery({ status, errorCode, files }: Upload): 'resume' | 'retry' | 'skip' | null {
  if (status !== 'failed') {
    return status === 'paused' ? 'resume' : null;
  }
  if (errorCode && CONTENT_ERROR_CODES.includes(errorCode)) {
    return files.length > 1 ? 'skip' : null;
  }
  return 'retry';
}
