import { describe, expect, it } from 'vitest';
import { obtainPasswordLink, runAdmin, submitPassword } from '../../../../test/support/admin';
import { createAccount } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { submitSignIn } from '../../../../test/support/signIn';
import { advanceTime, HOUR_MS } from '../../../../test/support/time';
import { findPasswordError } from './passwordLinks';

const NEW_PASSWORD = 'plum-blossom-7';

const server = await setUpServer();

async function createAccountWithLink(fields = {}) {
  const account = await createAccount(server, fields);
  return { account, link: await obtainPasswordLink(server, account) };
}

describe('findPasswordError', () => {
  it.each([
    ['nine-char', 'nine-char', 'invalid_length'],
    ['abcde'.repeat(26), 'abcde'.repeat(26), 'invalid_length'],
    ['13912345678', '13912345678', 'too_simple'],
    ['abababababab', 'abababababab', 'too_simple'],
    ['plum-blossom-7', 'plum-blossom-8', 'mismatch'],
    ['plum-blossom-7', 'ｐｌｕｍ－ｂｌｏｓｓｏｍ－７', undefined],
  ])('judges %j confirmed as %j to be %s', (password, confirmation, expectedCode) => {
    expect(findPasswordError(password, confirmation)).toBe(expectedCode);
  });
});

describe('a password link', () => {
  it('accepts only one of two concurrent submissions', async () => {
    const { link } = await createAccountWithLink();

    const responses = await Promise.all([
      submitPassword(link, NEW_PASSWORD),
      submitPassword(link, NEW_PASSWORD),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it('stays usable after a preview and a refused password', async () => {
    const { link } = await createAccountWithLink();
    await fetch(link);
    await submitPassword(link, 'short');

    expect((await submitPassword(link, NEW_PASSWORD)).status).toBe(200);
  });

  it('opens with a Chinese full stop after it', async () => {
    const { link } = await createAccountWithLink();

    expect((await fetch(`${link}。`)).status).toBe(200);
  });

  it('expires after 72 hours', async () => {
    const { link } = await createAccountWithLink();

    await advanceTime(server, 72 * HOUR_MS);

    expect((await submitPassword(link, NEW_PASSWORD)).status).toBe(410);
  });

  it('is revoked by a newer link', async () => {
    const { account, link } = await createAccountWithLink();

    await obtainPasswordLink(server, account);

    expect((await fetch(link)).status).toBe(410);
  });

  it('is revoked when the account is disabled', async () => {
    const { account, link } = await createAccountWithLink();

    await runAdmin(server, 'disable-user', '--email', account.email);

    expect((await submitPassword(link, NEW_PASSWORD)).status).toBe(410);
  });
});

describe('setting a password', () => {
  it('invalidates the previous password', async () => {
    const { account, link } = await createAccountWithLink();

    await submitPassword(link, NEW_PASSWORD);

    expect((await submitSignIn(server, account)).status).toBe(401);
  });

  it('ends the sessions that the previous password opened', async () => {
    const { account, link } = await createAccountWithLink();

    await submitPassword(link, NEW_PASSWORD);

    expect((await server.sendRequest('GET', '/users/me', account)).status).toBe(401);
  });
});

describe('the set-password page', () => {
  it("is in the browser's language", async () => {
    const { link } = await createAccountWithLink();

    const response = await fetch(link, { headers: { 'accept-language': 'zh-CN,zh;q=0.9,en;q=0.8' } });

    expect(await response.text()).toContain('<h1>设置密码</h1>');
  });

  it('escapes the display name', async () => {
    const { link } = await createAccountWithLink({ displayName: '<b>Lin</b>' });

    expect(await (await fetch(link)).text()).toContain('&lt;b&gt;Lin&lt;/b&gt;');
  });
});
