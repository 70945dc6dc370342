import { setTimeout as sleep } from 'node:timers/promises';
import { screen, waitFor, within } from '@testing-library/react-native';
import { pressButton, setUpApp, setWindowSize } from '../../../../test/app/setUpApp';
import { trackRenders } from '../../../../test/app/trackRenders';
import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';
import { buildChatMessage, buildChatMessages } from '../../../../test/support/chat';

const app = setUpApp();
const participants = Array.from({ length: 100 }, (_, index) =>
  buildParticipant({ id: `${index}`, displayName: `Dr ${index}`, role: index === 0 ? 'host' : 'guest' }),
);
let registerTile;

const listByRole = (role) =>
  screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.role === role);
const getTile = (name) => listByRole('figure').find(({ props }) => props['aria-label'] === name);
// The elapsed time re-renders every second, whatever else happens.
const getClock = () => within(screen.getByLabelText(/^Stroke consultation, /)).getByText(/\d\d:\d\d/);

async function startSpeaking(participantId) {
  app.server.sendSignal('media.speaking', { participantId, speaking: true });
  await waitFor(() =>
    expect(registerTile).toHaveBeenCalledWith(expect.objectContaining({ participantId, isSpeaker: true })),
  );
}

// The carousel renders its pages again on its first animation frame.
function waitUntilRendersStop() {
  return waitFor(async () => {
    const countRendersOutside = trackRenders();
    await sleep(100);
    expect(countRendersOutside(getClock())).toBe(0);
  });
}

beforeEach(async () => {
  const createSession = jest.spyOn(app.adapters.media, 'createSession');
  setWindowSize(1180, 820);
  await app.joinMeeting(buildMeetingState({ participants, chatMessages: buildChatMessages(0, 50) }));
  await waitFor(() => expect(screen.getAllByTestId(/video$/)).toHaveLength(9));
  await waitUntilRendersStop();
  registerTile = jest.spyOn(createSession.mock.results[0].value.transport, 'registerTile');
});

describe('among 100 participants', () => {
  it("a reaction re-renders only its sender's tile", async () => {
    const expiresAt = new Date(Date.now() + 60_000).toISOString();
    const countRendersOutside = trackRenders();

    app.server.replayEvent('reaction.set', { participantId: '2', emoji: '👍', expiresAt });

    await screen.findByText('👍');
    expect(countRendersOutside(getClock())).toBeGreaterThan(0);
    expect(countRendersOutside(getClock(), getTile('Dr 2'))).toBe(0);
  });

  it('a chat message re-renders only the Chat button', async () => {
    const countRendersOutside = trackRenders();

    app.server.replayEvent('chat.message', buildChatMessage(50));

    const chatButton = await screen.findByLabelText('Chat, 51 unread');
    expect(countRendersOutside(getClock(), chatButton)).toBe(0);
  });

  it('a chat message re-renders no earlier message', async () => {
    await pressButton(/^Chat/);
    await screen.findByText('Message 49');
    const earlierMessages = listByRole('article');
    const countRendersOutside = trackRenders();

    app.server.replayEvent('chat.message', buildChatMessage(50));

    await screen.findByText('Message 50');
    expect(countRendersOutside() - countRendersOutside(...earlierMessages)).toBe(0);
  });

  it("a change of speaker re-renders only the two speakers' tiles", async () => {
    await startSpeaking('2');
    const countRendersOutside = trackRenders();

    app.server.sendSignal('media.speaking', { participantId: '2', speaking: false });
    await startSpeaking('3');

    expect(countRendersOutside(getClock(), getTile('Dr 2'), getTile('Dr 3'))).toBe(0);
  });

  it('the gallery mounts three of its twelve pages', () => {
    expect(listByRole('figure').length).toBe(27);
  });

  it('the Participants panel mounts fewer than 30 rows', async () => {
    await pressButton('People');

    await screen.findByText('Mute all');
    expect(listByRole('group').length).toBeLessThan(30);
  });

  it('the Breakouts panel mounts fewer than 40 names', async () => {
    const rooms = [{ id: 'room-1', name: '1' }];
    const breakout = { id: 'breakout-1', status: 'draft', mode: 'manual', rooms, closesAt: null };
    const members = participants.map((participant) => ({ ...participant, breakoutRoomId: 'room-1' }));
    app.server.replayEvent('meeting.snapshot', buildMeetingState({ participants: members, breakout }));
    await pressButton('More');

    await pressButton('Breakout rooms');

    expect((await screen.findAllByHintText(/^Move Dr/)).length).toBeLessThan(40);
  });

  it('the recipient list mounts fewer than 30 rows', async () => {
    await pressButton(/^Chat/);

    await pressButton('Send to Everyone');

    expect((await screen.findAllByRole('radio')).length).toBeLessThan(30);
  });
});
