import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { combineLines } from './cart.js';
import { LIMITS } from './limits.js';
import { listOfRest, parseList, placeLines, skusToFind } from './quickOrder.js';
import { skuFinder } from './skus.js';

const SEEDED = { seed: 17, numRuns: 300 };

/** Reads a list against a catalogue in which each variant's id is its SKU. */
function read(list, skus = ['GLV-M', 'GLV-L'], chosen) {
  const find = skuFinder(skus.map((sku) => ({ sku })));
  return placeLines(parseList(list), (sku) => find(sku)?.sku, chosen);
}
const wantedBy = (...args) => read(...args).wanted.map(({ variantId, qty }) => [variantId, qty]);
const whyNot = (...args) => read(...args).unplaced.map(({ why }) => why);

const FORMS = [
  ...[' ', ',', ', ', ';', '\t', ' x ', ' x', ' X ', ' × ', ': ', ' - ', '\u00a0'].map(
    (between) => (sku, qty) => `${sku}${between}${qty}`,
  ),
  ...[' x ', 'x ', ' X ', '×', ' ', '\t', ','].map((between) => (sku, qty) => `${qty}${between}${sku}`),
  (sku, qty) => `  • ${sku.toLowerCase()}   ${qty} `,
  (sku, qty) => `3. \u200e${qty} x ${sku}`,
];

test('every way of writing a line gives its SKU and quantity', () => {
  for (const form of FORMS) assert.deepEqual(wantedBy(form('GLV-M', 12)), [['GLV-M', 12]], form('GLV-M', 12));
  assert.deepEqual(wantedBy('GLV-M'), [['GLV-M', 1]]);
  assert.deepEqual(wantedBy('GLV-M\t1,200\r\n\r\nglv-m\t12.00'), [['GLV-M', 1212]]);
});

test('titles are skipped, and say which column is which', () => {
  const numbers = ['12', '417'];
  assert.deepEqual(read('SKU\tQty\n417\t12', numbers), {
    wanted: [{ variantId: '417', qty: 12 }],
    unplaced: [],
  });
  assert.deepEqual(wantedBy('"Quantity","Item code"\n"417","12"', numbers), [['12', 417]]);
  assert.deepEqual(wantedBy('Part No.\tName\tQty\nGLV-M\tGlove 9\t3\n2 x GLV-M'), [['GLV-M', 5]]);
  assert.deepEqual(whyNot('item GLV-M qty 3'), ['unknown']);
});

test('a line that reads two ways waits for the buyer to choose', () => {
  assert.deepEqual(wantedBy('417 12', ['417']), [['417', 12]]);
  assert.deepEqual(wantedBy('00417 12', ['00417', '12']), [['00417', 12]]);
  assert.deepEqual(wantedBy('12 12', ['12']), [['12', 12]]);
  for (const [line, skus, second] of [
    ['417 12', ['417', '12'], ['12', 417]],
    ['BOLT 12', ['BOLT', 'BOLT 12'], ['BOLT 12', 1]],
    ['TEE X 2', ['TEE', 'TEE X'], ['TEE X', 2]],
  ]) {
    assert.deepEqual([wantedBy(line, skus), whyNot(line, skus)], [[], ['ambiguous']]);
    assert.deepEqual(wantedBy(line, skus, new Map([[line, 1]])), [second]);
  }
});

test('nothing is guessed', () => {
  for (const line of ['GLV-M 0', 'GLV-M 2.5', 'GLV-M -3', 'GLV-M 10000', 'GLV-M\t', 'SKU,Qty\nGLV-M,'])
    assert.deepEqual([wantedBy(line), whyNot(line)], [[], ['quantity']], line);
  for (const line of ['GLV 2', 'GLVM', 'GLV-M,1,200', 'GLV-M 2 GLV-L 3', '2xglv-m', 'GLV-M\t2\t8', 'Thanks!'])
    assert.deepEqual([wantedBy(line), whyNot(line)], [[], ['unknown']], line);
  assert.deepEqual(whyNot('Ab 2', ['AB', 'ab']), ['unknown']);
});

test('any list, in any mix of forms, is read back with its repeats added up', () => {
  const sku = fc.stringMatching(/^\d?[A-Z]{2,3}(-[A-Z\d]{1,4}){0,2}$/);
  const line = fc.record({
    at: fc.nat(),
    qty: fc.integer({ min: 1, max: 9999 }),
    form: fc.constantFrom(...FORMS),
  });
  fc.assert(
    fc.property(fc.uniqueArray(sku, { minLength: 1 }), fc.array(line), (skus, lines) => {
      const meant = lines.map(({ at, qty }) => ({ variantId: skus[at % skus.length], qty }));
      const list = meant.map(({ variantId, qty }, at) => lines[at].form(variantId, qty)).join('\n');
      assert.deepEqual(read(list, skus), { wanted: combineLines(meant), unplaced: [] });
    }),
    SEEDED,
  );
});

test('among SKUs that look like quantities, a line is read as meant or the meaning is offered', () => {
  const sku = fc.stringMatching(/^[1-3A]( [1-3AX])?$/);
  const qty = fc.integer({ min: 1, max: 3 });
  fc.assert(
    fc.property(fc.uniqueArray(sku, { minLength: 1 }), qty, fc.constantFrom(...FORMS), (skus, qty, form) => {
      const { wanted, unplaced } = read(form(skus[0], qty), skus);
      assert.ok((unplaced[0]?.choices ?? wanted).some((it) => it.variantId === skus[0] && it.qty === qty));
    }),
    SEEDED,
  );
});

test('any text gives only SKUs that can be asked for, and quantities that can be ordered', () => {
  const piece = fc.oneof(
    fc.constantFrom('\n', '\t', ' ', ',', 'x', '0', '12', '.', '-', '9'.repeat(120)),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const lines = parseList(pieces.join(''));
      for (const sku of skusToFind(lines)) assert.ok(sku.length > 0 && sku.length <= LIMITS.text);
      for (const { qty } of lines.flatMap((line) => line.readings))
        assert.ok(qty === null || (Number.isInteger(qty) && qty >= 1 && qty <= LIMITS.qty));
      assert.equal(placeLines(lines, () => null).unplaced.length, lines.length);
    }),
    SEEDED,
  );
});

test('what is left of a wide spreadsheet keeps its titles, so that a corrected row can be read', () => {
  const idOf = (sku) => (['GLV-M', 'TAPE-48'].includes(sku) ? sku : undefined);
  const lines = parseList('SKU\tNote\tQty\nGLV-M\tGloves\t12\nTAPE48\tTape\t3');
  const rest = listOfRest(lines, placeLines(lines, idOf).unplaced, [{ sku: 'GLV-M', qty: 4 }]);
  assert.equal(rest, '4 x GLV-M\nSKU\tNote\tQty\nTAPE48\tTape\t3');
  assert.deepEqual(placeLines(parseList(rest.replace('TAPE48', 'TAPE-48')), idOf).wanted, [
    { variantId: 'GLV-M', qty: 4 },
    { variantId: 'TAPE-48', qty: 3 },
  ]);
});
