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

const totalsQuery = (leaveOutWithdrawn) =>
  prepared((db, slot, oneOf) =>
    db
      .selectFrom('stock')
      .select((eb) => ['productId', eb.fn.sum(available).as('qty')])
      .where('locationId', '=', slot('locationId'))
      .where(oneOf('productId', 'productIds'))
      .where(hasSome)
      .$if(leaveOutWithdrawn, (query) => query.where((eb) => eb.not(oneOf('variantId', 'withdrawnIds'))))
      .groupBy('productId'),
  );
const [selectTotals, selectActiveTotals] = [totalsQuery(false), totalsQuery(true)];

/** Each catalogue entry's quantity at a location, summed over its active variants. Zeros are left out. */
export async function productTotals(store, products, locationId) {
  const productIds = [];
  const withdrawnIds = [];
  for (const product of products) {
    productIds.push(product.id);
    withdrawnIds.push(...product.withdrawnIds);
  }
  const select = withdrawnIds.length > 0 ? selectActiveTotals : selectTotals;
  const totals = new Map();
  for (const { productId, qty } of await select(store, { locationId, productIds, withdrawnIds }))
    totals.set(productId, qty);
  return totals;
}
