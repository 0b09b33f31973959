import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../core/settings.js';
import { openStore } from '../core/store.js';
import { addCategory, addCentre, addProduct } from '../testing/fixtures.js';
import { startTestServer } from '../testing/server.js';
import { assertInvalid, assertRefused } from '../testing/shop.js';
import { catalogueChanged } from './changes.js';
import { currentCatalogue, keepCatalogueCurrent } from './snapshot.js';

const PICTURE = 'a'.repeat(32);

async function withRange(t) {
  const server = await startTestServer(t);
  const { store, api } = server;
  const centre = await addCentre(store);
  const other = await addCategory(store, { name: 'Abrasives' });
  const safety = await addCategory(store, { name: 'Safety' });
  const gloves = await addCategory(store, { name: 'Gloves', parentId: safety.id });
  const rigger = await addProduct(store, {
    name: 'Rigger Glove',
    brand: 'Kea',
    categoryId: gloves.id,
    pictureIds: JSON.stringify([PICTURE]),
    variants: [
      { sku: 'SAF-10010-S', options: { Size: 'S' }, priceCents: 900, warehouse: 4 },
      { sku: 'SAF-10010-M', options: { Size: 'M' }, priceCents: 800, warehouse: 5 },
      {
        sku: 'SAF-10010-L',
        options: { Size: 'L' },
        priceCents: 100,
        warehouse: 70,
        centres: { [centre.id]: 9 },
        active: 0,
      },
    ],
  });
  await addProduct(store, {
    name: 'Ōtaki Helmet',
    brand: 'Rimu',
    categoryId: safety.id,
    variants: [{ priceCents: 2500, centres: { [centre.id]: 40 } }],
  });
  await addProduct(store, {
    name: 'flap disc',
    brand: 'Kea',
    categoryId: other.id,
    variants: [{ priceCents: 1200, warehouse: 1 }],
  });
  const withdrawn = await addProduct(store, { name: 'Old Glove', categoryId: gloves.id, active: 0 });
  await addProduct(store, { name: 'Emptied Glove', categoryId: gloves.id, variants: [{ active: 0 }] });

  const list = async (query) => (await api.get(`/products?${new URLSearchParams(query)}`)).body;
  const names = async (query) => (await list(query)).items.map((item) => item.name);
  return { ...server, centre, safety, rigger, withdrawn, list, names };
}

test("categories start with the supplier's ranges and borrow a product's picture", async (t) => {
  const { api } = await withRange(t);
  const top = (await api.get('/categories')).body.items.filter((category) => !category.parentId);
  assert.deepEqual(
    top.map(({ name, imageUrl }) => [name, imageUrl]),
    [
      ['Safety', `/media/${PICTURE}-list.webp`],
      ['Abrasives', null],
    ],
  );
});

test('a list covers a category and those below it, sorted and filtered', async (t) => {
  const { safety, list, names } = await withRange(t);
  assert.deepEqual(await names({ categoryId: safety.id }), ['Rigger Glove', 'Ōtaki Helmet']);
  assert.deepEqual(await names({ sort: 'name' }), ['flap disc', 'Ōtaki Helmet', 'Rigger Glove']);
  assert.deepEqual(await names({ sort: 'price' }), ['Rigger Glove', 'flap disc', 'Ōtaki Helmet']);
  assert.deepEqual(await names({ q: 'kea', categoryId: safety.id }), ['Rigger Glove']);
  for (const categoryId of ['999', 'none']) assert.deepEqual(await names({ categoryId }), []);
  const { total, brands } = await list({ brand: 'Rimu' });
  assert.deepEqual([total, brands], [1, ['Kea', 'Rimu']]);
});

test("a row's price and quantity come from its active variants at the buyer's fulfilment, live", async (t) => {
  const { store, centre, rigger, list, names } = await withRange(t);
  const first = async (query) => (await list(query)).items[0];
  assert.deepEqual([(await first()).fromPriceCents, (await first()).qty], [800, 9]);
  assert.equal((await first({ centreId: centre.id })).qty, 0);
  assert.deepEqual(await names({ inStock: true }), ['Rigger Glove', 'flap disc']);
  assert.deepEqual(await names({ inStock: true, centreId: centre.id }), ['Ōtaki Helmet']);

  // More is held than is on hand, which must not eat into the other size's stock.
  await store.db
    .updateTable('stock')
    .set({ held: 6 })
    .where('variantId', '=', rigger.variants[0].id)
    .execute();
  assert.equal((await first()).qty, 5);
});

test('an exact SKU opens its variant, and a withdrawn one is not offered', async (t) => {
  const { rigger, list } = await withRange(t);
  assert.equal((await list({ q: 'saf10010m' })).items[0].matchedVariantId, String(rigger.variants[1].id));
  assert.equal((await list({ q: 'SAF-10010' })).items[0].matchedVariantId, undefined);
  assert.equal((await list({ q: 'SAF-10010-L' })).total, 0);
});

test('a row found by its SKU has that variant’s options, price and stock', async (t) => {
  const { store, centre, list } = await withRange(t);
  await addProduct(store, {
    name: 'Boot',
    variants: [
      { sku: 'B100-8', options: { Size: '8' }, priceCents: 1000, warehouse: 50 },
      { sku: 'B100-13', options: { Size: '13' }, priceCents: 3000, centres: { [centre.id]: 2 } },
    ],
  });
  await addProduct(store, { name: 'Lace', variants: [{ sku: 'B100-13-L', priceCents: 2000, warehouse: 1 }] });
  const rows = async (query) =>
    (await list(query)).items.map((row) => [row.name, row.matchedOptions, row.fromPriceCents, row.qty]);
  const boot = (qty) => ['Boot', { Size: '13' }, 3000, qty];
  const lace = ['Lace', undefined, 2000, 1];

  assert.deepEqual(await rows({ q: 'b100-13' }), [boot(0), lace]);
  assert.deepEqual(await rows({ q: 'b100-13', sort: 'price' }), [lace, boot(0)]);
  assert.deepEqual(await rows({ q: 'b100-13', inStock: true }), [lace]);
  assert.deepEqual(await rows({ q: 'b100-13', inStock: true, centreId: centre.id }), [boot(2)]);
  assert.deepEqual(await rows({ q: 'boot' }), [['Boot', undefined, 1000, 50]]);
});

test('pages of 24 cover every product once', async (t) => {
  const { store, safety, list } = await withRange(t);
  for (let n = 0; n < 47; n++) await addProduct(store, { categoryId: safety.id });
  const pages = await Promise.all([1, 2, 3, 4].map((page) => list({ page, sort: 'price' })));
  assert.deepEqual(
    pages.map(({ items }) => items.length),
    [24, 24, 2, 0],
  );
  assert.equal(new Set(pages.flatMap(({ items }) => items.map((item) => item.id))).size, 50);
});

test('a product shows its active variants, and a cart can still look up the rest', async (t) => {
  const { api, rigger, withdrawn } = await withRange(t);
  const { body } = await api.get(`/products/${rigger.id}`);
  assert.deepEqual(
    body.variants.map(({ options, warehouseQty }) => [options.Size, warehouseQty]),
    [
      ['S', 4],
      ['M', 5],
    ],
  );
  assert.deepEqual(body.imageUrls, [`/media/${PICTURE}-detail.webp`]);
  for (const id of [withdrawn.id, 999, 'x', 2 ** 40])
    assertRefused(await api.get(`/products/${id}`), 404, 'not_found');

  const ids = [withdrawn.variants[0].id, 'gone', rigger.variants[2].id, rigger.variants[0].id];
  const { items } = (await api.get(`/variants?ids=${ids}`)).body;
  assert.deepEqual(
    items.map(({ name, active }) => [name, active]),
    [
      ['Old Glove', false],
      ['Rigger Glove', false],
      ['Rigger Glove', true],
    ],
  );
});

test('a change made through another connection shows in the next request', async (t) => {
  const { env, rigger, withdrawn, names } = await withRange(t);
  assert.deepEqual(await names({ q: 'glove' }), ['Rigger Glove']);
  const elsewhere = await openStore(readSettings(env));
  await elsewhere.transact(async (tx) => {
    await tx.db.updateTable('products').set({ name: 'Rigger Mitt' }).where('id', '=', rigger.id).execute();
    await tx.db.updateTable('products').set({ active: 1 }).where('id', '=', withdrawn.id).execute();
    await catalogueChanged(tx, [rigger.id, withdrawn.id]);
  });
  await elsewhere.close();
  assert.deepEqual(
    [await names({ q: 'glove' }), await names({ q: 'mitt' })],
    [['Old Glove', 'Rigger Mitt'], ['Rigger Mitt']],
  );
});

test('a very large change does not hold up a list, and shows once it has been read', async (t) => {
  const { store, safety, list } = await withRange(t);
  assert.equal((await list()).total, 3);
  await store.transact(async (tx) => {
    const rows = Array.from({ length: 1200 }, (_, at) => ({
      code: `BULK${at}`,
      name: 'Bulk',
      brand: 'Kea',
      categoryId: safety.id,
    }));
    const ids = (await tx.db.insertInto('products').values(rows).returning('id').execute()).map(
      ({ id }) => id,
    );
    await tx.db
      .insertInto('variants')
      .values(ids.map((productId) => ({ productId, sku: `BULK${productId}`, priceCents: 1 })))
      .execute();
    await catalogueChanged(tx, ids);
  });
  assert.ok((await currentCatalogue(store)).products.size < 1203);
  await keepCatalogueCurrent(store);
  assert.equal((await list()).total, 1203);
});

test('a bad or oversized query is refused by name', async (t) => {
  const { api } = await startTestServer(t);
  for (const query of [
    'sort=best',
    'page=0',
    'page=1.5',
    'inStock=maybe',
    'centreId=999',
    `q=${'x'.repeat(101)}`,
    'q=a&q=b',
  ]) {
    assertInvalid(await api.get(`/products?${query}`), query.split('=')[0]);
  }
  const ids = (count) => Array.from({ length: count }, (_, at) => at + 1);
  for (const [path, name] of [
    ['/variants', 'ids'],
    ['/centres', 'variantIds'],
  ]) {
    assert.equal((await api.get(`${path}?${name}=${ids(100)}`)).status, 200);
    assertInvalid(await api.get(`${path}?${name}=${ids(101)}`), name);
  }
});
