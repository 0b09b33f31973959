import { isAwaitingPayment } from '#rules/orderStatus';
import { lockTradingAccount } from '../accounts/trading.js';
import { anonymiseFinished } from './anonymise.js';
import { transition } from './transition.js';

/** Cuts a user's orders loose before the user is deleted. The supplier keeps them, and any debt. */
export async function releaseOrdersOf(tx, userId) {
  const accounts = await tx.db
    .selectFrom('orders')
    .select('accountKey')
    .distinct()
    .where('userId', '=', userId)
    .where('accountKey', 'is not', null)
    .execute();
  for (const key of accounts.map(({ accountKey }) => accountKey).sort()) await lockTradingAccount(tx, key);

  const orders = await tx.db
    .updateTable('orders')
    .set({ userId: null, idempotencyKey: null, requestHash: null })
    .where('userId', '=', userId)
    .returningAll()
    .execute();
  for (const order of orders.filter(isAwaitingPayment)) {
    await transition(tx, order, 'cancelled', { by: 'buyer' });
  }
  await anonymiseFinished(
    tx,
    orders.map((order) => order.id),
  );
}
