// What buyers can have: on hand less held. Always read from the database, never remembered.
import { sql } from 'kysely';
import { preparedValue } from '../core/database/prepared.js';

const available = sql`("onHand" - held)`;
const hasSome = sql`"onHand" > held`;

// These queries answer in one piece of text, because rows cost about as much to hand over as to find.
const packed = (...numbers) =>
  sql`string_agg('[' || ${sql.join(numbers, sql` || ',' || `)} || ']', ',')`.as('packed');
export const unpacked = (text) => JSON.parse(`[${text ?? ''}]`);

const selectEverywhere = preparedValue((db, _slot, oneOf) =>
  db
    .selectFrom('stock')
    .select(packed(sql.ref('variantId'), sql.ref('locationId'), available))
    .where(oneOf('variantId', 'variantIds', { fewIds: true }))
    .where(hasSome),
);

/** `[variantId, locationId, qty]` for each location that has any of these variants. */
export const stockEverywhere = async (store, variantIds) =>
  unpacked(await selectEverywhere(store, { variantIds }));

/** A column for a query of one product, which `unpacked` gives as `[variantId, qty]` for each variant with any. */
export const productStockAt = (db, locationId) =>
  db
    .selectFrom('stock')
    .select(packed(sql.ref('variantId'), available))
    .where('locationId', '=', locationId)
    .whereRef('productId', '=', 'products.id')
    .where(hasSome)
    .as('packed');

/**
 * A prepared query about catalogue entries' stock at a location. `build` is given their ids, as `value`, and each
 * one's rows of active variants that have any. Few lists include a withdrawn variant, and the rest run faster
 * without the test.
 */
function productStockQuery(build) {
  const [anyVariant, activeOnly] = [false, true].map((leaveOutWithdrawn) =>
    preparedValue((db, slot, oneOf, eachId) => {
      const rows = db
        .selectFrom('stock')
        .where('locationId', '=', slot('locationId'))
        .whereRef('productId', '=', 'value')
        .where(hasSome)
        .$if(leaveOutWithdrawn, (query) => query.where((eb) => eb.not(oneOf('variantId', 'withdrawnIds'))));
      return build(db.selectFrom(eachId('productIds')), rows);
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

const selectTotals = productStockQuery((ids, rows) => {
  const total = rows.select((eb) => eb.fn.sum(available).as('qty'));
  return ids.select(packed(sql.ref('value'), total));
});

/** Each catalogue entry's quantity at a location, summed over its active variants. Zeros are left out. */
export async function productTotals(store, products, locationId) {
  return new Map(unpacked(await selectTotals(store, products, locationId)));
}

const selectStocked = productStockQuery((ids, rows) =>
  ids
    .select(sql`string_agg(cast(value as text), ',')`.as('packed'))
    .where((eb) => eb.exists(rows.select('productId'))),
);

/** Those of these catalogue entries that a location has any of. */
export async function onlyInStock(store, products, locationId) {
  const stocked = new Set(unpacked(await selectStocked(store, products, locationId)));
  return products.filter((product) => stocked.has(product.id));
}
