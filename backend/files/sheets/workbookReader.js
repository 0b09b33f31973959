// A worker thread, which can be given a memory limit and run out of it without ending the process.
// It posts the top of each visible sheet, is told which sheet and header to read, and posts the rows below.
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { rangeRef, readXlsx, streamXlsxRows } from 'hucre/xlsx';

const MOST_CELLS = 15_000_000;
// Rows of formulas with no saved result stream as blank, so the read goes on past the last value.
const ROWS_PAST_LAST_VALUE = 100;

const NO_RESULT = 'This formula has no saved result. Open the workbook in a spreadsheet and save it again.';
const MERGED = 'This cell is merged with another. Unmerge them, and give each row its own value.';

const { file, topRows } = workerData;
const hasValue = (cells) => cells.some((cell) => cell !== null);

async function visibleSheets() {
  const names = [];
  const note = ({ name, hidden, veryHidden }) => void (hidden || veryHidden || names.push(name));
  await readXlsx(file, { sheets: note });
  return names;
}

async function topOf(sheet) {
  const rows = [];
  for await (const { index, values } of streamXlsxRows(file, { sheet })) {
    if (hasValue(values)) rows.push({ number: index + 1, cells: values });
    if (rows.length === topRows) break;
  }
  return rows;
}

/** The index of the last row with a value, or null if the sheet is too large. Formatting may run far past it. */
async function lastRowOf(sheet, width) {
  let [last, cells] = [0, 0];
  for await (const { index, values } of streamXlsxRows(file, { sheet })) {
    if (hasValue(values)) last = index;
    cells += values.length;
    if (Math.max(cells, last * width) > MOST_CELLS) return null;
  }
  return last;
}

// Streaming skips the zip's checksums, formulas and merges, so the values come from a whole read.
async function rowsBelow(header, name) {
  const width = header.cells.findLastIndex((cell) => cell !== null) + 1;
  const last = await lastRowOf(name, width);
  if (last === null) return null;
  const range = rangeRef(0, 0, last + ROWS_PAST_LAST_VALUE, width - 1);
  const [sheet] = (await readXlsx(file, { sheets: [name], range })).sheets;
  const rows = sheet.rows.map((cells, index) => ({ number: index + 1, cells }));

  for (const [place, { formula, value }] of sheet.cells ?? []) {
    if (formula === undefined) continue;
    const [index, column] = place.split(',').map(Number);
    if (value === null) (rows[index].cellFaults ??= {})[column] = NO_RESULT;
    else (rows[index].formulas ??= []).push(column);
  }
  for (const { startRow, startCol, endCol } of sheet.merges ?? []) {
    const row = rows[startRow];
    if (row?.cells[startCol] == null) continue;
    for (let column = startCol; column <= Math.min(endCol, width); column++)
      (row.cellFaults ??= {})[column] = MERGED;
  }
  return rows.slice(header.number).filter((row) => row.cellFaults || hasValue(row.cells));
}

/** The library reports a tab that holds only a chart as a missing worksheet. */
const noneIfChart = (error) => (/missing worksheet file/.test(error.message) ? [] : Promise.reject(error));

const sheets = [];
for (const name of await visibleSheets()) sheets.push({ name, rows: await topOf(name).catch(noneIfChart) });
parentPort.postMessage(sheets);
const [{ header, name }] = await once(parentPort, 'message');
parentPort.postMessage(await rowsBelow(header, name));
