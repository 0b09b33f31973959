// Answers a list that was never read from the rows of those that were. Each function gives one page,
// `{ items, total, readAt, complete }`, or null when the phone holds nothing to go on.
import { uniq } from 'es-toolkit/array/uniq';
import { sum } from 'es-toolkit/math/sum';
import { arrangeOrders, arrangeProducts, hasEveryWord } from '#rules/savedRows';
import { qtyFor } from '#rules/stock';
import { cached, isUnfiltered, keys, savedReads } from './queries';

const rowsOf = ({ data, readAt }) =>
  data.pages.flatMap(({ items }) => items.map((row) => ({ ...row, readAt })));
const isWhole = (list) => rowsOf(list).length >= list.data.pages[0].total;
const oldest = (reads) => Math.min(...reads.map(({ readAt }) => readAt));

/** By id, the last read of each row, in the order that they are first met. */
function newestOf(rows) {
  const newest = new Map();
  for (const row of rows) if (!(newest.get(row.id)?.readAt > row.readAt)) newest.set(row.id, row);
  return newest;
}

const pageOf = (items, sources, complete) => ({
  items,
  total: items.length,
  readAt: oldest(items.length > 0 ? items : sources),
  complete,
});

const variantsOf = (row) => cached(keys.product(row.id))?.variants ?? [];

/** A row's stock from the figures that its product's page or the cart read, which cover every centre. */
function countedStock(row, centreId) {
  const ids = row.matchedVariantId ? [row.matchedVariantId] : variantsOf(row).map(({ id }) => id);
  const levels = ids.map((id) => cached(keys.stock(id)));
  const each = levels.map((read) =>
    qtyFor(read, { deliveryType: centreId ? 'pickup' : 'courier', centreId }),
  );
  if (each.length === 0 || each.includes(undefined)) return [];
  return { id: row.id, qty: sum(each), readAt: oldest(levels) };
}

function isWithin(id, ancestorId) {
  if (!ancestorId || id === ancestorId) return true;
  const parentId = cached(keys.categories())?.find((category) => category.id === id)?.parentId;
  return Boolean(parentId) && isWithin(parentId, ancestorId);
}

export function savedProducts(wanted) {
  const { categoryId, q, centreId } = wanted;
  const within = savedReads(keys.products()).filter(({ params }) => isWithin(params.categoryId, categoryId));
  const same = within.filter(({ params }) => params.categoryId === categoryId && params.q === q);
  const unfiltered = same.filter(({ params }) => !params.brand && !params.inStock);
  const ranked = unfiltered.filter(({ params }) => params.sort === 'relevance');
  // Another search's row for one variant has that variant's price and stock, not its product's.
  const belongs = (row) =>
    !row.matchedVariantId &&
    (!q || hasEveryWord([row.name, row.brand, ...variantsOf(row).map(({ sku }) => sku)], q));
  const rowsFrom = (list) => (same.includes(list) ? rowsOf(list) : rowsOf(list).filter(belongs));
  const rows = [...newestOf(uniq([...ranked, ...same, ...within]).flatMap(rowsFrom)).values()];
  if (rows.length === 0 && same.length === 0) return null;

  const stock = newestOf([
    ...within.filter(({ params }) => params.centreId === centreId).flatMap(rowsFrom),
    ...rows.flatMap((row) => countedStock(row, centreId)),
  ]);
  const withStock = (row) => {
    const read = stock.get(row.id);
    return { ...row, qty: read?.qty, readAt: oldest([row, read ?? row]) };
  };
  const { items, brands } = arrangeProducts(rows.map(withStock), wanted);
  return { ...pageOf(items, [...rows, ...same], unfiltered.some(isWhole)), brands };
}

/** The row that a list last showed for this product, or for this one variant of it. */
export function listedRow(productId, variantId) {
  const rows = savedReads(keys.products())
    .sort((a, b) => b.readAt - a.readAt)
    .flatMap(({ data }) => data.pages.flatMap(({ items, closest = [] }) => [...items, ...closest]))
    .concat(cached(keys.usual()) ?? []);
  return rows.find((row) => row.id === productId && (row.matchedVariantId ?? undefined) === variantId);
}

export function savedOrders(wanted) {
  const lists = savedReads(keys.orders());
  const opened = savedReads(keys.order()).map(({ data, readAt }) => ({ ...data, readAt }));
  if (lists.length === 0 && opened.length === 0) return null;
  const orders = [...newestOf([...lists.flatMap(rowsOf), ...opened]).values()];
  const complete = lists.filter(isUnfiltered).some(isWhole);
  return pageOf(arrangeOrders(orders, wanted), [...lists, ...opened], complete);
}
