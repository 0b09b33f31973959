// When a stock file last counted each location. Correcting a figure by hand does not count a location, or it
// would hide that the location's files have stopped coming.
import { DAY } from '../core/time.js';

export const COUNT_DUE_DAYS = 4;

export async function recordLocationsCounted(store, locationIds, countedAt) {
  if (locationIds.length === 0) return;
  await store.db
    .insertInto('locationCounts')
    .values(locationIds.toSorted().map((locationId) => ({ locationId, countedAt })))
    .onConflict((clash) =>
      clash.column('locationId').doUpdateSet({ countedAt }).where('locationCounts.countedAt', '<', countedAt),
    )
    .execute();
}

/** These locations, each with its last `countedAt` (null if none) and whether the next is `overdue`. */
export async function withLastCounts(store, locations) {
  const rows = await store.db.selectFrom('locationCounts').selectAll().execute();
  const times = new Map(rows.map(({ locationId, countedAt }) => [locationId, countedAt]));
  const dueBefore = store.clock.now() - COUNT_DUE_DAYS * DAY;
  return locations.map((location) => {
    const countedAt = times.get(location.id) ?? null;
    return { ...location, countedAt, overdue: countedAt === null || countedAt <= dueBefore };
  });
}
