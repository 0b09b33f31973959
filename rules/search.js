// Product search over name, brand and SKU. MiniSearch's radix tree supplies prefix and one-slip look-ups;
// what counts as a match in a trade catalogue is decided here.
import SearchableMap from 'minisearch/SearchableMap';
import { fold, squash } from './text.js';

const FIELD_WEIGHTS = { name: 4, brand: 3, sku: 2 };
const PARTIAL = 0.6;
const SHORTEST_PREFIX = 3;
const SHORTEST_SLIP = 4;
// A start shared by more SKUs than this is not naming any of them, and would be slow to check.
const MOST_SKUS_TO_A_START = 1000;

// A dot or slash between digits is part of the number: 1.5 is not 15, and 3/8 is not 38.
const WORD = /(?:[\p{L}\p{M}\p{N}]|(?<=\d)[./](?=\d))+/gu;

const wordsOf = (text) =>
  fold(text)
    .replace(/['’]|(?<=\d),(?=\d{3}(?!\d))/g, '')
    .replace(/(?<=\d)[x×](?=\d)/g, ' x ')
    .match(WORD) ?? [];

const partsOf = (sku) => fold(sku).match(/[\p{L}\p{N}]+/gu) ?? [];
const hasDigit = (word) => /\d/.test(word);

/** Whether cutting `text` at this point would cut a number in two. */
const cutsNumber = (text, at) => hasDigit(text[at - 1]) && /^[./]?\d/.test(text.slice(at));

/** Two words written as one ("hivis"), unless that would run two numbers together. */
const joined = (left, right) =>
  left && right && !cutsNumber(left + right, left.length) ? left + right : null;

/** Calls back with each word and each run-together pair that finds a product. */
function eachTerm({ name, brand, variants }, onWord, onPair) {
  for (const [field, text] of Object.entries({ name, brand })) {
    const words = wordsOf(text);
    words.forEach((word, at) => {
      onWord(word, FIELD_WEIGHTS[field]);
      const pair = joined(word, words[at + 1]);
      if (pair) onPair(pair, FIELD_WEIGHTS[field], [word, words[at + 1]]);
      // "3-in-1" as "3in1".
      const triple = joined(pair, words[at + 2]);
      if (triple && hasDigit(triple)) onPair(triple, FIELD_WEIGHTS[field]);
    });
  }
  const skus = variants.map((variant) => variant.sku).join(' ');
  for (const word of new Set([...wordsOf(skus), ...(skus.match(/\d{4,}/g) ?? [])])) {
    onWord(word, FIELD_WEIGHTS.sku);
  }
}

/** Whether `key`, the start of a SKU without its punctuation, stops short of the middle of a number. */
function stopsCleanly(key, sku) {
  let length = key.length;
  for (const part of partsOf(sku)) {
    if (length <= part.length) return !cutsNumber(part, length);
    length -= part.length;
  }
  return false;
}

const swapsOf = (word) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );

/** Indexes products of the shape `{ name, brand, variants: [{ id, sku }] }`, and hands the same objects back. */
export class ProductSearch {
  /** Each term leads to `{ weights: Map<product, number>, halves? }`. */
  #words = new SearchableMap();
  #pairs = new SearchableMap();
  /** Each SKU without its punctuation leads to the products that have it. */
  #skus = new SearchableMap();

  add(product) {
    const addTo = (tree) => (term, weight, halves) => {
      const { weights } = tree.fetch(term, () => ({ weights: new Map(), halves }));
      weights.set(product, Math.max(weight, weights.get(product) ?? 0));
    };
    eachTerm(product, addTo(this.#words), addTo(this.#pairs));
    for (const { sku } of product.variants) {
      this.#skus.update(squash(sku), (owners) => (owners ? [...owners, product] : [product]));
    }
  }

  remove(product) {
    const removeFrom = (tree) => (term) => {
      const weights = tree.get(term)?.weights;
      if (weights?.delete(product) && weights.size === 0) tree.delete(term);
    };
    eachTerm(product, removeFrom(this.#words), removeFrom(this.#pairs));
    for (const { sku } of product.variants) {
      const key = squash(sku);
      const others = this.#skus.get(key)?.filter((owner) => owner !== product);
      if (others?.length) this.#skus.set(key, others);
      else if (others) this.#skus.delete(key);
    }
  }

  /** `products` match every word, the best first. `variantIds` maps a product to its exactly matching SKU. */
  find(query) {
    const scores = scoreAll(this.#clausesFor(query));
    const variantIds = new Map();
    const key = squash(query);
    if (hasDigit(key)) {
      for (const product of this.#skuStarts(key).keys()) scores.set(product, scores.get(product) ?? 1);
    }
    for (const product of (key && this.#skus.get(key)) || []) {
      const alike = product.variants.filter(({ sku }) => squash(sku) === key);
      const asTyped = alike.find(({ sku }) => fold(sku) === fold(query.trim()));
      variantIds.set(product, (asTyped ?? alike[0]).id);
      scores.set(product, asTyped ? 2e6 : 1e6);
    }
    // Between equal matches, the shorter name has less in it that was not asked for.
    const ranked = [];
    scores.forEach((score, product) =>
      ranked.push({ product, score, length: product.name.length, id: product.id }),
    );
    ranked.sort((a, b) => b.score - a.score || a.length - b.length || a.id - b.id);
    return { products: ranked.map(({ product }) => product), variantIds };
  }

  /** For each word of the query, the `[weights, factor]` lists of which a product must be in one. */
  #clausesFor(query) {
    const words = wordsOf(query).flatMap((word) => {
      const halves = this.#pairs.get(word)?.halves;
      return halves && !hasDigit(word) ? halves : word;
    });
    return [...new Set(words)].map((word) => {
      const at = words.indexOf(word);
      const found = this.#matchesFor(word, at === words.length - 1);
      const pairs = [joined(words[at - 1], word), joined(word, words[at + 1])].filter(Boolean);
      for (const pair of pairs) found.push(...this.#matchesFor(pair));
      if (found.length > 0) return found;
      // A short word is too easy to mistake for another, but not beside its neighbour: "hi viz".
      return (word.length < SHORTEST_SLIP ? pairs : [word]).flatMap((text) => this.#guessesFor(text));
    });
  }

  #matchesFor(word, isLast) {
    const found = [];
    const take = (entry, factor) => entry && found.push([entry.weights, factor]);
    if (isLast || word.length >= SHORTEST_PREFIX || hasDigit(word)) {
      for (const [term, entry] of this.#words.atPrefix(word)) {
        if (!cutsNumber(term, word.length)) take(entry, term === word ? 1 : PARTIAL);
      }
    } else take(this.#words.get(word), 1);
    take(this.#pairs.get(word), 1);
    const skus = hasDigit(word) && this.#skuStarts(word);
    if (skus.size > 0) found.push([skus, 1]);
    // "gloves" finds a glove, and "boxes" a box.
    const singular = word.replace(/(?<=\p{L}{3})s$/u, '').replace(/(?<=x|ch|sh|ss)e$/, '');
    if (singular !== word) take(this.#words.get(singular), 1);
    return found;
  }

  /** Only for a word that matches nothing as typed, so "boot" never finds a bolt. Numbers are never guessed. */
  #guessesFor(word) {
    if (word.length < SHORTEST_SLIP || hasDigit(word)) return [];
    const guesses = [...this.#pairs.atPrefix(word).values()];
    const otherNumber = word.endsWith('s') ? word.slice(0, -1) : `${word}s`;
    for (const tree of [this.#words, this.#pairs]) {
      for (const form of [word, otherNumber]) {
        for (const [term, [entry]] of tree.fuzzyGet(form, 1)) if (!hasDigit(term)) guesses.push(entry);
        guesses.push(...swapsOf(form).map((swapped) => tree.get(swapped)));
      }
    }
    return guesses.filter(Boolean).map((entry) => [entry.weights, PARTIAL]);
  }

  #skuStarts(key) {
    const weights = new Map();
    if (key.length <= SHORTEST_PREFIX) return weights;
    const owners = new Set();
    let count = 0;
    for (const products of this.#skus.atPrefix(key).values()) {
      if (++count > MOST_SKUS_TO_A_START) return weights;
      for (const product of products) owners.add(product);
    }
    for (const product of owners) {
      const starts = ({ sku }) => squash(sku).startsWith(key) && stopsCleanly(key, sku);
      if (product.variants.some(starts)) weights.set(product, FIELD_WEIGHTS.sku);
    }
    return weights;
  }
}

const sizeOf = (clause) => clause.reduce((sum, [weights]) => sum + weights.size, 0);

function bestWeights(clause) {
  const best = new Map();
  for (const [weights, factor] of clause) {
    for (const [product, weight] of weights)
      best.set(product, Math.max(weight * factor, best.get(product) ?? 0));
  }
  return best;
}

/** Scores the products that satisfy every clause, starting from the clause with the fewest. */
function scoreAll(clauses) {
  const [rarest = [], ...others] = clauses.sort((a, b) => sizeOf(a) - sizeOf(b));
  const scores = bestWeights(rarest);
  for (const clause of others) {
    // A short prefix can stand for thousands of terms: merge them once rather than probe each.
    const lists = scores.size * clause.length > sizeOf(clause) ? [[bestWeights(clause), 1]] : clause;
    for (const [product, score] of scores) {
      let best = 0;
      for (const [weights, factor] of lists) best = Math.max(best, (weights.get(product) ?? 0) * factor);
      if (best > 0) scores.set(product, score + best);
      else scores.delete(product);
    }
  }
  return scores;
}
