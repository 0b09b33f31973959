// Turns a CSV file or a workbook into a header and rows, numbered as a spreadsheet shows them.
import { openCsv } from './csv.js';
import { openWorkbook } from './workbook.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/**
 * `layout` is `{ names, isKey, isKnown }`: the columns, key first, and two tests of a title's `nameKey`.
 * Gives the `header`, a CSV file's `delimiter`, and `chunks()`, which yields `{ rows, fraction }`.
 * A row is `{ number, cells }`. It may have a `fault` that spoils all of it, `cellFaults` by column index,
 * and the indexes of its `formulas`.
 */
export function openSheet(bytes, layout) {
  const isWorkbook = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  return isWorkbook ? openWorkbook(bytes, layout) : openCsv(bytes, layout);
}
