import { getParticipant } from '../../apps/server/src/participants/queries';
import { readSnapshot } from '../../apps/server/src/realtime/snapshot';
import type { HeadlessParticipant } from '../../dev/simulation/HeadlessParticipant';
import type { TestServer } from './TestServer';

/** What the database holds for the participant now, whatever events they have received. */
export function readFreshSnapshot({ services }: TestServer, { id, grant }: HeadlessParticipant) {
  return services.runInMeeting(grant.meeting.id, async (context) =>
    readSnapshot(context, await getParticipant(context.transaction, grant.meeting.id, id)),
  );
}
