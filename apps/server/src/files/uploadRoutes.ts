import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { FileStore } from '@tus/file-store';
import { ERRORS, MemoryLocker, Server as TusServer } from '@tus/server';
import { AppError, TUS_HEADERS, UPLOADS_PATH } from '@xinglin/protocol';
import { Router, type Request, type Response } from 'express';
import { getFileSourcePath } from '../dataPaths';
import type { Services } from '../feature';
import { authenticateParticipant } from '../http/authentication';
import { getHttpStatus } from '../http/errors';
import { getIdParameter } from '../http/request';
import { toClientError } from '../validation';
import { findFile, recordUploadActivity, type FileReference } from './queries';
import { assertDiskSpace, completeUpload, createUpload, removeUnsharedFile } from './service';

const INACTIVITY_TIMEOUT_MS = 60_000;

type Upload = FileReference & { uploaderId: string };
type TusError = Error | { status_code: number; body: string };

async function convertTusError(services: Services, error: TusError): Promise<unknown> {
  if (error instanceof Error) {
    return error;
  }
  switch (error) {
    case ERRORS.FILE_WRITE_ERROR:
      // FileStore discards the cause, so a full disk is recognized by looking at it.
      return assertDiskSpace(services, 0).then(
        () => new Error(error.body),
        (diskError: unknown) => diskError,
      );
    case ERRORS.ABORTED:
    case ERRORS.INVALID_OFFSET:
    case ERRORS.ERR_LOCK_TIMEOUT:
      return new AppError('upload_interrupted', error.body);
    case ERRORS.FILE_NOT_FOUND:
    case ERRORS.FILE_NO_LONGER_EXISTS:
      return new AppError('not_found', error.body);
    default:
      return new AppError('invalid_request', error.body);
  }
}

/** Resumable uploads by the tus protocol. Only the uploader can continue or delete one. */
export function createUploadRouter(services: Services): Router {
  const { database, logger } = services;
  const { dataDirectory } = services.config;
  const datastore = new FileStore({ directory: dataDirectory });
  // A lock within the process is enough. The offset is the size of the shared file, so a stalled request on
  // another process can only write the same bytes at the same positions.
  const locker = new MemoryLocker();

  function handleTusRequest(request: Request, response: Response, upload: Upload): Promise<void> {
    const { meetingId, fileId } = upload;
    const storageKey = path.relative(dataDirectory, getFileSourcePath(dataDirectory, meetingId, fileId));
    request.setTimeout(INACTIVITY_TIMEOUT_MS);
    return new TusServer({
      path: UPLOADS_PATH,
      datastore,
      locker,
      allowedOrigins: [],
      lockDrainTimeout: 250,
      namingFunction: () => storageKey,
      getFileIdFromRequest: () => storageKey,
      generateUrl: () => `${UPLOADS_PATH}/${fileId}`,
      async onUploadCreate(_request, { size = 0, metadata }) {
        await createUpload(services, { ...upload, name: metadata?.filename ?? '', sizeBytes: size });
        return {};
      },
      async onUploadFinish() {
        await completeUpload(services, { meetingId, fileId });
        return {};
      },
      async onResponseError(_request, error) {
        const body = toClientError(await convertTusError(services, error), logger).toBody();
        return { status_code: getHttpStatus(body.code), body: JSON.stringify({ error: body }) };
      },
    }).handle(request, response);
  }

  async function authorizeUpload(request: Request): Promise<Upload> {
    const { id: uploaderId, meetingId } = await authenticateParticipant(database, request);
    const fileId = getIdParameter(request, 'fileId');
    if ((await findFile(database, fileId))?.uploaderId !== uploaderId) {
      throw new AppError('not_found', `Participant ${uploaderId} has no upload ${fileId}`);
    }
    return { meetingId, fileId, uploaderId };
  }

  async function continueUpload(request: Request, response: Response): Promise<void> {
    const upload = await authorizeUpload(request);
    await recordUploadActivity(database, upload.fileId);
    await handleTusRequest(request, response, upload);
  }

  const router = Router();
  router.post(UPLOADS_PATH, async (request, response) => {
    const { id: uploaderId, meetingId } = await authenticateParticipant(database, request);
    await handleTusRequest(request, response, { meetingId, fileId: randomUUID(), uploaderId });
  });
  router
    .route(`${UPLOADS_PATH}/:fileId`)
    .head(continueUpload)
    .patch(continueUpload)
    .delete(async (request, response) => {
      await removeUnsharedFile(services, await authorizeUpload(request));
      response.set(TUS_HEADERS).status(204).end();
    });
  return router;
}
