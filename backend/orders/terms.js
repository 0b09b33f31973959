// Whether a buyer may pay the way that they asked to.
import { CREDIT_REFUSAL, withinCredit } from '#rules/credit';
import { lockTradingAccount, owingOn } from '../accounts/trading.js';
import { refused } from '../core/errors.js';
import { DAY } from '../core/time.js';

const MOST_EXPIRED_A_DAY = 3;

const phoneUs = ({ settings }) => (settings.storePhone ? `phone us on ${settings.storePhone}` : 'phone us');

/** Gives the buyer's trading account, locked. */
export async function requireAccountTerms(tx, user) {
  if (user.tradingStatus !== 'verified') {
    throw refused('account_not_verified', 'Your trading account has not been verified yet.');
  }
  return lockTradingAccount(tx, user.accountKey);
}

export function requireCredit(account, totalCents) {
  if (!withinCredit(totalCents, account.creditLimitCents, owingOn(account))) {
    throw refused('credit_exceeded', CREDIT_REFUSAL);
  }
}

export function requireProcessor(store) {
  if (!store.processor) {
    throw refused('card_unavailable', `We cannot take cards in the app. Please ${phoneUs(store)} to order.`);
  }
}

/** An unpaid card order holds stock, so a buyer gets one at a time and cannot keep letting them lapse. */
export async function requireCardTerms(tx, user) {
  requireProcessor(tx);
  const unpaid = await tx.db
    .selectFrom('orders')
    .select(['id', 'number', 'paymentExpiresAt'])
    .where('userId', '=', user.id)
    .where((eb) =>
      eb.or([eb('paymentExpiresAt', 'is not', null), eb('expiredAt', '>', tx.clock.now() - DAY)]),
    )
    .execute();

  const waiting = unpaid.find((order) => order.paymentExpiresAt !== null);
  if (waiting) {
    throw refused(
      'payment_pending',
      `Order ${waiting.number} is waiting for payment. Pay or cancel it first.`,
      {
        orderId: String(waiting.id),
      },
    );
  }
  if (unpaid.length >= MOST_EXPIRED_A_DAY) {
    throw refused(
      'too_many_expired',
      `Three of your orders went unpaid today. Please ${phoneUs(tx)} to order.`,
    );
  }
}
