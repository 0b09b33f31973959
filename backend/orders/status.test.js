import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, openShop, rowsOf, TO_COLLECTED, TO_DELIVERED } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';
import { declineCancelRequest } from './status.js';

const WRONG_STATUS = { status: 409, code: 'wrong_status' };

test('dispatch or collection takes goods off both figures, and each step records who took it', async (t) => {
  const { store, centre, place, move, reread, levels } = await openShop(t);
  const [{ order: courier }, { order: pickup }] = [await place(3), await place(4, { centre })];
  await move(courier, ...TO_DELIVERED);
  await move(pickup, 'processing', 'ready_for_pickup');
  assert.deepEqual(
    [await levels(), await levels(centre.id)],
    [
      { onHand: 7, held: 0 },
      { onHand: 10, held: 4 },
    ],
  );
  await move(pickup, 'collected');
  assert.deepEqual(await levels(centre.id), { onHand: 6, held: 0 });

  assert.deepEqual(
    (await reread(pickup)).statusHistory.map(({ status }) => status),
    ['placed', ...TO_COLLECTED],
  );
  for (const { status, by } of await rowsOf(store, 'orderEvents'))
    assert.equal(by, status === 'placed' ? 'buyer' : 'staff@example.com');
});

test('only the next step is allowed, and cancelling only while placed or processing', async (t) => {
  const { place, move } = await openShop(t);
  const { order } = await place();
  for (const status of ['placed', 'dispatched', 'delivered', 'nonsense'])
    await assert.rejects(move(order, status), WRONG_STATUS);
  await move(order, 'processing');
  await assert.rejects(move(order, 'ready_for_pickup'), WRONG_STATUS);
  await move(order, 'dispatched');
  await assert.rejects(move(order, 'cancelled'), WRONG_STATUS);
});

test('cancelling releases stock once, however many staff press at once', async (t) => {
  const { centre, place, move, available } = await openShop(t);
  await place(2, { centre });
  const { order } = await place(3, { centre });
  const results = await atOnce(5, () =>
    move(order, 'cancelled').then(
      () => 'moved',
      (error) => error.code,
    ),
  );
  assert.deepEqual(results.sort(), ['moved', ...Array(4).fill('wrong_status')]);
  assert.deepEqual(await available(), [10, 8]);
});

test('a cancel request waits for staff, blocks processing until declined, and is a 409 past placed', async (t) => {
  const { store, buyer, place, move } = await openShop(t);
  const { order } = await place();
  const ask = () => buyer.post(`/orders/${order.id}/cancel-request`);

  const { body } = await ask();
  assert.equal(body.status, 'placed');
  assert.ok(body.cancelRequestedAt);
  await assert.rejects(move(order, 'processing'), WRONG_STATUS);

  assert.ok((await declineCancelRequest(store, Number(order.id), 'staff@example.com')).cancelDeclinedAt);
  await assert.rejects(declineCancelRequest(store, Number(order.id), 'staff@example.com'), WRONG_STATUS);
  await move(order, 'processing');
  assertRefused(await ask(), 409, 'wrong_status');
});

test('a refused step names what is in its way', async (t) => {
  const { buyer, centre, place, move } = await openShop(t);
  const [asked, packed] = [(await place()).order, (await place(1, { centre })).order];
  await buyer.post(`/orders/${asked.id}/cancel-request`);
  await move(packed, 'processing', 'ready_for_pickup');

  await assert.rejects(move(asked, 'processing'), /The buyer has asked to cancel it/);
  await assert.rejects(move(packed, 'cancelled'), /Unpack it first/);
  await assert.rejects(move(packed, 'delivered'), /It is "Ready for pickup"/);
});
