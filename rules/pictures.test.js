import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { picturesFor } from './pictures.js';

const shown = (colours, choice) =>
  picturesFor(
    colours.map((colour) => ({ colour })),
    choice,
  ).map(({ colour }) => colour);

test("a colour's pictures come before those of no colour, and a size hides none", () => {
  const colours = ['Navy', null, 'Khaki', 'khaki'];
  assert.deepEqual(shown(colours, { Size: 'M', Colour: 'Khaki' }), ['Khaki', 'khaki', null]);
  assert.deepEqual(shown(colours, { Colour: 'Red' }), [null]);
  assert.deepEqual(shown(colours, { Size: 'M', Colour: undefined }), colours);
});

test('another colour is shown only when there is nothing else', () => {
  const colour = fc.constantFrom('Navy', 'Khaki', 'Red');
  const property = fc.property(fc.array(fc.option(colour), { minLength: 1 }), colour, (colours, Colour) => {
    const suits = (each) => each === null || each === Colour;
    const pictures = shown(colours, { Colour });
    assert.ok(pictures.length > 0);
    assert.equal(pictures.every(suits), colours.some(suits));
  });
  fc.assert(property, { seed: 1 });
});
