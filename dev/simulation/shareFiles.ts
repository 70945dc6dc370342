import { randomUUID } from 'node:crypto';
import { AppError, TUS_HEADERS, UPLOADS_PATH, type ErrorBody, type UploadedFile } from '@xinglin/protocol';
import type { HeadlessParticipant } from './HeadlessParticipant';

interface ServerAddress {
  url: string;
}

/** The shape that Playwright's file chooser takes too. */
export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Rejects with the server's `AppError`. */
export async function sendUploadRequest(
  server: ServerAddress,
  { grant }: HeadlessParticipant,
  fileId: string | null,
  request: { method: string; headers?: Record<string, string>; body?: BodyInit },
): Promise<Response> {
  const response = await fetch(`${server.url}${UPLOADS_PATH}${fileId ? `/${fileId}` : ''}`, {
    ...request,
    headers: { ...TUS_HEADERS, Authorization: `Bearer ${grant.participantToken}`, ...request.headers },
  });
  if (!response.ok && request.method !== 'HEAD') {
    throw AppError.fromBody(((await response.json()) as { error: ErrorBody }).error);
  }
  return response;
}

/** Resolves to the file's ID. */
export async function createUpload(
  server: ServerAddress,
  uploader: HeadlessParticipant,
  fileName: string,
  sizeBytes: number,
): Promise<string> {
  const headers = {
    'Upload-Length': String(sizeBytes),
    'Upload-Metadata': `filename ${Buffer.from(fileName).toString('base64')}`,
  };
  const response = await sendUploadRequest(server, uploader, null, { method: 'POST', headers });
  return String(response.headers.get('location')).replace(`${UPLOADS_PATH}/`, '');
}

export function sendUploadBytes(
  server: ServerAddress,
  uploader: HeadlessParticipant,
  fileId: string,
  bytes: Buffer,
  offset = 0,
): Promise<Response> {
  const headers = { 'Content-Type': 'application/offset+octet-stream', 'Upload-Offset': String(offset) };
  return sendUploadRequest(server, uploader, fileId, {
    method: 'PATCH',
    headers,
    body: new Uint8Array(bytes),
  });
}

/** Rejects with the file's error code if the server refuses its content. */
export function waitForFile(uploader: HeadlessParticipant, fileId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    function handleFileState({ id, status, errorCode }: UploadedFile): void {
      if (id === fileId && errorCode) {
        reject(new AppError(errorCode, `File ${fileId} was refused`));
      } else if (id === fileId && status === 'ready') {
        resolve();
      }
    }
    uploader.state.uploadedFiles.forEach(handleFileState);
    uploader.socket.on('file.state', handleFileState);
  });
}

/** Resolves to the file's ID once it is ready to be shared. */
export async function uploadFile(
  server: ServerAddress,
  uploader: HeadlessParticipant,
  { name, buffer }: SampleFile,
): Promise<string> {
  const fileId = await createUpload(server, uploader, name, buffer.length);
  await sendUploadBytes(server, uploader, fileId, buffer);
  await waitForFile(uploader, fileId);
  return fileId;
}

/** Shares one PDF, or any number of photos, as one item. Resolves to the item's ID. */
export async function shareFiles(
  server: ServerAddress,
  presenter: HeadlessParticipant,
  ...files: SampleFile[]
): Promise<string> {
  const itemId = randomUUID();
  for (const file of files) {
    const fileId = await uploadFile(server, presenter, file);
    await presenter.sendCommand('share.addFile', { itemId, fileId, roomId: presenter.self.roomId });
  }
  return itemId;
}
