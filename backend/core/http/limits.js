import { normalizeIP } from '@fastify/rate-limit';
import { countAttempt } from '../attempts.js';
import { Refusal } from '../errors.js';

/** The caller's address. One IPv6 network counts as one caller. */
export const addressOf = (request) => normalizeIP(request.ip ?? '');

/** Adds `app.limit(name, { max, minutes })`, which declares a limit for the functions below. */
export const addLimits = (app, store) => app.decorate('limit', (name, size) => ({ store, name, ...size }));

/**
 * Runs `work` under limits of `[limit, key, person]` that count only its failures, so honest use never adds
 * up. The attempt is counted first and taken back after, so guesses sent at once cannot pass the limit.
 */
export async function limitFailures(limits, work, succeeded = () => true) {
  const [[{ store }]] = limits;
  if (!store.settings.rateLimits) return work();

  const takeBack = await countAttempt(store, limits);
  try {
    const result = await work();
    if (succeeded(result)) await takeBack();
    return result;
  } catch (error) {
    const isCallersFault = error instanceof Refusal && error.status < 500;
    if (!isCallersFault) await takeBack();
    throw error;
  }
}

/** The same, where successes count as well. */
export const limitAttempts = (limits, work) => limitFailures(limits, work, () => false);
