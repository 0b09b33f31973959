// Turns a CSV file or a workbook into a header and rows, numbered as a spreadsheet shows them.
import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import { finished } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';
import { Parser } from 'csv-parse';
import { squash } from '#rules/text';
import { FileProblem } from './report.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_ROWS = 50;
const CHUNK_BYTES = 64 * 1024;
const WORKBOOK_CHUNK_ROWS = 5000;
const WORKBOOK_HEAP_MB = 768;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const SAVE_AS = 'In Excel choose File > Save As, then "CSV UTF-8" or "Excel Workbook (.xlsx)".';

/** Names match without regard to case, macrons, spacing or punctuation. */
export const nameKey = (name) => squash(String(name ?? ''));

export const isBlank = (cell) => cell == null || (typeof cell === 'string' && cell.trim() === '');

/**
 * Finds the header: the row with the `key` column and the most other titles that `isKnown`.
 * Returns its cells and row number, and `chunks()`, which yields `{ rows, fraction }` for the rows below.
 */
export async function openSheet(bytes, layout) {
  const isWorkbook = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const sheet = await (isWorkbook ? openWorkbook(bytes, layout) : openCsv(bytes, layout));
  if (sheet) return sheet;
  throw new FileProblem(
    `No header row was found. One of the first ${HEADER_WITHIN_ROWS} rows must name the columns: ${layout.expected}.`,
  );
}

function findHeader(rows, { key, isKnown }) {
  let best = null;
  for (const row of rows.slice(0, HEADER_WITHIN_ROWS)) {
    const names = new Set(row.cells.map(nameKey));
    const score = names.has(nameKey(key)) ? [...names].filter(isKnown).length : 0;
    if (score > (best?.score ?? 1)) best = { ...row, score };
  }
  return best;
}

async function readWorkbook(bytes) {
  const copy = new Uint8Array(bytes);
  const reader = new Worker(new URL('./workbookReader.js', import.meta.url), {
    workerData: copy,
    transferList: [copy.buffer],
    resourceLimits: { maxOldGenerationSizeMb: WORKBOOK_HEAP_MB },
    execArgv: [],
  });
  const [sheets] = await once(reader, 'message').catch((error) => {
    throw new FileProblem(
      error.code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? 'The workbook has too many cells. Delete any stray ones far from the table, or save it as "CSV UTF-8".'
        : `The file is damaged, or is not an .xlsx workbook. ${SAVE_AS}`,
    );
  });
  await reader.terminate();
  return sheets;
}

async function openWorkbook(bytes, layout) {
  const sheets = await readWorkbook(bytes);
  const found = sheets
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows, layout) }))
    .filter(({ header }) => header);
  if (found.length === 0) return null;
  if (found.length > 1) {
    const names = found.map(({ name }) => `"${name}"`).join(', ');
    throw new FileProblem(
      `Several sheets could be meant (${names}). Save the one to import as its own file.`,
    );
  }
  const [{ header }] = found;
  const rows = found[0].rows.filter(({ number }) => number > header.number);
  async function* chunks() {
    for (let from = 0; from < rows.length; from += WORKBOOK_CHUNK_ROWS) {
      yield { rows: rows.slice(from, from + WORKBOOK_CHUNK_ROWS), fraction: from / rows.length };
    }
  }
  return { header, chunks };
}

async function openCsv(file, layout) {
  if (!isUtf8(file) || file.includes(0)) {
    throw new FileProblem(`The file is not UTF-8 text, so macrons in it could be misread. ${SAVE_AS}`);
  }
  // Excel obeys a first line such as "sep=;" and does not show it as a row.
  const [preamble, declared] = /^\uFEFF?(?:"?sep=(.)"?[,;\t]*(?:\r\n|\n|\r))?/i.exec(
    file.toString('utf8', 0, 200),
  );
  const bytes = file.subarray(Buffer.byteLength(preamble));

  let best = null;
  for (const delimiter of declared ? [declared] : DELIMITERS) {
    const parser = new RowParser({ delimiter, to: HEADER_WITHIN_ROWS });
    // A wrong delimiter may well not parse. The right one's faults are reported when its rows are read.
    await finished(parser.end(bytes).resume()).catch(() => {});
    const header = findHeader(parser.rows, layout);
    if (header && header.score > (best?.header.score ?? 0)) best = { header, delimiter };
  }
  return best && { header: best.header, chunks: () => csvChunks(bytes, best) };
}

// Takes each record as it is parsed: csv-parse's own per-record hooks more than double the time.
class RowParser extends Parser {
  rows = [];

  constructor({ rowsBefore = 0, ...options }) {
    super({
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      relax_column_count: true,
      relax_quotes: true, // for inch marks
      ltrim: true,
      ...options,
    });
    this.rowsBefore = rowsBefore;
  }

  get rowNumber() {
    return this.rowsBefore + this.info.records + this.info.empty_lines;
  }

  push(cells) {
    if (cells === null) return super.push(null);
    this.rows.push({ number: this.rowNumber, cells, end: this.info.bytes });
    return true;
  }
}

async function* csvChunks(bytes, { header, delimiter }) {
  const parser = new RowParser({ delimiter, rowsBefore: header.number });
  const ended = finished(parser.resume()).then(
    () => null,
    (error) => error,
  );
  for (let at = header.end; at < bytes.length && !parser.errored; at += CHUNK_BYTES) {
    parser.write(bytes.subarray(at, at + CHUNK_BYTES));
    yield { rows: parser.rows.splice(0), fraction: at / bytes.length };
  }
  parser.end();
  const error = await ended;
  yield { rows: parser.rows, fraction: 1 };
  if (error) throw new FileProblem('A quotation mark is opened here and never closed.', parser.rowNumber + 1);
}
