// Which words find a product, and how much each says about it.
import { LRUCache } from 'lru-cache';
import { sizeSpellings } from '#rules/optionOrder';
import { fold } from '#rules/text';
import { withPlainMeasures, withSharedUnits } from '#rules/units';
import { allWords, counts, hasDigit, MENTIONS } from './words.js';

/** In "Rigger Glove with Cuff", `glove` is the thing itself and `cuff` a mention. At most 31. */
export const WEIGHTS = {
  thing: 26,
  name: 20,
  size: 20,
  mention: 18,
  brand: 16,
  option: 13,
  category: 11,
  standard: 11,
  sku: 9,
};

const SHORTEST_SKU_PART = 3;
const AFTER_THE_THING = /,|\(| - | in /;

const plainly = (text) => withSharedUnits(withPlainMeasures(text));
const wordsIn = (plain) => allWords(plain).filter(counts);
const weighing = (weight) => (word) => ({ word, weight });
const phraseOf = (text, weight) => wordsIn(plainly(text)).map(weighing(weight));

/** For text that many products share. */
function remembering(read) {
  const cache = new LRUCache({ max: 2000, memoMethod: (text) => read(text) });
  return (text) => cache.memo(text);
}

const [brandPhrase, categoryPhrase, standardPhrase] = [WEIGHTS.brand, WEIGHTS.category, WEIGHTS.standard].map(
  (weight) => remembering((text) => phraseOf(text, weight)),
);

function namePhrase(name) {
  const [main, ...mentions] = plainly(name).split(MENTIONS);
  const [title, ...details] = main.split(AFTER_THE_THING).map(wordsIn);
  const thingAt = title.findLastIndex((word) => !hasDigit(word));
  return [
    ...title.map((word, at) => ({ word, weight: at === thingAt ? WEIGHTS.thing : WEIGHTS.name })),
    ...details.flat().map(weighing(WEIGHTS.name)),
    ...mentions.flatMap(wordsIn).map(weighing(WEIGHTS.mention)),
  ];
}

/** A part that spells an option, as in VEST-L-ORANGE, is left to the variants that have it. */
function skuPhrases(variants) {
  const parts = new Set(fold(variants.map(({ sku }) => sku).join(' ')).match(/\p{L}+|\d+/gu));
  const values = new Set(variants.flatMap(({ options }) => Object.values(options)));
  for (const { word } of [...values].flatMap(optionPhrases).flat()) parts.delete(word);
  return [...parts]
    .filter((part) => part.length >= SHORTEST_SKU_PART)
    .map((word) => [{ word, weight: WEIGHTS.sku }]);
}

/** A product's own runs of `{ word, weight }`, its name first. */
export const productPhrases = ({ name, brand, categories = [], standards = [], variants }) => [
  namePhrase(name),
  brandPhrase(brand),
  ...categories.map(categoryPhrase),
  ...standards.map(standardPhrase),
  ...skuPhrases(variants),
];

/** The runs of `{ word, weight }` for an option value. Size "X-Large" is `xl`, and is not `large`. */
export const optionPhrases = remembering((value) => {
  const sizes = value.split('/').map(sizeSpellings);
  if (sizes.some((spellings) => spellings.length === 0))
    return [phraseOf(value, hasDigit(value) ? WEIGHTS.size : WEIGHTS.option)];
  return sizes.flat().map((word) => [{ word, weight: WEIGHTS.option }]);
});
