import type { Feature, Services } from '../feature';
import { defineJob, enqueueJob } from '../jobs/job';
import { createMediaRequests } from './events';
import { revokeMediaIfNeeded } from './service';

export function createMediaFeature(services: Services): Feature {
  const { mediaServer } = services;
  return {
    requests: createMediaRequests(services),
    jobs: {
      ...defineJob('close_media_session', (session) => mediaServer.closeSession(session)),
      ...defineJob('close_meeting_media', ({ meetingId }) => mediaServer.closeMeeting(meetingId)),
    },
    onParticipantChanged: revokeMediaIfNeeded,
    onMeetingEnded: ({ transaction, meeting }) =>
      enqueueJob(transaction, 'close_meeting_media', { meetingId: meeting.id }),
  };
}
