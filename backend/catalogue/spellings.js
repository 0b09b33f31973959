// Buyers filter by brand and choose by option, so "ACME" beside "Acme" would show as two things.
import { fold } from '#rules/text';

/** Spells a name as it is already spelt, whatever its case or missing macrons. */
export class Spellings {
  #known = new Set();
  #byLowerCase = new Map();

  constructor(names) {
    for (const name of names) if (!this.#known.has(name)) this.#learn(name);
  }

  #learn(name) {
    this.#known.add(name);
    for (const key of [name.toLowerCase(), fold(name)]) {
      if (!this.#byLowerCase.has(key)) this.#byLowerCase.set(key, name);
    }
    return name;
  }

  /** A name that is new here is spelt as `wider` has it, or else as given, from then on. */
  of(name, wider) {
    if (this.#known.has(name)) return name;
    return this.#byLowerCase.get(name.toLowerCase()) ?? this.#learn(wider?.of(name) ?? name);
  }
}

/** The spellings of these products' `brand` and `optionNames`. */
export const spellingsOf = (products) => ({
  brands: new Spellings(products.map(({ brand }) => brand)),
  optionNames: new Spellings(products.flatMap(({ optionNames }) => optionNames)),
});

/** The spellings in the rest of the catalogue, which a product that is being edited has to follow. */
export async function spellingsBeside(store, productId = 0) {
  const rows = await store.db
    .selectFrom('products')
    .select(['brand', 'optionNames'])
    .distinct()
    .where('id', '!=', productId)
    .execute();
  return spellingsOf(rows.map(({ brand, optionNames }) => ({ brand, optionNames: JSON.parse(optionNames) })));
}

/**
 * A function that spells one product's options: names as its `variants` do, or else as the catalogue does,
 * and values as the variants do that are `keeping` their options.
 */
export function optionSpeller(variants, { optionNames }, keeping = variants) {
  const names = new Spellings(variants.flatMap(({ options }) => Object.keys(options)));
  const values = new Map();
  function spell([given, value]) {
    const name = names.of(given, optionNames);
    if (!values.has(name)) {
      const kept = keeping.filter(({ options }) => Object.hasOwn(options, name));
      values.set(name, new Spellings(kept.map(({ options }) => options[name])));
    }
    return [name, values.get(name).of(value)];
  }
  return (options) => Object.fromEntries(Object.entries(options).map(spell));
}
