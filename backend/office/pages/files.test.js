import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../core/time.js';
import { stopWorkers } from '../../files/background.js';
import { EXPORT_KINDS, MOST_FILE_BYTES } from '../../files/limits.js';
import { csv, exported, exportedRows, onHand, picture, SAMPLES, workbook } from '../../testing/files.js';
import { buttons, startOffice } from '../../testing/office.js';

async function fileShop(t) {
  const shop = await startOffice(t);
  const { office, store } = shop;
  return {
    ...shop,
    preview: async (kind, file, fields, pictures = []) =>
      office.settled(
        await office.upload('/files', { kind, ...fields }, [['file', 'today.csv', file], ...pictures]),
      ),
    apply: async (page) => office.settled(await office.post(`${page.path}/apply`)),
    async keptParts() {
      await stopWorkers(store);
      return (await store.db.selectFrom('importUploads').select('part').execute()).length;
    },
  };
}

test('a file is previewed, then applied once', async (t) => {
  const { office, store, preview, keptParts } = await fileShop(t);
  const before = await exported(store, 'stock');
  const page = await preview('stock', `${SAMPLES.stock}Total,,1261\n`);
  assert.match(
    page.text,
    /3 updated, 1 unchanged, 1 skipped.*"Total" is not a SKU.*"GLV-M" at Warehouse: 10 to 4/,
  );
  assert.equal(await exported(store, 'stock'), before);

  const presses = await Promise.all([office.post(`${page.path}/apply`), office.post(`${page.path}/apply`)]);
  assert.deepEqual(presses.map(({ status }) => status).sort(), [200, 409]);
  assert.match(
    (await office.settled(await office.get(page.path))).text,
    /Imported. Stock figures: 0 added, 3 updated/,
  );
  assert.equal((await onHand(store))['GLV-M@HBY'], 1250);
  assert.match((await office.get('/files')).text, /today.csv Stock [^@]+ staff@example.com Imported/);
  assert.equal(await keptParts(), 0);
});

test('a faulty or discarded file cannot be applied', async (t) => {
  const { office, store, preview, apply, keptParts } = await fileShop(t);
  const before = await exported(store, 'catalogue');
  const faulty = await preview('catalogue', csv('sku,price', 'GLV-M,5', 'GLV-L,free'));
  assert.match(faulty.text, /Nothing was changed.* 3 price "free" is not a number/);
  assert.deepEqual(buttons(faulty), []);

  const discarded = await preview('catalogue', csv('sku,price', 'GLV-M,5'));
  await office.post(`${discarded.path}/discard`);
  for (const page of [faulty, discarded]) assert.equal((await apply(page)).status, 409);
  assert.match(
    (await preview('catalogue', 'x', { countedAt: '6:00' })).text,
    /Only a stock file has a count time/,
  );
  assert.match((await preview('stock', Buffer.alloc(MOST_FILE_BYTES + 1))).text, /over 100 MB/);
  assert.deepEqual([await exported(store, 'catalogue'), await keptParts()], [before, 0]);
});

test('goods that leave between the upload and Apply are taken off', async (t) => {
  const { office, store, clock, order, preview, apply } = await fileShop(t);
  const { path } = await order();
  const page = await preview(
    'stock',
    await workbook([
      ['sku', 'warehouse'],
      ['GLV-M', 20],
    ]),
  );
  clock.advance(HOUR);
  for (const status of ['processing', 'dispatched']) await office.post(`${path}/status`, { status });
  clock.advance(HOUR);
  await apply(page);
  assert.equal((await onHand(store))['GLV-M@warehouse'], 17);
  assert.match(
    (await preview('stock', csv('sku,warehouse', 'GLV-M,30'), { countedAt: '10:30' })).text,
    /17 to 27/,
  );
});

test('a price that halves or doubles is shown above Apply', async (t) => {
  const { preview } = await fileShop(t);
  const { text } = await preview('catalogue', csv('sku,price', 'GLV-M,21', '0017,1'));
  assert.match(text, /halve or double Row Column Detail 3 "0017": \$1,299.00 to \$1.00 .* Apply /);
});

test("a catalogue's pictures are uploaded with it", async (t) => {
  const { api, clock, preview, apply } = await fileShop(t);
  const file = csv('sku,images', 'GLV-M,photos/Glove.png');
  assert.match((await preview('catalogue', file)).text, /Choose this picture under Pictures/);
  await apply(await preview('catalogue', file, {}, [['pictures', 'glove.png', await picture()]]));
  clock.advance(1000);
  assert.equal((await api.get('/products/1')).body.imageUrls.length, 1);
});

test('an import that a stopping server interrupts is reported, and can be finished', async (t) => {
  const { office, store, preview, apply } = await fileShop(t);
  const rows = Array.from(
    { length: 8000 },
    (_, at) => `S${at},P${at},Vest,Kauri,Safety,1,${'Bright. '.repeat(10)}`,
  );
  const page = await preview(
    'catalogue',
    csv('sku,product_code,name,brand,category,price,description', ...rows),
  );
  await office.post(`${page.path}/apply`);
  await stopWorkers(store);

  assert.match((await office.get('/files')).text, /The last catalogue import was interrupted/);
  assert.deepEqual(buttons(await office.get(page.path)), ['Finish the import']);
  await apply(page);
  assert.equal((await exportedRows(store, 'catalogue')).length, 8003);
  assert.doesNotMatch((await office.get('/files')).text, /interrupted/);
});

test('each kind downloads as the export command writes it', async (t) => {
  const { office, store, order } = await fileShop(t);
  await order();
  for (const kind of EXPORT_KINDS) {
    const { headers, html } = await office.get(`/export/${kind}`);
    assert.equal(headers.get('content-disposition'), `attachment; filename="${kind}-2027-03-10.csv"`);
    assert.equal(html, await exported(store, kind));
  }
});
