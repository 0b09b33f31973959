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
  recommendCentres,
  shortfallText,
  withCoverage,
} from './centres.js';
import { distanceKm, formatDistance } from './distance.js';
import { daysUntilOpen } from './hours.js';

const CENTRES = parse(readFileSync(new URL('../backend/demo/centres.csv', import.meta.url)), {
  columns: true,
}).map((row) => ({
  ...row,
  id: row.code,
  openPeriods: [],
  lat: Number(row.lat),
  lng: Number(row.lng),
}));
const WELLINGTON = { lat: -41.28664, lng: 174.77557 };
const anywhere = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const described = (centres) => centres.map(({ name, km }) => `${name} ${formatDistance(km)}`);
const suggestCentre = (rows) => recommendCentres(rows, 0)[0]?.centre;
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
        const sameIsland = able.filter(({ otherIsland }) => !otherIsland);
        assert.equal(
          suggestCentre(rows).km,
          Math.min(...(sameIsland.length ? sameIsland : able).map(({ km }) => km)),
        );
      },
    ),
    { seed: 6 },
  );
});

test('the buyer’s island comes from where they are, whichever centres there are', () => {
  const islandOf = (position) => orderCentres(CENTRES, position).find((centre) => !centre.otherIsland).island;
  for (const centre of CENTRES) assert.equal(islandOf(centre), centre.island, centre.name);
  const [makara, arapaoa, farewellSpit] = [
    [-41.22, 174.71],
    [-41.12, 174.38],
    [-40.52, 172.87],
  ];
  assert.deepEqual(
    [makara, arapaoa, farewellSpit].map(([lat, lng]) => islandOf({ lat, lng })),
    ['North', 'South', 'South'],
  );
});

const march = (day, time) => `2027-03-${day}T${time}:00+13:00`;
const [FRIDAY, SATURDAY, SUNDAY, MONDAY] = [12, 13, 14, 15];

/** The centres with their hours from a Friday to the Monday. */
const WEEKEND = CENTRES.map((centre) => ({
  ...centre,
  openPeriods: [centre.weekdays, centre.saturday, centre.sunday, centre.weekdays].flatMap((hours, ahead) => {
    const [opensAt, closesAt] = hours.split('-').map((time) => march(FRIDAY + ahead, time));
    return hours ? [{ opensAt, closesAt }] : [];
  }),
}));

const offersAt = (now, codes, position) =>
  recommendCentres(withCoverage(orderCentres(WEEKEND, position), stockedAt(codes)), now);

test('when the nearest will not open again today, one that opens sooner is offered beside it', () => {
  const masterton = CENTRES.find(({ id }) => id === 'MRO');
  const offered = (day, time, codes = ['MRO', 'PET', 'WLG']) =>
    offersAt(Date.parse(march(day, time)), codes, masterton)
      .map(({ centre, why, main }) => `${centre.id} ${why}${main ? ' main' : ''}`)
      .join(', ');
  assert.equal(offered(FRIDAY, '06:30'), 'MRO nearest main');
  assert.equal(offered(FRIDAY, '16:59'), 'MRO nearest main');
  assert.equal(offered(FRIDAY, '17:00'), 'MRO nearest, PET sooner main');
  assert.equal(offered(SATURDAY, '06:30'), 'MRO nearest, PET today main');
  assert.equal(offered(SATURDAY, '09:00', ['MRO', 'HLZ']), 'MRO nearest main, HLZ today');
  assert.equal(offered(SATURDAY, '12:00', ['MRO', 'PET', 'ONE']), 'MRO nearest main');
  assert.equal(offered(SUNDAY, '10:00', ['MRO', 'HBY', 'ONE']), 'MRO nearest main, ONE today');
});

test('a centre over 100 km away, across Cook Strait or at an unknown distance is never the main one', () => {
  const mains = (codes, position) =>
    offersAt(Date.parse(march(FRIDAY, '09:00')), codes, position).map(({ main }) => main);
  assert.deepEqual(
    ['MRO', 'PMR', 'BHE'].map((code) => mains([code], WELLINGTON)),
    [[true], [false], [false]],
  );
  assert.deepEqual([mains(['PET'], null), mains(['PET', 'WLG'], null)], [[false], []]);
});

test('at any hour, offers have the stock, one is open today if any is, and the main one is within reach', () => {
  const inNewZealand = fc.record({
    lat: fc.double({ min: -46.5, max: -35, noNaN: true }),
    lng: fc.double({ min: 168, max: 178, noNaN: true }),
  });
  const time = fc.integer({
    min: Date.parse(march(FRIDAY, '00:00')),
    max: Date.parse(march(MONDAY, '23:00')),
  });
  const stocked = fc.subarray(CENTRES.map(({ id }) => id));
  fc.assert(
    fc.property(inNewZealand, time, stocked, (position, now, codes) => {
      const offers = offersAt(now, codes, position);
      const openToday = ({ openPeriods }) => daysUntilOpen(openPeriods, now) === 0;
      const near = offers.filter(({ centre }) => centre.km <= 100 && !centre.otherIsland);
      const mains = offers.filter(({ main }) => main);
      assert.ok(offers.every(({ centre }) => codes.includes(centre.id)));
      assert.equal(
        offers.some(({ centre }) => openToday(centre)),
        WEEKEND.some((centre) => codes.includes(centre.id) && openToday(centre)),
      );
      assert.equal(mains.length, Math.min(1, near.length));
      assert.ok(mains.every((offer) => near.includes(offer)));
    }),
    { seed: 7, numRuns: 300 },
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
  assert.equal(
    text(need('Hi-Vis Day/Night Vest XL Orange', 1, 0), need('Rigger Glove L', 2, 0)),
    '0 of 2: short 1 × Hi-Vis Day/Night Vest XL Orange and 1 more',
  );
  assert.equal(text(...five, need('Tape', 1)), '5 of 6: 1 item unknown');
  assert.equal(text(need('Tape', 1)), 'Stock unknown');
  assert.equal(shortfallText(4, 12), 'Only 4 of the 12 you need');
});
