import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../core/time.js';
import { TEST_CARDS } from '../../payments/testProcessor.js';
import { startServer } from '../../server/start.js';
import { cardForm, orderRequest, submitCard } from '../../testing/buyers.js';
import { assertRefused, openShop, rowsOf } from '../../testing/shop.js';
import { atOnce } from '../../testing/waiting.js';
import { reconcilePayments } from './reconcile.js';

const BY_CARD = { paymentMethod: 'card' };
const DECLINED = { cardNumber: TEST_CARDS.declined };

async function openCardSheet(t) {
  const shop = await openShop(t, { env: { LOG_LEVEL: 'silent' } });
  const { order, paymentSession } = await shop.place(3, BY_CARD);
  const { processor } = shop.store;
  return {
    ...shop,
    order,
    paymentSession,
    pay: (fields, session = paymentSession) => submitCard(shop.url, session, fields),
    retry: () => shop.buyer.post(`/orders/${order.id}/payment-session`),
    state: async () => shop.reread(order).then(({ status, paymentStatus }) => `${status}, ${paymentStatus}`),
    ledger: async () =>
      (await rowsOf(shop.store, 'testProcessorLedger')).map((entry) => entry.outcome).sort(),
    /** Stands between the shop and the processor for one call of a method. */
    intercept(method, around) {
      const real = processor[method];
      processor[method] = (...args) => {
        processor[method] = real;
        return around(() => real(...args));
      };
    },
  };
}

test('the test card pays, and the order is marked as a test', async (t) => {
  const { url, order, paymentSession, pay, state, reread, retry, move } = await openCardSheet(t);
  assert.equal(await state(), 'placed, pending');
  await assert.rejects(move(order, 'processing'), { code: 'wrong_status' });
  assert.match(await (await fetch(url + paymentSession.url)).text(), /This is a test/);

  assert.match((await pay({ cardNumber: '4242 4242 4242 4242', expiry: '1299' })).page, /Payment received/);
  assert.equal(await state(), 'placed, paid');
  const { testPayment, paymentSecondsLeft } = await reread(order);
  assert.deepEqual([testPayment, paymentSecondsLeft], [true, null]);
  assertRefused(await retry(), 409, 'wrong_status');
});

test("the form has the supplier's name and our font, and takes a four-digit year", async (t) => {
  const { url, paymentSession, pay } = await openCardSheet(t);
  const page = await (await fetch(url + paymentSession.url)).text();
  assert.match(page, /Test Supplies/);
  const font = await fetch(url + page.match(/url\('(.+?)'\)/)[1]);
  assert.equal((await font.text()).slice(0, 4), 'wOF2');
  assert.match((await pay({ expiry: '08/2029' })).page, /Payment received/);
});

test('a declined or real card leaves the order pending, and Retry can pay it', async (t) => {
  const { order, pay, state, reread, retry } = await openCardSheet(t);
  assert.match((await pay(DECLINED)).page, /was declined/);
  await pay({ cardNumber: '5555555555554444' });
  assert.equal(await state(), 'placed, pending');
  assert.equal((await reread(order)).declinedAttempts, 2);
  await pay({}, (await retry()).body);
  assert.equal(await state(), 'placed, paid');
});

test('a bad card form says what is wrong, keeps what was typed as text, and reaches no processor', async (t) => {
  const { url, pay, ledger } = await openCardSheet(t);
  for (const [fields, message] of [
    [{ cardNumber: '4242' }, /long number/],
    [{ expiry: '13/30' }, /like 08\/29/],
    [{ expiry: '02/27' }, /has expired/],
    [{ expiry: '02/2027' }, /has expired/],
    [{ cvc: '' }, /security code/],
  ]) {
    const { status, page } = await pay({ cardName: '"><b>', ...fields });
    assert.equal(status, 422);
    assert.match(page, message);
    for (const [name, value] of Object.entries(cardForm({ cardName: '&quot;&gt;&lt;b&gt;', ...fields }))) {
      assert.ok(page.includes(`name="${name}" value="${value}"`), name);
    }
  }
  assert.equal((await submitCard(url, { url: '/pay/guess' })).status, 404);
  assert.deepEqual(await ledger(), []);
});

test('an order is charged once, whatever is double-tapped or open in two sheets', async (t) => {
  const { paymentSession, pay, retry, ledger } = await openCardSheet(t);
  const sheets = [paymentSession, (await retry()).body];
  for (const { page } of await atOnce(8, (at) => pay({}, sheets[at % 2])))
    assert.match(page, /Payment received/);
  assert.deepEqual(await ledger(), ['paid']);
});

test('it expires 30 minutes after creation, Retry or not, and then charges nothing', async (t) => {
  const { clock, order, pay, retry, state, reread, available, ledger } = await openCardSheet(t);
  clock.advance(30 * MINUTE - 1000);
  const lateSheet = (await retry()).body;
  assert.equal((await reread(order)).paymentSecondsLeft, 1);
  clock.advance(1000);

  assert.match((await pay({}, lateSheet)).page, /not paid within 30 minutes/);
  assert.equal(await state(), 'cancelled, failed');
  assert.deepEqual(await available(), [10, 10]);
  assert.deepEqual(await ledger(), []);
  assertRefused(await retry(), 409, 'wrong_status');
});

test('it expires on time even if the server was down', async (t) => {
  const { store, clock, order, close } = await openCardSheet(t);
  await close();
  clock.advance(DAY);
  const restarted = await startServer(store.settings, { clock });
  try {
    assert.ok((await rowsOf(restarted.store, 'stock')).every((row) => row.held === 0));
    const cancelled = (await rowsOf(restarted.store, 'orderEvents')).find(
      (event) => event.status === 'cancelled',
    );
    assert.equal(cancelled.at, Date.parse(order.createdAt) + 30 * MINUTE);
  } finally {
    await restarted.close();
  }
});

test('a buyer has one pending order at a time, and must phone after three expire in a day', async (t) => {
  const { clock, buyer, item, order, place } = await openCardSheet(t);
  const another = () => buyer.order(orderRequest([[item, 1]], BY_CARD));
  const second = await another();
  assertRefused(second, 422, 'payment_pending');
  assert.equal(second.body.orderId, order.id);

  for (let expired = 1; expired < 3; expired++) {
    clock.advance(30 * MINUTE);
    assert.deepEqual((await atOnce(3, another)).map(({ status }) => status).sort(), [201, 422, 422]);
  }
  clock.advance(30 * MINUTE);
  const fourth = await another();
  assertRefused(fourth, 422, 'too_many_expired');
  assert.match(fourth.body.message, /0800 000 000/);
  clock.advance(DAY);
  await place(1, BY_CARD);
});

test('cancelled and expired orders may hold stock unpaid for 90 minutes in any 24 hours', async (t) => {
  const { clock, buyer, item, order: first, place } = await openCardSheet(t);
  const start = clock.now();
  const another = async () => (await place(1, BY_CARD)).order;
  const assertMustPhone = async () =>
    assertRefused(await buyer.order(orderRequest([[item, 1]], BY_CARD)), 422, 'too_many_expired');
  async function cancelAfter(order, minutes) {
    clock.advance(minutes * MINUTE);
    assert.equal((await buyer.post(`/orders/${order.id}/cancel-request`)).status, 200);
  }

  await cancelAfter(first, 29);
  for (const minutes of [29, 29, 0, 1, 1]) await cancelAfter(await another(), minutes);
  const last = await another();
  assert.equal(last.paymentSecondsLeft, 30 * 60);
  clock.advance(30 * MINUTE);
  await assertMustPhone();
  await place(1);

  // Of the 119 minutes, the first 29 have now dropped out of the 24 hours.
  clock.advance(start + DAY + 29 * MINUTE - clock.now());
  await assertMustPhone();
  clock.advance(1);
  await another();
});

test('a pending order cancels at once, and a replayed checkout gets a working sheet', async (t) => {
  const { buyer, item, order, pay, state, available, ledger } = await openCardSheet(t);
  await buyer.post(`/orders/${order.id}/cancel-request`);
  await pay();
  assert.equal(await state(), 'cancelled, failed');
  assert.deepEqual([await available(), await ledger()], [[10, 10], []]);

  const send = () => buyer.order(orderRequest([[item, 1]], BY_CARD), 'lost reply');
  await send();
  assert.match((await pay({}, (await send()).body.paymentSession)).page, /Payment received/);
  assert.equal((await send()).body.paymentSession, undefined);
});

test('money that arrives after expiry is refunded', async (t) => {
  const { store, clock, order, pay, intercept, state, reread, ledger } = await openCardSheet(t);
  delete store.processor.close;
  intercept('simulate', (charge) => (clock.advance(31 * MINUTE), charge()));
  assert.match((await pay()).page, /goes back to your card/);
  assert.equal(await state(), 'cancelled, failed');
  assert.ok((await reread(order)).refundedAt);
  assert.deepEqual(await ledger(), ['refunded']);
});

test('cancelling a paid order refunds it, later if the processor is down', async (t) => {
  const { store, order, pay, move, intercept, reread, ledger } = await openCardSheet(t);
  await pay();
  intercept('refund', () => Promise.reject(new Error('The processor is down')));
  await move(order, 'cancelled');
  assert.equal((await reread(order)).refundedAt, null);
  await reconcilePayments(store);
  assert.ok((await reread(order)).refundedAt);
  assert.deepEqual(await ledger(), ['refunded']);
});

test('a charge whose reply is lost is found by asking the processor', async (t) => {
  const { pay, intercept, state, ledger } = await openCardSheet(t);
  intercept('simulate', (charge) => charge().then(() => Promise.reject(new Error('Timed out'))));
  assert.match((await pay()).page, /Payment received/);
  assert.equal(await state(), 'placed, paid');
  assert.deepEqual(await ledger(), ['paid']);
});

test('a charge that never reached the processor is tried again under the same reference', async (t) => {
  const { store, pay, intercept, state } = await openCardSheet(t);
  intercept('simulate', () => Promise.reject(new Error('No route')));
  assert.match((await pay()).page, /could not confirm/);
  await pay();
  assert.equal(await state(), 'placed, paid');
  assert.equal((await rowsOf(store, 'charges')).length, 1);
});

test('with no processor set, no card is offered or taken', async (t) => {
  const { api, buyer, item } = await openShop(t, { env: { CARD_PROCESSOR: '' } });
  assert.equal((await api.get('/store')).body.cardPayments, false);
  assertRefused(await buyer.order(orderRequest([[item, 1]], BY_CARD)), 422, 'card_unavailable');
});
