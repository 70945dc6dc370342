import { randomUUID } from 'node:crypto';
import { AppError, type JoinGrant } from '@xinglin/protocol';
import { insertSession, toUser } from '../../apps/server/src/accounts/queries';
import { createUser } from '../../apps/server/src/accounts/service';
import { generateToken, hashToken } from '../../apps/server/src/security/secrets';
import { SEED_HOST } from '../../dev/server/seed';
import { HeadlessParticipant, requestJoinGrant } from '../../dev/simulation/HeadlessParticipant';
import type { RequestOptions, TestServer } from './TestServer';

const DEVICES_ON = { audioMuted: false, videoOn: true };

async function requestBody(server: TestServer, method: string, route: string, options: RequestOptions) {
  const { body } = await server.sendRequest(method, route, options);
  if (body.error) {
    throw AppError.fromBody(body.error);
  }
  return body;
}

/** Creates an account that is signed in. */
export async function createAccount(server: TestServer, fields = {}) {
  const account = { ...SEED_HOST, email: `${randomUUID().slice(0, 8)}@xinglin.test`, ...fields };
  const user = toUser(await createUser(server.database, account));
  const token = generateToken();
  await insertSession(server.database, user.id, hashToken(token));
  return { ...account, id: user.id, user, token };
}

/** Schedules a meeting that starts now and has no waiting room, unless `fields` say otherwise. */
export function scheduleMeeting(server: TestServer, account: { token: string }, fields = {}) {
  const body = {
    title: 'Stroke consultation',
    startAt: new Date().toISOString(),
    waitingRoom: false,
    ...fields,
  };
  return requestBody(server, 'POST', '/meetings', { token: account.token, body });
}

export async function connectWithGrant(server: Pick<TestServer, 'url'>, grant: JoinGrant) {
  const participant = new HeadlessParticipant(server.url, grant);
  await participant.connect();
  return participant;
}

export async function joinAsHost(server: TestServer, account: { token: string }, meeting: { id: string }) {
  const grant = await requestBody(server, 'POST', `/meetings/${meeting.id}/start`, {
    token: account.token,
    body: {},
  });
  const host = await connectWithGrant(server, grant);
  await host.sendCommand('meeting.join', DEVICES_ON);
  return host;
}

/** A live meeting with its host in it. */
export async function startLiveMeeting(server: TestServer, fields = {}, accountFields = {}) {
  const account = await createAccount(server, accountFields);
  const meeting = await scheduleMeeting(server, account, fields);
  return { account, meeting, host: await joinAsHost(server, account, meeting) };
}

/** A guest on Pre-join. `fields` are those of the resolve request. */
export async function connectGuest(
  server: Pick<TestServer, 'url'>,
  meeting: { number: string },
  fields = {},
) {
  const request = { number: meeting.number, name: 'Dr Lin', installationId: randomUUID(), ...fields };
  return connectWithGrant(server, await requestJoinGrant(server.url, request));
}

/** A guest who has tapped Join, and so is waiting or admitted. */
export async function joinAsGuest(
  server: Pick<TestServer, 'url'>,
  meeting: { number: string },
  fields = {},
  devices = DEVICES_ON,
) {
  const guest = await connectGuest(server, meeting, fields);
  await guest.sendCommand('meeting.join', devices);
  return guest;
}

/** Guests named "Guest 1" to "Guest N", who join in that order. */
export async function joinGuests(
  server: Pick<TestServer, 'url'>,
  meeting: { number: string },
  guestCount: number,
) {
  const guests: HeadlessParticipant[] = [];
  for (let index = 1; index <= guestCount; index += 1) {
    guests.push(await joinAsGuest(server, meeting, { name: `Guest ${index}` }));
  }
  return guests;
}

/** Resolves once each participant has received every event committed so far. */
export async function flushEvents(...participants: HeadlessParticipant[]) {
  // A command is acknowledged only after all earlier events have been delivered to its sender.
  await Promise.all(participants.map((participant) => participant.sendCommand('participant.setDevices', {})));
}

export function listRosterNames(participant: HeadlessParticipant) {
  return participant.state.participants.map(({ displayName }) => displayName);
}

export function getCloseReason(participant: HeadlessParticipant) {
  return participant.events.find((event) => event.name === 'connection.close')?.payload.reason;
}
