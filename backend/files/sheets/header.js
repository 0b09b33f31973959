// Finds the row that names a sheet's columns, below any title that a report prints above it.
import { squash } from '#rules/text';
import { quoted } from '../../values/index.js';
import { FileProblem } from '../report.js';

export const HEADER_WITHIN_ROWS = 50;
const LONGEST_TITLE = 200;
const TITLES_LISTED = 20;

/** Names match without regard to case, macrons, spacing or punctuation. */
export const nameKey = (name) => squash(String(name ?? '').slice(0, LONGEST_TITLE));

export const isBlank = (cell) => cell == null || (typeof cell === 'string' && cell.trim() === '');

const filled = (row) => row.cells.filter((cell) => !isBlank(cell));

/**
 * The row most like a header: the one with the most titles that `isKnown`, or failing that the fullest.
 * It `isHeader` if one of them `isKey` and another is known.
 */
export function likeliestHeader(rows, { isKey, isKnown }) {
  const scored = rows.slice(0, HEADER_WITHIN_ROWS).map((row) => {
    const keys = [...new Set(filled(row).map(nameKey))];
    const known = keys.filter(isKnown).length;
    return { ...row, isHeader: known > 1 && keys.some(isKey), known, titles: keys.length };
  });
  return likeliestOf(scored);
}

export const likeliestOf = (headers) =>
  headers
    .filter(Boolean)
    .sort((a, b) => b.isHeader - a.isHeader || b.known - a.known || b.titles - a.titles)[0];

export function listTitles(header) {
  const titles = filled(header);
  const listed = titles.slice(0, TITLES_LISTED).map((title) => quoted(String(title).trim()));
  return listed.join(', ') + (titles.length > TITLES_LISTED ? ' and more' : '');
}

export function noHeader(likeliest, { names }) {
  const found = likeliest?.titles ? ` Row ${likeliest.number} has ${listTitles(likeliest)}.` : '';
  const wanted = `One of the first ${HEADER_WITHIN_ROWS} rows must name ${names[0]} and the other columns`;
  return new FileProblem(`No header row was found.${found} ${wanted}, which can be ${names.join(', ')}.`);
}
