import { act, screen, waitFor } from '@testing-library/react-native';
import { expectPayloads } from '../../../../test/app/commands';
import { fillField, pressButton, setUpApp, setWindowSize } from '../../../../test/app/setUpApp';
import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';

const app = setUpApp();

function buildBreakout(status, roomCount = 2) {
  const rooms = Array.from({ length: roomCount }, (_, index) => ({
    id: `room-${index + 1}`,
    name: `${index + 1}`,
  }));
  return { id: 'breakout-1', status, mode: 'manual', rooms, closesAt: null };
}

function joinCall(breakout, selfFields) {
  const other = buildParticipant({ id: 'b', displayName: 'Dr Zhao', breakoutRoomId: 'room-1' });
  const participants = [buildParticipant({ id: 'a', ...selfFields }), other];
  return app.joinMeeting(buildMeetingState({ participants, breakout }));
}

async function openPanel(breakout) {
  await joinCall(breakout, { role: 'host' });
  await pressButton('More');
  await pressButton('Breakout rooms');
}

describe('the banner', () => {
  it('joins the assigned room', async () => {
    await joinCall(buildBreakout('open'), { breakoutRoomId: 'room-2' });

    await pressButton('Join room 2');

    await expectPayloads(app.server, 'breakout.join', [{ roomId: 'room-2' }]);
  });

  it('returns a member to the main room', async () => {
    await joinCall(buildBreakout('open'), { breakoutRoomId: 'room-2', roomId: 'room-2' });

    await pressButton('Return to main room');

    await expectPayloads(app.server, 'breakout.join', [{ roomId: null }]);
  });

  it('clears an ignored prompt on Close', async () => {
    await joinCall(buildBreakout('open'), { breakoutRoomId: 'room-2' });
    await screen.findByText('Join room 2');

    app.server.replayEvent('breakout.close', {
      ...buildBreakout('closing'),
      closesAt: new Date().toISOString(),
    });

    await screen.findByText('Rooms are closing');
    expect(screen.queryByText('Join room 2')).toBeNull();
  });

  it('shows a new broadcast after the previous one was dismissed', async () => {
    await joinCall(buildBreakout('open'), {});
    const broadcast = {
      senderName: 'Dr Chen',
      text: 'Five minutes left',
      sentAt: '2027-01-08T02:00:00.000Z',
    };
    app.server.replayEvent('breakout.broadcast', broadcast);
    await pressButton('Close');

    app.server.replayEvent('breakout.broadcast', {
      ...broadcast,
      text: 'Time',
      sentAt: '2027-01-08T02:05:00.000Z',
    });

    expect(await screen.findByText('Dr Chen to all rooms: Time')).toBeOnTheScreen();
  });
});

describe('the Breakouts panel', () => {
  it.each([
    [1, 'Remove a room'],
    [20, 'Add a room'],
  ])('with %i rooms disables "%s"', async (roomCount, name) => {
    await openPanel(buildBreakout('draft', roomCount));

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  it('moves a member by taps', async () => {
    await openPanel(buildBreakout('draft'));

    await pressButton('Dr Zhao');
    await pressButton('Room 2');

    await expectPayloads(app.server, 'breakout.assign', [{ participantId: 'b', roomId: 'room-2' }]);
  });

  it('lets a moderator visit a room', async () => {
    await openPanel(buildBreakout('open'));

    await pressButton('Join room 2');

    await expectPayloads(app.server, 'breakout.join', [{ roomId: 'room-2' }]);
  });

  it('sends a broadcast', async () => {
    await openPanel(buildBreakout('open'));

    await fillField('Broadcast message', ' 还剩五分钟 ');
    await pressButton('Send to all rooms');

    await expectPayloads(app.server, 'breakout.broadcast', [{ text: '还剩五分钟' }]);
  });

  it('keeps an unsent broadcast through rotation', async () => {
    await openPanel(buildBreakout('open'));
    await fillField('Broadcast message', 'Five minutes');

    act(() => setWindowSize(844, 390));

    expect(await screen.findByLabelText('Broadcast message')).toHaveDisplayValue('Five minutes');
  });

  it('clears a broadcast that is acknowledged after rotation', async () => {
    await openPanel(buildBreakout('open'));
    await fillField('Broadcast message', 'Five minutes');

    await pressButton('Send to all rooms');
    act(() => setWindowSize(844, 390));

    await waitFor(() => expect(screen.getByLabelText('Broadcast message')).toHaveDisplayValue(''));
  });

  it('keeps a broadcast that is typed while the previous one is being sent', async () => {
    await openPanel(buildBreakout('open'));
    await fillField('Broadcast message', 'Five minutes');
    const sendAcknowledgements = app.server.delayAcknowledgements();
    await pressButton('Send to all rooms');
    await screen.findByRole('button', { name: 'Send to all rooms', busy: true });

    await fillField('Broadcast message', 'One minute');
    sendAcknowledgements();

    await screen.findByRole('button', { name: 'Send to all rooms', busy: false });
    expect(screen.getByLabelText('Broadcast message')).toHaveDisplayValue('One minute');
  });

  it('keeps a broadcast that is too long, and names the limit', async () => {
    await openPanel(buildBreakout('open'));

    await fillField('Broadcast message', 'x'.repeat(201));
    await pressButton('Send to all rooms');

    expect(await screen.findByText('Enter a message of 1–200 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Broadcast message')).toHaveDisplayValue('x'.repeat(201));
  });
});
