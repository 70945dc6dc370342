import { afterAll, describe, expect, it } from 'vitest';
import { findFreePort } from '../../dev/ports';
import { obtainPasswordLink, submitPassword } from '../support/admin';
import { sendChat } from '../support/chat';
import { generatePdf, shareFiles } from '../support/files';
import { createAccount, joinAsGuest, startLiveMeeting } from '../support/scenarios';
import { launchProductionProcess, SMALL_POOL } from '../support/serverProcesses';
import { setUpServer } from '../support/setUpServer';
import { obtainCode } from '../support/signIn';
import { waitUntil } from '../support/time';

const server = await setUpServer({ settings: { ...SMALL_POOL, PROCESS_ROLE: 'web' } });
const metricsPort = await findFreePort();
const production = await launchProductionProcess(server, {
  METRICS_PORT: String(metricsPort),
  LOG_LEVEL: 'debug',
});
afterAll(() => production.stop('SIGKILL'));

async function readMetrics() {
  return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

describe('starting', () => {
  it.each([
    ['', 'SIGNING_SECRET is not set'],
    ['changeme', 'SIGNING_SECRET is invalid'],
  ])('fails in one line when the secret is %j', async (secret, expectedMessage) => {
    await expect(launchProductionProcess(server, { SIGNING_SECRET: secret })).rejects.toThrow(
      new RegExp(`^The server exited with code 1: ${expectedMessage}.*\n$`),
    );
  });
});

describe('the metrics', () => {
  it('count the connections', async () => {
    const { meeting } = await startLiveMeeting(server);

    await joinAsGuest(production, meeting);

    expect(await readMetrics()).toMatch(/^xinglin_socket_connections [1-9]/m);
  });

  it('label a request with its route and not its URL', async () => {
    await fetch(`${production.url}/meetings/1234`);

    await expect
      .poll(readMetrics)
      .toContain(
        'xinglin_http_request_duration_seconds_count{method="GET",route="/meetings/:meetingId",status="401"} 1',
      );
  });

  it('show that Janus is unreachable', async () => {
    expect(await readMetrics()).toMatch(/^xinglin_media_instances_reachable 0$/m);
  });

  it('are not served on the public port', async () => {
    expect((await fetch(`${production.url}/metrics`)).status).toBe(404);
  });
});

describe('the log at debug level', () => {
  it('holds no token, password, passcode, title, chat text or file name', async () => {
    const [title, passcode, chatText, fileName] = ['Bed 12 stroke', '9081726354', 'HIV positive', 'ZhangSan'];
    const account = await createAccount(server);
    const link = (await obtainPasswordLink(server, account)).replace(server.url, production.url);
    await submitPassword(link, account.password);
    const code = await obtainCode(production, account);
    const { meeting } = await startLiveMeeting(server, { title, passcode });
    const guest = await joinAsGuest(production, meeting, { passcode });
    await sendChat(guest, chatText);
    await shareFiles(production, guest, await generatePdf({ name: `${fileName}.pdf` }));
    const damagedPdf = {
      name: `${fileName}.pdf`,
      mimeType: 'application/pdf',
      buffer: Buffer.from('%PDF-1.7'),
    };
    await Promise.allSettled([
      sendChat(guest, chatText.repeat(100)),
      shareFiles(production, guest, damagedPdf),
    ]);
    await guest.sendCommand('meeting.leave', {});
    await waitUntil(() => production.output.includes('meeting.leave'));

    const tokens = [new URL(link).searchParams.get('token'), code, guest.grant.participantToken];
    const secrets = [...tokens, account.password, title, passcode, chatText, fileName];
    expect(secrets.filter((secret) => production.output.includes(secret))).toEqual([]);
  });

  it('has a JSON object on every line', () => {
    const entries = production.output
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));

    expect(entries).toContainEqual(expect.objectContaining({ level: 'info', msg: 'Server has started' }));
  });
});
