import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { App } from '@/app/App';
import { fillField, pressButton, setUpApp } from '../../../test/app/setUpApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const INVITATION_URL = 'xinglin://join/80422915736#abcdefghijklmnopqrstuvwx';
const app = setUpApp();

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
}

it('sends the token of the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(INVITATION_URL);
  app.server.refuseRoute('POST /meetings/resolve', 403, 'meeting_locked');
  render(<App adapters={app.adapters} />);

  await fillField('Your name', 'Dr Lin');
  await pressButton('Join');

  await waitFor(() =>
    expect(app.server.httpRequests).toMatchObject([
      { body: { number: '80422915736', invitationToken: 'abcdefghijklmnopqrstuvwx' } },
    ]),
  );
});

it('opens Join, filled in, while the app is running', async () => {
  await app.launch();

  openLink(INVITATION_URL);

  expect(await screen.findByDisplayValue('804 2291 5736')).toBeOnTheScreen();
});

it('refills Join when a second link opens', async () => {
  await app.launch();
  openLink(INVITATION_URL);

  openLink('xinglin://join/51766302048');

  expect(await screen.findByDisplayValue('517 6630 2048')).toBeOnTheScreen();
});

it('stays in a call when the link of another meeting opens', async () => {
  await app.joinMeeting();

  openLink(INVITATION_URL);

  await screen.findByText('Leave this meeting before joining another.');
  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
});
