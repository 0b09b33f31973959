export const CREDIT_REFUSAL = 'This order exceeds your available account credit';

export const TRADING_STATUSES = ['none', 'pending', 'verified', 'rejected'];

/** Trading account numbers are compared without case, spaces or dashes. */
export const accountKey = (number) => (number ?? '').replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

export const availableCredit = (limitCents, owingCents) => Math.max(0, (limitCents ?? 0) - owingCents);

/** Exactly reaching the limit passes. An account with no limit set has none. */
export const withinCredit = (totalCents, limitCents, owingCents) =>
  totalCents + owingCents <= (limitCents ?? 0);

/** The status after a buyer saves `number`. Sending a rejected number again asks for another check. */
export function tradingStatusAfter({ tradingAccountNo, tradingStatus }, number) {
  if (!accountKey(number)) return 'none';
  const same = accountKey(number) === accountKey(tradingAccountNo);
  return same && tradingStatus !== 'rejected' ? tradingStatus : 'pending';
}

/** The ways this user can pay, the preferred one first. */
export function paymentMethodsFor(user, store) {
  return [user?.tradingStatus === 'verified' && 'account', store?.cardPayments && 'card'].filter(Boolean);
}

export const TRADING_TONES = { none: 'plain', pending: 'caution', verified: 'good', rejected: 'bad' };
