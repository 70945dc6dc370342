import { createHmac, timingSafeEqual } from 'node:crypto';
import { AppError } from '@xinglin/protocol';
import type { Config } from '../config';
import type { RecordingRecord } from './queries';

const MIN_LIFETIME_MS = 30 * 60_000;
// Rounding keeps a URL constant while the list refreshes, so that its thumbnail does not load again.
const EXPIRY_STEP_MS = 15 * 60_000;
const TOKEN_PATTERN = /^([\da-f-]{36})\.(\d{1,15})\.([\w-]{43})$/;

function computeSignature(
  config: Config,
  recordingId: string,
  sessionId: string,
  expiresAtMs: number,
): string {
  return createHmac('sha256', config.signingSecret)
    .update(`recording:${recordingId}:${sessionId}:${expiresAtMs}`)
    .digest('base64url');
}

/** A player cannot send the session's header. The URL lasts long enough to play the whole recording. */
export function createSignedUrl(
  config: Config,
  recording: RecordingRecord,
  sessionId: string,
  fileName: string,
): string {
  const earliestExpiryMs = Date.now() + MIN_LIFETIME_MS + (recording.durationMs ?? 0);
  const expiresAtMs = Math.ceil(earliestExpiryMs / EXPIRY_STEP_MS) * EXPIRY_STEP_MS;
  const signature = computeSignature(config, recording.id, sessionId, expiresAtMs);
  return `${config.publicUrl}/recordings/${recording.id}/${fileName}?token=${sessionId}.${expiresAtMs}.${signature}`;
}

/** Returns the ID of the session for which `token` was signed. */
export function verifyUrlToken(config: Config, recordingId: string, token: unknown): string {
  const [, sessionId, expiry, signature] = (typeof token === 'string' && TOKEN_PATTERN.exec(token)) || [];
  if (sessionId && signature && Number(expiry) > Date.now()) {
    const expectedSignature = computeSignature(config, recordingId, sessionId, Number(expiry));
    if (timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature))) {
      return sessionId;
    }
  }
  throw new AppError('unauthorized', 'Query parameter token is invalid or has expired');
}
