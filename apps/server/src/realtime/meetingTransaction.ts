import { AppError, hasErrorCode } from '@xinglin/protocol';
import { runInTransaction, type Database } from '../database/pool';
import { queryRow } from '../database/sql';
import { lockMeeting } from '../meetings/queries';
import type { MeetingContext, MeetingHooks } from './context';
import { KeyedQueue } from './KeyedQueue';
import { enqueueSnapshots } from './snapshot';

export type MeetingRunner = <Result>(
  meetingId: string,
  operation: (context: MeetingContext) => Promise<Result>,
) => Promise<Result>;

export function createMeetingRunner(database: Database, getFeatures: () => MeetingHooks[]): MeetingRunner {
  // Waiting in memory keeps a busy meeting from filling the pool with connections that wait for its lock.
  const queue = new KeyedQueue();
  return (meetingId, operation) =>
    queue.run(meetingId, () =>
      runInTransaction(database, async (transaction) => {
        const meeting = await lockMeeting(transaction, meetingId);
        if (!meeting) {
          throw new AppError('meeting_not_found', `Meeting ${meetingId} does not exist`);
        }
        const { now } = await queryRow<{ now: Date }>(transaction, 'SELECT clock_timestamp() AS now');
        const context = {
          transaction,
          meeting,
          now,
          features: getFeatures(),
          snapshotRecipientIds: new Set<string>(),
        };
        const result = await operation(context);
        await enqueueSnapshots(context);
        return result;
      }),
    );
}

/** A rejection handler for background work, which has nothing left to do once its meeting is deleted. */
export function ignoreDeletedMeeting(error: unknown): void {
  if (!hasErrorCode(error, 'meeting_not_found')) {
    throw error;
  }
}
