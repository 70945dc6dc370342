import { screen, waitFor, within } from '@testing-library/react-native';
import { expectPayloads, listPayloads } from '../../../../test/app/commands';
import { fillField, pressButton, setUpApp } from '../../../../test/app/setUpApp';
import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';

const app = setUpApp();

function joinWithRole(role, ...otherFields) {
  const participants = [{ id: 'a', role }, ...otherFields].map(buildParticipant);
  return app.joinMeeting(buildMeetingState({ participants, invitationToken: 'abcdefghijklmnopqrstuvwx' }));
}

function replayParticipant(fields) {
  app.server.replayEvent('participant.state', buildParticipant(fields));
}

describe('the arrival prompt', () => {
  beforeEach(() => joinWithRole('cohost', { id: 'Dr Sun', state: 'waiting' }));

  it('admits the one person who is waiting', async () => {
    await pressButton('Admit Dr Sun');

    await expectPayloads(app.server, 'participant.admit', [{ participantIds: ['Dr Sun'] }]);
  });

  it('disappears when another moderator admits them', async () => {
    await screen.findByText('Dr Sun is waiting');

    replayParticipant({ id: 'Dr Sun' });

    await waitFor(() => expect(screen.queryAllByText('Dr Sun is waiting').length).toBe(0));
  });

  it('returns with the next arrival after it was dismissed', async () => {
    await pressButton('Close');
    expect(screen.queryByText('Dr Sun is waiting')).not.toBeOnTheScreen();

    replayParticipant({ id: 'Dr Liu', state: 'waiting' });

    expect(await screen.findByText('2 people are waiting')).toBeOnTheScreen();
  });
});

describe('the Participants panel', () => {
  it('gives a guest no control but Invite', async () => {
    await joinWithRole('guest', { id: 'Dr Chen', role: 'host' });

    await pressButton('People');

    const buttons = within(await screen.findByLabelText('Participants')).getAllByRole('button');
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(['Close', 'Invite']);
  });

  it('shares an invitation whose link has the token in its fragment', async () => {
    await joinWithRole('guest', { id: 'Dr Chen' });
    await pressButton('People');

    await pressButton('Invite');

    expect(app.adapters.shareText).toHaveBeenCalledWith(
      expect.stringContaining('/join/12345678901#abcdefghijklmnopqrstuvwx'),
    );
  });

  it('applies Admit all only to those whom the search shows', async () => {
    await joinWithRole('host', { id: 'Dr Sun', state: 'waiting' }, { id: 'Dr Liu', state: 'waiting' });
    await pressButton('View');
    await fillField('Search by name', 'ＬＩＵ');

    await pressButton('Admit all');

    await expectPayloads(app.server, 'participant.admit', [{ participantIds: ['Dr Liu'] }]);
  });

  it('renders fewer than 30 rows when 99 people are waiting', async () => {
    const waiting = Array.from({ length: 99 }, (_, index) => ({ id: `Guest ${index}`, state: 'waiting' }));
    await joinWithRole('host', ...waiting);

    await pressButton('View');

    expect((await screen.findAllByText(/^Guest \d+$/)).length).toBeLessThan(30);
  });
});

describe('the menu of a participant', () => {
  async function openMenu(fields = {}) {
    await joinWithRole('cohost', { id: 'Dr Zhao', ...fields });
    await pressButton('People');
    await pressButton('Manage Dr Zhao');
  }

  it.each([
    ['Make co-host', {}, 'participant.setRole', { role: 'cohost' }],
    ['Withdraw co-host', { role: 'cohost' }, 'participant.setRole', { role: 'guest' }],
    ['Mute', {}, 'participant.mute', {}],
    ['Lower hand', { handRaisedAt: '2027-01-08T02:00:00.000Z' }, 'participant.lowerHand', {}],
    ['Allow pinning', {}, 'participant.allowPinning', { canPin: true }],
    ['Stop allowing pinning', { canPin: true }, 'participant.allowPinning', { canPin: false }],
  ])('sends %s', async (label, fields, commandName, expectedFields) => {
    await openMenu(fields);

    await pressButton(label);

    await expectPayloads(app.server, commandName, [{ participantId: 'Dr Zhao', ...expectedFields }]);
  });

  it('removes only after a confirmation', async () => {
    await openMenu();
    await pressButton('Remove');
    await screen.findByText('Remove Dr Zhao?');
    expect(listPayloads(app.server, 'participant.remove')).toEqual([]);

    await pressButton('Remove');

    await expectPayloads(app.server, 'participant.remove', [{ participantId: 'Dr Zhao' }]);
  });

  it('offers neither removal nor a change of role for the host', async () => {
    await openMenu({ role: 'host' });

    await screen.findByRole('button', { name: 'Allow pinning' });
    expect(screen.queryByRole('button', { name: /Remove|co-host/ })).not.toBeOnTheScreen();
  });
});

describe('a toast', () => {
  it.each([
    ['guest', { id: 'a', role: 'cohost' }, 'You are now a co-host'],
    ['host', { id: 'Dr Zhao', handRaisedAt: '2027-01-08T02:00:00.000Z' }, 'Dr Zhao raised a hand'],
  ])('tells a %s of the change %j', async (role, fields, expectedText) => {
    await joinWithRole(role, { id: 'Dr Zhao' });

    replayParticipant(fields);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
