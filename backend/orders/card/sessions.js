import { isAwaitingPayment } from '#rules/orderStatus';
import { conflict, notFound } from '../../core/errors.js';
import { digest, newToken } from '../../core/secrets.js';
import { DAY } from '../../core/time.js';
import { expireUnpaidOrders } from '../expiry.js';
import { findOrder } from '../rows.js';
import { requireProcessor } from '../terms.js';

/** The address of a card page for one order. Knowing it is the only permission that the page needs. */
export async function openPaymentSession(store, orderId) {
  const token = newToken();
  await store.db
    .insertInto('paymentSessions')
    .values({ tokenHash: digest(token), orderId, createdAt: store.clock.now() })
    .execute();
  return { url: `/pay/${token}` };
}

/** A new card page for Retry. It gives no more time to pay. */
export async function reopenPayment(store, userId, orderId) {
  await expireUnpaidOrders(store);
  const order = await findOrder(store, orderId, userId);
  if (!isAwaitingPayment(order)) throw conflict('wrong_status', 'This order is not waiting for payment.');
  requireProcessor(store);
  return openPaymentSession(store, orderId);
}

/** A session's `tokenHash`, and its `order` as it stands. */
export async function findSession(store, token) {
  await expireUnpaidOrders(store);
  const session = await store.db
    .selectFrom('paymentSessions')
    .select(['tokenHash', 'orderId'])
    .where('tokenHash', '=', digest(token))
    .executeTakeFirst();
  if (!session) throw notFound('payment page');
  return { tokenHash: session.tokenHash, order: await findOrder(store, session.orderId) };
}

export const forgetOldPaymentSessions = (store) =>
  store.db
    .deleteFrom('paymentSessions')
    .where('createdAt', '<', store.clock.now() - DAY)
    .execute();
