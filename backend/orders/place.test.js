import assert from 'node:assert/strict';
import { test } from 'node:test';
import { centresChanged } from '../centres/changes.js';
import { HOUR } from '../core/time.js';
import { recordCounts } from '../stock/counts.js';
import { addBuyer, ADDRESS, orderRequest } from '../testing/buyers.js';
import { addProduct, addVariant } from '../testing/fixtures.js';
import { assertInvalid, assertRefused, openShop, rowsOf, TO_COLLECTED } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';

const totalsOf = ({ body: { order } }) => [
  order.subtotalCents,
  order.freightCents,
  order.gstCents,
  order.totalCents,
];

test('GST is worked out once on the whole order, and freight is waived from $200', async (t) => {
  const { store, centre, buyer } = await openShop(t);
  const priced = (priceCents) =>
    addVariant(store, { priceCents, warehouse: 99, centres: { [centre.id]: 99 } });
  const totals = async (lines, fields) => totalsOf(await buyer.order(orderRequest(lines, fields)));

  assert.deepEqual(await totals([[await priced(1290), 3]], { centre }), [3870, 0, 581, 4451]);
  const dimes = await atOnce(3, async () => [await priced(10), 1]);
  assert.deepEqual(await totals(dimes, { centre }), [30, 0, 5, 35]);
  assert.deepEqual(await totals([[await priced(1000), 19]]), [19000, 1200, 3030, 23230]);
  assert.deepEqual(await totals([[await priced(1000), 20]]), [20000, 0, 3000, 23000]);
});

test('an order holds stock at its own location, a pending card order too, and a cart holds none', async (t) => {
  const { buyer, item, centre, place, available } = await openShop(t);
  await buyer.put('/cart', {
    lines: [{ variantId: String(item.id), qty: 9 }],
    deliveryType: 'courier',
    revision: 0,
  });
  assert.deepEqual(await available(), [10, 10]);
  await place(3);
  await place(4, { centre, paymentMethod: 'card' });
  assert.deepEqual(await available(), [7, 6]);
});

test('a stock count cannot sell held or departed goods again, and nothing goes below zero', async (t) => {
  const { store, clock, item, centre, place, move, available, levels } = await openShop(t);
  const count = (locationId, qty, at) =>
    recordCounts(store, [{ variantId: item.id, productId: item.productId, locationId, qty }], at);

  const { order: held } = await place(3);
  await count(0, 10);
  assert.deepEqual(await available(), [7, 10]);
  await count(0, 1);
  assert.deepEqual(await available(), [0, 10]);
  await move(held, 'processing', 'dispatched');
  assert.deepEqual(await levels(), { onHand: 0, held: 0 });

  const countedAt = clock.now();
  clock.advance(HOUR);
  await move((await place(3, { centre })).order, ...TO_COLLECTED);
  clock.advance(HOUR);
  await count(centre.id, 10, countedAt);
  assert.deepEqual(await levels(centre.id), { onHand: 7, held: 0 });
});

test('two lines for one variant are added together before the check', async (t) => {
  const { buyer, item } = await openShop(t);
  const twice = (first, second) => buyer.order(orderRequest([first, second]));
  assert.equal((await twice([item, 6], [item, 5])).body.changedLines[0].reason, 'stock');
  assert.equal(
    (await twice([item, 1], [{ ...item, priceCents: 1 }, 1])).body.changedLines[0].reason,
    'price',
  );
  const { lines } = (await twice([item, 6], [item, 4])).body.order;
  assert.deepEqual(
    lines.map((line) => line.qty),
    [10],
  );
});

test('a changed price, an inactive line or a shortfall is a 409 that creates nothing', async (t) => {
  const { store, buyer, item, available } = await openShop(t);
  const dearer = await addVariant(store, { priceCents: 1100, warehouse: 5 });
  const short = await addVariant(store, { warehouse: 2 });
  const withdrawn = await addVariant(store, { active: 0, warehouse: 5 });
  const [ofWithdrawn] = (await addProduct(store, { active: 0, variants: [{ warehouse: 5 }] })).variants;
  const sent = [
    item,
    { ...dearer, priceCents: 1000 },
    short,
    withdrawn,
    ofWithdrawn,
    { id: 'gone', priceCents: 7 },
  ];

  const reply = await buyer.order(orderRequest(sent.map((variant) => [variant, 3])));
  assertRefused(reply, 409, 'lines_changed');
  assert.deepEqual(reply.body.changedLines.map(Object.values), [
    [String(dearer.id), 'price', 1100, 5],
    [String(short.id), 'stock', 1000, 2],
    [String(withdrawn.id), 'inactive', 1000, 5],
    [String(ofWithdrawn.id), 'inactive', 1000, 5],
    ['gone', 'inactive', 7, 0],
  ]);
  assertRefused(await buyer.order(orderRequest([[sent.at(-1), 1]])), 409, 'lines_changed');
  assert.deepEqual(await rowsOf(store, 'orders'), []);
  assert.deepEqual(await available(), [10, 10]);
  assert.equal((await rowsOf(store, 'tradingAccounts'))[0].openOrderCents, 0);
});

test('50 buyers racing for 10 units get exactly 10', async (t) => {
  const shop = await openShop(t);
  const buyers = await atOnce(50, () => addBuyer(shop));
  const replies = await Promise.all(
    buyers.map((buyer) => buyer.order(orderRequest([[shop.item, 1]], { paymentMethod: 'card' }))),
  );
  assert.equal(replies.filter(({ status }) => status === 201).length, 10);
  assert.equal(replies.filter(({ status }) => status === 409).length, 40);
  assert.deepEqual(await shop.levels(), { onHand: 10, held: 10 });
});

test('an idempotency key makes one order, is used up only by one, and belongs to its user', async (t) => {
  const shop = await openShop(t);
  const { buyer, item } = shop;
  assertRefused(await buyer.order(orderRequest([[item, 11]]), 'key'), 409, 'lines_changed');

  const replies = await atOnce(6, () => buyer.order(orderRequest([[item, 2]]), 'key'));
  for (const reply of replies) assert.deepEqual([reply.status, reply.body], [201, replies[0].body]);
  assertRefused(await buyer.order(orderRequest([[item, 3]]), 'key'), 422, 'key_reused');

  const other = await addBuyer(shop, { creditLimitCents: 100_000 });
  assert.notEqual(
    (await other.order(orderRequest([[item, 8]]), 'key')).body.order.id,
    replies[0].body.order.id,
  );
  // The stock has all gone by now, and the replay still answers with the order.
  assert.deepEqual((await buyer.order(orderRequest([[item, 2]]), 'key')).body, replies[0].body);
  assert.deepEqual(await shop.levels(), { onHand: 10, held: 10 });
});

test('later edits never alter an order', async (t) => {
  const { store, buyer, centre, place, reread } = await openShop(t);
  const { order } = await place(1, { centre, address: ADDRESS, reference: ' Job 12 ' });
  assert.deepEqual(order.contact, {
    name: 'Test Buyer',
    phone: '0210000000',
    email: buyer.email,
    company: null,
  });
  assert.deepEqual([order.centre.name, order.address, order.reference], ['Hornby', null, 'Job 12']);

  await buyer.put('/me', { name: 'Renamed', phone: '09 379 1234' });
  await store.db.updateTable('centres').set({ name: 'Moved' }).execute();
  await centresChanged(store);
  await store.db.updateTable('products').set({ name: 'Renamed' }).execute();
  await store.db.updateTable('variants').set({ priceCents: 5 }).execute();
  assert.deepEqual(await reread(order), order);
});

test('an address typed at checkout is used once and not saved', async (t) => {
  const { buyer, place } = await openShop(t);
  assert.deepEqual((await place()).order.address, { ...ADDRESS, line2: null });
  assert.deepEqual((await buyer.get('/me')).body.addresses, []);
});

test('ordered lines leave the cart, and a second phone cannot bring them back', async (t) => {
  const { buyer, item, place } = await openShop(t);
  const lines = [String(item.id), '999'].map((variantId) => ({ variantId, qty: 1 }));
  const { body: saved } = await buyer.put('/cart', { lines, deliveryType: 'courier', revision: 0 });
  await place();

  const reply = await buyer.put('/cart', saved);
  assertRefused(reply, 409, 'stale');
  assert.deepEqual(reply.body.current, { ...saved, lines: saved.lines.slice(1), revision: 2 });
  assert.deepEqual((await buyer.get('/cart')).body, reply.body.current);
  const racing = await atOnce(4, () => buyer.put('/cart', reply.body.current));
  assert.deepEqual(racing.map(({ status }) => status).sort(), [200, 409, 409, 409]);
});

test('bad input is refused by field and stores nothing', async (t) => {
  const { store, buyer, item } = await openShop(t);
  const good = orderRequest([[item, 1]]);
  for (const qty of [0, -1, 1.5, 10_000, '1', null])
    assertInvalid(await buyer.order(orderRequest([[item, qty]])), 'lines.0.qty');
  for (const [field, change] of [
    ['lines', { lines: [] }],
    ['lines', { lines: Array(101).fill(good.lines[0]) }],
    ['address', { address: null }],
    ['address.postcode', { address: { ...ADDRESS, postcode: '60A' } }],
    ['centreId', { deliveryType: 'pickup' }],
    ['centreId', { deliveryType: 'pickup', centreId: '999' }],
    ['reference', { reference: 'x'.repeat(41) }],
    ['instructions', { instructions: 'x'.repeat(501) }],
    ['paymentMethod', { paymentMethod: 'cash' }],
  ]) {
    assertInvalid(await buyer.order({ ...good, ...change }), field);
  }
  assertInvalid(
    await buyer.order(orderRequest([[{ ...item, priceCents: 1e15 }, 9999]])),
    'lines.0.unitCents',
  );
  assertInvalid(await buyer.post('/orders', good), 'idempotency-key');
  assert.deepEqual(await rowsOf(store, 'orders'), []);
});

test('My Orders is newest first, paged, and found by status, number or reference', async (t) => {
  const { store, buyer, move } = await openShop(t);
  const plenty = await addVariant(store, { warehouse: 99 });
  const orders = [];
  for (let n = 0; n < 26; n++) {
    orders.push(
      (await buyer.order(orderRequest([[plenty, 1]], { reference: n === 3 ? 'Taupō 50%' : null }))).body
        .order,
    );
  }
  await move(orders[5], 'processing');
  const numbers = async (query) =>
    (await buyer.get(`/orders?${new URLSearchParams(query)}`)).body.items.map((order) => order.number);

  assert.equal((await buyer.get('/orders')).body.total, 26);
  assert.deepEqual(await numbers({ page: 2 }), [orders[1].number, orders[0].number]);
  assert.deepEqual(await numbers({ status: 'processing' }), [orders[5].number]);
  assert.deepEqual(await numbers({ q: 'TAUPO' }), [orders[3].number]);
  assert.deepEqual(await numbers({ q: orders[7].number.toLowerCase() }), [orders[7].number]);
  assert.deepEqual(await numbers({ q: '_' }), []);
});
