import { prepared } from '../core/database/prepared.js';
import { remembered } from '../core/store.js';
import { SECOND } from '../core/time.js';
import { lockOrder, updateOrder } from './rows.js';
import { transition } from './transition.js';

const selectDue = prepared((db, slot) =>
  db.selectFrom('orders').select(['id', 'paymentExpiresAt']).where('paymentExpiresAt', '<=', slot('by')),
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
  const now = store.clock.now();
  // A new deadline is always far off, so finding none in the next second holds good whatever other processes do.
  const quiet = remembered(store, 'no payment due', () => ({ at: -Infinity }));
  if (Math.abs(now - quiet.at) < SECOND) return;
  const due = await selectDue(store, { by: now + SECOND });
  if (due.length === 0) quiet.at = now;
  for (const { id, paymentExpiresAt } of due) {
    if (paymentExpiresAt <= now) await store.transact((tx) => lockUnexpired(tx, id));
  }
}
