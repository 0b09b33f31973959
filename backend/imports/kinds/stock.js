import { counted } from '#rules/text';
import { readLocations } from '../../centres/editing.js';
import {
  afterDepartures,
  COUNTS_AT_ONCE,
  departuresSince,
  placeKey,
  readLevels,
  recordCounts,
} from '../../stock/counts.js';
import { BadValue, quoted, refuseMangledCode, unguard, wholeNumber } from '../cells.js';
import { inPages } from '../pages.js';
import { FileProblem } from '../report.js';
import { isBlank, nameKey } from '../sheet.js';
import { SkuLookalikes } from '../skus.js';
import { openTable } from '../table.js';

const VARIANTS_AT_ONCE = 100;

export const columns = {
  sku: {},
  location: { aliases: ['centre', 'branch'] },
  qty: { aliases: ['quantity', 'on hand', 'qty on hand'] },
};

export const unit = 'Stock figures';

const variantPages = (store, size) =>
  inPages(store.db.selectFrom('variants').select(['id', 'productId', 'sku']), 'id', size);

/** A slot for each variant at each location. Flat arrays hold millions of rows in a few megabytes. */
class Grid {
  static async read(store) {
    const variants = [];
    for await (const page of variantPages(store, 5000)) variants.push(...page);
    return new Grid(variants, await readLocations(store));
  }

  constructor(variants, locations) {
    this.variants = variants;
    this.locations = locations.toSorted((a, b) => a.id - b.id);
    this.width = locations.length;
    this.firstSlots = new Map(variants.map(({ sku }, at) => [sku, at * this.width]));
    this.offsets = new Map(
      ['name', 'code'].flatMap((field) =>
        this.locations.map((location, at) => [nameKey(location[field]), at]),
      ),
    );
    this.qty = new Int32Array(variants.length * this.width);
    /** The row that gave each slot's quantity, or 0 where there is nothing to write. */
    this.row = new Int32Array(this.qty.length);
  }

  variantAt = (slot) => this.variants[Math.floor(slot / this.width)];

  locationAt = (slot) => this.locations[slot % this.width];

  describe = (slot) => `${quoted(this.variantAt(slot).sku)} at ${this.locationAt(slot).name}`;

  countAt(slot) {
    const { id, productId } = this.variantAt(slot);
    return { variantId: id, productId, locationId: this.locationAt(slot).id, qty: this.qty[slot] };
  }
}

// Each layout gives a function that calls `take(row, slot, column title, cell)` for a row's quantities.
function rowPerLocation(table, grid, take) {
  if (!table.has('qty')) throw new FileProblem('The qty column is missing.', table.headerRow);
  table.noteIgnored();
  const seen = new Map();
  function location(cell) {
    if (!seen.has(cell)) seen.set(cell, grid.offsets.get(nameKey(cell)));
    if (seen.get(cell) !== undefined) return seen.get(cell);
    throw new BadValue(`${quoted(cell)} is not a centre's code or name, or "warehouse".`);
  }
  return (row, firstSlot) => {
    const qty = table.cell(row, 'qty');
    if (isBlank(qty)) return;
    const offset = table.read(row, 'location', location, table.cell(row, 'location'));
    if (offset === undefined) table.report.problem(row.number, 'location', 'This cannot be blank.');
    else if (offset !== null) take(row, firstSlot + offset, 'qty', qty);
  };
}

function columnPerLocation(table, grid, take) {
  const places = table.others.filter(({ key }) => grid.offsets.has(key));
  // Beside a qty column, a lone "Warehouse" column holds names or numbers of warehouses, not stock.
  if (places.length < (table.has('qty') ? 2 : 1)) {
    throw new FileProblem(
      'Add a location column, or give each centre a column under its name.',
      table.headerRow,
    );
  }
  table.noteIgnored(table.others.filter((column) => !places.includes(column)));
  return (row, firstSlot) => {
    for (const { key, title, index } of places) {
      take(row, firstSlot + grid.offsets.get(key), title, unguard(row.cells[index]));
    }
  };
}

async function readRows(table, grid, report) {
  const lookalikes = new SkuLookalikes(grid.firstSlots);
  const readQuantities = (table.has('location') ? rowPerLocation : columnPerLocation)(table, grid, take);
  let matched = 0;

  function take(row, slot, title, cell) {
    const given = table.read(row, title, wholeNumber, cell);
    if (given == null) return;
    if (given < 0)
      report.note(row.number, title, `${grid.describe(slot)} is negative (${given}), and is taken as 0.`);
    const qty = Math.max(0, given);
    if (grid.row[slot] === 0) {
      grid.row[slot] = row.number;
      grid.qty[slot] = qty;
    } else if (grid.qty[slot] !== qty) {
      const rows = `Rows ${grid.row[slot]} and ${row.number}`;
      report.problem(row.number, title, `${rows} give different quantities for ${grid.describe(slot)}.`);
    }
  }

  function sku(cell) {
    if (grid.firstSlots.has(cell)) return cell;
    refuseMangledCode(cell);
    lookalikes.refuseIfUnclear(cell);
    // Skipping this row would silently skip those that a stray quotation mark has swallowed.
    const swallowed = String(cell)
      .split(/[\r\n]/)
      .slice(1)
      .flatMap((line) => line.split(/[,;\t]/));
    if (swallowed.some((text) => grid.firstSlots.has(text)))
      throw new BadValue('A quotation mark here takes in the rows below it.');
    return String(cell).normalize('NFC');
  }

  function whySkipped(text) {
    if (text === undefined) return 'This row has no SKU.';
    const similar = lookalikes.of(text);
    return `${quoted(text)} is not a SKU that we sell${similar ? `, though ${quoted(similar)} is` : ''}.`;
  }

  await table.eachRow((row) => {
    const text = table.read(row, 'sku', sku, table.cell(row, 'sku'));
    if (text === null) return;
    const firstSlot = grid.firstSlots.get(text);
    if (firstSlot === undefined) return report.skip(row.number, text, () => whySkipped(text));
    matched += 1;
    if (table.fits(row)) readQuantities(row, firstSlot);
  });
  report.refuseIfFaulty();
  if (matched === 0) {
    const [first] = report.skips.items;
    throw new FileProblem(
      `No row matches a SKU in the catalogue.${first ? ` Row ${first.row}: ${first.message}` : ''}`,
    );
  }
}

/** Counts what would change, and drops from the grid what would not. */
async function compare(grid, { store, report, countedAt, progress }) {
  const offsetOf = new Map(grid.locations.map(({ id }, at) => [id, at]));
  let reduced = 0;
  for (let from = 0; from < grid.variants.length; from += VARIANTS_AT_ONCE) {
    const variants = grid.variants.slice(from, from + VARIANTS_AT_ONCE);
    const start = from * grid.width;
    const rows = grid.row.subarray(start, start + variants.length * grid.width);
    if (!rows.some(Boolean)) continue;

    const range = [variants[0].id, variants.at(-1).id];
    const starts = new Map(variants.map(({ id }, at) => [id, at * grid.width]));
    const onHand = new Int32Array(rows.length);
    for (const level of await readLevels(store, ...range)) {
      onHand[starts.get(level.variantId) + offsetOf.get(level.locationId)] = level.onHand;
    }
    // Read second, so that a slot with no departure here had none when its level was read either.
    const departures = await departuresSince(store, countedAt, ...range);

    rows.forEach((row, at) => {
      if (row === 0) return;
      const slot = start + at;
      const departed = departures.size > 0 ? departures.get(placeKey(grid.countAt(slot))) : undefined;
      const qty = afterDepartures(grid.qty[slot], departed);
      if (departed) reduced += 1;
      if (qty !== onHand[at])
        return report.change('updated', row, () => `${grid.describe(slot)}: ${onHand[at]} to ${qty}`);
      report.unchanged += 1;
      if (!departed) rows[at] = 0;
    });
    await progress(0.8 + (0.2 * from) / grid.variants.length);
  }
  if (reduced > 0) {
    report.note(null, null, `Goods that left after the count were taken off ${counted(reduced, 'figure')}.`);
  }
}

export async function check(bytes, job) {
  const grid = await Grid.read(job.store);
  const reading = { ...job, progress: (fraction) => job.progress(0.8 * fraction) };
  const table = await openTable(bytes, { columns, isPlace: (key) => grid.offsets.has(key) }, reading);
  await readRows(table, grid, job.report);
  await compare(grid, job);
  return grid;
}

export async function* write(grid, { store, countedAt }) {
  // SQLite has one writer. PostgreSQL takes longer over each row, but can write several batches at once.
  const lanes = store.engine === 'postgres' ? 3 : 1;
  for (let slot = 0; slot < grid.row.length;) {
    const batches = [];
    for (let lane = 0; lane < lanes; lane++) {
      const batch = [];
      for (; slot < grid.row.length && batch.length < COUNTS_AT_ONCE; slot++) {
        if (grid.row[slot] !== 0) batch.push(grid.countAt(slot));
      }
      if (batch.length > 0) batches.push(batch);
    }
    await Promise.all(batches.map((batch) => recordCounts(store, batch, countedAt)));
    yield slot / grid.row.length;
  }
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
