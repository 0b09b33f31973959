import { LIMITS } from '#rules/limits';
import { compareText } from '#rules/text';
import { shelvesOf } from '../centres/centres.js';
import { parseId } from '../core/ids.js';
import { readVersions } from '../core/versions.js';
import { onlyInStock, productTotals } from '../stock/levels.js';
import { WAREHOUSE } from '../stock/locations.js';
import { matchedVariants } from './matchedVariants.js';
import { currentCatalogue, derive } from './snapshot.js';
import { branchIds } from './tree.js';

const byId = (a, b) => a.id - b.id;
const byName = (a, b) => (a.sortName === b.sortName ? byId(a, b) : a.sortName < b.sortName ? -1 : 1);
const byPrice = (a, b) => a.fromPriceCents - b.fromPriceCents || byName(a, b);

// With no search text, relevance is the supplier's own order.
const ORDERINGS = { relevance: byId, name: byName, price: byPrice };

const brandsOf = (products) => [...new Set(products.map((product) => product.brand))].sort(compareText);

/** The products in a category that match the search text, in order, before stock is looked at. */
function matching(catalogue, { categoryId = '', q = '', sort = 'relevance' }) {
  return derive(catalogue, `${sort}|${categoryId}|${q}`, () => {
    const found = q ? catalogue.search.find(q) : { products: [...catalogue.products.values()] };
    const branch = categoryId && branchIds(catalogue, parseId(categoryId) ?? 0);
    const products = branch
      ? found.products.filter((product) => branch.has(product.categoryId))
      : found.products;
    if (!q || sort !== 'relevance') products.sort(ORDERINGS[sort]);
    return { products, brands: brandsOf(products), variantIds: [...(found.variantIds?.values() ?? [])] };
  });
}

export async function listProducts(store, query) {
  const { centreId, brand, inStock, page = 1 } = query;
  const { pageSize } = LIMITS;
  const versions = await readVersions(store);
  const locationId = centreId ? await shelvesOf(store, centreId, versions) : WAREHOUSE;
  const catalogue = await currentCatalogue(store, versions);
  if (query.q) await catalogue.indexed;
  const found = matching(catalogue, query);

  let { products, brands } = found;
  const matched = await matchedVariants(store, found.variantIds, locationId);
  if (matched.size > 0 && query.sort === 'price')
    products = products.map((product) => ({ ...product, ...matched.get(product.id) })).sort(byPrice);
  if (inStock) {
    products = (await onlyInStock(store, products, locationId)).filter(
      ({ id }) => matched.get(id)?.qty !== 0,
    );
    brands = brandsOf(products);
  }
  if (brand) products = products.filter((product) => product.brand === brand);

  const shown = products.slice((page - 1) * pageSize, page * pageSize);
  const totals = await productTotals(store, shown, locationId);
  const items = shown.map((product) => ({
    id: String(product.id),
    name: product.name,
    brand: product.brand,
    imageUrl: product.imageUrl,
    fromPriceCents: product.fromPriceCents,
    qty: totals.get(product.id) ?? 0,
    ...matched.get(product.id),
  }));
  return { items, total: products.length, brands, page, pageSize };
}
