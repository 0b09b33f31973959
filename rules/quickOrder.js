// Reads a typed or pasted list of SKUs and quantities. A SKU may be a number or hold spaces, so the text alone
// cannot say what "417 12" means. Each line gives all of its readings, and the catalogue says which are real.
import { combineLines } from './cart.js';
import { LIMITS } from './limits.js';
import { squash } from './text.js';

/** More than a cart holds, since repeats add up. */
export const MOST_LINES = 2 * LIMITS.cartLines;

const SKU_TITLE = /^(skus?|code|(item|stock|product|part)(code|no|number)?)$/;
const QTY_TITLE = /^(order)?(qty|quantity)(ordered|required|needed)?$/;
const COLUMN_BREAKS = ['\t', ',', ';', / +/];
const BULLET = /^ *(?:[-–•*]|\d+[.)]) +/;

// A letter x is "times" only when a space parts it from the SKU, so that 2XL-TEE is never two of L-TEE.
const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
const GROUPED = String.raw`\d{1,3}(?:,\d{3})+(?:\.\d+)?|${NUMBER}`;
const SKU_THEN_QTY = [
  String.raw`^(.+?)\s*[,;:×*]\s*(${NUMBER})$`,
  String.raw`^(.*?[^\s,;:×*])\s+(?:x\s*|[-–]\s+)?(${GROUPED})$`,
  String.raw`^(.+\sx)\s+(${GROUPED})$`,
].map((form) => new RegExp(form, 'i'));
const QTY_THEN_SKU = [
  String.raw`^(${NUMBER})\s*[,;×*]\s*(.+)$`,
  String.raw`^(${GROUPED})(?:\s*x)?\s+([^\s,;×*].*)$`,
].map((form) => new RegExp(form, 'i'));

/** A whole number above 0 as a spreadsheet may show it ("1,200", "12.00"), or null. */
function quantityOf(text) {
  const whole = text.match(/^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d*)(?:\.0+)?$/)?.[1];
  const qty = Number(whole?.replaceAll(',', ''));
  return qty <= LIMITS.qty ? qty : null;
}

const cellsOf = (line, columnBreak) =>
  line.split(columnBreak).map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));

/** Where the SKU and the quantity are, if this line is a row of titles. */
function columnsTitled(line) {
  for (const columnBreak of COLUMN_BREAKS) {
    const titles = cellsOf(line, columnBreak).map(squash);
    const [skuAt, qtyAt] = [SKU_TITLE, QTY_TITLE].map((form) =>
      titles.findIndex((title) => form.test(title)),
    );
    if (skuAt >= 0 && qtyAt >= 0 && !/\d/.test(line))
      return { line, columnBreak, count: titles.length, skuAt, qtyAt };
  }
}

function readingsUnder({ columnBreak, count, skuAt, qtyAt }, line) {
  const cells = cellsOf(line, columnBreak);
  return cells.length === count ? [{ sku: cells[skuAt], qty: quantityOf(cells[qtyAt]) }] : freeReadings(line);
}

function freeReadings(line) {
  const text = line.replace(BULLET, '').trim();
  if (text.length > 2 * LIMITS.text) return [];
  const matches = (forms) => forms.map((form) => text.match(form)).filter(Boolean);
  return [
    ...matches(SKU_THEN_QTY).map(([, sku, qty]) => ({ sku, qty: quantityOf(qty) })),
    ...matches(QTY_THEN_SKU).map(([, qty, sku]) => ({ sku, qty: quantityOf(qty) })),
    // A spreadsheet's row with its quantity left blank does not ask for one.
    { sku: text, qty: line.includes('\t') ? null : 1 },
  ];
}

const couldBeSku = ({ sku }) => sku !== '' && sku.length <= LIMITS.text && !sku.includes('\t');

/**
 * Each line but blanks and titles, as `{ text, readings: [{ sku, qty }], titles? }`. A `qty` that cannot be ordered
 * is null. `titles` is the row that a line of more than two columns cannot be read without.
 */
export function parseList(list) {
  const lines = [];
  let columns;
  for (const line of list.replace(/\p{Cf}/gu, '').split(/[\r\n\u2028\u2029]+/)) {
    const titled = columnsTitled(line);
    if (titled) columns = titled;
    if (titled || !line.trim()) continue;
    const readings = columns ? readingsUnder(columns, line) : freeReadings(line);
    const titles = columns?.count > 2 ? columns.line : undefined;
    lines.push({ text: line, readings: readings.filter(couldBeSku), titles });
  }
  return lines;
}

export const skusToFind = (lines) => [
  ...new Set(lines.flatMap((line) => line.readings.map(({ sku }) => sku))),
];

/**
 * Sorts parsed lines into what is `wanted`, as `{ variantId, qty }` with repeats added up, and the `unplaced`,
 * as `{ text, why, choices }`. `why` is 'unknown', 'quantity' or 'ambiguous'. `idOf(sku)` gives a variant's id if
 * there is one, and `chosen` maps an ambiguous line's text to the place of the buyer's choice.
 */
export function placeLines(lines, idOf, chosen = new Map()) {
  const wanted = [];
  const unplaced = [];
  for (const { text, readings } of lines) {
    const real = readings.map((it) => ({ ...it, variantId: idOf(it.sku) })).filter((it) => it.variantId);
    const choices = real.filter(
      ({ variantId, qty }, at) =>
        qty && real.findIndex((other) => other.variantId === variantId && other.qty === qty) === at,
    );
    const { variantId, qty } = choices[choices.length === 1 ? 0 : chosen.get(text)] ?? {};
    if (variantId) wanted.push({ variantId, qty });
    else if (choices.length > 1) unplaced.push({ text, why: 'ambiguous', choices });
    else unplaced.push({ text, why: real.length > 0 ? 'quantity' : 'unknown', choices });
  }
  return { wanted: combineLines(wanted), unplaced };
}

/** What is left of a list, as text that reads the same: its `unplaced` lines, and each `{ sku, qty }` that was `short`. */
export function listOfRest(lines, unplaced, short) {
  const left = lines.filter((line) => unplaced.some(({ text }) => text === line.text));
  const titled = left.filter(({ titles }) => titles);
  return [
    ...left.filter(({ titles }) => !titles).map(({ text }) => text),
    ...short.map(({ sku, qty }) => `${qty} x ${sku}`),
    ...titled.flatMap(({ text, titles }, at) => (titles === titled[at - 1]?.titles ? text : [titles, text])),
  ].join('\n');
}
