import { DateTime } from 'luxon';
import { jobKey, totalByJob } from '#rules/jobs';
import { NZ_ZONE } from '#rules/nzTime';
import { isOneOf } from '../core/database/lists.js';

const nzDate = (date) => DateTime.fromISO(date, { zone: NZ_ZONE });

/** Narrows a query of orders to those placed within two NZ dates, both included and either optional. */
export const placedBetween = (orders, { from, to }) =>
  orders
    .$if(Boolean(from), (query) => query.where('createdAt', '>=', nzDate(from).toMillis()))
    .$if(Boolean(to), (query) => query.where('createdAt', '<=', nzDate(to).endOf('day').toMillis()));

const isSale = (eb) => eb('status', '!=', 'cancelled').and('paymentStatus', '!=', 'pending');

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
