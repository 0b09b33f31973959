import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCategory, addProduct } from '../testing/fixtures.js';
import { startOffice } from '../testing/office.js';
import { startTestServer } from '../testing/server.js';
import { saveCategory } from './categoryEditing.js';
import { searchEveryProduct } from './staffSearch.js';

const namesOf = (rows) => rows.map(({ name }) => name);

async function withSearch(t) {
  const server = await startTestServer(t);
  const list = async (query) => (await server.api.get(`/products?${new URLSearchParams(query)}`)).body;
  return { ...server, list };
}

test('the closest fill the first page, under the same filters', async (t) => {
  const { store, list } = await withSearch(t);
  const { categoryId } = await addProduct(store, { name: 'Rigger Glove', brand: 'Kea' });
  await addProduct(store, { name: 'Rigger Boot', brand: 'Rimu' });
  for (let n = 0; n < 110; n++) await addProduct(store, { name: 'Glove', categoryId });
  await addProduct(store, { name: 'Long Lined Winter Glove', categoryId, variants: [{ warehouse: 3 }] });

  const q = 'riger glove';
  const { items, total, closest, searchedFor } = await list({ q });
  assert.deepEqual([namesOf(items), total, searchedFor], [['Rigger Glove'], 1, 'rigger glove']);
  assert.deepEqual([closest.length, closest[0].name], [23, 'Rigger Boot']);
  assert.deepEqual(namesOf((await list({ q, brand: 'Rimu' })).closest), ['Rigger Boot']);
  assert.equal((await list({ q, categoryId })).closest[0].name, 'Glove');
  assert.deepEqual(
    (await list({ q, inStock: true })).closest.map(({ name, qty }) => [name, qty]),
    [['Long Lined Winter Glove', 3]],
  );
  for (const query of [{ q, page: 2 }, { q: 'glove' }, {}]) assert.deepEqual((await list(query)).closest, []);
});

test('a row whose words name one variant has its price and stock', async (t) => {
  const { store, list } = await withSearch(t);
  const { variants } = await addProduct(store, {
    name: 'Vest',
    variants: [
      { options: { Colour: 'Yellow' }, priceCents: 900, warehouse: 7 },
      { sku: 'V-O', options: { Colour: 'Orange' }, priceCents: 1100, warehouse: 2 },
    ],
  });
  const id = String(variants[1].id);
  const facts = async (q) =>
    (await list({ q })).items.map((row) => [row.matchedVariantId, row.variant, row.fromPriceCents, row.qty]);
  assert.deepEqual(await facts('orange vest'), [
    [id, { id, sku: 'V-O', options: { Colour: 'Orange' } }, 1100, 2],
  ]);
  assert.deepEqual(await facts('vest'), [[undefined, undefined, 900, 9]]);
});

test('a product is found by the present names of the categories above it', async (t) => {
  const { store, list } = await withSearch(t);
  const range = await addCategory(store, { name: 'Clothing' });
  const { id: categoryId } = await addCategory(store, { name: 'Footwear', parentId: range.id });
  await addProduct(store, { categoryId });
  assert.equal((await list({ q: 'clothing footwear' })).total, 1);
  await saveCategory(store, range.id, { name: 'Workwear' });
  assert.deepEqual([(await list({ q: 'clothing' })).total, (await list({ q: 'workwear' })).total], [0, 1]);
});

test('staff find what is withdrawn, and buyers get no hint of it', async (t) => {
  const { store, list } = await withSearch(t);
  const sold = await addProduct(store, {
    name: 'Driver Glove',
    variants: [{}, { sku: 'OLD-77', active: 0 }],
  });
  const hidden = await addProduct(store, { name: 'Drover Glove', brand: 'Unreleased', active: 0 });
  const found = (q) => searchEveryProduct(store, q);
  assert.deepEqual(await found('glvoe'), { ids: [sold.id, hidden.id], searchedFor: 'glove' });
  assert.deepEqual(await found('drover'), { ids: [hidden.id], searchedFor: null });
  assert.deepEqual((await found('old77')).ids, [sold.id]);
  const { items, closest, searchedFor } = await list({ q: 'unreleesed' });
  assert.deepEqual([items, closest, searchedFor], [[], [], null]);
});

test('the back office has the same search, and finds product codes too', async (t) => {
  const { store, office } = await startOffice(t);
  await addProduct(store, { code: 'QX-4471', name: 'Cargo Trousers', active: 0 });
  const page = async (q) => (await office.get(`/products?q=${q}`)).text;
  assert.match(
    await page('crago+pants'),
    /Showing results for cargo pants .*Cargo Trousers Testbrand Inactive/,
  );
  assert.match(await page('qx-44'), /Cargo Trousers/);
  assert.doesNotMatch(await page('pants&category=1'), /Cargo Trousers/);
});

test('a product has its sizes in order, and a stored HTML description as text', async (t) => {
  const { store, api } = await withSearch(t);
  const { id } = await addProduct(store, {
    description: '<p>Light oil.</p><ul><li>No drips</li></ul>',
    variants: ['1L', '20L', '250ml'].map((Size) => ({ options: { Size } })),
  });
  const { description, optionValues, variants } = (await api.get(`/products/${id}`)).body;
  assert.equal(description, 'Light oil.\n\n• No drips');
  assert.deepEqual(optionValues, { Size: ['250ml', '1L', '20L'] });
  assert.deepEqual(
    variants.map(({ options }) => options.Size),
    optionValues.Size,
  );
});
