// The server's sorts and filters, for a phone that has only the rows that it saved.
import { isBetween, isSale, jobKey } from './jobs.js';
import { compareText, squash } from './text.js';

const byId = (a, b) => a.id - b.id;
const byName = (a, b) => compareText(a.name, b.name) || byId(a, b);
const byPrice = (a, b) => a.fromPriceCents - b.fromPriceCents || byName(a, b);
const ORDERINGS = { relevance: byId, name: byName, price: byPrice };

/** A search's rows come best first. "In stock only" keeps a row whose stock is unknown, since it may have some. */
export function arrangeProducts(rows, { q, brand, inStock, sort = 'relevance' }) {
  const stocked = rows.filter((row) => !inStock || row.qty !== 0);
  const items = stocked.filter((row) => !brand || row.brand === brand);
  if (!q || sort !== 'relevance') items.sort(ORDERINGS[sort]);
  return { items, brands: [...new Set(stocked.map((row) => row.brand))].sort(compareText) };
}

/** Whether each word of a search is somewhere in these texts. */
export function hasEveryWord(texts, q) {
  const words = q.split(/\s+/).map(squash).filter(Boolean);
  const keys = texts.map(squash);
  return words.length > 0 && words.every((word) => keys.some((key) => key.includes(word)));
}

/** Whether a search of orders names this item. "gloves" finds a Glove. */
export const matchesItemName = (name, q) => hasEveryWord([name], q.replace(/([a-z]{3})e?s\b/gi, '$1'));

/** Whether a search is part of this number, reference or SKU, ignoring case, macrons and punctuation. */
export const matchesCode = (code, q) => hasEveryWord([code ?? ''], squash(q));

const matchesOrder = ({ number, reference, lines }, q) =>
  [number, reference].some((code) => matchesCode(code, q)) ||
  lines.some(({ sku, name }) => matchesCode(sku, q) || matchesItemName(name, q));

/** Newest first. */
export function arrangeOrders(orders, { status, q, job, from, to }) {
  return orders
    .filter((order) => !status || order.status === status)
    .filter((order) => !q || matchesOrder(order, q))
    .filter((order) => job === undefined || (isSale(order) && jobKey(order.reference) === jobKey(job)))
    .filter((order) => isBetween(order.createdAt, { from, to }))
    .sort((a, b) => byId(b, a));
}
