import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import {
  cartCoverageText,
  coverage,
  matchesPlace,
  orderCentres,
  shortfallText,
  suggestCentre,
  withCoverage,
} from './centres.js';
import { distanceKm, formatDistance } from './distance.js';

const CENTRES = parse(readFileSync(new URL('../backend/demo/centres.csv', import.meta.url)), {
  columns: true,
}).map((row) => ({
  ...row,
  id: row.code,
  lat: Number(row.lat),
  lng: Number(row.lng),
}));
const WELLINGTON = { lat: -41.28664, lng: 174.77557 };
const anywhere = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const described = (centres) => centres.map(({ name, km }) => `${name} ${formatDistance(km)}`);
const stockedAt = (codes) => [
  {
    qty: 1,
    levels: { centres: Object.fromEntries(CENTRES.map(({ id }) => [id, codes.includes(id) ? 5 : 0])) },
  },
];

test('without a position the order is alphabetical, macrons included', () => {
  const names = orderCentres(CENTRES, null).map((centre) => centre.name);
  const at = names.indexOf('Ōtāhuhu');
  assert.deepEqual(names.slice(at - 1, at + 2), ['Onehunga', 'Ōtāhuhu', 'Palmerston North']);
});

test('from Wellington, Blenheim is third and across Cook Strait', () => {
  const ordered = orderCentres(CENTRES, WELLINGTON).slice(0, 4);
  assert.deepEqual(described(ordered), [
    'Wellington 0.0 km',
    'Petone 10 km',
    'Blenheim 73 km',
    'Masterton 82 km',
  ]);
  assert.deepEqual(
    ordered.map((centre) => centre.otherIsland),
    [false, false, true, false],
  );
});

test('from the Chatham Islands, across the date line, the nearest is Masterton', () => {
  assert.equal(described(orderCentres(CENTRES, { lat: -43.95353, lng: -176.55973 }))[0], 'Masterton 720 km');
});

test('distances are precise only when the position is', () => {
  assert.deepEqual(
    [formatDistance(6.44), formatDistance(9.96), formatDistance(6.44, true), formatDistance(0.2, true)],
    ['6.4 km', '10 km', 'about 6 km', 'about 1 km'],
  );
});

test('distance is symmetric and obeys the triangle inequality', () => {
  fc.assert(
    fc.property(anywhere, anywhere, anywhere, (a, b, c) => {
      assert.ok(Math.abs(distanceKm(a, b) - distanceKm(b, a)) < 0.001);
      assert.ok(distanceKm(a, c) <= distanceKm(a, b) + distanceKm(b, c) + 0.001);
    }),
    { seed: 5 },
  );
});

test('the other island is suggested only when the buyer’s has none', () => {
  const suggest = (codes) =>
    suggestCentre(withCoverage(orderCentres(CENTRES, WELLINGTON), stockedAt(codes)))?.name;
  assert.deepEqual(
    [suggest(['BHE', 'KKE']), suggest(['BHE', 'IVC']), suggest([])],
    ['Kerikeri', 'Blenheim', undefined],
  );
});

test('from anywhere, all 32 are listed nearest first, and the suggestion is the nearest able one', () => {
  fc.assert(
    fc.property(
      anywhere,
      fc.subarray(
        CENTRES.map(({ id }) => id),
        { minLength: 1 },
      ),
      (position, codes) => {
        const rows = withCoverage(orderCentres(CENTRES, position), stockedAt(codes));
        assert.equal(new Set(rows.map(({ id }) => id)).size, 32);
        rows.slice(1).forEach((row, at) => assert.ok(row.km >= rows[at].km));
        const able = rows.filter(({ id }) => codes.includes(id));
        const sameIsland = able.filter(({ island }) => island === rows[0].island);
        assert.equal(
          suggestCentre(rows).km,
          Math.min(...(sameIsland.length ? sameIsland : able).map(({ km }) => km)),
        );
      },
    ),
    { seed: 6 },
  );
});

test('typing finds names and regions without macrons or punctuation', () => {
  const found = (typed) => CENTRES.filter((centre) => matchesPlace(centre, typed)).map(({ name }) => name);
  assert.deepEqual(found('taupo'), ['Taupō']);
  assert.deepEqual(found('hawkes bay'), ['Napier', 'Hastings']);
  assert.equal(found(' ').length, 32);
});

test('a cart’s cover names what is short, and never counts unread stock as none', () => {
  const need = (title, qty, warehouse) => ({
    title,
    qty,
    levels: warehouse === undefined ? undefined : { warehouse },
  });
  const text = (...needs) => cartCoverageText(coverage(needs, { deliveryType: 'courier' }));
  const five = Array(5).fill(need('Bolt', 1, 9));
  assert.equal(text(...five, need('Rigger Glove L', 6, 6)), 'Has all 6 items');
  assert.equal(text(...five, need('Rigger Glove L', 6, 4)), '5 of 6: short 2 × Rigger Glove L');
  assert.equal(
    text(need('A', 1, 0), need('B', 2, 0), need('C', 1, 0)),
    '0 of 3: short 1 × A, 2 × B and 1 more',
  );
  assert.equal(text(...five, need('Tape', 1)), '5 of 6: 1 item unknown');
  assert.equal(text(need('Tape', 1)), 'Stock unknown');
  assert.equal(shortfallText(4, 12), 'Only 4 of the 12 you need');
});
