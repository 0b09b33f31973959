// Scores products against a query's readings: rare words and weighty places count most, and then word order.
import { sizeOf, slotOf, weightOf } from './postings.js';
import { covering, FACTORS, isHint, isReadAt, isReadIn } from './readings.js';
import { hasDigit, MENTIONS, wordsOf } from './words.js';

// Even the commonest word counts, so that having more of the words usually beats having one rare one.
const LEAST_IMPORTANCE = 3;
const EMPHASIS = { number: 1.2, mention: 0.75 };
const NEIGHBOUR_BONUS = 0.1;
const WHOLE_NAME_BONUS = 0.1;
const MOST_TO_REORDER = 100;
const SLOTS = 2 ** 24;

/** The lists of the products that a reading finds. A run is looked for in those that have its rarest word. */
function listsFor(reading, entries) {
  const { steps } = reading;
  if (steps.length === 1) return [...steps[0]].map((term) => term.postings);
  const [rarest] = steps.toSorted((a, b) => sizeOf(a) - sizeOf(b));
  const hasRun = ({ terms, variantTerms }) =>
    isReadIn(reading, terms) || variantTerms.some((own) => isReadIn(reading, own));
  return [...rarest].map((term) => term.postings.filter((posting) => hasRun(entries[slotOf(posting)])));
}

function keepBest(best, slots, postings, factor) {
  for (const posting of postings) {
    const slot = slotOf(posting);
    if (best[slot] === 0) slots.push(slot);
    best[slot] = Math.max(best[slot], weightOf(posting) * factor);
  }
}

/** Each product's score, and how many of the query's words it has. */
export class Tally {
  /** The products that have any. */
  slots = [];

  constructor(entries, { query, words, readings }) {
    this.entries = entries;
    this.wordCount = words.length;
    this.readings = readings;
    this.scores = new Float32Array(entries.length);
    this.found = new Uint8Array(entries.length);
    const best = new Float32Array(entries.length);
    for (const reading of readings) reading.lists ??= listsFor(reading, entries);
    const mentionsFrom = wordsOf(query.split(MENTIONS)[0]).length;
    words.forEach((word, at) => {
      const emphasis = (hasDigit(word) ? EMPHASIS.number : 1) * (at < mentionsFrom ? 1 : EMPHASIS.mention);
      this.#addWord(covering(readings, at), emphasis, best);
    });
  }

  /** A word counts once for a product, by its best reading, and counts for more the fewer products have it. */
  #addWord(readings, emphasis, best) {
    // The readings go from nearest to loosest, so these are counts of the first of `slots`.
    const slots = [];
    let [withWholeWord, withWord] = [0, 0];
    for (const reading of readings.sort((a, b) => b.factor - a.factor)) {
      for (const postings of reading.lists) keepBest(best, slots, postings, reading.factor);
      if (reading.factor > FACTORS.otherForm) withWholeWord = slots.length;
      if (!isHint(reading)) withWord = slots.length;
    }
    const rarity = Math.log(1 + this.entries.length / (withWholeWord || withWord || slots.length));
    const importance = (LEAST_IMPORTANCE + rarity) * emphasis;
    const { scores, found } = this;
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at];
      if (at < withWord && found[slot]++ === 0) this.slots.push(slot);
      scores[slot] += best[slot] * importance;
      best[slot] = 0;
    }
  }

  /** Counts a product as having every word. */
  accept(slot, bonus) {
    if (this.found[slot] === 0) this.slots.push(slot);
    this.found[slot] = this.wordCount;
    this.scores[slot] += bonus;
  }

  hasEveryWord = (slot) => this.found[slot] === this.wordCount;

  /** For a name that keeps the query's neighbouring words together, or has nothing that was not asked for. */
  #nameBonus(slot, readingsFrom) {
    const { terms, nameLength } = this.entries[slot];
    const joins = new Set();
    const ends = [];
    let asked = 0;
    for (let at = 0; at < nameLength; at++) {
      if (!readingsFrom.has(terms[at])) continue;
      asked += 1;
      for (const reading of readingsFrom.get(terms[at])) {
        if (!isReadAt(reading, terms, at)) continue;
        for (let word = reading.from; word < reading.to; word++) joins.add(word);
        if (ends[at]?.includes(reading.from - 1)) joins.add(reading.from - 1);
        (ends[at + reading.steps.length] ??= []).push(reading.to);
      }
    }
    return (
      (NEIGHBOUR_BONUS * joins.size) / (this.wordCount - 1 || 1) +
      (asked === nameLength ? WHOLE_NAME_BONUS : 0)
    );
  }

  /** These products, the best first. Equals keep the supplier's own order, as in any list. */
  ranked(slots) {
    // Score and slot share one number, because sorting bare numbers is many times quicker.
    const keys = new Float64Array(slots.length);
    for (let at = 0; at < slots.length; at++)
      keys[at] = slots[at] - Math.round(this.scores[slots[at]] * 100) * SLOTS;
    keys.sort();
    const ranked = slots.map((_, at) => keys[at] & (SLOTS - 1));

    const readingsFrom = new Map();
    for (const reading of this.readings)
      for (const term of reading.steps[0])
        readingsFrom.set(term, [...(readingsFrom.get(term) ?? []), reading]);
    ranked
      .slice(0, MOST_TO_REORDER)
      .map((slot) => ({ slot, score: this.scores[slot] * (1 + this.#nameBonus(slot, readingsFrom)) }))
      .sort((a, b) => b.score - a.score)
      .forEach(({ slot }, at) => (ranked[at] = slot));
    return ranked;
  }
}
