import { sql } from 'kysely';
import { LIMITS } from '#rules/limits';
import { squash } from '#rules/text';
import { showOrders } from './views.js';

/** Matches part of an order's number or reference, ignoring case, macrons and punctuation. */
export function mentions(text) {
  const key = squash(text);
  if (!key) return sql`false`;
  return sql`(number like ${`%${key.toUpperCase()}%`} or "referenceKey" like ${`%${key}%`})`;
}

export async function listOrders(store, userId, { status, q, page = 1 }) {
  const { pageSize } = LIMITS;
  const matching = store.db
    .selectFrom('orders')
    .where('userId', '=', userId)
    .$if(Boolean(status), (query) => query.where('status', '=', status))
    .$if(Boolean(q), (query) => query.where(mentions(q)));
  const { total } = await matching.select((eb) => eb.fn.countAll().as('total')).executeTakeFirstOrThrow();
  const orders = await matching
    .selectAll()
    .orderBy('id', 'desc')
    .limit(pageSize)
    .offset((page - 1) * pageSize)
    .execute();
  return { items: await showOrders(store, orders), total, page, pageSize };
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
