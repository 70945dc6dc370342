import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { expectPayloads, listPayloads } from '../../../../test/app/commands';
import { fillField, pressButton, setUpApp } from '../../../../test/app/setUpApp';
import { buildMeeting, buildMeetingState, buildParticipant } from '../../../../test/support/builders';
import { buildChatMessage } from '../../../../test/support/chat';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const HOUR_MS = 3_600_000;
const app = setUpApp();

async function submitMessage(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function queueOfflineMessage(roomId = null) {
  await app.joinMeeting(buildMeetingState({ participants: [buildParticipant({ id: 'a', roomId })] }));
  await pressButton('Chat');
  app.server.acceptsSockets = false;
  app.server.dropConnections();
  await screen.findByText('Reconnecting…');
  await submitMessage('BP 150/95');
  await waitFor(async () => expect(await AsyncStorage.getItem('persist:chat')).toContain('BP 150/95'));
}

/** Makes the stored message older by `durationMs`, as if the app had not run for that long. */
async function restartAfter(durationMs) {
  await app.kill();
  const stored = await AsyncStorage.getItem('persist:chat');
  const aged = stored.replace(/(?<=queuedAtMs\\":)\d+/, (timeMs) => String(timeMs - durationMs));
  await AsyncStorage.setItem('persist:chat', aged);
  await app.launch();
}

function expectNothingStored() {
  return waitFor(async () => expect(await AsyncStorage.getItem('persist:chat')).not.toContain('BP 150/95'));
}

describe('a message typed offline', () => {
  it('is marked unsent', async () => {
    await queueOfflineMessage();

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  it('is sent on reconnect, before a later one', async () => {
    await queueOfflineMessage();
    await submitMessage('HR 88');

    app.server.acceptsSockets = true;

    await expectPayloads(app.server, 'chat.send', [{ text: 'BP 150/95' }, { text: 'HR 88' }]);
  });

  it('keeps its breakout room when the user reconnects in the main room', async () => {
    await queueOfflineMessage('room-1');

    app.server.state = buildMeetingState();
    app.server.acceptsSockets = true;

    await expectPayloads(app.server, 'chat.send', [{ roomId: 'room-1' }]);
  });

  it('is sent after an app restart', async () => {
    await queueOfflineMessage();
    await restartAfter(0);
    app.server.acceptsSockets = true;

    await pressButton('Return to meeting');

    await expectPayloads(app.server, 'chat.send', [{ text: 'BP 150/95' }]);
  });

  it('is not sent unasked an hour later', async () => {
    await queueOfflineMessage();
    await restartAfter(HOUR_MS);
    app.server.acceptsSockets = true;

    await pressButton('Return to meeting');
    await pressButton('Chat');

    await screen.findByText('Could not send. It waited too long. Tap it to try again.');
    expect(listPayloads(app.server, 'chat.send')).toEqual([]);
  });

  it('is not sent unasked under the name of the next participant on the device', async () => {
    await queueOfflineMessage();
    await app.kill();
    app.server.acceptsSockets = true;
    app.server.refuseCommand('chat.send', 'timeout');

    await app.joinMeeting(buildMeetingState({ participants: [buildParticipant({ id: 'next' })] }));
    await pressButton('Chat');

    expect(await screen.findByText('Could not send. Your session has expired.')).toBeOnTheScreen();
  });

  it('is mentioned before the user leaves', async () => {
    await queueOfflineMessage();

    await pressButton('Leave');

    expect(await screen.findByText(/Your unsent chat message will be deleted/)).toBeOnTheScreen();
  });
});

describe('the stored queue', () => {
  beforeEach(() => queueOfflineMessage());

  it('is deleted when the user leaves', async () => {
    await pressButton('Leave');
    await pressButton('Leave meeting');

    await expectNothingStored();
  });

  it('is deleted when the user joins another meeting', async () => {
    await app.kill();

    await app.openPrejoin(buildMeetingState({ meeting: buildMeeting({ id: 'meeting-2' }) }));

    await expectNothingStored();
  });

  it('is deleted at a launch more than a day later', async () => {
    await restartAfter(25 * HOUR_MS);

    await expectNothingStored();
  });
});

describe('a message whose acknowledgement is lost', () => {
  beforeEach(async () => {
    await app.joinMeeting();
    await pressButton('Chat');
    app.server.refuseCommand('chat.send', 'timeout');
    await submitMessage('BP 150/95');
    await waitFor(() => expect(listPayloads(app.server, 'chat.send').length).toBeGreaterThan(1));
  });

  it('is sent again with the same ID', () => {
    const [first, second] = listPayloads(app.server, 'chat.send');

    expect(second).toEqual(first);
  });

  it('appears once', async () => {
    const [{ id, text }] = listPayloads(app.server, 'chat.send');

    app.server.replayEvent('chat.message', buildChatMessage(1, { id, text, senderId: 'a' }));

    await screen.findByText(/^You · /);
    expect(screen.getAllByText('BP 150/95')).toHaveLength(1);
  });
});

describe('a refused message', () => {
  beforeEach(async () => {
    await app.joinMeeting();
    await pressButton('Chat');
    app.server.refuseCommand('chat.send', 'chat_room_left');
    await submitMessage('BP 150/95');
    await screen.findByText('Could not send. It was written for a room that you have left.');
    app.server.refuseCommand('chat.send', undefined);
  });

  it('does not hold back the next one', async () => {
    await submitMessage('HR 88');

    await expectPayloads(app.server, 'chat.send', [{ text: 'BP 150/95' }, { text: 'HR 88' }]);
  });

  it('can be sent again', async () => {
    await pressButton('BP 150/95');
    await pressButton('Try again');

    await expectPayloads(app.server, 'chat.send', [{ text: 'BP 150/95' }, { text: 'BP 150/95' }]);
  });

  it('can be copied', async () => {
    await pressButton('BP 150/95');
    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('BP 150/95');
  });

  it('can be discarded', async () => {
    await pressButton('BP 150/95');
    await pressButton('Discard');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('is deleted from the phone when the meeting ends', async () => {
    await waitFor(async () => expect(await AsyncStorage.getItem('persist:chat')).toContain('BP 150/95'));

    app.server.replayEvent('connection.close', { reason: 'ended' });

    await expectNothingStored();
  });
});
