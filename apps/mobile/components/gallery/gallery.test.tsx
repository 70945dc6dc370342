import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { expectPayloads } from '../../../../test/app/commands';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';
import { buildMeeting, buildMeetingState, buildParticipant } from '../../../../test/support/builders';

const app = setUpApp();

/** Six participants, "Dr A" to "Dr F". The viewer is Dr A, and the first page shows B, A, C and D. */
function buildCall({ role = 'guest', settings = {}, ...fields } = {}) {
  const participants = [...'ABCDEF'].map((id) =>
    buildParticipant({ id, displayName: `Dr ${id}`, role: id === 'A' ? role : 'guest' }),
  );
  return buildMeetingState({ participants, meeting: buildMeeting(settings), ...fields });
}

function expectTiles(expectedIds) {
  const listIds = () => screen.getAllByLabelText(/^Dr \w$/).map((tile) => tile.props['aria-label'].at(-1));
  return waitFor(() => expect(listIds().join('')).toBe(expectedIds));
}

/** Uses the screen reader's action. */
async function openTileMenu(name) {
  fireEvent(await screen.findByText(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'openMenu' },
  });
}

async function pinTile(name) {
  await openTileMenu(name);
  await pressButton('Pin');
}

async function moveFourthTileToFront() {
  await pressButton('More');
  await pressButton('Edit layout');
  await pressButton('Dr D, position 4');
  await screen.findByText('Now tap its new position, on any page.');
  await pressButton('Dr B, position 1');
  await expectTiles('DBAC');
}

describe('pins', () => {
  const call = buildCall({ settings: { allowPinning: true } });

  it('move the tile to the front and mark it', async () => {
    await app.joinMeeting(call);

    await pinTile('Dr D');

    await expectTiles('DBAC');
    expect(within(screen.getByLabelText('Dr D')).getByLabelText('Pinned')).toBeOnTheScreen();
  });

  it('are not stored when the server refuses', async () => {
    await app.joinMeeting(call);
    app.server.refuseCommand('pin.set', 'pinning_not_allowed');

    await pinTile('Dr D');

    await screen.findByText('The host has not allowed pinning');
    await expectTiles('BACD');
  });

  it('survive a relaunch', async () => {
    await app.joinMeeting(call);
    await pinTile('Dr D');
    await expectTiles('DBAC');
    await pressButton('Leave');
    await pressButton('Leave meeting');
    await app.restart();
    screen.unmount();

    await app.joinMeeting(call);

    await expectTiles('DBAC');
  });

  it('are cleared by Unpin all', async () => {
    await app.joinMeeting(call);
    await pinTile('Dr D');

    await pressButton('More');
    await pressButton('Unpin all');

    await expectTiles('BACD');
  });

  it('are not offered to a guest without permission', async () => {
    await app.joinMeeting(buildCall());

    await openTileMenu('Dr D');

    expect(await screen.findByText('The host has not allowed pinning')).toBeOnTheScreen();
  });
});

describe('the spotlight', () => {
  it("is set from a co-host's tile menu", async () => {
    await app.joinMeeting(buildCall({ role: 'cohost' }));

    await openTileMenu('Dr D');
    await pressButton('Spotlight');

    await expectPayloads(app.server, 'spotlight.set', [{ participantId: 'D', spotlighted: true }]);
  });

  it('is cleared from Host Controls', async () => {
    await app.joinMeeting(buildCall({ role: 'host', spotlightIds: ['F'] }));

    await pressButton('More');
    await pressButton(/^Host controls/i);
    await pressButton('Clear spotlight');

    await expectPayloads(app.server, 'spotlight.clear', [{}]);
  });
});

describe('edit-layout mode', () => {
  const guestCall = buildCall({ settings: { allowOwnLayout: true } });

  it('deploys an order arranged by taps', async () => {
    await app.joinMeeting(buildCall({ role: 'host' }));
    await moveFourthTileToFront();

    await pressButton('Deploy layout');

    await expectPayloads(app.server, 'layout.deploy', [{ order: [...'DBACEF'] }]);
  });

  it('keeps the draft when Deploy fails', async () => {
    await app.joinMeeting(buildCall({ role: 'host' }));
    app.server.refuseCommand('layout.deploy', 'timeout');
    await moveFourthTileToFront();

    await pressButton('Deploy layout');

    await screen.findByText('The server took too long to answer.');
    await expectTiles('DBAC');
  });

  it('discards the draft on Cancel', async () => {
    await app.joinMeeting(guestCall);
    await moveFourthTileToFront();

    await pressButton('Cancel');

    await expectTiles('BACD');
  });

  it('ends for a guest when a layout is deployed', async () => {
    await app.joinMeeting(guestCall);
    await moveFourthTileToFront();

    app.server.replayEvent('layout.deploy', { order: [...'FEDCBA'] });

    await expectTiles('FEDC');
  });

  it("restores a guest's own order after Release", async () => {
    await app.joinMeeting(guestCall);
    await moveFourthTileToFront();
    await pressButton('Done');
    app.server.replayEvent('layout.deploy', { order: [...'FEDCBA'] });
    await expectTiles('FEDC');

    app.server.replayEvent('layout.release', {});

    await expectTiles('DBAC');
  });
});

describe('a new speaker', () => {
  /** Returns the media session, whose `speakingIds` the test sets. */
  async function joinCall() {
    const createSession = jest.spyOn(app.adapters.media, 'createSession');
    await app.joinMeeting(buildCall());
    await waitFor(() => expect(screen.getAllByTestId(/video$/)).toHaveLength(4));
    return createSession.mock.results[0].value;
  }

  it('replaces one tile of the first page', async () => {
    const session = await joinCall();

    session.speakingIds.setValue(['F']);

    await expectTiles('BACF');
  });

  it("re-renders no other participant's video", async () => {
    const renderVideo = jest.spyOn(app.adapters.media, 'VideoView');
    const session = await joinCall();
    renderVideo.mockClear();

    session.speakingIds.setValue(['F']);

    await within(await screen.findByLabelText('Dr F')).findByTestId('video');
    const speakerStream = session.remoteStreams.getValue().cameras.F;
    expect(renderVideo.mock.calls.filter(([{ stream }]) => stream !== speakerStream)).toEqual([]);
  });
});
