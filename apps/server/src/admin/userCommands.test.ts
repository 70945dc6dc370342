import { describe, expect, it } from 'vitest';
import { runAdmin, submitPassword } from '../../../../test/support/admin';
import { createAccount, getCloseReason, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { submitSignIn } from '../../../../test/support/signIn';

const server = await setUpServer();

describe('create-user', () => {
  it('prints a link on which the doctor sets the password that signs them in', async () => {
    const output = await runAdmin(server, 'create-user', '--email', 'Sun.Yi@county.test', '--name', '孙怡');
    await submitPassword(output.split('\n').at(-1), 'plum-blossom-7');

    const response = await submitSignIn(server, { email: 'sun.yi@county.test', password: 'plum-blossom-7' });

    expect(response.status).toBe(303);
  });

  it('creates an account that an empty password does not open', async () => {
    await runAdmin(server, 'create-user', '--email', 'new@county.test', '--name', 'Dr New');

    expect((await submitSignIn(server, { email: 'new@county.test', password: '' })).status).toBe(401);
  });

  it('refuses an email that has an account', async () => {
    const { email } = await createAccount(server);

    await expect(runAdmin(server, 'create-user', '--email', email, '--name', 'Dr Lin')).rejects.toThrow(
      `email ${email} already has an account`,
    );
  });

  it.each([
    [['--email', 'lin@county.test'], "Option '--name' is required"],
    [['--email', 'lin@county.test', '--name', 'Dr', 'Lin'], 'Put quotes around a value that has spaces'],
    [['--email', 'lin@county.test', '--name', '林'.repeat(33)], '--name must have 1 to 32 characters'],
    [['--email', 'lin', '--name', 'Lin'], 'email must be a valid email'],
    [['--mail', 'lin@county.test'], "Unknown option '--mail'"],
  ])('names the mistake in %j', async (args, expectedMessage) => {
    await expect(runAdmin(server, 'create-user', ...args)).rejects.toThrow(expectedMessage);
  });
});

describe('list-users', () => {
  it('shows the status, name and hospital of an account', async () => {
    await createAccount(server, { email: 'wu@county.test', displayName: '吴桐', hospital: '青川县人民医院' });
    await runAdmin(server, 'disable-user', '--email', 'wu@county.test');

    expect(await runAdmin(server, 'list-users')).toMatch(
      /^wu@county\.test +disabled +吴桐 \(青川县人民医院\)$/m,
    );
  });
});

describe('disable-user', () => {
  it('ends the sessions for good', async () => {
    const { email, token } = await createAccount(server);

    await runAdmin(server, 'disable-user', '--email', email);
    await runAdmin(server, 'enable-user', '--email', email);

    expect((await server.sendRequest('GET', '/users/me', { token })).status).toBe(401);
  });

  it('closes the sockets', async () => {
    const { account, host } = await startLiveMeeting(server);

    await runAdmin(server, 'disable-user', '--email', account.email);

    await expect.poll(() => [getCloseReason(host), host.socket.connected]).toEqual(['expired', false]);
  });

  it('refuses the next sign-in', async () => {
    const account = await createAccount(server);

    await runAdmin(server, 'disable-user', '--email', ` ${account.email.toUpperCase()}`);

    expect((await submitSignIn(server, account)).status).toBe(401);
  });

  it('names an email that has no account', async () => {
    await expect(runAdmin(server, 'disable-user', '--email', 'nobody@county.test')).rejects.toThrow(
      '--email nobody@county.test matches no account',
    );
  });
});

describe('enable-user', () => {
  it('lets a disabled user sign in again', async () => {
    const account = await createAccount(server);
    await runAdmin(server, 'disable-user', '--email', account.email);

    await runAdmin(server, 'enable-user', '--email', account.email);

    expect((await submitSignIn(server, account)).status).toBe(303);
  });
});
