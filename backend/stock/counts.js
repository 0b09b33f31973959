// Counts made by staff or another system. They set stock on hand and never touch what orders hold.
import { CompiledQuery } from 'kysely';
import { remembered } from '../core/store.js';

/** Enough to make a transaction worth its flush to disk, and few enough that no buyer notices the wait. */
export const COUNTS_AT_ONCE = 2000;

/** The time of opening stock, and of any other figure that every count replaces. */
export const NEVER_COUNTED = 0;

export const placeKey = ({ variantId, locationId }) => `${variantId}@${locationId}`;

/** What is left of a count once the goods that went out after it are taken off. */
export const afterDepartures = (counted, departed = 0) => Math.max(0, counted - departed);

const between = (query, firstVariantId, lastVariantId) =>
  query.where('variantId', '>=', firstVariantId).where('variantId', '<=', lastVariantId);

export const readLevels = (store, firstVariantId, lastVariantId) =>
  between(store.db.selectFrom('stock'), firstVariantId, lastVariantId)
    .select(['variantId', 'locationId', 'onHand', 'held'])
    .orderBy('variantId')
    .orderBy('locationId')
    .execute();

/** Stock on hand at one location, by variant id. */
export async function readLevelsAt(store, locationId) {
  const rows = await store.db
    .selectFrom('stock')
    .select(['variantId', 'onHand'])
    .where('locationId', '=', locationId)
    .execute();
  return new Map(rows.map(({ variantId, onHand }) => [variantId, onHand]));
}

/** The quantities dispatched or collected after `time`, by `placeKey`. */
export async function departuresSince(store, time, firstVariantId, lastVariantId) {
  const rows = await between(store.db.selectFrom('stockDepartures'), firstVariantId, lastVariantId)
    .select((eb) => ['variantId', 'locationId', eb.fn.sum('qty').as('qty')])
    .where('leftAt', '>', time)
    .groupBy(['variantId', 'locationId'])
    .execute();
  return new Map(rows.map((row) => [placeKey(row), row.qty]));
}

function setOnHand(tx, levels) {
  const compile = () =>
    tx.db
      .insertInto('stock')
      .values(levels.map(() => ({ variantId: 0, locationId: 0, productId: 0, onHand: 0 })))
      .onConflict((clash) =>
        clash
          .columns(['variantId', 'locationId'])
          .doUpdateSet((eb) => ({ onHand: eb.ref('excluded.onHand') })),
      )
      .compile().sql;
  // Building a full batch's statement takes longer than running it.
  const statement = levels.length === COUNTS_AT_ONCE ? remembered(tx, 'countsStatement', compile) : compile();
  const parameters = [];
  for (const level of levels) parameters.push(level.variantId, level.locationId, level.productId, level.qty);
  return tx.db.executeQuery(CompiledQuery.raw(statement, parameters));
}

/** Records `{ variantId, productId, locationId, qty }` counts, all made at `countedAt`. */
export function recordCounts(store, counts, countedAt = store.clock.now()) {
  // Orders lock stock in this same order, so neither can deadlock the other.
  const sorted = counts.toSorted((a, b) => a.variantId - b.variantId || a.locationId - b.locationId);
  return store.transact(async (tx) => {
    for (let from = 0; from < sorted.length; from += COUNTS_AT_ONCE) {
      const batch = sorted.slice(from, from + COUNTS_AT_ONCE);
      // Writing first locks the rows, so nothing can leave unseen between these two steps.
      await setOnHand(tx, batch);
      const departed = await departuresSince(tx, countedAt, batch[0].variantId, batch.at(-1).variantId);
      if (departed.size === 0) continue;
      const reduced = batch
        .filter((count) => departed.has(placeKey(count)))
        .map((count) => ({ ...count, qty: afterDepartures(count.qty, departed.get(placeKey(count))) }));
      if (reduced.length > 0) await setOnHand(tx, reduced);
    }
  });
}
