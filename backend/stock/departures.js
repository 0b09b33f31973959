// The record of goods dispatched or collected, which brings a count made before they left up to date.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { preparedInsert } from '../core/database/prepared.js';
import { DAY } from '../core/time.js';
import { placeKey } from './locations.js';

/** How far back the record is whole. */
export const OLDEST_COUNT_DAYS = 31;

const FORGOTTEN_AT_ONCE = 2000;

/** What is left of a count once the goods that went out after it are taken off. */
export const afterDepartures = (counted, departed = 0) => Math.max(0, counted - departed);

export const recordDeparture = preparedInsert('stockDepartures', [
  'variantId',
  'locationId',
  'qty',
  'leftAt',
]);

const departures = (store) => store.db.selectFrom('stockDepartures');

/** The quantities dispatched or collected after `time`, by `placeKey`. */
export async function departuresSince(store, time, firstVariantId, lastVariantId) {
  const rows = await departures(store)
    .select((eb) => ['variantId', 'locationId', eb.fn.sum('qty').as('qty')])
    .where((eb) => eb.between('variantId', firstVariantId, lastVariantId))
    .where('leftAt', '>', time)
    .groupBy(['variantId', 'locationId'])
    .execute();
  return new Map(rows.map((row) => [placeKey(row), row.qty]));
}

/** When goods last left the store, or null if none ever have. */
export async function lastDepartureAt(store) {
  const latest = departures(store).select((eb) => eb.fn.max('leftAt').as('time'));
  return (await latest.executeTakeFirst()).time;
}

/** Drops what no count can need. The latest departure stays, to show that goods have left. */
export async function forgetOldDepartures(store) {
  // The extra day is for an import that is under way.
  const neededFrom = store.clock.now() - (OLDEST_COUNT_DAYS + 1) * DAY;
  const oldest = departures(store)
    .select('leftAt')
    .where('leftAt', '<', Math.min(neededFrom, (await lastDepartureAt(store)) ?? 0))
    .orderBy('leftAt')
    .limit(FORGOTTEN_AT_ONCE);
  const forgetSome = store.db.deleteFrom('stockDepartures').where('leftAt', 'in', oldest);
  while ((await forgetSome.executeTakeFirst()).numDeletedRows > 0) await nextTurn();
}
