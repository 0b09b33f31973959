import { pick } from 'es-toolkit';
import { readTradingAccount } from '../accounts/trading.js';
import { readUser } from '../accounts/users.js';
import { newestPage } from '../core/database/paging.js';
import { showTime } from '../core/time.js';
import { requireVerified } from './terms.js';

/** A query of the orders that a trading account still owes for. */
export const unsettledOn = (store, accountKey) =>
  store.db
    .selectFrom('orders')
    .where('accountKey', '=', accountKey)
    .where('settledAt', 'is', null)
    .where('status', '!=', 'cancelled');

/** What makes up a verified buyer's balance. Of a colleague's order, they see only these five things. */
export async function listUnsettled(store, userId, page = 1) {
  const { accountKey } = requireVerified(await readUser(store, userId));
  // The name is the user's, which goes when they do. The order keeps its contact until it is settled.
  const named = unsettledOn(store, accountKey).select((eb) =>
    eb.selectFrom('users').select('name').whereRef('users.id', '=', 'userId').as('orderedBy'),
  );
  const { rows, ...paging } = await newestPage(named, page);
  const { otherBalanceCents } = await readTradingAccount(store, accountKey);
  const items = rows.map((order) => ({
    ...pick(order, ['number', 'orderedBy', 'reference', 'totalCents']),
    createdAt: showTime(order.createdAt),
  }));
  return { items, ...paging, otherBalanceCents };
}
