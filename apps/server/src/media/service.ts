import { AppError } from '@xinglin/protocol';
import type { Services } from '../feature';
import { enqueueJob } from '../jobs/job';
import { getParticipant, type ParticipantRecord } from '../participants/queries';
import type { Connection } from '../realtime/Connection';
import type { MeetingContext } from '../realtime/context';
import type { MediaSessionRecord } from './MediaServer';
import {
  deleteMediaSession,
  insertMediaSession,
  listSessionsOnOtherInstances,
  selectInstanceId,
} from './queries';

declare module '../jobs/job' {
  interface JobPayloads {
    close_media_session: MediaSessionRecord;
    close_meeting_media: { meetingId: string };
  }
}

/** A job closes the session, because the participant's socket may be gone or on another process. */
async function revokeMediaSession({ transaction }: MeetingContext, participantId: string): Promise<void> {
  const session = await deleteMediaSession(transaction, participantId);
  if (session) {
    await enqueueJob(transaction, 'close_media_session', session);
  }
}

export async function revokeMediaIfNeeded(
  context: MeetingContext,
  previous: ParticipantRecord,
  current: ParticipantRecord,
): Promise<void> {
  const hasDeparted = current.departureReason !== null;
  // Without a socket, no process applies the mute to the session.
  const isMutedWhileDisconnected =
    current.connectionId === null && current.audioMuted && !previous.audioMuted;
  if (hasDeparted || isMutedWhileDisconnected || previous.roomId !== current.roomId) {
    await revokeMediaSession(context, current.id);
  }
}

/** Stores a session for the participant's current room, in place of any earlier one. */
export async function reserveMediaSession(
  services: Services,
  connection: Connection,
): Promise<MediaSessionRecord> {
  const { meetingId, participantId } = connection;
  const availableIds = await services.mediaServer.listAvailableInstanceIds();
  if (availableIds.length === 0) {
    throw new AppError('media_unavailable', 'No media server instance is reachable');
  }
  return services.runInMeeting(meetingId, async (context) => {
    const { connectionId, roomId } = await getParticipant(context.transaction, meetingId, participantId);
    if (connectionId !== connection.id) {
      throw new AppError('connection_replaced', `Connection ${connection.id} is no longer current`);
    }
    const instanceId = await selectInstanceId(context.transaction, meetingId, availableIds);
    await revokeMediaSession(context, participantId);
    // Instances forward nothing to each other, so those still on the meeting's previous one must reconnect.
    for (const session of await listSessionsOnOtherInstances(context.transaction, meetingId, instanceId)) {
      await revokeMediaSession(context, session.participantId);
    }
    return insertMediaSession(context.transaction, { participantId, meetingId, roomId, instanceId });
  });
}
