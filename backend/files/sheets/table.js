// A sheet read through one kind's columns. Faults go to the report with their row and column.
import { BadValue, quoted } from '../../values/index.js';
import { FileProblem } from '../report.js';
import { unguard } from './formulaGuard.js';
import { isBlank, listTitles, nameKey } from './header.js';
import { openSheet } from './sheet.js';

const DECIMAL_COMMA = /,\d\d?$/;
const COMMA_AND_THREE_DIGITS = /^\D*[1-9]\d{0,2},\d{3}$/;

/** Rounds half away from zero, as a spreadsheet shows it, once floating-point noise is dropped. */
const toTheCent = (dollars) => (Math.sign(dollars) * Math.round((Math.abs(dollars) * 100).toFixed(6))) / 100;

/**
 * `columns` maps each column's name, key first, to `{ read, aliases?, needed?, field?, show? }`: its reader,
 * other titles for it, whether a new record needs it, the record's field, and how to show a value.
 * `isPlace` accepts the titles of columns that the kind reads by position.
 */
export async function openTable(bytes, { columns, isPlace = () => false }, job) {
  const names = Object.keys(columns);
  const exact = new Map(names.map((name) => [nameKey(name), name]));
  const alias = new Map(
    names.flatMap((name) => (columns[name].aliases ?? []).map((title) => [nameKey(title), name])),
  );
  const sheet = await openSheet(bytes, {
    names,
    isKey: (key) => (exact.get(key) ?? alias.get(key)) === names[0],
    isKnown: (key) => exact.has(key) || alias.has(key) || isPlace(key),
  });

  const titles = sheet.header.cells.map((cell, index) => ({
    index,
    title: String(cell ?? '').trim(),
    key: nameKey(cell),
  }));
  // A column's own name outranks its aliases. Where `aliasesAgree`, as a code and a name do, so does the first.
  const preferred = (name) =>
    [name, ...(columns[name].aliasesAgree ? columns[name].aliases : [])]
      .map(nameKey)
      .find((wanted) => titles.some(({ key }) => key === wanted));
  const indexes = new Map();
  const others = [];
  for (const column of titles.filter(({ title }) => title !== '')) {
    const meant = exact.get(column.key) ?? alias.get(column.key);
    const name = meant && (preferred(meant) ?? column.key) === column.key ? meant : null;
    if (indexes.has(name)) {
      const both = `${quoted(titles[indexes.get(name)].title)} and ${quoted(column.title)}`;
      throw new FileProblem(
        `Two columns are both ${name}: ${both}. Remove or rename one.`,
        sheet.header.number,
      );
    }
    if (name) indexes.set(name, column.index);
    else others.push(column);
  }
  const places = others.filter(({ key }) => isPlace(key)).map(({ title, index }) => [title, index]);
  return new Table({ sheet, columns, indexes, others, imported: [...indexes, ...places] }, job);
}

class Table {
  #commas = new Map();

  constructor(parts, { report, progress }) {
    Object.assign(this, parts, { report, progress });
    [this.key] = Object.keys(this.columns);
    this.headerRow = this.sheet.header.number;
  }

  has(name) {
    return this.indexes.has(name);
  }

  /** What to say when a column that is needed is not there. */
  missing(name) {
    return `The ${name} column is missing. The file has ${listTitles(this.sheet.header)}.`;
  }

  /** Says which columns were left out, so that a misspelt title does not go unnoticed. */
  noteIgnored(columns = this.others) {
    if (columns.length === 0) return;
    const titles = columns.map(({ title }) => quoted(title)).join(', ');
    this.report.note(this.headerRow, null, `These columns were ignored: ${titles}.`);
  }

  /** Visits each row but blank ones, repeats of the header and those that could not be read. */
  async eachRow(visit) {
    const { header } = this.sheet;
    const keyIndex = this.indexes.get(this.key);
    let visited = 0;
    for await (const { rows, fraction } of this.sheet.chunks()) {
      for (const row of rows) {
        if (this.#reportFault(row) || row.cells.every(isBlank)) continue;
        const repeatsHeader =
          row.cells[keyIndex] === header.cells[keyIndex] &&
          row.cells.every((cell, i) => cell === header.cells[i]);
        if (repeatsHeader) continue;
        visit(row);
        visited += 1;
      }
      await this.progress(fraction);
    }
    this.#refuseUnclearCommas();
    if (visited === 0) this.report.note(null, null, 'There are no rows under the header.');
  }

  cell(row, name) {
    return unguard(row.cells[this.indexes.get(name)]);
  }

  #reportFault({ number, fault, cellFaults }) {
    const [column = null, index] = (cellFaults && this.imported.find(([, at]) => cellFaults[at])) ?? [];
    const message = fault ?? cellFaults?.[index];
    if (message) this.report.problem(number, column, message);
    return Boolean(message);
  }

  /** The cell's value, undefined if it is blank, or null if it is faulty. */
  read(row, title, reader, cell) {
    if (isBlank(cell)) return undefined;
    try {
      const value = reader(cell);
      if (reader.isMoney) this.#watchCommas(row, title, cell);
      return value ?? undefined;
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      this.report.problem(row.number, title, error.message);
      return null;
    }
  }

  /** The row's non-blank values by column name, or null if any is faulty or the key is missing. */
  values(row) {
    const values = {};
    for (const [name, index] of this.indexes) {
      const [{ read }, cell] = [this.columns[name], this.cell(row, name)];
      const isWorkedOut = read.isMoney && typeof cell === 'number' && row.formulas?.includes(index);
      const value = this.read(row, name, read, isWorkedOut ? toTheCent(cell) : cell);
      if (value !== undefined) values[name] = value;
    }
    if (values[this.key] === undefined) {
      this.report.problem(row.number, this.key, 'This cannot be blank.');
      return null;
    }
    return Object.values(values).includes(null) ? null : values;
  }

  // "1,125" is over a thousand dollars, unless the file writes its cents after a comma.
  #watchCommas(row, title, cell) {
    const form = DECIMAL_COMMA.test(cell) ? 'decimal' : COMMA_AND_THREE_DIGITS.test(cell) && 'unclear';
    if (form && !this.#commas.has(form)) this.#commas.set(form, { row: row.number, title, cell });
  }

  #refuseUnclearCommas() {
    const [decimal, unclear] = [this.#commas.get('decimal'), this.#commas.get('unclear')];
    if (!decimal || !unclear) return;
    const message = `${quoted(unclear.cell)} is unclear, as row ${decimal.row} has a decimal comma. Write it with its cents.`;
    this.report.problem(unclear.row, unclear.title, message);
  }
}
