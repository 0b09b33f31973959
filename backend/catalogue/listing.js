import { LIMITS } from '#rules/limits';
import { compareText } from '#rules/text';
import { shelvesOf } from '../centres/centres.js';
import { openJson } from '../core/http/json.js';
import { parseId } from '../core/ids.js';
import { readVersions } from '../core/versions.js';
import { pictureUrl } from '../media/urls.js';
import { onlyInStock, productTotals } from '../stock/levels.js';
import { WAREHOUSE } from '../stock/locations.js';
import { pictureIdFor } from './colourPictures.js';
import { narrowedTo } from './entries.js';
import { currentCatalogue, derive } from './snapshot.js';
import { branchIds } from './tree.js';

const byId = (a, b) => a.id - b.id;
const byName = (a, b) => (a.sortName === b.sortName ? byId(a, b) : a.sortName < b.sortName ? -1 : 1);
const byPrice = (a, b) => a.fromPriceCents - b.fromPriceCents || byName(a, b);

// With no search text, relevance is the supplier's own order.
const ORDERINGS = { relevance: byId, name: byName, price: byPrice };

const brandsJson = (products) =>
  JSON.stringify([...new Set(products.map((product) => product.brand))].sort(compareText));

// In the cache, an entry narrowed to one variant takes the room of about this many that are only listed.
const NARROWED_SIZE = 30;

/** The products in a category that match the search text, in order, before stock is looked at. */
function matching(catalogue, { categoryId = '', q = '', sort = 'relevance' }) {
  return derive(catalogue, `${sort}|${categoryId}|${q}`, () => {
    const found = q ? catalogue.search.find(q) : { products: [...catalogue.products.values()] };
    const { variants = new Map(), searchedFor = null } = found;
    const branch = categoryId && branchIds(catalogue, parseId(categoryId) ?? 0);
    const inBranch = (entries = []) =>
      branch ? entries.filter((entry) => branch.has(entry.categoryId)) : entries;
    const products = inBranch(found.products).map((entry) =>
      variants.has(entry) ? narrowedTo(entry, variants.get(entry)) : entry,
    );
    if (!q || sort !== 'relevance') products.sort(ORDERINGS[sort]);
    const closest = inBranch(found.closest);
    const size = products.length + closest.length + variants.size * NARROWED_SIZE;
    return { products, closest, searchedFor, brands: brandsJson(products), size };
  });
}

/** The first `count` of these that are in stock, without reading the stock of them all. */
async function firstInStock(store, products, count, locationId) {
  const found = [];
  for (let from = 0, size = 100; from < products.length && found.length < count; from += size, size *= 4)
    found.push(...(await onlyInStock(store, products.slice(from, from + size), locationId)).slice(0, count));
  return found.slice(0, count);
}

function rowOf(product) {
  const { id, name, brand, imageUrl, fromPriceCents, variants } = product;
  const row = { id: String(id), name, brand, imageUrl, fromPriceCents };
  if (variants.length > 1) return row;
  const [{ id: variantId, sku, options }] = variants;
  row.variant = { id: String(variantId), sku, options };
  if (!product.isNarrowed) return row;
  return {
    ...row,
    imageUrl: pictureUrl(pictureIdFor(product, options), 'list'),
    matchedVariantId: row.variant.id,
    matchedOptions: options,
  };
}

const openings = new WeakMap();

/** A row as JSON. All but its quantity lasts as long as the entry does, so that much is written out once. */
function rowJson(entry, qty) {
  if (!openings.has(entry)) openings.set(entry, openJson(rowOf(entry)));
  return `${openings.get(entry)}"qty":${qty}}`;
}

/** The JSON of `GET /products`. */
export async function productListJson(store, query) {
  const { centreId, brand, inStock, page = 1 } = query;
  const { pageSize } = LIMITS;
  const versions = await readVersions(store);
  const locationId = centreId ? await shelvesOf(store, centreId, versions) : WAREHOUSE;
  const catalogue = await currentCatalogue(store, versions);
  if (query.q) await catalogue.indexed;
  const found = matching(catalogue, query);

  const ofBrand = (entries) => (brand ? entries.filter((entry) => entry.brand === brand) : entries);
  const stocked = inStock ? await onlyInStock(store, found.products, locationId) : found.products;
  const products = ofBrand(stocked);
  const shown = products.slice((page - 1) * pageSize, page * pageSize);

  const room = page === 1 ? pageSize - shown.length : 0;
  const others = room > 0 ? ofBrand(found.closest) : [];
  const closest = inStock ? await firstInStock(store, others, room, locationId) : others.slice(0, room);

  const totals = await productTotals(store, shown.concat(closest), locationId);
  const rowsOf = (entries) => entries.map((entry) => rowJson(entry, totals.get(entry.id) ?? 0)).join();
  const facts = openJson({ total: products.length, searchedFor: found.searchedFor, page, pageSize });
  const brands = inStock ? brandsJson(stocked) : found.brands;
  return `${facts}"brands":${brands},"items":[${rowsOf(shown)}],"closest":[${rowsOf(closest)}]}`;
}
