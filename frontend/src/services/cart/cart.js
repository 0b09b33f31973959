// The cart on the device. `details` holds each line's name and price as last read, so it shows offline.
// `edits` says whether a line's unsent edits are additions or a value. `guestQty` is what has been put in
// since the last session ended, and is null while somebody is signed in.
import { pick } from 'es-toolkit/object/pick';
import {
  EMPTY_CART,
  fulfilmentOf,
  hasRoomForLine,
  lineChanges,
  qtyInCart,
  reorderInto,
  withoutOrdered,
  withQty,
} from '#rules/cart';
import { forgetWithdrawn } from '../cache/queries';
import { unansweredOrder } from '../device/attempts';
import { deviceStore } from '../device/deviceStorage';
import { server } from '../network/server';

const DETAIL_FIELDS = ['productId', 'name', 'sku', 'options', 'priceCents', 'imageUrl', 'active'];
const WITHDRAWN = { name: 'An item we no longer sell', options: {}, priceCents: 0 };

/** Stands in for the details of a line from another phone until they are read. */
export const UNREAD_DETAILS = { name: 'Item from your saved cart', options: {}, active: true };

export const cartStore = deviceStore('cart');

export const currentCart = () => cartStore.getState().cart;

/** Sets the cart, takes in newly read variants, and keeps details only for its lines and an unanswered order's. */
export function setCart(cart, variants = [], others = {}) {
  const known = { ...cartStore.getState().details };
  for (const variant of variants) known[variant.id] = pick(variant, DETAIL_FIELDS);
  const lines = [...cart.lines, ...(unansweredOrder()?.body.lines ?? [])];
  const ids = lines.map((line) => line.variantId).filter((id) => known[id]);
  cartStore.setState({ cart, details: pick(known, ids), ...others });
}

/** A change that the buyer made to the lines. `kind` is 'add' or 'set', which is how it merges with another phone's. */
export function editCart(next, kind, variants) {
  const { cart, mirrored, unconfirmed, news, ...state } = cartStore.getState();
  const sent = unconfirmed ?? mirrored ?? EMPTY_CART;
  const edits = { ...state.edits };
  const guestQty = state.guestQty && { ...state.guestQty };
  for (const { variantId, from, to } of lineChanges(cart, next)) {
    const followsValue = from !== qtyInCart(sent, variantId) && edits[variantId] !== 'add';
    edits[variantId] = followsValue || (guestQty && !mirrored) ? 'set' : kind;
    if (guestQty) guestQty[variantId] = kind === 'add' ? (guestQty[variantId] ?? 0) + to - from : to;
  }
  const changes = news.changes.filter(({ variantId, to }) => qtyInCart(next, variantId) === to);
  setCart(next, variants, { edits, guestQty, news: { ...news, changes } });
}

const cartWith = (variantId, qty) => withQty(currentCart(), variantId, qty, new Date().toISOString());

export const setQty = (variantId, qty) => editCart(cartWith(variantId, qty), 'set');

/** A variant from a product's page, with the details that a cart line needs. */
export const variantOf = (product, variant) => ({
  ...variant,
  productId: product.id,
  name: product.name,
  imageUrl: variant.imageUrl ?? product.imageUrl,
  active: true,
});

export const addToCart = (product, variant, qty) =>
  editCart(cartWith(variant.id, qtyInCart(currentCart(), variant.id) + qty), 'add', [
    variantOf(product, variant),
  ]);

/**
 * Adds each `{ variant, qty, available }` in one edit, as far as its stock and the cart's limits allow.
 * Returns what became of each that asked for any, as `reorderInto` does.
 */
export function addSeveral(items) {
  const wanted = items.filter(({ qty }) => qty > 0);
  const today = new Map(
    wanted.map(({ variant, available }) => [variant.id, { active: variant.active, available }]),
  );
  const lines = wanted.map(({ variant, qty }) => ({ variantId: variant.id, qty }));
  const { cart, results } = reorderInto(
    currentCart(),
    lines,
    (id) => today.get(id),
    new Date().toISOString(),
  );
  const variants = wanted.map(({ variant }) => variant);
  editCart(cart, 'add', variants);
  return results;
}

/** Returns the function that puts the lines back where they were, but for any that have been added again. */
function removeWhere(isRemoved) {
  const { cart, details } = cartStore.getState();
  editCart({ ...cart, lines: cart.lines.filter((line) => !isRemoved(line)) }, 'set');
  return () => {
    const restored = { ...currentCart(), lines: [...currentCart().lines] };
    for (const [at, line] of cart.lines.entries()) {
      const isMissing = isRemoved(line) && qtyInCart(restored, line.variantId) === 0;
      if (isMissing && hasRoomForLine(restored, line.variantId)) restored.lines.splice(at, 0, line);
    }
    const known = { ...details, ...cartStore.getState().details };
    const variants = Object.entries(known).map(([id, variant]) => ({ ...variant, id }));
    editCart(restored, 'add', variants);
  };
}

export const removeLine = (variantId) => removeWhere((line) => line.variantId === variantId);

export const emptyCart = () => removeWhere(() => true);

/** Does here what an order did to the server's cart. A restart may hear of the same attempt twice. */
export function takeOrdered({ key, body: { lines } }) {
  const { cart, mirrored, lastOrderKey } = cartStore.getState();
  if (key === lastOrderKey) return;
  setCart(withoutOrdered(cart, lines), [], {
    mirrored: mirrored && withoutOrdered(mirrored, lines),
    lastOrderKey: key,
  });
}

/** The part of the store that a guest has made since the last buyer's session ended. */
export function guestsOwnCart() {
  const { cart, details, guestQty } = cartStore.getState();
  const lines = cart.lines
    .map((line) => ({ ...line, qty: guestQty?.[line.variantId] }))
    .filter((line) => line.qty > 0);
  if (lines.length === 0) return { cart: EMPTY_CART };
  const ids = lines.map((line) => line.variantId).filter((id) => details[id]);
  return { cart: { ...EMPTY_CART, ...fulfilmentOf(cart), lines }, details: pick(details, ids) };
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
  forgetWithdrawn(variants);
  return variants;
}
