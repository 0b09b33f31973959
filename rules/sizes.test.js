import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sizeOption, stockHint } from './sizes.js';

const product = (...options) => ({
  optionNames: Object.keys(options[0]),
  variants: options.map((each) => ({ options: each })),
});

test('the sizes are the Size option, or else another measure that varies', () => {
  assert.equal(sizeOption(product({ Length: '30', Size: 'M8' }, { Length: '50', Size: 'M10' })), 'Size');
  assert.equal(sizeOption(product({ Size: 'M8', Length: '30' }, { Size: 'M8', Length: '50' })), 'Length');
  assert.equal(sizeOption(product({ Size: 'M', Colour: 'Red' }, { Size: 'M', Colour: 'Navy' })), undefined);
  assert.equal(sizeOption(product({})), undefined);
});

test('a chip is out or low only when everything that it leads to is', () => {
  const cases = [
    [[0], 'Out'],
    [[0, 0], 'Out'],
    [[9], '9 left'],
    [[0, 9, 9], 'Low'],
    [[10], undefined],
    [[0, 10], undefined],
    [[0, undefined], undefined],
    [[], undefined],
  ];
  for (const [quantities, label] of cases) assert.equal(stockHint(quantities)?.label, label);
});
