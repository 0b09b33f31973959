import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  assertFileRefused,
  csv,
  exportedRows,
  load,
  SAMPLES,
  withSamples,
  workbook,
} from '../../testing/files.js';
import { openTestStore } from '../../testing/store.js';
import { FileRefused } from '../report.js';
import { openSheet } from './sheet.js';

const seeded = (numRuns) => ({ seed: 20270107, numRuns });
const LAYOUT = { names: ['sku'], isKey: (key) => key === 'sku', isKnown: (key) => key.length > 0 };

test('a row that a separator or a quotation mark has spoilt is refused by row', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const refuses = (message, ...lines) => assertFileRefused(store, 'catalogue', csv(...lines), message);

  await refuses(/Row 3: This row has more cells/, 'sku,price,note', 'GLV-L,5,', 'GLV-M,1,299.00,');
  const swallowed = /Row 2: A stray quotation mark/;
  await refuses(swallowed, 'sku,description,price', 'GLV-M,"Tough,5', 'GLV-L,Soft,6', '0017,Blade 12",7');
  await refuses(swallowed, 'sku,price,note', 'GLV-M,5,"big', 'GLV-L,6,', '0017,7,12"');
  await refuses(swallowed, 'sku,name,price,note', 'GLV-M,"Glove,5', '0017,Saw 12",7');
  await refuses(swallowed, 'sku, name, price', 'GLV-M, "Glove, 5', '0017, Saw 12", 7');
  await refuses(swallowed, 'sku;name;price', 'GLV-M;"Glove;5', '0017;"Saw; long";7');
});

test('a description of several lines, with commas, is one cell', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const description = 'Tough, warm\nSoft, dry';
  await load(store, 'catalogue', csv('sku,description,price', `0017,"${description}",5`));
  const rows = await exportedRows(store, 'catalogue');
  assert.equal(rows.find(({ sku }) => sku === '0017').description, description);
});

test('a missing header is refused with the titles found and the one wanted', async (t) => {
  const file = csv('Morning report', 'Thing;Branch;Qty', 'GLV-M;HBY;1');
  const message = /Row 2 has "Thing", "Branch", "Qty"\. .* must name sku/;
  await assertFileRefused(await openTestStore(t), 'stock', file, message);
});

test('a row past the limits is refused', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const refuses = (message, ...lines) => assertFileRefused(store, 'catalogue', csv(...lines), message);
  for (const filler of ['a', ' ', ',']) {
    await refuses(/Row 2: This row is over 256 kB/, 'sku,price', `GLV-M,${filler.repeat(1_000_000)}5`);
    await refuses(/Row 1: This row is over 256 kB/, `sku,${filler.repeat(1_000_000)}price`, 'GLV-M,5');
  }
  await refuses(/Row 2: This row has over 16,384 columns/, 'sku,price', `GLV-M${','.repeat(20_000)}`);
});

async function rowsOf(file) {
  const rows = [];
  for await (const chunk of (await openSheet(Buffer.from(file), LAYOUT)).chunks()) rows.push(...chunk.rows);
  return rows.map(({ cells, fault }) => fault ?? cells);
}

test('any table of one-line text is read back as it was written, as CSV or a workbook', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aā1 ,;\t"\'=<&') }).map((text) => `x${text}x`);
  const tables = fc.array(fc.tuple(cell, cell, cell), { maxLength: 6 });
  const header = ['sku', 'name', 'note'];
  await fc.assert(
    fc.asyncProperty(tables, fc.constantFrom(',', ';', '\t'), async (rows, delimiter) =>
      assert.deepEqual(await rowsOf(stringify([header, ...rows], { delimiter })), rows),
    ),
    seeded(200),
  );
  await fc.assert(
    fc.asyncProperty(tables, async (rows) =>
      assert.deepEqual(await rowsOf(await workbook([header, ...rows])), rows),
    ),
    seeded(5),
  );
});

/** Up to five of `pieces`, each written over a few characters of a text. */
const damage = (pieces) =>
  fc.array(fc.tuple(fc.nat(), fc.nat(4), fc.constantFrom(...pieces)), { minLength: 1, maxLength: 5 });
const damaged = (text, edits) =>
  edits.reduce((sofar, [place, length, piece]) => {
    const at = place % sofar.length;
    return sofar.slice(0, at) + piece + sofar.slice(at + length);
  }, text);

const readsOrRefuses = (store, kind, file) =>
  load(store, kind, file, { dryRun: true }).then(
    (report) => assert.deepEqual(report.problems.items, []),
    (error) => assert.ok(error instanceof FileRefused && error.report.problems.items[0].message, error.stack),
  );

test('any damaged CSV file is read, or refused with a cause', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const pieces = [
    ...'",;\t\r\n\0 |:>=-.$\uFEFF\uD800',
    '',
    '""',
    'sep="\n',
    '1E+9',
    '__proto__',
    '9'.repeat(30),
  ];
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(SAMPLES)), damage(pieces), (kind, edits) =>
      readsOrRefuses(store, kind, damaged(SAMPLES[kind], edits)),
    ),
    seeded(400),
  );
});

test('any damaged workbook is read, or refused with a cause', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const file = await workbook([
    ['sku', 'price', 'name'],
    ['GLV-M', 5, 'Glove'],
    ['0017', 6, new Date(0)],
  ]);
  const parts = unzipSync(file);
  const pieces = [
    '',
    '<',
    '"',
    '0',
    '-1',
    '9999999',
    'XFD',
    '<f/>',
    '<row/>',
    '<c r="ZZZZ1"><v>1</v></c>',
    '&#0;',
  ];
  const inPart = fc
    .tuple(
      fc.constantFrom('xl/worksheets/sheet1.xml', 'xl/sharedStrings.xml', 'xl/workbook.xml'),
      damage(pieces),
    )
    .map(([name, edits]) => zipSync({ ...parts, [name]: strToU8(damaged(strFromU8(parts[name]), edits)) }));
  const inZip = damage(pieces).map((edits) => Buffer.from(damaged(file.toString('latin1'), edits), 'latin1'));
  await fc.assert(
    fc.asyncProperty(fc.oneof(inPart, inZip), (bytes) => readsOrRefuses(store, 'catalogue', bytes)),
    seeded(40),
  );
});
