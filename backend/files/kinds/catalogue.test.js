import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import {
  assertFileRefused,
  csv,
  everything,
  exportedRows,
  load,
  onHand,
  picture,
  SAMPLES,
  withSamples,
  workbook,
} from '../../testing/files.js';
import { startTestServer } from '../../testing/server.js';
import { openTestStore } from '../../testing/store.js';
import { importFile } from '../importer.js';

const HEADER = 'sku,product_code,name,brand,category,price,options';

const bySku = async (store) =>
  Object.fromEntries((await exportedRows(store, 'catalogue')).map((row) => [row.sku, row]));

async function productNamed({ api }, q) {
  const { body } = await api.get(`/products?q=${q}`);
  return (await api.get(`/products/${body.items[0].id}`)).body;
}

test('a running server sells what a catalogue file adds and changes', async (t) => {
  const server = await startTestServer(t);
  await withSamples(server.store);
  const glove = await productNamed(server, 'rigger');
  assert.deepEqual(
    [glove.brand, glove.description, glove.specs, glove.standards, glove.optionNames],
    [
      'Tōtara',
      'Tough, and warm',
      { Material: 'Leather', Cuff: 'Short' },
      ['AS/NZS 2161', 'EN 388'],
      ['Size'],
    ],
  );
  assert.deepEqual(
    glove.variants.map(({ sku, priceCents, warehouseQty, options }) => [
      sku,
      priceCents,
      warehouseQty,
      options.Size,
    ]),
    [
      ['GLV-M', 1999, 10, 'M'],
      ['GLV-L', 1999, 1250, 'L'],
    ],
  );

  await load(server.store, 'catalogue', csv('sku,price,active', 'GLV-M,21,', 'GLV-L,,no'));
  server.clock.advance(1000);
  const { variants } = await productNamed(server, 'rigger');
  assert.deepEqual(
    variants.map(({ sku, priceCents }) => [sku, priceCents]),
    [['GLV-M', 2100]],
  );
});

test('new top-level categories come in the usual order, and are matched without case or macrons', async (t) => {
  const { store, api } = await startTestServer(t);
  const names = [
    'Abrasives',
    'Packaging',
    'Uniforms',
    'Workwear > Pōtae',
    'workwear>potae',
    'Engineering',
    'Safety',
  ];
  await load(
    store,
    'catalogue',
    csv(HEADER, ...names.map((name, at) => `S${at},P${at},Item,Kauri,${name},1,`)),
  );
  const { items } = (await api.get('/categories')).body;
  assert.deepEqual(
    items.filter(({ parentId }) => !parentId).map(({ name }) => name),
    ['Safety', 'Engineering', 'Workwear', 'Uniforms', 'Packaging', 'Abrasives'],
  );
  assert.deepEqual(
    items.filter(({ parentId }) => parentId).map(({ name }) => name),
    ['Pōtae'],
  );
});

test('absent rows, absent columns and blank cells change nothing', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const before = await bySku(store);
  const report = await load(
    store,
    'catalogue',
    csv('sku,name,brand,price,warehouse_qty', 'GLV-L,,Totara,20.50,3', '0017,,,,'),
  );
  assert.deepEqual(await bySku(store), { ...before, 'GLV-L': { ...before['GLV-L'], price: '20.50' } });
  assert.deepEqual([report.added, report.updated, report.unchanged], [0, 1, 1]);
  assert.equal(report.changes.items[0].message, '"GLV-L": price "19.99" to "20.50"');
  assert.match(report.notes.items[0].message, /only for new SKUs/);
});

test("a product's own fields may be on any one of its rows", async (t) => {
  const store = await openTestStore(t);
  await load(
    store,
    'catalogue',
    csv(HEADER, 'A1,A,,,,1,Size: S', 'B1,B,Box,Kauri,Packaging,1,', 'A2,A,Vest,Kauri,Safety,1,Size: M'),
  );
  assert.equal((await bySku(store)).A1.name, 'Vest');
});

test('SKUs are text', async (t) => {
  const store = await openTestStore(t);
  const skus = ['0017', '17', '90.750', '90.75', 'ab', 'AB'];
  await load(
    store,
    'catalogue',
    csv(HEADER, ...skus.map((sku, at) => `${sku},P${at},Bolt,Kauri,Engineering,${at + 1},`)),
  );
  assert.deepEqual(
    (await exportedRows(store, 'catalogue')).map(({ sku, price }) => [sku, Number(price)]),
    skus.map((sku, at) => [sku, at + 1]),
  );
  await assertFileRefused(
    store,
    'catalogue',
    csv(HEADER, '9.42E+12,Q,Bolt,Kauri,Engineering,1,'),
    /Row 2, sku: Excel changed/,
  );
  await assertFileRefused(
    store,
    'catalogue',
    await workbook([
      ['sku', 'price'],
      [90.75, 5],
    ]),
    /Excel changed.*"90.750"/,
  );
});

test('a bad row refuses the whole file, naming rows, columns and causes', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const good = 'OK,OK,Tape,Kauri,Packaging > Tape,1,';
  const refuses = (rows, messages) =>
    assertFileRefused(store, 'catalogue', csv(HEADER, good, ...rows), messages);

  await refuses(
    ['GLV-M,,,,,5,', 'GLV-M,,,,,6,'],
    /Row 4, price: Rows 3 and 4 give different values for "GLV-M"/,
  );
  await refuses(['GLV-M,,One,,,,', 'GLV-L,,Other,,,,'], /Rows 3 and 4 give different values for "GLV"/);
  await refuses(
    ['A,P,Vest,Kauri,Safety,1,Size: L | Colour: Navy', 'B,P,,,,1,Colour: navy | Size: L'],
    /\(row 3\) and "B" \(row 4\) have the same options/,
  );
  await refuses(['GLV-X,GLV,,,,1,Size: L'], /"GLV-L" \(already in the store\) and "GLV-X" \(row 3\)/);
  await refuses(['GLV-X,GLV,,,,1,Colour: Red'], /same option names/);
  await refuses(['NEW,,,,,1,'], /Row 3, product_code: "NEW" is a new SKU/);
  await refuses(['NEW,GLV,,,,,Size: S'], /Row 3, price: "NEW" is a new SKU/);
  await refuses(['NEW,NEW,Vest,,,1,'], [/Row 3, brand/, /Row 3, category/]);
  await refuses(
    [',P,Vest,Kauri,Safety,1,', 'B,P,Vest,Kauri,Safety >,-1,Large'],
    [/Row 3, sku/, /Row 4, category/, /Row 4, price/, /Row 4, options/],
  );
});

test('a SKU may repeat with the same values, replace an inactive one, or move to another product', async (t) => {
  const store = await withSamples(await openTestStore(t));
  await load(
    store,
    'catalogue',
    csv(`${HEADER},active`, 'GLV-L,,,,,,,no', 'GLV-L2,GLV,,,,5,Size: L,', 'GLV-L2,GLV,,,,5.00,Size: L,'),
  );
  await load(store, 'catalogue', csv(HEADER, 'GLV-M,,,,,7,', 'GLV-M,MITT,Mitt,Kauri,Safety,,Hand: Left'));
  const rows = await bySku(store);
  assert.deepEqual([rows['GLV-L'].active, rows['GLV-L2'].active, rows['GLV-M'].name], ['no', 'yes', 'Mitt']);
  assert.equal((await onHand(store))['GLV-M@warehouse'], 10);
});

test('a dry run reports what would change, and changes nothing', async (t) => {
  const store = await openTestStore(t);
  const before = await everything(store);
  const report = await load(store, 'catalogue', SAMPLES.catalogue, { dryRun: true });
  assert.equal(report.added, 3);
  assert.ok(report.changes.items.some(({ message }) => message === 'New category "Safety > Gloves"'));
  assert.deepEqual(await everything(store), before);
});

test('pictures come from beside the file, and a bad one refuses it', async (t) => {
  const server = await startTestServer(t);
  const { store } = server;
  const folder = join(server.env.DATA_DIR, 'files');
  await mkdir(join(folder, 'photos'), { recursive: true });
  await writeFile(join(folder, 'front.png'), await picture('orange'));
  await writeFile(join(folder, 'photos', 'back.png'), await picture('teal'));
  await writeFile(join(folder, 'cut.png'), (await picture('red', 400)).subarray(0, 200));
  await writeFile(join(folder, '..', 'outside.png'), await picture('blue'));
  async function importWith(images) {
    await writeFile(join(folder, 'c.csv'), csv(`${HEADER},images`, `V,V,Vest,Kauri,Safety,1,,${images}`));
    return importFile(store, 'catalogue', join(folder, 'c.csv'));
  }

  const before = await everything(store);
  await assert.rejects(
    importWith('front.png | gone.png'),
    /Row 2, images: "gone.png": There is no such file/,
  );
  await assert.rejects(importWith('front.png | cut.png'), /"cut.png": That file is not a picture/);
  await assert.rejects(importWith('../outside.png'), /a file beside this one/);
  await assert.rejects(importWith(join(folder, 'front.png')), /a file beside this one/);
  assert.deepEqual(await everything(store), before);

  await importWith('front.png | photos\\back.png');
  const { imageUrls } = await productNamed(server, 'vest');
  assert.equal(imageUrls.length, 2);
  assert.equal((await fetch(server.url + imageUrls[1])).headers.get('content-type'), 'image/webp');
  assert.equal((await importWith('front.png | photos/back.png')).unchanged, 1);
});
