import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AccessibilityInfo, Platform } from 'react-native';
import { App } from '@/app/App';
import { fillField, pressButton, setUpApp } from '../../../../test/app/setUpApp';
import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getInitialURL: jest.fn(async () => null),
}));

const app = setUpApp();

describe('Home', () => {
  it('has no tab bar for a guest', async () => {
    await app.launch();

    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('leads a guest from My Meetings to Sign-in', async () => {
    await app.launch();

    await pressButton('My Meetings');

    expect(await screen.findByText('Sign in to host')).toBeOnTheScreen();
  });
});

describe('Join', () => {
  it.each([
    [404, 'meeting_not_found', 'Meeting not found'],
    [403, 'wrong_passcode', 'Wrong passcode'],
    [403, 'meeting_ended', 'Meeting has ended'],
    [429, 'too_many_attempts', 'Too many attempts. Try again in 10 minutes.'],
  ])('shows a %i %s as "%s"', async (status, code, message) => {
    app.server.refuseRoute('POST /meetings/resolve', status, code);
    await app.launch();

    await app.submitJoinForm();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('refuses a number of 12 digits without asking the server', async () => {
    await app.launch();

    await app.submitJoinForm('123456789012');

    expect(await screen.findByText('Enter 9–11 digits')).toBeOnTheScreen();
    expect(app.server.httpRequests).toEqual([]);
  });

  it('refuses a name of 33 characters', async () => {
    await app.launch();

    await app.submitJoinForm('12345678901', '林'.repeat(33));

    expect(await screen.findByText('Enter a name of 1–32 characters')).toBeOnTheScreen();
  });

  it('opens filled in when an invitation link launches the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('xinglin://join/12345678901#abcdefghijklmnopqrstuvwx');

    render(<App adapters={app.adapters} />);

    expect(await screen.findByLabelText('Meeting number')).toHaveDisplayValue('123 4567 8901');
  });

  it('groups full-width digits', async () => {
    await app.launch();
    await pressButton('Join a meeting');

    await fillField('Meeting number', '１２３　４５６７　８９０１');

    expect(screen.getByLabelText('Meeting number')).toHaveDisplayValue('123 4567 8901');
  });

  it('fills in the passcode of a pasted invitation', async () => {
    await app.launch();
    await pressButton('Join a meeting');

    await fillField('Meeting number', '会议号：123-4567-8901 密码：2468');

    expect(screen.getByLabelText('Passcode')).toHaveDisplayValue('2468');
  });
});

describe('Pre-join', () => {
  it('joins only after the permission prompts are answered', async () => {
    let answerPrompt;
    app.adapters.media.requestPermission.mockReturnValueOnce(
      new Promise((resolve) => (answerPrompt = resolve)),
    );
    await app.openPrejoin();
    await pressButton('Join meeting');
    await screen.findByRole('button', { name: 'Join meeting', busy: true });

    answerPrompt(true);

    await waitFor(() =>
      expect(app.server.commands).toEqual([
        { name: 'meeting.join', payload: { audioMuted: false, videoOn: true } },
      ]),
    );
  });
});

describe('Waiting', () => {
  it('lets the user mute before being admitted', async () => {
    await app.joinMeetingByTaps(
      buildMeetingState({ participants: [buildParticipant({ id: 'a', state: 'waiting' })] }),
    );

    fireEvent(screen.getByLabelText('Enter with microphone on'), 'valueChange', false);

    await waitFor(() =>
      expect(app.server.commands).toContainEqual({
        name: 'participant.setDevices',
        payload: { audioMuted: true },
      }),
    );
  });
});

describe('a screen reader', () => {
  it('announces a field error', async () => {
    await app.launch();

    await app.submitJoinForm('123');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter 9–11 digits'),
    );
  });

  it('gets the label of a switch in the prop that the native view reads', async () => {
    await app.launch();

    await pressButton('Settings');

    expect(await screen.findByLabelText('Original audio')).toHaveProp('accessibilityLabel', 'Original audio');
  });

  it('cannot reach the screen behind a dialog', async () => {
    await app.joinMeetingByTaps();

    await pressButton('Leave');
    await screen.findByRole('button', { name: 'Cancel' });

    expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
  });
});

describe('Settings', () => {
  it('says that the language follows the system', async () => {
    await app.launch();

    await pressButton('Settings');

    expect(
      await screen.findByText('Follows system language; restart the app after changing it'),
    ).toBeOnTheScreen();
  });

  it('keeps the original-audio default after a restart', async () => {
    await app.launch();
    await pressButton('Settings');
    fireEvent(await screen.findByLabelText('Original audio'), 'valueChange', true);

    await app.restart();
    await pressButton('Settings');

    // `toBeChecked` does not recognize Android's switch.
    expect(await screen.findByLabelText('Original audio')).toHaveProp(
      Platform.select({ ios: 'value', android: 'on' }),
      true,
    );
  });
});
