// A picture may belong to a colour. That is any option value but a size: a lens's tint or a bolt's finish too.
import { isMeasure } from './sizes.js';

export const sameColour = (a, b) => a?.toLowerCase() === b?.toLowerCase();

/** The values that these variants' pictures can belong to. */
export const coloursOf = (variants) => [
  ...new Set(
    variants.flatMap(({ options }) =>
      Object.entries(options).flatMap(([name, value]) => (isMeasure(name) ? [] : value)),
    ),
  ),
];

/**
 * Of a product's `{ colour }` pictures, those for the chosen options: the colour's own, then those of no colour.
 * With no colour chosen, or none left to show, that is all of them.
 */
export function picturesFor(pictures, choice) {
  const chosen = coloursOf([{ options: choice }]).filter(Boolean);
  if (chosen.length === 0) return pictures;
  const own = pictures.filter(({ colour }) => chosen.some((value) => sameColour(value, colour)));
  const shown = [...own, ...pictures.filter(({ colour }) => !colour)];
  return shown.length > 0 ? shown : pictures;
}
