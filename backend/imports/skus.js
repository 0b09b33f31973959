import { BadValue, quoted } from './cells.js';

const caseless = (code) => code.toLowerCase();

// What is left of a code once Excel has read it as a number, or someone has retyped it in another case.
const likeness = (code) => (/^\d*\.?\d+$/.test(code) ? String(Number(code)) : caseless(code));

/** Whether `code` is what Excel leaves of `stored`, as 417 is of 00417. */
export const hasLostZeros = (code, stored) =>
  /^[\d.]+$/.test(code) && stored.length > code.length && code.padStart(stored.length, '0') === stored;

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

  /** Our SKU that `text` would be if it had lost its leading zeros. */
  withZeros = (text) => this.#alike(text).find((ours) => hasLostZeros(text, ours));

  /** A workbook keeps a number without the zeros that it shows, so its 17 may be our 0017. */
  refuseIfUnclear(cell) {
    const other = typeof cell === 'number' && this.lookalike(String(cell));
    if (!other) return;
    throw new BadValue(
      `Excel changed this code into the number ${cell}, which may mean ${quoted(other)}. Format the column as Text and enter it again.`,
    );
  }
}

export class SkuLookalikes extends SkuMatcher {
  of = this.lookalike;
}
