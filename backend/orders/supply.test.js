import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../core/time.js';
import { checkBooks } from '../faults/books.js';
import { recordCounts } from '../stock/counts.js';
import { orderRequest, PASSWORD, submitCard } from '../testing/buyers.js';
import { addVariant } from '../testing/fixtures.js';
import { startReleasedServer } from '../testing/released.js';
import { openShop, rowsOf } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';
import { settleOrder } from './settlement.js';
import { moveOrder } from './status.js';
import { supplyFewer } from './supply.js';

async function pickingShop(t) {
  const shop = await openShop(t);
  const { store, item, buyer, centre } = shop;
  return {
    ...shop,
    /** An order for `[variant, qty]` lines that has been paid for, if by card, and is processing. */
    async picking(lines, fields) {
      const { order, paymentSession } = (await buyer.order(orderRequest(lines, fields))).body;
      if (paymentSession) await submitCard(shop.url, paymentSession);
      await shop.move(order, 'processing');
      return order;
    },
    supply: (order, qty, more) =>
      supplyFewer(store, Number(order.id), { variantId: item.id, qty, ...more }, 'staff'),
    count: (qty, countedAt) =>
      recordCounts(
        store,
        [{ variantId: item.id, productId: item.productId, locationId: centre.id, qty }],
        countedAt,
      ),
    owing: async () => 1_000_000 - (await buyer.get('/me')).body.availableCreditCents,
  };
}

test('7 of 10 × $25.00 by courier is $201.25 with no freight, and five presses refund $86.25 once', async (t) => {
  const { store, picking, supply, move, reread } = await pickingShop(t);
  const dear = await addVariant(store, { priceCents: 2500, warehouse: 10 });
  const order = await picking([[dear, 10]], { paymentMethod: 'card' });
  assert.equal(order.totalCents, 28_750);

  const press = () => supply(order, 7, { variantId: dear.id, note: 'More next week' });
  const outcomes = await atOnce(5, () =>
    press().then(
      () => 'made',
      ({ code }) => code,
    ),
  );
  assert.deepEqual(outcomes.sort(), [...Array(4).fill('already_supplied'), 'made']);
  const short = await reread(order);
  assert.deepEqual(
    [short.totalCents, short.freightCents, short.gstCents, short.refundedCents],
    [20_125, 0, 2625, 8625],
  );
  assert.deepEqual([short.paymentStatus, short.refundedAt], ['paid', null]);
  assert.deepEqual([short.lines[0].orderedQty, short.lines[0].qty], [10, 7]);
  assert.deepEqual(short.shortSupplies, [
    {
      variantId: String(dear.id),
      fromQty: 10,
      qty: 7,
      amountCents: 8625,
      buyerAsked: false,
      note: 'More next week',
      at: order.createdAt,
    },
  ]);
  await checkBooks(store);

  await move(order, 'cancelled');
  assert.equal((await reread(order)).refundedCents, 28_750);
  await checkBooks(store);
});

test('on account the difference comes off the balance, or is a credit to raise once settled', async (t) => {
  const { store, item, picking, supply, move, owing } = await pickingShop(t);
  const order = await picking([[item, 5]]);
  assert.equal((await supply(order, 4)).freightCents, 1200);
  assert.equal(await owing(), 5980);

  await settleOrder(store, Number(order.id), 'staff');
  await supply(order, 3);
  await move(order, 'cancelled');
  assert.deepEqual(
    (await rowsOf(store, 'credits')).map(({ amountCents }) => amountCents),
    [1150, 4830],
  );
  assert.equal(await owing(), 0);
});

test('it counts the shelf: nothing more is on sale until a newer count or a cancellation', async (t) => {
  const { item, centre, clock, picking, supply, move, count, levels, available } = await pickingShop(t);
  await move(await picking([[item, 2]], { centre }), 'ready_for_pickup');
  const order = await picking([[item, 5]], { centre });
  await supply(order, 3);
  assert.deepEqual(await levels(centre.id), { onHand: 5, held: 5 });

  await count(10, clock.now() - HOUR);
  assert.deepEqual(await available(), [10, 0]);
  await move(order, 'cancelled');
  assert.deepEqual(await available(), [10, 3]);
  await count(10, clock.advance(HOUR));
  assert.deepEqual(await available(), [10, 8]);
});

test('when the buyer asked for fewer, the rest go back on sale', async (t) => {
  const { item, picking, supply, levels } = await pickingShop(t);
  await supply(await picking([[item, 5]]), 2, { restock: true });
  assert.deepEqual(await levels(), { onHand: 10, held: 2 });
});

test('a line may go to 0 and stays on the order, so long as something is left', async (t) => {
  const { store, item, picking, supply, move, reread } = await pickingShop(t);
  const other = await addVariant(store, { warehouse: 1 });
  const order = await picking([
    [item, 5],
    [other, 1],
  ]);
  await supply(order, 0);
  await assert.rejects(supply(order, 0, { variantId: other.id }), /Cancel the order instead/);
  await assert.rejects(supply(order, 1), /only be lowered/);
  await move(order, 'dispatched');
  await assert.rejects(supply(order, 0, { variantId: other.id }), { code: 'wrong_status' });
  assert.deepEqual(
    (await reread(order)).lines.map(({ orderedQty, qty }) => `${qty} of ${orderedQty}`),
    ['0 of 5', '1 of 1'],
  );
  await checkBooks(store);
});

test('a short order that is cancelled goes back to the cart as it was ordered', async (t) => {
  const { item, buyer, picking, supply, move } = await pickingShop(t);
  const order = await picking([[item, 5]]);
  await supply(order, 1);
  await move(order, 'cancelled');
  assert.equal((await buyer.post(`/orders/${order.id}/return-to-cart`)).body.cart.lines[0].qty, 5);
});

test('beside counts and a collection, it neither deadlocks nor counts goods that have left', async (t) => {
  const { store, item, centre, picking, supply, move, count, levels } = await pickingShop(t);
  for (let round = 0; round < 10; round++) {
    await count(10);
    const [packed, order] = [
      await picking([[item, 2]], { centre }),
      await picking([[item, 5]], { centre, paymentMethod: 'card' }),
    ];
    await move(packed, 'ready_for_pickup');
    await Promise.all([supply(order, 4), atOnce(4, () => count(10))]);
    await Promise.all([supply(order, 3), move(packed, 'collected')]);
    assert.deepEqual(await levels(centre.id), { onHand: 3, held: 3 });
    await move(order, 'cancelled');
  }
  await checkBooks(store);
});

test('orders that version 1 wrote can be supplied short and unpacked', async (t) => {
  const { api, store } = await startReleasedServer(t);
  const { token } = (await api.post('/auth/login', { email: 'cash@example.com', password: PASSWORD })).body;
  const [{ variantId, orderedQty }] = (await api.as(token).get('/orders/6')).body.lines;
  assert.equal(orderedQty, 2);
  const short = await supplyFewer(store, 6, { variantId, qty: 1 }, 'staff');
  assert.deepEqual([short.totalCents, short.refundedCents], [3679, 2299]);

  const { statusHistory } = await moveOrder(store, 3, 'processing', 'staff', { note: 'Not collected' });
  assert.deepEqual(
    statusHistory.map(({ status }) => status),
    ['placed', 'processing', 'ready_for_pickup', 'processing'],
  );
});
