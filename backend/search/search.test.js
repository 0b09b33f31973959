import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ProductSearch } from './index.js';

const CATALOGUE = [
  ['Hi-Vis Vest', 'Kea', 'WOR-10010-S-NVY', 'WOR-10010-8-NVY'],
  ['HiVis Rain Jacket', 'Kea', 'WOR-100101-M'],
  ['Hi Vis Polo', 'Tōtara', 'UNI-20010-L'],
  ['High Impact Visor', 'Rimu', 'SAF-30010'],
  ['Half-Face Respirator', 'Rimu', 'SAF-30020'],
  ['Hex Bolt M10x50', 'Weka', 'ENG-40010'],
  ['Hex Bolt M12 x 10mm', 'Weka', 'ENG-40020'],
  ['Hex Bolt M100', 'Weka', 'ENG-40030'],
  ['Men’s Safety Boot', 'Kea', 'SAF-30030'],
  ['Rigger Glove', 'Kea', '90.750'],
  ['Nitrile Gloves, fits WOR 10010 S NVY', 'Kea', '907-50'],
  ['Drill Bit 1.5mm', 'Weka', 'ENG-A'],
  ['Drill Bit 15 mm', 'Weka', 'ENG-B'],
  ['Foam Earplugs', 'Rimu', 'SAF-D'],
  ['Archive Box', 'Rimu', 'PAC-E'],
  ['3-in-1 Coat', 'Kea', 'WOR-C'],
].map(([name, brand, ...skus], id) => ({
  id,
  name,
  brand,
  variants: skus.map((sku) => ({ sku, options: {} })),
}));

function indexOf(products) {
  const search = new ProductSearch();
  for (const product of products) search.put(product);
  return search;
}

const search = indexOf(CATALOGUE);
const names = (query) => search.find(query).products.map((product) => product.name);
const finds = (query, ...expected) => assert.deepEqual(names(query).sort(), expected.sort(), query);

test('hi vis, hi-vis and hivis find the same products', () => {
  for (const query of ['hi vis', 'hi-vis', 'hivis', 'HI VIS'])
    finds(query, 'Hi-Vis Vest', 'HiVis Rain Jacket', 'Hi Vis Polo');
});

test('case, macrons and punctuation are ignored', () => {
  finds('totara', 'Hi Vis Polo');
  finds('TŌTARA', 'Hi Vis Polo');
  finds('mens boot', 'Men’s Safety Boot');
  finds('ear plug', 'Foam Earplugs');
  finds('halfface', 'Half-Face Respirator');
  finds('3in1', '3-in-1 Coat');
});

test('every word must match, in the name or the brand', () => {
  finds('vest kea', 'Hi-Vis Vest');
  finds('vest rimu');
  finds('!!!');
});

test('a slip is forgiven, but a real word is taken at its word', () => {
  for (const query of [
    'resperator',
    'respirtor',
    'respiraator',
    'repsirator',
    'resperators',
    'resperater',
    'resp',
  ])
    finds(query, 'Half-Face Respirator');
  finds('rasperater');
  assert.ok(names('hi viz').includes('Hi-Vis Vest'));
  finds('hax bolt m12', 'Hex Bolt M12 x 10mm');
  finds('hax');
  finds('boot', 'Men’s Safety Boot');
});

test('a plural finds the singular and the singular the plural', () => {
  finds('boxes', 'Archive Box');
  for (const query of ['glove', 'gloves'])
    finds(query, 'Rigger Glove', 'Nitrile Gloves, fits WOR 10010 S NVY');
});

test('a number is never changed', () => {
  finds('M10', 'Hex Bolt M10x50');
  finds('m12 bolt', 'Hex Bolt M12 x 10mm');
  finds('M10 x 50', 'Hex Bolt M10x50');
  finds('M11');
  finds('M1');
  finds('1.5mm', 'Drill Bit 1.5mm');
  finds('1.5 mm', 'Drill Bit 1.5mm');
  finds('15mm', 'Drill Bit 15 mm');
  finds('WOR-10011');
});

test('a SKU is found whole, without punctuation, by its start and by its number', () => {
  for (const query of ['WOR-10010-S-NVY', 'wor10010snvy', 'WOR-10010', 'wor10010', 'kea wor10010s']) {
    assert.equal(names(query)[0], 'Hi-Vis Vest', query);
  }
  finds('10010', 'Hi-Vis Vest', 'Nitrile Gloves, fits WOR 10010 S NVY');
});

test('a SKU is found at every stage of typing it', () => {
  for (const { name, variants } of CATALOGUE) {
    for (const sku of variants.flatMap(({ sku }) => [sku, sku.replace(/\W/g, '').toLowerCase()])) {
      for (let length = 1; length <= sku.length; length++)
        assert.ok(names(sku.slice(0, length)).includes(name), sku.slice(0, length));
    }
  }
  finds('9/0');
});

test('an exact SKU comes first and names its variant', () => {
  for (const [query, sku] of [
    ['WOR-10010-S-NVY', 'WOR-10010-S-NVY'],
    ['wor100108nvy', 'WOR-10010-8-NVY'],
    ['90.750', '90.750'],
    ['907-50', '907-50'],
  ]) {
    const { products, variants } = search.find(query);
    assert.equal(variants.get(products[0]).sku, sku);
  }
  assert.equal(search.find('WOR-10010').variants.size, 0);
});

test('a whole word ranks above the start of one', () => {
  assert.equal(names('vis').at(-1), 'High Impact Visor');
});

test('any product is found by its own name and SKU, and not once removed', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 20 }),
    fc.stringMatching(/^[a-dx0-2 ./-]{1,16}$/),
  );
  fc.assert(
    fc.property(text, text, (name, sku) => {
      const product = {
        id: 99,
        name: `Item ${name}`,
        brand: 'Kea',
        variants: [{ sku: `S${sku}`, options: {} }],
      };
      const index = indexOf([...CATALOGUE, product]);
      for (const query of [product.name, `S${sku}`])
        assert.ok(index.find(query).products.includes(product), query);
      index.remove(product.id);
      for (const query of [product.name, `S${sku}`]) assert.ok(!index.find(query).products.includes(product));
    }),
    { seed: 1, numRuns: 500 },
  );
});
