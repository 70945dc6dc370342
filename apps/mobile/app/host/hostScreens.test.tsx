import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { navigationRef, returnToTab } from '@/lib/navigation';
import { fillField, pressButton, setUpApp, setWindowSize } from '../../../../test/app/setUpApp';
import { buildMeeting } from '../../../../test/support/builders';

const app = setUpApp();

async function openMeetingMenu(fields) {
  app.server.setResponse('GET /meetings', { items: [buildMeeting(fields)], nextCursor: null });
  await app.launchSignedIn();
  await pressButton('Actions for Stroke consultation');
}

function listCreationIds() {
  return app.server.httpRequests.filter(({ route }) => route === 'POST /meetings').map(({ body }) => body.id);
}

describe('Up next', () => {
  it.each([
    { device: 'phone', width: 390, height: 844, expectedCount: 3 },
    { device: 'tablet', width: 820, height: 1180, expectedCount: 6 },
  ])('lists $expectedCount meetings on a $device', async ({ width, height, expectedCount }) => {
    const items = Array.from({ length: 8 }, (_, index) => buildMeeting({ id: `meeting-${index}` }));
    app.server.setResponse('GET /meetings', { items, nextCursor: null });
    setWindowSize(width, height);

    await app.launchSignedIn();

    expect(await screen.findAllByText('Stroke consultation')).toHaveLength(expectedCount);
  });

  it('loads again on pull-to-refresh', async () => {
    await app.launchSignedIn();
    await screen.findByText('Nothing scheduled');
    app.server.setResponse('GET /meetings', { items: [buildMeeting()], nextCursor: null });

    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();

    expect(await screen.findByText('Stroke consultation')).toBeOnTheScreen();
  });
});

describe('Meet now', () => {
  beforeEach(async () => {
    app.server.refuseRoute('POST /meetings', 500, 'internal_error');
    await app.launchSignedIn();
  });

  it('sends one request for a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Meet now' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Something went wrong. Try again.');

    expect(listCreationIds()).toHaveLength(1);
  });

  it('retries with the same meeting ID', async () => {
    await pressButton('Meet now');
    await screen.findByText('Something went wrong. Try again.');
    const [firstId] = listCreationIds();

    await pressButton('Try again');

    await waitFor(() => expect(listCreationIds()).toEqual([expect.any(String), firstId]));
  });
});

describe('My Meetings', () => {
  it('asks before starting a meeting that is more than an hour away', async () => {
    const meeting = buildMeeting({ status: 'scheduled', startAt: '2099-01-08T01:30:00.000Z' });
    app.server.setResponse('GET /meetings', { items: [meeting], nextCursor: null });
    await app.launchSignedIn();

    await pressButton('Start');

    expect(await screen.findByText('Start this meeting early?')).toBeOnTheScreen();
  });

  it('offers Create when it is empty', async () => {
    await app.launchSignedIn();

    await pressButton('My Meetings');

    expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
  });

  it('loads again after Try again', async () => {
    app.server.refuseRoute('GET /meetings', 500, 'internal_error');
    await app.launchSignedIn();
    await screen.findByText('Could not load');
    app.server.setResponse('GET /meetings', { items: [buildMeeting()], nextCursor: null });

    await pressButton('Try again');

    expect(await screen.findByText('Stroke consultation')).toBeOnTheScreen();
  });

  it('offers no Delete for a live meeting', async () => {
    await openMeetingMenu({ status: 'live' });

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('clears the token and returns to Sign-in after a 401', async () => {
    app.server.refuseRoute('POST /meetings', 401, 'unauthorized');
    await app.launchSignedIn();

    await pressButton('Meet now');

    expect(await screen.findByText('Your session has expired. Sign in again.')).toBeOnTheScreen();
    expect(await app.adapters.secureStorage.getItem('session')).toBeNull();
  });
});

describe('Meeting Editor', () => {
  it('requires a title', async () => {
    await app.launchSignedIn();
    await pressButton('Schedule');

    await pressButton('Save meeting');

    expect(await screen.findByText('Enter a title of 1–80 characters')).toBeOnTheScreen();
  });

  it('refuses a passcode of 3 digits', async () => {
    await app.launchSignedIn();
    await pressButton('Schedule');
    await fillField('Passcode', '123');

    await pressButton('Save meeting');

    expect(await screen.findByText('A passcode has 4–10 digits')).toBeOnTheScreen();
  });

  it('keeps what was typed when saving fails', async () => {
    app.server.refuseRoute('POST /meetings', 500, 'internal_error');
    await app.launchSignedIn();
    await pressButton('Schedule');
    await fillField('Title', 'Lung tumour board');

    await pressButton('Save meeting');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lung tumour board');
  });

  it('asks before discarding what was typed', async () => {
    await app.launchSignedIn();
    await pressButton('Schedule');
    await fillField('Title', 'Lung tumour board');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('reappears with what was typed when a screen above it returns to a tab', async () => {
    await app.launchSignedIn();
    await pressButton('Schedule');
    await fillField('Title', 'Lung tumour board');
    navigationRef.navigate('Join');
    await screen.findByLabelText('Meeting number');

    returnToTab('Home');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lung tumour board');
  });

  it('retries a new meeting with the same ID', async () => {
    app.server.refuseRoute('POST /meetings', 500, 'internal_error');
    await app.launchSignedIn();
    await pressButton('Schedule');
    await fillField('Title', 'Lung tumour board');
    await pressButton('Save meeting');
    await screen.findByText('Something went wrong. Try again.');
    const [firstId] = listCreationIds();

    await pressButton('Try again');

    await waitFor(() => expect(listCreationIds()).toEqual([expect.any(String), firstId]));
  });

  it('sends neither the passcode nor the waiting room when they are unchanged', async () => {
    app.server.setResponse('PUT /meetings/meeting-1', buildMeeting());
    await openMeetingMenu({ hasPasscode: true });
    await pressButton('Edit');

    await pressButton('Save meeting');
    await screen.findByText('Saved. Meeting number 123 4567 8901');

    expect(app.server.httpRequests).toContainEqual({
      route: 'PUT /meetings/meeting-1',
      body: {
        title: 'Stroke consultation',
        startAt: '2027-01-08T01:30:00.000Z',
        autoRecord: false,
      },
    });
  });
});
