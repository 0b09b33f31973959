import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { importFile } from '../files/importer.js';
import { addCentre, addProduct, addVariant } from '../testing/fixtures.js';
import { startTestServer } from '../testing/server.js';
import { rowsOf } from '../testing/shop.js';
import { centresChanged } from './changes.js';
import { CENTRE_DEFAULTS } from './editing.js';
import { openPeriodsFrom } from './openPeriods.js';

const CENTRE = {
  ...CENTRE_DEFAULTS,
  region: 'Marlborough',
  weekdays: '07:30-17:00',
  saturday: '08:00-12:00',
  sunday: '09:00-13:00',
};

const periods = (now, fields) => openPeriodsFrom(Date.parse(now))({ ...CENTRE, ...fields });
const nzDate = (time) => new Date(time).toLocaleDateString('en-CA', { timeZone: 'Pacific/Auckland' });

function closedDays(firstDay, fields) {
  const open = periods(`${firstDay}T00:00:00Z`, fields).map(({ opensAt }) => nzDate(opensAt));
  const days = Array.from({ length: 14 }, (_, ahead) => nzDate(Date.parse(firstDay) + ahead * 86_400_000));
  return days.filter((day) => !open.includes(day));
}

test('periods run for 14 days from the start of today in NZ, even after closing time', () => {
  const fortnight = periods('2027-03-01T23:59:00+13:00');
  assert.equal(fortnight.length, 14);
  assert.deepEqual(fortnight[0], {
    opensAt: '2027-02-28T18:30:00.000Z',
    closesAt: '2027-03-01T04:00:00.000Z',
  });
});

test('opening times follow the wall clock across both daylight saving changes', () => {
  const weekend = (saturday) =>
    periods(`${saturday}T00:00:00Z`)
      .slice(0, 3)
      .map(({ opensAt }) => opensAt.slice(5, 16));
  assert.deepEqual(weekend('2027-04-03'), ['04-02T19:00', '04-03T21:00', '04-04T19:30']);
  assert.deepEqual(weekend('2027-09-25'), ['09-24T20:00', '09-25T20:00', '09-26T18:30']);
});

test('national holidays, the Mondays that stand in for them, and closed dates are closed', () => {
  assert.deepEqual(closedDays('2027-01-31'), ['2027-02-06', '2027-02-08']);
  assert.deepEqual(closedDays('2027-01-31', { closedDates: ['2027-02-01'] }), [
    '2027-02-01',
    '2027-02-06',
    '2027-02-08',
  ]);
  assert.deepEqual(closedDays('2027-06-20'), ['2027-06-25']);
  assert.deepEqual(
    closedDays('2027-12-24').map((day) => day.slice(5)),
    ['12-25', '12-26', '12-27', '12-28', '01-01', '01-02', '01-03', '01-04'],
  );
  assert.deepEqual(closedDays('2027-03-01', { sunday: 'closed' }), ['2027-03-07', '2027-03-14']);
});

test('centres carry stock only for the variants asked for, zeros too', async (t) => {
  const { api, store } = await startTestServer(t);
  const [, otahuhu] = [
    await addCentre(store, { name: 'Palmerston North' }),
    await addCentre(store, { name: 'Ōtāhuhu' }),
  ];
  await addCentre(store, { name: 'Onehunga "South"' });
  const product = await addProduct(store, {
    variants: [{ warehouse: 2, centres: { [otahuhu.id]: 40 } }, {}, { active: 0 }],
  });
  const [stocked, empty] = product.variants.map((variant) => variant.id);
  const ask = async (query) => (await api.get(`/centres?${query}`)).body;

  const one = await ask(`variantIds=${stocked}`);
  assert.deepEqual(
    one.items.map(({ name, stock }) => [name, stock]),
    [
      ['Onehunga "South"', { [stocked]: 0 }],
      ['Ōtāhuhu', { [stocked]: 40 }],
      ['Palmerston North', { [stocked]: 0 }],
    ],
  );
  assert.deepEqual((await ask(`productId=${product.id}`)).warehouse, { [stocked]: 2, [empty]: 0 });
  assert.deepEqual((await ask('')).items[1].stock, {});
});

test('the reply follows an edit at once, and moves on at NZ midnight', async (t) => {
  const { api, store, clock } = await startTestServer(t);
  await addCentre(store);
  const firstOpening = async () => (await api.get('/centres')).body.items[0].openPeriods[0].opensAt;
  clock.set('2027-03-10T23:59:59+13:00');
  assert.equal(await firstOpening(), '2027-03-09T18:30:00.000Z');
  clock.advance(1000);
  assert.equal(await firstOpening(), '2027-03-10T18:30:00.000Z');
  await store.db.updateTable('centres').set({ weekdays: '06:00-17:00' }).execute();
  await centresChanged(store);
  assert.equal(await firstOpening(), '2027-03-10T17:00:00.000Z');
});

test("one variant's stock at the demo's 32 centres is under 4 kB gzipped", async (t) => {
  const { api, store } = await startTestServer(t);
  await importFile(store, 'centres', fileURLToPath(new URL('../demo/centres.csv', import.meta.url)));
  const centres = Object.fromEntries((await rowsOf(store, 'centres')).map(({ id }) => [id, id * 7]));
  const variant = await addVariant(store, { centres });
  const { body, headers } = await api.get(`/centres?variantIds=${variant.id}`, { 'accept-encoding': 'gzip' });
  assert.deepEqual([body.items.length, headers.get('content-encoding')], [32, 'gzip']);
  assert.ok(headers.get('content-length') < 4000, headers.get('content-length'));
});
