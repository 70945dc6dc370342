import type { Feature, Services } from '../feature';
import { defineJob } from '../jobs/job';
import { ignoreDeletedMeeting } from '../realtime/meetingTransaction';
import { breakoutCommands } from './events';
import { markBreakoutClosed } from './queries';
import { readBreakoutState } from './rooms';
import { closeRooms, endVisitOnDemotion } from './service';

export function createBreakoutsFeature({ runInMeeting }: Services): Feature {
  return {
    commands: breakoutCommands,
    readState: readBreakoutState,
    jobs: defineJob('close_breakout', ({ meetingId, breakoutId }) =>
      runInMeeting(meetingId, (context) => closeRooms(context, breakoutId)).catch(ignoreDeletedMeeting),
    ),
    onParticipantChanged: endVisitOnDemotion,
    onMeetingEnded: ({ transaction, meeting }) => markBreakoutClosed(transaction, meeting.id),
  };
}
