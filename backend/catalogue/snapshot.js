// The catalogue's text and prices, held in memory for lists and search. Stock is never held here.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { ProductSearch } from '#rules/search';
import { fold } from '#rules/text';
import { prepared } from '../core/database/prepared.js';
import { remembered } from '../core/store.js';
import { readVersions } from '../core/versions.js';
import { pictureUrl } from '../media/urls.js';

const PRODUCTS_PER_TURN = 250;
// After a very large change, buyers see the list as it was rather than wait for all of it.
const LONGEST_WAIT_MS = 500;

const selectChanged = prepared((db, slot) =>
  db.selectFrom('products').select('id').where('version', '>', slot('version')),
);
const selectProducts = prepared((db, _slot, oneOf) =>
  db
    .selectFrom('products')
    .select(['id', 'categoryId', 'name', 'brand', 'pictureIds'])
    .where(oneOf('id', 'ids'))
    .where('active', '=', 1),
);
const selectVariants = prepared((db, _slot, oneOf) =>
  db
    .selectFrom('variants')
    .select(['id', 'productId', 'sku', 'priceCents', 'active'])
    .where(oneOf('productId', 'ids')),
);

const emptyCatalogue = () => ({
  version: -1,
  categories: [],
  /** Only products that can be bought: active, with an active variant. */
  products: new Map(),
  search: new ProductSearch(),
  /** Orderings worked out from this version, bounded by the number of products that they list. */
  derived: new LRUCache({
    maxSize: 1_000_000,
    sizeCalculation: (value) => 50 + (value.products?.length ?? 0),
  }),
  refresh: null,
});

/** The catalogue as of this moment, whichever process last changed it. */
export async function currentCatalogue(store, versions) {
  const catalogue = remembered(store, 'catalogue', emptyCatalogue);
  const { catalogue: version } = versions ?? (await readVersions(store));
  while (catalogue.version < version) {
    catalogue.refresh ??= startRefresh(store, catalogue, version);
    if ((await catalogue.refresh) === 'slow') break;
  }
  return catalogue;
}

function startRefresh(store, catalogue, version) {
  const done = refresh(store, catalogue, version).finally(() => (catalogue.refresh = null));
  if (catalogue.version < 0) return done;
  return Promise.race([done, sleep(LONGEST_WAIT_MS, 'slow', { ref: false })]);
}

/** Re-reads only the products stamped since the last version, letting other requests in between. */
async function refresh(store, catalogue, version) {
  const changed = (await selectChanged(store, { version: catalogue.version })).map((row) => row.id);
  for (let start = 0; start < changed.length; start += PRODUCTS_PER_TURN) {
    const ids = changed.slice(start, start + PRODUCTS_PER_TURN);
    const entries = await readEntries(store, ids);
    for (const id of ids) {
      if (catalogue.products.has(id)) catalogue.search.remove(catalogue.products.get(id));
      catalogue.products.delete(id);
    }
    for (const entry of entries) {
      catalogue.products.set(entry.id, entry);
      catalogue.search.add(entry);
    }
    await nextTurn();
  }
  catalogue.categories = await store.db.selectFrom('categories').selectAll().execute();
  catalogue.derived.clear();
  catalogue.version = version;
}

async function readEntries(store, ids) {
  const entries = new Map();
  for (const { id, categoryId, name, brand, pictureIds } of await selectProducts(store, { ids })) {
    entries.set(id, {
      id,
      categoryId,
      name,
      brand,
      sortName: fold(name),
      imageUrl: pictureUrl(JSON.parse(pictureIds)[0], 'list'),
      fromPriceCents: Infinity,
      variants: [],
      withdrawnIds: [],
    });
  }
  for (const { id, productId, sku, priceCents, active } of await selectVariants(store, { ids })) {
    const entry = entries.get(productId);
    if (entry && active) {
      entry.variants.push({ id, sku });
      entry.fromPriceCents = Math.min(entry.fromPriceCents, priceCents);
    } else entry?.withdrawnIds.push(id);
  }
  return [...entries.values()].filter((entry) => entry.variants.length > 0);
}

/** A value worked out once for each version of the catalogue. */
export function derive(catalogue, key, compute) {
  let value = catalogue.derived.get(key);
  if (!value) catalogue.derived.set(key, (value = compute()));
  return value;
}
