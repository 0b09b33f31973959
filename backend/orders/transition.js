import {
  isAwaitingPayment,
  LEAVING_STATUSES,
  nextStatuses,
  statusLabel,
  STATUS_LABELS,
} from '#rules/orderStatus';
import { addToBalance } from '../accounts/trading.js';
import { conflict } from '../core/errors.js';
import { markRefundDue } from '../payments/charges.js';
import { endHold } from '../stock/holds.js';
import { anonymiseFinished } from './anonymise.js';
import { oweCredit } from './credits.js';
import { insertEvent, linesOf, updateOrder } from './rows.js';
import { applySettledThrough } from './settlement.js';

/** The one place where a locked order changes status, with all that follows for stock and money. */
export async function transition(tx, order, status, { by, at = tx.clock.now() }) {
  if (!nextStatuses(order).includes(status)) {
    throw conflict(
      'wrong_status',
      `Order ${order.number} cannot be marked "${STATUS_LABELS[status] ?? status}" now. It is "${statusLabel(order)}".`,
    );
  }
  const cancelled = status === 'cancelled';
  const left = LEAVING_STATUSES.includes(status);

  await updateOrder(tx, order.id, {
    status,
    statusAt: at,
    ...(left && { fulfilledAt: at }),
    ...(isAwaitingPayment(order) && { paymentStatus: 'failed', paymentExpiresAt: null }),
  });
  await insertEvent(tx, { orderId: order.id, status, at, by });

  if (order.accountKey && order.settledAt === null) {
    if (cancelled) await addToBalance(tx, order.accountKey, -order.totalCents);
    if (left) await applySettledThrough(tx, order.accountKey, order.id);
  }
  if (cancelled && order.settledAt !== null) await oweCredit(tx, order.id, order.totalCents);
  if (cancelled && order.paymentStatus === 'paid') await markRefundDue(tx, order.id);
  if (cancelled || left) await endHold(tx, order.locationId, await linesOf(tx, [order.id]), { left });
  if (order.userId === null) await anonymiseFinished(tx, [order.id]);
}
