import { isAwaitingPayment } from '#rules/orderStatus';
import { lockUser } from '../accounts/users.js';
import { putBack, readCart } from '../cart/cart.js';
import { conflict } from '../core/errors.js';
import { lockOrder, updateOrder } from './rows.js';
import { transition } from './transition.js';
import { readOrder } from './views.js';

/**
 * Puts a cancelled order's lines back in the cart, cancelling it first if it is unpaid.
 * They go back once, however many phones ask and however often.
 */
export const returnToCart = (store, userId, orderId) =>
  store.transact(async (tx) => {
    await lockUser(tx, userId);
    const row = await lockOrder(tx, orderId, userId);
    if (isAwaitingPayment(row)) await transition(tx, row, 'cancelled', { by: 'buyer' });
    else if (row.status !== 'cancelled') {
      throw conflict('wrong_status', 'This order is going ahead, so it cannot go back to your cart.');
    }
    if (row.returnedToCartAt !== null) {
      return { order: await readOrder(tx, orderId), cart: await readCart(tx, userId), leftOut: [] };
    }
    await updateOrder(tx, orderId, { returnedToCartAt: tx.clock.now() });
    const order = await readOrder(tx, orderId);
    const lines = order.lines.map((line) => ({ ...line, qty: line.orderedQty }));
    return { order, ...(await putBack(tx, userId, { ...order, lines })) };
  });
