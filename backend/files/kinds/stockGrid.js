import { readLocations } from '../../centres/editing.js';
import { inPages } from '../../core/database/paging.js';
import { quoted } from '../../values/index.js';

export const variantPages = (store, size) =>
  inPages(store.db.selectFrom('variants').select(['id', 'productId', 'sku']), 'id', size);

/** A slot for each variant at each location. Flat arrays hold millions of rows in a few megabytes. */
export class Grid {
  static async read(store) {
    const variants = [];
    for await (const page of variantPages(store, 5000)) variants.push(...page);
    return new Grid(variants, await readLocations(store));
  }

  /** The ids of the locations that the file gives any figure for. */
  locationsCounted = new Set();

  constructor(variants, locations) {
    this.variants = variants;
    this.locations = locations.toSorted((a, b) => a.id - b.id);
    this.width = locations.length;
    this.firstSlots = new Map(variants.map(({ sku }, at) => [sku, at * this.width]));
    this.qty = new Int32Array(variants.length * this.width);
    /** The first row that gave each slot a quantity, or 0 where there is nothing to write. */
    this.row = new Int32Array(this.qty.length);
    /** 1 where the store has that quantity already, from a count made at `agreesWith`. */
    this.agrees = new Uint8Array(this.qty.length);
    this.agreesWith = new Float64Array(this.qty.length);
  }

  variantAt = (slot) => this.variants[Math.floor(slot / this.width)];

  locationAt = (slot) => this.locations[slot % this.width];

  describe = (slot) => `${quoted(this.variantAt(slot).sku)} at ${this.locationAt(slot).name}`;

  agree(slot, lastCounted) {
    this.agrees[slot] = 1;
    this.agreesWith[slot] = lastCounted;
  }

  /** The slot as `recordCounts` takes it. */
  countAt(slot) {
    const { id, productId } = this.variantAt(slot);
    return {
      slot,
      variantId: id,
      productId,
      locationId: this.locationAt(slot).id,
      qty: this.qty[slot],
      agreesWith: this.agrees[slot] ? this.agreesWith[slot] : null,
    };
  }
}
