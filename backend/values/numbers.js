import { LIMITS } from '#rules/limits';
import { BadValue, quoted } from './badValue.js';

// Excel keeps 15 significant digits; anything past them is floating-point noise.
export const tidyNumber = (number) => Number(number.toPrecision(15));

export const SCIENTIFIC = /^\d([.,]\d+)?E\+\d+$/i;

// Each way of writing a number that has only one meaning, as [whole part, fraction].
const NUMBER_FORMS = [
  /^(\d*)(?:\.(\d*))?$/, // 1299.5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,299.50
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/, // 1 299,50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.299,50
  /^(\d+),(\d+)$/, // 1299,5
];
const SIGN = /^[-−–]\s*(.*)$|^(.*)-$|^\((.*)\)$/;

// The patterns above and below would take minutes over a long run of spaces.
function refuseIfLong(cell) {
  if (typeof cell === 'string' && cell.length > 50)
    throw new BadValue(`${quoted(cell)} is not a number. It is far too long.`);
}

function withoutSign(text) {
  refuseIfLong(text);
  const match = SIGN.exec(text);
  return match ? [-1, (match[1] ?? match[2] ?? match[3]).trim()] : [1, text.replace(/^\+/, '')];
}

/** Reads a number as a whole count of its `places`-th decimal place, with no floating point. */
function scaled(cell, places, { example, tooFine }) {
  // Programs other than Excel write floating-point noise out in full, as 19.989999999999998.
  const isFloat = typeof cell === 'number' || /^-?\d+\.\d{9,}$/.test(cell);
  const [sign, text] = withoutSign(isFloat ? Number(cell).toFixed(8) : String(cell));
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) {
    throw new BadValue(
      `${quoted(cell)} could mean ${text.replace('.', '')} or ${Number(text)}. Write it like ${example}.`,
    );
  }
  if (SCIENTIFIC.test(text)) {
    throw new BadValue(`${quoted(cell)} may have been rounded by Excel. Write it in full, like ${example}.`);
  }
  const match = /\d/.test(text) && NUMBER_FORMS.map((form) => form.exec(text)).find(Boolean);
  if (!match) throw new BadValue(`${quoted(cell)} is not a number. Write it like ${example}.`);
  const fraction = (match[2] ?? '').padEnd(places, '0');
  if (/[^0]/.test(fraction.slice(places))) throw new BadValue(`${quoted(cell)} ${tooFine}.`);
  return sign * Number(match[1].replace(/\D/g, '') + fraction.slice(0, places)) || 0;
}

// This and `LIMITS.cents` keep every sum that the store makes of them inside a safe integer.
const MOST_UNITS = 9_999_999;

/** A whole number, which may be negative. */
export function wholeNumber(cell) {
  if (/^\d{1,7}$/.test(cell)) return Number(cell);
  const number = scaled(cell, 0, { example: '1250', tooFine: 'is not a whole number' });
  if (Math.abs(number) > MOST_UNITS) throw new BadValue(`${quoted(cell)} is more than ${MOST_UNITS}.`);
  return number;
}

const CURRENCY = /^([-−–(]?)\s*(?:NZD\s*\$?|(?:NZ)?\$)\s*|\s*(?:NZD|\$)$/i;

/** Dollars, as cents, which may be negative. */
export function signedMoney(cell) {
  refuseIfLong(cell);
  const bare = typeof cell === 'string' ? cell.replace(CURRENCY, '$1').trim() : cell;
  const cents = scaled(bare, 2, { example: '19.99', tooFine: 'has a fraction of a cent' });
  if (Math.abs(cents) > LIMITS.cents) throw new BadValue(`${quoted(cell)} is ten million dollars or more.`);
  return cents;
}

const notNegative = (read) => (cell) => {
  const value = read(cell);
  if (value < 0) throw new BadValue(`${quoted(cell)} cannot be negative.`);
  return value;
};

export const money = notNegative(signedMoney);
// A table rounds a formula's result to the cent for these, and watches how their commas are used.
for (const read of [money, signedMoney]) read.isMoney = true;

export const quantity = notNegative(wholeNumber);

export const dollars = (cents) => (cents / 100).toFixed(2);

export const degrees = (most) => (cell) => {
  const [sign, text] = withoutSign(String(cell).replace(/°$/, ''));
  const value = /^\d+([.,]\d+)?$/.test(text) ? sign * Number(text.replace(',', '.')) : NaN;
  if (Math.abs(value) <= most) return tidyNumber(value);
  throw new BadValue(`${quoted(cell)} is not a number of degrees between -${most} and ${most}.`);
};
