import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { expectPayloads } from '../../../../test/app/commands';
import { fillField, pressButton, setUpApp, setWindowSize } from '../../../../test/app/setUpApp';
import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';
import { buildChatMessage, buildChatMessages } from '../../../../test/support/chat';

const app = setUpApp();
const colleague = buildParticipant({ id: 'b', displayName: 'Dr Zhao' });

async function openChat(chatMessages = []) {
  await app.joinMeeting(
    buildMeetingState({ participants: [buildParticipant({ id: 'a' }), colleague], chatMessages }),
  );
  await pressButton(/^Chat/);
}

async function chooseColleague() {
  await pressButton('Send to Everyone');
  fireEvent.press(await screen.findByRole('radio', { name: 'Dr Zhao' }));
}

describe('the unread badge', () => {
  it('counts only the messages that arrived since the panel was last open', async () => {
    await openChat(buildChatMessages(0, 3));
    await pressButton('Close');

    buildChatMessages(3, 5).forEach((message) => app.server.replayEvent('chat.message', message));

    expect(await screen.findByRole('button', { name: 'Chat, 2 unread' })).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it('is kept when the panel closes', async () => {
    await openChat();
    await fillField('Message', 'BP 150');

    await pressButton('Close');
    await pressButton('Chat');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('BP 150');
  });

  it('is kept when the phone rotates', async () => {
    await openChat();
    await fillField('Message', 'BP 150');

    act(() => setWindowSize(844, 390));

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('BP 150');
  });

  it('can be sent with 1,000 code points', async () => {
    await openChat();
    await fillField('Message', `${'𠮷'.repeat(1000)}\n`);

    await pressButton('Send');

    await expectPayloads(app.server, 'chat.send', [{ text: '𠮷'.repeat(1000) }]);
  });

  it('is kept, with the reason, and cannot be sent with 1,001', async () => {
    await openChat();

    await fillField('Message', 'a'.repeat(1001));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(1001));
    expect(screen.getByText('Shorten this to 1000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('a private message', () => {
  it('goes to the person chosen', async () => {
    await openChat();
    await chooseColleague();
    await fillField('Message', 'On warfarin?');

    await pressButton('Send');

    await expectPayloads(app.server, 'chat.send', [{ recipientId: 'b', text: 'On warfarin?' }]);
  });

  it('is marked for its recipient', async () => {
    await openChat([buildChatMessage(1, { recipientId: 'a', recipientName: 'a' })]);

    expect(await screen.findByText('Only to you')).toBeOnTheScreen();
  });

  it('can be started from a message', async () => {
    await openChat([buildChatMessage(1)]);

    await pressButton('Message 1');
    await pressButton('Reply privately');

    expect(await screen.findByRole('button', { name: 'Send to Dr Zhao' })).toBeOnTheScreen();
  });

  it('does not fall back to Everyone when the person chosen leaves', async () => {
    await openChat();
    await chooseColleague();
    await fillField('Message', 'On warfarin?');

    app.server.replayEvent('participant.state', { ...colleague, state: 'left' });

    await screen.findByText('They have left. Choose another recipient.');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('older messages', () => {
  // Jest lays nothing out, so the list neither scrolls nor renders beyond its first rows.
  const getList = () => screen.UNSAFE_getAllByType(FlatList).find(({ props }) => props.inverted);

  beforeEach(() => openChat(buildChatMessages(10, 60)));

  it('load at the top of the list', async () => {
    app.server.setResponse('GET /chat/messages', { items: buildChatMessages(0, 10), nextCursor: null });

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toEqual(buildChatMessages(0, 60).reverse()));
  });

  it('can be requested again after a failure', async () => {
    app.server.refuseRoute('GET /chat/messages', 500, 'internal_error');
    fireEvent(getList(), 'endReached');
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    app.server.setResponse('GET /chat/messages', { items: buildChatMessages(0, 10), nextCursor: null });

    fireEvent.press(retryButton);

    await waitFor(() => expect(getList().props.data).toHaveLength(60));
  });
});
