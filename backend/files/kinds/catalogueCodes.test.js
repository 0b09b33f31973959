import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readProducts } from '../../catalogue/editing.js';
import { csv, exportedRows, load, withSamples } from '../../testing/files.js';
import { openTestStore } from '../../testing/store.js';

const HEADER = 'sku,product_code,name,brand,category,price,size,warehouse_qty';
const SIZES = ['S', 'M'];

/** A file of `count` products. `placeOf(product, size)` gives each variant's product code and name. */
const fileOf = (count, placeOf) =>
  csv(
    HEADER,
    ...Array.from({ length: count }, (_, at) =>
      SIZES.map((size) => `${at}-${size},${placeOf(at, size)},Kauri,Safety,5,${size},${at + 1}`),
    ).flat(),
  );

const own = (at) => [`P${at}`, `Item ${at}`];

async function assertMatches(store, file) {
  const rows = (await exportedRows(store, 'catalogue')).map(
    (row) =>
      `${row.sku},${row.product_code},${row.name},Kauri,Safety,5,${row.options.at(-1)},${row.warehouse_qty}`,
  );
  assert.deepEqual(rows.sort(), file.trim().split('\n').slice(1).sort());
}

const allProducts = (store) => readProducts(store, (query) => query.orderBy('id'));

test('a product whose variants all take a new code is the same product', async (t) => {
  const store = await withSamples(await openTestStore(t));
  await load(store, 'catalogue', csv('sku,product_code,price,active', 'GLV-OLD,GLV,5,no'));
  const [before] = await allProducts(store);
  const report = await load(store, 'catalogue', csv('sku,product_code', 'GLV-M,G1', 'GLV-L,G1'));
  const products = await allProducts(store);
  assert.deepEqual([report.updated, products.length], [2, 2]);
  assert.deepEqual(products[0], { ...before, code: 'G1', version: products[0].version });
});

test('variants that change places leave each product with its own code and text', async (t) => {
  const store = await withSamples(await openTestStore(t));
  await load(store, 'catalogue', csv('sku,product_code', 'GLV-M,SAW', 'GLV-L,SAW', '0017,GLV'));
  assert.deepEqual(
    (await allProducts(store)).map(({ code, description, optionNames, variants }) => [
      code,
      description,
      optionNames,
      variants.length,
    ]),
    [
      ['GLV', 'Tough, and warm', [], 1],
      ['SAW', '', ['Size'], 2],
    ],
  );
});

const COUNT = 900;
const next = (at) => (at + 1) % COUNT;
const LARGE_CHANGES = {
  'every code is new': (at) => [`N${at}`, `Item ${at}`],
  'each product takes the next code': (at) => [`P${at + 1}`, `Item ${at}`],
  'the codes go round in a ring': (at) => [`P${next(at)}`, `Item ${at}`],
  'one size of each moves to the next product': (at, size) => own(size === 'S' ? next(at) : at),
};

for (const [title, placeOf] of Object.entries(LARGE_CHANGES)) {
  test(`where ${title}, the import is written in parts, and can be stopped and finished`, async (t) => {
    const store = await openTestStore(t);
    await load(store, 'catalogue', fileOf(COUNT, own));
    const file = fileOf(COUNT, placeOf);

    const stop = new AbortController();
    const onProgress = (stage) => stage === 'importing' && stop.abort();
    await assert.rejects(load(store, 'catalogue', file, { onProgress, signal: stop.signal }), /interrupted/);
    const { updated, unchanged } = await load(store, 'catalogue', file);
    assert.ok(updated > 0 && unchanged > 0, `${updated} updated, ${unchanged} unchanged`);
    await assertMatches(store, file);
    assert.equal((await allProducts(store)).length, COUNT);
  });
}

test('however variants are regrouped and codes reused, the store ends as the file says', async (t) => {
  const store = await openTestStore(t);
  const order = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 5 });
  let run = 0;
  await fc.assert(
    fc.asyncProperty(
      order,
      fc.option(order, { freq: 2 }),
      fc.boolean(),
      async (small, medium, namesFollow) => {
        // Codes from 5 up are new in each run. Without `medium`, the sizes stay together.
        const fresh = `R${run++}-`;
        const file = fileOf(5, (at, size) => {
          const code = ((size === 'M' && medium) || small)[at];
          return [`${code < 5 ? 'P' : fresh}${code}`, `Item ${namesFollow && !medium ? at : code}`];
        });
        await load(store, 'catalogue', file);
        await assertMatches(store, file);
        assert.equal((await load(store, 'catalogue', file, { dryRun: true })).unchanged, 10);
      },
    ),
    { seed: 12, numRuns: 120, endOnFailure: true },
  );
});
