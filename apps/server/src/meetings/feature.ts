import { getMeetingDirectory } from '../dataPaths';
import type { Feature, Services } from '../feature';
import { deleteDirectory } from '../fileSystem';
import { defineJob } from '../jobs/job';
import { endMeetingIfIdle } from '../lifecycle/meetingStatus';
import { ignoreDeletedMeeting } from '../realtime/meetingTransaction';
import { pruneMeetingEvents } from '../realtime/outbox';
import { meetingCommands } from './events';
import { createMeetingRouter } from './routes';

export function createMeetingsFeature(services: Services): Feature {
  return {
    router: createMeetingRouter(services),
    commands: meetingCommands,
    jobs: {
      ...defineJob('end_idle_meeting', ({ meetingId }) =>
        services.runInMeeting(meetingId, endMeetingIfIdle).catch(ignoreDeletedMeeting),
      ),
      ...defineJob('delete_meeting_files', ({ meetingId }) =>
        deleteDirectory(getMeetingDirectory(services.config.dataDirectory, meetingId)),
      ),
    },
    runMaintenance: () => pruneMeetingEvents(services.database),
  };
}
