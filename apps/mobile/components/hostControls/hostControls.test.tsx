import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectPayloads, listPayloads } from '../../../../test/app/commands';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';
import { buildMeeting, buildMeetingState, buildParticipant } from '../../../../test/support/builders';

const app = setUpApp();

async function openHostControls(meetingFields = {}) {
  const participants = [buildParticipant({ id: 'a', role: 'cohost' })];
  await app.joinMeeting(buildMeetingState({ participants, meeting: buildMeeting(meetingFields) }));
  await pressButton('More');
  await pressButton('Host Controls');
}

async function setSwitch(name, value) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

/** The native switch's prop is `value` on iOS and `on` on Android. */
function getSwitchValue(name) {
  const { value, on } = screen.getByLabelText(name).props;
  return value ?? on;
}

it('is not offered to a guest', async () => {
  await app.joinMeeting();

  await pressButton('More');

  await screen.findByRole('heading', { name: 'More' });
  expect(screen.queryByRole('button', { name: /Host Controls|Breakout rooms/ })).not.toBeOnTheScreen();
});

it.each([
  ['Waiting room', 'waitingRoom'],
  ['Lock meeting', 'locked'],
  ['Allow participants’ own layout', 'allowOwnLayout'],
  ['Allow pinning for all', 'allowPinning'],
])('turns %s on, and sends no other setting', async (label, setting) => {
  await openHostControls();

  await setSwitch(label, true);

  await waitFor(() => expect(listPayloads(app.server, 'meeting.configure')).toEqual([{ [setting]: true }]));
});

it('asks before turning the waiting room off', async () => {
  await openHostControls({ waitingRoom: true });
  await setSwitch('Waiting room', false);
  await screen.findByText('Turn off the waiting room?');
  expect(listPayloads(app.server, 'meeting.configure')).toEqual([]);

  await pressButton('Turn off');

  await expectPayloads(app.server, 'meeting.configure', [{ waitingRoom: false }]);
});

it('puts a switch back when the server refuses the change', async () => {
  await openHostControls();
  app.server.refuseCommand('meeting.configure', 'forbidden');

  await setSwitch('Lock meeting', true);

  await screen.findByText('You do not have permission to do that.');
  await waitFor(() => expect(getSwitchValue('Lock meeting')).toBe(false));
});

it('mutes all after a confirmation', async () => {
  await openHostControls();
  await pressButton('Mute all');
  await screen.findByText('Mute everyone else?');

  await pressButton('Mute all');

  await expectPayloads(app.server, 'participant.muteAll', [{}]);
});

it('closes when the co-host role is withdrawn', async () => {
  await openHostControls();
  await screen.findByText('Lock meeting');

  app.server.replayEvent('participant.state', buildParticipant({ id: 'a' }));

  await waitFor(() => expect(screen.queryAllByText('Lock meeting').length).toBe(0));
});
