// Keeps the server's copy of a signed-in buyer's cart in step with the device's.
// `mirrored` is the server's cart as last seen. `unconfirmed` is a save that we heard nothing about: it is
// sent again unchanged before anything else, because only the server knows whether its additions were made.
// `returning` is an order that was sent back to the cart with no reply.
import { omit } from 'es-toolkit/object/omit';
import { randomUUID } from 'expo-crypto';
import { EMPTY_CART, lineChanges, mergeCarts, qtyInCart, sameCart, withOrderBack } from '#rules/cart';
import { isAwaitingPayment } from '#rules/orderStatus';
import { session } from '../account/session';
import { unansweredOrder } from '../device/attempts';
import { server } from '../network/server';
import { cartStore, currentCart, setCart } from './cart';
import { newsAfter, noteOnCart } from './cartNews';

const PUSH_AFTER_MS = 400;

let queue = Promise.resolve();

// While an order is unanswered the server may have emptied its copy. The buyer's stays until they know why.
const isActive = () => session.getState().signedIn && !unansweredOrder();

export function hasUnsentEdits() {
  const { cart, mirrored, unconfirmed } = cartStore.getState();
  return Boolean(unconfirmed) || !sameCart(cart, mirrored ?? EMPTY_CART);
}

/** Merges in a server's cart that lacks the device's edits. Whatever then differs from `expected` is news. */
export function absorb(theirs, expected = currentCart()) {
  const { cart, mirrored, unconfirmed, edits: later, leftOut } = cartStore.getState();
  const edits = { ...unconfirmed?.edits };
  for (const [variantId, kind] of Object.entries(later))
    if (edits[variantId] !== 'set') edits[variantId] = kind;
  const merged = mergeCarts(mirrored ?? EMPTY_CART, cart, theirs, edits);
  setCart(merged.cart, [], {
    mirrored: theirs,
    unconfirmed: null,
    edits,
    news: newsAfter(expected, merged.cart),
    leftOut: [...new Set([...leftOut, ...merged.leftOut.map((line) => line.variantId)])],
  });
}

/** Takes in the reply to `returnToCart`. The lines go back once, so an earlier read may have brought them already. */
export function takeBack({ order, cart, leftOut }) {
  const before = cartStore.getState().mirrored ?? EMPTY_CART;
  const lines = order.lines.filter(
    ({ variantId }) => qtyInCart(cart, variantId) > qtyInCart(before, variantId),
  );
  absorb(cart, withOrderBack(currentCart(), { ...order, lines }).cart);
  cartStore.setState((state) => ({ leftOut: [...state.leftOut, ...leftOut], returning: null }));
  noteOnCart(`Order ${order.number} was cancelled, and its items were put back in your cart.`);
}

/** Reads the order first, since sending the request again would cancel one that the buyer may now be paying for. */
async function confirmReturn() {
  const { returning } = cartStore.getState();
  if (!isActive() || !returning) return;
  const order = await server.getOrder(returning).catch((error) => {
    if (error.status !== 404) throw error;
    return {};
  });
  if (order.status === 'cancelled') takeBack(await server.returnToCart(returning));
  else if (!isAwaitingPayment(order)) cartStore.setState({ returning: null });
}

async function startSave() {
  const { cart, mirrored, edits, writerId } = cartStore.getState();
  const kinds = lineChanges(mirrored, cart).map(({ variantId }) => [variantId, edits[variantId] ?? 'set']);
  cartStore.setState({
    unconfirmed: { ...cart, edits: Object.fromEntries(kinds) },
    edits: {},
    writerId: writerId ?? randomUUID(),
  });
  // A full device is all the more reason to get the cart to the server.
  await cartStore.save().catch(() => {});
}

async function confirmSave() {
  const { unconfirmed, mirrored, writerId } = cartStore.getState();
  if (!isActive() || !unconfirmed) return;
  const cart = omit(unconfirmed, ['edits']);
  try {
    const { revision } = await server.putCart({ ...cart, revision: mirrored.revision, writerId });
    cartStore.setState({ mirrored: { ...cart, revision }, unconfirmed: null });
  } catch (error) {
    // Sending it again would never help, so it gives way to whatever the buyer changes next.
    if (error.code === 'invalid' && cartStore.getState().unconfirmed === unconfirmed) absorb(mirrored);
    if (error.code !== 'stale') throw error;
    absorb(error.body.current);
  }
}

async function exchange(pull) {
  await confirmSave();
  await confirmReturn();
  if (isActive() && (pull || !cartStore.getState().mirrored)) absorb(await server.getCart());
  while (isActive() && hasUnsentEdits()) {
    await startSave();
    await confirmSave();
  }
}

/** Sends unsent edits, then does `work` with no other cart call under way. Rejects if they cannot be sent. */
export function withCartSent(work, { pull = false } = {}) {
  const turn = queue.then(() => exchange(pull)).then(work);
  queue = turn.catch(() => {});
  return turn;
}

/** Sends unsent edits, after reading the server's cart if `pull`. A failure leaves them for the next try. */
export const mirrorCart = (options) => withCartSent(() => {}, options).catch(() => {});

/** Mirrors after each edit and each sign-in. Returns the function that stops. */
export function keepCartMirrored() {
  let timer;
  const stopEdits = cartStore.subscribe((now, before) => {
    if (now.cart === before.cart) return;
    clearTimeout(timer);
    timer = setTimeout(mirrorCart, PUSH_AFTER_MS);
  });
  const stopSignIns = session.subscribe(({ signedIn }) => signedIn && mirrorCart({ pull: true }));
  return () => {
    clearTimeout(timer);
    stopEdits();
    stopSignIns();
  };
}
