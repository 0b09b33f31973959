import { LIMITS } from './limits.js';
import { roomFor } from './stock.js';

export const EMPTY_CART = { lines: [], deliveryType: 'courier', centreId: null, addressId: null };

/** One line per variant, with repeated lines' quantities added together. */
export function combineLines(lines) {
  const byVariant = new Map();
  for (const line of lines) {
    const earlier = byVariant.get(line.variantId);
    byVariant.set(line.variantId, earlier ? { ...earlier, qty: earlier.qty + line.qty } : line);
  }
  return [...byVariant.values()];
}

export const qtyInCart = (cart, variantId) =>
  cart.lines.find((line) => line.variantId === variantId)?.qty ?? 0;

/** The cart with one variant at `qty`. Zero removes the line. */
export function withQty(cart, variantId, qty, addedAt) {
  const others = cart.lines.filter((line) => line.variantId !== variantId);
  if (qty === 0) return { ...cart, lines: others };
  if (others.length === cart.lines.length)
    return { ...cart, lines: [...others, { variantId, qty, addedAt }] };
  return {
    ...cart,
    lines: cart.lines.map((line) => (line.variantId === variantId ? { ...line, qty } : line)),
  };
}

export const hasRoomForLine = (cart, variantId) =>
  cart.lines.length < LIMITS.cartLines || qtyInCart(cart, variantId) > 0;

/** The cart less the quantities that were ordered from it. */
export const withoutOrdered = (cart, orderLines) =>
  orderLines.reduce(
    (rest, { variantId, qty }) => withQty(rest, variantId, Math.max(0, qtyInCart(rest, variantId) - qty)),
    cart,
  );

/** Each variant whose quantity differs, as `{ variantId, from, to }`. */
export const lineChanges = (before, after) =>
  combineLines([...after.lines, ...before.lines])
    .map(({ variantId }) => ({
      variantId,
      from: qtyInCart(before, variantId),
      to: qtyInCart(after, variantId),
    }))
    .filter(({ from, to }) => from !== to);

export const fulfilmentOf = ({ deliveryType, centreId }) => ({
  deliveryType,
  centreId: deliveryType === 'pickup' ? centreId : null,
});

export const sameFulfilment = (a, b) => a.deliveryType === b.deliveryType && a.centreId === b.centreId;

export const sameCart = (a, b) =>
  sameFulfilment(a, b) &&
  a.addressId === b.addressId &&
  a.lines.length === b.lines.length &&
  a.lines.every((line) => qtyInCart(b, line.variantId) === line.qty);

/**
 * Reapplies the device's unsent edits (what differs between `base` and `device`) to the server's cart.
 * Where `edits[variantId]` is 'add', what the device added goes on top of the server's quantity. Any other
 * edit is a value, as a guest's whole cart is on signing in.
 * Past the line limit the device's lines stay, and the rest come back as `leftOut`.
 */
export function mergeCarts(base, device, server, edits = {}) {
  const edited = (variantId) => qtyInCart(device, variantId) !== qtyInCart(base, variantId);
  function mergedQty({ variantId, qty }) {
    const theirs = qtyInCart(server, variantId);
    if (!edited(variantId)) return theirs;
    return edits[variantId] === 'add' ? Math.min(theirs + qty - qtyInCart(base, variantId), LIMITS.qty) : qty;
  }
  const onDevice = device.lines
    .map((line) => ({ ...line, qty: mergedQty(line) }))
    .filter((line) => line.qty > 0);
  const arriving = server.lines.filter(
    ({ variantId }) => !edited(variantId) && !qtyInCart(device, variantId),
  );
  const lines = [...onDevice, ...arriving];
  // The fulfilment never changes under a buyer who has started a cart with it.
  const keepsOwn = !sameFulfilment(base, device) || (base.lines.length === 0 && device.lines.length > 0);
  const { deliveryType, centreId } = keepsOwn ? device : server;
  const { addressId } = device.addressId === base.addressId ? server : device;
  return {
    cart: { lines: lines.slice(0, LIMITS.cartLines), deliveryType, centreId, addressId },
    leftOut: lines.slice(LIMITS.cartLines),
  };
}

/** What stops a line being ordered: 'inactive', 'out', 'short', or null. Unknown stock stops nothing. */
export function lineProblem({ qty, active }, available) {
  if (!active) return 'inactive';
  if (available === 0) return 'out';
  return available < qty ? 'short' : null;
}

/**
 * Adds an old order's lines to a cart as far as they are sold and in stock today.
 * `today(variantId)` gives `{ active, available }`. Each result has `added` and, when that is less than
 * was ordered, a `reason`: 'inactive', 'full', 'stock', or 'inCart' if the cart already had all there is.
 */
export function reorderInto(cart, orderLines, today, addedAt) {
  const results = [];
  let next = cart;
  for (const line of orderLines) {
    const { active, available } = today(line.variantId);
    const inCart = qtyInCart(next, line.variantId);
    const refusal = (!active && 'inactive') || (!hasRoomForLine(next, line.variantId) && 'full');
    const added = refusal ? 0 : Math.min(line.qty, roomFor(available, inCart));
    if (added > 0) next = withQty(next, line.variantId, inCart + added, addedAt);
    const shortage = added === 0 && inCart > 0 && available !== 0 ? 'inCart' : 'stock';
    results.push({ line, added, reason: added === line.qty ? null : refusal || shortage });
  }
  return { cart: next, results };
}

/** Puts a cancelled order's lines back whole, whatever the stock. `leftOut` are the variants that did not fit. */
export function withOrderBack(cart, order) {
  const back = reorderInto(cart, order.lines, () => ({ active: true }), order.createdAt);
  const leftOut = back.results.filter(({ reason }) => reason).map(({ line }) => line.variantId);
  return { cart: back.cart, leftOut };
}
