import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertFileRefused, csv, load, onHand, withSamples, workbook } from '../../testing/files.js';
import { openTestStore } from '../../testing/store.js';
import { likelyLocation } from './stockPlaces.js';

const stockFile = (...rows) => csv('sku,location,qty', ...rows);
const messages = ({ items }) => items.map(({ message }) => message);

async function stockShop(t) {
  const store = await withSamples(await openTestStore(t));
  return {
    refuses: (file, causes) => assertFileRefused(store, 'stock', file, causes),
    /** Imports a file, and gives its report with the medium gloves then at Hornby. */
    async imported(file) {
      const report = await load(store, 'stock', await file);
      return { ...report, gloves: (await onHand(store))['GLV-M@HBY'] };
    },
  };
}

test('rows are added up where the file has a bin, batch or lot column', async (t) => {
  const { imported, refuses } = await stockShop(t);
  for (const [at, title] of ['Bin', 'Bin Location', 'Batch No.', 'LOT', 'Lot/Serial Nbr'].entries()) {
    const file = csv(
      `sku,location,${title},qty`,
      'GLV-M,HBY,A1,6',
      'GLV-L,HBY,A1,1',
      `glv-m,Hornby,A2,${6 + at}`,
    );
    const { gloves, notes } = await imported(file);
    assert.deepEqual([gloves, notes.items], [12 + at, []], title);
  }
  assert.equal(
    (await imported(csv('sku,bin,Hornby', 'GLV-M,A1,2', 'GLV-M,A2,3', 'GLV-M,Subtotal,5'))).gloves,
    5,
  );

  const bins = (...figures) =>
    csv('sku,location,bin,qty', ...figures.map((qty, at) => `GLV-M,HBY,${at},${qty}`));
  const netted = await imported(bins(-2, 6));
  assert.deepEqual([netted.gloves, netted.notes.items], [4, []]);
  const overdrawn = await imported(bins(2, -6));
  assert.equal(overdrawn.gloves, 0);
  assert.match(messages(overdrawn.notes)[0], /negative \(-4\)/);
  await refuses(bins(9_999_999, 1), /Row 3, qty: "10000000" is more than/);
});

test('without such a column, two rows for one figure are refused even when they agree', async (t) => {
  const { refuses } = await stockShop(t);
  const both = /Rows 2 and 3 both count "GLV-M" at Hornby/;
  await refuses(stockFile('GLV-M,HBY,6', 'GLV-M,Hornby,6'), both);
  await refuses(csv('sku,location,Lot Size,qty', 'GLV-M,HBY,1,6', 'glv-m,HBY,1,7'), both);
  await refuses(csv('sku,bin,HBY,Hornby', 'GLV-M,A1,6,6'), /Row 1: Two columns are both Hornby/);
});

test('quantities are read as accounting systems write them', async (t) => {
  const { imported } = await stockShop(t);
  const quantities = [
    ['10.000', 10],
    [' - ', 0],
    ['6.5', 6],
    ['.5', 0],
    ['"1,250.000"', 1250],
    ['(2.000)', 0],
    ['1.250', 1],
    ['3.00-', 0],
    ['"1,250"', 1250],
    ['5.999999999999999', 6],
  ];
  for (const [written, expected] of quantities)
    assert.equal((await imported(stockFile(`GLV-M,HBY,${written}`))).gloves, expected, written);

  assert.deepEqual((await imported(stockFile('GLV-M,HBY,6.5', 'GLV-L,HBY,2.00'))).notes.items, [
    { row: 2, column: 'qty', message: '"GLV-M" at Hornby has a fraction (6.5), and is rounded down to 6.' },
  ]);
  assert.equal((await imported(csv('sku;Hornby', 'GLV-M;1.250,5'))).gloves, 1250);
  assert.equal(
    (
      await imported(
        workbook([
          ['sku', 'Hornby'],
          ['GLV-M', 7.125],
        ]),
      )
    ).gloves,
    7,
  );
});

test('a quantity that could be a thousand times what was meant is refused', async (t) => {
  const { refuses } = await stockShop(t);
  await refuses(csv('sku;Hornby', 'GLV-M;10.000'), /could mean 10000 or 10/);
  await refuses(
    csv('sku;Hornby', 'GLV-M;10,000', 'GLV-L;0,000'),
    /Row 2, Hornby: "10,000" is unclear, as row 3/,
  );
});

test('a place that we do not sell from is skipped and listed once', async (t) => {
  const { imported, refuses } = await stockShop(t);
  const { gloves, skipped, skips } = await imported(
    stockFile('GLV-M,In Transit,50', 'GLV-M,HBY,4', 'GLV-L,In Transit,lots', 'GLV-M,HBX,1'),
  );
  assert.deepEqual([gloves, skipped], [4, 3]);
  assert.deepEqual(messages(skips), [
    '"In Transit" is not a place that we sell from.',
    '"HBX" is not a place that we sell from.',
  ]);
  await refuses(stockFile('GLV-M,In Transit,50'), /No row matches.*"In Transit"/);
  await refuses(stockFile('GLV-M,"Yard,1', 'GLV-L,Yard 2",1', 'GLV-M,HBY,1'), /Row 2.*quotation mark/);
});

test('a misnamed centre is refused, with the centre suggested', async (t) => {
  const { refuses } = await stockShop(t);
  const misnamed = {
    'Hornby Branch': 'Hornby',
    Honrby: 'Hornby',
    'HBY-01': 'Hornby',
    'Hornby Warehouse': 'Hornby',
    'Taup?': 'Taupō',
    'Main Warehouse': 'Warehouse',
  };
  for (const [name, meant] of Object.entries(misnamed)) {
    await refuses(
      stockFile('GLV-L,TUO,1', `GLV-M,${name},1`),
      new RegExp(`Row 3, location: .* means ${meant},`),
    );
  }
  await refuses(csv('sku,Taupo,Hornby Branch', 'GLV-M,1,2'), /Row 1: "Hornby Branch" .* means Hornby,/);
});

test('any one slip in a name still suggests its centre', () => {
  const centre = { id: 1, code: 'PMR', name: 'Palmerston' };
  const slips = (name, at, letter) => [
    name.slice(0, at) + letter + name.slice(at),
    name.slice(0, at) + letter + name.slice(at + 1),
    name.slice(0, at) + name.slice(at + 1),
    name.slice(0, at) + name.slice(at + 1, at + 2) + name.slice(at, at + 1) + name.slice(at + 2),
  ];
  fc.assert(
    fc.property(fc.nat(centre.name.length), fc.constantFrom(...'aexz'), (at, letter) =>
      slips(centre.name, at, letter).every((typed) => likelyLocation(typed, [centre]) === centre),
    ),
    { seed: 12 },
  );
  assert.equal(likelyLocation('Pelmerstan', [centre]), undefined);
});

test("an accounting system's titles are read, and its SKUs in any case", async (t) => {
  const { imported } = await stockShop(t);
  const headers = [
    'Item Code,Branch,Qty On Hand',
    'Stock Code,Site,SOH',
    'Part No,Location Code,Stock On Hand',
  ];
  for (const [at, header] of headers.entries())
    assert.equal((await imported(csv(header, `glv-m,Hornby,${at + 1}`))).gloves, at + 1);
  assert.equal(
    (await imported(csv('sku,Branch Name,Branch Code,qty', 'GLV-M,Hornby Depot,HBY,9'))).gloves,
    9,
  );
});
