// How text becomes words, the same for a product and for a query.
import { stemmer } from 'stemmer';
import { withPlainMeasures } from '#rules/units';

// "size 10" and "colour navy" mean no more than 10 and navy.
const SMALL_WORDS = new Set(
  'a an and at by for from in is of on or that the to with x size colour'.split(' '),
);

const DIGITS = new Map(
  'one two three four five six seven eight nine ten'.split(' ').map((word, at) => [word, String(at + 1)]),
);

// A dot between digits is part of the number: 1.5 is not 15.
const WORD = /(?:[\p{L}\p{M}\p{N}]|(?<=\d)\.(?=\d))+/gu;

/** Splits "Glove with Cuff" into what is meant and what is only mentioned. */
export const MENTIONS = / (?=(?:for|with|without|fits|suits) )/i;

export const hasDigit = (word) => /\d/.test(word);

/** The words of text whose measures are already plain. */
export const allWords = (plain) =>
  (plain.replace(/['’]/g, '').match(WORD) ?? []).map((word) => DIGITS.get(word) ?? word);

export const counts = (word) => !SMALL_WORDS.has(word);

/** Small words are left out, unless there are no others. */
export function wordsOf(text) {
  const words = allWords(withPlainMeasures(text));
  return words.some(counts) ? words.filter(counts) : words;
}

/** Whether cutting `text` at this point would cut a number in two. */
export const cutsNumber = (text, at) => /[\d.]/.test(text[at - 1]) && /^\.?\d/.test(text.slice(at));

/**
 * What a word shares with its other forms. That is its stem, or for `48mm` the number, or for a standard such
 * as `2210.3` the number without its part.
 */
export function rootOf(word) {
  if (hasDigit(word)) return word.match(/^[\d.]+(?=[a-wyz][a-z]*$)|^\d{3,}(?=\.[\d.]+$)/)?.[0] ?? word;
  // The stemmer knows "galvanized", but not "galvanised".
  return stemmer(word.replace(/(?<=.{4})is(?=(e|e[dr]|ing|ation)s?$)/, 'iz'));
}

const isPluralOf = (word, other) => [`${other}s`, `${other}es`, other.replace(/y$/, 'ies')].includes(word);

export const isSameButForPlural = (a, b) => a === b || isPluralOf(a, b) || isPluralOf(b, a);
