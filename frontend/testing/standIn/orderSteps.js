// What becomes of an order once it has been placed.
import { suppliedTotals } from '#rules/money';
import {
  EXPIRY_REASON,
  isAwaitingPayment,
  LEAVING_STATUSES,
  nextStatuses,
  PAYMENT_WINDOW_MS,
} from '#rules/orderStatus';
import { trackingOf } from '#rules/tracking';
import { availableAt, locationOf, takeOffShelf } from './shelves';
import { byId, now, state, timestamp } from './state';

export function showOrder({ key, request, returned, ...order }) {
  const expiresAt = isAwaitingPayment(order) ? Date.parse(order.createdAt) + PAYMENT_WINDOW_MS : null;
  return {
    ...order,
    paymentExpiresAt: expiresAt && new Date(expiresAt).toISOString(),
    paymentSecondsLeft: expiresAt && Math.ceil((expiresAt - now()) / 1000),
  };
}

export const revise = (order, changes) =>
  void Object.assign(order, changes, { revision: order.revision + 1 });

export function moveOrder(order, status, { at = timestamp(), note = null, carrier, trackingNumber } = {}) {
  if (!nextStatuses(order).includes(status))
    throw new Error(`A ${order.status} order cannot become ${status}.`);
  if (LEAVING_STATUSES.includes(status)) takeOffShelf(order);
  if (status === 'dispatched') order.tracking = trackingOf(carrier, trackingNumber);
  if (status === 'cancelled') {
    order.cancelReason = note;
    if (order.paymentStatus === 'pending') order.paymentStatus = 'failed';
    if (order.paymentStatus === 'paid')
      Object.assign(order, { refundedAt: at, refundedCents: order.refundedCents + order.totalCents });
  }
  revise(order, { status, statusHistory: [...order.statusHistory, { status, at, note }] });
}

/** The shelf was found empty, so nothing more is available there. */
export function supplyFewer(order, { variantId, qty, note = null }) {
  const line = order.lines.find((each) => each.variantId === variantId);
  const fromQty = line.qty;
  line.qty = qty;
  byId(state.variants, variantId).stock[locationOf(order)] -= availableAt(variantId, locationOf(order));
  const totals = suppliedTotals(order, order.lines);
  const amountCents = order.totalCents - totals.totalCents;
  order.shortSupplies.push({
    variantId,
    fromQty,
    qty,
    amountCents,
    buyerAsked: false,
    note,
    at: timestamp(),
  });
  if (order.paymentStatus === 'paid') order.refundedCents += amountCents;
  revise(order, totals);
}

export function expireUnpaidOrders() {
  for (const order of state.orders.filter(isAwaitingPayment)) {
    const { paymentSecondsLeft, paymentExpiresAt: at } = showOrder(order);
    if (paymentSecondsLeft > 0) continue;
    moveOrder(order, 'cancelled', { at });
    revise(order, { expiredAt: at, cancelReason: EXPIRY_REASON });
  }
}
