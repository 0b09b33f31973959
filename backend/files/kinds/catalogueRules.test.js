import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBuyer, orderRequest } from '../../testing/buyers.js';
import {
  assertFileRefused,
  csv,
  exported,
  exportedRows,
  load,
  startSampleShop,
  withSamples,
} from '../../testing/files.js';
import { openTestStore } from '../../testing/store.js';
import { describeReport } from '../report.js';

const HEADER = 'sku,product_code,name,brand,category,price,options';

async function sampleCatalogue(t) {
  const store = await withSamples(await openTestStore(t));
  return {
    loads: (...lines) => load(store, 'catalogue', csv(...lines)),
    refuses: (lines, message) => assertFileRefused(store, 'catalogue', csv(...lines), message),
    column: async (name) =>
      Object.fromEntries((await exportedRows(store, 'catalogue')).map((row) => [row.sku, row[name]])),
  };
}

test('no row puts a variant on sale at $0', async (t) => {
  const { loads, refuses } = await sampleCatalogue(t);
  const cause = /Row 2, price: Nothing can be on sale at \$0/;
  await refuses(['sku,price', 'GLV-M,0'], cause);
  await refuses([HEADER, 'V,V,Vest,Kauri,Safety,$0.00,'], cause);

  await loads('sku,price,active,product_active', 'GLV-M,0,no,', '0017,0,,no');
  await refuses(['sku,active', 'GLV-M,yes'], cause);
  await refuses(['sku,product_active', '0017,yes'], cause);
  await refuses(['sku,product_code,size', '0017,GLV,S'], cause);
  assert.equal((await loads('sku,price,active', 'GLV-M,0.01,yes')).updated, 1);
});

test('a variant stored at $0 is kept, and cannot be ordered until it has a price', async (t) => {
  const shop = await startSampleShop(t);
  const { store, api } = shop;
  const free = { ...shop.variants['GLV-M'], priceCents: 0 };
  await store.db.updateTable('variants').set({ priceCents: 0 }).where('sku', '!=', 'GLV-L').execute();
  await load(store, 'catalogue', csv('sku,description', 'GLV-L,Warm', '0017,Sharp'));

  assert.deepEqual(
    (await api.get('/products')).body.items.map(({ name, fromPriceCents, qty }) => [
      name,
      fromPriceCents,
      qty,
    ]),
    [['Rigger Glove', 1999, 1250]],
  );
  assert.deepEqual(
    (await api.get('/products/1')).body.variants.map(({ sku }) => sku),
    ['GLV-L'],
  );
  const buyer = await addBuyer(shop, { creditLimitCents: 100_000 });
  const { status, body } = await buyer.order(orderRequest([[free, 5]]));
  assert.equal(status, 409);
  assert.match(JSON.stringify(body), /"reason":"inactive"/);

  const report = await load(store, 'catalogue', await exported(store, 'catalogue'));
  assert.equal(report.unchanged, 3);
  assert.match(describeReport(report, ''), /"GLV-M" is still \$0, so buyers cannot order it/);
  await load(store, 'catalogue', csv('sku,price', 'GLV-M,2'));
  assert.equal((await buyer.order(orderRequest([[{ ...free, priceCents: 200 }, 5]]))).status, 201);
});

test('prices that halve or double come first in the report', async (t) => {
  const { loads } = await sampleCatalogue(t);
  const report = await loads('sku,price', 'GLV-M,39.97', 'GLV-L,39.98', '0017,12.99');
  assert.deepEqual(describeReport(report, 'Preview.', { withChanges: true }).split('\n').slice(1, 5), [
    'Prices that halve or double:',
    '  Row 3: "GLV-L": $19.99 to $39.98',
    '  Row 4: "0017": $1,299.00 to $12.99',
    'Changes:',
  ]);
});

test('a price titled as including GST is refused, unless the file also has the price without', async (t) => {
  const { loads, refuses, column } = await sampleCatalogue(t);
  for (const title of ['Price incl. GST', 'Sell Price (inc GST)', 'GST-inclusive price', 'RRP including tax'])
    await refuses([`sku,name,${title}`, 'GLV-M,Glove,23'], /includes GST/);
  await loads('sku,Price incl GST,Price excl GST', 'GLV-M,23,20');
  assert.equal((await column('price'))['GLV-M'], '20.00');
});

test('codes, brands and options match in any case, and keep their spelling', async (t) => {
  const { loads, column } = await sampleCatalogue(t);
  const report = await loads(
    HEADER,
    'glv-m,glv,,TOTARA,,21,SIZE: M',
    'GLV-S,Glv,,,,21,size: S',
    'V-S,V,Vest,KAURI,safety,5,size: S | Fit: Slim',
    'V-M,v,,kauri,,5,Size: M | FIT: slim',
    'A,A,Axe,Acme,Safety,5,',
    'B,B,Bar,ACME,Safety,5,',
  );
  assert.deepEqual([report.added, report.updated], [5, 1]);
  assert.deepEqual([...new Set(Object.values(await column('brand')))], ['Tōtara', 'Kauri', 'Acme']);
  assert.deepEqual([...new Set(Object.values(await column('product_code')))], ['GLV', 'SAW', 'V', 'A', 'B']);
  const options = await column('options');
  assert.deepEqual(
    ['GLV-M', 'GLV-S', 'V-S', 'V-M'].map((sku) => options[sku]),
    ['Size: M', 'Size: S', 'Size: S | Fit: Slim', 'Size: M | Fit: Slim'],
  );
});

test('a SKU or product code that has lost its zeros is refused, unless the file has both', async (t) => {
  const { loads, refuses } = await sampleCatalogue(t);
  await loads(HEADER, 'A,00417,Axe,Kauri,Safety,5,');
  await refuses(['sku,price', '17,5'], /Row 2, sku: "17" is "0017" without its leading zeros, which Excel/);
  await refuses([HEADER, '17,S2,Saw,Kauri,Safety,5,'], /Row 2, sku: .*Excel/);
  await refuses([HEADER, 'A,417,Axe,Kauri,Safety,5,'], /Row 2, product_code: "417" is "00417" .*Excel/);
  const report = await loads(HEADER, '17,417,Bar,Kauri,Safety,5,', '0017,,,,,,', 'A,00417,,,,,');
  assert.deepEqual([report.added, report.unchanged], [1, 2]);
});

test('Size and Colour may be columns, and each leaves the other options alone', async (t) => {
  const { loads, refuses, column } = await sampleCatalogue(t);
  await loads(
    `${HEADER},Size,Color`,
    'V-S,V,Vest,Kauri,Safety,5,,S,Navy',
    'V-M,V,,,,5,,M,Navy',
    'B-9,B,Boot,Kauri,Safety,5,Width: Wide | Color: Tan,9.5,',
  );
  await loads('sku,colour', 'V-M,Red', 'B-9,Black', 'V-S,');
  const options = await column('options');
  assert.deepEqual(
    [options['V-S'], options['V-M'], options['B-9']],
    ['Size: S | Colour: Navy', 'Size: M | Colour: Red', 'Width: Wide | Color: Black | Size: 9.5'],
  );
  await refuses(['sku,options,size', 'GLV-M,size: M,S'], /Row 2, size: The options column says "M"/);
  await refuses(['sku,size', 'GLV-M,L'], /same options/);
  await refuses(['sku,size', 'GLV-M,S | M'], /Row 2, size: Give one value/);
});

test("other systems' titles are understood, and a missing column is named beside those found", async (t) => {
  const { loads, refuses } = await sampleCatalogue(t);
  assert.equal((await loads('Item Code,Sell Price', 'GLV-M,21')).updated, 1);
  await refuses(
    ['Part No,Product Code,Name,Brand,Category,Amount', 'A,A,Axe,Kauri,Safety,5', 'B,B,Bar,Kauri,Safety,5'],
    /Row 2, price: .*The price column is missing.*"Part No".*"Amount"\.$/,
  );
});

test("a product's name has up to 200 characters", async (t) => {
  const { loads, refuses } = await sampleCatalogue(t);
  assert.equal((await loads('sku,name', `0017,${'x'.repeat(200)}`)).updated, 1);
  await refuses(['sku,name', `0017,${'x'.repeat(201)}`], /Row 2, name: .*200/);
});
