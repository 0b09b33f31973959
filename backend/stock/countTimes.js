// When each stock figure was counted. A variant's times share one row, apart from its figures, so that a daily
// file can confirm millions of unchanged figures without rewriting them or holding up an order.
import { sql } from 'kysely';
import { MINUTE } from '../core/time.js';

/** The time of opening stock, and of any other figure that every count replaces. */
export const NEVER_COUNTED = 0;

/** How far another machine's clock may be ahead of this one's. */
export const CLOCK_DRIFT_MS = 5 * MINUTE;

class CountTimes {
  #byVariant = new Map();

  constructor(rows, now) {
    for (const { variantId, times } of rows) {
      const byLocation = new Map();
      for (const [time, locationIds] of JSON.parse(times)) {
        // A time that has not come yet was a wrong clock's, and would shut out every true count.
        if (time <= now + CLOCK_DRIFT_MS) for (const id of locationIds) byLocation.set(id, time);
      }
      this.#byVariant.set(variantId, byLocation);
    }
  }

  of({ variantId, locationId }) {
    return this.#byVariant.get(variantId)?.get(locationId) ?? NEVER_COUNTED;
  }

  set({ variantId, locationId }, time) {
    this.#byVariant.get(variantId).set(locationId, time);
  }

  toRows() {
    return [...this.#byVariant].map(([variantId, byLocation]) => {
      const byTime = new Map();
      byLocation.forEach((time, id) => byTime.get(time)?.push(id) ?? byTime.set(time, [id]));
      return { variantId, times: JSON.stringify([...byTime]) };
    });
  }
}

export async function readCountTimes(store, firstVariantId, lastVariantId) {
  const rows = await store.db
    .selectFrom('stockCountTimes')
    .selectAll()
    .where((eb) => eb.between('variantId', firstVariantId, lastVariantId))
    .execute();
  return new CountTimes(rows, store.clock.now());
}

const upsert = (tx, rows, timesOnConflict) =>
  tx.db
    .insertInto('stockCountTimes')
    .values(rows)
    .onConflict((clash) => clash.column('variantId').doUpdateSet({ times: sql.ref(timesOnConflict) }));

/** The times of these variants, in rising order of id. Other counts of them wait until the transaction ends. */
export async function lockCountTimes(tx, variantIds) {
  const blanks = variantIds.map((variantId) => ({ variantId, times: '[]' }));
  const rows = await upsert(tx, blanks, 'stockCountTimes.times').returningAll().execute();
  return new CountTimes(rows, tx.clock.now());
}

export const saveCountTimes = (tx, times) => upsert(tx, times.toRows(), 'excluded.times').execute();
