// The cart on the device. `details` holds each line's name and price as last read, so it shows offline.
import { qtyInCart, withQty } from '#rules/cart';
import { pick } from '../utils/objects';
import { deviceStore } from './deviceStorage';
import { server } from './server';

const DETAIL_FIELDS = ['productId', 'name', 'sku', 'options', 'priceCents', 'imageUrl', 'active'];
const WITHDRAWN = { name: 'An item we no longer sell', options: {}, priceCents: 0 };

export const cartStore = deviceStore('cart');

export const currentCart = () => cartStore.getState().cart;

/** Sets the cart, takes in newly read variants, and keeps details only for the lines that remain. */
export function setCart(cart, variants = [], others = {}) {
  const known = { ...cartStore.getState().details };
  for (const variant of variants) known[variant.id] = pick(variant, DETAIL_FIELDS);
  const ids = cart.lines.map((line) => line.variantId).filter((id) => known[id]);
  cartStore.setState({ cart, details: pick(known, ids), ...others });
}

export const setQty = (variantId, qty, variants) =>
  setCart(withQty(currentCart(), variantId, qty, new Date().toISOString()), variants);

export const addToCart = (product, variant, qty) =>
  setQty(variant.id, qtyInCart(currentCart(), variant.id) + qty, [
    { ...variant, productId: product.id, name: product.name, imageUrl: product.imageUrl, active: true },
  ]);

export function removeLines(variantIds) {
  const cart = currentCart();
  setCart({ ...cart, lines: cart.lines.filter((line) => !variantIds.includes(line.variantId)) });
}

export const setFulfilment = ({ deliveryType, centreId = null }) =>
  setCart({ ...currentCart(), deliveryType, centreId });

export const rememberAddress = (addressId) => setCart({ ...currentCart(), addressId });

export const dismissLeftOut = () => cartStore.setState({ leftOut: [] });

/** Today's names and prices. The server leaves out ids that it does not know; those are no longer sold. */
export async function readVariants(ids) {
  const { items } = await server.getVariants(ids);
  const { details } = cartStore.getState();
  const variants = ids.map(
    (id) => items.find((item) => item.id === id) ?? { ...WITHDRAWN, ...details[id], id, active: false },
  );
  setCart(currentCart(), variants);
  return variants;
}
