import { screen, waitFor, within } from '@testing-library/react-native';
import { pressButton, setUpApp, setWindowSize } from '../../../../test/app/setUpApp';
import { buildMeeting, buildMeetingState, buildParticipant } from '../../../../test/support/builders';

const app = setUpApp();

function buildRoom(participantCount) {
  return buildMeetingState({
    participants: Array.from({ length: participantCount }, (_, index) =>
      buildParticipant({ id: `Doctor ${index}` }),
    ),
  });
}

describe('Pre-join', () => {
  it('joins with the microphone as the user set it', async () => {
    await app.openPrejoin();
    await pressButton('Mute');

    await pressButton('Join meeting');

    await waitFor(() =>
      expect(app.server.commands).toEqual([
        { name: 'meeting.join', payload: { audioMuted: true, videoOn: true } },
      ]),
    );
  });

  it('joins with the camera off when its permission is denied', async () => {
    app.adapters.media.requestPermission.mockImplementation(async (device) => device !== 'camera');
    await app.openPrejoin();

    await pressButton('Join meeting');

    await waitFor(() =>
      expect(app.server.commands).toEqual([
        { name: 'meeting.join', payload: { audioMuted: false, videoOn: false } },
      ]),
    );
  });

  it('links to system settings when a permission is denied', async () => {
    app.adapters.media.requestPermission.mockResolvedValue(false);
    await app.openPrejoin();

    await pressButton('Open settings');

    expect(app.adapters.openSystemSettings).toHaveBeenCalled();
  });
});

describe('Waiting', () => {
  const self = buildParticipant({ id: 'a', state: 'waiting' });

  it('says when the host has not joined', async () => {
    await app.joinMeetingByTaps(
      buildMeetingState({ participants: [self], meeting: buildMeeting({ moderatorPresent: false }) }),
    );

    expect(screen.getByText('The host has not joined yet')).toBeOnTheScreen();
  });

  it('opens the call on admission', async () => {
    await app.joinMeetingByTaps(buildMeetingState({ participants: [self] }));

    app.server.replayEvent('participant.state', { ...self, state: 'admitted' });

    expect(await screen.findByRole('button', { name: 'Mute' })).toBeOnTheScreen();
  });

  it('returns Home with the message on denial', async () => {
    await app.joinMeetingByTaps(buildMeetingState({ participants: [self] }));

    app.server.replayEvent('connection.close', { reason: 'denied' });

    expect(await screen.findByText('The host did not admit you')).toBeOnTheScreen();
  });
});

describe('In-meeting', () => {
  it('shows 4 tiles a page on a phone', async () => {
    await app.joinMeetingByTaps(buildRoom(12));

    expect(await screen.findAllByLabelText(/^Doctor \d+$/)).toHaveLength(4);
  });

  it('shows 9 tiles a page on a tablet', async () => {
    setWindowSize(1180, 820);

    await app.joinMeetingByTaps(buildRoom(12));

    expect(await screen.findAllByLabelText(/^Doctor \d+$/)).toHaveLength(9);
  });

  it('mirrors only the local front camera', async () => {
    await app.joinMeetingByTaps(buildRoom(2));

    expect(await within(screen.getByLabelText('Doctor 0')).findByTestId('mirrored-video')).toBeOnTheScreen();
    expect(await within(screen.getByLabelText('Doctor 1')).findByTestId('video')).toBeOnTheScreen();
  });

  it('does not mirror the rear camera', async () => {
    await app.joinMeetingByTaps();

    await pressButton('More');
    await pressButton('Switch camera');

    expect(await screen.findByTestId('video')).toBeOnTheScreen();
  });

  it('tells the server when the user mutes', async () => {
    await app.joinMeetingByTaps();

    await pressButton('Mute');

    await waitFor(() =>
      expect(app.server.commands.at(-1)).toEqual({
        name: 'participant.setDevices',
        payload: { audioMuted: true },
      }),
    );
  });

  it('offers a guest no End', async () => {
    await app.joinMeetingByTaps();

    await pressButton('Leave');

    expect(await screen.findByText('Leave meeting')).toBeOnTheScreen();
    expect(screen.queryByText('End meeting for all')).toBeNull();
  });

  it('takes a guest whose token expired to Join', async () => {
    await app.joinMeetingByTaps();

    app.server.replayEvent('connection.close', { reason: 'expired' });

    expect(await screen.findByLabelText('Meeting number')).toHaveDisplayValue('123 4567 8901');
  });
});
