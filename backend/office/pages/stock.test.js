import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../core/time.js';
import { csv, load, onHand } from '../../testing/files.js';
import { shownValues, startOffice } from '../../testing/office.js';

test('stock shows on hand, held and available, and an edit sets on hand only', async (t) => {
  const { office, order, api } = await startOffice(t);
  await order();
  assert.match((await office.get('/stock?q=glv-m')).text, /GLV-M Rigger Glove Size: M 7 0 3/);
  const shown = shownValues(await office.get('/stock/1'));
  assert.deepEqual([shown.at0, shown.at1], ['10', '0']);

  assert.match(
    (await office.post('/stock/1', { ...shown, at0: '20', at1: '-1' })).text,
    /cannot be negative/,
  );
  const page = await office.post('/stock/1', { ...shown, at0: '1,250' });
  assert.match(page.text, /On hand at Warehouse 3 1,247.*Warehouse 10 to 1250 [^·]+· staff@example.com/);
  assert.equal((await api.get('/variants?ids=1')).body.items[0].warehouseQty, 1247);
});

test('saving a page that was opened before a dispatch does not bring the goods back', async (t) => {
  const { office, order, store } = await startOffice(t);
  const { path } = await order();
  const shown = shownValues(await office.get('/stock/1'));
  for (const status of ['processing', 'dispatched']) await office.post(`${path}/status`, { status });
  await office.post('/stock/1', { ...shown, at1: '4' });
  const levels = await onHand(store);
  assert.deepEqual([levels['GLV-M@warehouse'], levels['GLV-M@HBY']], [7, 4]);
});

test('a figure that has changed since the page was opened is not overwritten unseen', async (t) => {
  const { office, store } = await startOffice(t);
  const shown = shownValues(await office.get('/stock/1'));
  await office.post('/stock/1', { ...shown, at0: '2' });
  const page = await office.post('/stock/1', { ...shown, at0: '9' });
  assert.deepEqual([page.status, (await onHand(store))['GLV-M@warehouse']], [409, 2]);
  assert.match(page.text, /changed to "2".* 10 Mar 2027/);
});

test('a location is flagged once no file has counted it for four days', async (t) => {
  const { office, store, clock } = await startOffice(t);
  const count = (place, ago) =>
    load(store, 'stock', csv(`sku,${place}`, 'GLV-M,0'), { countedAt: clock.now() - ago });
  await count('warehouse', 0);
  await count('warehouse', 9 * DAY);
  await count('Hornby', 4 * DAY - HOUR);
  assert.match(
    (await office.get('/stock')).text,
    /counted Taupō in the last 4 days.*Taupō No count on record Overdue Warehouse 10 Mar[^O]+Hornby 6 Mar/,
  );

  clock.advance(HOUR);
  await office.post('/stock/1', { at1: '4' });
  assert.match((await office.get('/stock')).text, /counted Hornby, Taupō in the last 4 days/);
});

test('a centre that has closed for good is neither flagged nor counted as available', async (t) => {
  const { office, store } = await startOffice(t);
  await load(store, 'stock', csv('sku,warehouse,Hornby', 'GLV-M,10,4'));
  await load(store, 'centres', csv('code,active', 'HBY,no', 'TUO,no'));
  const { text } = await office.get('/stock?q=glv-m');
  assert.doesNotMatch(text, /Overdue|Taupō/);
  assert.match(text, /Size: M 10 0 0/);
  assert.match((await office.get('/stock/1')).text, /Hornby \(closed\)(?!.*Taupō)/);
});

test("a centre's details, hours and closed dates reach buyers", async (t) => {
  const { office, api, clock } = await startOffice(t);
  const shown = shownValues(await office.get('/centres/1'));
  assert.match((await office.post('/centres/1', { ...shown, name: 'taupo' })).text, /already means Taupō/);
  assert.match(
    (await office.post('/centres/1', { ...shown, weekdays: '9-5' })).text,
    /should be like 07:30-17:00/,
  );
  await office.post('/centres/1', {
    ...shown,
    weekdays: '6am to 4pm',
    saturday: '',
    closed_dates: '10/3/2027\r\n11/3/2027',
  });
  await office.post('/centres/new', {
    code: 'NPE',
    name: 'Napier',
    region: "Hawke's Bay",
    island: 'North',
    lat: '-39.49',
    lng: '176.91',
  });

  clock.advance(1000);
  const { items } = (await api.get('/centres')).body;
  const hornby = items.find(({ code }) => code === 'HBY');
  assert.deepEqual([items.length, hornby.weekdays, hornby.saturday], [3, '06:00-16:00', 'closed']);
  assert.equal(Date.parse(hornby.openPeriods[0].opensAt), Date.parse('2027-03-12T06:00+13:00'));
  assert.match((await office.get('/centres?q=taupo')).text, /Sunday Taupō TUO [^H]*$/);
});
