// Nothing is sold for $0. Staff cannot offer a variant at that price, and one that the store already
// has is withheld from buyers and listed for staff.
import { sql } from 'kysely';

export const NEEDS_PRICE = 'Nothing can be on sale at $0. Give a price, or make the variant inactive.';

export const isUnpriced = (product, variant) => product.active && variant.active && variant.priceCents === 0;

/** A query of the variants that only their price keeps from buyers. */
export const unpricedVariants = (store) =>
  store.db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    // A literal, or the index of these few rows would not be used.
    .where('priceCents', '=', sql.lit(0))
    .where('variants.active', '=', 1)
    .where('products.active', '=', 1);
