// Counts made by staff or another system. They set stock on hand and never touch what orders hold.
import { CompiledQuery, sql } from 'kysely';
import { remembered } from '../core/store.js';
import { lockCountTimes, saveCountTimes } from './countTimes.js';
import { afterDepartures, departuresSince } from './departures.js';
import { lockStock } from './holds.js';
import { placeKey } from './locations.js';

// Long statements are quickest. A remainder goes in short ones, so that there are few lengths to remember.
const STATEMENT_LENGTHS = [2000, 100];
const VARIANTS_A_STATEMENT = 1000;

const stockOf = (store, firstVariantId, lastVariantId) =>
  store.db.selectFrom('stock').where((eb) => eb.between('variantId', firstVariantId, lastVariantId));

export const readLevels = (store, firstVariantId, lastVariantId) =>
  stockOf(store, firstVariantId, lastVariantId)
    .select(['variantId', 'locationId', 'onHand', 'held'])
    .orderBy('variantId')
    .orderBy('locationId')
    .execute();

/** `[variantId, locationId, onHand]` for each figure. One row of text is far quicker to hand over than many. */
export async function readOnHand(store, firstVariantId, lastVariantId) {
  const { figures } = await stockOf(store, firstVariantId, lastVariantId)
    .select(
      sql`string_agg('[' || "variantId" || ',' || "locationId" || ',' || "onHand" || ']', ',')`.as('figures'),
    )
    .executeTakeFirst();
  return JSON.parse(`[${figures ?? ''}]`);
}

/** Stock on hand at one location, by variant id. */
export async function readLevelsAt(store, locationId) {
  const rows = await store.db
    .selectFrom('stock')
    .select(['variantId', 'onHand'])
    .where('locationId', '=', locationId)
    .execute();
  return new Map(rows.map(({ variantId, onHand }) => [variantId, onHand]));
}

// Building this statement takes longer than running it.
const statementFor = (tx, figures) =>
  remembered(
    tx,
    `countsStatement${figures}`,
    () =>
      tx.db
        .insertInto('stock')
        .values(Array(figures).fill({ variantId: 0, locationId: 0, productId: 0, onHand: 0 }))
        .onConflict((clash) =>
          clash
            .columns(['variantId', 'locationId'])
            .doUpdateSet((eb) => ({ onHand: eb.ref('excluded.onHand') })),
        )
        .compile().sql,
  );

async function setOnHand(tx, counts) {
  for (const rest = [...counts]; rest.length > 0;) {
    const some = rest.splice(0, STATEMENT_LENGTHS.find((length) => length <= rest.length) ?? rest.length);
    const parameters = [];
    for (const count of some) parameters.push(count.variantId, count.locationId, count.productId, count.qty);
    await tx.db.executeQuery(CompiledQuery.raw(statementFor(tx, some.length), parameters));
  }
}

async function writeFigures(tx, counts, countedAt) {
  if (counts.length === 0) return;
  // Writing first locks the rows, so nothing can leave unseen between these two steps.
  await setOnHand(tx, counts);
  const departed = await departuresSince(tx, countedAt, counts[0].variantId, counts.at(-1).variantId);
  if (departed.size === 0) return;
  const reduced = counts
    .filter((count) => departed.has(placeKey(count)))
    .map((count) => ({ ...count, qty: afterDepartures(count.qty, departed.get(placeKey(count))) }));
  await setOnHand(tx, reduced);
}

/** Counts in the order in which orders lock stock, so that neither can deadlock the other. */
function inBatches(counts) {
  const batches = [];
  let batch;
  for (const count of counts.toSorted((a, b) => a.variantId - b.variantId || a.locationId - b.locationId)) {
    if (count.variantId !== batch?.variantIds.at(-1)) {
      if (!batch || batch.variantIds.length === VARIANTS_A_STATEMENT)
        batches.push((batch = { variantIds: [], counts: [] }));
      batch.variantIds.push(count.variantId);
    }
    batch.counts.push(count);
  }
  return batches;
}

/** Takes a count's locks early, for a caller that has to read orders to work the count out. */
export async function lockForCount(tx, locationId, variantId) {
  await lockCountTimes(tx, [variantId]);
  await lockStock(tx, locationId, [variantId]);
}

/**
 * Every count goes through here. Records `{ variantId, productId, locationId, qty }` counts, all made at
 * `countedAt` (now, if it is left out), and returns those that lost to a newer count.
 *
 * A count that is known to match the stored figure may give that figure's time as `agreesWith`. Unless
 * another count has come between, the figure then takes the new time without being written.
 *
 * Counts lock their times before their stock, so in a transaction that also ends a hold, call this first.
 */
export const recordCounts = (store, counts, countedAt) =>
  store.transact(async (tx) => {
    const outdated = [];
    for (const batch of inBatches(counts)) {
      const times = await lockCountTimes(tx, batch.variantIds);
      // Another server's clock may be ahead, and a count made now must still be the newest.
      const time =
        countedAt ??
        batch.counts.reduce((latest, count) => Math.max(latest, times.of(count)), tx.clock.now());
      const changed = [];
      for (const count of batch.counts) {
        const last = times.of(count);
        if (last > time) {
          outdated.push(count);
          continue;
        }
        if (count.agreesWith !== last) changed.push(count);
        times.set(count, time);
      }
      await saveCountTimes(tx, times);
      await writeFigures(tx, changed, countedAt ?? tx.clock.now());
    }
    return outdated;
  });
