import { TRADING_TONES } from '#rules/credit';

const BY_STATUS = {
  none: {
    short: 'No trading account',
    next: 'If your business has an account with us, add its number to order on account.',
  },
  pending: {
    short: 'Account being checked',
    next: 'We will phone the account’s contact to confirm that you can use it. You can order on account once that is done.',
  },
  verified: {
    short: 'Account verified',
    next: 'You can order on account. Everyone on this account shares its credit.',
  },
  rejected: {
    short: 'Account not confirmed',
    next: 'We couldn’t confirm that you can use this account. Check the number against an invoice, then send it again.',
  },
};

const NO_LIMIT = 'This account has no credit limit yet, so it can’t take orders. Phone us to have one set.';
const NO_CREDIT = 'This account’s credit is all in use. It can take orders again once some is paid off.';

/** A buyer's trading status in plain words, with what happens next. */
export function tradingWords({ tradingStatus, creditLimit, availableCreditCents }) {
  const words = { ...BY_STATUS[tradingStatus], tone: TRADING_TONES[tradingStatus] };
  if (tradingStatus !== 'verified' || availableCreditCents > 0) return words;
  return { ...words, tone: 'caution', next: creditLimit ? NO_CREDIT : NO_LIMIT };
}
