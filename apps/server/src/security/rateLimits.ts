import { AppError } from '@xinglin/protocol';
import { MemoryStore, type Options } from 'express-rate-limit';

const MINUTE_MS = 60_000;

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Each process counts by itself. The limits by address allow for a whole hospital behind one address. */
export const RATE_LIMITS = {
  httpRequestsPerAddress: { maxCount: 30_000, windowMs: MINUTE_MS },
  httpRequestsPerToken: { maxCount: 3000, windowMs: MINUTE_MS },
  credentialChecksPerAddress: { maxCount: 1200, windowMs: MINUTE_MS },
  meetingWritesPerToken: { maxCount: 120, windowMs: MINUTE_MS },
  upgradesPerAddress: { maxCount: 3000, windowMs: MINUTE_MS },
  connectionsPerAddress: { maxCount: 3000, windowMs: MINUTE_MS },
  connectionsPerToken: { maxCount: 120, windowMs: MINUTE_MS },
  commandsPerParticipant: { maxCount: 200, windowMs: 10_000 },
  requestsPerParticipant: { maxCount: 1000, windowMs: 10_000 },
  mediaSessionsPerParticipant: { maxCount: 20, windowMs: 10_000 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;

/** Counts in fixed windows. */
export class RateLimiter {
  private readonly store = new MemoryStore();

  constructor(private readonly name: RateLimitName) {
    this.store.init({ windowMs: RATE_LIMITS[name].windowMs } as Options);
  }

  /** Counts one use by `key`, and throws `rate_limited` when that exceeds the limit. */
  async recordUse(key: string): Promise<void> {
    const { maxCount, windowMs } = RATE_LIMITS[this.name];
    const { totalHits, resetTime } = await this.store.increment(key);
    if (totalHits > maxCount) {
      throw new AppError('rate_limited', `${this.name} exceeds ${maxCount} in ${windowMs} ms`, {
        retryAfterSeconds: Math.ceil((Number(resetTime) - Date.now()) / 1000),
      });
    }
  }
}
