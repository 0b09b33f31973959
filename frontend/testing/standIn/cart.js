import { combineLines, EMPTY_CART } from '#rules/cart';
import { cartSchema } from '#rules/schemas/order';
import { parsed, stale, timestamp } from './state';

export const getCart = ({ user }) => user.cart ?? { ...EMPTY_CART, revision: 0 };

export function putCart({ user }, body) {
  const { lines, revision, ...choices } = parsed(cartSchema, body);
  if (revision !== getCart({ user }).revision) throw stale('cart', getCart({ user }));
  const dated = combineLines(lines).map((line) => ({ addedAt: timestamp(), ...line }));
  user.cart = { ...EMPTY_CART, ...choices, lines: dated, revision: revision + 1 };
  return user.cart;
}

export function removeOrderedLines(user, ordered) {
  if (!user.cart) return;
  const lines = user.cart.lines.filter(
    (line) => !ordered.some(({ variantId }) => variantId === line.variantId),
  );
  user.cart = { ...user.cart, lines, revision: user.cart.revision + 1 };
}
