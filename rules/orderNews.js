// What a buyer has yet to hear about an order.
import { CLOSED_STATUSES, isAwaitingPayment } from './orderStatus.js';

/** A phone follows this many open orders, the newest. */
export const MOST_FOLLOWED = 50;

export const isOpen = (order) => !CLOSED_STATUSES.includes(order.status);

export const shortLinesOf = (order) => order.lines.filter((line) => line.qty < line.orderedQty);

/** How far an order's story has got. Paying or settling it changes its revision, but is not news. */
export const progressOf = (order) => ({
  steps: order.statusHistory.length,
  cuts: order.shortSupplies.length,
  declinedAt: order.cancelDeclinedAt,
});

export const JUST_PLACED = { steps: 1, cuts: 0, declinedAt: null };

/** The weightiest change since the buyer saw `seen`: 'cancelled', 'short', 'declined', 'step' or null. */
export function newsOf(order, seen) {
  const { steps, cuts, declinedAt } = progressOf(order);
  const moved = steps !== seen.steps;
  if (moved && order.status === 'cancelled') return 'cancelled';
  if (cuts > seen.cuts) return 'short';
  if (declinedAt && declinedAt !== seen.declinedAt) return 'declined';
  return moved ? 'step' : null;
}

/** Why an order may need its buyer, most pressing first. */
export const NEEDS = ['payment', 'cancelled', 'ready_for_pickup', 'short', 'declined', 'dispatched'];

/** News needs the buyer until it has been seen; paying, collecting and receiving need them until done. */
export function needOf(order, news) {
  const reasons = [isAwaitingPayment(order) && 'payment', news, isOpen(order) && order.status];
  return NEEDS.find((need) => reasons.includes(need));
}
