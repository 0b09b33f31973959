// Keeps the server's copy of a signed-in buyer's cart in step with the device's.
// `mirrored` is the server's cart as last seen; `unconfirmed` is one we sent and heard nothing about.
import { EMPTY_CART, mergeCarts, sameCart } from '#rules/cart';
import { unansweredAttempt } from './attempts';
import { cartStore, currentCart, setCart } from './cart';
import { server } from './server';
import { session } from './session';

const PUSH_AFTER_MS = 400;

let queue = Promise.resolve();

// While an order is unanswered the server may have emptied its copy. The buyer's stays until they know why.
const isActive = () => session.getState().signedIn && !unansweredAttempt('order');

function absorb(theirs) {
  const { cart, mirrored, unconfirmed, leftOut } = cartStore.getState();
  const arrived = unconfirmed && sameCart(unconfirmed, theirs);
  const merged = mergeCarts(arrived ? unconfirmed : (mirrored ?? EMPTY_CART), cart, theirs);
  setCart(merged.cart, [], {
    mirrored: theirs,
    unconfirmed: null,
    leftOut: [...new Set([...leftOut, ...merged.leftOut.map((line) => line.variantId)])],
  });
}

async function exchange(pull) {
  const { mirrored, unconfirmed } = cartStore.getState();
  if (isActive() && (pull || !mirrored || unconfirmed)) {
    const theirs = await server.getCart();
    if (isActive()) absorb(theirs);
  }
  while (isActive() && !sameCart(currentCart(), cartStore.getState().mirrored)) {
    const { cart, mirrored: base } = cartStore.getState();
    cartStore.setState({ unconfirmed: cart });
    try {
      const { revision } = await server.putCart({ ...cart, revision: base.revision });
      cartStore.setState({ mirrored: { ...cart, revision }, unconfirmed: null });
    } catch (error) {
      if (error.code !== 'stale') throw error;
      if (isActive()) absorb(error.body.current);
    }
  }
}

/** Sends unsent edits, after reading the server's cart if `pull`. A failure leaves them for the next try. */
export function mirrorCart({ pull = false } = {}) {
  queue = queue.then(() => exchange(pull)).catch(() => {});
  return queue;
}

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
