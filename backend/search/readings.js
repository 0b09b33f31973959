// The ways to read a query. A reading says that the words `from` to `to` are found by a run of terms, one from
// each of its `steps`, and its `factor` says how near that is to what was typed.
import { sizeSpellings } from '#rules/optionOrder';
import { TRADE_WORDS } from '#rules/tradeWords';
import { sizeOf } from './postings.js';
import { cutsNumber, hasDigit, isSameButForPlural, rootOf, wordsOf } from './words.js';

export const FACTORS = { same: 1, tradeWord: 0.8, otherForm: 0.6, start: 0.5, hint: 0.45 };

const SHORTEST_START = 3;
const SHORTEST_SLIP = 3;
// A word that so many products have was meant.
const MOST_PRODUCTS_FOR_A_SLIP = 200;
const MOST_WORDS_WITH_HINTS = 8;
const LONGEST_RUN = 3;

// Spaces and plurals do not matter: "steelcaps" is "steel cap".
const tradeKey = (words) => rootOf(words.join(''));
const OTHER_NAMES = new Map();
for (const row of TRADE_WORDS.map((names) => names.map(wordsOf))) {
  for (const name of row) OTHER_NAMES.set(tradeKey(name), { name: name.join(''), row });
}

/** Every name for what these words name. One word must be as the table has it, since glass is not glasses. */
function tradeNames(words) {
  const { name, row = [] } = OTHER_NAMES.get(tradeKey(words)) ?? {};
  return words.length > 1 || name?.replace(/s$/, '') === words[0].replace(/s$/, '') ? row : [];
}

/** Numbers, sizes and trade words are meant, even where nothing has them. */
export const mayBeSlip = (word) =>
  word.length >= SHORTEST_SLIP &&
  !hasDigit(word) &&
  sizeSpellings(word).length + tradeNames([word]).length === 0;

/** Each way to cut a word in two that leaves its numbers whole. */
export const halvesOf = (word) =>
  Array.from({ length: word.length - 1 }, (_, at) => [word.slice(0, at + 1), word.slice(at + 1)]).filter(
    ([left]) => !cutsNumber(word, left.length),
  );

function* waysForWord(vocabulary, word, isLast) {
  const forms = vocabulary.formsOf(word);
  const isSame = (term) => hasDigit(word) || isSameButForPlural(term.word, word);
  yield [FACTORS.same, forms.filter(isSame)];
  yield [FACTORS.otherForm, forms.filter((term) => !isSame(term))];
  for (const [left, right] of halvesOf(word)) {
    if (vocabulary.get(left)) yield [FACTORS.same, [vocabulary.get(left)], vocabulary.formsOf(right)];
  }
  if (isLast || word.length >= SHORTEST_START) {
    yield [FACTORS.start, vocabulary.startingWith(word).filter((term) => !forms.includes(term))];
  }
}

function* waysForRun(vocabulary, run) {
  const joinsNumbers = run.some((word, at) => at > 0 && cutsNumber(run[at - 1] + word, run[at - 1].length));
  // "ear plug" is "earplug", but "glove s" is a size and not "gloves".
  const isNewWord = ({ root }) => hasDigit(root) || root !== rootOf(run[0]);
  if (!joinsNumbers) yield [FACTORS.same, vocabulary.formsOf(run.join('')).filter(isNewWord)];
  // "M10 x 50mm" finds an M10x50, which names no unit.
  const bare = run.every(hasDigit) && vocabulary.get(rootOf(run.at(-1)));
  if (bare && bare.word !== run.at(-1))
    yield [FACTORS.otherForm, ...run.slice(0, -1).map((word) => vocabulary.formsOf(word)), [bare]];
}

function* tradeWays(vocabulary, run) {
  for (const name of tradeNames(run)) {
    yield [
      FACTORS.tradeWord,
      vocabulary.formsOf(name.join('')).filter(({ word }) => tradeNames([word]).length > 0),
    ];
    if (name.length > 1) yield [FACTORS.tradeWord, ...name.map((word) => vocabulary.formsOf(word))];
  }
}

/**
 * A hint finds nothing, but lifts a product that the other words found. A slip can make a real word, a
 * number can be given the wrong unit, and a model's code can be partly right.
 */
function* hintsFor(vocabulary, word) {
  if (hasDigit(word) && rootOf(word) !== word) yield [FACTORS.hint, vocabulary.formsOf(rootOf(word))];
  if (hasDigit(word) && !vocabulary.get(word))
    for (const part of word.match(/[a-z]{3,}|\d{3,}/g) ?? []) yield [FACTORS.hint, vocabulary.formsOf(part)];
  const products = sizeOf(vocabulary.formsOf(word));
  const isOddity = products < 3 && word.length > 4;
  if (mayBeSlip(word) && products < MOST_PRODUCTS_FOR_A_SLIP)
    yield [FACTORS.hint, vocabulary.near(word, isOddity ? 2 : 1)];
}

export function readingsOf(vocabulary, words) {
  const readings = [];
  const add = (from, to, ways) => {
    for (const [factor, ...steps] of ways) {
      if (steps.every((terms) => terms.length > 0))
        readings.push({ from, to, factor, steps: steps.map((terms) => new Set(terms)) });
    }
  };
  words.forEach((word, from) => {
    add(from, from, waysForWord(vocabulary, word, from === words.length - 1));
    if (words.length > 1 && from < MOST_WORDS_WITH_HINTS) add(from, from, hintsFor(vocabulary, word));
    for (let to = from; to < Math.min(from + LONGEST_RUN, words.length); to++) {
      const run = words.slice(from, to + 1);
      if (to > from) add(from, to, waysForRun(vocabulary, run));
      add(from, to, tradeWays(vocabulary, run));
    }
  });
  return readings;
}

export const isReadAt = ({ steps }, terms, at) => steps.every((step, ahead) => step.has(terms[at + ahead]));

export const isReadIn = (reading, terms) =>
  terms.some((term, at) => reading.steps[0].has(term) && isReadAt(reading, terms, at));

export const isHint = ({ factor }) => factor === FACTORS.hint;

export const covering = (readings, at) => readings.filter(({ from, to }) => from <= at && at <= to);

/** The readings by which a product can be said to have the query's word `at`. */
export const finding = (readings, at) => covering(readings, at).filter((reading) => !isHint(reading));
