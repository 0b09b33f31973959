// The catalogue's text and prices, held in memory for lists and search. Stock is never held here.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { ProductSearch } from '#rules/search';
import { fold } from '#rules/text';
import { prepared } from '../core/database/prepared.js';
import { remembered } from '../core/store.js';
import { readVersions } from '../core/versions.js';
import { pictureUrl } from '../media/urls.js';

const PRODUCTS_PER_TURN = 100;
// When more than this many change at once, buyers see lists as they were rather than wait for all of them.
const MOST_TO_WAIT_FOR = 1000;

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
  /** Only products that can be bought: active, with an active variant that has a price. */
  products: new Map(),
  search: new ProductSearch(),
  /** Await this before using `search`, which is first filled after the server is ready. */
  indexed: null,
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
    const { done, isLarge } = await catalogue.refresh;
    if (isLarge) break;
    await done;
  }
  return catalogue;
}

async function startRefresh(store, catalogue, version) {
  const changed = selectChanged(store, { version: catalogue.version });
  const done = changed
    .then((rows) =>
      refresh(
        store,
        catalogue,
        version,
        rows.map((row) => row.id),
      ),
    )
    .finally(() => (catalogue.refresh = null));
  // Nobody may be waiting. The next request finds the version still behind, and tries again.
  done.catch((err) => store.log.error({ err }, 'The catalogue could not be re-read'));
  return { done, isLarge: (await changed).length > MOST_TO_WAIT_FOR && catalogue.version >= 0 };
}

/** Re-reads only the products that changed, letting other requests in between. */
async function refresh(store, catalogue, version, changed) {
  const isFirst = catalogue.version < 0;
  await catalogue.indexed;
  for (let start = 0; start < changed.length; start += PRODUCTS_PER_TURN) {
    const ids = changed.slice(start, start + PRODUCTS_PER_TURN);
    const entries = await readEntries(store, ids);
    for (const id of ids) {
      if (catalogue.products.has(id)) catalogue.search.remove(catalogue.products.get(id));
      catalogue.products.delete(id);
    }
    for (const entry of entries) {
      catalogue.products.set(entry.id, entry);
      if (!isFirst) catalogue.search.add(entry);
    }
    await nextTurn();
  }
  catalogue.categories = await store.db.selectFrom('categories').selectAll().execute();
  catalogue.derived.clear();
  catalogue.version = version;
  if (isFirst) catalogue.indexed = indexAll(catalogue);
}

async function indexAll({ products, search }) {
  let count = 0;
  for (const product of products.values()) {
    if (count++ % PRODUCTS_PER_TURN === 0) await nextTurn();
    search.add(product);
  }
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
    if (entry && active && priceCents > 0) {
      entry.variants.push({ id, sku });
      entry.fromPriceCents = Math.min(entry.fromPriceCents, priceCents);
    } else entry?.withdrawnIds.push(id);
  }
  return [...entries.values()].filter((entry) => entry.variants.length > 0);
}

/** For a timer, so that a large change is taken up before anybody asks for it. */
export async function keepCatalogueCurrent(store) {
  const { refresh } = await currentCatalogue(store);
  await refresh?.then(({ done }) => done);
}

/** A value worked out once for each version of the catalogue. */
export function derive(catalogue, key, compute) {
  let value = catalogue.derived.get(key);
  if (!value) catalogue.derived.set(key, (value = compute()));
  return value;
}
