import { fulfilmentOf, reorderInto, sameFulfilment } from '#rules/cart';
import { qtyFor } from '#rules/stock';
import { currentCart, editCart, readVariants, setFulfilment } from '../cart/cart';
import { readStock } from '../centres/stock';

/**
 * Adds an order's lines to the cart at today's prices and stock, after changing to `fulfilment` if given.
 * Resolves with what became of each. `atOwn` is how many more the order's own centre, or the courier, could supply.
 */
export async function reorder(order, fulfilment) {
  const variantIds = order.lines.map((line) => line.variantId);
  const [variants, levels] = await Promise.all([readVariants(variantIds), readStock({ variantIds })]);
  const todayAt = (place) => (id) => ({
    active: variants.find((variant) => variant.id === id).active,
    available: qtyFor(levels[id], place),
  });
  if (fulfilment) setFulfilment(fulfilment);
  const { cart, results } = reorderInto(
    currentCart(),
    order.lines,
    todayAt(currentCart()),
    new Date().toISOString(),
  );
  editCart(cart, 'add', variants);

  const own = fulfilmentOf(order);
  const there = sameFulfilment(own, cart)
    ? []
    : reorderInto(cart, missingFrom(results), todayAt(own)).results;
  return results.map((result, at) => ({ ...result, atOwn: there[at]?.added ?? 0 }));
}

const missingFrom = (results) => results.map(({ line, added }) => ({ ...line, qty: line.qty - added }));

/** Changes the cart to the order's own fulfilment, and adds what an earlier `reorder` could not. */
export const reorderRest = (order, results) =>
  reorder({ ...order, lines: missingFrom(results).filter((line) => line.qty > 0) }, fulfilmentOf(order));
