import type pg from 'pg';
import { createRateLimit } from '../../http/rate-limit.js';

const WINDOW_SECONDS = 15 * 60;

/**
 * Limits failed sign-ins. The tight limit applies to an account and IP address together, so a
 * stranger cannot lock an account and one user cannot lock an office's shared address.
 */
export function createSignInLimit(pool: pg.Pool) {
  const createLimit = (name: string, maxCount: number) =>
    createRateLimit(pool, { name, maxCount, windowSeconds: WINDOW_SECONDS });
  const pairLimit = createLimit('sign-in-pair', 10);
  const addressLimit = createLimit('sign-in-address', 500);
  const accountLimit = createLimit('sign-in-account', 200);

  return {
    /** Call before checking the password, so that parallel guesses cannot pass the limit. */
    async countAttempt(email: string, ipAddress: string) {
      await pairLimit.countAttempt(`${ipAddress} ${email}`);
      await addressLimit.countAttempt(ipAddress);
      await accountLimit.countAttempt(email);
    },
    async refundAttempt(email: string, ipAddress: string) {
      await pairLimit.refundAttempt(`${ipAddress} ${email}`);
      await addressLimit.refundAttempt(ipAddress);
      await accountLimit.refundAttempt(email);
    },
  };
}
