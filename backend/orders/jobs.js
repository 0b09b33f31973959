import { jobKey, totalByJob } from '#rules/jobs';
import { isOneOf } from '../core/database/lists.js';
import { placedBetween } from './dates.js';

/** `isSale` in rules/jobs.js, as a test for a query. */
export const isSale = (eb) => eb('status', '!=', 'cancelled').and('paymentStatus', '!=', 'pending');

/** A test for the orders that make up one of the buyer's jobs. */
export async function isForJob(store, userId, job) {
  if (!jobKey(job)) return (eb) => isSale(eb).and('reference', 'is', null);
  const used = await store.db
    .selectFrom('orders')
    .select('reference')
    .distinct()
    .where('userId', '=', userId)
    .execute();
  const spellings = used
    .map(({ reference }) => reference)
    .filter((reference) => jobKey(reference) === jobKey(job));
  return (eb) => isSale(eb).and(isOneOf('reference', spellings));
}

export async function listJobs(store, userId, dates) {
  const orders = await placedBetween(store.db.selectFrom('orders'), dates)
    .select(['reference', 'totalCents'])
    .where('userId', '=', userId)
    .where(isSale)
    .orderBy('id', 'desc')
    .execute();
  return { items: totalByJob(orders) };
}
