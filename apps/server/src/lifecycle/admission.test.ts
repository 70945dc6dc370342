import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  connectGuest,
  createAccount,
  flushEvents,
  getCloseReason,
  joinAsGuest,
  joinAsHost,
  joinGuests,
  listRosterNames,
  scheduleMeeting,
  startLiveMeeting,
} from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { dropConnection } from '../../../../test/support/time';

const server = await setUpServer();

describe('joining', () => {
  it('shows the host nobody who is still on Pre-join', async () => {
    const { meeting, host } = await startLiveMeeting(server);

    await connectGuest(server, meeting);

    await flushEvents(host);
    expect(listRosterNames(host)).toEqual(['Dr Chen Wei']);
  });

  it('makes a guest wait until the meeting starts', async () => {
    const meeting = await scheduleMeeting(server, await createAccount(server), { waitingRoom: false });

    const guest = await joinAsGuest(server, meeting);

    expect(guest.self.state).toBe('waiting');
  });

  it('admits early guests when a meeting without a waiting room starts', async () => {
    const account = await createAccount(server);
    const meeting = await scheduleMeeting(server, account, { waitingRoom: false });
    const guest = await joinAsGuest(server, meeting);

    await joinAsHost(server, account, meeting);

    await expect.poll(() => guest.self.state).toBe('admitted');
  });

  it('admits a guest while the host is disconnected', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: false });
    await dropConnection(server, host);

    const guest = await joinAsGuest(server, meeting);

    expect(guest.self.state).toBe('admitted');
  });

  it('keeps one tile for an installation that joins again', async () => {
    const { meeting } = await startLiveMeeting(server);
    const installationId = randomUUID();
    await joinAsGuest(server, meeting, { installationId });

    const guest = await joinAsGuest(server, meeting, { installationId });

    expect(listRosterNames(guest)).toEqual(['Dr Chen Wei', 'Dr Lin']);
  });

  it('refuses the 101st participant', async () => {
    const { meeting } = await startLiveMeeting(server, { waitingRoom: true });
    await joinGuests(server, meeting, 99);

    await expect(joinAsGuest(server, meeting)).rejects.toMatchObject({ code: 'meeting_full' });
  });
});

describe('the waiting room', () => {
  it('shows a waiting guest only themselves', async () => {
    const { meeting } = await startLiveMeeting(server, { waitingRoom: true });

    const guest = await joinAsGuest(server, meeting);

    expect(listRosterNames(guest)).toEqual(['Dr Lin']);
  });

  it('tells a waiting guest when the host arrives', async () => {
    const account = await createAccount(server);
    const meeting = await scheduleMeeting(server, account, { waitingRoom: true });
    const guest = await joinAsGuest(server, meeting);

    await joinAsHost(server, account, meeting);

    await expect.poll(() => guest.state.meeting.moderatorPresent).toBe(true);
  });

  it('admits only the guests that the host listed', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    const [listed] = await joinGuests(server, meeting, 2);

    await host.sendCommand('participant.admit', { participantIds: [listed.id] });

    expect(host.state.participants.map(({ state }) => state)).toEqual(['admitted', 'admitted', 'waiting']);
  });

  it('hides those waiting from an admitted guest', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    const [admitted] = await joinGuests(server, meeting, 2);
    await host.sendCommand('participant.admit', { participantIds: [admitted.id] });

    await joinAsGuest(server, meeting);

    await flushEvents(admitted);
    expect(listRosterNames(admitted)).toEqual(['Dr Chen Wei', 'Guest 1']);
  });

  it('closes the connection of a denied guest', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    const guest = await joinAsGuest(server, meeting);

    await host.sendCommand('participant.deny', { participantId: guest.id });

    await expect.poll(() => [getCloseReason(guest), guest.socket.connected]).toEqual(['denied', false]);
  });
});
