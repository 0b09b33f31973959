import { LIMITS } from '#rules/limits';
import { formatPhone } from '#rules/phone';
import * as fields from '#rules/schemas/fields';
import { BadValue, quoted } from './badValue.js';
import { SCIENTIFIC, tidyNumber } from './numbers.js';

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

export const shortLine = line(LIMITS.text);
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

export function yesOrNo(cell) {
  if (/^(y|yes|true|1|active)$/i.test(cell)) return true;
  if (/^(n|no|false|0|inactive)$/i.test(cell)) return false;
  throw new BadValue(`${quoted(cell)} should be yes or no.`);
}
