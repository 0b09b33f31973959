import assert from 'node:assert/strict';
import { test } from 'node:test';
import { csv, everything, exportedRows, load, picture } from '../../testing/files.js';
import { shownValues, startOffice } from '../../testing/office.js';

const HAT = { name: 'Hard Hat', brand: 'Kauri', code: 'HAT', categoryId: '1', active: 'yes' };

const marked = ({ html }) => [...html.matchAll(/name="([^"]+)" aria-invalid/g)].map(([, name]) => name);

const newVariants = (...rows) =>
  Object.fromEntries(
    rows.flatMap((row, at) => Object.entries(row).map(([name, text]) => [`new${at}.${name}`, text])),
  );

test('no form puts a variant on sale at $0', async (t) => {
  const { office, store } = await startOffice(t);
  async function refuses(path, typed, field) {
    const before = await everything(store);
    const page = await office.post(path, typed);
    assert.match(page.text, /Nothing can be on sale at \$0/);
    assert.deepEqual(marked(page), [field]);
    assert.deepEqual(await everything(store), before);
  }
  const saves = async (path, typed) => assert.match((await office.post(path, typed)).text, /Saved\./);

  await refuses('/products/new', { ...HAT, ...newVariants({ sku: 'HAT', price: '0' }) }, 'new0.price');
  await refuses('/products/1/variants', { 'v1.price': '$0.00' }, 'v1.price');
  await saves('/products/1/variants', { 'v1.price': '0', 'v1.active': 'no' });
  await refuses('/products/1/variants', { 'v1.active': 'yes' }, 'v1.price');
  await saves('/products/1', { active: 'no' });
  await saves('/products/1/variants', { 'v1.active': 'yes' });
  await refuses('/products/1', { active: 'yes' }, 'active');
});

test('a variant stored at $0 is listed for staff until it has a price', async (t) => {
  const { office, store } = await startOffice(t);
  await store.db.updateTable('variants').set({ priceCents: 0 }).where('sku', '=', 'GLV-M').execute();
  assert.match((await office.get('/products')).text, /cannot order 1 variant priced at \$0/);
  const { text } = await office.get('/products?unpriced=yes');
  assert.match(text, /Rigger Glove Tōtara At \$0: GLV-M GLV Safety > Gloves 2 \$19.99/);
  assert.doesNotMatch(text, /Saw/);

  assert.match((await office.post('/products/1/variants', { 'v2.price': '21' })).text, /Saved.*Not on sale/);
  await office.post('/products/1/variants', { 'v1.price': '21' });
  assert.doesNotMatch((await office.get('/products')).text, /\$0/);
});

test("a form follows the catalogue's spellings, and adds no code that looks like a stored one", async (t) => {
  const { office, store } = await startOffice(t);
  const sized = (sku, options) => ({ sku, options, price: '5' });
  const clashing = newVariants(
    sized('glv-m', 'Size: S'),
    sized('17', 'Size: M'),
    sized('HAT-L', 'Size: L'),
    sized('hat-l', 'Size: XL'),
  );
  const page = await office.post('/products/new', { ...HAT, code: 'glv', ...clashing });
  assert.deepEqual(marked(page), ['code', 'new0.sku', 'new1.sku', 'new3.sku']);
  assert.match(page.text, /"17" is "0017" without its leading zeros, which Excel drops/);
  assert.match(page.html, /value="hat-l"[^]*name="new4.sku"/);

  await office.post('/products/new', { ...HAT, brand: 'KAURI', ...newVariants(sized('HAT', 'SIZE: M')) });
  await office.post('/products/1/variants', { 'v1.sku': 'Glv-M', ...newVariants(sized('GLV-S', 'size: S')) });
  assert.deepEqual(
    (await exportedRows(store, 'catalogue')).map(({ sku, brand, options }) => [sku, brand, options]),
    [
      ['Glv-M', 'Tōtara', 'Size: M'],
      ['GLV-L', 'Tōtara', 'Size: L'],
      ['GLV-S', 'Tōtara', 'Size: S'],
      ['0017', 'Kauri', ''],
      ['HAT', 'Kauri', 'Size: M'],
    ],
  );
});

test('a thousand variants are added in one save, and changed in another', async (t) => {
  const { office, store } = await startOffice(t);
  const rows = Array.from({ length: 1000 }, (_, at) => ({
    sku: `HAT-${at}`,
    options: `Size: ${at} mm | Colour: Hi-vis orange`,
    price: '5',
    warehouseQty: '2',
  }));
  const page = await office.post('/products/new', { ...HAT, ...newVariants(...rows) });
  const form = shownValues(page);
  for (const name of Object.keys(form)) if (/^v\d+\.price$/.test(name)) form[name] = '6';
  assert.match((await office.post(`${page.path}/variants`, form)).text, /Saved\..*and 950 more variants/);
  assert.deepEqual(
    (await exportedRows(store, 'catalogue')).slice(3).map((row) => [row.sku, row.price, row.warehouse_qty]),
    rows.map(({ sku }) => [sku, '6.00', '2']),
  );
});

test("a page left open does not undo a colleague's change to a product or its pictures", async (t) => {
  const { office, store } = await startOffice(t);
  const upload = async (colour) =>
    office.upload('/products/1/pictures', {}, [['pictures', 'a.png', await picture(colour)]]);
  const shown = shownValues(await upload('orange'));
  await upload('teal');
  await load(store, 'catalogue', csv('sku,name,price', 'GLV-M,Renamed,30'));

  const before = await everything(store);
  for (const [form, typed] of [
    ['', { name: 'Mine' }],
    ['/variants', { 'v1.price': '25' }],
    ['/pictures/remove', { picture: shown.pictures }],
    ['/pictures/first', { picture: shown.pictures }],
  ]) {
    assert.equal((await office.post(`/products/1${form}`, { ...shown, ...typed })).status, 409, form);
  }
  assert.deepEqual(await everything(store), before);
});

test("a page left open does not undo a colleague's change to a category", async (t) => {
  const { office, store } = await startOffice(t);
  const page = await office.post('/categories/new', { name: 'Hats' });
  const [shown, files] = [shownValues(page), [['picture', 'a.png', await picture()]]];
  await office.post(page.path, { name: 'Helmets' });
  await office.upload(`${page.path}/picture`, {}, files);

  const before = await everything(store);
  assert.equal((await office.upload(`${page.path}/picture`, shown, files)).status, 409);
  for (const form of ['', '/picture/remove', '/remove'])
    assert.equal((await office.post(page.path + form, { ...shown, name: 'Caps' })).status, 409, form);
  assert.deepEqual(await everything(store), before);
});

test("History uses the forms' words, and the categories page counts what is under each", async (t) => {
  const { office } = await startOffice(t);
  assert.match(
    (await office.post('/products/2', { code: 'SAW2', categoryId: '2', specs: 'Teeth: 8' })).text,
    /Product code "SAW" to "SAW2"; Category "Engineering" to "Safety > Gloves"; Specifications "" to "Teeth: 8"/,
  );
  assert.match(
    (await office.post('/categories/2', { parentId: '3', sortOrder: '4' })).text,
    /Gloves: Inside "Safety" to "Engineering"; Position "0" to "4"/,
  );
  assert.match(
    (await office.get('/categories')).text,
    /Safety 0 0 products Engineering 0 2 products Engineering > Gloves 4 2 products/,
  );
});
