import { LIMITS } from '#rules/limits';
import { readTradingAccount } from '../accounts/trading.js';
import { readUser } from '../accounts/users.js';
import { refused } from '../core/errors.js';
import { showTime } from '../core/time.js';

/** A query of the orders that a trading account still owes for. */
export const unsettledOn = (store, accountKey) =>
  store.db
    .selectFrom('orders')
    .where('orders.accountKey', '=', accountKey)
    .where('settledAt', 'is', null)
    .where('status', '!=', 'cancelled');

/** What makes up a verified buyer's balance. Of a colleague's order, they see only these five things. */
export async function listUnsettled(store, userId, page = 1) {
  const { tradingStatus, accountKey } = await readUser(store, userId);
  if (tradingStatus !== 'verified') {
    throw refused('account_not_verified', 'Your trading account has not been verified yet.');
  }
  const { pageSize } = LIMITS;
  const unsettled = unsettledOn(store, accountKey);
  const { total } = await unsettled.select((eb) => eb.fn.countAll().as('total')).executeTakeFirstOrThrow();
  const orders = await unsettled
    // The name is the user's, which goes when they do. The order keeps its contact until it is settled.
    .leftJoin('users', 'users.id', 'userId')
    .select(['number', 'orders.createdAt', 'users.name as orderedBy', 'reference', 'totalCents'])
    .orderBy('orders.id', 'desc')
    .limit(pageSize)
    .offset((page - 1) * pageSize)
    .execute();
  const { otherBalanceCents } = await readTradingAccount(store, accountKey);
  const items = orders.map((order) => ({ ...order, createdAt: showTime(order.createdAt) }));
  return { items, total, page, pageSize, otherBalanceCents };
}
