import SearchableMap from 'minisearch/SearchableMap';
import { post, unpost } from './postings.js';
import { cutsNumber, hasDigit, rootOf } from './words.js';

const swapsOf = (word) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );

/** Every word in the catalogue, each as a term: `{ word, root, postings }`. */
export class Vocabulary {
  #terms = new Map();
  #byRoot = new Map();
  /** A radix tree, for starts and slips. Numbers have neither, so they are left out. */
  #spellings = new SearchableMap();

  add(word, slot, weight) {
    const term = this.#terms.get(word) ?? this.#newTerm(word);
    post(term.postings, slot, weight);
    return term;
  }

  #newTerm(word) {
    const term = { word, root: rootOf(word), postings: [] };
    this.#terms.set(word, term);
    this.#byRoot.set(term.root, (this.#byRoot.get(term.root) ?? []).concat(term));
    if (!hasDigit(word[0])) this.#spellings.set(word, term);
    return term;
  }

  remove(term, slot) {
    unpost(term.postings, slot);
    if (term.postings.length > 0 || !this.#terms.delete(term.word)) return;
    this.#spellings.delete(term.word);
    const others = this.#byRoot.get(term.root).filter((other) => other !== term);
    if (others.length > 0) this.#byRoot.set(term.root, others);
    else this.#byRoot.delete(term.root);
  }

  get = (word) => this.#terms.get(word);

  /** The word and its other forms. `48` has `48mm` and `48m`, but `48mm` has only itself. */
  formsOf(word) {
    const root = rootOf(word);
    const family = this.#byRoot.get(root) ?? [];
    return hasDigit(word) && root !== word ? family.filter((term) => term.word === word) : family;
  }

  startingWith = (start) =>
    [...this.#spellings.atPrefix(start).values()].filter(({ word }) => !cutsNumber(word, start.length));

  /** The terms within so many slips of a word. Two letters swapped are one slip. */
  near(word, slips) {
    const terms = [...this.#spellings.fuzzyGet(word, slips).values()].map(([term]) => term);
    return [...new Set([...terms, ...swapsOf(word).map(this.get)])].filter(
      (term) => term && !hasDigit(term.word),
    );
  }
}
