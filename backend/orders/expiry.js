import { prepared } from '../core/database/prepared.js';
import { lockOrder, updateOrder } from './rows.js';
import { transition } from './transition.js';

const selectOverdue = prepared((db, slot) =>
  db.selectFrom('orders').select('id').where('paymentExpiresAt', '<=', slot('now')),
);

/** Locks an order, first cancelling it if its time to pay has run out. */
export async function lockUnexpired(tx, orderId, ownerId) {
  const order = await lockOrder(tx, orderId, ownerId);
  const deadline = order.paymentExpiresAt;
  if (deadline === null || deadline > tx.clock.now()) return order;
  // Dated at the deadline, however late this runs.
  await transition(tx, order, 'cancelled', { by: 'payment time ran out', at: deadline });
  return updateOrder(tx, orderId, { expiredAt: deadline });
}

/** Runs at start-up, every second, and before orders are read or placed. */
export async function expireUnpaidOrders(store) {
  for (const { id } of await selectOverdue(store, { now: store.clock.now() })) {
    await store.transact((tx) => lockUnexpired(tx, id));
  }
}
