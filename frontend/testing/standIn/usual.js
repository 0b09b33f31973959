import { isAwaitingPayment } from '#rules/orderStatus';
import { byId, state } from './state';

const MOST_ITEMS = 24;

export function getUsual({ user }) {
  const newestFirst = state.orders
    .filter((order) => order.userId === user.id && order.status !== 'cancelled' && !isAwaitingPayment(order))
    .sort((a, b) => b.id - a.id);
  const items = new Map();
  for (const { variantId, orderedQty } of newestFirst.flatMap(({ lines }) => lines)) {
    if (!items.has(variantId)) items.set(variantId, { variantId, qty: orderedQty, orders: 0 });
    items.get(variantId).orders += 1;
  }
  const onSale = [...items.values()].filter(({ variantId }) => byId(state.variants, variantId).active);
  return { items: onSale.sort((a, b) => b.orders - a.orders).slice(0, MOST_ITEMS) };
}
