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
 * A prepared query about catalogue entries' stock at a location. `build` is given the rows of active
 * variants that have any. Few lists include a withdrawn variant, and the rest run faster without the test.
 */
function productStockQuery(build) {
  const [anyVariant, activeOnly] = [false, true].map((leaveOutWithdrawn) =>
    preparedValue((db, slot, oneOf, eachId) => {
      const rows = db
        .selectFrom('stock')
        .where('locationId', '=', slot('locationId'))
        .where(hasSome)
        .$if(leaveOutWithdrawn, (query) => query.where((eb) => eb.not(oneOf('variantId', 'withdrawnIds'))));
      return build(rows, db, oneOf, eachId);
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

const selectTotals = productStockQuery((rows, db, _oneOf, eachId) => {
  const total = rows.select((eb) => eb.fn.sum(available).as('qty')).whereRef('productId', '=', 'value');
  return db.selectFrom(eachId('productIds')).select(packed(sql.ref('value'), total));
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
