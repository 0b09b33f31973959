import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOST_FOLLOWED } from '#rules/orderNews';
import { PAYMENT_WINDOW_MS } from '#rules/orderStatus';
import { orderRequest } from '../testing/buyers.js';
import { addVariant } from '../testing/fixtures.js';
import { assertInvalid, openShop, TO_DELIVERED } from '../testing/shop.js';

const path = (orders) => `/orders/changes?known=${orders.map(({ id, revision }) => `${id}.${revision}`)}`;
const changesSince = async ({ buyer }, ...orders) => (await buyer.get(path(orders))).body.items;

test('a phone is sent the open orders that it lacks and the known ones that changed, and no others', async (t) => {
  const shop = await openShop(t);
  const hasOpenOrders = async () => (await shop.buyer.get('/me')).body.hasOpenOrders;
  await shop.move((await shop.place()).order, ...TO_DELIVERED);
  assert.deepEqual([await changesSince(shop), await hasOpenOrders()], [[], false]);

  const { order } = await shop.place();
  assert.deepEqual([await changesSince(shop), await hasOpenOrders()], [[order], true]);
  assert.deepEqual(await changesSince(shop, order), []);

  await shop.move(order, 'cancelled');
  const cancelled = await shop.reread(order);
  assert.deepEqual([await changesSince(shop, order), await hasOpenOrders()], [[cancelled], false]);
  assert.deepEqual(await changesSince(shop, cancelled), []);
});

test('an order whose time to pay has run out is a change', async (t) => {
  const shop = await openShop(t);
  const { order } = await shop.place(1, { paymentMethod: 'card' });
  shop.clock.advance(PAYMENT_WINDOW_MS);
  assert.equal((await changesSince(shop, order))[0].status, 'cancelled');
});

test('only the newest open orders are followed, and a longer or garbled list is refused', async (t) => {
  const shop = await openShop(t);
  const nut = await addVariant(shop.store, { warehouse: 100 });
  for (let n = 0; n <= MOST_FOLLOWED; n++) await shop.buyer.order(orderRequest([[nut, 1]]));
  const newest = await changesSince(shop);
  assert.deepEqual([newest.length, newest.at(-1).number], [MOST_FOLLOWED, 'W1000002']);
  assert.deepEqual(await changesSince(shop, ...newest), []);

  assertInvalid(await shop.buyer.get(path([...newest, newest[0]])), 'known');
  assertInvalid(await shop.buyer.get('/orders/changes?known=1.x'), 'known.0');
});
