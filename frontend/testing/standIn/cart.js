import { combineLines, EMPTY_CART, withOrderBack, withoutOrdered } from '#rules/cart';
import { cartSchema } from '#rules/schemas/order';
import { parsed, stale, state, timestamp } from './state';

export const getCart = ({ user }) => user.cart ?? { ...EMPTY_CART, revision: 0 };

function writeNextRevision(user, cart) {
  user.cart = { ...cart, revision: cart.revision + 1 };
  return user.cart;
}

export function requireRevision(user, revision) {
  if (revision !== getCart({ user }).revision) throw stale('cart', getCart({ user }));
}

export function putCart({ user }, body) {
  const { lines, writerId, ...choices } = parsed(cartSchema, body);
  const dated = combineLines(lines).map((line) => ({ addedAt: timestamp(), ...line }));
  const cart = { ...EMPTY_CART, ...choices, lines: dated };
  const save = JSON.stringify([user.id, lines, choices]);
  if (state.cartSaves.get(writerId) === save) return { ...cart, revision: cart.revision + 1 };
  requireRevision(user, cart.revision);
  if (writerId) state.cartSaves.set(writerId, save);
  return writeNextRevision(user, cart);
}

export function removeOrderedLines(user, ordered) {
  if (user.cart) writeNextRevision(user, withoutOrdered(user.cart, ordered));
}

export function putBack(user, order) {
  const { cart, leftOut } = withOrderBack(getCart({ user }), order);
  return { cart: writeNextRevision(user, cart), leftOut };
}
