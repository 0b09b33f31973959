import { isAwaitingPayment } from '#rules/orderStatus';
import { updateUser } from '../accounts/users.js';
import { lockUnexpired } from '../orders/expiry.js';
import { unpaidOrderOf } from '../orders/terms.js';
import { transition } from '../orders/transition.js';

/** A blocked buyer can place no order, and holds no stock unpaid. They can still sign in and read. */
export const blockBuyer = (store, userId, by) =>
  store.transact(async (tx) => {
    await updateUser(tx, userId, { blockedAt: tx.clock.now() });
    const unpaid = await unpaidOrderOf(tx, userId);
    // It may be paid, or expire, before it is locked.
    const order = unpaid && (await lockUnexpired(tx, unpaid.id));
    if (order && isAwaitingPayment(order)) await transition(tx, order, 'cancelled', { by });
  });

export const unblockBuyer = (store, userId) => updateUser(store, userId, { blockedAt: null });
