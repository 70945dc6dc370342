import { AppError, assertFileSize, hasErrorCode, type UploadedFile } from '@xinglin/protocol';
import type { Upload } from '@/store/shareSlice';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { PickedFile } from './adapters';
import { assertNotAborted, type TusClient } from './TusClient';

interface UploadRun {
  meeting: ActiveMeeting;
  client: TusClient;
  signal: AbortSignal;
  reportChange: (changes: Partial<Upload>) => void;
}

function findUploadedFile(meeting: ActiveMeeting, fileId: string | undefined): UploadedFile | undefined {
  return meeting.getState().uploadedFiles.find(({ id }) => id === fileId);
}

function waitUntilReady({ meeting, signal }: UploadRun, fileId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = meeting.onStateChange(checkFile);
    function checkFile(): void {
      const file = findUploadedFile(meeting, fileId);
      if (file?.errorCode) {
        unsubscribe();
        reject(new AppError(file.errorCode, `The server refused file ${fileId}`));
      } else if (file?.status === 'ready' || signal.aborted) {
        unsubscribe();
        resolve();
      }
    }
    checkFile();
  });
}

/** Sends what the server lacks of the file. `knownFileId` is from an earlier attempt. */
async function transferFile(
  { meeting, client, signal, reportChange }: UploadRun,
  file: PickedFile,
  knownFileId: string | undefined,
  onFileId: (fileId: string) => void,
): Promise<string> {
  const knownStatus = findUploadedFile(meeting, knownFileId)?.status;
  if (knownFileId && (knownStatus === 'processing' || knownStatus === 'ready')) {
    return knownFileId;
  }
  assertFileSize(file.sizeBytes);
  const offset = knownFileId ? await client.fetchOffset(knownFileId) : null;
  const fileId = knownFileId && offset !== null ? knownFileId : await client.createUpload(file);
  onFileId(fileId);
  const onProgress = (sentBytes: number): void => reportChange({ status: 'uploading', sentBytes });
  const onInterrupted = (): void => reportChange({ status: 'reconnecting' });
  await client.sendFile({ file, fileId, signal, onProgress, onInterrupted }, offset ?? 0).catch((error) => {
    // If only the last response was lost, the socket has brought the real outcome.
    if (!findUploadedFile(meeting, fileId)) {
      throw error;
    }
  });
  return fileId;
}

/** Uploads the file at `fileIndex` and shares it, so that the room sees a photo while the next ones upload. */
export async function shareCurrentFile(run: UploadRun, upload: Upload): Promise<void> {
  const { meeting, signal, reportChange } = run;
  const { id: itemId, roomId, keepsActiveItem, files, fileIds, fileIndex } = upload;
  const file = files[fileIndex];
  if (!file) {
    return;
  }
  reportChange({ status: 'uploading' });
  const fileId = await transferFile(run, file, fileIds[fileIndex], (createdId) =>
    reportChange({ fileIds: [...fileIds.slice(0, fileIndex), createdId, ...fileIds.slice(fileIndex + 1)] }),
  );
  reportChange({ status: 'processing', sentBytes: file.sizeBytes });
  await waitUntilReady(run, fileId);
  assertNotAborted(signal);
  try {
    await meeting.socket.sendCommand('share.addFile', { itemId, fileId, roomId, keepsActiveItem });
  } catch (error) {
    // The server deletes a file that stays unshared for an hour, so the next attempt has to send it anew.
    // The earlier files keep their IDs, or the item would get their pages twice.
    if (hasErrorCode(error, 'not_found')) {
      reportChange({ fileIds: fileIds.slice(0, fileIndex) });
    }
    throw error;
  }
}
