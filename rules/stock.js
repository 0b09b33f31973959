// A quantity of `undefined` has not been read. It is unknown, never zero.
import { LIMITS } from './limits.js';
import { groupThousands } from './text.js';

export const LOW_STOCK_BELOW = 10;

export const availableQty = (onHand, held) => Math.max(0, onHand - held);

export function stockBadge(qty) {
  if (qty === undefined) return { level: 'unknown', label: 'Stock unknown' };
  if (qty <= 0) return { level: 'out', label: 'Out of stock' };
  if (qty < LOW_STOCK_BELOW) return { level: 'low', label: `Low stock (${qty})` };
  return { level: 'in', label: 'In stock' };
}

/** The quantity that serves a fulfilment, from one variant's `{ warehouse, centres: { [id]: qty } }`. */
export function qtyFor(levels, { deliveryType, centreId }) {
  return deliveryType === 'pickup' ? levels?.centres[centreId] : levels?.warehouse;
}

/** How many more can be added beside those already in the cart. */
export function roomFor(available, inCart = 0) {
  return Math.max(0, Math.min(available ?? LIMITS.qty, LIMITS.qty) - inCart);
}

/** Where a stepper lands when asked for `wanted`. The cap stops increases only; it never shrinks a line. */
export function stepTo(wanted, current, cap) {
  const ceiling = Math.max(cap, current, 1);
  return { qty: Math.max(1, Math.min(wanted, ceiling)), capped: wanted > ceiling };
}

export const CART_FULL = `Your cart is full: it holds at most ${LIMITS.cartLines} lines`;

/** Why no more can be added. `where` is "by courier" or "at Hornby". */
export function capMessage({ available, inCart = 0, where }) {
  if (available === 0) return `Out of stock ${where}`;
  if (available === undefined || available >= LIMITS.qty)
    return `One line holds at most ${groupThousands(LIMITS.qty)}`;
  return `Only ${groupThousands(available)} available ${where}${inCart ? `, with ${inCart} in your cart` : ''}`;
}

/** Why a variant `{ active, priceCents }` cannot be sold as the line asks, or null when it can. */
export function changeReason(line, variant, available) {
  if (!variant?.active) return 'inactive';
  if (available < line.qty) return 'stock';
  return variant.priceCents === line.unitCents ? null : 'price';
}
