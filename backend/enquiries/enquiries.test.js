import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertInvalid, openShop, rowsOf } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';
import { closeEnquiry } from './enquiries.js';

test('an enquiry is checked, sent once however often it is retried, and closed once', async (t) => {
  const { store, buyer, place } = await openShop(t);
  const { number } = (await place()).order;
  const send = (fields) =>
    buyer.post(
      '/enquiries',
      { topic: 'order', message: 'When will it be ready?', ...fields },
      { 'idempotency-key': 'one' },
    );

  for (const message of ['x'.repeat(9), 'x'.repeat(1001)]) assertInvalid(await send({ message }), 'message');
  assertInvalid(await send({ orderNumber: 'W7654321' }), 'orderNumber');
  const [{ status, body }] = await atOnce(3, () => send({ orderNumber: number.toLowerCase() }));
  assert.deepEqual([status, body.orderNumber, body.status], [201, number, 'open']);

  for (const by of ['first@example.com', 'second@example.com'])
    await closeEnquiry(store, Number(body.id), by);
  assert.deepEqual(
    (await rowsOf(store, 'enquiries')).map((row) => [row.status, row.closedBy]),
    [['closed', 'first@example.com']],
  );
  assert.notEqual((await send({ message: 'And one more thing.' })).body.id, body.id);
});
