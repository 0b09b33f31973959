// A typed or pasted list of SKUs. It is a draft like any other typing, until its lines are in the cart.
import { chunk } from 'es-toolkit/array/chunk';
import { LIMITS } from '#rules/limits';
import { MOST_LINES, parseList, skusToFind } from '#rules/quickOrder';
import { readStock } from '../centres/stock';
import { dropDraft, keepDraft } from '../device/drafts';
import { server } from '../network/server';
import { readVariants } from './cart';

const DRAFT = 'quickOrder';

export const listIn = ({ forms }) => forms[DRAFT]?.values.list ?? '';

export const keepList = (list) =>
  list ? keepDraft(DRAFT, { base: { values: {} }, values: { list } }) : dropDraft(DRAFT);

const inBatches = (all, read) => Promise.all(chunk(all, LIMITS.lookupIds).map((batch) => read(batch)));

/** The list's `lines`, the variant `ids` by SKU as typed, and those `variants` and their stock `levels` by id. */
export async function lookUpList(list, signal) {
  const lines = parseList(list);
  if (lines.length > MOST_LINES)
    throw new RangeError(`That is ${lines.length} lines. Enter up to ${MOST_LINES} at a time.`);
  const replies = await inBatches(skusToFind(lines), (skus) => server.findVariants(skus, signal));
  const found = replies.flatMap(({ items }) => items).filter(({ variantId }) => variantId);
  const ids = new Map(found.map(({ sku, variantId }) => [sku, variantId]));
  const distinct = [...new Set(ids.values())];
  const [variants, levels] = await Promise.all([
    inBatches(distinct, readVariants),
    inBatches(distinct, (variantIds) => readStock({ variantIds })),
  ]);
  return {
    list,
    lines,
    ids,
    variants: Object.fromEntries(variants.flat().map((variant) => [variant.id, variant])),
    levels: Object.assign({}, ...levels),
  };
}
