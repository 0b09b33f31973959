// Whether a buyer may pay the way that they asked to.
import { sumBy } from 'es-toolkit';
import { CREDIT_REFUSAL, withinCredit } from '#rules/credit';
import { addToBalance, owingOn } from '../accounts/trading.js';
import { refused } from '../core/errors.js';
import { DAY, MINUTE } from '../core/time.js';

const MOST_UNPAID_HOLD_MS = 90 * MINUTE;

const phoneUs = ({ settings }) => (settings.storePhone ? `phone us on ${settings.storePhone}` : 'phone us');

function requireUnblocked(store, user) {
  if (user.blockedAt !== null) {
    throw refused('blocked', `We cannot take your orders in the app. Please ${phoneUs(store)}.`);
  }
}

export function requireVerified(user) {
  if (user.tradingStatus !== 'verified') {
    throw refused('account_not_verified', 'Your trading account has not been verified yet.');
  }
  return user;
}

/** Puts an order's total on the buyer's trading account, and gives the account as it then stands. */
export async function chargeAccount(tx, user, totalCents) {
  requireUnblocked(tx, user);
  return addToBalance(tx, requireVerified(user).accountKey, totalCents);
}

export function requireCredit(charged) {
  if (!withinCredit(0, charged.creditLimitCents, owingOn(charged))) {
    throw refused('credit_exceeded', CREDIT_REFUSAL);
  }
}

export function requireProcessor(store) {
  if (!store.processor) {
    throw refused('card_unavailable', `We cannot take cards in the app. Please ${phoneUs(store)} to order.`);
  }
}

/** The buyer's card order that is awaiting payment. There is at most one. */
export const unpaidOrderOf = (store, userId) =>
  store.db
    .selectFrom('orders')
    .select(['id', 'number'])
    .where('userId', '=', userId)
    .where('status', '=', 'placed')
    .where('paymentStatus', '=', 'pending')
    .executeTakeFirst();

/** For how much of the last 24 hours the buyer's card orders that ended unpaid held stock. */
async function unpaidHoldMs(store, userId) {
  const since = store.clock.now() - DAY;
  const orders = await store.db
    .selectFrom('orders')
    .select(['createdAt', 'statusAt'])
    .where('userId', '=', userId)
    .where('status', '=', 'cancelled')
    .where('paymentStatus', '=', 'failed')
    .where('statusAt', '>', since)
    .execute();
  return sumBy(orders, ({ createdAt, statusAt }) => statusAt - Math.max(createdAt, since));
}

/** An unpaid card order holds stock, so a buyer gets one at a time and cannot keep leaving them unpaid. */
export async function requireCardTerms(tx, user) {
  requireUnblocked(tx, user);
  requireProcessor(tx);
  const waiting = await unpaidOrderOf(tx, user.id);
  if (waiting) {
    const message = `Order ${waiting.number} is waiting for payment. Pay or cancel it first.`;
    throw refused('payment_pending', message, { orderId: String(waiting.id) });
  }
  if ((await unpaidHoldMs(tx, user.id)) >= MOST_UNPAID_HOLD_MS) {
    throw refused(
      'too_many_expired',
      `Several of your recent orders went unpaid. Please ${phoneUs(tx)} to order.`,
    );
  }
}
