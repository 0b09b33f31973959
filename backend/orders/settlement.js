import { addToBalance, lockTradingAccount } from '../accounts/trading.js';
import { conflict } from '../core/errors.js';
import { anonymiseFinished } from './anonymise.js';
import { endOfNzDate } from './dates.js';
import { lockOrder, reviseOrders, updateOrder } from './rows.js';
import { readOrder } from './views.js';

const BY_STATEMENT = 'settled-through date';

/** Staff record that an on-account order has been paid for, which frees its credit. */
export const settleOrder = (store, orderId, by) =>
  store.transact(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (!order.accountKey || order.status === 'cancelled' || order.settledAt !== null) {
      throw conflict('nothing_owing', `Nothing is owing on order ${order.number}.`);
    }
    await updateOrder(tx, orderId, { settledAt: tx.clock.now(), settledBy: by });
    await addToBalance(tx, order.accountKey, -order.totalCents);
    await anonymiseFinished(tx, [orderId]);
    return readOrder(tx, orderId);
  });

const totalOf = (orders) => orders.reduce((sum, order) => sum + order.totalCents, 0);

/**
 * Brings an account's orders (or just one) into line with its settled-through date: those that left by
 * the end of that NZ day are settled. Moving the date back, to correct a slip, reopens the later ones.
 */
export const applySettledThrough = (store, accountKey, onlyOrderId) =>
  store.transact(async (tx) => {
    const { settledThrough } = await lockTradingAccount(tx, accountKey);
    const cutOff = settledThrough ? endOfNzDate(settledThrough) : 0;
    const orders = reviseOrders(tx)
      .where('accountKey', '=', accountKey)
      .$if(onlyOrderId !== undefined, (query) => query.where('id', '=', onlyOrderId))
      .returning(['id', 'totalCents']);

    const settled = await orders
      .set({ settledAt: tx.clock.now(), settledBy: BY_STATEMENT })
      .where('settledAt', 'is', null)
      .where('fulfilledAt', '<=', cutOff)
      .execute();
    const reopened = await orders
      .set({ settledAt: null, settledBy: null })
      .where('settledBy', '=', BY_STATEMENT)
      .where('fulfilledAt', '>', cutOff)
      .execute();
    if (settled.length + reopened.length === 0) return;

    await addToBalance(tx, accountKey, totalOf(reopened) - totalOf(settled));
    await anonymiseFinished(
      tx,
      settled.map((order) => order.id),
    );
  });
