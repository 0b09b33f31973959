import { server } from '../network/server';

/** The buyer's usual items, shaped as a product list's rows, each with its `usualQty` but not its stock. */
export async function readUsual() {
  const { items } = await server.getUsual();
  if (items.length === 0) return [];
  const { items: variants } = await server.getVariants(items.map(({ variantId }) => variantId));
  return items.flatMap(({ variantId, qty }) => {
    const variant = variants.find(({ id, active }) => id === variantId && active);
    if (!variant) return [];
    const { id, productId, sku, options, name, imageUrl, priceCents } = variant;
    return {
      id: productId,
      name,
      imageUrl,
      fromPriceCents: priceCents,
      matchedVariantId: id,
      variant: { id, sku, options },
      usualQty: qty,
    };
  });
}
