import type { Feature, Services } from '../feature';
import { defineJob } from '../jobs/job';
import { disconnectParticipantsWithoutHeartbeat } from '../lifecycle/connection';
import { expireParticipant } from '../lifecycle/departure';
import { ignoreDeletedMeeting } from '../realtime/meetingTransaction';
import { participantCommands } from './events';

export function createParticipantsFeature(services: Services): Feature {
  return {
    commands: participantCommands,
    requests: { 'connection.ping': { access: 'connected', handle: () => ({ serverTimeMs: Date.now() }) } },
    jobs: defineJob('expire_participant', ({ meetingId, participantId }) =>
      services
        .runInMeeting(meetingId, (context) => expireParticipant(context, participantId))
        .catch(ignoreDeletedMeeting),
    ),
    runMaintenance: () => disconnectParticipantsWithoutHeartbeat(services),
  };
}
