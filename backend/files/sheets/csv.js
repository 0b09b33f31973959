import { isUtf8 } from 'node:buffer';
import { finished } from 'node:stream/promises';
import { Parser } from 'csv-parse';
import { counted } from '#rules/text';
import { MOST_COLUMNS, MOST_ROW_BYTES, SAVE_AS } from '../limits.js';
import { FileProblem } from '../report.js';
import { HEADER_WITHIN_ROWS, likeliestHeader, likeliestOf, noHeader } from './header.js';

const DELIMITERS = [',', ';', '\t'];
const CHUNK_BYTES = 64 * 1024;
const HEADER_WITHIN_BYTES = 4 * MOST_ROW_BYTES;

const TOO_LONG = `This row is over ${MOST_ROW_BYTES / 1024} kB long. Look for a giant cell, a long run of spaces or separators, or a quotation mark that is never closed.`;
const TOO_WIDE =
  'This row has more cells than the header. Put quotation marks around any value that holds a comma or semicolon, such as "1,299.00", and remove any separator after the last column.';
const SWALLOWS_ROWS =
  'A stray quotation mark opens here, and takes the rows below into one cell. Remove it, or write it twice.';

export async function openCsv(file, layout) {
  if (!isUtf8(file) || file.includes(0)) {
    throw new FileProblem(`The file is not UTF-8 text, so macrons in it could be misread. ${SAVE_AS}`);
  }
  // Excel obeys a first line such as "sep=;" and does not show it as a row.
  const [preamble, declared] = /^\uFEFF?(?:"?sep=([^"\r\n])"?[,;\t]*(?:\r\n|\n|\r))?/i.exec(
    file.toString('utf8', 0, 200),
  );
  const bytes = file.subarray(Buffer.byteLength(preamble));

  const tries = [];
  for (const delimiter of declared ? [declared] : DELIMITERS) {
    const { rows, problem } = await firstRows(bytes, delimiter);
    tries.push({ delimiter, problem, header: likeliestHeader(rows, layout) });
  }
  const header = likeliestOf(tries.map((attempt) => attempt.header));
  // A wrong delimiter may well not parse, so only the likeliest one's problem counts.
  const { delimiter, problem } = tries.find((attempt) => attempt.header === header);
  if (!header?.isHeader) throw problem ?? noHeader(header, layout);

  const isSpaced = bytes.subarray(0, header.end).includes(`${header.cells[0]}${delimiter} `);
  async function* chunks() {
    for await (const chunk of parseRows(bytes, delimiter, header)) {
      for (const row of chunk.rows) {
        if (swallowsRows(row, header, delimiter, isSpaced)) row.fault = SWALLOWS_ROWS;
        else if (row.cells.length > header.cells.length && row.cells.some(Boolean)) row.fault = TOO_WIDE;
      }
      yield chunk;
    }
  }
  return { header, delimiter, chunks };
}

async function firstRows(bytes, delimiter) {
  let rows = [];
  try {
    for await (const chunk of parseRows(bytes.subarray(0, HEADER_WITHIN_BYTES), delimiter)) {
      rows = rows.concat(chunk.rows);
      if (rows.length >= HEADER_WITHIN_ROWS) break;
    }
    return { rows };
  } catch (problem) {
    return { rows, problem };
  }
}

/**
 * Whether a cell of several lines is really rows: without its quotation marks, its first and last lines
 * would each be a whole one. Prose has a space after its commas, so those count only if the header's do too.
 */
function swallowsRows({ cells }, header, delimiter, isSpaced) {
  const width = Math.max(2, Math.min(header.cells.length, cells.length));
  const cellsIn = (line) =>
    line.split(delimiter).filter((part, at) => at === 0 || isSpaced || part[0] !== ' ').length;
  return cells.some((cell, at) => {
    if (!/[\r\n]/.test(cell)) return false;
    const lines = cell.split(/[\r\n]+/).filter((line, n) => n === 0 || line !== '');
    const after = cells.length - at - 1;
    return lines.length > 1 && at + cellsIn(lines[0]) >= width && cellsIn(lines.at(-1)) + after >= width;
  });
}

// Takes each record as it is parsed: csv-parse's own per-record hooks more than double the time.
class RowParser extends Parser {
  rows = [];

  constructor(delimiter, rowsBefore) {
    super({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      relax_column_count: true,
      relax_quotes: true, // for inch marks
      ltrim: true,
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

  takeRows() {
    const wide = this.rows.find(({ cells }) => cells.length > MOST_COLUMNS);
    if (wide) throw new FileProblem(`This row has over ${counted(MOST_COLUMNS, 'column')}.`, wide.number);
    return this.rows.splice(0);
  }
}

/** Yields the rows below the row `above`, a chunk at a time. */
async function* parseRows(bytes, delimiter, above = { number: 0, end: 0 }) {
  const parser = new RowParser(delimiter, above.number);
  const ended = finished(parser.resume()).then(
    () => null,
    (error) => error,
  );
  // csv-parse's own limit on a record counts neither separators nor leading spaces.
  let bytesInRow = 0;
  for (let at = above.end; at < bytes.length && !parser.errored; at += CHUNK_BYTES) {
    const [chunk, rowBefore] = [bytes.subarray(at, at + CHUNK_BYTES), parser.rowNumber];
    parser.write(chunk);
    bytesInRow = parser.rowNumber === rowBefore ? bytesInRow + chunk.length : 0;
    if (bytesInRow > MOST_ROW_BYTES) throw new FileProblem(TOO_LONG, parser.rowNumber + 1);
    yield { rows: parser.takeRows(), fraction: at / bytes.length };
  }
  parser.end();
  const error = await ended;
  yield { rows: parser.takeRows(), fraction: 1 };
  if (error) throw new FileProblem('A quotation mark is opened here and never closed.', parser.rowNumber + 1);
}
