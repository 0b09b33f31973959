import { dropRows } from '../cache/queries';
import { cartStore, currentCart, setCart } from '../cart/cart';
import { server } from '../network/server';

function markWithdrawnInCart({ id: productId, variants }) {
  const gone = Object.entries(cartStore.getState().details)
    .filter(([id, line]) => line.productId === productId && !variants.some((variant) => variant.id === id))
    .map(([id, line]) => ({ ...line, id, active: false }));
  if (gone.length > 0) setCart(currentCart(), gone);
}

/** A product that has left the range reads as one with no variants, which is saved in place of the old copy. */
export async function readProduct(id) {
  const product = await server.getProduct(id).catch((error) => {
    if (error.status !== 404) throw error;
    return { id, variants: [] };
  });
  const isSold = (row) =>
    product.variants.some((variant) => !row.matchedVariantId || row.matchedVariantId === variant.id);
  dropRows((row) => row.id === id && !isSold(row));
  markWithdrawnInCart(product);
  return product;
}
