import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { assertFileRefused, exportedRows, load, onHand, withSamples, workbook } from '../../testing/files.js';
import { openTestStore } from '../../testing/store.js';

const SHEET = 'xl/worksheets/sheet1.xml';
const STOCK = [
  ['sku', 'warehouse'],
  ['GLV-M', 4321],
];

/** A workbook with one of its parts rewritten, for what the writer cannot make. It is not compressed. */
async function edited(file, part, edit) {
  const parts = unzipSync(await file);
  const before = strFromU8(parts[part]);
  assert.notEqual(edit(before), before);
  return Buffer.from(zipSync({ ...parts, [part]: strToU8(edit(before)) }, { level: 0 }));
}

const withCellB2 = (rows, cell) =>
  edited(workbook(rows), SHEET, (xml) => xml.replace(/<c r="B2".*?<\/c>/, cell));
const withRowsAdded = (rows) =>
  edited(workbook(STOCK), SHEET, (xml) => xml.replace('</sheetData>', `${rows}$&`));

const savedByLibreOffice = (name) =>
  readFile(new URL(`../../testing/workbooks/${name}.xlsx`, import.meta.url));

async function assertReadsStock(t, file) {
  const store = await withSamples(await openTestStore(t));
  await load(store, 'stock', await file);
  assert.equal((await onHand(store))['GLV-M@warehouse'], 4321);
}

test('a formula is read as its saved result', (t) =>
  assertReadsStock(t, withCellB2([STOCK[0], ['GLV-M', 0]], '<c r="B2"><f>4320+1</f><v>4321</v></c>')));

test('a formula that shows an error is refused, not taken as "leave it as it is"', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const cases = [
    ['stock', 'warehouse', '#N/A'],
    ['catalogue', 'price', '#DIV/0!'],
    ['catalogue', 'name', '#REF!'],
    ['catalogue', 'description', '#CALC!'],
  ];
  for (const [kind, column, error] of cases) {
    const rows = [['sku', column], STOCK[1]];
    const file = await withCellB2(rows, `<c r="B2" t="e"><f>A1</f><v>${error}</v></c>`);
    await assertFileRefused(store, kind, file, new RegExp(`Row 2, ${column}: "${error}"`));
  }
});

test('a workbook damaged after it was saved is refused, even if it still parses', async (t) => {
  const file = await withRowsAdded('<row r="3"/>');
  file.write('9', file.indexOf('<v>4321') + 3);
  await assertFileRefused(await withSamples(await openTestStore(t)), 'stock', file, /damaged/);
});

test('formatting in the last row of a sheet is passed over', (t) =>
  assertReadsStock(t, withRowsAdded('<row r="1048576"><c r="Z1048576" s="0"/></row>')));

test('a tab that holds only a chart is passed over', (t) =>
  assertReadsStock(
    t,
    edited(workbook([['Chart']], STOCK), 'xl/_rels/workbook.xml.rels', (xml) =>
      xml.replace('relationships/worksheet"', 'relationships/chartsheet"'),
    ),
  ));

test('a workbook that unpacks into more cells than memory holds is refused', async (t) => {
  const farCell = (_, at) => `<row r="${at + 3}"><c r="XFD${at + 3}"><v>1</v></c></row>`;
  const file = await withRowsAdded(Array.from({ length: 30_000 }, farCell).join(''));
  await assertFileRefused(await openTestStore(t), 'stock', zipSync(unzipSync(file)), /too many cells/);
});

test('prices from formulas are rounded to the cent, past a merged title and a hidden copy of the sheet', async (t) => {
  const store = await withSamples(await openTestStore(t));
  // 19.99 × 1.035, 1 × 1.005, and a formula whose result is "".
  await load(store, 'catalogue', await savedByLibreOffice('priceRise'));
  const prices = (await exportedRows(store, 'catalogue')).map(({ sku, price }) => [sku, price]);
  assert.deepEqual(Object.fromEntries(prices), { 'GLV-M': '20.69', 'GLV-L': '1.01', '0017': '1299.00' });

  const typed = await workbook([
    ['sku', 'price'],
    ['GLV-M', 20.689],
  ]);
  await assertFileRefused(store, 'catalogue', typed, /Row 2, price: .*fraction of a cent/);
});

test('a merged cell in an imported column is refused', async (t) => {
  const store = await withSamples(await openTestStore(t));
  await assertFileRefused(
    store,
    'catalogue',
    await savedByLibreOffice('mergedPrice'),
    /Row 2, price: .*merged/,
  );
});

test('a formula with no saved result is refused in an imported column, and only there', async (t) => {
  const store = await withSamples(await openTestStore(t));
  for (const [kind, column] of [
    ['stock', 'warehouse'],
    ['catalogue', 'price'],
  ]) {
    for (const result of ['', '<v/>']) {
      const file = await withCellB2([['sku', column], STOCK[1]], `<c r="B2"><f>1+1</f>${result}</c>`);
      await assertFileRefused(
        store,
        kind,
        file,
        new RegExp(`Row 2, ${column}: This formula has no saved result`),
      );
    }
  }
  const wholeRow = await withRowsAdded('<row r="3"><c r="A3"><f>A2</f></c><c r="B3"><f>B2</f></c></row>');
  await assertFileRefused(store, 'stock', wholeRow, /Row 3, sku: This formula has no saved result/);

  const rows = [
    ['sku', 'Notes', 'warehouse'],
    ['GLV-M', 0, 4321],
  ];
  await assertReadsStock(t, withCellB2(rows, '<c r="B2"><f>1+1</f></c>'));
});

test('a workbook with one giant cell is refused', async (t) => {
  const store = await openTestStore(t);
  const giant = 'a'.repeat(2_000_000);
  const files = [
    workbook([STOCK[0], [giant, 1]]),
    withCellB2(STOCK, `<c r="B2" t="inlineStr"><is><t>${giant}</t></is></c>`),
    edited(workbook(STOCK), 'xl/sharedStrings.xml', (xml) =>
      xml.replace('</sst>', `<si>${'<r><t>a</t></r>'.repeat(100_000)}</si>$&`),
    ),
  ];
  for (const file of files) await assertFileRefused(store, 'stock', await file, /holds over 256 kB/);
});
