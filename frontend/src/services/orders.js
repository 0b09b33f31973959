import { createStore } from 'zustand';
import { reorderInto } from '#rules/cart';
import { qtyFor } from '#rules/stock';
import { sendOnce } from './attempts';
import { currentCart, readVariants, removeLines, setCart } from './cart';
import { queryClient } from './queryClient';
import { server } from './server';
import { readStock } from './stock';

/** The open card sheet. Its address is a secret, so it stays out of navigation state and links. */
export const cardSheet = createStore(() => ({ open: null }));

const openCardSheet = (order, { url }) =>
  cardSheet.setState({ open: { orderId: order.id, url, declinedBefore: order.declinedAttempts } });

export const closeCardSheet = () => cardSheet.setState({ open: null });

export const rereadStock = () =>
  Promise.all(
    ['stockRead', 'variants', 'products'].map((kind) => queryClient.invalidateQueries({ queryKey: [kind] })),
  );

/** An order moves stock and credit as well as the order list. */
function showOrder(order) {
  queryClient.setQueryData(['order', order.id], order);
  ['orders', 'me'].forEach((kind) => queryClient.invalidateQueries({ queryKey: [kind] }));
  rereadStock();
  return order;
}

/** Places the order, or sends an unanswered one again, and opens the card sheet if it is to be paid by card. */
export const placeOrder = (body) =>
  sendOnce('order', body, server.placeOrder, ({ order, paymentSession }) => {
    removeLines(order.lines.map((line) => line.variantId));
    if (paymentSession) openCardSheet(order, paymentSession);
    return showOrder(order);
  });

/** A refusal means that the order has moved on, so it is read again. */
const actOn = (order, request) =>
  request.catch((error) => {
    if (error.refused) queryClient.invalidateQueries({ queryKey: ['order', order.id] });
    throw error;
  });

export const retryPayment = async (order) =>
  openCardSheet(order, await actOn(order, server.openPaymentSession(order.id)));

export const requestCancellation = async (order) =>
  showOrder(await actOn(order, server.requestCancellation(order.id)));

/** Adds an order's lines to the cart at today's prices and stock. Resolves with what became of each. */
export async function reorder(order) {
  const variantIds = order.lines.map((line) => line.variantId);
  const [variants, levels] = await Promise.all([readVariants(variantIds), readStock({ variantIds })]);
  const today = (id) => ({
    active: variants.find((variant) => variant.id === id).active,
    available: qtyFor(levels[id], currentCart()),
  });
  const { cart, results } = reorderInto(currentCart(), order.lines, today, new Date().toISOString());
  setCart(cart, variants);
  return results;
}

/** Cancels an unpaid order and puts its lines back whole; the cart flags any that have since run short. */
export async function cancelIntoCart(order) {
  const cancelled = await requestCancellation(order);
  // If it was paid in the meantime, this was only a request, and the goods are still on their way.
  if (cancelled.status !== 'cancelled') return { cancelled: false };
  const today = () => ({ active: true });
  const { cart, results } = reorderInto(currentCart(), order.lines, today, new Date().toISOString());
  const variants = order.lines.map((line) => ({
    ...line,
    id: line.variantId,
    priceCents: line.unitCents,
    active: true,
  }));
  setCart(cart, variants, {
    leftOut: results.filter(({ added }) => !added).map(({ line }) => line.variantId),
  });
  return { cancelled: true };
}
