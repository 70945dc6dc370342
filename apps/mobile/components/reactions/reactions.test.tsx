import { screen, waitFor } from '@testing-library/react-native';
import { expectPayloads } from '../../../../test/app/commands';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';
import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';

const app = setUpApp();
const participantWithHand = buildParticipant({ id: 'a', handRaisedAt: '2027-01-08T02:00:00.000Z' });

function buildReaction(emoji, remainingMs, participantId = 'a') {
  return { participantId, emoji, expiresAt: new Date(Date.now() + remainingMs).toISOString() };
}

it('sends the emoji that is tapped', async () => {
  await app.joinMeeting();
  await pressButton('React');

  await pressButton('Applause');

  await expectPayloads(app.server, 'reaction.set', [{ emoji: '👏' }]);
});

it('replaces an older reaction on the tile', async () => {
  await app.joinMeeting(buildMeetingState({ reactions: [buildReaction('👍', 60_000)] }));
  await screen.findByText('👍');

  app.server.replayEvent('reaction.set', buildReaction('👏', 60_000));

  await screen.findByText('👏');
  expect(screen.queryByText('👍')).not.toBeOnTheScreen();
});

it('does not show a reaction that expired before the snapshot', async () => {
  const participants = [{ id: 'a' }, { id: 'b' }].map(buildParticipant);
  const reactions = [buildReaction('👍', -60_000), buildReaction('👏', 60_000, 'b')];

  await app.joinMeeting(buildMeetingState({ participants, reactions }));

  await screen.findByText('👏');
  expect(screen.queryByText('👍')).not.toBeOnTheScreen();
});

it('shows the same emoji again after it has expired', async () => {
  await app.joinMeeting(buildMeetingState({ reactions: [buildReaction('👍', -60_000)] }));

  app.server.replayEvent('reaction.set', buildReaction('👍', 60_000));

  expect(await screen.findByText('👍')).toBeOnTheScreen();
});

it('raises the hand', async () => {
  await app.joinMeeting();
  await pressButton('React');

  await pressButton('Raise hand');

  await expectPayloads(app.server, 'participant.raiseHand', [{}]);
});

describe('with a raised hand', () => {
  beforeEach(() => app.joinMeeting(buildMeetingState({ participants: [participantWithHand] })));

  it('lowers it', async () => {
    await pressButton('React, Hand raised');

    await pressButton('Lower hand');

    await expectPayloads(app.server, 'participant.lowerHand', [{ participantId: 'a' }]);
  });

  it('shows it on the tile until it is lowered', async () => {
    await screen.findByText('✋');

    app.server.replayEvent('participant.state', { ...participantWithHand, handRaisedAt: null });

    await waitFor(() => expect(screen.queryAllByText('✋').length).toBe(0));
  });
});
