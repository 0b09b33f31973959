import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {
  combineLines,
  EMPTY_CART,
  lineProblem,
  mergeCarts,
  qtyInCart,
  reorderInto,
  sameCart,
  withoutOrdered,
} from './cart.js';

const cartOf = (quantities, rest) => ({
  ...EMPTY_CART,
  lines: Object.entries(quantities).map(([variantId, qty]) => ({ variantId, qty })),
  ...rest,
});
const quantitiesOf = (cart) => Object.fromEntries(cart.lines.map((line) => [line.variantId, line.qty]));
const many = (prefix, count) =>
  Object.fromEntries(Array.from({ length: count }, (_, at) => [prefix + at, 1]));
const HORNBY = { deliveryType: 'pickup', centreId: '28' };

test('two lines for one variant are added together', () => {
  assert.deepEqual(
    combineLines([
      { variantId: 'a', qty: 2 },
      { variantId: 'a', qty: 3 },
    ]),
    [{ variantId: 'a', qty: 5 }],
  );
});

test('on signing in the device’s quantity wins and is never added to the saved one', () => {
  const { cart } = mergeCarts(EMPTY_CART, cartOf({ a: 2 }), cartOf({ a: 5, b: 1 }));
  assert.deepEqual(quantitiesOf(cart), { a: 2, b: 1 });
});

test('past 100 lines the device’s lines stay and the rest are reported', () => {
  const { cart, leftOut } = mergeCarts(EMPTY_CART, cartOf(many('d', 98)), cartOf(many('s', 5)));
  assert.equal(cart.lines.length, 100);
  assert.equal(cart.lines.filter((line) => line.variantId.startsWith('d')).length, 98);
  assert.deepEqual(
    leftOut.map((line) => line.variantId),
    ['s2', 's3', 's4'],
  );
});

test('a second phone never brings back lines that were ordered or removed', () => {
  const { cart } = mergeCarts(cartOf({ a: 1, b: 1 }), cartOf({ a: 1, b: 1, c: 4 }), EMPTY_CART);
  assert.deepEqual(quantitiesOf(cart), { c: 4 });
});

test('signing in keeps the fulfilment of a started cart, and otherwise takes the saved one', () => {
  assert.equal(mergeCarts(EMPTY_CART, cartOf({ a: 1 }), cartOf({}, HORNBY)).cart.deliveryType, 'courier');
  assert.equal(mergeCarts(EMPTY_CART, EMPTY_CART, cartOf({}, HORNBY)).cart.centreId, '28');
  assert.equal(mergeCarts(EMPTY_CART, cartOf({}, HORNBY), EMPTY_CART).cart.centreId, '28');
});

test('a merge keeps each unsent edit, takes the rest from the server, and can be repeated', () => {
  const ids = [...'abcdef'];
  const anyCart = fc.dictionary(fc.constantFrom(...ids), fc.integer({ min: 1, max: 3 })).map(cartOf);
  fc.assert(
    fc.property(anyCart, anyCart, anyCart, (base, device, server) => {
      const { cart } = mergeCarts(base, device, server);
      for (const id of ids) {
        const edited = qtyInCart(device, id) !== qtyInCart(base, id);
        assert.equal(qtyInCart(cart, id), qtyInCart(edited ? device : server, id));
      }
      assert.ok(sameCart(mergeCarts(base, device, cart).cart, cart));
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('between phones, adding is an addition and a stepper is a value', () => {
  const merged = (kind, theirs) =>
    qtyInCart(mergeCarts(cartOf({ a: 2 }), cartOf({ a: 3 }), cartOf(theirs), { a: kind }).cart, 'a');
  assert.deepEqual(
    [{ a: 12 }, {}, { a: 9999 }].map((theirs) => merged('add', theirs)),
    [13, 1, 9999],
  );
  assert.equal(merged('set', { a: 12 }), 3);
});

test('only the ordered quantities leave a cart', () => {
  const rest = withoutOrdered(cartOf({ a: 12, b: 1, c: 4 }), cartOf({ a: 8, b: 5, d: 1 }).lines);
  assert.deepEqual(quantitiesOf(rest), { a: 4, c: 4 });
});

test('reorder tells a line that is already in the cart from one that is out of stock', () => {
  const reasonAt = (available) =>
    reorderInto(cartOf({ a: 3 }), cartOf({ a: 3 }).lines, () => ({ active: true, available })).results[0]
      .reason;
  assert.deepEqual([3, 0].map(reasonAt), ['inCart', 'stock']);
});

test('unknown stock is no problem, but too little is', () => {
  const line = { qty: 3, active: true };
  assert.deepEqual(
    [undefined, 3, 2, 0].map((available) => lineProblem(line, available)),
    [null, null, 'short', 'out'],
  );
  assert.equal(lineProblem({ ...line, active: false }, 9), 'inactive');
});

test('reorder adds what is sold and in stock, counting what the cart already holds', () => {
  const today = { ok: [true, 9], gone: [false, 9], low: [true, 3], none: [true, 0] };
  const { cart, results } = reorderInto(
    cartOf({ low: 1 }),
    cartOf({ ok: 2, gone: 1, low: 5, none: 1 }).lines,
    (id) => ({ active: today[id][0], available: today[id][1] }),
  );
  assert.deepEqual(quantitiesOf(cart), { low: 3, ok: 2 });
  assert.deepEqual(
    results.map(({ added, reason }) => [added, reason]),
    [
      [2, null],
      [0, 'inactive'],
      [2, 'stock'],
      [0, 'stock'],
    ],
  );
});

test('reorder stops at 100 lines', () => {
  const { results } = reorderInto(cartOf(many('d', 100)), cartOf({ a: 1, d0: 1 }).lines, () => ({
    active: true,
    available: 9,
  }));
  assert.deepEqual(
    results.map((result) => result.reason),
    ['full', null],
  );
});
