import { describe, expect, it } from 'vitest';
import {
  createAccount,
  getCloseReason,
  joinAsGuest,
  listRosterNames,
  scheduleMeeting,
  startLiveMeeting,
} from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { advanceTime, HOUR_MS } from '../../../../test/support/time';

const server = await setUpServer();

async function getStatus(account, meeting) {
  return (await server.sendRequest('GET', `/meetings/${meeting.id}`, account)).body.status;
}

describe('End', () => {
  it('closes the connection of a guest', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);

    await host.sendCommand('meeting.end', {});

    await expect.poll(() => getCloseReason(guest)).toBe('ended');
  });

  it('sets every participant to left', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    await joinAsGuest(server, meeting);

    await host.sendCommand('meeting.end', {});

    const { rows } = await server.database.query('SELECT state FROM participants WHERE meeting_id = $1', [
      meeting.id,
    ]);
    expect(rows).toEqual([{ state: 'left' }, { state: 'left' }]);
  });
});

describe('Leave by the host', () => {
  it('lets the meeting go on', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);

    await host.sendCommand('meeting.leave', {});

    await expect
      .poll(() => [guest.state.meeting.status, ...listRosterNames(guest)])
      .toEqual(['live', 'Dr Lin']);
  });
});

describe('the 24-hour end', () => {
  it('ends a meeting that nobody joined, 24 hours after its start time', async () => {
    const account = await createAccount(server);
    const meeting = await scheduleMeeting(server, account);

    await advanceTime(server, 24 * HOUR_MS);

    expect(await getStatus(account, meeting)).toBe('ended');
  });

  it('leaves a meeting that has a participant', async () => {
    const { account, meeting } = await startLiveMeeting(server);

    await advanceTime(server, 25 * HOUR_MS);

    expect(await getStatus(account, meeting)).toBe('live');
  });

  it.each([
    [23, 'live'],
    [24, 'ended'],
  ])('leaves a meeting, %i hours after the last departure, %s', async (hours, expectedStatus) => {
    const { account, meeting, host } = await startLiveMeeting(server);
    await advanceTime(server, 5 * HOUR_MS);
    await host.sendCommand('meeting.leave', {});

    await advanceTime(server, hours * HOUR_MS);

    expect(await getStatus(account, meeting)).toBe(expectedStatus);
  });
});
