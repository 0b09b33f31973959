import { fold, squash } from '#rules/text';
import { post, slotOf, unpost } from './postings.js';

// Products are listed under starts of these lengths, and a longer start is checked against each one's SKUs.
const START_LENGTHS = [1, 2, 4, 6];

/** Without punctuation, except where it keeps two numbers apart. */
const parted = (text) =>
  fold(text)
    .split(/(?<=\d)[^\p{L}\p{N}]+(?=\d)/u)
    .map(squash)
    .join('-');

const startsOf = (keys) =>
  new Set(keys.flatMap((key) => START_LENGTHS.map((length) => key.slice(0, length))));

/** Finds SKUs by any start, with or without their punctuation. */
export class SkuIndex {
  #byStart = new Map();
  #variants = [];
  #keys = [];

  add(slot, variants) {
    this.#variants[slot] = variants;
    this.#keys[slot] = variants.map(({ sku }) => squash(sku));
    for (const start of startsOf(this.#keys[slot])) {
      if (!this.#byStart.has(start)) this.#byStart.set(start, []);
      post(this.#byStart.get(start), slot, 0);
    }
  }

  remove(slot) {
    for (const start of startsOf(this.#keys[slot])) {
      unpost(this.#byStart.get(start), slot);
      if (this.#byStart.get(start).length === 0) this.#byStart.delete(start);
    }
  }

  /** For each product with a SKU that starts so, `{ slot, variants, exact }`. `exact` has the whole SKU. */
  startingWith(text) {
    const [key, typed] = [squash(text), parted(text)];
    const start = key.slice(
      0,
      START_LENGTHS.findLast((length) => length <= key.length),
    );
    const found = [];
    for (const posting of (key && this.#byStart.get(start)) || []) {
      const slot = slotOf(posting);
      const keys = this.#keys[slot];
      // Punctuation may be left out but not put in, or 1/2 would be the start of 12345.
      const starts = ({ sku }, at) =>
        keys[at].startsWith(key) && (typed === key || parted(sku).startsWith(typed));
      const variants = this.#variants[slot].filter(starts);
      if (variants.length === 0) continue;
      const whole = keys.includes(key) ? variants.filter(({ sku }) => squash(sku) === key) : [];
      const asTyped = whole.find(({ sku }) => fold(sku) === fold(text));
      found.push({ slot, variants, exact: asTyped ?? whole[0], isAsTyped: Boolean(asTyped) });
    }
    return found;
  }
}
