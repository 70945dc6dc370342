import { SEED_MEETING_NUMBER, seedDatabase } from '../../dev/server/seed';
import { expect, test } from '../browser/fixtures';
import { createAccount, joinAsHost, scheduleMeeting, startLiveMeeting } from '../support/scenarios';

test('check 1: Join without sign-in', async ({ openApp, server }) => {
  await seedDatabase(server.services);
  const guest = await openApp();

  await guest.requestToJoin({ number: SEED_MEETING_NUMBER }, 'Dr Lin');

  await expect(guest.toolbar).toBeVisible();
  await expect(guest.getTile('Dr Lin')).toBeVisible();
});

test('check 2: Meeting not found', async ({ openApp }) => {
  const guest = await openApp();

  await guest.submitJoinForm('1234567890');

  await expect(guest.page.getByText('Meeting not found')).toBeVisible();
  await expect(guest.getField('join.number')).toHaveValue('123 4567 890');
});

test.describe('with the waiting room on and the host in the meeting', () => {
  let host;
  let guest;

  test.beforeEach(async ({ openApp, server }) => {
    const account = await createAccount(server);
    const meeting = await scheduleMeeting(server, account, { waitingRoom: true });
    host = await openApp({ account });
    await host.startCall();
    await host.tapToolbarButton('participants.toolbarLabel');
    guest = await openApp();
    await guest.requestToJoin(meeting, 'Dr Lin');
    await expect(guest.page.getByText('Waiting for the host to let you in')).toBeVisible();
  });

  test('check 3: Waiting room admit', async () => {
    await host.page.getByRole('region').getByRole('button', { name: 'Admit Dr Lin' }).click();

    await expect(guest.toolbar).toBeVisible({ timeout: 3000 });
  });

  test('check 4: Waiting room deny', async () => {
    await host.page.getByRole('region').getByRole('button', { name: 'Deny Dr Lin' }).click();

    await expect(guest.page.getByText('The host did not admit you')).toBeVisible();
    await expect(guest.getButton('join.title')).toBeVisible();
  });
});

test('check 11: Language', async ({ openApp }) => {
  const { page } = await openApp({ language: 'en' });
  await expect(page.getByRole('button', { name: 'Join a meeting' })).toBeVisible();
  function switchSystemToChinese() {
    Object.defineProperties(navigator, {
      language: { value: 'zh-CN' },
      languages: { value: ['zh-CN', 'en'] },
    });
    window.dispatchEvent(new Event('languagechange'));
  }

  await page.evaluate(switchSystemToChinese);
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText('English')).toBeVisible();
  await page.addInitScript(switchSystemToChinese);
  await page.reload();

  await expect(page.getByRole('button', { name: '加入会议' })).toBeVisible();
});

test('a guest who arrives before the host enters when the host starts', async ({ openApp, server }) => {
  const account = await createAccount(server);
  const meeting = await scheduleMeeting(server, account);
  const guest = await openApp();
  await guest.requestToJoin(meeting);
  await expect(guest.page.getByText('The host has not joined yet')).toBeVisible();

  await joinAsHost(server, account, meeting);

  await expect(guest.getTile('Dr Chen Wei')).toBeVisible();
});

test('a pasted invitation stands in for the passcode', async ({ openApp, server }) => {
  const { meeting } = await startLiveMeeting(server, { passcode: '2468' });
  const guest = await openApp();

  await guest.submitJoinForm(`请参加会诊：${server.url}/join/${meeting.number}#${meeting.invitationToken}`);

  await expect(guest.getButton('join.enter')).toBeVisible();
});

test('a guest’s name is remembered after a restart', async ({ openApp, server }) => {
  const { meeting } = await startLiveMeeting(server);
  const guest = await openApp();
  await guest.joinCall(meeting, '林医生');

  await guest.page.reload();
  await guest.getButton('join.title').click();

  await expect(guest.getField('join.name')).toHaveValue('林医生');
});

test('Back on Pre-join returns to the filled-in form', async ({ openApp, server }) => {
  const { meeting } = await startLiveMeeting(server);
  const guest = await openApp();
  await guest.submitJoinForm(meeting.number, 'Dr Lin');
  await guest.getButton('join.enter').waitFor();

  await guest.getButton('common.back').click();

  await expect(guest.getField('join.name')).toHaveValue('Dr Lin');
});

test('a request that gets no answer times out, and Try again repeats it', async ({ openApp, server }) => {
  const { meeting } = await startLiveMeeting(server);
  const guest = await openApp();
  let requestCount = 0;
  await guest.page.route('**/meetings/resolve', (route) => ++requestCount > 1 && route.continue());
  await guest.submitJoinForm(meeting.number);
  await expect(guest.getText('errors.timeout')).toBeVisible();

  await guest.getButton('common.retry').click();

  await expect(guest.getButton('join.enter')).toBeVisible();
});

test('on a phone held sideways, Join scrolls to its error', async ({ openApp }) => {
  const app = await openApp({ viewport: 'landscapePhone' });
  await app.getButton('join.title').click();
  await app.getField('join.number').fill('12345678901');
  await app.getField('join.name').fill('Dr Lin');
  await app.page.context().setOffline(true);

  await app.getField('join.passcode').press('Enter');

  await expect(app.getButton('common.retry')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('join.submit')).toBeInViewport({ ratio: 1 });
});
