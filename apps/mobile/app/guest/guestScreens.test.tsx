import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, setUpApp } from '../../../../test/app/setUpApp';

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

    expect(await screen.findByLabelText('Original audio')).toBeChecked();
  });
});
