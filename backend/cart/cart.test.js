import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../core/time.js';
import { addBuyer, orderRequest } from '../testing/buyers.js';
import { assertRefused, openShop, rowsOf } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';

async function shopWithCart(t, qty) {
  const shop = await openShop(t);
  const cartOf = (wanted, revision, writerId) => ({
    lines: [{ variantId: String(shop.item.id), qty: wanted }],
    deliveryType: 'courier',
    revision,
    writerId,
  });
  const save = (...details) => shop.buyer.put('/cart', cartOf(...details));
  await save(qty, 0);
  return { ...shop, save, inCart: async () => (await shop.buyer.get('/cart')).body.lines[0]?.qty ?? 0 };
}

test('12 in the cart and 8 ordered leaves 4', async (t) => {
  const { place, inCart } = await shopWithCart(t, 12);
  await place(8, { cartRevision: 1 });
  assert.equal(await inCart(), 4);
});

test('an order from an old revision of the cart is refused with the present one', async (t) => {
  const { store, buyer, item, save, available } = await shopWithCart(t, 2);
  const { body: current } = await save(9, 1);
  const reply = await buyer.order(orderRequest([[item, 2]], { cartRevision: 1 }));
  assertRefused(reply, 409, 'stale');
  assert.deepEqual(reply.body.current, current);
  assert.deepEqual([await rowsOf(store, 'orders'), await available()], [[], [10, 10]]);
});

test('phones that order one cart at once make one order, and its key still finds it', async (t) => {
  const { buyer, item, inCart } = await shopWithCart(t, 2);
  const send = (phone) => buyer.order(orderRequest([[item, 2]], { cartRevision: 1 }), `from phone ${phone}`);
  const outcomes = async () => (await atOnce(4, send)).map(({ body }) => body.order?.number ?? body.code);
  const first = await outcomes();
  assert.deepEqual(first.toSorted(), ['W1000001', 'stale', 'stale', 'stale']);
  assert.deepEqual(await outcomes(), first);
  assert.equal(await inCart(), 0);
});

test('a phone that sends its save again learns that it was made, and changes nothing', async (t) => {
  const { save, place, inCart } = await shopWithCart(t, 1);
  await save(2, 1, 'first');
  await save(8, 2, 'second');
  await place(1);
  const again = await save(2, 1, 'first');
  assert.deepEqual([again.status, again.body.revision, await inCart()], [200, 2, 7]);
  assertRefused(await save(2, 1, 'third'), 409, 'stale');
  assertRefused(await save(3, 1, 'first'), 409, 'stale');
});

test('an unpaid or expired order goes back to the cart once', async (t) => {
  const { clock, buyer, place, inCart, available } = await shopWithCart(t, 5);
  for (const waited of [0, HOUR]) {
    const { order } = await place(3, { paymentMethod: 'card' });
    clock.advance(waited);
    const replies = await atOnce(3, () => buyer.post(`/orders/${order.id}/return-to-cart`));
    for (const { body } of replies)
      assert.deepEqual([body.order.status, body.cart.lines[0].qty], ['cancelled', 5]);
    assert.deepEqual([await inCart(), await available()], [5, [10, 10]]);
  }
});

test('an order that is going ahead, or is another buyer’s, does not go back', async (t) => {
  const shop = await shopWithCart(t, 5);
  const path = `/orders/${(await shop.place(3)).order.id}/return-to-cart`;
  assertRefused(await shop.buyer.post(path), 409, 'wrong_status');
  assertRefused(await (await addBuyer(shop)).post(path), 404, 'not_found');
  assert.equal(await shop.inCart(), 2);
});
