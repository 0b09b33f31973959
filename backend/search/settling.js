import { finding, isReadIn } from './readings.js';
import { hasDigit } from './words.js';

/**
 * Gives a function from a product's entry to the one variant that the words name, if there is one. A word that
 * the product has anyway chooses nothing, so "drill" does not choose "Drill only". A size does choose.
 */
export function variantChooser(words, readings) {
  const tests = words.map((word, at) => {
    const own = finding(readings, at);
    return { isSize: hasDigit(word), isIn: (terms) => own.some((reading) => isReadIn(reading, terms)) };
  });
  return ({ variants, terms, variantTerms }) => {
    const choosing = tests.filter(({ isSize, isIn }) => (isSize || !isIn(terms)) && variantTerms.some(isIn));
    if (choosing.length === 0) return undefined;
    const named = variants.filter((_, at) => choosing.every(({ isIn }) => isIn(variantTerms[at])));
    return named.length === 1 ? named[0] : undefined;
  };
}
