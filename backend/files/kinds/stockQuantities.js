// Quantities as accounting systems write them: to several decimal places, and with a dash for none.
import { quoted, wholeNumber } from '../../values/index.js';

const DASH = /^[-−–—]$/;
const LAST_MARK = /^([-−–(+]? ?)([\d.,\s'’]{0,20})([.,])(\d+)([-)]?)$/;
const LEADING_GROUP = /^[1-9]\d{0,2}$/;

// Without this, the floating-point noise in 5.999999999999999 would round down to 5.
const tidy = (number) => Number(number.toFixed(8));

/** Reads one file's quantities, which may be negative or have a fraction. */
export class QuantityReader {
  #pointIsDecimal;
  #decimalComma;
  #unclearComma;

  constructor(table) {
    this.table = table;
    this.#pointIsDecimal = table.sheet.delimiter === ',';
  }

  /** The cell's quantity, undefined if it is blank, or null if it is faulty. */
  read(row, title, cell) {
    return this.table.read(row, title, () => this.#parse(cell, row.number, title), cell);
  }

  #parse(cell, row, title) {
    if (/^\d{1,7}$/.test(cell)) return Number(cell);
    if (typeof cell === 'number') return tidy(wholeNumber(Math.trunc(cell)) + (cell % 1));
    if (DASH.test(cell)) return 0;
    const [, before, whole, mark, digits, after] = LAST_MARK.exec(cell) ?? [];
    if (!mark || whole.includes(mark)) return wholeNumber(cell);

    const mayBeThousands = digits.length === 3 && LEADING_GROUP.test(whole);
    if (mark === ',' && mayBeThousands) this.#unclearComma ??= { row, title, cell };
    else if (mark === ',') this.#decimalComma ??= { row };
    if (mayBeThousands && !(mark === '.' && this.#pointIsDecimal)) return wholeNumber(cell);

    const units = wholeNumber(`${before}${whole}${mark}0${after}`);
    const sign = /[-−–(]/.test(before + after) ? -1 : 1;
    return tidy(units + sign * Number(`0.${digits}`));
  }

  /** Call after the last row. "10,000" is ten thousand, unless the file writes decimals after a comma. */
  refuseUnclearCommas() {
    if (!this.#decimalComma || !this.#unclearComma) return;
    const { row, title, cell } = this.#unclearComma;
    const cause = `${quoted(cell)} is unclear, as row ${this.#decimalComma.row} has a decimal comma.`;
    this.table.report.problem(row, title, `${cause} Write quantities with no comma.`);
  }
}
