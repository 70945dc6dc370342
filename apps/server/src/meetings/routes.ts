import {
  AppError,
  idField,
  meetingInputSchema,
  meetingListQuerySchema,
  newMeetingInputSchema,
  resolveRequestSchema,
} from '@xinglin/protocol';
import { Router, type Request } from 'express';
import { object } from 'yup';
import type { AuthenticatedUser } from '../accounts/queries';
import type { Services } from '../feature';
import { authenticateUser, findRequestUser } from '../http/authentication';
import { getClientAddress, getIdParameter } from '../http/request';
import { startMeeting } from '../lifecycle/meetingStatus';
import type { MeetingContext } from '../realtime/context';
import { parseInput } from '../validation';
import { issueJoinGrant, resolveMeeting } from './resolve';
import { getHostedMeeting } from './queries';
import { createMeeting, deleteMeeting, editMeeting, listMeetings } from './service';

const startRequestSchema = object({ installationId: idField.optional() });

export function createMeetingRouter(services: Services): Router {
  const { database } = services;
  const router = Router();

  /** Another host's meeting is indistinguishable from one that does not exist. */
  async function runAsHost<Result>(
    request: Request,
    operation: (context: MeetingContext, host: AuthenticatedUser) => Promise<Result>,
  ): Promise<Result> {
    const user = await authenticateUser(database, request);
    const meetingId = getIdParameter(request, 'meetingId');
    return services.runInMeeting(meetingId, (context) => {
      if (context.meeting.hostId !== user.id) {
        throw new AppError('meeting_not_found', `Meeting ${meetingId} does not exist`);
      }
      return operation(context, user);
    });
  }

  router.post('/meetings/resolve', async (request, response) => {
    const input = parseInput(resolveRequestSchema, request.body);
    const user = await findRequestUser(database, request);
    response.json(await resolveMeeting(services, input, user, getClientAddress(request)));
  });

  router.get('/meetings', async (request, response) => {
    const user = await authenticateUser(database, request);
    response.json(await listMeetings(database, user.id, parseInput(meetingListQuerySchema, request.query)));
  });

  router.post('/meetings', async (request, response) => {
    const user = await authenticateUser(database, request);
    const input = parseInput(newMeetingInputSchema, request.body);
    response.status(201).json(await createMeeting(database, user.id, input));
  });

  router.get('/meetings/:meetingId', async (request, response) => {
    response.json(
      await runAsHost(request, ({ transaction, meeting }) => getHostedMeeting(transaction, meeting.id)),
    );
  });

  router.put('/meetings/:meetingId', async (request, response) => {
    response.json(
      await runAsHost(request, (context) =>
        editMeeting(context, parseInput(meetingInputSchema, request.body)),
      ),
    );
  });

  router.delete('/meetings/:meetingId', async (request, response) => {
    await runAsHost(request, deleteMeeting);
    response.status(204).end();
  });

  router.post('/meetings/:meetingId/start', async (request, response) => {
    const grant = await runAsHost(request, async (context, host) => {
      const { installationId } = parseInput(startRequestSchema, request.body);
      await startMeeting(context);
      return issueJoinGrant(context, { name: host.displayName, installationId }, host);
    });
    response.json(grant);
  });

  return router;
}
