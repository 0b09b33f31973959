import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { lineProblem, qtyInCart } from './cart.js';
import { capsFor, partOfferText, splitLines, waysToGet } from './partOfCart.js';

/** From `[qty, available, active?]`. */
const linesOf = (...rows) =>
  rows.map(([qty, available, active = true], at) => ({
    variantId: String(at),
    qty,
    available,
    active,
    problem: lineProblem({ qty, active }, available),
  }));

test('the offer counts what the place has, and is made only when it has some but not all', () => {
  const offer = (...rows) => partOfferText(linesOf(...rows), 'Hornby');
  assert.equal(offer(...Array(5).fill([2, 9]), [1, 0]), 'Order the 5 that Hornby has');
  assert.equal(offer([1, 9], [12, 8], [1, 9, false]), 'Order the 1 that Hornby has, and part of 1 more');
  assert.equal(offer([12, 8]), 'Order the 8 that Hornby has');
  assert.equal(offer([12, 8], [3, 2]), 'Order what Hornby has');
  assert.equal(offer([1, 0]), null);
  assert.equal(offer([1, 1], [5, undefined]), null);
});

test('the part can always be ordered, and with the rest makes up the cart', () => {
  const row = fc.tuple(
    fc.integer({ min: 1, max: 9 }),
    fc.option(fc.nat(9), { nil: undefined }),
    fc.boolean(),
  );
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      const lines = linesOf(...rows);
      const { now, rest } = splitLines(lines, capsFor(lines));
      for (const line of now) assert.equal(lineProblem(line, line.available), null);
      for (const { variantId, qty, active, available = qty } of lines) {
        const ordered = qtyInCart({ lines: now }, variantId);
        assert.equal(ordered, active ? Math.min(qty, available) : 0);
        assert.equal(qtyInCart({ lines: rest }, variantId), qty - ordered);
      }
    }),
    { seed: 17 },
  );
});

test('the rest comes from a near centre that is open today, or else by courier', () => {
  const now = Date.parse('2027-03-01T06:30:00+13:00');
  const openOn = (day) => [
    { opensAt: `2027-03-0${day}T07:30:00+13:00`, closesAt: `2027-03-0${day}T17:00:00+13:00` },
  ];
  const centre = (id, lat, day) => ({
    id,
    name: id,
    lat,
    lng: 172.5,
    island: 'South',
    openPeriods: openOn(day),
  });
  const centres = [centre('shut', -43.51, 2), centre('open', -43.6, 1), centre('far', -45.9, 1)];
  function ways(stocked, origin = { lat: -43.5, lng: 172.5 }) {
    const qtyAt = (id) => (stocked.includes(id) ? 4 : 3);
    const levels = {
      warehouse: qtyAt('courier'),
      centres: Object.fromEntries(centres.map(({ id }) => [id, qtyAt(id)])),
    };
    return waysToGet([{ qty: 4, levels }], centres, origin, now).map(
      (way) => way.fulfilment.centreId ?? 'courier',
    );
  }
  assert.deepEqual(ways(['courier', 'shut', 'open', 'far']), ['open', 'courier']);
  assert.deepEqual(ways(['courier', 'shut', 'far']), ['courier', 'shut']);
  assert.deepEqual(ways(['courier', 'far']), ['courier']);
  assert.deepEqual(ways(['far']), ['far']);
  assert.deepEqual(ways(['open', 'far'], null), []);
  assert.deepEqual(ways([]), []);
});
