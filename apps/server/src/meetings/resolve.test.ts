import { describe, expect, it } from 'vitest';
import { createAccount, scheduleMeeting, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { advanceTime, MINUTE_MS } from '../../../../test/support/time';

const server = await setUpServer();
const account = await createAccount(server);

function resolveMeeting(fields, options = {}) {
  return server.sendRequest('POST', '/meetings/resolve', { body: { name: 'Dr Lin', ...fields }, ...options });
}

function resolveConcurrently(requestCount, fields, options) {
  return Promise.all(Array.from({ length: requestCount }, () => resolveMeeting(fields, options)));
}

describe('POST /meetings/resolve', () => {
  it('accepts a full-width number and passcode', async () => {
    const { number } = await scheduleMeeting(server, account, { passcode: '0042' });
    const fullWidthNumber = [...number].map((digit) => '０１２３４５６７８９'[digit]).join('　');

    expect((await resolveMeeting({ number: fullWidthNumber, passcode: '００４２' })).status).toBe(200);
  });

  it('answers 404 for an unknown number', async () => {
    expect(await resolveMeeting({ number: '1234567890' })).toMatchObject({
      status: 404,
      body: { error: { code: 'meeting_not_found' } },
    });
  });

  it.each(['9999', undefined])('answers 403 for the passcode %s', async (passcode) => {
    const { number } = await scheduleMeeting(server, account, { passcode: '1234' });

    expect(await resolveMeeting({ number, passcode })).toMatchObject({
      status: 403,
      body: { error: { code: 'wrong_passcode' } },
    });
  });

  it('refuses an ended meeting', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    await host.sendCommand('meeting.end', {});

    expect((await resolveMeeting({ number: meeting.number })).body.error.code).toBe('meeting_ended');
  });

  it.each([
    [-31, 'meeting_not_open'],
    [-29, undefined],
    [29, undefined],
    [31, 'meeting_not_open'],
  ])('for a start in %i minutes, gives the error %s', async (minutes, expectedCode) => {
    const startAt = new Date(Date.now() + minutes * MINUTE_MS).toISOString();
    const { number } = await scheduleMeeting(server, account, { startAt });

    expect((await resolveMeeting({ number })).body.error?.code).toBe(expectedCode);
  });

  it('asks the host for no passcode', async () => {
    const { number } = await scheduleMeeting(server, account, { passcode: '1234' });

    expect((await resolveMeeting({ number }, { token: account.token })).status).toBe(200);
  });

  it('accepts the invitation token in place of the passcode', async () => {
    const { number, invitationToken } = await scheduleMeeting(server, account, { passcode: '1234' });

    expect((await resolveMeeting({ number, invitationToken })).status).toBe(200);
  });

  it('refuses the invitation token once the passcode has changed', async () => {
    const { id, number, invitationToken, title, startAt } = await scheduleMeeting(server, account, {
      passcode: '1234',
    });
    await server.sendRequest('PUT', `/meetings/${id}`, {
      ...account,
      body: { title, startAt, passcode: '5678' },
    });

    expect((await resolveMeeting({ number, invitationToken })).body.error.code).toBe('invitation_revoked');
  });
});

describe('attempt limits', () => {
  it('let 100 correct joins from one address succeed', async () => {
    const { number } = await scheduleMeeting(server, account, { passcode: '1234' });

    const responses = await resolveConcurrently(100, { number, passcode: '1234' }, { address: '192.0.2.1' });

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(100);
  });

  it('answer only 50 wrong numbers from one address', async () => {
    const responses = await resolveConcurrently(60, { number: '123456789' }, { address: '192.0.2.2' });

    expect(responses.filter(({ body }) => body.error.code === 'too_many_attempts')).toHaveLength(10);
  });

  it('refuse the right passcode after 20 wrong ones', async () => {
    const { number } = await scheduleMeeting(server, account, { passcode: '1234' });
    await resolveConcurrently(20, { number, passcode: '9999' }, { address: '192.0.2.3' });

    expect((await resolveMeeting({ number, passcode: '1234' }, { address: '192.0.2.3' })).status).toBe(429);
  });

  it('leave other addresses unaffected', async () => {
    const { number } = await scheduleMeeting(server, account, { passcode: '1234' });
    await resolveConcurrently(20, { number, passcode: '9999' }, { address: '192.0.2.4' });

    expect((await resolveMeeting({ number, passcode: '1234' }, { address: '192.0.2.5' })).status).toBe(200);
  });

  it('expire after 10 minutes', async () => {
    const { number } = await scheduleMeeting(server, account, { passcode: '1234' });
    await resolveConcurrently(20, { number, passcode: '9999' }, { address: '192.0.2.6' });

    await advanceTime(server, 10 * MINUTE_MS);

    expect((await resolveMeeting({ number, passcode: '1234' }, { address: '192.0.2.6' })).status).toBe(200);
  });
});
