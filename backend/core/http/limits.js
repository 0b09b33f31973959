import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { rateLimited } from '../errors.js';
import { MINUTE } from '../time.js';

/** The caller's address. One IPv6 network counts as one caller. */
export const addressOf = (request) => normalizeIP(request.ip ?? '');

/**
 * Adds `app.limit(name, { max, minutes })`. It gives a function that counts an attempt under a key, or
 * throws a 429, and which in turn gives a function that takes the attempt back.
 */
export async function addLimits(app, { rateLimits }) {
  await app.register(rateLimit, { global: false });

  app.decorate('limit', (name, { max, minutes }) => {
    if (!rateLimits) return async () => () => {};
    const count = app.createRateLimit({
      max,
      timeWindow: minutes * MINUTE,
      cache: 50_000,
      keyGenerator: ({ key }) => `${name}:${key}`,
    });
    return async (key) => {
      // The plugin takes a request, of which it reads only this much when it is given the key.
      const attempt = { key, routeOptions: {} };
      const { isExceeded, ttlInSeconds } = await count(attempt);
      if (isExceeded) throw Object.assign(rateLimited(), { retryAfter: ttlInSeconds });
      return () => count(attempt, { refund: true });
    };
  });
}

/** Runs `work` under limits of `[limit, key]` that count only its failures, so honest use never adds up. */
export async function limitFailures(limits, work, succeeded = () => true) {
  const takeBacks = [];
  for (const [limit, key] of limits) takeBacks.push(await limit(key));
  const result = await work();
  if (succeeded(result)) await Promise.all(takeBacks.map((takeBack) => takeBack()));
  return result;
}
