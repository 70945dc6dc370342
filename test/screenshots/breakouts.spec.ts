import { continueDrag, getCenter, startMemberDrag } from '../browser/gestures';
import { openBreakoutRooms } from '../support/breakouts';
import { joinAsGuest, joinGuests } from '../support/scenarios';
import { captureScreen, test } from './fixtures';
import { joinSampleGuests, SAMPLE_DATA, scheduleSampleMeeting, startSampleMeeting } from './sampleData';

test('the Breakouts panel, from empty to closing', async ({ openApp, server, language }) => {
  const { otherNames, longestName } = SAMPLE_DATA[language];
  const { account, meeting } = await scheduleSampleMeeting(server, language);
  const app = await openApp({ account });
  await app.startCall();
  const guests = await joinSampleGuests(server, language, meeting, 0, 4);
  await joinAsGuest(server, meeting, { name: longestName });
  await app.tapToolbarButton('call.more');
  await app.getButton('breakouts.title').click();
  await captureScreen(app, 'breakouts-empty');

  await app.getButton('breakouts.create').click();
  await app.getButton('breakouts.open').waitFor();
  await captureScreen(app, 'breakouts-draft');

  await captureScreen(app, 'breakouts-dragging', {
    async enterState() {
      const secondRoom = app.page.getByRole('group').nth(1);
      await startMemberDrag(app.page, otherNames[0]);
      await secondRoom.evaluate((card) => card.scrollIntoView({ block: 'nearest' }));
      await continueDrag(app.page, await getCenter(secondRoom));
    },
    async exitState() {
      await app.page.mouse.move(1, 1);
      await app.page.mouse.up();
    },
  });

  await app.page.getByRole('button', { name: otherNames[1] }).click();
  await captureScreen(app, 'breakouts-move');
  await app.tapDialogButton('common.cancel');

  await app.getButton('breakouts.open').click();
  await app.getButton('breakouts.joinRoom', { name: '1' }).click();
  for (const guest of guests.slice(0, 2)) {
    await guest.sendCommand('breakout.join', { roomId: guest.self.breakoutRoomId });
  }
  await captureScreen(app, 'breakouts-open');

  await captureScreen(app, 'breakouts-broadcast-empty', {
    enterState: () => app.getButton('breakouts.sendBroadcast').click(),
  });
  await app.getButton('breakouts.close').click();
  await captureScreen(app, 'breakouts-close');
  await app.tapDialogButton('breakouts.close');
  await app.page.getByRole('timer').waitFor();
  await captureScreen(app, 'breakouts-closing');
});

test('the Breakouts panel with 100 participants', async ({ openApp, server, language }) => {
  const { account, meeting } = await scheduleSampleMeeting(server, language);
  const app = await openApp({ account });
  await app.startCall();
  await joinSampleGuests(server, language, meeting, 0, 11);
  await joinGuests(server, meeting, 88);
  await app.tapToolbarButton('call.more');
  await app.getButton('breakouts.title').click();
  await app.getButton('breakouts.create').click();

  await captureScreen(app, 'breakouts-100', {
    enterState: () => app.getText('breakouts.moveHint').evaluate((hint) => hint.scrollIntoView()),
  });
});

test("a guest's breakout banners", async ({ openApp, server, language }) => {
  const { meeting, host } = await startSampleMeeting(server, language);
  const [member] = await joinSampleGuests(server, language, meeting, 0, 2);
  const [roomId] = await openBreakoutRooms(host, [[member]]);
  await member.sendCommand('breakout.join', { roomId });
  const app = await openApp();
  await app.joinCall(meeting, SAMPLE_DATA[language].guestName);
  await captureScreen(app, 'breakout-unassigned');

  await host.sendCommand('breakout.assign', { participantId: host.state.participants.at(-1).id, roomId });
  await captureScreen(app, 'breakout-prompt');

  await app.getButton('breakouts.joinRoom', { name: '1' }).click();
  const text = { en: 'Five minutes left. Please agree on a plan.', zh: '还剩五分钟，请确定治疗方案。' }[
    language
  ];
  await host.sendCommand('breakout.broadcast', { text });
  await captureScreen(app, 'breakout-room');

  await host.sendCommand('breakout.close', {});
  await captureScreen(app, 'breakout-countdown');
});
