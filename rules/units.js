// Numbers and units as people write them, for sorting sizes and for search.
import { fold } from './text.js';

/** Each unit's other spellings, and for a measure its size in millimetres, millilitres or grams. */
export const UNITS = {
  mm: { size: 1, spellings: 'millimetre millimetres millimeter millimeters' },
  cm: { size: 10, spellings: 'centimetre centimetres centimeter centimeters' },
  m: { size: 1000, spellings: 'mtr mtrs metre metres meter meters' },
  in: { size: 25.4, spellings: 'ins inch inches' },
  ft: { size: 304.8, spellings: 'foot feet' },
  ml: { size: 1, spellings: 'mls millilitre millilitres' },
  l: { size: 1000, spellings: 'lt ltr ltrs litre litres liter liters' },
  gal: { size: 4546, spellings: 'gallon gallons' },
  g: { size: 1, spellings: 'gm gms gram grams' },
  kg: { size: 1000, spellings: 'kgs kilo kilos kilogram kilograms' },
  t: { size: 1_000_000, spellings: 'ton tons tonne tonnes' },
  oz: { size: 28.35, spellings: 'ounce ounces' },
  lb: { size: 453.6, spellings: 'lbs pound pounds' },
  v: { spellings: 'volt volts' },
  w: { spellings: 'watt watts' },
  a: { spellings: 'amp amps' },
  pk: { spellings: 'pack' },
  pc: { spellings: 'pcs pce piece pieces' },
};

const UNIT_OF = new Map(
  Object.entries(UNITS).flatMap(([unit, { spellings }]) =>
    [unit, ...spellings.split(' ')].map((spelling) => [spelling, unit]),
  ),
);

// Only what a ruler has: 10/12 is two sizes, and 1715/1716 two standards.
const FRACTION = /(?:(?<![\d./a-z])(\d\d?)[ -])?(?<![\d./])(\d\d?)\/(2|3|4|8|16|32|64)(?![\d/])/g;
const MEASURE = /(?<![a-z\d])(\d+(?:\.\d+)?)[ -]?([a-z]+)/g;

/** Folded text with one spelling for each measure: `1 1/2"` becomes `1.5in`, and `M10x50 mm` `m10 x 50mm`. */
export function withPlainMeasures(text) {
  const plain = fold(text).replace(
    / ?([¼-¾⅓-⅞])/g,
    (_, sign) => ` ${sign.normalize('NFKD').replace('⁄', '/')}`,
  );
  if (!/\d/.test(plain)) return plain;
  return plain
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d),(?=\d{3}(?!\d))|(?<=\d)\.0+(?![\d.])/g, '')
    .replace(/(?<![^ (])\.(?=\d)/g, '0.')
    .replace(/(?<=\d) ?(?:["”“″]|['’]{2})/g, 'in ')
    .replace(/(?<=\d)['’′](?!s)/g, 'ft ')
    .replace(/(?<=\d ?(?:[mc]?m|in|ft)? ?)[x×*](?= ?\d)/g, ' x ')
    .replace(FRACTION, (written, whole = 0, top, bottom) =>
      top / bottom < 1 ? String(Number((Number(whole) + top / bottom).toFixed(6))) : written,
    )
    .replace(MEASURE, (written, number, word) =>
      UNIT_OF.has(word) ? `${number}${UNIT_OF.get(word)} ` : written,
    );
}

const BEFORE_A_UNIT = new RegExp(
  `(?<![a-z\\d.])[\\d.]+(?=(?: +x +[\\d.]+){1,2}(${Object.keys(UNITS).join('|')}) )`,
  'g',
);

/** For text with plain measures: `1.2 x 2.4m` becomes `1.2m x 2.4m`. */
export const withSharedUnits = (plain) => plain.replace(BEFORE_A_UNIT, '$&$1 ');
