import { addToBalance } from '../accounts/trading.js';
import { oweRefund } from '../payments/refunds.js';
import { oweCredit } from './credits.js';

/** Gives back some or all of a locked order's total, the way that it was paid. */
export async function repay(tx, order, amountCents) {
  if (amountCents === 0) return;
  if (order.settledAt !== null) await oweCredit(tx, order.id, amountCents);
  else if (order.accountKey) await addToBalance(tx, order.accountKey, -amountCents);
  else if (order.paymentStatus === 'paid') await oweRefund(tx, order.id, amountCents);
}
