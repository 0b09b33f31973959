import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../core/settings.js';
import { openStore } from '../core/store.js';
import { addProduct } from '../testing/fixtures.js';
import { openShop } from '../testing/shop.js';
import { saveProducts } from './editing.js';

test('a product that has been read before still shows its stock as it is now', async (t) => {
  const { api, store, item, place } = await openShop(t);
  const warehouseQty = async () =>
    (await api.get(`/products/${item.productId}`)).body.variants[0].warehouseQty;
  assert.deepEqual([await warehouseQty(), await warehouseQty()], [10, 10]);
  await place(3);
  assert.equal(await warehouseQty(), 7);
  await store.db.updateTable('stock').set({ onHand: 2 }).execute();
  assert.equal(await warehouseQty(), 0);
  await store.db.updateTable('stock').set({ onHand: 50 }).execute();
  assert.equal(await warehouseQty(), 47);
  await store.db.deleteFrom('stock').execute();
  assert.equal(await warehouseQty(), 0);
});

test("another process's edit to a product shows on the very next read", async (t) => {
  const { api, store, env, item } = await openShop(t);
  const { id, variants } = await addProduct(store, {
    variants: ['S', 'M'].map((Size) => ({ options: { Size } })),
  });
  const [small, medium] = variants;
  async function readAfter(...edit) {
    const other = await openStore(readSettings(env));
    await saveProducts(other, ...edit).finally(other.close);
    const { status, body } = await api.get(`/products/${id}`);
    return status === 200 ? [body.description, ...body.variants.map(({ priceCents }) => priceCents)] : status;
  }

  assert.deepEqual(await readAfter([]), ['', 1000, 1000]);
  assert.deepEqual(await readAfter([{ id, fields: { description: 'Tough' } }]), ['Tough', 1000, 1000]);
  const dearer = { id, fields: {}, variants: [{ id: medium.id, fields: { priceCents: 1200 } }] };
  assert.deepEqual(await readAfter([dearer]), ['Tough', 1000, 1200]);
  const takesSmall = {
    id: item.productId,
    fields: {},
    variants: [
      { id: item.id, fields: { options: { Size: 'L' } } },
      { id: small.id, fields: {} },
    ],
  };
  assert.deepEqual(await readAfter([takesSmall], new Map([[small.id, id]])), ['Tough', 1200]);
  assert.equal(await readAfter([{ id, fields: { active: false } }]), 404);
});
