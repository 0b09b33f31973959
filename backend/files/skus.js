import { BadValue, quoted } from '../values/index.js';

/** What accounting systems call the column. */
export const SKU_ALIASES = ['item code', 'item no', 'item number', 'stock code', 'part no', 'part number'];

const caseless = (code) => code.toLowerCase();

const withoutZeros = (code) => code.replace(/^0+(?=\d)/, '');

// What is left of a code once Excel has read it as a number, or someone has retyped it in another case.
const likeness = (code) => (/^\d*\.?\d+$/.test(code) ? String(Number(code)) : caseless(withoutZeros(code)));

/** Finds the store's SKU for one that was typed. It serves product codes and account numbers too. */
export class SkuMatcher {
  #skus;
  #byLikeness;

  /** `skus` is a Set, or a Map with each SKU as a key. */
  constructor(skus) {
    this.#skus = skus;
  }

  #alike(text) {
    if (!this.#byLikeness) {
      this.#byLikeness = new Map();
      for (const ours of this.#skus.keys()) {
        this.#byLikeness.set(likeness(ours), [...(this.#byLikeness.get(likeness(ours)) ?? []), ours]);
      }
    }
    return this.#byLikeness.get(likeness(text))?.filter((ours) => ours !== text) ?? [];
  }

  /** The SKU that is `text` exactly, or else the only one that differs from it just in case. */
  find(text) {
    if (this.#skus.has(text)) return text;
    const found = this.#alike(text).filter((ours) => caseless(ours) === caseless(text));
    return found.length === 1 ? found[0] : undefined;
  }

  /** One of our SKUs that is not `text` but could be mistaken for it. */
  lookalike = (text) => this.#alike(text)[0];

  /** Why `text` cannot be added, if it is one of ours without its leading zeros and `alongside` lacks ours. */
  lostZerosFault(text, alongside = new Set()) {
    if (this.#skus.has(text)) return undefined;
    const ours = this.#alike(text).find((code) => withoutZeros(code) === text && !alongside.has(code));
    return (
      ours &&
      `${quoted(text)} is ${quoted(ours)} without its leading zeros, which Excel drops. Put them back, in a column formatted as Text. If it really is new, import a file that has both.`
    );
  }

  /** A workbook keeps a number without the zeros that it shows, so its 17 may be our 0017. */
  refuseIfUnclear(cell) {
    const other = typeof cell === 'number' && this.lookalike(String(cell));
    if (!other) return;
    throw new BadValue(
      `Excel changed this code into the number ${cell}, which may mean ${quoted(other)}. Format the column as Text and enter it again.`,
    );
  }
}
