// Choosing one variant of a product by its option values.
import { compareText } from './text.js';

const SIZE_WORDS = { SMALL: 'S', MEDIUM: 'M', LARGE: 'L' };

/** XS is -2, S -1, M 0, L 1, XL 2, 2XL and XXL 3; "S/M" ranks as its first half. Otherwise undefined. */
function letterSize(value) {
  const [first] = value.toUpperCase().replace(/[\s-]/g, '').split('/');
  const size = first.replace(/EXTRA/g, 'X').replace(/SMALL|MEDIUM|LARGE/, (word) => SIZE_WORDS[word]);
  if (size === 'M') return 0;
  const match = size.match(/^(?:(\d+)X|(X*))([SL])$/);
  if (!match) return undefined;
  const steps = 1 + (match[1] ? Number(match[1]) : match[2].length);
  return match[3] === 'L' ? steps : -steps;
}

const NUMBER = /(\d+\/\d+|\d+(?:\.\d+)?)/;
const valueOf = (number) => number.split('/').reduce((top, bottom) => top / bottom) * 1;

/** Numbers inside text count by value: M8 before M10, 9 before 9.5, 3/8" before 1/2". */
function compareNaturally(a, b) {
  const [left, right] = [a.split(NUMBER), b.split(NUMBER)];
  for (let i = 0; i < Math.min(left.length, right.length); i++) {
    const order = i % 2 ? valueOf(left[i]) - valueOf(right[i]) : compareText(left[i], right[i]);
    if (order) return order;
  }
  return left.length - right.length;
}

export function compareOptionValues(a, b) {
  const [left, right] = [letterSize(a), letterSize(b)];
  if (left === undefined && right === undefined) return compareNaturally(a, b);
  return (left ?? Infinity) - (right ?? Infinity);
}

export const optionValues = (product, name) =>
  [...new Set(product.variants.map((variant) => variant.options[name]).filter(Boolean))].sort(
    compareOptionValues,
  );

const fits = (variant, choice) =>
  Object.entries(choice).every(([name, value]) => !value || variant.options[name] === value);

/** Whether choosing `value`, with the other choices kept, still leads to a variant. */
export const canChoose = (product, choice, name, value) =>
  product.variants.some((variant) => fits(variant, { ...choice, [name]: value }));

/** The choice with each option that has only one value filled in. */
export function withLoneValues(product, choice) {
  const filled = { ...choice };
  for (const name of product.optionNames) {
    const values = optionValues(product, name);
    if (values.length === 1) filled[name] = values[0];
  }
  return filled;
}

export const unchosenOptions = (product, choice) => product.optionNames.filter((name) => !choice[name]);

/** The variant that a complete choice names. */
export function chosenVariant(product, choice) {
  if (unchosenOptions(product, choice).length) return undefined;
  return product.variants.find((variant) => fits(variant, choice));
}

/** "Size: L · Colour: Navy" */
export const describeOptions = (options) =>
  Object.entries(options)
    .map(([name, value]) => `${name}: ${value}`)
    .join(' · ');

/** "Rigger Glove L" */
export const variantTitle = ({ name, options }) => [name, ...Object.values(options)].join(' ');
