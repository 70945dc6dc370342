import { screen } from '@testing-library/react-native';
import { fillField, pressButton, setUpApp } from '../../../../test/app/setUpApp';
import { buildMeeting } from '../../../../test/support/builders';

const app = setUpApp();

async function openMeetingMenu(fields) {
  app.server.setResponse('GET /meetings', { items: [buildMeeting(fields)], nextCursor: null });
  await app.launchSignedIn();
  await pressButton('Actions for Stroke consultation');
}

describe('My Meetings', () => {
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

  it('sends no passcode when the existing one is kept', async () => {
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
        waitingRoom: false,
        autoRecord: false,
      },
    });
  });
});
