import assert from 'node:assert/strict';
import { test } from 'node:test';
import { orderRequest } from '../testing/buyers.js';
import { csv, exportedRows, load, onHand, SAMPLES } from '../testing/files.js';
import { shownValues, startOffice } from '../testing/office.js';
import { startReleasedServer } from '../testing/released.js';

const setActive = (store, active) => load(store, 'centres', csv('code,active', `HBY,${active}`));
const listed = async (api) => (await api.get('/centres')).body.items.map(({ code }) => code);

/** The sample shop, with 20 gloves at Hornby. */
async function startShop(t) {
  const shop = await startOffice(t);
  await load(shop.store, 'stock', csv('sku,location,qty', 'GLV-M,HBY,20'));
  shop.clock.advance(1000);
  return { ...shop, centre: shop.centres.HBY, glove: shop.variants['GLV-M'] };
}

test('a hidden centre leaves the buyers’ list, stays hidden under an older file, and can come back', async (t) => {
  const { store, api, centre } = await startShop(t);
  await setActive(store, 'no');
  await load(store, 'centres', SAMPLES.centres);
  assert.deepEqual(await listed(api), ['TUO']);
  assert.deepEqual((await api.get('/centres')).body.closedForGood, [
    { id: String(centre.id), name: 'Hornby' },
  ]);
  assert.deepEqual(
    (await exportedRows(store, 'centres')).map(({ active }) => active),
    ['no', 'yes'],
  );
  await setActive(store, 'yes');
  assert.deepEqual(await listed(api), ['HBY', 'TUO']);
});

test('a cart that names a hidden centre is kept and can browse, but cannot order there', async (t) => {
  const { store, api, buyer, centre, glove } = await startShop(t);
  await setActive(store, 'no');
  const lines = [{ variantId: String(glove.id), qty: 3 }];
  await buyer.put('/cart', { lines, deliveryType: 'pickup', centreId: String(centre.id), revision: 0 });
  const { items } = (await api.get(`/products?centreId=${centre.id}`)).body;
  assert.deepEqual(
    items.map(({ qty }) => qty),
    [0, 0],
  );
  assert.equal((await api.get(`/products?centreId=${centre.id}&inStock=true`)).body.total, 0);

  const { status, body } = await buyer.order(orderRequest([[glove, 3]], { centre }));
  assert.equal(status, 422);
  assert.match(JSON.stringify(body), /Hornby has closed for good. Choose another trade centre, or courier/);
  assert.equal((await buyer.get('/cart')).body.lines[0].qty, 3);
});

test('an order whose reply was lost is still found after its centre is hidden', async (t) => {
  const { store, buyer, centre, glove } = await startShop(t);
  const key = crypto.randomUUID();
  const send = async () => (await buyer.order(orderRequest([[glove, 3]], { centre }), key)).body.order.number;
  const number = await send();
  await setActive(store, 'no');
  assert.equal(await send(), number);
});

test('a hidden centre’s open orders are named to staff until they are finished', async (t) => {
  const { store, office, order, buyer, centre } = await startShop(t);
  const { number, path } = await order({ centre });
  const reminder = new RegExp(`Hornby is hidden, but has 1 open order \\(${number}\\)`);
  assert.match(JSON.stringify(await setActive(store, 'no')), reminder);
  for (const page of ['/centres', `/centres/${centre.id}`])
    assert.match((await office.get(page)).text, reminder);
  assert.match((await office.get(`/orders?centre=${centre.id}`)).text, new RegExp(number));

  for (const status of ['processing', 'ready_for_pickup', 'collected'])
    await office.post(`${path}/status`, { status });
  const { body } = await buyer.get(path);
  assert.deepEqual([body.status, body.centre.name], ['collected', 'Hornby']);
  assert.doesNotMatch((await office.get('/centres')).text, /open order/);
});

test('a stock file that still has rows for a hidden centre loads, and buyers see none of them', async (t) => {
  const { store, api, glove } = await startShop(t);
  await setActive(store, 'no');
  await load(store, 'stock', csv('sku,location,qty', 'GLV-M,Hornby,5', 'GLV-M,TUO,15'));
  assert.equal((await onHand(store))['GLV-M@HBY'], 5);
  const { items } = (await api.get(`/centres?variantIds=${glove.id}`)).body;
  assert.deepEqual(
    items.map(({ stock }) => stock[glove.id]),
    [15],
  );
});

test('a page opened before a centre was hidden does not bring it back', async (t) => {
  const { api, office, centre } = await startShop(t);
  const path = `/centres/${centre.id}`;
  const shown = shownValues(await office.get(path));
  await office.post(path, { ...shown, active: 'no' });
  await office.post(path, { ...shown, phone: '03 000 0009' });
  assert.deepEqual(await listed(api), ['TUO']);
  assert.match((await office.get('/centres')).text, /Hornby HBY Canterbury Closed for good/);
});

test('the centres of a store that version 1 wrote still trade, with their closed dates', async (t) => {
  const { api, store } = await startReleasedServer(t);
  assert.deepEqual(await listed(api), ['HBY', 'TUO']);
  const [hornby] = await exportedRows(store, 'centres');
  assert.deepEqual([hornby.closed_dates, hornby.open_dates, hornby.active], ['2027-02-01', '', 'yes']);
});
