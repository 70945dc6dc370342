import { buildInvitationUrl } from '@xinglin/protocol';
import { expect, test } from '../browser/fixtures';
import { openBreakoutRooms } from '../support/breakouts';
import { listChatTexts, sendChat } from '../support/chat';
import { flushEvents, joinAsGuest, startLiveMeeting } from '../support/scenarios';
import { HOUR_MS } from '../support/time';

async function joinThroughApp(openApp, meeting, name) {
  const app = await openApp();
  await app.joinCall(meeting, name);
  return app;
}

async function findParticipant(viewer, name) {
  await flushEvents(viewer);
  return viewer.state.participants.find(({ displayName }) => displayName === name);
}

test('check 10: Separate breakout chat', async ({ openApp, server }) => {
  const { meeting, host } = await startLiveMeeting(server);
  const [sender, receiver, mainRoomUser] = await Promise.all(
    ['Dr Lin', 'Dr Zhao', 'Dr Wang'].map((name) => joinThroughApp(openApp, meeting, name)),
  );
  await openBreakoutRooms(host, [
    [await findParticipant(host, 'Dr Lin'), await findParticipant(host, 'Dr Zhao')],
  ]);
  for (const member of [sender, receiver]) {
    await member.getButton('breakouts.joinRoom', { name: '1' }).click();
    await member.getButton('breakouts.returnToMain').waitFor();
  }
  await Promise.all([sender, receiver, mainRoomUser].map((app) => app.tapToolbarButton('chat.title')));

  await sender.getField('chat.message').fill('BP 150/95');
  await sender.getButton('chat.send').click();

  await expect(receiver.page.getByRole('article')).toHaveText([/Dr Lin.*BP 150\/95/]);
  // Events arrive in order, so a leaked message would be listed before this one.
  await sendChat(host, 'Back in five minutes');
  await expect(mainRoomUser.page.getByRole('article')).toHaveText([/Back in five minutes/]);
  expect(listChatTexts(host)).toEqual(['Back in five minutes']);
});

test('check 12: Reaction', async ({ openApp, server }) => {
  const { meeting } = await startLiveMeeting(server);
  const [sender, viewer] = await Promise.all([joinThroughApp(openApp, meeting, 'Dr Lin'), openApp()]);
  // The viewer's clock is wrong, which must not change how long the reaction shows.
  await viewer.page.clock.setSystemTime(Date.now() + HOUR_MS);
  await viewer.joinCall(meeting, 'Dr Zhao');
  const tiles = [sender, viewer].map((app) => app.getTile('Dr Lin'));
  await sender.tapToolbarButton('reactions.toolbarLabel');

  const tappedAtMs = Date.now();
  await sender.getButton('reactions.thumbsUp').click();

  for (const tile of tiles) {
    await expect(tile.getByText('👍')).toBeVisible();
    const [tileBox, emojiBox] = await Promise.all([tile.boundingBox(), tile.getByText('👍').boundingBox()]);
    expect(Math.hypot(emojiBox.x - tileBox.x, emojiBox.y - tileBox.y)).toBeLessThan(30);
  }
  const durationsMs = await Promise.all(
    tiles.map(async (tile) => {
      await expect(tile.getByText('👍')).toBeHidden({ timeout: 15_000 });
      return Date.now() - tappedAtMs;
    }),
  );
  // The margin is the error with which a loaded machine measures the server's clock.
  expect(Math.min(...durationsMs)).toBeGreaterThan(9000);
});

test('a co-host admits an arrival from the prompt', async ({ openApp, server }) => {
  const { meeting, host } = await startLiveMeeting(server);
  const cohost = await joinThroughApp(openApp, meeting, 'Dr Zhao');
  const { id: participantId } = await findParticipant(host, 'Dr Zhao');
  await host.sendCommand('meeting.configure', { waitingRoom: true });
  await host.sendCommand('participant.setRole', { participantId, role: 'cohost' });
  const guest = await joinAsGuest(server, meeting, { name: 'Dr Sun' });

  await cohost.getButton('participants.admitName', { name: 'Dr Sun' }).click();

  await expect.poll(() => guest.self.state).toBe('admitted');
});

test('Enter during IME composition sends nothing', async ({ openApp, server }) => {
  const { meeting, host } = await startLiveMeeting(server);
  const app = await joinThroughApp(openApp, meeting, 'Dr Lin');
  const session = await app.page.context().newCDPSession(app.page);
  await app.tapToolbarButton('chat.title');
  await app.getField('chat.message').click();

  await session.send('Input.imeSetComposition', { text: 'xueya', selectionStart: 5, selectionEnd: 5 });
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: '血压' });
  await app.getButton('chat.send').click();

  await expect.poll(() => listChatTexts(host)).toEqual(['血压']);
});

test('the invitation page opens the app on Join, with no passcode to type', async ({ openApp, server }) => {
  const { meeting } = await startLiveMeeting(server, { passcode: '2468' });
  const app = await openApp();
  await app.page.goto(buildInvitationUrl(server.url, meeting.number, meeting.invitationToken));
  const appUrl = await app.page.getByRole('link', { name: 'Open Xinglin' }).getAttribute('href');

  // A browser cannot register the app's scheme, so the preview is launched with the rest of the link.
  await app.page.goto(appUrl.replace('xinglin:/', server.options.previewUrl));
  await app.getField('join.name').fill('Dr Lin');
  await app.getButton('join.submit').click();

  await expect(app.getButton('join.enter')).toBeVisible();
});
