import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { canChoose, chosenVariant, compareOptionValues, withLoneValues } from './options.js';

test('values sort as a buyer expects, from any starting order', () => {
  const runs = [
    ['2XS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', '3XL', '10XL', 'One size'],
    ['Small', 'Medium', 'Large', 'Extra Large'],
    ['S/M', 'L/XL'],
    ['8', '9', '9.5', '10', '11'],
    ['M6', 'M8', 'M10', 'M12'],
    ['1/4"', '3/8"', '1/2"', '1"'],
    ['82R', '87R', '102R'],
    ['Black', 'navy', 'Orange'],
  ];
  for (const run of runs) {
    fc.assert(
      fc.property(fc.shuffledSubarray(run, { minLength: run.length }), (shuffled) =>
        assert.deepEqual(shuffled.toSorted(compareOptionValues), run),
      ),
      { seed: 3, numRuns: 20 },
    );
  }
});

const variant = (id, Size, Colour) => ({ id, options: { Size, Colour, Fit: 'Regular' } });
const shirt = {
  optionNames: ['Size', 'Colour', 'Fit'],
  variants: [variant(1, 'S', 'Navy'), variant(2, 'L', 'Navy'), variant(3, 'L', 'Khaki')],
};

test('a value that makes no variant cannot be chosen', () => {
  assert.equal(canChoose(shirt, { Size: 'S' }, 'Colour', 'Khaki'), false);
  assert.equal(canChoose(shirt, { Size: 'S', Colour: 'Navy' }, 'Size', 'L'), true);
});

test('a lone value is preselected, and a variant needs every option', () => {
  assert.deepEqual(withLoneValues(shirt, {}), { Fit: 'Regular' });
  assert.equal(chosenVariant(shirt, withLoneValues(shirt, { Size: 'S' })), undefined);
  assert.equal(chosenVariant(shirt, withLoneValues(shirt, { Size: 'L', Colour: 'Khaki' })).id, 3);
  assert.equal(chosenVariant({ optionNames: [], variants: [{ id: 9, options: {} }] }, {}).id, 9);
});
