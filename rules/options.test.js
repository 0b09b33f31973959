import assert from 'node:assert/strict';
import test from 'node:test';
import { canChoose, chosenVariant, optionValues, withLoneValues } from './options.js';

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

test('values come in the server’s order, without any that has since been withdrawn', () => {
  assert.deepEqual(
    optionValues({ ...shirt, optionValues: { Colour: ['Black', 'Khaki', 'Navy'] } }, 'Colour'),
    ['Khaki', 'Navy'],
  );
  assert.deepEqual(optionValues(shirt, 'Colour'), ['Navy', 'Khaki']);
});
