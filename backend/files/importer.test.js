import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { readSettings, storePlace } from '../core/settings.js';
import { HOUR, systemClock } from '../core/time.js';
import {
  csv,
  everything,
  exported,
  exportedRows,
  load,
  onHand,
  SAMPLES,
  withSamples,
} from '../testing/files.js';
import { freshEnvironment, openTestStore } from '../testing/store.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

const run = (store, ...args) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [CLI, ...args],
      { env: { ...process.env, ...store.env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

async function saved(store, contents) {
  const path = join(store.env.DATA_DIR, 'file.csv');
  await writeFile(path, contents);
  return path;
}

const largeCatalogue = (products) =>
  csv(
    'sku,product_code,name,brand,category,price,options,warehouse_qty',
    ...Array.from(
      { length: products * 3 },
      (_, at) => `S${at},P${Math.floor(at / 3)},Vest,Kauri,Safety,1,Size: ${at % 3},5`,
    ),
  );

/** Options that stop an import after its first transaction. */
function stoppingEarly() {
  const stop = new AbortController();
  return {
    signal: stop.signal,
    onProgress: (stage) => stage === 'importing' && stop.abort(new Error('Stopped.')),
  };
}

test('the commands import, preview and export', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const file = await saved(store, `${SAMPLES.stock}Total,,1261\n`);
  const before = await everything(store);

  const preview = await run(store, 'import', 'stock', file, '--dry-run');
  assert.match(
    preview.stdout,
    /nothing was changed.*3 updated, 1 unchanged, 1 skipped[^]*"GLV-M" at Warehouse: 10 to 4/,
  );
  assert.deepEqual(await everything(store), before);

  const imported = await run(store, 'import', 'stock', file, '--counted-at', new Date().toISOString());
  assert.deepEqual([imported.code, (await onHand(store))['GLV-M@HBY']], [0, 1250]);
  assert.match(imported.stdout, /Row 6: "Total" is not a SKU/);
  assert.equal((await run(store, 'export', 'stock')).stdout, await exported(store, 'stock'));
});

test('an import names its store, then the prices that halve or double', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const file = await saved(store, csv('sku,price,note', 'GLV-M,39.97,', 'GLV-L,39.98,', '0017,649.50,'));
  for (const flags of [['--dry-run'], []]) {
    const [place, , ...lines] = (await run(store, 'import', 'catalogue', file, ...flags)).stdout.split('\n');
    assert.equal(place, `Store: ${storePlace(store.settings)}`);
    assert.deepEqual(lines.slice(0, 4), [
      'Prices that halve or double:',
      '  Row 3: "GLV-L": $19.99 to $39.98',
      '  Row 4: "0017": $1,299.00 to $649.50',
      'Notes:',
    ]);
  }
});

test('only centres or a catalogue can begin a store', async (t) => {
  const nowhere = await freshEnvironment();
  t.after(nowhere.remove);
  const file = await saved(nowhere, SAMPLES.centres);
  for (const args of [
    ['import', 'stock', file],
    ['import', 'accounts', file],
    ['export', 'stock'],
  ]) {
    const { code, stdout, stderr } = await run(nowhere, ...args);
    assert.deepEqual([code, stdout], [1, '']);
    assert.ok(stderr.includes(storePlace(readSettings(nowhere.env))), stderr);
  }
  assert.deepEqual(await readdir(nowhere.env.DATA_DIR), ['file.csv']);
  assert.equal((await run(nowhere, 'import', 'centres', file)).code, 0);
});

test('a failed command exits non-zero and names its cause', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const file = await saved(store, csv('sku,price', 'GLV-M,free'));
  const failures = [
    [['import', 'catalogue', file], /Row 2, price: "free"/],
    [['import', 'catalogue', file, '--dry-run'], /Row 2, price/],
    [['import', 'catalogue', `${file}x`], /no such file/],
    [['import', 'catalogue', file, '--counted-at', '6:00'], /only for stock/],
    [['import', 'stock', file, '--counted-at', 'dawn'], /not a count time/],
    [['import', 'orders', file], /Allowed choices/],
  ];
  for (const [args, cause] of failures) {
    const { code, stderr } = await run(store, ...args);
    assert.equal(code, 1);
    assert.match(stderr, cause);
  }
});

test('a killed import leaves whole products, is reported, and is finished by running it again', async (t) => {
  const store = await openTestStore(t, { clock: systemClock });
  const file = await saved(store, largeCatalogue(4000));
  const child = spawn(process.execPath, [CLI, 'import', 'catalogue', file], {
    env: { ...process.env, ...store.env },
  });
  const exited = once(child, 'exit');
  while (
    child.exitCode === null &&
    !(await store.db.selectFrom('products').select('id').limit(1).executeTakeFirst())
  )
    await sleep(2);
  child.kill('SIGKILL');
  await exited;

  const rows = await exportedRows(store, 'catalogue');
  const { length: products } = await store.db.selectFrom('products').select('id').execute();
  assert.ok(products > 0 && products < 4000, `${products} products`);
  assert.equal(rows.filter((row) => row.warehouse_qty === '5').length, products * 3);

  const again = await run(store, 'import', 'catalogue', file);
  assert.match(again.stdout, /"file.csv" on .* was interrupted. This one finishes it/);
  assert.equal((await exportedRows(store, 'catalogue')).length, 12_000);
  assert.deepEqual((await load(store, 'catalogue', largeCatalogue(1))).notes.items, []);
});

test("finishing an interrupted stock file keeps the first try's count time", async (t) => {
  const store = await openTestStore(t);
  await load(store, 'catalogue', largeCatalogue(2100));
  const file = csv('sku,warehouse', ...Array.from({ length: 6300 }, (_, at) => `S${at},10`));
  await assert.rejects(
    load(store, 'stock', file, stoppingEarly()),
    /interrupted at \d+%: Stopped.\n.*same file again/,
  );
  assert.equal((await onHand(store))['S6299@warehouse'], 5);

  const { id } = await store.db
    .selectFrom('variants')
    .select('id')
    .where('sku', '=', 'S6299')
    .executeTakeFirst();
  await store.db
    .insertInto('stockDepartures')
    .values({ variantId: id, locationId: 0, qty: 3, leftAt: store.clock.advance(HOUR) })
    .execute();
  store.clock.advance(HOUR);
  await load(store, 'stock', file);
  assert.equal((await onHand(store))['S6299@warehouse'], 7);
});

test('progress runs forward through checking and then importing', async (t) => {
  const seen = [];
  await load(await openTestStore(t), 'catalogue', largeCatalogue(1000), {
    onProgress: (stage, fraction) => seen.push((stage === 'importing' ? 1 : 0) + fraction),
  });
  assert.deepEqual(seen, seen.toSorted());
  assert.ok(seen.length > 5 && seen[0] < 1 && seen.at(-1) === 2, String(seen));
});
