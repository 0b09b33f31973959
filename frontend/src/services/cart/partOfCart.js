// Ordering only what is here. `part` caps the short lines for one fulfilment, and the cart itself is untouched
// until the order takes its quantities. `restOf` then names the order that left the rest behind.
import { fulfilmentOf, sameFulfilment } from '#rules/cart';
import { cartStore, currentCart } from './cart';

/** The most of each short line that Checkout will order, or null when it orders the whole cart. */
export const capsIn = ({ cart, part }) =>
  part && sameFulfilment(part, fulfilmentOf(cart)) ? part.caps : null;

export const setCaps = (caps) =>
  cartStore.setState({ part: caps && { ...fulfilmentOf(currentCart()), caps } });

export const lowerCap = (variantId, qty) => setCaps({ ...capsIn(cartStore.getState()), [variantId]: qty });
