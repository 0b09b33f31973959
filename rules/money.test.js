import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {
  formatMoney,
  formatPrice,
  freightFor,
  gstOn,
  orderTotals,
  suppliedTotals,
  withGst,
} from './money.js';

const seeded = { seed: 1, numRuns: 500 };

test('1,290c shows as $14.84, where floating point gives $14.83', () => {
  assert.equal(formatPrice(1290), '$14.84');
});

test('GST is worked out on the order, never on a rounded unit price', () => {
  assert.deepEqual(orderTotals([{ qty: 3, unitCents: 1290 }], 'pickup'), {
    subtotalCents: 3870,
    freightCents: 0,
    gstCents: 581,
    totalCents: 4451,
  });
  assert.equal(orderTotals(Array(3).fill({ qty: 1, unitCents: 10 }), 'pickup').gstCents, 5);
});

test('courier is $12.00 until the subtotal reaches $200.00, and pickup is free', () => {
  assert.deepEqual(orderTotals([{ qty: 1, unitCents: 19000 }], 'courier'), {
    subtotalCents: 19000,
    freightCents: 1200,
    gstCents: 3030,
    totalCents: 23230,
  });
  assert.equal(orderTotals([{ qty: 1, unitCents: 20000 }], 'courier').totalCents, 23000);
  assert.equal(freightFor('courier', 19999), 1200);
  assert.equal(freightFor('pickup', 1), 0);
});

test('money is written with two decimals and thousands', () => {
  assert.deepEqual([0, 5, 129900, 123456789, -250].map(formatMoney), [
    '$0.00',
    '$0.05',
    '$1,299.00',
    '$1,234,567.89',
    '-$2.50',
  ]);
});

test('GST equals exact half-up rounding for any amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e14 }), (cents) => {
      assert.equal(BigInt(gstOn(cents)), (BigInt(cents) * 15n + 50n) / 100n);
      assert.equal(BigInt(withGst(cents)), (BigInt(cents) * 115n + 50n) / 100n);
    }),
    seeded,
  );
});

test('totals add up exactly, in any line order', () => {
  const line = fc.record({ qty: fc.integer({ min: 1, max: 9999 }), unitCents: fc.nat(5_000_000) });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 100 }), fc.constantFrom('pickup', 'courier'), (lines, type) => {
      const totals = orderTotals(lines, type);
      assert.equal(totals.totalCents, totals.subtotalCents + totals.freightCents + totals.gstCents);
      assert.deepEqual(orderTotals(lines.toReversed(), type), totals);
    }),
    seeded,
  );
});

test('supplying fewer always costs less, and never brings freight', () => {
  const line = fc.record({
    qty: fc.integer({ min: 2, max: 20 }),
    unitCents: fc.integer({ min: 1, max: 3000 }),
  });
  fc.assert(
    fc.property(line, fc.nat(), (ordered, pick) => {
      const order = { deliveryType: 'courier', ...orderTotals([ordered], 'courier') };
      const supplied = suppliedTotals(order, [{ ...ordered, qty: 1 + (pick % (ordered.qty - 1)) }]);
      assert.equal(supplied.freightCents, order.freightCents);
      assert.ok(supplied.totalCents < order.totalCents);
    }),
    seeded,
  );
});
