// Every query's key, and every change that the app makes to what is cached under one.
import { queryClient } from './queryClient';

const keyOf =
  (kind) =>
  (...which) => [kind, ...which];

/** `keys.order(id)` names one read, and `keys.order()` all of its kind. Saved reads are stored by key. */
export const keys = {
  store: keyOf('store'),
  categories: keyOf('categories'),
  products: keyOf('products'),
  product: keyOf('product'),
  centres: keyOf('centres'),
  stock: keyOf('stock'),
  stockRead: keyOf('stockRead'),
  variants: keyOf('variants'),
  skuList: keyOf('skuList'),
  leftOut: keyOf('leftOut'),
  me: keyOf('me'),
  guest: keyOf('guest'),
  orders: keyOf('orders'),
  order: keyOf('order'),
  orderCheck: keyOf('orderCheck'),
  usual: keyOf('usual'),
  jobs: keyOf('jobs'),
  unsettled: keyOf('unsettled'),
  enquiries: keyOf('enquiries'),
};

/** The kinds that are saved on the device, and the room that each has. */
export const BUDGET_BYTES = {
  store: 5_000,
  categories: 200_000,
  centres: 100_000,
  products: 250_000,
  product: 600_000,
  stock: 350_000,
  me: 60_000,
  orders: 200_000,
  order: 150_000,
  usual: 30_000,
  jobs: 40_000,
  unsettled: 20_000,
  enquiries: 100_000,
};

/** The kinds that are dropped when a session ends. */
export const PERSONAL_KINDS = ['me', 'orders', 'order', 'usual', 'jobs', 'unsettled', 'enquiries'];

export const cached = (queryKey) => queryClient.getQueryData(queryKey);

/** Every read under a key that has data, as `{ queryKey, params, data, readAt }`. */
export const savedReads = (under) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: under, predicate: ({ state }) => state.data !== undefined })
    .map(({ queryKey, state }) => ({
      queryKey,
      params: queryKey[1],
      data: state.data,
      readAt: state.dataUpdatedAt,
    }));

const reread = (...queryKeys) =>
  Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

export const rereadEverything = () => queryClient.invalidateQueries(undefined, { cancelRefetch: false });
export const rereadMe = () => reread(keys.me());
export const rereadWaysToPay = () => reread(keys.me(), keys.store());
export const rereadOrder = (id) => reread(keys.order(id));
export const rereadEnquiries = () => reread(keys.enquiries());
export const rereadStock = () => reread(keys.stockRead(), keys.variants(), keys.products());

export function showMe(update) {
  // A read that began before the change would put the old details back.
  queryClient.cancelQueries({ queryKey: keys.me() }, { revert: false });
  queryClient.setQueryData(keys.me(), update);
}

/** Everything that is worked out from the buyer's orders, their credit included. */
export const rereadOrderLists = () =>
  reread(keys.orders(), keys.usual(), keys.jobs(), keys.unsettled(), keys.me());

/** Replies can arrive out of order, so a later revision stays. */
export function latestOrder(order) {
  const held = cached(keys.order(order.id));
  return held?.revision > order.revision ? held : order;
}

export const isUnfiltered = ({ params }) => Object.values(params).every((value) => value === undefined);

/** My Orders has it too, so that a new order is there even if the signal goes before the list is read again. */
export function showOrder(order) {
  if (latestOrder(order) !== order) return;
  queryClient.setQueryData(keys.order(order.id), order);
  const list = savedReads(keys.orders()).find(isUnfiltered);
  if (!list) return;
  const added = list.data.pages[0].items.every(({ id }) => id - order.id < 0) ? [order] : [];
  const updated = (row) => (row.id === order.id && row.revision < order.revision ? order : row);
  const pages = list.data.pages.map((page, at) => ({
    ...page,
    items: [...(at === 0 ? added : []), ...page.items.map(updated)],
    total: page.total + added.length,
  }));
  queryClient.setQueryData(list.queryKey, { ...list.data, pages }, { updatedAt: list.readAt });
}

export const showCentres = (directory) => queryClient.setQueryData(keys.centres(), directory);

/** Replies can arrive out of order, so newer figures stay. */
export const showLevels = (variantId, levels) =>
  queryClient.setQueryData(keys.stock(variantId), (held) => (held?.asOf > levels.asOf ? undefined : levels));

/** Changes saved reads without making them look any newer. `change` returns undefined to leave one alone. */
function correct(under, change) {
  for (const { queryKey, readAt } of savedReads(under))
    queryClient.setQueryData(queryKey, change, { updatedAt: readAt });
}

export function dropRows(isGone) {
  correct(keys.usual(), (rows) => (rows.some(isGone) ? rows.filter((row) => !isGone(row)) : undefined));
  correct(keys.products(), (list) => {
    const gone = list.pages.flatMap(({ items }) => items).filter(isGone).length;
    const without = (page) => ({
      ...page,
      items: page.items.filter((row) => !isGone(row)),
      closest: page.closest?.filter((row) => !isGone(row)),
      total: page.total - gone,
    });
    return gone > 0 || list.pages[0].closest?.some(isGone)
      ? { ...list, pages: list.pages.map(without) }
      : undefined;
  });
}

/** Takes the inactive ones among these variants off saved products and searches, so none offers them again. */
export function forgetWithdrawn(variants) {
  for (const { id, productId } of variants.filter(({ active }) => !active)) {
    correct(keys.product(productId), (product) => ({
      ...product,
      variants: product.variants.filter((variant) => variant.id !== id),
    }));
    const noneLeft = cached(keys.product(productId))?.variants.length === 0;
    dropRows((row) => row.matchedVariantId === id || (noneLeft && row.id === productId));
  }
}
