import { ApiError } from '../errors.js';

/**
 * A per-minute allowance, counted in this process. `take(request)` throws when
 * it is used up; `giveBack(request)` returns one use.
 */
export function allowance(app, { max, what, keyGenerator }) {
  const count = app.createRateLimit({
    max,
    timeWindow: '1 minute',
    ...(keyGenerator && { keyGenerator }),
  });
  return {
    async take(request) {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (isExceeded) {
        throw new ApiError(
          429,
          'rate_limited',
          `Too many ${what}: the limit is ${max} a minute. Try again in ${ttlInSeconds} s.`,
          { retryAfterSec: ttlInSeconds },
        );
      }
    },
    giveBack: request => count(request, { refund: true }),
  };
}

// An `onRequest` hook that rations a route for each account, or else address.
export const perMinute = (app, max, what) =>
  allowance(app, {
    max,
    what,
    keyGenerator: request => request.userId ?? request.ip,
  }).take;
