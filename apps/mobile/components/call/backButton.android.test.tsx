import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { pressButton, setUpApp, setWindowSize } from '../../../../test/app/setUpApp';
import { buildFileItem, buildShare, buildSharingState } from '../../../../test/app/sharing';

const app = setUpApp();

function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(() => app.joinMeeting(buildSharingState(buildShare('other', buildFileItem()))));

it('asks before leaving the meeting', async () => {
  pressBackButton();

  expect(await screen.findByText('Leave meeting')).toBeOnTheScreen();
});

it('exits full screen', async () => {
  await pressButton('Full screen');

  pressBackButton();

  expect(await screen.findByLabelText('Full screen')).toBeOnTheScreen();
});

it('returns from the recipient picker to the chat, after rotation too', async () => {
  await pressButton('Chat');
  await pressButton('Send to Everyone');
  act(() => setWindowSize(844, 390));

  pressBackButton();

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});
