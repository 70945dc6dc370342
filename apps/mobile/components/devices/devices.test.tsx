import { act, screen, waitFor } from '@testing-library/react-native';
import { selectSelf } from '@xinglin/protocol';
import * as ExpoAudio from 'expo-audio';
import * as toasts from '@/lib/toasts';
import { changeAppState } from '../../../../test/app/appState';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';
import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';

const app = setUpApp();

function getCallListener() {
  return app.adapters.media.systemCall.startCall.mock.lastCall[0];
}

function expectReportedDevices(expectedDevices) {
  return waitFor(() => expect(selectSelf(app.server.state)).toMatchObject(expectedDevices));
}

async function joinWithDevicesOn() {
  await app.joinMeeting();
  await expectReportedDevices({ audioMuted: false, videoOn: true });
}

describe('the system call', () => {
  it('does not start on Pre-join', async () => {
    await app.openPrejoin();

    expect(app.adapters.media.systemCall.startCall).not.toHaveBeenCalled();
  });

  it('starts in the waiting room', async () => {
    await app.joinMeeting(
      buildMeetingState({ participants: [buildParticipant({ id: 'a', state: 'waiting' })] }),
    );

    expect(app.adapters.media.systemCall.startCall).toHaveBeenCalledTimes(1);
  });

  it('ends with the meeting', async () => {
    const endCall = jest.fn();
    app.adapters.media.systemCall.startCall.mockReturnValue(endCall);
    await app.joinMeeting();

    app.server.replayEvent('connection.close', { reason: 'ended' });

    await waitFor(() => expect(endCall).toHaveBeenCalledTimes(1));
  });

  it('plays through the output that the user chooses', async () => {
    await app.joinMeeting();
    getCallListener().onAudioRoutesChange({ available: ['speaker', 'bluetooth'], selected: 'bluetooth' });
    await pressButton('Audio output: Bluetooth');

    await pressButton('Speaker');

    expect(app.adapters.media.systemCall.selectAudioRoute).toHaveBeenCalledWith('speaker');
  });
});

describe('in the background', () => {
  beforeEach(joinWithDevicesOn);

  it('pauses the camera and keeps the microphone', async () => {
    changeAppState('background');

    await expectReportedDevices({ audioMuted: false, videoOn: false });
  });

  it('resumes the camera on return', async () => {
    changeAppState('background');
    await expectReportedDevices({ videoOn: false });

    changeAppState('active');

    await expectReportedDevices({ videoOn: true });
  });

  it('leaves off a camera that the user turned off', async () => {
    await pressButton('Turn camera off');

    changeAppState('background');
    changeAppState('active');

    expect(await screen.findByRole('button', { name: 'Turn camera on' })).toBeOnTheScreen();
    await expectReportedDevices({ videoOn: false });
  });
});

describe('during a phone call', () => {
  beforeEach(async () => {
    await joinWithDevicesOn();
    getCallListener().onInterruptionChange(true);
    await expectReportedDevices({ audioMuted: true });
  });

  it('says why the user is muted', async () => {
    expect(await screen.findByText('You are muted until your other call ends.')).toBeOnTheScreen();
  });

  it('unmutes when the call ends', async () => {
    getCallListener().onInterruptionChange(false);

    await expectReportedDevices({ audioMuted: false });
  });

  it('stays muted afterwards if the user muted meanwhile', async () => {
    await pressButton('Stay muted');

    getCallListener().onInterruptionChange(false);

    expect(await screen.findByRole('button', { name: 'Unmute' })).toBeOnTheScreen();
  });

  it('stays muted afterwards if a moderator muted the user meanwhile', async () => {
    app.server.replayEvent('participant.muted', { moderatorName: 'Dr Chen' });
    await screen.findByText('Dr Chen muted you');

    getCallListener().onInterruptionChange(false);

    expect(await screen.findByRole('button', { name: 'Unmute' })).toBeOnTheScreen();
  });
});

describe('a moderator’s mute', () => {
  it('is not announced to a user who is already muted', async () => {
    const showToast = jest.spyOn(toasts, 'showToast');
    await joinWithDevicesOn();
    await pressButton('Mute');

    app.server.replayEvent('participant.muted', { moderatorName: 'Dr Chen' });
    // Events arrive in order, so the mute has been handled once the meeting has closed.
    app.server.replayEvent('connection.close', { reason: 'ended' });
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Leave' })).not.toBeOnTheScreen());

    expect(showToast).not.toHaveBeenCalledWith('Dr Chen muted you');
  });
});

describe('the banner of a denied camera, when closed in a call', () => {
  beforeEach(async () => {
    app.adapters.media.requestPermission.mockImplementation(async (device) => device !== 'camera');
    await app.joinMeeting();
    await pressButton('Close');
  });

  it('disappears', () => {
    expect(screen.queryByText('Open settings')).not.toBeOnTheScreen();
  });

  it('returns when the user tries to turn the camera on', async () => {
    await pressButton('Turn camera on');

    expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  });
});

describe('on Pre-join', () => {
  it('shows no further permission prompt after Back', async () => {
    let answerPrompt;
    const { requestPermission } = app.adapters.media;
    requestPermission.mockReturnValueOnce(new Promise((resolve) => (answerPrompt = resolve)));
    await app.openPrejoin();
    await pressButton('Back');
    await screen.findByLabelText('Meeting number');

    await act(async () => answerPrompt(true));

    expect(requestPermission.mock.calls).toEqual([['microphone']]);
  });

  it('picks up a permission granted in system settings, and leaves the device off', async () => {
    app.adapters.media.requestPermission.mockResolvedValue(false);
    await app.openPrejoin();
    await screen.findByText('Camera and microphone access are off.');

    changeAppState('active');

    await waitFor(() => expect(screen.queryByText('Open settings')).not.toBeOnTheScreen());
    expect(screen.getByRole('button', { name: 'Turn camera on' })).toBeOnTheScreen();
  });

  it('plays the speaker test even when the phone is silenced', async () => {
    await app.openPrejoin();

    await pressButton('Test speaker');

    await waitFor(() => expect(ExpoAudio.mockPlayer.play).toHaveBeenCalled());
    expect(ExpoAudio.setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
  });
});
