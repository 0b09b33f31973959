import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TRADE_WORDS } from '#rules/tradeWords';
import { ProductSearch } from './index.js';

const CATALOGUE = [
  ['Rigger Glove', { values: ['Sml', 'Lge', 'XL', '2XL'], standards: ['AS/NZS 2161.3'] }],
  ['Grip Glove', { values: ['Black', 'Grey'] }],
  ['Hi-Vis Vest', { values: ['M|Orange', 'L|Orange', 'M|Yellow'] }],
  ['Steel Toe Gumboot', { categories: ['Workwear', 'Footwear'], standards: ['AS/NZS 2210.3:2019'] }],
  ['Footwear Brush'],
  ['Bush Shirt', { brand: 'Tussock & Tar' }],
  ['Cargo Trousers'],
  ['Marking Paint'],
  ['Glass Cutter'],
  ['Socket', { values: ['1/2"', '1"', '1 1/2"'] }],
  ['Packaging Tape 48 mm × 100 m'],
  ['Masking Tape 24mm x 48m'],
  ['Square Plate 75 × 60 × 3 mm'],
  ['Washer', { brand: 'Boltwright', categories: ['Bolts and Washers'], values: ['M10', 'M16'] }],
  ['Cover for M10 Bolt'],
  ['M10 Bolt Gauge'],
  ['Galvanised High Tensile Hex Bolt, Box of 20', { values: ['M10x50', 'M10x75', 'M16x50'] }],
  ['Two-Speed Cordless Drill', { values: ['Drill only', 'With battery'] }],
  ['Leather Boot'],
].map(([name, { values = [''], ...rest } = {}], id) => ({
  id,
  name,
  brand: 'Kea',
  variants: values.map((value, at) => ({
    value,
    sku: `Z${9000 + id}-${at}`,
    options: { ...value.split('|') },
  })),
  ...rest,
}));
const BOLT = 'Galvanised High Tensile Hex Bolt, Box of 20';

function indexOf(products) {
  const index = new ProductSearch();
  for (const product of products) index.put(product);
  return index;
}

const search = indexOf(CATALOGUE);
const namesOf = (products) => products.map(({ name }) => name);
const finds = (queries, ...expected) => {
  for (const query of [queries].flat())
    assert.deepEqual(namesOf(search.find(query).products), expected, query);
};
function opens(queries, value) {
  for (const query of [queries].flat()) {
    const { products, variants } = search.find(query);
    assert.ok(products.length > 0, query);
    assert.equal(variants.get(products[0])?.value, value, query);
  }
}

test('categories, options and standards are found, after names', () => {
  finds('footwear', 'Footwear Brush', 'Steel Toe Gumboot');
  finds('orange vest', 'Hi-Vis Vest');
  finds('black gloves', 'Grip Glove');
  finds(['workwear', 'AS/NZS 2210.3', 'as/nzs2210', '2210'], 'Steel Toe Gumboot');
  finds('AS/NZS 2210.4');
});

test('words that settle on one variant open it', () => {
  opens('black gloves', 'Black');
  opens('yellow vest', 'M|Yellow');
  opens(['large orange vest', 'orange vest l'], 'L|Orange');
  opens('large rigger', 'Lge');
  opens(['extra large rigger', 'rigger xl'], 'XL');
  opens('xxl rigger', '2XL');
  opens(['orange vest', 'vest', 'drill', 'm10 hex bolt'], undefined);
});

test('words settle on a variant whose SKU spells its options out', () => {
  const variants = ['Black', 'Orange'].flatMap((Colour) =>
    ['M', 'XXL'].map((Size) => ({ sku: `HOOD-${Size}-${Colour}`, options: { Size, Colour } })),
  );
  const found = indexOf([{ id: 1, name: 'Fleece Top', brand: 'Kea', variants }]).find('orange fleece xxl');
  assert.equal(found.variants.get(found.products[0]).sku, 'HOOD-XXL-Orange');
});

test('a size is found however it is written', () => {
  opens(['1/2 inch', '1/2"', '1/2in', '1/2” socket', '½ in. socket'], '1/2"');
  opens(['1-1/2 inch', '1.5"', '1½"'], '1 1/2"');
  opens('1 inch socket', '1"');
  opens(['M10 x 50', 'M10x50', 'm10 × 50mm'], 'M10x50');
  finds(['48 mm', '48mm', '48mmx100m', '48 x 100 metres'], 'Packaging Tape 48 mm × 100 m');
  finds('75mm plate', 'Square Plate 75 × 60 × 3 mm');
  finds('2 speed', 'Two-Speed Cordless Drill');
  finds(['M18 bolt', '49mm', '3/4 inch']);
});

test('small words do not count', () => {
  finds(['the rigger glove', 'rigger size xl'], 'Rigger Glove');
  finds(['tussock and tar', 'tussock & tar'], 'Bush Shirt');
});

test('trade words find each other, however they are spaced', () => {
  finds(['steel cap', 'steelcaps', 'steel-capped gumboots'], 'Steel Toe Gumboot');
  finds(['high vis', 'high visibility vest', 'hiviz'], 'Hi-Vis Vest');
  finds(['pants', 'cargo pant'], 'Cargo Trousers');
  finds(['galv bolt', 'galvanized bolts'], BOLT);
  finds('specs');
  for (const row of TRADE_WORDS) {
    const index = indexOf(row.map((name, id) => ({ id, name, brand: 'Kea', variants: [] })));
    for (const query of row)
      assert.deepEqual(namesOf(index.find(query).products).sort(), row.toSorted(), query);
  }
});

test('the thing itself comes before what mentions it', () => {
  finds('m10 bolt', BOLT, 'M10 Bolt Gauge', 'Cover for M10 Bolt', 'Washer');
});

test('a word that matches nothing leaves the closest', () => {
  const { products, closest } = search.find('waterproof rigger glove');
  assert.deepEqual([products, namesOf(closest)], [[], ['Rigger Glove', 'Grip Glove']]);
  assert.deepEqual(search.find('Z9000-0').closest, []);
});

test('a correction is named, and is the one that suits the other words', () => {
  const searchedFor = (query) => search.find(query).searchedFor;
  assert.equal(searchedFor('M10 bost'), 'M10 bolt');
  assert.equal(searchedFor('leather bost'), 'leather boot');
  assert.equal(searchedFor('cargo pnats'), 'cargo pants');
  assert.equal(searchedFor('glovegrip'), 'glove grip');
  for (const query of ['gloves', 'rigg', 'pants', 'M18', 'zzzzzz'])
    assert.equal(searchedFor(query), null, query);
  assert.deepEqual(indexOf([{ ...CATALOGUE[0], name: 'Paints' }]).find('pants').products, []);
});

test('an index that has been edited answers as a new one does', () => {
  const edit = fc.record({ id: fc.nat(7), from: fc.option(fc.constantFrom(...CATALOGUE)) });
  const answer = (index, query) => {
    const { products, closest } = index.find(query);
    return [products, closest].map((found) => found.map(({ id }) => id).sort());
  };
  fc.assert(
    fc.property(fc.array(edit, { minLength: 10, maxLength: 40 }), (edits) => {
      const [edited, kept] = [new ProductSearch(), new Map()];
      for (const { id, from } of edits) {
        if (from) edited.put(kept.set(id, { ...from, id }).get(id));
        else if (kept.delete(id)) edited.remove(id);
      }
      const fresh = indexOf(kept.values());
      for (const query of ['kea', 'glo', 'm10 bolt', '48', 'z900', 'trowsers', 'orange tape'])
        assert.deepEqual(answer(edited, query), answer(fresh, query), query);
    }),
    { seed: 2, numRuns: 100 },
  );
});
