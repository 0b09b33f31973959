// Stock across a product's sizes, before one of them is chosen.
import { stockBadge } from './stock.js';

const MEASURES = [/size/i, /length/i, /waist|width|diameter|thread/i];

export const isMeasure = (optionName) => MEASURES.some((measure) => measure.test(optionName));

const varies = ({ variants }, name) =>
  variants.some(({ options }) => options[name] !== variants[0].options[name]);

/** The option that "Several sizes" lists: the size, or else another measure. Undefined if there is only one. */
export const sizeOption = (product) =>
  MEASURES.flatMap((measure) => product.optionNames.filter((name) => measure.test(name))).find((name) =>
    varies(product, name),
  );

/**
 * What a chip says of the variants that it leads to, given each one's stock: `{ level, label, spoken }`, or
 * null if any has plenty or has not been read.
 */
export function stockHint(quantities) {
  if (quantities.length === 0 || quantities.includes(undefined)) return null;
  const { level, label } = stockBadge(Math.max(...quantities));
  if (level === 'in') return null;
  if (level === 'out') return { level, label: 'Out', spoken: label };
  return quantities.length === 1
    ? { level, label: `${quantities[0]} left`, spoken: label }
    : { level, label: 'Low', spoken: 'Low stock' };
}
