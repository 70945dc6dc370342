import { createHmac } from 'node:crypto';
import type { IceServer } from '@xinglin/protocol';
import type { Config } from '../config';

const CREDENTIAL_LIFETIME_SECONDS = 60 * 60;

/** Time-limited credentials in the format of coturn's `use-auth-secret`. */
export function createIceServers(turn: Config['turn'], participantId: string): IceServer[] {
  if (!turn) {
    return [];
  }
  const username = `${Math.floor(Date.now() / 1000) + CREDENTIAL_LIFETIME_SECONDS}:${participantId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return [{ urls: turn.urls, username, credential }];
}
