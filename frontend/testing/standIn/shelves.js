// Only stock on hand is stored. What is held follows from the open orders.
import { HOLDING_STATUSES } from '#rules/orderStatus';
import { availableQty } from '#rules/stock';
import { WAREHOUSE } from './fixtures';
import { byId, state } from './state';

export const locationOf = (order) => (order.deliveryType === 'pickup' ? order.centreId : WAREHOUSE);

export function availableAt(variantId, location) {
  const held = state.orders
    .filter((order) => HOLDING_STATUSES.includes(order.status) && locationOf(order) === location)
    .flatMap((order) => order.lines.filter((line) => line.variantId === variantId))
    .reduce((sum, line) => sum + line.qty, 0);
  return availableQty(byId(state.variants, variantId)?.stock[location] ?? 0, held);
}

export function takeOffShelf(order) {
  for (const { variantId, qty } of order.lines) {
    const { stock } = byId(state.variants, variantId);
    stock[locationOf(order)] = availableQty(stock[locationOf(order)], qty);
  }
}
