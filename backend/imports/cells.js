// Readers of one value as people type it or Excel saves it. Files and back-office forms share them.
// Each takes a non-blank cell: trimmed text or, from a workbook, a number, a Date or a boolean.
import { DateTime } from 'luxon';
import { LIMITS } from '#rules/limits';
import { formatPhone } from '#rules/phone';
import * as fields from '#rules/schemas/fields';

/** A value that cannot be read. The message says how to fix it. */
export class BadValue extends Error {}

export const quoted = (cell) => {
  const text = cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell);
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
};

// Excel keeps 15 significant digits; anything past them is floating-point noise.
const tidyNumber = (number) => Number(number.toPrecision(15));

// What UTF-8 looks like once a program has read it as Windows-1252, or has given up on a byte.
const GARBLED = /[\u00c2-\u00c5][\u0080-\u00bf€’“Œ]|â€|\uFFFD/;
const FORMULA_ERROR =
  /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|CALC!|FIELD!|BLOCKED!|CONNECT!|BUSY!|UNKNOWN!|GETTING_DATA|#{3,})$/;
const RETYPE = 'Type it again, and save files as "CSV UTF-8".';

function parsed(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BadValue(`${result.error.issues[0].message}.`);
}

export function paragraphs(max) {
  const schema = fields.text({ max, multiline: true });
  return (cell) => parsed(schema, asText(cell));
}

function asText(cell) {
  if (cell instanceof Date) {
    throw new BadValue(
      `Excel changed this into the date ${quoted(cell)}. Format the column as Text and retype it.`,
    );
  }
  const text = String(typeof cell === 'number' ? tidyNumber(cell) : cell)
    .replace(/\r\n?/g, '\n')
    .normalize('NFC');
  if (GARBLED.test(text)) throw new BadValue(`${quoted(text)} has garbled characters. ${RETYPE}`);
  if (FORMULA_ERROR.test(text)) throw new BadValue(`${quoted(text)} is a spreadsheet error, not a value.`);
  return text;
}

export const line = (most) => {
  const read = paragraphs(most);
  return (cell) => read(cell).replace(/\s+/g, ' ');
};

const shortLine = line(LIMITS.text);
const shortText = paragraphs(LIMITS.text);

const nameWithout =
  (lostMacron, read = shortLine) =>
  (cell) => {
    const text = read(cell);
    if (lostMacron.test(text)) throw new BadValue(`${quoted(text)} seems to have lost a macron. ${RETYPE}`);
    return text;
  };

// Saving as plain "CSV" turns a vowel with a macron into a question mark. A product's name may end in one.
const MARK_IN_A_WORD = /\?\p{Ll}/u;
export const name = nameWithout(MARK_IN_A_WORD);
export const productName = nameWithout(MARK_IN_A_WORD, line(200));
export const placeName = nameWithout(/\?/);

const SCIENTIFIC = /^\d([.,]\d+)?E\+\d+$/i;
const SHORT_DATE = /^\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(-\d\d)?$/;

/** Refuses a code that Excel has turned into a number or a date, since the original cannot be told. */
export function refuseMangledCode(cell) {
  const mangled =
    typeof cell === 'string'
      ? SCIENTIFIC.test(cell) || SHORT_DATE.test(cell)
      : cell instanceof Date || Math.abs(cell) >= 1e15;
  if (!mangled) return;
  throw new BadValue(
    `Excel changed this code into ${quoted(cell)}. Format the column as Text and enter it again.`,
  );
}

/** A SKU or other code: text, exactly as written. */
export function code(cell) {
  refuseMangledCode(cell);
  if (/[\r\n]/.test(cell))
    throw new BadValue('A code cannot run over two lines. Is a quotation mark missing?');
  return shortText(cell);
}

/** Kept as typed, but bare digits are grouped, or Excel would drop their leading zero from an export. */
export function phone(cell) {
  if (/^[1-9]\d{7,9}$/.test(cell)) {
    throw new BadValue(
      `${quoted(cell)} has no leading 0, which Excel may have dropped. Write it like 09 379 1234.`,
    );
  }
  const text = shortLine(cell);
  return parsed(fields.phone, text) === text ? formatPhone(text) : text;
}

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

// Both keep every sum that the store makes of them inside a safe integer.
const MOST_UNITS = 9_999_999;
const MOST_CENTS = 999_999_999;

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
  if (Math.abs(cents) > MOST_CENTS) throw new BadValue(`${quoted(cell)} is ten million dollars or more.`);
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

export function yesOrNo(cell) {
  if (/^(y|yes|true|1|active)$/i.test(cell)) return true;
  if (/^(n|no|false|0|inactive)$/i.test(cell)) return false;
  throw new BadValue(`${quoted(cell)} should be yes or no.`);
}

const DATE_FORMATS = [
  'yyyy M d',
  'd M yyyy',
  'd M yy',
  'd MMM yyyy',
  'd MMM yy',
  'd MMMM yyyy',
  'MMM d yyyy',
  'MMMM d yyyy',
];

/** A calendar day, as 2027-02-01. Written as numbers, it is day first unless it starts with the year. */
export function day(cell) {
  if (cell instanceof Date && !Number.isNaN(cell.getTime())) return cell.toISOString().slice(0, 10);
  const words = String(cell)
    .replace(/[ T]0?0:00(:00)?$/, '')
    .replace(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)[a-z]*,? /i, '')
    .replace(/\bSept\b/i, 'Sep')
    .replace(/[-/., ]+/g, ' ');
  for (const format of DATE_FORMATS) {
    const date = DateTime.fromFormat(words, format, { zone: 'utc', locale: 'en-US' });
    if (date.isValid && date.year >= 2000) return date.toISODate();
  }
  throw new BadValue(`${quoted(cell)} is not a date. Write the day first, like 1/2/2027, or 2027-02-01.`);
}

/** Several values with "|" or a line break between them. */
export const listOf = (read, most) => (cell) => {
  const parts = typeof cell === 'string' ? cell.split(/[|\r\n]/).map((part) => part.trim()) : [cell];
  const values = parts.filter((part) => part !== '');
  if (values.length > most) throw new BadValue(`List at most ${most}.`);
  return [...new Set(values.map(read))];
};

/** "Size: L | Colour: Navy", as an object. */
export const pairs = (readValue, most) => (cell) => {
  const entries = listOf(
    (part) => /^([^:]*[^:\s])\s*:\s*(.+)$/.exec(part) ?? part,
    most,
  )(cell).map((part) => {
    if (!Array.isArray(part)) throw new BadValue(`${quoted(part)} needs a name and a value, like "Size: L".`);
    return [name(part[1]), readValue(part[2])];
  });
  const names = entries.map(([key]) => key.toLowerCase());
  const repeated = names.find((key, index) => names.indexOf(key) !== index);
  if (repeated) throw new BadValue(`${quoted(repeated)} is given twice.`);
  return Object.fromEntries(entries);
};

export const writeList = (values, between = ' | ') => values.join(between);

export const writePairs = (object, between) =>
  writeList(
    Object.entries(object).map(([key, value]) => `${key}: ${value}`),
    between,
  );

// A leading apostrophe makes a spreadsheet show the rest as text. Text that already starts that way gets
// another, so that reading takes off exactly what writing put on.
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

export const guardText = (text) => (FORMULA_START.test(text) ? `'${text}` : text);

/** Trims a cell, and undoes the two ways in which programs force text: '=1 and ="0017". */
export function unguard(cell) {
  if (typeof cell !== 'string') return cell;
  const text = cell.trim();
  if (text[0] === "'" && FORMULA_START.test(text)) return text.slice(1);
  return text[0] === '=' ? text.replace(/^="([^"]*)"$/, '$1') : text;
}

/** "7:30", "7.30am" or "5pm" on the 24-hour clock, or null. A bare "5" could be either, so it is null too. */
export function timeOfDay(text) {
  const [, hour, minute, second = '', half] =
    /^(\d\d?)(?:[:.]([0-5]\d)(:[0-5]\d)?)?\s*([ap]m)?$/i.exec(text) ?? [];
  if (!(minute || half) || (half && hour > 12)) return null;
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  const time = `${String(hours).padStart(2, '0')}:${minute ?? '00'}${second}`;
  return time <= '24:00' ? time : null;
}

/** A day's opening hours, as "07:30-17:00" or "closed". */
export function hours(cell) {
  if (/^closed$/i.test(cell)) return 'closed';
  const times = shortLine(cell).split(/ ?(?:[-–—]|to) ?/i);
  const [opens, closes] = times.length === 2 ? times.map((time) => timeOfDay(time)?.slice(0, 5)) : [];
  if (!opens || !closes) throw new BadValue(`${quoted(cell)} should be like 07:30-17:00, or closed.`);
  if (opens >= closes) throw new BadValue(`${quoted(cell)} closes before it opens. Use the 24-hour clock.`);
  return `${opens}-${closes}`;
}
