import { skuListSchema } from '#rules/schemas/skus';
import { skuFinder } from '#rules/skus';
import { parsed, state } from './state';

export function findVariants(_caller, skus) {
  parsed(skuListSchema, { skus });
  const findOnSale = skuFinder(state.variants.filter(({ active }) => active));
  const find = (sku) => state.variants.find((variant) => variant.sku === sku) ?? findOnSale(sku);
  return { items: skus.map((sku) => ({ sku, variantId: find(sku.trim())?.id ?? null })) };
}
