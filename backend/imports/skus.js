import { BadValue, quoted } from './cells.js';

// What is left of a SKU once Excel has read it as a number, or someone has retyped it in another case.
const likeness = (sku) => (/^\d*\.?\d+$/.test(sku) ? String(Number(sku)) : sku.toLowerCase());

/** Knows which of the store's SKUs look alike, to say so. It never puts one in the place of another. */
export class SkuLookalikes {
  #skus;
  #byLikeness;

  /** `skus` is a Map with each SKU as a key. */
  constructor(skus) {
    this.#skus = skus;
  }

  /** One of our SKUs that is not `sku` but could be mistaken for it. */
  of(sku) {
    if (!this.#byLikeness) {
      this.#byLikeness = new Map();
      for (const ours of this.#skus.keys()) {
        this.#byLikeness.set(likeness(ours), [ours, this.#byLikeness.get(likeness(ours))?.[0]]);
      }
    }
    return this.#byLikeness.get(likeness(sku))?.find((ours) => ours !== sku);
  }

  /** A workbook keeps a number without the zeros that it shows, so its 17 may be our 0017. */
  refuseIfUnclear(cell) {
    const other = typeof cell === 'number' && this.of(String(cell));
    if (!other) return;
    throw new BadValue(
      `Excel changed this SKU into the number ${cell}, which may mean ${quoted(other)}. Format the column as Text and enter it again.`,
    );
  }
}
