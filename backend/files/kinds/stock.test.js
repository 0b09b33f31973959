import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../core/time.js';
import { moveOrder } from '../../orders/status.js';
import { addBuyer, orderRequest } from '../../testing/buyers.js';
import {
  assertFileRefused,
  csv,
  load,
  onHand,
  startSampleShop,
  withSamples,
  workbook,
} from '../../testing/files.js';
import { openTestStore } from '../../testing/store.js';
import { planImport } from '../importer.js';

const stockFile = (...rows) => csv('sku,location,qty', ...rows);

/** Hornby has 10 gloves on hand, of which a pickup order holds 3. */
async function shopWithOrder(t) {
  const shop = await startSampleShop(t);
  const [glove, centre] = [shop.variants['GLV-M'], shop.centres.HBY];
  const count = (qty, options) => load(shop.store, 'stock', stockFile(`GLV-M,HBY,${qty}`), options);
  await count(10);
  const buyer = await addBuyer(shop, { creditLimitCents: 100_000 });
  const { order } = (await buyer.order(orderRequest([[glove, 3]], { centre }))).body;
  async function available() {
    const { items } = (await shop.api.get(`/centres?variantIds=${glove.id}`)).body;
    return items.find(({ code }) => code === 'HBY').stock[glove.id];
  }
  async function collect() {
    for (const status of ['processing', 'ready_for_pickup', 'collected'])
      await moveOrder(shop.store, Number(order.id), status, 'test');
  }
  return { ...shop, count, available, collect };
}

test("a morning file does not sell last night's orders again", async (t) => {
  const { count, available } = await shopWithOrder(t);
  await count(10);
  assert.equal(await available(), 7);
  await count(2);
  assert.equal(await available(), 0);
});

test('goods that left after the count time are taken off, never below 0', async (t) => {
  const { store, clock, count, collect } = await shopWithOrder(t);
  const countedAt = clock.now();
  clock.advance(HOUR);
  await collect();
  clock.advance(HOUR);

  for (const [counted, options, expected] of [
    [10, { countedAt }, 7],
    [7, { countedAt }, 4],
    [2, { countedAt }, 0],
    [10, { countedAt: clock.now() }, 10],
  ]) {
    await count(counted, options);
    assert.equal((await onHand(store))['GLV-M@HBY'], expected);
  }
});

test('goods that leave between the check and the write are taken off too', async (t) => {
  const { store, clock, collect } = await shopWithOrder(t);
  const { write } = await planImport(store, 'stock', Buffer.from(stockFile('GLV-M,HBY,20')));
  clock.advance(1);
  await collect();
  await write();
  assert.equal((await onHand(store))['GLV-M@HBY'], 17);
});

test('0 sets zero, a blank changes nothing, and a negative becomes 0 and is reported', async (t) => {
  const store = await withSamples(await openTestStore(t), ['centres', 'catalogue', 'stock']);
  const report = await load(store, 'stock', stockFile('GLV-M,warehouse,0', 'GLV-M,HBY,', 'GLV-L,Taupo,-4'));
  const levels = await onHand(store);
  assert.deepEqual([levels['GLV-M@warehouse'], levels['GLV-M@HBY'], levels['GLV-L@TUO']], [0, 1250, 0]);
  assert.deepEqual(report.notes.items, [
    { row: 4, column: 'qty', message: '"GLV-L" at Taupō is negative (-4), and is taken as 0.' },
  ]);
});

test('stock may be laid out with a column for each centre', async (t) => {
  const [wide, long] = [await withSamples(await openTestStore(t)), await withSamples(await openTestStore(t))];
  const report = await load(
    wide,
    'stock',
    csv(
      'Stock report',
      'Description,SKU,Warehouse,hby,Taupo,Hornbey,Qty',
      'Glove,GLV-M,0,"1,250",,9,1259',
      'Saw,0017,,,2,,2',
      'Total,,0,1250,2,9,1261',
    ),
  );
  await load(long, 'stock', stockFile('GLV-M,warehouse,0', 'GLV-M,HBY,1250', '0017,TUO,2'));
  assert.deepEqual(await onHand(wide), await onHand(long));
  assert.match(report.notes.items[0].message, /ignored: "Description", "Hornbey"/);
});

test('rows for SKUs that we do not sell are skipped whatever they hold, and never guessed', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const report = await load(
    store,
    'stock',
    stockFile(
      'OLD,Hornbey,lots',
      '17,HBY,5',
      'GLV M,HBY,5',
      'GLV-M,HBY,1',
      'Total,,11',
      ',,11',
      '"Printed,\nat dawn"',
    ),
  );
  assert.deepEqual(
    report.skips.items.map(({ row }) => row),
    [2, 3, 4, 6, 7, 8],
  );
  assert.equal(report.skips.items[1].message, '"17" is not a SKU that we sell, though "0017" is.');
  const levels = await onHand(store);
  assert.deepEqual([report.skipped, levels['GLV-M@HBY'], levels['0017@HBY']], [6, 1, undefined]);
});

test('a faulty stock file is refused whole', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const refuses = (file, messages) => assertFileRefused(store, 'stock', file, messages);

  await refuses(stockFile('OLD,HBY,1', 'Total,,1'), /No row matches a SKU/);
  await refuses(stockFile('GLV-M,HBY,1', '9.42E+12,HBY,1'), /Row 3, sku: Excel changed/);
  await refuses(
    await workbook([
      ['sku', 'Hornby'],
      ['GLV-M', 1],
      [17, 1],
    ]),
    /Row 3, sku: Excel changed.*"0017"/,
  );
  await refuses(stockFile('GLV-M,HBY,1', 'GLV-L,#N/A,1', 'GLV-L,,1', 'GLV-L,HBY,two'), [
    /Row 3, location/,
    /Row 4, location/,
    /Row 5, qty/,
  ]);
  await refuses(csv('sku,qty', 'GLV-M,1'), /location column is missing. The file has .*sku.*qty/);
  await refuses(csv('sku,warehouse,qty', 'GLV-M,2,10'), /location column is missing/);
  await refuses(csv('sku,location', 'GLV-M,HBY'), /qty column is missing/);
});
