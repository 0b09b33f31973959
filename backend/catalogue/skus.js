import { text } from '#rules/schemas/fields';
import { skuFinder } from '#rules/skus';
import { prepared } from '../core/database/prepared.js';
import { currentCatalogue, derive } from './snapshot.js';

const storable = text();

const selectBySku = prepared((db, _slot, oneOf) =>
  db.selectFrom('variants').select(['id', 'sku']).where(oneOf('sku', 'skus')),
);

/**
 * The variant for each SKU as typed. An exact SKU is found even if it is no longer sold, so that it is never taken
 * for another. One in a different case is looked for in memory, among those on sale.
 */
export async function findSkus(store, typed) {
  const skus = typed.map((sku) => storable.safeParse(sku).data ?? '');
  const exact = new Map((await selectBySku(store, { skus })).map((variant) => [variant.sku, variant]));
  const catalogue = await currentCatalogue(store);
  const findOnSale = derive(catalogue, 'skuFinder', () =>
    skuFinder([...catalogue.products.values()].flatMap((product) => product.variants)),
  );
  return skus.map((sku, at) => {
    const variant = exact.get(sku) ?? findOnSale(sku);
    return { sku: typed[at], variantId: variant ? String(variant.id) : null };
  });
}
