import { AppError } from '@xinglin/protocol';
import type { Request } from 'express';
import { findUserBySession, type AuthenticatedUser } from '../accounts/queries';
import type { Database } from '../database/pool';
import { findParticipantByToken, type ParticipantRecord } from '../participants/queries';
import { assertAccess } from '../realtime/access';
import { hashToken } from '../security/secrets';
import { getBearerToken } from './request';

export async function findRequestUser(
  database: Database,
  request: Request,
): Promise<AuthenticatedUser | undefined> {
  const token = getBearerToken(request);
  return token ? findUserBySession(database, hashToken(token)) : undefined;
}

export async function authenticateUser(database: Database, request: Request): Promise<AuthenticatedUser> {
  const user = await findRequestUser(database, request);
  if (!user) {
    throw new AppError('unauthorized', 'The Authorization header holds no valid session token');
  }
  return user;
}

/** Requires the participant token of someone who is admitted at this moment. */
export async function authenticateParticipant(
  database: Database,
  request: Request,
): Promise<ParticipantRecord> {
  const participant = await findParticipantByToken(database, hashToken(getBearerToken(request) ?? ''));
  if (!participant) {
    throw new AppError('unauthorized', 'The Authorization header holds no valid participant token');
  }
  assertAccess(participant, 'admitted');
  return participant;
}
