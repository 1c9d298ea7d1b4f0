import { ApiError } from '@pushrod/domain/errors';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { throwUnavailable } from '../db/connection.js';
import { rateLimits } from '../db/schema.js';
import { hashToken } from './secrets.js';

const WINDOW_S = 15 * 60;
const MAX_SIGN_UPS = 50;
const MAX_FAILURES = 10;
// Higher for a key that several users share, so that one of them cannot easily lock the others out.
const MAX_SHARED_FAILURES = 100;

function throwIfExceeded(counter, maxCount) {
  if (!counter || counter.consumedPoints <= maxCount) return;
  const retryAfterS = Math.ceil(counter.msBeforeNext / 1000);
  throw Object.assign(new ApiError('rate_limited'), { retryAfterS });
}

export function createRateLimitService({ db }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    points: MAX_SHARED_FAILURES,
    duration: WINDOW_S,
  });

  async function countAttempt({ key, maxCount }) {
    throwIfExceeded(await limiter.penalty(hashToken(key)).catch(throwUnavailable), maxCount);
  }

  async function requireRemainingAttempt({ key, maxCount }) {
    throwIfExceeded(await limiter.get(hashToken(key)).catch(throwUnavailable), maxCount - 1);
  }

  return {
    countSignUp: (address) => countAttempt({ key: `sign-up ${address}`, maxCount: MAX_SIGN_UPS }),

    /**
     * Runs `verifySecret` and counts its refusals. The second check hides the outcome of guesses
     * that were sent together, and so all passed the first.
     */
    async limitFailures({ key, sharedKeys = [] }, verifySecret) {
      const limits = [
        { key, maxCount: MAX_FAILURES },
        ...sharedKeys.map((sharedKey) => ({ key: sharedKey, maxCount: MAX_SHARED_FAILURES })),
      ];
      await Promise.all(limits.map(requireRemainingAttempt));
      const result = await verifySecret().catch(async (error) => {
        if (error instanceof ApiError) await Promise.all(limits.map(countAttempt));
        throw error;
      });
      await Promise.all(limits.map(requireRemainingAttempt));
      return result;
    },
  };
}
