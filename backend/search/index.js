// Product search, in memory. docs/search.md says what it finds.
import { squash } from '#rules/text';
import { optionPhrases, productPhrases, WEIGHTS } from './documents.js';
import { postingFor } from './postings.js';
import { Tally } from './ranking.js';
import { FACTORS, readingsOf } from './readings.js';
import { variantChooser } from './settling.js';
import { SkuIndex } from './skus.js';
import { corrected } from './slips.js';
import { Vocabulary } from './vocabulary.js';
import { hasDigit, wordsOf } from './words.js';

// More than any words can score.
const WHOLE_SKU_BONUS = 100_000;
const SKU_START_BONUS = 1000;

// Anything shorter is more likely a size than the start of a SKU.
const looksLikeSku = (text) => hasDigit(text) && squash(text).length >= 5;

/**
 * Indexes documents of the shape `{ id, name, brand, categories?, standards?, variants: [{ sku, options }] }`,
 * and hands the same objects back.
 */
export class ProductSearch {
  #vocabulary = new Vocabulary();
  #skus = new SkuIndex();
  /** A product's slot is its place in the two lists, which it keeps through edits. */
  #slots = new Map();
  #entries = [];
  #documents = [];

  /** Adds a product, in place of any with its id. */
  put(document) {
    this.remove(document.id);
    const slot = this.#slots.get(document.id) ?? this.#entries.length;
    this.#slots.set(document.id, slot);
    const termsOf = (phrases) => {
      const terms = [];
      for (const phrase of phrases) {
        for (const { word, weight } of phrase) terms.push(this.#vocabulary.add(word, slot, weight));
        // The gap keeps a run of words from crossing into the next phrase.
        terms.push(null);
      }
      return terms.slice(0, -1);
    };
    const phrases = productPhrases(document);
    this.#documents[slot] = document;
    this.#entries[slot] = {
      variants: document.variants,
      nameLength: phrases[0].length,
      terms: termsOf(phrases),
      variantTerms: document.variants.map(({ options }) =>
        termsOf(Object.values(options).flatMap(optionPhrases)),
      ),
    };
    this.#skus.add(slot, document.variants);
  }

  remove(id) {
    const slot = this.#slots.get(id);
    const entry = this.#entries[slot];
    if (!entry) return;
    for (const term of new Set(entry.terms.concat(entry.variantTerms.flat())))
      if (term) this.#vocabulary.remove(term, slot);
    this.#skus.remove(slot);
    this.#entries[slot] = this.#documents[slot] = null;
  }

  /**
   * `products` have every word and `closest` have some, each the best first. `variants` maps
   * a product to the one variant that the query names. `searchedFor` is the query as corrected, or null.
   */
  find(query) {
    const asTyped = this.#read(query.trim());
    const isFound = asTyped.tally.slots.some(asTyped.tally.hasEveryWord);
    const searchedFor = isFound
      ? null
      : corrected(query.trim(), asTyped.words, this.#vocabulary, asTyped.tally);
    const { words, tally, bySku, isSku } = searchedFor ? this.#read(searchedFor) : asTyped;

    const matches = tally.ranked(tally.slots.filter(tally.hasEveryWord));
    const choose = variantChooser(words, tally.readings);
    const variants = new Map();
    for (const slot of matches) {
      const variant = bySku.has(slot) ? bySku.get(slot) : choose(this.#entries[slot]);
      if (variant) variants.set(this.#documents[slot], variant);
    }
    const documentsOf = (slots) => slots.map((slot) => this.#documents[slot]);
    // Whoever is typing a SKU has no use for others that share a piece of it.
    const others = isSku ? [] : tally.slots.filter((slot) => !tally.hasEveryWord(slot));
    return {
      products: documentsOf(matches),
      closest: documentsOf(tally.ranked(others)),
      variants,
      searchedFor,
    };
  }

  /** Tallies a query's words, and any SKU that it or one of its words begins. */
  #read(query) {
    const words = wordsOf(query);
    const readings = readingsOf(this.#vocabulary, words);
    const bySku = new Map();
    const skusStarting = (text) => {
      const found = this.#skus.startingWith(text);
      for (const { slot, variants, exact } of found) {
        const isOneOfMany = variants.length === 1 && this.#documents[slot].variants.length > 1;
        if (exact || (isOneOfMany && hasDigit(text))) bySku.set(slot, exact ?? variants[0]);
      }
      return found;
    };

    for (const text of new Set(query.split(/\s+/))) {
      if (text === query || !looksLikeSku(text)) continue;
      const own = wordsOf(text);
      const from = words.findIndex((_, at) => own.every((word, ahead) => words[at + ahead] === word));
      if (from < 0) continue;
      const lists = [skusStarting(text).map(({ slot }) => postingFor(slot, WEIGHTS.name))];
      readings.push({ from, to: from + own.length - 1, factor: FACTORS.same, steps: [new Set()], lists });
    }
    const tally = new Tally(this.#entries, { query, words, readings });
    const startBonus = looksLikeSku(query) ? SKU_START_BONUS : 1;
    const starting = skusStarting(query);
    for (const { slot, exact, isAsTyped } of starting)
      tally.accept(slot, exact ? WHOLE_SKU_BONUS * (isAsTyped ? 10 : 1) : startBonus);
    const isSku =
      !query.includes(' ') && starting.some(({ exact }) => exact || startBonus === SKU_START_BONUS);
    return { words, tally, bySku, isSku };
  }
}
