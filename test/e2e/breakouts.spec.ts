import { advanceClock } from '../browser/advanceClock';
import { expect, test } from '../browser/fixtures';
import { continueDrag, getCenter, scrollUntilVisible, startMemberDrag } from '../browser/gestures';
import { openBreakoutRooms } from '../support/breakouts';
import {
  createAccount,
  flushEvents,
  joinGuests,
  scheduleMeeting,
  startLiveMeeting,
} from '../support/scenarios';
import { HOUR_MS } from '../support/time';

async function openBreakoutsPanel({ openApp, server }, guestCount) {
  const account = await createAccount(server);
  const meeting = await scheduleMeeting(server, account);
  const host = await openApp({ account });
  await host.startCall();
  const guests = await joinGuests(server, meeting, guestCount);
  await host.tapToolbarButton('call.more');
  await host.getButton('breakouts.title').click();
  return { meeting, host, guests };
}

function getRoomCard({ page }, name) {
  return page.getByRole('group', { name, exact: true });
}

test('check 8: Breakout rooms', async ({ openApp, server }) => {
  const { meeting, host, guests } = await openBreakoutsPanel({ openApp, server }, 5);
  const member = await openApp();
  await member.joinCall(meeting);

  await host.getButton('breakouts.create').click();
  await host.getButton('breakouts.open').click();

  await expect(getRoomCard(host, 'Room 1').getByText('Not joined')).toHaveCount(3);
  await expect(getRoomCard(host, 'Room 2').getByText('Not joined')).toHaveCount(3);
  await member.page.getByRole('button', { name: 'Join room 2' }).click();
  await flushEvents(...guests);
  await Promise.all(
    guests.map((guest) => guest.sendCommand('breakout.join', { roomId: guest.self.breakoutRoomId })),
  );
  await expect.poll(() => member.listTileNames()).toEqual(['Guest 4', 'Dr Lin', 'Guest 5']);

  await host.getButton('breakouts.close').click();
  const closedAtMs = Date.now();
  await host.tapDialogButton('breakouts.close');

  await expect(member.page.getByRole('timer')).toHaveText(/^00:\d\d$/);
  await expect(member.getButton('breakouts.returnToMain')).toBeHidden({ timeout: 90_000 });
  expect(Date.now() - closedAtMs).toBeGreaterThanOrEqual(60_000);
  await expect(member.getTile('Dr Chen Wei')).toBeVisible();
  await expect.poll(() => guests.map(({ self }) => self.roomId)).toEqual([null, null, null, null, null]);
});

test('a name dragged to the edge of the list reaches a room that was out of view', async ({
  openApp,
  server,
}) => {
  const { host } = await openBreakoutsPanel({ openApp, server }, 1);
  await host.getTab('breakouts.manual').click();
  await getRoomCard(host, 'Not assigned').getByText('Guest 1').waitFor();
  for (let roomCount = 3; roomCount <= 20; roomCount += 1) {
    await host.getButton('breakouts.moreRooms').click();
  }
  const firstRoom = getRoomCard(host, 'Room 1');
  await scrollUntilVisible(getRoomCard(host, 'Room 20'), 1000);

  await startMemberDrag(host.page, 'Guest 1');
  await continueDrag(host.page, { x: 200, y: 140 });
  await expect(host.getButton('breakouts.moreRooms')).toBeInViewport({ ratio: 1 });
  await continueDrag(host.page, await getCenter(firstRoom));
  await host.page.mouse.up();

  await expect(firstRoom.getByText('Guest 1')).toBeVisible();
});

test('the countdown runs on a phone whose clock is three hours ahead', async ({ openApp, server }) => {
  const { meeting, host } = await startLiveMeeting(server);
  await openBreakoutRooms(host, [[]]);
  const guest = await openApp();
  await advanceClock(guest, 3 * HOUR_MS);
  await guest.joinCall(meeting);

  await host.sendCommand('breakout.close', {});

  await expect(guest.page.getByRole('timer')).toHaveText(/^00:[45]\d$/);
});
