import { matchesCode, matchesItemName } from '#rules/savedRows';
import { squash } from '#rules/text';
import { isOneOf } from '../core/database/lists.js';
import { newestPage } from '../core/database/paging.js';
import { placedBetween } from './dates.js';
import { isForJob } from './jobs.js';
import { showOrders } from './views.js';

/** A test for the buyer's orders with this text in their number or reference, or in an item's SKU or name. */
async function mentions(store, userId, text) {
  const key = squash(text);
  if (!key) return (eb) => eb.lit(false);
  // Items are matched here, because the engines do not agree on how to ignore case and macrons.
  const items = await store.db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderId', 'id')
    .select(['sku', 'name'])
    .distinct()
    .where('userId', '=', userId)
    .execute();
  const skus = items.map(({ sku }) => sku).filter((sku) => matchesCode(sku, text));
  const names = items.map(({ name }) => name).filter((name) => matchesItemName(name, text));
  return (eb) =>
    eb.or([
      eb('number', 'like', `%${key.toUpperCase()}%`),
      eb('referenceKey', 'like', `%${key}%`),
      eb.exists(
        eb
          .selectFrom('orderLines')
          .select('orderId')
          .whereRef('orderId', '=', 'orders.id')
          .where(eb.or([isOneOf('sku', skus), isOneOf('name', names)])),
      ),
    ]);
}

export async function listOrders(store, userId, { status, q, job, from, to, page = 1 }) {
  let matching = placedBetween(store.db.selectFrom('orders').where('userId', '=', userId), { from, to });
  if (status) matching = matching.where('status', '=', status);
  if (q) matching = matching.where(await mentions(store, userId, q));
  if (job !== undefined) matching = matching.where(await isForJob(store, userId, job));
  const { rows, ...paging } = await newestPage(matching, page);
  return { items: await showOrders(store, rows), ...paging };
}

export async function ownsOrderNumber(store, userId, number) {
  const order = await store.db
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .where('number', '=', number)
    .executeTakeFirst();
  return Boolean(order);
}
