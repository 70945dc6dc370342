import { beforeEach, expect, it } from 'vitest';
import { flushEvents, joinAsGuest, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';

const server = await setUpServer();
let meeting, host, guest;

beforeEach(async () => {
  ({ meeting, host } = await startLiveMeeting(server));
  guest = await joinAsGuest(server, meeting);
});

async function readDatabaseTimeMs() {
  const { rows } = await server.database.query('SELECT clock_timestamp() AS now');
  return rows[0].now.getTime();
}

it('shows a reaction to the room', async () => {
  await guest.sendCommand('reaction.set', { emoji: '👍' });
  await flushEvents(host);

  expect(host.state.reactions).toMatchObject([{ participantId: guest.id, emoji: '👍' }]);
});

it('sets a reaction to expire 10 seconds after the server received it', async () => {
  const earliestMs = await readDatabaseTimeMs();
  await guest.sendCommand('reaction.set', { emoji: '👍' });
  const latestMs = await readDatabaseTimeMs();

  const expiresAtMs = Date.parse(guest.state.reactions[0].expiresAt);
  expect(expiresAtMs).toBeGreaterThanOrEqual(earliestMs + 10_000);
  expect(expiresAtMs).toBeLessThanOrEqual(latestMs + 10_000);
});

it('replaces an older reaction with a newer one', async () => {
  await guest.sendCommand('reaction.set', { emoji: '👍' });

  await guest.sendCommand('reaction.set', { emoji: '👏' });

  expect(guest.state.reactions).toMatchObject([{ emoji: '👏' }]);
});

it('shows the newest reaction to someone who joins afterwards', async () => {
  await guest.sendCommand('reaction.set', { emoji: '👍' });
  await guest.sendCommand('reaction.set', { emoji: '👏' });

  const lateGuest = await joinAsGuest(server, meeting);

  expect(lateGuest.state.reactions).toEqual([guest.state.reactions[0]]);
});

it('clears the reaction of a participant who leaves', async () => {
  await guest.sendCommand('reaction.set', { emoji: '👍' });

  await guest.sendCommand('meeting.leave', {});
  await flushEvents(host);

  expect(host.state.reactions).toEqual([]);
});

it('refuses text that is not one of the emojis', async () => {
  await expect(guest.sendCommand('reaction.set', { emoji: 'hello' })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
