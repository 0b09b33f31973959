// What buyers can have: on hand less held. Always read from the database, never remembered.
import { sql } from 'kysely';
import { prepared } from '../core/database/prepared.js';

const available = sql`"onHand" - held`;
const hasSome = sql`"onHand" > held`;

const selectEverywhere = prepared((db, _slot, oneOf) =>
  db
    .selectFrom('stock')
    .select(['variantId', 'locationId', available.as('qty')])
    .where(oneOf('variantId', 'variantIds'))
    .where(hasSome),
);

/** `{ variantId, locationId, qty }` for each location that has any of these variants. */
export const stockEverywhere = (store, variantIds) => selectEverywhere(store, { variantIds });

const sellableAt = (query, slot, oneOf) =>
  query
    .where('locationId', '=', slot('locationId'))
    .where(hasSome)
    .where((eb) => eb.not(oneOf('variantId', 'withdrawnIds')));

const selectProductTotals = prepared((db, slot, oneOf) =>
  sellableAt(db.selectFrom('stock'), slot, oneOf)
    .select((eb) => ['productId', eb.fn.sum(available).as('qty')])
    .where(oneOf('productId', 'productIds'))
    .groupBy('productId'),
);

/** Each catalogue entry's quantity at a location, summed over its active variants. Zeros are left out. */
export async function productTotals(store, products, locationId) {
  const rows = await selectProductTotals(store, {
    locationId,
    productIds: products.map((product) => product.id),
    withdrawnIds: products.flatMap((product) => product.withdrawnIds),
  });
  return new Map(rows.map((row) => [row.productId, row.qty]));
}
