import { createAccount, scheduleMeeting } from '../support/scenarios';
import { HOUR_MS } from '../support/time';
import { captureScreen, expect, test } from './fixtures';
import { SAMPLE_DATA, scheduleSampleMeeting, startSampleMeeting } from './sampleData';

function getTimeInHours(hourCount) {
  return new Date((Math.floor(Date.now() / HOUR_MS) + hourCount) * HOUR_MS).toISOString();
}

test('signing in', async ({ openApp }) => {
  const app = await openApp();
  await app.getButton('account.signIn').click();
  await captureScreen(app, 'sign-in');
  const popupOpened = app.page.waitForEvent('popup');
  await app.getButton('account.signInContinue').click();
  const page = await popupOpened;
  await page.locator('#email').waitFor();
  await captureScreen({ page }, 'server-sign-in');
  await page.locator('#email').fill('chen.wei@hospital.example');
  await page.locator('#password').fill('incorrect');
  await page.getByRole('button').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen({ page }, 'server-sign-in-refused');
});

test('a host with meetings', async ({ openApp, server, language }) => {
  const { titles, longestTitle } = SAMPLE_DATA[language];
  const { account } = await startSampleMeeting(server, language);
  await scheduleMeeting(server, account, {
    title: titles[1],
    startAt: getTimeInHours(3),
    waitingRoom: true,
    autoRecord: true,
    passcode: '2468',
  });
  await scheduleMeeting(server, account, { title: longestTitle, startAt: getTimeInHours(72) });
  const app = await openApp({ account });
  await expect(app.getButton('meetings.return')).toBeVisible();
  await captureScreen(app, 'home-host');
  await app.getButton('account.settings').click();
  await captureScreen(app, 'settings-host');
  await app.getButton('common.back').click();
  await app.getTab('meetings.tab').click();
  await captureScreen(app, 'meetings');
  await app.getButton('meetings.actions', { title: titles[1] }).click();
  await captureScreen(app, 'meetings-menu');
  await app.tapDialogButton('common.delete');
  await captureScreen(app, 'meetings-delete');
  await app.tapDialogButton('common.cancel');
  await app.getButton('meetings.actions', { title: titles[1] }).click();
  await app.tapDialogButton('meetings.edit');
  await app.getTab('editor.replace').click();
  await captureScreen(app, 'editor-edit');
});

test('a host without meetings', async ({ openApp, server, language }) => {
  const app = await openApp({ account: await createAccount(server, SAMPLE_DATA[language].host) });
  await expect(app.getText('home.nothingScheduled')).toBeVisible();
  await captureScreen(app, 'home-host-empty');
  await app.getTab('meetings.tab').click();
  await captureScreen(app, 'meetings-empty');
  await app.getButton('meetings.create').last().click();
  await captureScreen(app, 'editor-new');
});

test('My Meetings while loading, failing and offline', async ({ openApp, server, language }) => {
  const app = await openApp({ account: await createAccount(server, SAMPLE_DATA[language].host) });
  const heldRoutes = [];
  await app.page.route('**/meetings?period=past', (route) => heldRoutes.push(route));
  await app.getTab('meetings.tab').click();
  await app.getTab('meetings.past').click();
  await captureScreen(app, 'meetings-loading');
  await heldRoutes[0].abort();
  await expect(app.getText('common.loadFailed')).toBeVisible();
  await captureScreen(app, 'meetings-error');
  await app.page.context().setOffline(true);
  await captureScreen(app, 'meetings-offline');
});

test('past meetings', async ({ openApp, server, language }) => {
  const { account, host } = await startSampleMeeting(server, language);
  await host.sendCommand('meeting.end', {});
  const app = await openApp({ account });
  await app.getTab('meetings.tab').click();
  await app.getTab('meetings.past').click();
  await expect(app.page.getByText(SAMPLE_DATA[language].titles[0])).toBeVisible();
  await captureScreen(app, 'meetings-past');
});

test('a rendering error', async ({ openApp, server, language }) => {
  const app = await openApp({ account: await createAccount(server, SAMPLE_DATA[language].host) });
  await app.page.route('**/meetings?period=past', (route) => route.fulfill({ json: { items: [null] } }));
  await app.getTab('meetings.tab').click();
  await app.getTab('meetings.past').click();
  await expect(app.getText('common.crashTitle')).toBeVisible();
  await captureScreen(app, 'rendering-error');
});

test("a host's confirmations", async ({ openApp, server, language }) => {
  const { account } = await scheduleSampleMeeting(server, language, { startAt: getTimeInHours(72) });
  const app = await openApp({ account });
  await app.getButton('meetings.start').click();
  await captureScreen(app, 'meetings-start-early');
  await app.tapDialogButton('common.cancel');
  await app.getButton('home.schedule').click();
  await app.getField('join.passcode').fill('12');
  await app.getButton('editor.save').click();
  await captureScreen(app, 'editor-invalid');
  await app.getButton('common.close').click();
  await captureScreen(app, 'editor-discard');
  await app.tapDialogButton('editor.discard');
  await app.getButton('account.settings').click();
  await app.getButton('account.signOut').click();
  await captureScreen(app, 'settings-sign-out');
});
