import { coloursOf, sameColour } from '#rules/pictures';
import { quoted } from '../../values/index.js';

/** Turns a product's `image_colours` from file names to picture ids. Each must be among its `images`. */
export function keyColoursById({ values, rows }, pictures, report) {
  const given = Object.entries(values.image_colours).flatMap(([name, colour]) => {
    if (values.images?.includes(name)) return [[pictures.idsOf([name])[0], colour]];
    report.problem(rows.image_colours, 'image_colours', `${quoted(name)} is not in this product's images.`);
    return [];
  });
  values.image_colours = Object.fromEntries(given);
}

/** Spells each picture's colour as the product's `variants` will. One that none of them has is a problem. */
export function settleColours({ label, values, rows }, variants, report) {
  const colours = coloursOf(variants);
  for (const [id, given] of Object.entries(values.image_colours)) {
    const colour = colours.find((known) => sameColour(known, given));
    if (colour) values.image_colours[id] = colour;
    else report.problem(rows.image_colours, 'image_colours', `${label} does not come in ${quoted(given)}.`);
  }
}
