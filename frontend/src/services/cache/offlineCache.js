// Saves each read as its own device entry. Each kind has a budget, and its least recently viewed entries go
// first, so browsing products never pushes out the categories, the centres or the buyer's orders.
import { cacheShelf } from '../device/deviceStorage';
import { BUDGET_BYTES, PERSONAL_KINDS } from './queries';
import { queryClient } from './queryClient';

const SAVED_PAGES = 3;
const SAVE_AFTER_MS = 300;

const queries = queryClient.getQueryCache();
/** For each kind, the bytes `used` and entry `sizes` by query hash, least recently viewed first. */
const shelves = new Map();
const changed = new Set();
let timer;

const bytesOf = (hash, text) => new TextEncoder().encode(hash + text).length;

function shelve(query, bytes) {
  const [kind] = query.queryKey;
  if (!shelves.has(kind)) shelves.set(kind, { sizes: new Map(), used: 0 });
  const shelf = shelves.get(kind);
  shelf.used += bytes - (shelf.sizes.get(query.queryHash) ?? 0);
  shelf.sizes.delete(query.queryHash);
  shelf.sizes.set(query.queryHash, bytes);
  for (const [hash, size] of shelf.sizes) {
    if (shelf.used <= BUDGET_BYTES[kind]) break;
    shelf.used -= size;
    shelf.sizes.delete(hash);
    cacheShelf.remove(hash);
    if (queries.get(hash)?.getObserversCount() === 0) queries.remove(queries.get(hash));
  }
}

function saveChanged() {
  timer = undefined;
  for (const query of changed) {
    const { data, dataUpdatedAt } = query.state;
    const kept = data.pages
      ? { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams.slice(0, SAVED_PAGES) }
      : data;
    const text = JSON.stringify({ data: kept, updatedAt: dataUpdatedAt });
    const bytes = bytesOf(query.queryHash, text);
    if (bytes > BUDGET_BYTES[query.queryKey[0]]) continue;
    cacheShelf.write(query.queryHash, text);
    shelve(query, bytes);
  }
  changed.clear();
}

function parseEntry([hash, text]) {
  try {
    const { data, updatedAt } = JSON.parse(text);
    const queryKey = JSON.parse(hash);
    if (data && updatedAt && BUDGET_BYTES[queryKey[0]])
      return [{ queryKey, data, updatedAt, bytes: bytesOf(hash, text) }];
  } catch {
    // Damaged: dropped below, like an entry of the wrong shape.
  }
  cacheShelf.remove(hash);
  return [];
}

export async function restoreCache() {
  queryClient.clear();
  shelves.clear();
  const entries = (await cacheShelf.readAll()).flatMap(parseEntry).sort((a, b) => a.updatedAt - b.updatedAt);
  for (const { queryKey, data, updatedAt, bytes } of entries) {
    const query = queries.build(queryClient, { queryKey });
    query.setData(data, { updatedAt, manual: true });
    shelve(query, bytes);
  }
}

/** Saves reads from now on. Returns the function that stops. */
export function keepCacheSaved() {
  const stop = queries.subscribe(({ type, action, query }) => {
    if (type === 'removed') changed.delete(query);
    if (action?.type !== 'success' || !BUDGET_BYTES[query.queryKey[0]]) return;
    changed.add(query);
    timer ??= setTimeout(saveChanged, SAVE_AFTER_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
    saveChanged();
  };
}

export function forgetCached(kinds = Object.keys(BUDGET_BYTES)) {
  for (const kind of kinds) {
    queryClient.removeQueries({ queryKey: [kind] });
    for (const hash of shelves.get(kind)?.sizes.keys() ?? []) cacheShelf.remove(hash);
    shelves.delete(kind);
  }
}

export const forgetPersonalCache = () => forgetCached(PERSONAL_KINDS);
