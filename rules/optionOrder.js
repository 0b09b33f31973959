// The order in which a product's option values are shown: sizes by what they measure, smallest first.
import { compareText } from './text.js';
import { UNITS, withPlainMeasures, withSharedUnits } from './units.js';

const SIZE_WORDS = { s: ['small', 'sml', 'sm'], m: ['medium', 'med'], l: ['large', 'lge', 'lrg', 'lg'] };

/** XS is -2, S -1, M 0, L 1, XL 2, and 2XL or XXL 3. Anything else is undefined. */
function letterSize(value) {
  const plain = value
    .toLowerCase()
    .replace(/[\s.-]/g, '')
    .replace(/extra/g, 'x');
  const [, count, xs, word] = plain.match(/^(?:(\d\d?)x|(x*))(.*)$/);
  const letter = Object.keys(SIZE_WORDS).find((key) => key === word || SIZE_WORDS[key].includes(word));
  const steps = 1 + (count ? Number(count) : xs.length);
  return { s: -steps, m: steps === 1 ? 0 : undefined, l: steps }[letter];
}

/** The one-word ways to write a letter size: "Lge" is also `l` and `large`. None for any other value. */
export function sizeSpellings(value) {
  const size = letterSize(value);
  if (size === undefined) return [];
  const [letter, xs] = ['sml'[Math.sign(size) + 1], Math.abs(size) - 1];
  return xs > 0 ? ['x'.repeat(xs) + letter, `${xs}x${letter}`] : [letter, ...SIZE_WORDS[letter]];
}

const NUMBER = new RegExp(`(\\d+(?:\\.\\d+)?)(?:(${Object.keys(UNITS).join('|')}) )?`);

/** A value's text and numbers in turn. */
function partsOf(value, hasUnits) {
  const pieces = withSharedUnits(withPlainMeasures(value)).split(NUMBER);
  const parts = [pieces[0].trim()];
  for (let at = 1; at < pieces.length; at += 3) {
    const size = hasUnits && UNITS[pieces[at + 1]]?.size;
    parts.push(pieces[at] * (size || 1), (size ? '' : (pieces[at + 1] ?? '')) + pieces[at + 2].trim());
  }
  return parts;
}

function compareParts(left, right) {
  for (let at = 0; at < Math.min(left.length, right.length); at++) {
    const order = at % 2 ? left[at] - right[at] : compareText(left[at], right[at]);
    if (order) return order;
  }
  return left.length - right.length;
}

export function sortOptionValues(values) {
  // Beside trousers in 87R or 92S, 89L is a long leg and not litres.
  const hasUnits = !values.some((value) => /^[\d.]+ ?[rsw]$/i.test(value));
  return values
    .map((value) => ({
      value,
      // "S/M" and "S (8)" rank as S.
      letter: letterSize(value.split(/[/(]/)[0]) ?? Number.MAX_VALUE,
      parts: partsOf(value, hasUnits),
    }))
    .sort((a, b) => a.letter - b.letter || compareParts(a.parts, b.parts) || compareText(a.value, b.value))
    .map(({ value }) => value);
}

/** Each option's values in order, and the variants in that order too, by the first option and then the next. */
export function inOptionOrder(optionNames, variants) {
  const sorted = optionNames.map((name) => [
    name,
    sortOptionValues([...new Set(variants.map(({ options }) => options[name]).filter(Boolean))]),
  ]);
  const places = sorted.map(([name, values]) => [name, new Map(values.map((value, at) => [value, at]))]);
  const compare = (a, b) =>
    places.reduce((order, [name, of]) => order || of.get(a.options[name]) - of.get(b.options[name]), 0);
  return { optionValues: Object.fromEntries(sorted), variants: [...variants].sort(compare) };
}
