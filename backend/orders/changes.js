import { MOST_FOLLOWED } from '#rules/orderNews';
import { OPEN_STATUSES } from '#rules/orderStatus';
import { prepared } from '../core/database/prepared.js';
import { showOrders } from './views.js';

// Sorting is left out of the query, so that neither engine walks the buyer's past orders to get it.
const selectOpen = prepared((db, slot) =>
  db
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', slot('userId'))
    .where('status', 'in', OPEN_STATUSES),
);
const selectOrders = prepared((db, _slot, oneOf) =>
  db.selectFrom('orders').selectAll().where(oneOf('id', 'ids')).orderBy('id', 'desc'),
);

/**
 * What a phone is missing, given the revisions that it has (`known`, a map by order id):
 * those orders if they have changed, and any of the newest open ones that it did not name.
 */
export async function listChanges(store, userId, known = new Map()) {
  const open = (await selectOpen(store, { userId })).map(({ id }) => id).sort((a, b) => b - a);
  const orders = await selectOrders(store, { ids: [...known.keys(), ...open.slice(0, MOST_FOLLOWED)] });
  const changed = orders.filter((order) => order.userId === userId && order.revision !== known.get(order.id));
  return { items: changed.length > 0 ? await showOrders(store, changed) : [] };
}
