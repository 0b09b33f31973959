import {
  hasOpenCancelRequest,
  isAwaitingPayment,
  LEAVING_STATUSES,
  nextStatuses,
  STATUS_LABELS,
  statusLabel,
} from '#rules/orderStatus';
import { conflict } from '../core/errors.js';
import { endHold } from '../stock/holds.js';
import { anonymiseFinished } from './anonymise.js';
import { repay } from './repayment.js';
import { eventsOf, insertEvent, linesOf, updateOrder } from './rows.js';
import { applySettledThrough } from './settlement.js';

function obstacleTo(order, status) {
  if (hasOpenCancelRequest(order))
    return 'The buyer has asked to cancel it, so accept or decline that first.';
  if (order.status === 'ready_for_pickup' && status === 'cancelled') return 'Unpack it first.';
  return `It is "${statusLabel(order)}".`;
}

export function requireStep(order, status) {
  if (!nextStatuses(order).includes(status)) {
    throw conflict(
      'wrong_status',
      `Order ${order.number} cannot be marked "${STATUS_LABELS[status] ?? status}" now. ${obstacleTo(order, status)}`,
    );
  }
}

/** The one place where a locked order changes status, with all that follows for stock and money. */
export async function transition(
  tx,
  order,
  status,
  { by, at = tx.clock.now(), note = null, carrier, trackingNumber },
) {
  requireStep(order, status);
  const cancelled = status === 'cancelled';
  const left = LEAVING_STATUSES.includes(status);

  await updateOrder(tx, order.id, {
    status,
    statusAt: at,
    ...(left && { fulfilledAt: at }),
    ...(status === 'dispatched' && { carrier, trackingNumber }),
    ...(isAwaitingPayment(order) && { paymentStatus: 'failed', paymentExpiresAt: null }),
  });
  const position = (await eventsOf(tx, [order.id])).length;
  await insertEvent(tx, { orderId: order.id, position, status, at, by, note });

  if (cancelled) await repay(tx, order, order.totalCents);
  if (left && order.accountKey && order.settledAt === null) {
    await applySettledThrough(tx, order.accountKey, order.id);
  }
  if (cancelled || left) await endHold(tx, order.locationId, await linesOf(tx, [order.id]), { left });
  if (order.userId === null) await anonymiseFinished(tx, [order.id]);
}
