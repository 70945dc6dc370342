import { AppError, recordingListQuerySchema } from '@xinglin/protocol';
import { Router, type Request } from 'express';
import { findSessionTokenHash, findUserBySession, type AuthenticatedUser } from '../accounts/queries';
import type { Queryable } from '../database/pool';
import type { Services } from '../feature';
import { authenticateUser } from '../http/authentication';
import { getIdParameter } from '../http/request';
import type { MeetingContext } from '../realtime/context';
import { parseInput } from '../validation';
import { findHostedRecording, type RecordingRecord } from './queries';
import { auditOpening, deleteRecording, listRecordings, retryRecording, toRecording } from './service';
import { verifyUrlToken } from './signedUrls';
import { getRecordingPaths, THUMBNAIL_FILE_NAME, VIDEO_FILE_NAME } from './storage';

/** Another host's recording is indistinguishable from one that does not exist. */
async function getRequestedRecording(
  database: Queryable,
  request: Request,
  host: AuthenticatedUser,
): Promise<RecordingRecord> {
  const recordingId = getIdParameter(request, 'recordingId');
  const recording = await findHostedRecording(database, host.id, recordingId);
  if (!recording) {
    throw new AppError('not_found', `Recording ${recordingId} does not exist`);
  }
  return recording;
}

async function authenticateSignedUrl(
  { config, database }: Services,
  request: Request,
): Promise<AuthenticatedUser> {
  const sessionId = verifyUrlToken(config, getIdParameter(request, 'recordingId'), request.query.token);
  const tokenHash = await findSessionTokenHash(database, sessionId);
  const user = tokenHash && (await findUserBySession(database, tokenHash));
  if (!user) {
    throw new AppError('unauthorized', 'The session for which token was signed has ended');
  }
  return user;
}

export function createRecordingRouter(services: Services): Router {
  const { config, database } = services;
  const router = Router();

  async function runWithRecording<Result>(
    request: Request,
    host: AuthenticatedUser,
    operation: (
      context: MeetingContext,
      recording: RecordingRecord,
      host: AuthenticatedUser,
    ) => Promise<Result> | Result,
  ): Promise<Result> {
    const { meetingId } = await getRequestedRecording(database, request, host);
    return services.runInMeeting(meetingId, async (context) =>
      operation(context, await getRequestedRecording(context.transaction, request, host), host),
    );
  }

  router.get('/recordings', async (request, response) => {
    const host = await authenticateUser(database, request);
    const { cursor } = parseInput(recordingListQuerySchema, request.query);
    response.json(await listRecordings(services, host, cursor));
  });

  router.get('/recordings/:recordingId', async (request, response) => {
    const host = await authenticateUser(database, request);
    response.json(
      await runWithRecording(request, host, ({ meeting }, recording) =>
        toRecording(config, recording, meeting.title, host),
      ),
    );
  });

  router.post('/recordings/:recordingId/retry', async (request, response) => {
    await runWithRecording(request, await authenticateUser(database, request), retryRecording);
    response.status(204).end();
  });

  router.delete('/recordings/:recordingId', async (request, response) => {
    await runWithRecording(request, await authenticateUser(database, request), deleteRecording);
    response.status(204).end();
  });

  for (const fileName of [VIDEO_FILE_NAME, THUMBNAIL_FILE_NAME]) {
    router.get(`/recordings/:recordingId/${fileName}`, async (request, response) => {
      const host = await authenticateSignedUrl(services, request);
      const { id, meetingId } = await getRequestedRecording(database, request, host);
      if (fileName === VIDEO_FILE_NAME) {
        await runWithRecording(request, host, auditOpening);
      }
      response.sendFile(fileName, {
        root: getRecordingPaths(config, meetingId, id).directory,
        cacheControl: false,
      });
    });
  }

  return router;
}
