import type { Feature, Services } from '../feature';
import { defineJob } from '../jobs/job';
import { ignoreDeletedMeeting } from '../realtime/meetingTransaction';
import { createShareRequests, shareCommands } from './events';
import { readShareState } from './queries';
import { expireTakeOver, handleRoomLeft } from './presenters';

export function createSharesFeature({ database, runInMeeting }: Services): Feature {
  return {
    commands: shareCommands,
    requests: createShareRequests(database),
    jobs: defineJob('expire_take_over', ({ meetingId, roomId }) =>
      runInMeeting(meetingId, (context) => expireTakeOver(context, roomId)).catch(ignoreDeletedMeeting),
    ),
    readState: ({ transaction }, viewer) => readShareState(transaction, viewer),
    onRoomLeft: handleRoomLeft,
  };
}
