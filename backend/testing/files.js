import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import writeWorkbook from 'write-excel-file/node';
import { exportCsv } from '../files/exporter.js';
import { importBytes } from '../files/importer.js';
import { FileRefused } from '../files/report.js';
import { startTestServer } from './server.js';

export const csv = (...lines) => `${lines.join('\n')}\n`;

export const SAMPLES = {
  centres: csv(
    'code,name,region,island,lat,lng,address,phone,weekdays,saturday,sunday,closed_dates',
    'HBY,Hornby,Canterbury,South,-43.54,172.52,"1 Example Road, Hornby",03 000 0001,07:30-17:00,08:00-12:00,,2027-02-01',
    'TUO,Taupō,Waikato,North,-38.68,176.08,"2 Example Road, Taupō",07 000 0002,07:00-16:30,,,',
  ),
  catalogue: csv(
    'sku,product_code,name,brand,category,price,description,specs,standards,options,warehouse_qty',
    'GLV-M,GLV,Rigger Glove,Tōtara,Safety > Gloves,19.99,"Tough, and warm",Material: Leather | Cuff: Short,AS/NZS 2161 | EN 388,Size: M,10',
    'GLV-L,GLV,,,,19.99,,,,Size: L,1250',
    '0017,SAW,"Saw 12""",Kauri,Engineering,1299,,,,,',
  ),
  stock: csv('sku,location,qty', 'GLV-M,warehouse,4', 'GLV-M,HBY,1250', 'GLV-L,Taupō,7', '0017,HBY,0'),
  accounts: csv(
    'trading_account_no,credit_limit,name,phone,other_balance,settled_through',
    'TA-100,5000,Example Builders,03 000 0100,1299.5,2021-02-01',
    'TA-200,250.5,Example Roofing,,,',
  ),
};

export const load = (store, kind, file, options) => importBytes(store, kind, Buffer.from(file), options);

/** Imports the samples of these kinds, and returns the store. */
export async function withSamples(store, kinds = ['centres', 'catalogue']) {
  for (const kind of kinds) await load(store, kind, SAMPLES[kind]);
  return store;
}

export const exported = (store, kind) => text(exportCsv(store, kind));

export const exportedRows = async (store, kind) =>
  parse(await exported(store, kind), { bom: true, columns: true });

/** Stock on hand, as `{ 'GLV-M@HBY': 5 }`. */
export const onHand = async (store) =>
  Object.fromEntries(
    (await exportedRows(store, 'stock')).map((row) => [`${row.sku}@${row.location}`, Number(row.qty)]),
  );

/** Every row of every table. */
export async function everything(store) {
  const tables = await store.db.introspection.getTables();
  const rowsOf = async ({ name }) => [
    name,
    (await store.db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort(),
  ];
  return Object.fromEntries(await Promise.all(tables.map(rowsOf)));
}

/** Asserts that a file is refused with each of `messages`, and that no table changed. */
export async function assertFileRefused(store, kind, file, messages, options) {
  const before = await everything(store);
  await assert.rejects(load(store, kind, file, options), (error) => {
    assert.ok(error instanceof FileRefused, error.stack);
    for (const message of [messages].flat()) assert.match(error.message, message);
    return true;
  });
  assert.deepEqual(await everything(store), before);
}

const workbookCell = (value) => (value instanceof Date ? { value, type: Date, format: 'd/mm/yyyy' } : value);

/** An .xlsx file with a sheet for each array of rows. */
export const workbook = (...sheets) =>
  writeWorkbook(
    sheets.map((rows, at) => ({ sheet: `Sheet${at + 1}`, data: rows.map((row) => row.map(workbookCell)) })),
  ).toBuffer();

export const picture = (background = 'orange', side = 40) =>
  sharp({ create: { width: side, height: side, channels: 3, background } })
    .png()
    .toBuffer();

/** A server with the sample centres and catalogue, and those as rows: `variants` by SKU, `centres` by code. */
export async function startSampleShop(t, options) {
  const server = await startTestServer(t, options);
  const { db } = await withSamples(server.store);
  const rowsBy = async (table, key) =>
    Object.fromEntries((await db.selectFrom(table).selectAll().execute()).map((row) => [row[key], row]));
  return { ...server, variants: await rowsBy('variants', 'sku'), centres: await rowsBy('centres', 'code') };
}
