import { expect, it } from 'vitest';
import { joinAsGuest, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';

const server = await setUpServer();

it("includes the invitation token in an admitted guest's snapshot", async () => {
  const { meeting } = await startLiveMeeting(server);

  const guest = await joinAsGuest(server, meeting);

  expect(guest.state.invitationToken).toBe(meeting.invitationToken);
});
