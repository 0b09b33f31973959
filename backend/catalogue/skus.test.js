import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProduct, addVariant } from '../testing/fixtures.js';
import { startTestServer } from '../testing/server.js';
import { assertInvalid } from '../testing/shop.js';

test('a SKU matches exactly, or else the one SKU that differs only in case', async (t) => {
  const { store, api } = await startTestServer(t);
  const onSale = ['GLV-M', 'ab-1', 'AB-1', '00417', 'PĀ-1', 'OLD'].map((sku) => ({ sku }));
  const { variants } = await addProduct(store, { variants: [...onSale, { sku: 'old', active: 0 }] });
  const cases = [
    [' glv-m ', 'GLV-M'],
    ['AB-1', 'AB-1'],
    ['ab-1', 'ab-1'],
    ['Ab-1'],
    ['417'],
    ['00417', '00417'],
    ['pā-1', 'PĀ-1'],
    ['old', 'old'],
    ['GLVM'],
    ['GLV-%'],
    [''],
    ['\u0000'],
    ['GLV-M', 'GLV-M'],
  ];
  const { body } = await api.post('/variants/find', { skus: cases.map(([typed]) => typed) });
  const idOf = (sku) => variants.find((variant) => variant.sku === sku)?.id.toString() ?? null;
  assert.deepEqual(body, { items: cases.map(([sku, ours]) => ({ sku, variantId: idOf(ours) })) });

  const added = await addVariant(store, { sku: 'NEW-1' });
  const later = await api.post('/variants/find', { skus: ['new-1'] });
  assert.equal(later.body.items[0].variantId, String(added.id));
});

test('from none to 100 SKUs may be asked for at once', async (t) => {
  const { api } = await startTestServer(t);
  const ask = (count) => api.post('/variants/find', { skus: Array(count).fill('A') });
  for (const count of [0, 100]) assert.equal((await ask(count)).body.items.length, count);
  assertInvalid(await ask(101), 'skus');
});
