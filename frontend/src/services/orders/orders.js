import { createStore } from 'zustand';
import { combineLines, fulfilmentOf, lineChanges, sameFulfilment } from '#rules/cart';
import { rereadOrder, rereadOrderLists, rereadStock } from '../cache/queries';
import { cartStore, currentCart, takeOrdered } from '../cart/cart';
import { absorb, mirrorCart, takeBack, withCartSent } from '../cart/cartMirror';
import { dismissNews, noteOnCart } from '../cart/cartNews';
import { forgetAttempt, ORDER_ATTEMPT, sendOnce, unansweredOrder } from '../device/attempts';
import { ApiError, Unconfirmed } from '../network/ApiError';
import { server } from '../network/server';
import { draftCheckoutForRest, draftCheckoutFrom, dropCheckoutDraft } from './checkoutDraft';
import { keepOrder, markSeen } from './followedOrders';

/** The open card sheet. Its address is a secret, so it stays out of navigation state and links. */
export const cardSheet = createStore(() => ({ open: null }));

const openCardSheet = (order, { url }) =>
  cardSheet.setState({ open: { orderId: order.id, url, declinedBefore: order.declinedAttempts } });

export const closeCardSheet = () => cardSheet.setState({ open: null });

/** Placing or cancelling an order moves stock as well, and is no news to the buyer who did it. */
function afterOwnChange(order) {
  keepOrder(order);
  if (order.status === 'cancelled') markSeen(order);
  rereadOrderLists();
  rereadStock();
  return order;
}

/** Brings the cart into line with the order that the attempt made, which may have been cancelled since. */
async function takeIn({ order, paymentSession }) {
  const returned = order.status === 'cancelled' && (await server.returnToCart(order.id));
  takeOrdered(unansweredOrder());
  dropCheckoutDraft();
  dismissNews();
  if (returned) {
    takeBack(returned);
    draftCheckoutFrom(order);
  }
  const leftRest = !returned && cartStore.getState().part && currentCart().lines.length > 0;
  if (leftRest) draftCheckoutForRest(order);
  cartStore.setState({ part: null, restOf: leftRest ? order.id : null });
  if (paymentSession) openCardSheet(order, paymentSession);
  return afterOwnChange(order);
}

let lastSend;

function send(body) {
  lastSend = sendOnce(ORDER_ATTEMPT, body, server.placeOrder, takeIn).catch((error) => {
    if (error.code === 'stale') absorb(error.body.current);
    throw error;
  });
  return lastSend;
}

/** Mirroring waits while an order is unanswered, so it catches up afterwards. */
const changingCart = (work) => withCartSent(work).finally(() => void mirrorCart({ pull: true }));

const sameGoods = (a, b) =>
  sameFulfilment(fulfilmentOf(a), fulfilmentOf(b)) && lineChanges(a, b).length === 0;

/**
 * Orders the cart on the screen but for any `rest`, and opens the card sheet if it is to be paid by card.
 * It is refused as `stale` if that is no longer the buyer's cart.
 */
export const placeOrder = (body, rest = []) =>
  changingCart(() => {
    const { cart, mirrored } = cartStore.getState();
    const shown = { ...body, lines: combineLines([...body.lines, ...rest]) };
    if (!sameGoods(shown, cart))
      throw new ApiError(409, { code: 'stale', message: 'Your cart has changed.' });
    return send({ ...body, cartRevision: mirrored.revision });
  });

/** A slow send may be answered while this waits its turn, and then that answer stands. */
const settling = (work) => changingCart(() => (unansweredOrder() ? work(unansweredOrder()) : lastSend));

export const resendOrder = () => settling(({ body }) => send(body));

/** Gives up the unanswered order. Resolves with null, or with the order if it had been made after all. */
export const withdrawOrder = () =>
  settling(async ({ key }) => {
    const { order } = await server.withdrawOrder(key);
    if (order) await takeIn({ order });
    else noteOnCart('The order was withdrawn. Nothing was ordered or charged.');
    forgetAttempt(ORDER_ATTEMPT);
    return order;
  });

/** A refusal means that the order has moved on, so it is read again. */
const actOn = (order, request) =>
  request.catch((error) => {
    if (error.refused) rereadOrder(order.id);
    throw error;
  });

/** Cancelling is safe to repeat, so asking again is how we learn what became of a try with no reply. */
async function cancelBy(request, order, triesLeft = 1) {
  try {
    return await actOn(order, request(order.id));
  } catch (error) {
    if (error.refused) throw error;
    if (triesLeft === 0) throw new Unconfirmed(error);
    return cancelBy(request, order, triesLeft - 1);
  }
}

export async function retryPayment(order) {
  openCardSheet(order, await actOn(order, server.openPaymentSession(order.id)));
  cartStore.setState({ returning: null });
}

export const requestCancellation = async (order) =>
  afterOwnChange(await cancelBy(server.requestCancellation, order));

/** Cancels an unpaid order and puts its lines back whole; the cart flags any that have since run short. */
export async function cancelIntoCart(order) {
  // Reached through My Orders, it may be the very order that this phone never heard back about.
  const waiting = unansweredOrder();
  const made = waiting && sameGoods(waiting.body, order) && (await withdrawOrder());
  if (made?.id === order.id && made.status === 'cancelled') return;
  // First, so that the details are there even if the reply is lost.
  draftCheckoutFrom(order);
  await withCartSent(async () => {
    cartStore.setState({ returning: order.id });
    const returned = await cancelBy(server.returnToCart, order);
    if (!unansweredOrder()) takeBack(returned);
    afterOwnChange(returned.order);
  });
}
