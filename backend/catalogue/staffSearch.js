import { currentCatalogue } from './snapshot.js';

/** The buyers' search, over withdrawn products and variants too. `ids` are the best first, and those on sale first. */
export async function searchEveryProduct(store, q) {
  const catalogue = await currentCatalogue(store);
  await catalogue.indexed;
  const answers = [catalogue.search, catalogue.withdrawnSearch]
    .map((search) => search.find(q))
    .filter(({ products }) => products.length > 0);
  // A word that only a withdrawn product has is no slip, though it looks like one among the rest.
  const searchedFor = answers.every((answer) => answer.searchedFor) ? answers[0]?.searchedFor : null;
  const products = answers
    .filter((answer) => answer.searchedFor === searchedFor)
    .flatMap((answer) => answer.products);
  return { ids: [...new Set(products.map(({ id }) => id))], searchedFor };
}
