import { runAdminCommand } from '../../apps/server/src/admin/runAdminCommand';
import type { TestServer } from './TestServer';

/** Runs `npm run admin -- ARGS` against the server's database, and returns what it prints. */
export function runAdmin(server: TestServer, ...args: string[]) {
  return runAdminCommand(args, server.options.settings);
}

export async function obtainPasswordLink(server: TestServer, { email }) {
  const output = await runAdmin(server, 'issue-password-link', '--email', email);
  return output.split('\n').at(-1);
}

export function submitPassword(link, password, confirmation = password) {
  return fetch(link, { method: 'POST', body: new URLSearchParams({ password, confirmation }) });
}
