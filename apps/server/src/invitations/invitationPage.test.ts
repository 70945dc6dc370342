import { expect, it } from 'vitest';
import { startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';

const server = await setUpServer();

async function fetchPage(route, headers = {}) {
  const response = await fetch(server.url + route, { headers });
  return { status: response.status, html: await response.text() };
}

it('links to Join in the app', async () => {
  const { html } = await fetchPage('/join/12345678901');

  expect(html).toContain('href="xinglin://join/12345678901"');
});

it('is the same page whether or not the meeting exists', async () => {
  const { account, meeting, host } = await startLiveMeeting(server);
  const pageWhileLive = await fetchPage(`/join/${meeting.number}`);

  await host.sendCommand('meeting.end', {});
  await server.sendRequest('DELETE', `/meetings/${meeting.id}`, { token: account.token });

  expect(await fetchPage(`/join/${meeting.number}`)).toEqual(pageWhileLive);
});

it.each([
  ['zh-CN,zh;q=0.9', '打开杏林会诊'],
  ['fr-FR', 'Open Xinglin'],
])('labels the button for Accept-Language %s as %s', async (language, expectedLabel) => {
  const { html } = await fetchPage('/join/12345678901', { 'accept-language': language });

  expect(html).toContain(`>${expectedLabel}</a>`);
});

it.each([
  ['Mozilla/5.0 (iPhone) MicroMessenger/8.0.50', true],
  ['Mozilla/5.0 (iPhone) Safari/604.1', false],
])('shows the WeChat hint for %s: %s', async (userAgent, expected) => {
  const { html } = await fetchPage('/join/12345678901', { 'user-agent': userAgent });

  expect(html.includes('WeChat cannot open other apps')).toBe(expected);
});

it('has no link to the app in WeChat', async () => {
  const { html } = await fetchPage('/join/12345678901', { 'user-agent': 'MicroMessenger/8.0.50' });

  expect(html).not.toContain('xinglin://');
});

it.each(['/join', '/join/1234', '/join/%22%3E%3Cb%3E'])(
  'says that the link %s is incomplete',
  async (route) => {
    expect(await fetchPage(route)).toEqual({
      status: 404,
      html: expect.stringContaining('This link is incomplete'),
    });
  },
);
