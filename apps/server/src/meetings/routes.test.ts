import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createAccount,
  getCloseReason,
  joinAsGuest,
  scheduleMeeting,
  startLiveMeeting,
} from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';

const server = await setUpServer();
const VALID_INPUT = { title: 'Lung tumour board', startAt: '2099-01-08T07:00:00.000Z' };

describe('POST /meetings', () => {
  it('assigns an 11-digit number', async () => {
    const meeting = await scheduleMeeting(server, await createAccount(server));

    expect(meeting.number).toMatch(/^[1-9]\d{10}$/);
  });

  it('turns the waiting room on by default', async () => {
    const { token } = await createAccount(server);

    const { body } = await server.sendRequest('POST', '/meetings', { token, body: VALID_INPUT });

    expect(body.waitingRoom).toBe(true);
  });

  it('creates one meeting for concurrent requests with the same id', async () => {
    const account = await createAccount(server);
    const id = randomUUID();

    const [first, second] = await Promise.all([
      scheduleMeeting(server, account, { id }),
      scheduleMeeting(server, account, { id }),
    ]);

    expect(second).toMatchObject({ id, number: first.number });
  });

  it('keeps the values of the later request with the same id', async () => {
    const account = await createAccount(server);
    const { id } = await scheduleMeeting(server, account);

    const meeting = await scheduleMeeting(server, account, { id, title: 'Corrected title' });

    expect(meeting).toMatchObject({ id, title: 'Corrected title' });
  });

  it("refuses the id of another host's meeting", async () => {
    const { id } = await scheduleMeeting(server, await createAccount(server));
    const { token } = await createAccount(server);

    const { status } = await server.sendRequest('POST', '/meetings', { token, body: { ...VALID_INPUT, id } });

    expect(status).toBe(400);
  });

  it('requires a session', async () => {
    expect((await server.sendRequest('POST', '/meetings', { body: VALID_INPUT })).status).toBe(401);
  });

  it.each([
    { title: ' ' },
    { title: '会'.repeat(81) },
    { title: ['a'] },
    { startAt: 'tomorrow' },
    { startAt: '2099-13-45T00:00:00Z' },
    { startAt: '2099-02-30T00:00:00Z' },
    { passcode: '123' },
    { waitingRoom: 'false' },
  ])('refuses %j and names the field', async (fields) => {
    const { token } = await createAccount(server);

    const response = await server.sendRequest('POST', '/meetings', {
      token,
      body: { ...VALID_INPUT, ...fields },
    });

    expect(response).toMatchObject({
      status: 400,
      body: { error: { code: 'invalid_request', details: { field: Object.keys(fields)[0] } } },
    });
  });
});

describe('GET /meetings', () => {
  it('pages through meetings that start at the same time', async () => {
    const account = await createAccount(server);
    await Promise.all(Array.from({ length: 31 }, () => scheduleMeeting(server, account, VALID_INPUT)));

    const { body: first } = await server.sendRequest('GET', '/meetings', account);
    const { body: second } = await server.sendRequest('GET', `/meetings?cursor=${first.nextCursor}`, account);

    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(31);
  });

  it('lists an ended meeting as past', async () => {
    const { account, meeting, host } = await startLiveMeeting(server);
    await scheduleMeeting(server, account);
    await host.sendCommand('meeting.end', {});

    const { body } = await server.sendRequest('GET', '/meetings?period=past', account);

    expect(body.items.map(({ id }) => id)).toEqual([meeting.id]);
  });

  it("omits another host's meetings", async () => {
    await scheduleMeeting(server, await createAccount(server));

    const { body } = await server.sendRequest('GET', '/meetings', await createAccount(server));

    expect(body.items).toEqual([]);
  });
});

describe('PUT /meetings/:id', () => {
  it.each([
    { passcode: undefined, expected: true },
    { passcode: null, expected: false },
  ])('leaves hasPasscode $expected when passcode is $passcode', async ({ passcode, expected }) => {
    const account = await createAccount(server);
    const { id } = await scheduleMeeting(server, account, { passcode: '1234' });

    const { body } = await server.sendRequest('PUT', `/meetings/${id}`, {
      ...account,
      body: { ...VALID_INPUT, passcode },
    });

    expect(body.hasPasscode).toBe(expected);
  });
});

describe('DELETE /meetings/:id', () => {
  it('deletes a scheduled meeting', async () => {
    const account = await createAccount(server);
    const { id } = await scheduleMeeting(server, account);

    await server.sendRequest('DELETE', `/meetings/${id}`, account);

    expect((await server.sendRequest('GET', `/meetings/${id}`, account)).status).toBe(404);
  });

  it('refuses a live meeting', async () => {
    const { account, meeting } = await startLiveMeeting(server);

    const { body } = await server.sendRequest('DELETE', `/meetings/${meeting.id}`, account);

    expect(body.error.code).toBe('meeting_live');
  });

  it('tells a waiting guest that the meeting ended', async () => {
    const account = await createAccount(server);
    const meeting = await scheduleMeeting(server, account);
    const guest = await joinAsGuest(server, meeting);

    await server.sendRequest('DELETE', `/meetings/${meeting.id}`, account);

    await expect.poll(() => getCloseReason(guest)).toBe('ended');
  });
});

describe("another host's meeting", () => {
  it.each([
    ['GET', '', undefined],
    ['PUT', '', VALID_INPUT],
    ['POST', '/start', {}],
    ['DELETE', '', undefined],
  ])('is not found by %s %s', async (method, suffix, body) => {
    const { id } = await scheduleMeeting(server, await createAccount(server));
    const { token } = await createAccount(server);

    const response = await server.sendRequest(method, `/meetings/${id}${suffix}`, { token, body });

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'meeting_not_found' } } });
  });
});
