// What buyers can have: on hand less held. Always read from the database, never remembered.
import { sql } from 'kysely';
import { prepared } from '../core/database/prepared.js';

const available = sql`("onHand" - held)`;
const hasSome = sql`"onHand" > held`;

// These queries answer in one row of text, because rows cost about as much to hand over as to find.
const packed = (...numbers) =>
  sql`string_agg('[' || ${sql.join(numbers, sql` || ',' || `)} || ']', ',')`.as('packed');
const unpacked = ([row]) => JSON.parse(`[${row.packed ?? ''}]`);

const selectEverywhere = prepared((db, _slot, oneOf) =>
  db
    .selectFrom('stock')
    .select(packed(sql.ref('variantId'), sql.ref('locationId'), available))
    .where(oneOf('variantId', 'variantIds', { fewIds: true }))
    .where(hasSome),
);

/** `[variantId, locationId, qty]` for each location that has any of these variants. */
export const stockEverywhere = async (store, variantIds) =>
  unpacked(await selectEverywhere(store, { variantIds }));

/**
 * A prepared query about catalogue entries' stock at a location. `build` is given the rows of active
 * variants that have any. Few lists include a withdrawn variant, and the rest run faster without the test.
 */
function productStockQuery(build) {
  const [anyVariant, activeOnly] = [false, true].map((leaveOutWithdrawn) =>
    prepared((db, slot, oneOf) => {
      const rows = db
        .selectFrom('stock')
        .where('locationId', '=', slot('locationId'))
        .where(hasSome)
        .$if(leaveOutWithdrawn, (query) => query.where((eb) => eb.not(oneOf('variantId', 'withdrawnIds'))));
      return build(rows, db, oneOf);
    }),
  );
  return (store, products, locationId) => {
    const values = { locationId, productIds: [], withdrawnIds: [] };
    for (const { id, withdrawnIds } of products) {
      values.productIds.push(id);
      if (withdrawnIds.length > 0) values.withdrawnIds.push(...withdrawnIds);
    }
    return (values.withdrawnIds.length > 0 ? activeOnly : anyVariant)(store, values);
  };
}

const selectTotals = productStockQuery((rows, db, oneOf) => {
  const totals = rows
    .select((eb) => ['productId', eb.fn.sum(available).as('qty')])
    .where(oneOf('productId', 'productIds', { fewIds: true }))
    .groupBy('productId');
  return db.selectFrom(totals.as('totals')).select(packed(sql.ref('productId'), sql.ref('qty')));
});

/** Each catalogue entry's quantity at a location, summed over its active variants. Zeros are left out. */
export async function productTotals(store, products, locationId) {
  return new Map(unpacked(await selectTotals(store, products, locationId)));
}

const selectStocked = productStockQuery((rows, db, oneOf) =>
  db
    .selectFrom('products')
    .select(sql`string_agg(cast(id as text), ',')`.as('packed'))
    .where(oneOf('id', 'productIds'))
    .where((eb) => eb.exists(rows.select('productId').whereRef('productId', '=', 'products.id'))),
);

/** Those of these catalogue entries that a location has any of. */
export async function onlyInStock(store, products, locationId) {
  const stocked = new Set(unpacked(await selectStocked(store, products, locationId)));
  return products.filter((product) => stocked.has(product.id));
}
