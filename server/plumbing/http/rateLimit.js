import { ApiError } from '../errors.js';

const tooMany = (what, max, retryAfterSec) =>
  new ApiError(
    429,
    'rate_limited',
    `Too many ${what}: the limit is ${max} a minute. Try again in ${retryAfterSec} s.`,
    { retryAfterSec },
  );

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
        throw tooMany(what, max, ttlInSeconds);
      }
    },
    giveBack: request => count(request, { refund: true }),
  };
}

const ownerOf = request => request.userId ?? request.ip;

// An `onRequest` hook that rations a route for each account, or else address.
export const perMinute = (app, max, what) =>
  allowance(app, { max, what, keyGenerator: ownerOf }).take;

const SMALL_BODY_BYTES = 1000;

// Paid routes read a text or store a file before they can say 402, so a large
// request that is refused is work done free. Only refusals are counted, since a
// long upload may have hundreds of requests open at once.
export function rationRefusals(app, max) {
  const count = app.createRateLimit({
    max,
    timeWindow: '1 minute',
    keyGenerator: ownerOf,
  });
  const isLarge = ({ userId, method, headers }) =>
    userId &&
    method === 'POST' &&
    !(headers['content-length'] <= SMALL_BODY_BYTES);
  app.addHook('preHandler', async request => {
    if (isLarge(request)) {
      const { isExceeded, ttlInSeconds } = await count(request, {
        increment: false,
      });
      if (isExceeded) {
        throw tooMany('refused requests', max, ttlInSeconds);
      }
    }
  });
  app.addHook('onResponse', async (request, { statusCode }) => {
    if (isLarge(request) && statusCode >= 400 && statusCode < 429) {
      await count(request);
    }
  });
}
