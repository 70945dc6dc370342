import {
  AppError,
  clampNumber,
  hasErrorCode,
  normalizeFileName,
  TUS_HEADERS,
  UPLOADS_PATH,
  type ErrorBody,
} from '@xinglin/protocol';
import type { AxiosInstance } from 'axios';
import { getRetryDelayMs } from '../connection/retryPolicy';
import { isTransientError } from '../errorMessages';
import type { FileAdapters, PickedFile } from './adapters';

const INACTIVITY_TIMEOUT_MS = 30_000;
/** After this long without an acknowledged chunk, the upload waits for the user to retry. */
const RESUME_WINDOW_MS = 90_000;
// The system reports bytes as sent once it has buffered them, so only an acknowledged chunk proves activity.
// Chunks are sized to take a few seconds on the current link.
const TARGET_CHUNK_DURATION_MS = 3000;
const MIN_CHUNK_BYTES = 64 * 1024;
const MAX_CHUNK_BYTES = 1024 * 1024;

export interface TusConnection {
  api: AxiosInstance;
  headers: Record<string, string>;
  sendChunk: FileAdapters['sendChunk'];
}

export interface Transfer {
  file: PickedFile;
  fileId: string;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
  onInterrupted: () => void;
}

function encodeBase64(text: string): string {
  return btoa(String.fromCharCode(...new TextEncoder().encode(text)));
}

function parseErrorResponse(status: number, body: string): AppError {
  try {
    return AppError.fromBody((JSON.parse(body) as { error: ErrorBody }).error);
  } catch {
    return new AppError('network_unavailable', `A proxy answered the upload with status ${status}`);
  }
}

export function assertNotAborted(signal: AbortSignal): void {
  // React Native's AbortSignal has no `throwIfAborted`.
  if (signal.aborted) {
    throw new Error('signal is aborted');
  }
}

/** The client side of the tus resumable upload protocol. */
export class TusClient {
  private chunkBytes = MIN_CHUNK_BYTES;

  constructor(private readonly connection: TusConnection) {}

  /** Resolves to the ID of the new file. */
  async createUpload({ name, sizeBytes }: PickedFile): Promise<string> {
    const metadata = `filename ${encodeBase64(normalizeFileName(name ?? ''))}`.trim();
    const { headers } = await this.connection.api.post(UPLOADS_PATH, undefined, {
      headers: { ...TUS_HEADERS, 'Upload-Length': sizeBytes, 'Upload-Metadata': metadata },
    });
    return String(headers.location).replace(`${UPLOADS_PATH}/`, '');
  }

  async deleteUpload(fileId: string): Promise<void> {
    await this.connection.api.delete(`${UPLOADS_PATH}/${fileId}`, { headers: TUS_HEADERS });
  }

  /** The number of bytes that the server holds, or `null` if it no longer has the upload. */
  async fetchOffset(fileId: string): Promise<number | null> {
    const { status, headers } = await this.connection.api.head(`${UPLOADS_PATH}/${fileId}`, {
      headers: TUS_HEADERS,
      validateStatus: (status) => status === 200 || status === 404,
    });
    return status === 200 ? Number(headers['upload-offset']) : null;
  }

  /** Sends the file from `startOffset` on, and resumes by itself after an interruption. */
  async sendFile(transfer: Transfer, startOffset: number): Promise<void> {
    let offset = startOffset;
    let failureCount = 0;
    let lastSuccessAtMs = Date.now();
    do {
      try {
        if (failureCount > 0) {
          offset = (await this.fetchOffset(transfer.fileId)) ?? offset;
        }
        offset += await this.sendNextChunk(transfer, offset);
        failureCount = 0;
        lastSuccessAtMs = Date.now();
      } catch (error) {
        assertNotAborted(transfer.signal);
        const canResume = isTransientError(error) || hasErrorCode(error, 'upload_interrupted');
        if (!canResume || Date.now() - lastSuccessAtMs > RESUME_WINDOW_MS) {
          throw error;
        }
        this.chunkBytes = MIN_CHUNK_BYTES;
        transfer.onInterrupted();
        await new Promise((resolve) => setTimeout(resolve, getRetryDelayMs(failureCount)));
        failureCount += 1;
      }
      // After a failure even a complete upload gets an empty chunk, in case the server died before acting on it.
    } while (offset < transfer.file.sizeBytes || failureCount > 0);
  }

  /** Resolves to the length of the chunk. */
  private async sendNextChunk(
    { file, fileId, signal, onProgress }: Transfer,
    offset: number,
  ): Promise<number> {
    assertNotAborted(signal);
    const { api, headers, sendChunk } = this.connection;
    const length = Math.min(this.chunkBytes, file.sizeBytes - offset);
    const startedAtMs = Date.now();
    const request = new AbortController();
    const abortRequest = (): void => request.abort();
    let inactivityTimer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);

    const { status, body } = await sendChunk({
      url: api.getUri({ url: `${UPLOADS_PATH}/${fileId}` }),
      headers: {
        ...headers,
        ...TUS_HEADERS,
        'Content-Type': 'application/offset+octet-stream',
        'Upload-Offset': String(offset),
      },
      uri: file.uri,
      offset,
      length,
      signal: request.signal,
      onProgress(sentBytes) {
        clearTimeout(inactivityTimer);
        inactivityTimer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
        onProgress(offset + sentBytes);
      },
    })
      .catch(() => {
        throw new AppError('upload_interrupted', `The chunk at offset ${offset} received no response`);
      })
      .finally(() => {
        clearTimeout(inactivityTimer);
        signal.removeEventListener('abort', abortRequest);
      });
    if (status !== 204) {
      throw parseErrorResponse(status, body);
    }
    const targetBytes = (length * TARGET_CHUNK_DURATION_MS) / Math.max(Date.now() - startedAtMs, 1);
    this.chunkBytes = Math.round(clampNumber(targetBytes, MIN_CHUNK_BYTES, MAX_CHUNK_BYTES));
    onProgress(offset + length);
    return length;
  }
}
