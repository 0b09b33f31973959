import { stockEverywhere } from '../stock/levels.js';
import { readVariants } from './variants.js';

/** For a search that is exactly a SKU: by product id, what its row says in place of the whole product's figures. */
export async function matchedVariants(store, variantIds, locationId) {
  if (variantIds.length === 0) return new Map();
  const variants = await readVariants(store, variantIds);
  const stock = (await stockEverywhere(store, variantIds)).filter((row) => row.locationId === locationId);
  return new Map(
    variants.map(({ id, productId, priceCents, options }) => [
      productId,
      {
        matchedVariantId: String(id),
        matchedOptions: JSON.parse(options),
        fromPriceCents: priceCents,
        qty: stock.find((row) => row.variantId === id)?.qty ?? 0,
      },
    ]),
  );
}
