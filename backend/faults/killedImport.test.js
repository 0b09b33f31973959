import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCommand, startCommand } from '../testing/processes.js';
import { rowsOf } from '../testing/shop.js';
import { eventually } from '../testing/waiting.js';
import { tally } from './books.js';
import { Crew } from './crew.js';
import { shopOnDisk } from './shop.js';

// Big enough that the import is still writing when it is first seen to have begun.
const PRODUCTS = 4000;
const SIZES = ['S', 'M', 'L', 'XL', '2XL', '3XL', '4XL'];
const NEW_VARIANTS = Array.from({ length: PRODUCTS }, (_, index) =>
  SIZES.map((size) => ({ sku: `NEW-${index}-${size}`, code: `NEW-${index}`, size })),
).flat();

const countOf = async (query) =>
  (await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;

/** Imports a file while buyers order, kills the import once `written` sees it under way, and runs it again. */
async function killThenFinish({ shop, crew, server }, kind, rows, written, checkPartial) {
  const file = join(shop.env.DATA_DIR, `${kind}.csv`);
  await writeFile(file, rows.join('\n'));

  let ordering = true;
  const working = crew.work(server, () => ordering);
  await shop
    .look(async (store) => {
      const importing = startCommand(shop.env, ['import', kind, file]);
      await eventually('the import has written something', () => written(store)).finally(() =>
        importing.signal('SIGKILL'),
      );
      ordering = false;
      await working;
      assert.equal((await importing.ended).signal, 'SIGKILL', importing.output());
      await crew.check(store);
      await checkPartial(store);
    })
    .finally(() => (ordering = false));

  const { code, output } = await runCommand(shop.env, 'import', kind, file);
  assert.equal(code, 0, output);
  assert.match(output, /interrupted/);
}

test('kill -9 during an import leaves whole records and true books, and running it again finishes it', async (t) => {
  const shop = await shopOnDisk(t);
  const scene = { shop, crew: new Crew(shop), server: await shop.serve() };

  await t.test('catalogue', async () => {
    const rows = [
      'sku,product_code,name,brand,category,price,options,warehouse_qty',
      ...NEW_VARIANTS.map(
        ({ sku, code, size }) => `${sku},${code},Polo ${code},Collarbay,Uniforms > Polos,24,Size: ${size},5`,
      ),
    ];
    const added = ({ db }) => countOf(db.selectFrom('products').where('brand', '=', 'Collarbay'));
    async function checkWholeProducts(store) {
      const variants = (await rowsOf(store, 'variants')).filter(({ sku }) => sku.startsWith('NEW-'));
      const sizesOfEach = Object.values(tally(variants.map(({ productId }) => [productId, 1])));
      assert.deepEqual(sizesOfEach, Array(await added(store)).fill(SIZES.length));
      assert.equal(await countOf(store.db.selectFrom('stock').where('onHand', '=', 5)), variants.length);
    }

    await killThenFinish(scene, 'catalogue', rows, added, async (store) => {
      assert.ok((await added(store)) < PRODUCTS, 'the kill came part-way');
      await checkWholeProducts(store);
    });
    await shop.look(checkWholeProducts);
    await eventually(
      'the server lists them all',
      async () => (await scene.server.api.get('/products?brand=Collarbay')).body.total === PRODUCTS,
    );
  });

  await t.test('stock', async () => {
    // The file also counts the variants that are being ordered.
    const counts = [...shop.variants, ...NEW_VARIANTS].flatMap(({ sku }) =>
      ['warehouse', shop.centre.code].map((place) => `${sku},${place},777777`),
    );
    const counted = ({ db }) => countOf(db.selectFrom('stock').where('onHand', '=', 777777));

    await killThenFinish(scene, 'stock', ['sku,location,qty', ...counts], counted, async (store) => {
      assert.ok((await counted(store)) < counts.length, 'the kill came part-way');
    });
    assert.equal(await shop.look(counted), counts.length);
    await shop.look((store) => scene.crew.check(store));
  });
});
