import { rateLimited } from '../core/errors.js';
import { HOUR } from '../core/time.js';

const MOST_IN_AN_HOUR = 10;

/**
 * Runs `send` in a transaction, and undoes it if it made one enquiry too many. What is counted is the
 * enquiries themselves, so one that was refused, or sent again, costs the buyer nothing.
 */
export const withinEnquiryLimit = (store, userId, send) =>
  store.transact(async (tx) => {
    const enquiry = await send(tx);
    if (!tx.settings.rateLimits) return enquiry;

    const since = tx.clock.now() - HOUR;
    const excess = await tx.db
      .selectFrom('enquiries')
      .select('createdAt')
      .where('userId', '=', userId)
      .where('createdAt', '>', since)
      .orderBy('createdAt', 'desc')
      .limit(1)
      .offset(MOST_IN_AN_HOUR)
      .executeTakeFirst();
    if (excess) throw rateLimited(excess.createdAt - since);
    return enquiry;
  });
