import { union } from 'es-toolkit';
import { searchEveryProduct } from '../../catalogue/staffSearch.js';
import { matching } from '../lists.js';

// Nobody pages further, and a statement can take only so many values.
const MOST_RESULTS = 20_000;

const idsOf = async (query) => (await query.execute()).map(({ id }) => id);

/** The `products` that the buyers' search finds, and then those with the text anywhere in a code or SKU. */
export async function searchProducts(store, products, search) {
  const { ids, searchedFor } = await searchEveryProduct(store, search);
  const bySku = store.db
    .selectFrom('variants')
    .select('productId')
    .where(matching(search, ['sku']));
  const byCode = await idsOf(
    products.where((eb) => eb.or([matching(search, ['code']), eb('id', 'in', bySku)])),
  );
  // A code is not a misspelt word.
  const found = searchedFor && byCode.length > 0 ? [] : ids.slice(0, MOST_RESULTS);
  const listed = new Set(found.length > 0 ? await idsOf(products.where('id', 'in', found)) : []);
  return {
    rows: union(
      found.filter((id) => listed.has(id)),
      byCode,
    ).map((id) => ({ id })),
    searchedFor: listed.size > 0 ? searchedFor : null,
  };
}
