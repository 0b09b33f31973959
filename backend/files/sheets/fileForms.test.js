import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import {
  assertFileRefused,
  csv,
  exported,
  load,
  onHand,
  SAMPLES,
  withSamples,
  workbook,
} from '../../testing/files.js';
import { openTestStore } from '../../testing/store.js';
import { MOST_FILE_BYTES } from '../limits.js';

const KINDS = Object.keys(SAMPLES);

const rewritten = (change, options) => (file) => stringify(change(parse(file)), options);
const withHeader = (change) => rewritten(([header, ...rows]) => [header.map(change), ...rows]);
const withDelimiter = (delimiter) => rewritten((rows) => rows, { delimiter });

function typedCell(cell) {
  if (/^\d{4}-\d\d-\d\d$/.test(cell)) return new Date(cell);
  return cell === '' ? null : String(Number(cell)) === cell ? Number(cell) : cell;
}

const FORMS = {
  'a byte-order mark': (file) => `\uFEFF${file}`,
  'CRLF line ends': (file) => file.replaceAll('\n', '\r\n'),
  'CR line ends': (file) => file.replaceAll('\n', '\r'),
  'no last line end': (file) => file.trimEnd(),
  semicolons: withDelimiter(';'),
  tabs: withDelimiter('\t'),
  'a sep= line': (file) => `\uFEFFsep=;\r\n${withDelimiter(';')(file)}`,
  'a title above the header': (file) =>
    `Morning report; all branches\nSKU,printed by "the system"\n\n${file}`,
  'blank rows': (file) => `\n${file.replaceAll('\n', '\n\n,,\n  \n')}`,
  'the header repeated': (file) => file.replace(/^(.*\n).*\n/, '$&$1'),
  'headers in another case and spacing': withHeader(
    (title) => ` ${title.toUpperCase().replaceAll('_', ' ')} `,
  ),
  'columns in another order': rewritten((rows) => rows.map((row) => row.toReversed())),
  'extra columns': rewritten((rows) => rows.map((row, at) => [at ? 'x' : 'Notes', ...row, '', ''])),
  'every cell quoted and padded': rewritten((rows) => rows.map((row) => row.map((cell) => ` ${cell} `)), {
    quoted: true,
  }),
  'a space after each comma': withDelimiter(', '),
  'currency signs and thousands separators': (file) =>
    file.replace(',1299,', ',"$1,299.00",').replace(',1299.5,', ',"$1,299.50",').replace(',1250', ',"1,250"'),
  'decimal commas': rewritten(
    (rows) => rows.map((row) => row.map((cell) => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2'))),
    { delimiter: ';' },
  ),
  'dates written day first': (file) => file.replace(/(\d{4})-02-01/g, '1/02/$1'),
  'decomposed macrons': (file) => file.normalize('NFD'),
  'codes forced to text': (file) => file.replace('0017', '"=""0017"""'),
  'a workbook of padded text': (file) => workbook(parse(file).map((row) => row.map((cell) => ` ${cell} `))),
  'an .xlsx workbook': (file) =>
    workbook([['Read me']], [['Morning report'], [null], ...parse(file).map((row) => row.map(typedCell))]),
};

async function storeFrom(t, rewrite) {
  const store = await openTestStore(t);
  for (const kind of KINDS) await load(store, kind, await rewrite(SAMPLES[kind]));
  return Promise.all(KINDS.map((kind) => exported(store, kind)));
}

test('each kind gives the same store as a clean file with', async (t) => {
  const clean = await storeFrom(t, (file) => file);
  for (const [name, rewrite] of Object.entries(FORMS)) {
    await t.test(name, async (t) => assert.deepEqual(await storeFrom(t, rewrite), clean));
  }
});

test('a file that cannot be read is refused with its cause', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const refuses = (file, message, kind = 'stock') => assertFileRefused(store, kind, file, message);

  await refuses(Buffer.from('sku,location,qty\nGLV-M,Café,1\n', 'latin1'), /not UTF-8.*Save As.*CSV UTF-8/);
  await refuses(Buffer.from(`\uFEFF${SAMPLES.stock}`, 'utf16le'), /not UTF-8/);
  await refuses(Buffer.from('sku,location,qty\n', 'utf16le'), /not UTF-8/);
  await refuses('PK\x03\x04 and then rubbish', /damaged/);
  await refuses('', /No header row.*sku, location, qty/);
  await refuses(SAMPLES.centres, /No header row/);
  await refuses(SAMPLES.stock, /No header row/, 'catalogue');
  await refuses(csv('sku,location,qty,Qty', 'GLV-M,HBY,1,2'), /Row 1: Two columns are both qty/);
  await refuses(
    csv('sku,location,qty', 'GLV-M,HBY,1', '"GLV-L,HBY,1', 'GLV-L,TUO,2'),
    /Row 3: A quotation mark/,
  );
  await refuses(
    csv('sku,location,qty', '"STRAY,HBY,1', 'GLV-L,TUO,2', 'PIPE 2",HBY,1', 'GLV-M,HBY,1'),
    /Row 2.*quotation mark/,
  );
  await refuses(csv('sku,location,qty', 'GLV-M,HBY,1,250'), /Row 2: This row has more cells/);
  await refuses(
    csv('sku;price', 'GLV-M;1,125', 'GLV-L;19,99'),
    /Row 2, price: "1,125" is unclear/,
    'catalogue',
  );
  await refuses(await workbook(parse(SAMPLES.stock), parse(SAMPLES.stock)), /Several sheets/);
  await refuses(Buffer.alloc(MOST_FILE_BYTES + 1, 'a'), /over 100 MB/);
});

test('rows are numbered as a spreadsheet shows them', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const lines = ['Price list', '', 'sku,description,price', 'GLV-M,"Two', 'lines",1', '', '0017,,free'];
  await assertFileRefused(store, 'catalogue', csv(...lines), /Row 6, price: "free"/);
  await assertFileRefused(
    store,
    'catalogue',
    csv('sep=,', ...lines).replaceAll('\n', '\r\n'),
    /Row 6, price/,
  );
  await assertFileRefused(
    store,
    'catalogue',
    await workbook([[null], ['sku', 'price'], [null], ['0017', 'free']]),
    /Row 4, price/,
  );
});

test('a file longer than one chunk loses no row, and stops at 200 problems', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const strays = Array.from({ length: 9000 }, (_, at) => `"Tōtara ${at}",HBY,1`);
  const report = await load(store, 'stock', csv('sku,location,qty', ...strays, 'GLV-M,HBY,5'));
  assert.deepEqual([report.skipped, report.skips.more, report.changes.items[0].row], [9000, 8500, 9002]);
  assert.equal((await onHand(store))['GLV-M@HBY'], 5);

  await assertFileRefused(
    store,
    'stock',
    csv('sku,location,qty', ...Array(500).fill('GLV-M,HBY,x')),
    /Row 201.*\n.*stopped after 200/,
  );
});
