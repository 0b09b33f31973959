import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paymentLabel } from '#rules/orderStatus';
import { addBuyer, orderRequest, PASSWORD, submitCard } from '../testing/buyers.js';
import { startReleasedServer } from '../testing/released.js';
import { assertRefused, openShop, rowsOf } from '../testing/shop.js';
import { reconcilePayments } from './card/reconcile.js';

const withdraw = (buyer, key) => buyer.post('/orders/withdraw', undefined, { 'idempotency-key': key });

test('a withdrawn key can never make an order, but only for the buyer who withdrew it', async (t) => {
  const shop = await openShop(t);
  const request = orderRequest([[shop.item, 1]]);
  assert.deepEqual((await withdraw(shop.buyer, 'unanswered')).body, { order: null });
  assertRefused(await shop.buyer.order(request, 'unanswered'), 422, 'key_reused');

  const other = await addBuyer(shop, { creditLimitCents: 100_000 });
  const { order } = (await other.order(request, 'unanswered')).body;
  assert.deepEqual((await withdraw(other, 'unanswered')).body, { order });
  assert.deepEqual((await withdraw(shop.buyer, 'unanswered')).body, { order: null });
});

test('an order and its withdrawal that arrive together agree on what happened', async (t) => {
  const { buyer, item } = await openShop(t);
  for (let round = 0; round < 8; round++) {
    const key = `racing key ${round}`;
    const [placed, withdrawn] = await Promise.all([
      buyer.order(orderRequest([[item, 1]]), key),
      withdraw(buyer, key),
    ]);
    assert.equal(withdrawn.body.order?.id ?? 'key_reused', placed.body.order?.id ?? placed.body.code);
  }
});

test('an order has the profile’s company unless it gives a contact, and loses it with the account', async (t) => {
  const shop = await openShop(t);
  const buyer = await addBuyer(shop, { creditLimitCents: 100_000, company: 'Tōtara Builders' });
  const contact = { name: 'Site Office', phone: '021 000 0001', email: 'site@example.com' };
  const companies = [];
  for (const fields of [{}, { contact }, { contact: { ...contact, company: 'Subbie Ltd' } }]) {
    const { order } = await shop.place(1, fields, buyer);
    companies.push(order.contact.company);
    await shop.move(order, 'cancelled');
  }
  assert.deepEqual(companies, ['Tōtara Builders', null, 'Subbie Ltd']);

  await withdraw(buyer, 'unanswered');
  await buyer.delete('/me', { password: PASSWORD });
  assert.doesNotMatch(JSON.stringify(await rowsOf(shop.store, 'orders')), /Builders|Subbie/);
  assert.deepEqual(await rowsOf(shop.store, 'withdrawnKeys'), []);
});

test('an order never reads "Not charged" while a charge is unresolved or a refund is owed', async (t) => {
  const { store, url, buyer, place, reread } = await openShop(t, { env: { LOG_LEVEL: 'silent' } });
  const { order, paymentSession } = await place(1, { paymentMethod: 'card' });
  const real = { ...store.processor };
  const down = () => Promise.reject(new Error('The processor is down'));
  async function labelOnceBack(method) {
    Object.assign(store.processor, method);
    await reconcilePayments(store);
    return paymentLabel(await reread(order));
  }
  Object.assign(store.processor, {
    outcome: down,
    refund: down,
  });
  await submitCard(url, paymentSession);
  await buyer.post(`/orders/${order.id}/cancel-request`);

  assert.equal(await labelOnceBack({}), 'Confirming payment');
  assert.equal(await labelOnceBack({ outcome: real.outcome }), 'Refund on its way');
  assert.equal(await labelOnceBack({ refund: real.refund }), 'Refunded');
});

test('a released store’s cart and orders carry on', async (t) => {
  const { api } = await startReleasedServer(t);
  const { token } = (await api.post('/auth/login', { email: 'trade@example.com', password: PASSWORD })).body;
  const buyer = api.as(token);
  const { body: cart } = await buyer.get('/cart');
  assert.ok(cart.lines.length > 0);
  assert.deepEqual((await buyer.put('/cart', { ...cart, writerId: 'phone' })).body, {
    ...cart,
    revision: cart.revision + 1,
  });
  assert.equal((await buyer.get('/orders')).body.items[0].contact.company, null);
  assert.deepEqual((await withdraw(buyer, 'unanswered')).body, { order: null });
});
