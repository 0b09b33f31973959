// Corrects words that find nothing as typed, so "boot" never finds a bolt.
import { squash } from '#rules/text';
import { TRADE_WORDS } from '#rules/tradeWords';
import { slotOf } from './postings.js';
import { finding, halvesOf, mayBeSlip, readingsOf } from './readings.js';
import { Vocabulary } from './vocabulary.js';

const SHORTEST_ALONE = 4;
const SHORTEST_WITH_TWO_SLIPS = 7;
const SHORTEST_HALF = 3;
// Each costs a walk through the vocabulary.
const MOST_CORRECTIONS = 4;
// Small beside what one matching word scores.
const COMMONNESS = 10;

const tradeVocabulary = new Vocabulary();
for (const name of TRADE_WORDS.flat()) if (!name.includes(' ')) tradeVocabulary.add(name, 0, 0);

/** The terms one slip from a word, or else from its plural or singular, or else two slips from a long word. */
function nearest(vocabulary, word) {
  const otherNumber = word.endsWith('s') ? word.slice(0, -1) : `${word}s`;
  for (const form of [word, otherNumber]) {
    const terms = vocabulary.near(form, 1);
    if (terms.length > 0) return terms;
  }
  return word.length < SHORTEST_WITH_TWO_SLIPS ? [] : vocabulary.near(word, 2);
}

const slotsWith = (term) => term.postings.map(slotOf);

/** What a word may have been meant as, each with the products that it would find. */
function guessesFor(vocabulary, word) {
  const slotsOf = (spelling) => vocabulary.formsOf(spelling).flatMap(slotsWith);
  const respelt = nearest(vocabulary, word).map((term) => ({
    text: term.word,
    slots: slotsWith(term),
  }));
  const respaced = halvesOf(word)
    .filter((halves) => halves.every((half) => half.length >= SHORTEST_HALF && vocabulary.get(half)))
    .map(([left, right]) => {
      const withLeft = new Set(slotsOf(left));
      return { text: `${left} ${right}`, slots: slotsOf(right).filter((slot) => withLeft.has(slot)) };
    });
  // "wrnch" is a wrench, though the catalogue has only spanners.
  const renamed = tradeVocabulary
    .near(word, 1)
    .filter((term) => !vocabulary.get(term.word))
    .map(({ word: text }) => ({
      text,
      slots: readingsOf(vocabulary, [text])
        .flatMap(({ steps }) => [...steps.at(-1)])
        .flatMap(slotsWith),
    }));
  return [...respelt, ...respaced, ...renamed].filter(({ slots }) => slots.length > 0);
}

/** The guess that goes best with the query's other words, and between equals the commoner. */
function bestGuess(guesses, { scores }) {
  const fitOf = ({ slots }) =>
    slots.reduce((best, slot) => Math.max(best, scores[slot]), 0) + COMMONNESS * Math.log(slots.length);
  return guesses.map((guess) => ({ ...guess, fit: fitOf(guess) })).sort((a, b) => b.fit - a.fit)[0]?.text;
}

/** The query with its slips put right, or null if it has none that can be. */
export function corrected(query, words, vocabulary, tally) {
  const findsNothing = (at) =>
    finding(tally.readings, at).every(({ lists }) => lists.every((postings) => postings.length === 0));
  const slips = words.filter((word, at) => findsNothing(at) && mayBeSlip(word)).slice(0, MOST_CORRECTIONS);
  if (slips.length === 0) return null;
  // A short word is too easy to mistake for another, unless a product has that and all the other words.
  const hasTheRest = (slot) => words.length > 1 && tally.found[slot] === words.length - 1;
  const isLikelyFor = (word) => (guess) => word.length >= SHORTEST_ALONE || guess.slots.some(hasTheRest);
  const meant = new Map(
    slips.map((word) => [word, bestGuess(guessesFor(vocabulary, word).filter(isLikelyFor(word)), tally)]),
  );
  const text = query.replace(/[\p{L}\p{M}\p{N}'’]+/gu, (word) => meant.get(squash(word)) ?? word);
  return text === query ? null : text;
}
