import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { availableQty, changeReason, qtyFor, roomFor, stepTo, stockBadge } from './stock.js';

test('badges change at 1 and 10, and unread stock is unknown', () => {
  assert.deepEqual(
    [0, 1, 9, 10, undefined].map((qty) => stockBadge(qty).label),
    ['Out of stock', 'Low stock (1)', 'Low stock (9)', 'In stock', 'Stock unknown'],
  );
});

test('available is on hand less held, never below 0', () => {
  assert.deepEqual([availableQty(10, 3), availableQty(2, 3)], [7, 0]);
});

test('courier uses the warehouse and pickup the chosen centre', () => {
  const levels = { warehouse: 5, centres: { 1: 0 } };
  assert.equal(qtyFor(levels, { deliveryType: 'courier', centreId: '1' }), 5);
  assert.equal(qtyFor(levels, { deliveryType: 'pickup', centreId: '1' }), 0);
  assert.equal(qtyFor(levels, { deliveryType: 'pickup', centreId: '2' }), undefined);
  assert.equal(qtyFor(undefined, { deliveryType: 'courier' }), undefined);
});

test('the cap counts what is in the cart, and unknown stock caps only at 9999', () => {
  assert.deepEqual(
    [roomFor(10, 4), roomFor(3, 5), roomFor(undefined, 9), roomFor(50_000)],
    [6, 0, 9990, 9999],
  );
});

test('the stepper stops at the cap, but never shrinks a line that has become short', () => {
  assert.deepEqual(stepTo(5, 1, 3), { qty: 3, capped: true });
  assert.deepEqual(stepTo(13, 12, 4), { qty: 12, capped: true });
  assert.deepEqual(stepTo(11, 12, 4), { qty: 11, capped: false });
  const count = fc.integer({ min: 1, max: 9999 });
  fc.assert(
    fc.property(count, count, fc.nat(9999), (wanted, current, cap) => {
      const { qty } = stepTo(wanted, current, cap);
      assert.ok(qty >= Math.min(wanted, current) && qty <= wanted);
      assert.ok(qty <= current || qty <= cap);
    }),
    { seed: 2 },
  );
});

test('stock that moved but still suffices is not a change', () => {
  const line = { qty: 3, unitCents: 100 };
  const variant = { active: true, priceCents: 100 };
  assert.equal(changeReason(line, variant, 3), null);
  assert.equal(changeReason(line, variant, 2), 'stock');
  assert.equal(changeReason(line, { ...variant, priceCents: 99 }, 3), 'price');
  assert.equal(changeReason(line, { ...variant, active: false }, 3), 'inactive');
  assert.equal(changeReason(line, undefined, 0), 'inactive');
});
