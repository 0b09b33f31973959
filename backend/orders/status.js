import { hasOpenCancelRequest, isAwaitingPayment, statusLabel } from '#rules/orderStatus';
import { conflict } from '../core/errors.js';
import { sendRefunds } from './card/reconcile.js';
import { expireUnpaidOrders } from './expiry.js';
import { lockOrder, updateOrder } from './rows.js';
import { transition } from './transition.js';
import { readOrder } from './views.js';

/**
 * Runs `work(tx, order)` on the locked order, sends any refund that follows, and gives the order as it then is.
 * If the processor is down, or this runs inside a transaction, the refund is sent shortly after.
 */
export async function changeOrder(store, orderId, work) {
  await store.transact(async (tx) => work(tx, await lockOrder(tx, orderId)));
  if (!store.db.isTransaction) await sendRefunds(store, orderId);
  return readOrder(store, orderId);
}

/**
 * Staff move an order to one of its next statuses. Cancelling also accepts a cancel request.
 * `details` may hold a `note` for the buyer and, on dispatch, the `carrier` and `trackingNumber`.
 */
export const moveOrder = (store, orderId, status, by, details) =>
  changeOrder(store, orderId, (tx, order) => transition(tx, order, status, { ...details, by }));

/** An unpaid card order is cancelled at once. Any other waits for staff to accept or decline. */
export async function requestCancellation(store, userId, orderId) {
  await expireUnpaidOrders(store);
  return store.transact(async (tx) => {
    const order = await lockOrder(tx, orderId, userId);
    if (order.status !== 'placed') {
      const state = statusLabel(order).toLowerCase();
      throw conflict('wrong_status', `This order is already ${state}, so it cannot be cancelled here.`);
    }
    if (isAwaitingPayment(order)) await transition(tx, order, 'cancelled', { by: 'buyer' });
    else if (!hasOpenCancelRequest(order)) {
      await updateOrder(tx, orderId, {
        cancelRequestedAt: tx.clock.now(),
        cancelDeclinedAt: null,
        cancelDeclinedNote: null,
      });
    }
    return readOrder(tx, orderId);
  });
}

export const declineCancelRequest = (store, orderId, by, note = null) =>
  store.transact(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (!hasOpenCancelRequest(order)) {
      throw conflict('wrong_status', `Order ${order.number} has no cancel request to decline.`);
    }
    await updateOrder(tx, orderId, {
      cancelDeclinedAt: tx.clock.now(),
      cancelDeclinedBy: by,
      cancelDeclinedNote: note,
    });
    return readOrder(tx, orderId);
  });
