import { describe, expect, it } from 'vitest';
import { waitForBlockedQuery } from '../../../../test/support/locks';
import { createAccount, getCloseReason, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { CODE_VERIFIER, exchangeCode, obtainCode, submitSignIn } from '../../../../test/support/signIn';
import { advanceTime, HOUR_MS, MINUTE_MS, waitForDueJobs } from '../../../../test/support/time';
import { runInTransaction } from '../database/pool';
import { enqueueJob } from '../jobs/job';

const server = await setUpServer();

describe('the sign-in page', () => {
  it('reports a wrong password in the requested language', async () => {
    const { email } = await createAccount(server);

    const response = await submitSignIn(server, { email, password: 'wrong' }, { language: 'zh' });

    expect(await response.text()).toContain('邮箱或密码不正确');
  });

  it('escapes the email that it shows again', async () => {
    const response = await submitSignIn(server, { email: '"><script>', password: 'wrong' });

    expect(await response.text()).toContain('value="&quot;&gt;&lt;script&gt;"');
  });

  it('accepts an email typed with capitals, spaces and full-width characters', async () => {
    const { password } = await createAccount(server, { email: 'lin@county.test' });

    const response = await submitSignIn(server, { email: ' Lin＠County。test ', password });

    expect(response.status).toBe(303);
  });

  it('refuses a redirect address that is not the app', async () => {
    const response = await submitSignIn(server, await createAccount(server), {
      redirectUri: 'https://other.example',
    });

    expect(response.status).toBe(400);
  });

  it('refuses the right password after 10 wrong ones', async () => {
    const account = await createAccount(server);
    await Promise.all(
      Array.from({ length: 10 }, () => submitSignIn(server, { ...account, password: 'wrong' })),
    );

    const response = await submitSignIn(server, account);

    expect(response.status).toBe(429);
  });

  it('refuses a password that is replaced while it is verified', async () => {
    const account = await createAccount(server);

    const { signingIn } = await runInTransaction(server.database, async (transaction) => {
      await transaction.query(`UPDATE users SET password_hash = 'new' WHERE id = $1`, [account.id]);
      const signingIn = submitSignIn(server, account);
      await waitForBlockedQuery(transaction);
      return { signingIn };
    });

    expect((await signingIn).status).toBe(401);
  });
});

describe('POST /sessions', () => {
  it('returns a token that identifies the user', async () => {
    const account = await createAccount(server);
    const { body: session } = await exchangeCode(server, await obtainCode(server, account));

    const { body: user } = await server.sendRequest('GET', '/users/me', { token: session.sessionToken });

    expect(user).toMatchObject({ email: account.email, displayName: 'Dr Chen Wei' });
  });

  it('refuses a code the second time', async () => {
    const code = await obtainCode(server, await createAccount(server));
    await exchangeCode(server, code);

    const { body } = await exchangeCode(server, code);

    expect(body.error.code).toBe('invalid_authorization_code');
  });

  it('refuses a code with another verifier', async () => {
    const code = await obtainCode(server, await createAccount(server));

    const { body } = await exchangeCode(server, code, `${CODE_VERIFIER}x`);

    expect(body.error.code).toBe('invalid_authorization_code');
  });

  it('refuses a code after 2 minutes', async () => {
    const code = await obtainCode(server, await createAccount(server));
    await advanceTime(server, 2 * MINUTE_MS);

    const { body } = await exchangeCode(server, code);

    expect(body.error.code).toBe('invalid_authorization_code');
  });
});

describe('stored credentials', () => {
  it('hold the password as an Argon2id hash', async () => {
    const { id } = await createAccount(server);

    const { rows } = await server.database.query('SELECT password_hash FROM users WHERE id = $1', [id]);

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  it('are removed once the session has expired', async () => {
    const { id } = await createAccount(server);
    await advanceTime(server, 30 * 24 * HOUR_MS);

    await enqueueJob(server.database, 'run_maintenance', {});
    await waitForDueJobs(server);

    expect((await server.database.query('SELECT FROM sessions WHERE user_id = $1', [id])).rowCount).toBe(0);
  });

  it('do not hold the session token', async () => {
    const { body } = await exchangeCode(server, await obtainCode(server, await createAccount(server)));

    const { rows } = await server.database.query('SELECT * FROM sessions');

    expect(JSON.stringify(rows)).not.toContain(body.sessionToken);
  });
});

describe('DELETE /sessions/current', () => {
  it('revokes the token', async () => {
    const { token } = await createAccount(server);

    await server.sendRequest('DELETE', '/sessions/current', { token });

    expect((await server.sendRequest('GET', '/users/me', { token })).status).toBe(401);
  });

  it('closes the meeting connection that the session opened', async () => {
    const { account, host } = await startLiveMeeting(server);

    await server.sendRequest('DELETE', '/sessions/current', { token: account.token });

    await expect.poll(() => getCloseReason(host)).toBe('expired');
  });
});
