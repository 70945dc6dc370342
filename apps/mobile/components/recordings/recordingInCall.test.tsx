import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';
import { buildMeeting, buildMeetingState, buildParticipant } from '../../../../test/support/builders';

const app = setUpApp();
const recording = { id: 'recording-1', status: 'recording' };

function buildHostState(fields = {}) {
  const { selfId } = buildMeetingState();
  return buildMeetingState({ participants: [buildParticipant({ id: selfId, role: 'host' })], ...fields });
}

async function openHostControls(fields?) {
  await app.joinMeeting(buildHostState(fields));
  await pressButton('More');
  await pressButton(/^Host controls$/i);
}

describe('Pre-join', () => {
  it('warns of auto-record', async () => {
    await app.openPrejoin(buildMeetingState({ meeting: buildMeeting({ autoRecord: true }) }));

    expect(screen.getByText('This meeting is set to be recorded automatically.')).toBeOnTheScreen();
  });

  it('warns of a recording that starts', async () => {
    await app.openPrejoin();

    app.server.replayEvent('recording.state', { recording });

    expect(await screen.findByText('This meeting is being recorded.')).toBeOnTheScreen();
  });
});

describe('in the call', () => {
  it('shows the dot and a notice when recording starts', async () => {
    await app.joinMeeting();

    app.server.replayEvent('recording.state', { recording });

    expect(await screen.findByText('This meeting is being recorded.')).toBeOnTheScreen();
    expect(await screen.findByRole('img', { name: 'Recording' })).toBeOnTheScreen();
  });

  it('gives notice of a recording that started during an outage', async () => {
    await app.joinMeeting();

    app.server.replayEvent('meeting.snapshot', buildMeetingState({ recording }));

    expect(await screen.findByText('This meeting is being recorded.')).toBeOnTheScreen();
  });

  it('tells a moderator why the recording failed', async () => {
    await app.joinMeeting(buildHostState({ recording }));

    app.server.replayEvent('recording.failure', {
      recordingFailure: { recordingId: recording.id, reason: 'storage_full' },
    });

    expect(await screen.findByText(/The server is out of storage space/)).toBeOnTheScreen();
  });
});

describe('Host Controls', () => {
  it('starts a recording', async () => {
    await openHostControls();

    await pressButton('Start recording');

    await waitFor(() => expect(app.server.commands).toContainEqual({ name: 'recording.start', payload: {} }));
  });

  it('stops the recording after asking', async () => {
    await openHostControls({ recording });

    await pressButton('Stop recording');
    await screen.findByText('Stop recording?');
    await pressButton('Stop recording');

    await waitFor(() =>
      expect(app.server.commands).toContainEqual({
        name: 'recording.stop',
        payload: { recordingId: 'recording-1' },
      }),
    );
  });
});
