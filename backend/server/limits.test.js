import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_CARDS } from '../payments/testProcessor.js';
import { addBuyer, PASSWORD, submitCard } from '../testing/buyers.js';
import { startTestServer } from '../testing/server.js';
import { assertRefused, openShop } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';

const LIMITED = { env: { RATE_LIMITS: 'on' } };

const countLimited = async (count, call) =>
  (await atOnce(count, call)).filter(({ status }) => status === 429).length;
const logIn = (api, email, password, headers) => api.post('/auth/login', { email, password }, headers);

test("one person's wrong passwords do not lock out the crew that shares their address", async (t) => {
  const server = await startTestServer(t, LIMITED);
  const [forgetful, ...crew] = await atOnce(40, () => addBuyer(server));
  assert.equal(await countLimited(12, () => logIn(server.api, forgetful.email, 'wrong')), 2);

  const locked = await logIn(server.api, forgetful.email.toUpperCase(), PASSWORD);
  assertRefused(locked, 429, 'rate_limited');
  assert.ok(locked.headers.get('retry-after') > 0);
  for (let round = 0; round < 3; round++) {
    for (const { status } of await atOnce(39, (at) => logIn(server.api, crew[at].email, PASSWORD)))
      assert.equal(status, 200);
  }
});

test('a forwarded address is believed only from the trusted proxy, and only its last entry', async (t) => {
  const guesses = async (TRUST_PROXY, forwardedFor) => {
    const { api } = await startTestServer(t, { env: { ...LIMITED.env, TRUST_PROXY } });
    return countLimited(12, (at) =>
      logIn(api, 'a@example.com', 'wrong', { 'x-forwarded-for': forwardedFor(at) }),
    );
  };
  assert.equal(await guesses('off', (at) => `192.0.2.${at}`), 2);
  assert.equal(await guesses('', (at) => `192.0.2.${at}`), 0);
  assert.equal(await guesses('10.0.0.0/8', (at) => `192.0.2.${at}`), 2);
  assert.equal(await guesses('127.0.0.1', (at) => `192.0.2.${at}`), 0);
  assert.equal(await guesses('on', (at) => `192.0.2.${at}, 198.51.100.1`), 2);
});

test('registration, reset codes, password checks, enquiries and card attempts are limited', async (t) => {
  const shop = await openShop(t, LIMITED);
  const { api, buyer } = shop;
  const { paymentSession } = await shop.place(1, { paymentMethod: 'card' });
  const person = (at) => ({
    name: 'Crew',
    email: `crew${at}@example.com`,
    phone: '021 000 0000',
    password: PASSWORD,
  });

  for (const [allowed, call] of [
    // The shop's own buyer was the first of 60.
    [59, (at) => api.post('/auth/register', person(at))],
    [
      30,
      (at) => api.post('/auth/reset', { email: person(at).email, code: '12345678', newPassword: PASSWORD }),
    ],
    [10, () => buyer.delete('/me', { password: 'wrong' })],
    [10, () => buyer.post('/enquiries', { topic: 'other', message: 'Is anybody there?' })],
    [10, () => submitCard(shop.url, paymentSession, { cardNumber: TEST_CARDS.declined })],
  ]) {
    assert.equal(await countLimited(allowed + 2, call), 2, String(call));
  }
});

test('a JSON body over 100 kB is refused', async (t) => {
  const { api } = await startTestServer(t);
  assertRefused(await logIn(api, 'a@example.com', 'x'.repeat(103_000)), 413, 'too_large');
});
