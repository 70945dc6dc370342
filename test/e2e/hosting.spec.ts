import { expect, test } from '../browser/fixtures';
import {
  createAccount,
  getCloseReason,
  joinAsGuest,
  listRosterNames,
  scheduleMeeting,
} from '../support/scenarios';

test('signing in on the server’s page returns to My Meetings', async ({ openApp, server }) => {
  const account = await createAccount(server);
  const app = await openApp();
  await app.getButton('meetings.title').click();
  const popupOpened = app.page.waitForEvent('popup');
  await app.getButton('account.signInContinue').click();
  const popup = await popupOpened;

  await popup.getByLabel('Work email').fill(account.email);
  await popup.getByLabel('Password').fill(account.password);
  await popup.getByRole('button', { name: 'Sign in' }).click();

  await expect(app.page.getByText('No meetings yet')).toBeVisible();
});

test('signing out revokes the session', async ({ openApp, server }) => {
  const account = await createAccount(server);
  const app = await openApp({ account });
  await app.getButton('account.settings').click();

  await app.getButton('account.signOut').click();
  await app.tapDialogButton('account.signOut');

  await expect(app.getButton('account.signIn')).toBeVisible();
  await expect.poll(async () => (await server.sendRequest('GET', '/users/me', account)).status).toBe(401);
});

test('a saved meeting is listed with its start time', async ({ openApp, server }) => {
  const app = await openApp({ account: await createAccount(server) });
  await app.getButton('home.schedule').click();

  await app.getField('editor.title').fill('Lung tumour board');
  await app.page.getByRole('button', { name: 'Starts' }).click();
  await app.page.getByLabel('Start time').fill('2099-03-04T15:00');
  await app.getButton('editor.save').click();

  await expect(app.page.getByRole('group', { name: 'Lung tumour board' })).toContainText(
    '4 March 2099, 15:00 · Waiting room',
  );
});

test('removing the passcode lets a guest in without one', async ({ openApp, server }) => {
  const account = await createAccount(server);
  const meeting = await scheduleMeeting(server, account, { passcode: '2468' });
  const app = await openApp({ account });
  await app.getButton('meetings.actions', meeting).click();
  await app.tapDialogButton('meetings.edit');

  await app.getTab('editor.remove').click();
  await app.getButton('editor.save').click();
  await app.getButton('meetings.start').waitFor();

  expect((await joinAsGuest(server, meeting)).self.state).toBe('waiting');
});

test('a deleted meeting leaves the list', async ({ openApp, server }) => {
  const account = await createAccount(server);
  const meeting = await scheduleMeeting(server, account);
  const app = await openApp({ account });

  await app.getButton('meetings.actions', meeting).click();
  await app.tapDialogButton('common.delete');
  await app.tapDialogButton('common.delete');

  await expect(app.getText('home.nothingScheduled')).toBeVisible();
});

test('Copy number puts the number on the clipboard', async ({ openApp, server }) => {
  const account = await createAccount(server);
  const meeting = await scheduleMeeting(server, account);
  const app = await openApp({ account });

  await app.getButton('meetings.actions', meeting).click();
  await app.tapDialogButton('meetings.copyNumber');

  await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toBe(meeting.number);
});

test('Meet now goes straight to Pre-join', async ({ openApp, server }) => {
  const app = await openApp({ account: await createAccount(server) });

  await app.getButton('home.meetNow').click();

  await expect(app.page.getByRole('heading', { name: 'Dr Chen Wei’s consultation' })).toBeVisible();
});

test.describe('when the host taps Leave', () => {
  let app;
  let guest;

  test.beforeEach(async ({ openApp, server }) => {
    const account = await createAccount(server);
    const meeting = await scheduleMeeting(server, account);
    app = await openApp({ account });
    await app.startCall();
    guest = await joinAsGuest(server, meeting);
    await app.getButton('call.leave').click();
  });

  test('leaving lets the meeting go on', async () => {
    await app.tapDialogButton('call.leaveMeeting');

    await expect.poll(() => listRosterNames(guest)).toEqual(['Dr Lin']);
    await expect(app.getButton('meetings.return')).toBeVisible();
  });

  test('ending closes it for everyone', async () => {
    await app.tapDialogButton('call.endMeeting');

    await expect.poll(() => getCloseReason(guest)).toBe('ended');
    await expect(app.getText('errors.meeting_ended')).toBeVisible();
  });
});
