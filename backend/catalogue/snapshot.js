// The catalogue's text and prices, held in memory for lists and search. Stock is never held here.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk, isEqual, union } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { prepared } from '../core/database/prepared.js';
import { remembered } from '../core/store.js';
import { readVersions } from '../core/versions.js';
import { ProductSearch } from '../search/index.js';
import { readEntries } from './entries.js';

const PRODUCTS_PER_TURN = 100;
// When more than this many change at once, buyers see lists as they were rather than wait for all of them.
const MOST_TO_WAIT_FOR = 1000;

const selectChanged = prepared((db, slot) =>
  db.selectFrom('products').select('id').where('version', '>', slot('version')),
);

const emptyCatalogue = () => ({
  version: -1,
  categories: [],
  /** Only products that can be bought: active, with an active variant that has a price. */
  products: new Map(),
  search: new ProductSearch(),
  /** Products with any variant that cannot be bought. Only staff search these. */
  withdrawn: new Map(),
  withdrawnSearch: new ProductSearch(),
  /** Await this before searching, because the indexes are first filled after the server is ready. */
  indexed: null,
  /** Orderings worked out from this version, bounded by the `size` that each gives. */
  derived: new LRUCache({
    maxSize: 1_000_000,
    sizeCalculation: (value) => 50 + (value.size ?? 0),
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

/** For each category's id, its name and those of the categories above it. */
function categoryNamesOf(categories) {
  const byId = new Map(categories.map((category) => [category.id, category]));
  const namesOf = (id) => (id === null ? [] : [...namesOf(byId.get(id).parentId), byId.get(id).name]);
  return new Map(categories.map(({ id }) => [id, namesOf(id)]));
}

/** The products in a category that has been renamed or moved, which search must find by its new names. */
function recategorised(catalogue, categoryNames) {
  const before = categoryNamesOf(catalogue.categories);
  const ids = new Set(
    [...categoryNames.keys()].filter((id) => !isEqual(before.get(id), categoryNames.get(id))),
  );
  if (ids.size === 0) return [];
  const entries = [...catalogue.products.values(), ...catalogue.withdrawn.values()];
  return entries.filter(({ categoryId }) => ids.has(categoryId)).map(({ id }) => id);
}

/** Re-reads only the products that changed, letting other requests in between. */
async function refresh(store, catalogue, version, changed) {
  const isFirst = catalogue.version < 0;
  await catalogue.indexed;
  const categories = await store.db.selectFrom('categories').selectAll().execute();
  const categoryNames = categoryNamesOf(categories);
  const stale = union(changed, recategorised(catalogue, categoryNames)).sort((a, b) => a - b);
  for (const ids of chunk(stale, PRODUCTS_PER_TURN)) {
    const entries = await readEntries(store, ids, categoryNames);
    for (const id of ids) {
      keep(catalogue, id, entries.get(id));
      if (!isFirst) index(catalogue, id);
    }
    await nextTurn();
  }
  catalogue.categories = categories;
  catalogue.derived.clear();
  catalogue.version = version;
  if (isFirst) catalogue.indexed = indexAll(catalogue, stale);
}

function keep({ products, withdrawn }, id, entry) {
  products.delete(id);
  withdrawn.delete(id);
  if (entry?.variants.length) products.set(id, entry);
  if (entry?.withdrawn.length)
    withdrawn.set(id, { ...entry, variants: [...entry.variants, ...entry.withdrawn] });
}

function index({ products, search, withdrawn, withdrawnSearch }, id) {
  if (products.has(id)) search.put(products.get(id));
  else search.remove(id);
  if (withdrawn.has(id)) withdrawnSearch.put(withdrawn.get(id));
  else withdrawnSearch.remove(id);
}

async function indexAll(catalogue, everyId) {
  for (const ids of chunk(everyId, PRODUCTS_PER_TURN)) {
    await nextTurn();
    for (const id of ids) index(catalogue, id);
  }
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
