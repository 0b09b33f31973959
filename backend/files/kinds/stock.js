import { counted } from '#rules/text';
import { readLocations } from '../../centres/editing.js';
import { readLevels, readOnHand, recordCounts } from '../../stock/counts.js';
import { readCountTimes } from '../../stock/countTimes.js';
import { afterDepartures, departuresSince } from '../../stock/departures.js';
import { recordLocationsCounted } from '../../stock/locationCounts.js';
import { placeKey } from '../../stock/locations.js';
import { SKU_ALIASES } from '../skus.js';
import { Grid, variantPages } from './stockGrid.js';
import { readRows } from './stockRows.js';

const VARIANTS_AT_ONCE = 100;

// Enough to make a transaction worth its flush to disk, and few enough that no buyer notices the wait.
const CHANGES_AT_ONCE = 2000;
const COUNTS_AT_ONCE = 10_000;

export const columns = {
  sku: { aliases: SKU_ALIASES },
  location: {
    aliasesAgree: true,
    aliases: ['location', 'centre', 'trade centre', 'branch', 'site'].flatMap((place) => [
      place,
      `${place} code`,
      `${place} name`,
    ]),
  },
  qty: {
    aliases: [
      'quantity',
      'on hand',
      'qty on hand',
      'quantity on hand',
      'on hand qty',
      'stock on hand',
      'soh',
      'qoh',
    ],
  },
};

export const unit = 'Stock figures';

/** Reports what would change, and drops from the grid the figures that have a newer count. */
async function compare(grid, { store, report, countedAt, progress }) {
  const offsetOf = new Map(grid.locations.map(({ id }, at) => [id, at]));
  let reduced = 0;
  for (let from = 0; from < grid.variants.length; from += VARIANTS_AT_ONCE) {
    const variants = grid.variants.slice(from, from + VARIANTS_AT_ONCE);
    const start = from * grid.width;
    const rows = grid.row.subarray(start, start + variants.length * grid.width);
    if (!rows.some(Boolean)) continue;

    const range = [variants[0].id, variants.at(-1).id];
    // Read first, so that a count that comes after this shows as a new time when the slot is written.
    const times = await readCountTimes(store, ...range);
    const starts = new Map(variants.map(({ id }, at) => [id, at * grid.width]));
    const onHand = new Int32Array(rows.length);
    for (const [variantId, locationId, qty] of await readOnHand(store, ...range)) {
      onHand[starts.get(variantId) + offsetOf.get(locationId)] = qty;
    }
    // Read last, so that a slot with no departure here had none when its level was read either.
    const departures = await departuresSince(store, countedAt, ...range);

    rows.forEach((row, at) => {
      if (row === 0) return;
      const slot = start + at;
      const count = grid.countAt(slot);
      const departed = departures.size > 0 ? departures.get(placeKey(count)) : undefined;
      const qty = afterDepartures(count.qty, departed);
      const lastCounted = times.of(count);
      const outdated = lastCounted > countedAt;
      grid.locationsCounted.add(count.locationId);

      if (qty === onHand[at]) report.unchanged += 1;
      else if (outdated) report.leave(row, () => `${grid.describe(slot)} stays ${onHand[at]}, not ${qty}`);
      else report.change('updated', row, () => `${grid.describe(slot)}: ${onHand[at]} to ${qty}`);

      if (outdated) rows[at] = 0;
      else if (departed) reduced += 1;
      else if (qty === onHand[at]) grid.agree(slot, lastCounted);
    });
    await progress(0.8 + (0.2 * from) / grid.variants.length);
  }
  if (reduced > 0) {
    report.note(null, null, `Goods that left after the count were taken off ${counted(reduced, 'figure')}.`);
  }
}

export async function check(bytes, job) {
  const grid = await Grid.read(job.store);
  await readRows(bytes, columns, grid, { ...job, progress: (fraction) => job.progress(0.8 * fraction) });
  await compare(grid, job);
  return grid;
}

/** A transaction's counts at a time. No variant is split between two, or they would wait for each other. */
function* batchesOf(grid) {
  let [batch, changes] = [[], 0];
  for (let first = 0; first < grid.row.length; first += grid.width) {
    for (let slot = first; slot < first + grid.width; slot++) {
      if (grid.row[slot] === 0) continue;
      // Each variant's times are a row to write, even where its figures all agree.
      if (!grid.agrees[slot] || !(batch.at(-1)?.slot >= first)) changes += 1;
      batch.push(grid.countAt(slot));
    }
    if (changes < CHANGES_AT_ONCE && batch.length < COUNTS_AT_ONCE) continue;
    yield batch;
    [batch, changes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

export async function* write(grid, { store, report, countedAt }) {
  // SQLite has one writer. PostgreSQL takes longer over each row, but can write several batches at once.
  const lanes = store.engine === 'postgres' ? 3 : 1;
  const waiting = batchesOf(grid);
  let overtaken = 0;
  for (;;) {
    const batches = Array.from({ length: lanes }, () => waiting.next().value).filter(Boolean);
    if (batches.length === 0) break;
    const outdated = await Promise.all(batches.map((batch) => recordCounts(store, batch, countedAt)));
    overtaken += outdated.flat().length;
    yield batches.at(-1).at(-1).slot / grid.row.length;
  }
  if (overtaken > 0) {
    report.note(
      null,
      null,
      `A newer count, made during the import, was kept for ${counted(overtaken, 'figure')}.`,
    );
  }
  await recordLocationsCounted(store, [...grid.locationsCounted], countedAt);
  yield 1;
}

export async function* exportRows(store) {
  const codes = new Map((await readLocations(store)).map(({ id, code }) => [id, code]));
  yield [Object.keys(columns)];
  for await (const variants of variantPages(store, VARIANTS_AT_ONCE)) {
    const levels = await readLevels(store, variants[0].id, variants.at(-1).id);
    const byVariant = new Map(variants.map(({ id }) => [id, []]));
    for (const level of levels) byVariant.get(level.variantId)?.push(level);
    // A SKU that was never counted still gets a row, so that the file is a sheet to fill in.
    yield variants.flatMap(({ id, sku }) =>
      byVariant.get(id).length === 0
        ? [[sku, 'warehouse', 0]]
        : byVariant.get(id).map(({ locationId, onHand }) => [sku, codes.get(locationId), onHand]),
    );
  }
}
