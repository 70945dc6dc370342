import { findUserByEmail } from '../../apps/server/src/accounts/queries';
import { createUser, type NewUser } from '../../apps/server/src/accounts/service';
import type { Services } from '../../apps/server/src/feature';
import { changeMeeting, startMeeting } from '../../apps/server/src/lifecycle/meetingStatus';
import { findMeetingByNumber } from '../../apps/server/src/meetings/queries';
import { createMeeting } from '../../apps/server/src/meetings/service';

export const SEED_MEETING_NUMBER = '12345678901';

export const SEED_HOST: NewUser = {
  email: 'host@xinglin.test',
  password: 'apricot-grove',
  displayName: 'Dr Chen Wei',
  hospital: 'Provincial People’s Hospital',
};

/** Creates the test host, and a live meeting with the seed number unless there is one. */
export async function seedDatabase({ database, runInMeeting }: Services): Promise<void> {
  const host = (await findUserByEmail(database, SEED_HOST.email)) ?? (await createUser(database, SEED_HOST));
  const previous = await findMeetingByNumber(database, SEED_MEETING_NUMBER);
  if (previous?.status === 'live') {
    await runInMeeting(previous.id, (context) =>
      changeMeeting(context, { locked: false, waitingRoom: false, passcodeHash: null }),
    );
    return;
  }
  const meeting = await createMeeting(database, host.id, {
    title: 'Stroke consultation',
    startAt: new Date().toISOString(),
    waitingRoom: false,
  });
  if (previous) {
    // The ended meeting keeps its recordings under another number. Generated numbers never start with 0.
    await runInMeeting(previous.id, (context) =>
      changeMeeting(context, { number: `0${meeting.number.slice(1)}` }),
    );
  }
  await runInMeeting(meeting.id, async (context) => {
    await changeMeeting(context, { number: SEED_MEETING_NUMBER });
    await startMeeting(context);
  });
}
