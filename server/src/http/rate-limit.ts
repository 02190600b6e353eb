import { hash } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors.js';

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimit {
  /** Counts an attempt, and throws `rate_limited` when `key` is over the limit. */
  countAttempt(key: string): Promise<void>;
  refundAttempt(key: string): Promise<void>;
}

/** Keys are e-mail and IP addresses, so only their hashes are stored. */
function hashKey(key: string): string {
  return hash('sha256', key);
}

/** Creates a limit that all server processes share. */
export function createRateLimit(pool: pg.Pool, options: RateLimitOptions): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: options.name,
    points: options.maxCount,
    duration: options.windowSeconds,
  });

  return {
    async countAttempt(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          'rate_limited',
          `The limit is ${options.maxCount} attempts in ${options.windowSeconds} seconds`,
          { 'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)) },
        );
      }
    },
    async refundAttempt(key) {
      await limiter.reward(hashKey(key));
    },
  };
}
