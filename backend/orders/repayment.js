import { addToBalance } from '../accounts/trading.js';
import { markRefundDue } from '../payments/charges.js';
import { oweCredit } from './credits.js';

/** Gives back some or all of a locked order's total, the way that it was paid. */
export async function repay(tx, order, amountCents) {
  if (amountCents === 0) return;
  if (order.settledAt !== null) await oweCredit(tx, order.id, amountCents);
  else if (order.accountKey) await addToBalance(tx, order.accountKey, -amountCents);
  else if (order.paymentStatus === 'paid') await markRefundDue(tx, order.id, amountCents);
}
