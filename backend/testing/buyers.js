import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { accountKey } from '#rules/credit';
import { verifyTradingAccount } from '../accounts/trading.js';
import { TEST_CARDS } from '../payments/testProcessor.js';

export const PASSWORD = 'a long test password';
export const ADDRESS = { line1: '7 Sample Street', suburb: 'Birkdale', city: 'Auckland', postcode: '0626' };

let serial = 0;

/**
 * Registers a buyer and gives an API client signed in as them, with `id` and `email`.
 * With `creditLimitCents` they are verified, on a new trading account unless they name one.
 */
export async function addBuyer({ api, store }, { creditLimitCents, ...fields } = {}) {
  serial += 1;
  const verified = creditLimitCents !== undefined;
  const { status, body } = await api.post('/auth/register', {
    name: 'Test Buyer',
    email: `buyer${serial}@example.com`,
    phone: '021 000 0000',
    password: PASSWORD,
    ...(verified && { tradingAccountNo: `T-${serial}` }),
    ...fields,
  });
  assert.equal(status, 201, JSON.stringify(body));

  const { email, tradingAccountNo } = body.user;
  const id = Number(body.user.id);
  if (verified) {
    await verifyTradingAccount(store, id, tradingAccountNo);
    await setAccount(store, tradingAccountNo, { creditLimitCents });
  }
  const client = api.as(body.token);
  const order = (request, key = randomUUID()) => client.post('/orders', request, { 'idempotency-key': key });
  return { ...client, id, email, tradingAccountNo, order };
}

export const setAccount = (store, number, changes) =>
  store.db.updateTable('tradingAccounts').set(changes).where('accountKey', '=', accountKey(number)).execute();

/** An order for `[variant, qty]` pairs: on account and by courier, unless it names a centre. */
export const orderRequest = (lines, { centre, ...fields } = {}) => ({
  lines: lines.map(([variant, qty]) => ({
    variantId: String(variant.id),
    qty,
    unitCents: variant.priceCents,
  })),
  paymentMethod: 'account',
  ...(centre
    ? { deliveryType: 'pickup', centreId: String(centre.id) }
    : { deliveryType: 'courier', address: ADDRESS }),
  ...fields,
});

export const cardForm = (fields) => ({
  cardName: 'Test Buyer',
  cardNumber: TEST_CARDS.pays,
  expiry: '12/99',
  cvc: '123',
  ...fields,
});

/** Posts the card form, as the card sheet does. */
export async function submitCard(serverUrl, session, fields) {
  const response = await fetch(serverUrl + session.url, {
    method: 'POST',
    body: new URLSearchParams(cardForm(fields)),
  });
  return { status: response.status, page: await response.text() };
}
