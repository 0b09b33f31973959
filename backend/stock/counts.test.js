import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, MINUTE } from '../core/time.js';
import { onHand, withSamples } from '../testing/files.js';
import { openTestStore } from '../testing/store.js';
import { recordCounts } from './counts.js';
import { forgetOldDepartures } from './departures.js';

const gloves = (qty, locationId = 0) => ({ variantId: 1, productId: 1, locationId, qty });

test('the newest count of each figure stands, in whatever order counts arrive at once', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const places = ['warehouse', 'HBY', 'TUO'];
  const counts = fc.uniqueArray(
    fc.record({ minutesAgo: fc.nat(600), qty: fc.nat(50), at: fc.shuffledSubarray([0, 1, 2]) }),
    { selector: ({ minutesAgo }) => minutesAgo, minLength: 2, maxLength: 6 },
  );
  async function newestStands(made) {
    const now = store.clock.advance(DAY);
    await Promise.all(
      made.map(({ minutesAgo, qty, at }) =>
        recordCounts(
          store,
          at.map((id) => gloves(qty, id)),
          now - minutesAgo * MINUTE,
        ),
      ),
    );
    const levels = await onHand(store);
    const newestFirst = made.toSorted((a, b) => a.minutesAgo - b.minutesAgo);
    for (const id of made.flatMap(({ at }) => at))
      assert.equal(levels[`GLV-M@${places[id]}`], newestFirst.find(({ at }) => at.includes(id)).qty);
  }
  await fc.assert(fc.asyncProperty(counts, newestStands), { seed: 12, numRuns: 30 });
});

test('a clock that was ahead does not shut out later counts', async (t) => {
  const store = await withSamples(await openTestStore(t));
  await recordCounts(store, [gloves(50)], store.clock.now() + MINUTE);
  await recordCounts(store, [gloves(2)]);
  await recordCounts(store, [gloves(50, 1)], store.clock.now() + 365 * DAY);
  await recordCounts(store, [gloves(3, 1)], store.clock.now() - MINUTE);
  const levels = await onHand(store);
  assert.deepEqual([levels['GLV-M@warehouse'], levels['GLV-M@HBY']], [2, 3]);
});

test('departures are forgotten once no count can need them', async (t) => {
  const store = await withSamples(await openTestStore(t));
  const now = store.clock.now();
  const times = [...Array.from({ length: 4500 }, (_, at) => now - 33 * DAY - at), now - 30 * DAY, now - DAY];
  await store.db
    .insertInto('stockDepartures')
    .values(times.map((leftAt) => ({ variantId: 1, locationId: 0, qty: 1, leftAt })))
    .execute();

  await forgetOldDepartures(store);
  assert.equal((await store.db.selectFrom('stockDepartures').selectAll().execute()).length, 2);
  await recordCounts(store, [gloves(10)], now - 31 * DAY);
  assert.equal((await onHand(store))['GLV-M@warehouse'], 8);
});
