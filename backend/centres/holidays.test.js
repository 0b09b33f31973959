import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDemoCsv } from '../demo/products.js';
import { assertFileRefused, csv, exported, load, startSampleShop } from '../testing/files.js';
import { shownValues, startOffice } from '../testing/office.js';
import { readCentres } from './editing.js';
import { holidaysAt } from './holidays.js';

const anniversaryOf = (centre) =>
  [...holidaysAt(centre, 2027)].flatMap(([date, name]) => (/Anniversary/.test(name) ? date : [])).join();

const nzDate = (time) => new Date(time).toLocaleDateString('en-CA', { timeZone: 'Pacific/Auckland' });

/** The codes of the centres that buyers are told will open on a date. */
async function openOn({ api, clock }, date) {
  clock.set(`${date}T00:00:00Z`);
  const { items } = (await api.get('/centres')).body;
  return items
    .filter(({ openPeriods }) => openPeriods.some(({ opensAt }) => nzDate(opensAt) === date))
    .map(({ code }) => code);
}

test('each of the 32 centres keeps the anniversary day that its town observes', () => {
  const centres = readDemoCsv('centres.csv');
  const keeping = (day) => centres.filter((centre) => anniversaryOf(centre) === day).map(({ code }) => code);
  assert.deepEqual(
    Object.fromEntries(centres.map(anniversaryOf).map((day) => [day, keeping(day).join(' ')])),
    {
      '2027-01-25': 'WAG PMR MRO PET WLG',
      '2027-02-01': 'KKE WRE ALB HND AKL ONE OTA MNK HLZ TKO TUO TRG ROT WHK GIS NSN',
      '2027-03-08': 'NPL',
      '2027-03-22': 'DUD ZQN',
      '2027-03-30': 'IVC',
      '2027-09-27': 'TIU',
      '2027-10-22': 'NPE HST',
      '2027-11-01': 'BHE',
      '2027-11-12': 'CHC HBY',
      '2027-11-29': 'GMN',
    },
  );
});

test('a region is known however it is spelt, and a vague one is not guessed at', () => {
  for (const [region, day] of [
    ['HAWKES BAY', '2027-10-22'],
    ['Manawatu-Wanganui', '2027-01-25'],
    ['Central Otago', '2027-03-22'],
    ['Waikato / Bay of Plenty', '2027-02-01'],
    ['Otago and Southland', ''],
    ['Upper North', ''],
  ])
    assert.equal(anniversaryOf({ region }), day, region);
});

test('South Canterbury and Buller are told from the rest of their regions by where they are', () => {
  for (const [town, region, lat, lng, day] of [
    ['Ashburton', 'Canterbury', -43.9, 171.75, '2027-11-12'],
    ['Geraldine', 'Canterbury', -44.09, 171.24, '2027-09-27'],
    ['Westport', 'West Coast', -41.75, 171.6, '2027-02-01'],
    ['Hokitika', 'West Coast', -42.72, 170.97, '2027-11-29'],
  ])
    assert.equal(anniversaryOf({ region, lat, lng }), day, town);
});

test('anniversary days and Easter Sunday are closed, unless they are open dates', async (t) => {
  const shop = await startSampleShop(t);
  await load(shop.store, 'centres', csv('code,sunday', 'HBY,09:00-13:00'));
  assert.deepEqual(await openOn(shop, '2027-03-21'), ['HBY']);
  assert.deepEqual(await openOn(shop, '2027-03-27'), ['HBY']);
  assert.deepEqual(await openOn(shop, '2027-03-28'), []);
  assert.deepEqual(await openOn(shop, '2027-11-12'), ['TUO']);
  assert.deepEqual(await openOn(shop, '2028-01-31'), ['HBY']);

  await load(shop.store, 'centres', csv('code,open_dates', 'HBY,28/3/2027 | 25/10/2027 | 12/11/2027'));
  assert.deepEqual(await openOn(shop, '2027-03-28'), ['HBY']);
  assert.deepEqual(await openOn(shop, '2027-10-25'), ['HBY']);
  assert.deepEqual(await openOn(shop, '2027-11-12'), ['HBY', 'TUO']);
  assert.equal((await load(shop.store, 'centres', await exported(shop.store, 'centres'))).unchanged, 2);

  await load(shop.store, 'centres', csv('code,open_dates', 'HBY,none'));
  assert.deepEqual(await openOn(shop, '2027-11-12'), ['TUO']);
});

test('a date is never both open and closed', async (t) => {
  const { store } = await startSampleShop(t);
  const after = async (...lines) => {
    await load(store, 'centres', csv(...lines));
    const [{ openDates, closedDates }] = await readCentres(store);
    return [openDates, closedDates];
  };
  assert.deepEqual(await after('code,open_dates', 'HBY,1/2/2027'), [['2027-02-01'], []]);
  assert.deepEqual(await after('code,closed_dates', 'HBY,1/2/2027'), [[], ['2027-02-01']]);
  await assertFileRefused(
    store,
    'centres',
    csv('code,open_dates,closed_dates', 'HBY,8/2/2027,8/2/2027'),
    /Row 2, open_dates: 2027-02-08 is both/,
  );
});

test('staff are told of a region with no anniversary day, and of an open date with no hours', async (t) => {
  const { store, office } = await startOffice(t);
  const report = await load(store, 'centres', csv('code,region,open_dates', 'HBY,Mainland,28/3/2027'));
  for (const told of [JSON.stringify(report), (await office.get('/centres/1')).text]) {
    assert.match(told, /does not say which anniversary day Hornby keeps/);
    assert.match(told, /Hornby stays closed on 2027-03-28/);
  }
});

test('a centre’s page lists the holidays ahead, and takes open dates', async (t) => {
  const shop = await startOffice(t);
  const page = await shop.office.get('/centres/1');
  const save = (fields) => shop.office.post('/centres/1', { ...shownValues(page), ...fields });
  assert.match(
    page.text,
    /Easter Sunday Sun 28 Mar 2027 closed.*Canterbury Anniversary Day Fri 12 Nov 2027 closed/,
  );
  assert.match((await save({ open_dates: '1/2/2027' })).text, /2027-02-01 is both/);
  assert.match((await save({ open_dates: '12/11/2027' })).text, /Fri 12 Nov 2027 07:30-17:00/);
  assert.equal((await save({ open_dates: '25/10/2027' })).status, 409, 'the page is out of date');
  assert.deepEqual(await openOn(shop, '2027-11-12'), ['HBY', 'TUO']);
});
