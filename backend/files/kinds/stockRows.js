// Reads a stock file's rows into the grid.
import { BadValue, code, quoted, refuseMangledCode, wholeNumber } from '../../values/index.js';
import { FileProblem } from '../report.js';
import { unguard } from '../sheets/formulaGuard.js';
import { isBlank, nameKey } from '../sheets/header.js';
import { openTable } from '../sheets/table.js';
import { SkuMatcher } from '../skus.js';
import { likelyLocation, suggestLocation } from './stockPlaces.js';
import { QuantityReader } from './stockQuantities.js';

// "Bin", "Bin Location", "Batch No." and "Lot/Serial", but not "Lot Size" or "Default Bin".
const BIN_TITLE =
  /^(storage|stock|warehouse|serial)?(bin|batch|lot){1,2}(serial)?(s|no|nbr|num|number|code|id|ref|name|loc|location)?$/;

const TOTAL = /\b(sub)?totals?\b/i;

const isBin = ({ key }) => BIN_TITLE.test(key);

class RowReader {
  matched = 0;
  // The title of the column that took each slot below zero. A later bin may bring it back.
  #negatives = new Map();

  /** `offsets` gives each location's place in the grid, by the key of its code and of its name. */
  constructor(table, grid, offsets) {
    Object.assign(this, { table, grid, offsets, report: table.report });
    this.skus = new SkuMatcher(grid.firstSlots);
    this.quantities = new QuantityReader(table);
    this.bins = table.others.filter(isBin);
    this.readPlaces = table.has('location') ? this.#rowPerLocation() : this.#columnPerLocation();
  }

  read(row) {
    const { table, grid } = this;
    const cell = table.cell(row, 'sku');
    const firstSlot = grid.firstSlots.get(cell) ?? this.#matchOrSkip(row, cell);
    if (firstSlot === undefined) return;
    // Added to its own bins, a subtotal would double the stock.
    if (this.bins.some(({ index }) => TOTAL.test(row.cells[index])))
      this.report.skip(row.number, TOTAL, () => 'This row is a total of other bins.');
    else if (this.readPlaces(row, firstSlot)) this.matched += 1;
  }

  #matchOrSkip(row, cell) {
    const text = this.table.read(row, 'sku', this.#sku, cell);
    const firstSlot = this.grid.firstSlots.get(text);
    if (firstSlot === undefined && text !== null)
      this.report.skip(row.number, text, () => this.#whySkipped(text));
    return firstSlot;
  }

  finish() {
    const { grid, report } = this;
    this.quantities.refuseUnclearCommas();
    for (const [slot, title] of this.#negatives) {
      if (grid.qty[slot] >= 0) continue;
      const message = `${grid.describe(slot)} is negative (${grid.qty[slot]}), and is taken as 0.`;
      report.note(grid.row[slot], title, message);
      grid.qty[slot] = 0;
    }
  }

  #sku = (cell) => {
    refuseMangledCode(cell);
    this.skus.refuseIfUnclear(cell);
    // Skipping this row would silently skip those that a stray quotation mark has swallowed.
    const swallowed = String(cell)
      .split(/[\r\n]/)
      .slice(1)
      .flatMap((line) => line.split(/[,;\t]/));
    if (swallowed.some((text) => this.grid.firstSlots.has(text)))
      throw new BadValue('A quotation mark here takes in the rows below it.');
    const text = String(cell).normalize('NFC');
    return this.skus.find(text) ?? text;
  };

  #whySkipped(text) {
    if (text === undefined) return 'This row has no SKU.';
    const similar = this.skus.lookalike(text);
    return `${quoted(text)} is not a SKU that we sell${similar ? `, though ${quoted(similar)} is` : ''}.`;
  }

  // Each layout gives a function that takes a row's quantities, and says whether the row was for us.
  #rowPerLocation() {
    const { table, grid, offsets, report } = this;
    if (!table.has('qty')) throw new FileProblem(table.missing('qty'), table.headerRow);
    table.noteIgnored(table.others.filter((column) => !isBin(column)));
    const seen = new Map();
    function readPlace(cell) {
      if (seen.has(cell)) return seen.get(cell);
      const offset = offsets.get(nameKey(cell));
      const likely = offset === undefined && likelyLocation(code(cell), grid.locations);
      if (likely) throw new BadValue(suggestLocation(cell, likely));
      return seen.set(cell, { cell, offset }).get(cell);
    }
    return (row, firstSlot) => {
      const qty = table.cell(row, 'qty');
      if (isBlank(qty)) return true;
      const place = table.read(row, 'location', readPlace, table.cell(row, 'location'));
      if (place === undefined) report.problem(row.number, 'location', 'This cannot be blank.');
      if (!place) return false;
      if (place.offset === undefined) {
        report.skip(row.number, place, () => `${quoted(place.cell)} is not a place that we sell from.`);
        return false;
      }
      this.#take(row, firstSlot + place.offset, 'qty', qty);
      return true;
    };
  }

  #columnPerLocation() {
    const { table, grid, offsets, report } = this;
    const places = new Map();
    for (const column of table.others.filter(({ key }) => offsets.has(key))) {
      const offset = offsets.get(column.key);
      if (places.has(offset))
        throw new FileProblem(
          `Two columns are both ${grid.locations[offset].name}. Remove one.`,
          table.headerRow,
        );
      places.set(offset, column);
    }
    const ignored = table.others.filter((column) => !offsets.has(column.key) && !isBin(column));
    for (const { title } of ignored) {
      const likely = likelyLocation(title, grid.locations);
      // Beside Hornby's own column, "Hornby Value" is some other figure.
      if (likely && !places.has(grid.locations.indexOf(likely)))
        report.problem(table.headerRow, null, suggestLocation(title, likely));
    }
    // Beside a qty column, a lone "Warehouse" column holds names or numbers of warehouses, not stock.
    if (places.size < (table.has('qty') ? 2 : 1)) {
      throw new FileProblem(
        `${table.missing('location')} Add it, or give each centre a column under its name.`,
        table.headerRow,
      );
    }
    table.noteIgnored(ignored);
    return (row, firstSlot) => {
      places.forEach(({ title, index }, offset) =>
        this.#take(row, firstSlot + offset, title, unguard(row.cells[index])),
      );
      return true;
    };
  }

  #take(row, slot, title, cell) {
    const { grid, report } = this;
    const given = this.quantities.read(row, title, cell);
    if (given == null) return;
    const qty = Math.floor(given);
    if (qty !== given && given > 0)
      report.note(
        row.number,
        title,
        `${grid.describe(slot)} has a fraction (${given}), and is rounded down to ${qty}.`,
      );

    if (grid.row[slot] === 0) {
      grid.row[slot] = row.number;
      grid.qty[slot] = qty;
    } else if (this.bins.length > 0) {
      // The sum has the same limit as any one quantity.
      grid.qty[slot] = this.table.read(row, title, wholeNumber, grid.qty[slot] + qty);
    } else {
      const clash = `Rows ${grid.row[slot]} and ${row.number} both count ${grid.describe(slot)}.`;
      report.problem(
        row.number,
        title,
        `${clash} Keep one, or add a bin, batch or lot column to add them up.`,
      );
    }
    if (qty < 0) this.#negatives.set(slot, title);
  }
}

/** Fills the grid from a file, or throws with what is wrong. */
export async function readRows(bytes, columns, grid, job) {
  const offsets = new Map(
    ['name', 'code'].flatMap((field) => grid.locations.map((location, at) => [nameKey(location[field]), at])),
  );
  const table = await openTable(bytes, { columns, isPlace: (key) => offsets.has(key) }, job);
  const reader = new RowReader(table, grid, offsets);
  await table.eachRow((row) => reader.read(row));
  reader.finish();
  job.report.refuseIfFaulty();
  if (reader.matched > 0) return;
  const [first] = job.report.skips.items;
  throw new FileProblem(
    `No row matches a SKU in the catalogue at one of our locations.${first ? ` Row ${first.row}: ${first.message}` : ''}`,
  );
}
