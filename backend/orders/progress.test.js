// What a buyer is told as an order goes along.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../core/time.js';
import { TEST_CARDS } from '../payments/testProcessor.js';
import { orderRequest, submitCard } from '../testing/buyers.js';
import { csv, load } from '../testing/files.js';
import { assertInvalid, openShop } from '../testing/shop.js';
import { declineCancelRequest, moveOrder } from './status.js';
import { supplyFewer } from './supply.js';

test('an unpacked pickup can be cancelled, and its steps keep their order when the clock goes back', async (t) => {
  const { store, clock, centre, place, reread, available } = await openShop(t);
  const { order } = await place(4, { centre });
  const steps = [
    ['processing', null],
    ['ready_for_pickup', 'At the trade door'],
    ['processing', 'Not collected'],
    ['cancelled', 'We could not reach you'],
  ];
  for (const [status, note] of steps) {
    assert.deepEqual(await available(), [10, 6]);
    clock.advance(-HOUR);
    await moveOrder(store, Number(order.id), status, 'staff', { note });
  }
  const { statusHistory, cancelReason, expiredAt } = await reread(order);
  assert.deepEqual(
    statusHistory.map(({ status, note }) => [status, note]),
    [['placed', null], ...steps],
  );
  assert.deepEqual([cancelReason, expiredAt], ['We could not reach you', null]);
  assert.deepEqual(await available(), [10, 10]);
});

test('an expired order says why', async (t) => {
  const { clock, place, reread } = await openShop(t);
  const { order } = await place(1, { paymentMethod: 'card' });
  clock.advance(31 * MINUTE);
  const { cancelReason, expiredAt } = await reread(order);
  assert.deepEqual(
    [cancelReason, expiredAt],
    ['It was not paid for within 30 minutes.', order.paymentExpiresAt],
  );
});

test('an order expires on the millisecond, however lately it was read, and after the clock goes back', async (t) => {
  const { clock, place, reread } = await openShop(t);
  await place();
  clock.advance(-2 * HOUR);
  const { order } = await place(1, { paymentMethod: 'card' });
  const statuses = [];
  for (const step of [30 * MINUTE - 1001, 999, 1, 1]) {
    clock.advance(step);
    statuses.push((await reread(order)).status);
  }
  assert.deepEqual(statuses, ['placed', 'placed', 'placed', 'cancelled']);
});

test('a declined request keeps its answer until the buyer asks again', async (t) => {
  const { store, buyer, place, reread } = await openShop(t);
  const { order } = await place();
  const ask = async () => (await buyer.post(`/orders/${order.id}/cancel-request`)).body;
  await ask();
  await declineCancelRequest(store, Number(order.id), 'staff', 'Already cut to length');
  assert.equal((await reread(order)).cancelDeclinedNote, 'Already cut to length');
  assert.equal((await ask()).cancelDeclinedNote, null);
});

test('only a pickup keeps who is collecting', async (t) => {
  const { buyer, item, centre, place } = await openShop(t);
  const kept = async (fields) => (await place(1, fields)).order.collectedBy;
  assert.equal(await kept({ centre, collectedBy: ' Tama ' }), 'Tama');
  assert.equal(await kept({ centre, collectedBy: '' }), null);
  assert.equal(await kept({ collectedBy: 'Tama' }), null);
  assertInvalid(
    await buyer.order(orderRequest([[item, 1]], { centre, collectedBy: 'x'.repeat(101) })),
    'collectedBy',
  );
});

test('the revision rises with every change that a buyer would see, and not with reading', async (t) => {
  const { store, url, buyer, item, place, move, reread } = await openShop(t);
  async function assertEachRaises(order, changes) {
    for (const change of changes) {
      const { revision } = await reread(order);
      assert.equal((await reread(order)).revision, revision);
      await change(Number(order.id));
      assert.ok((await reread(order)).revision > revision, String(change));
    }
  }

  const { order, paymentSession } = await place(3, { paymentMethod: 'card' });
  await assertEachRaises(order, [
    () => submitCard(url, paymentSession, { cardNumber: TEST_CARDS.declined }),
    () => submitCard(url, paymentSession),
    (id) => buyer.post(`/orders/${id}/cancel-request`),
    (id) => declineCancelRequest(store, id, 'staff'),
    () => move(order, 'processing'),
    (id) => supplyFewer(store, id, { variantId: item.id, qty: 2, restock: true }, 'staff'),
    () => move(order, 'cancelled'),
  ]);

  const { order: onAccount } = await place();
  await assertEachRaises(onAccount, [
    () => move(onAccount, 'processing', 'dispatched'),
    () =>
      load(
        store,
        'accounts',
        csv('trading_account_no,settled_through', [buyer.tradingAccountNo, '2027-03-10']),
      ),
  ]);
});
