import {
  AppError,
  assertFileSize,
  normalizeFileName,
  type FileErrorCode,
  type UploadedFile,
} from '@xinglin/protocol';
import { getFileDirectory } from '../dataPaths';
import type { Services } from '../feature';
import { deleteDirectory, readFreeBytes } from '../fileSystem';
import { enqueueJob } from '../jobs/job';
import type { MeetingContext } from '../realtime/context';
import { ignoreDeletedMeeting } from '../realtime/meetingTransaction';
import { enqueueEvent } from '../realtime/outbox';
import {
  deleteUnsharedFile,
  enqueueRendererStart,
  findFile,
  getUploadUsage,
  insertFile,
  insertFilePages,
  listIdleFiles,
  RENDER_PRIORITIES,
  updateFile,
  type FileRecord,
  type FileReference,
} from './queries';
import type { FileDescription } from './renderer/messages';

const MAX_BYTES_PER_UPLOADER = 1024 ** 3;
const MAX_FILE_COUNT_PER_UPLOADER = 1000;
/** Uploads leave this much free for page images and for recordings in progress. */
const RESERVED_DISK_BYTES = 100 * 1024 ** 2;
const PROCESSING_TIMEOUT_MS = 3 * 60_000;
const ABANDONED_FILE_TIMEOUT_MS = 60 * 60_000;

export async function assertDiskSpace({ config, logger }: Services, sizeBytes: number): Promise<void> {
  const freeBytes = await readFreeBytes(config.dataDirectory);
  if (freeBytes < sizeBytes + RESERVED_DISK_BYTES) {
    logger.warn({ freeBytes }, 'An upload was refused because DATA_DIRECTORY is full');
    throw new AppError('storage_full', 'The data directory has too little free space');
  }
}

export async function createUpload(
  services: Services,
  upload: FileReference & { uploaderId: string; name: string; sizeBytes: number },
): Promise<void> {
  assertFileSize(upload.sizeBytes);
  await assertDiskSpace(services, upload.sizeBytes);
  await services.runInMeeting(upload.meetingId, async ({ transaction }) => {
    const { fileCount, totalBytes } = await getUploadUsage(transaction, upload.uploaderId);
    if (fileCount >= MAX_FILE_COUNT_PER_UPLOADER || totalBytes + upload.sizeBytes > MAX_BYTES_PER_UPLOADER) {
      throw new AppError(
        'upload_quota_exceeded',
        `The uploader has ${fileCount} files of ${totalBytes} bytes`,
      );
    }
    await insertFile(transaction, { ...upload, name: normalizeFileName(upload.name) || null });
  });
  await enqueueRendererStart(services.database);
}

/** Runs `operation` under the meeting's lock, if the file still exists and has the given status. */
async function runIfFileStatus(
  { runInMeeting }: Services,
  { meetingId, fileId }: FileReference,
  status: FileRecord['status'],
  operation: (context: MeetingContext) => Promise<void>,
): Promise<void> {
  await runInMeeting(meetingId, async (context) => {
    if ((await findFile(context.transaction, fileId))?.status === status) {
      await operation(context);
    }
  }).catch(ignoreDeletedMeeting);
}

async function changeFile(
  context: MeetingContext,
  id: string,
  changes: Partial<FileRecord> & Pick<UploadedFile, 'status'>,
): Promise<void> {
  const { uploaderId, errorCode } = await updateFile(context.transaction, id, changes);
  const file = { id, status: changes.status, errorCode };
  await enqueueEvent(context, { participantIds: [uploaderId] }, 'file.state', file);
}

function removeFileDirectory({ config }: Services, { meetingId, fileId }: FileReference): Promise<void> {
  return deleteDirectory(getFileDirectory(config.dataDirectory, meetingId, fileId));
}

export function completeUpload(services: Services, file: FileReference): Promise<void> {
  return runIfFileStatus(services, file, 'uploading', async (context) => {
    await changeFile(context, file.fileId, { status: 'processing', uploadedAt: context.now });
    await enqueueJob(context.transaction, 'process_file', file);
  });
}

export function markFileReady(
  services: Services,
  file: FileReference,
  { kind, pageSizes }: FileDescription,
): Promise<void> {
  return runIfFileStatus(services, file, 'processing', async (context) => {
    await insertFilePages(context.transaction, file.fileId, pageSizes);
    await changeFile(context, file.fileId, { status: 'ready', kind });
    const options = { priority: RENDER_PRIORITIES.background };
    await enqueueJob(context.transaction, 'render_previews', { ...file, pageIndex: 1 }, options);
  });
}

export function markFileFailed(
  services: Services,
  file: FileReference,
  errorCode: FileErrorCode,
): Promise<void> {
  return runIfFileStatus(services, file, 'processing', async (context) => {
    await changeFile(context, file.fileId, { status: 'failed', errorCode });
    await removeFileDirectory(services, file);
  });
}

export async function removeUnsharedFile(services: Services, file: FileReference): Promise<void> {
  await services
    .runInMeeting(file.meetingId, async ({ transaction }) => {
      if (await deleteUnsharedFile(transaction, file.fileId)) {
        await removeFileDirectory(services, file);
      }
    })
    .catch(ignoreDeletedMeeting);
}

/** Ends the wait of an uploader whose job was lost with its process. */
export async function failStalledFiles(services: Services): Promise<void> {
  const files = await listIdleFiles(services.database, PROCESSING_TIMEOUT_MS);
  for (const file of files.filter(({ status }) => status === 'processing')) {
    await markFileFailed(services, file, 'file_processing_failed');
  }
}

export async function removeAbandonedFiles(services: Services): Promise<void> {
  for (const file of await listIdleFiles(services.database, ABANDONED_FILE_TIMEOUT_MS)) {
    await removeUnsharedFile(services, file);
  }
}
