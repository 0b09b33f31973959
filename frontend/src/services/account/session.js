// Who is signed in. `ownerId` outlives a 401: it says whose cart and drafts are on this phone.
import { createStore } from 'zustand';
import { lineChanges } from '#rules/cart';
import { forgetPersonalCache } from '../cache/offlineCache';
import { showMe } from '../cache/queries';
import { cartStore, currentCart, guestsOwnCart } from '../cart/cart';
import { noteOnCart } from '../cart/cartNews';
import { searches } from '../catalogue/recentSearches';
import { viewed } from '../catalogue/viewed';
import { attempts } from '../device/attempts';
import { deviceStore } from '../device/deviceStorage';
import { drafts } from '../device/drafts';
import { eraseToken, readToken, writeToken } from '../device/tokenVault';
import { authorise, server } from '../network/server';
import { followed } from '../orders/followedOrders';
import { farewell } from './farewell';

/**
 * On disk, `signedIn` says that the keychain's token is the owner's. `tokenKept` holds that in memory, where it
 * differs from `signedIn` only while the keychain is failing.
 */
export const session = deviceStore('session', ({ tokenKept, ...state }) => ({
  ...state,
  signedIn: tokenKept ?? state.signedIn,
}));

/** True from a 401 until the next sign-in. */
export const lapse = createStore(() => ({ lapsed: false }));

export const OWNED_STORES = [cartStore, drafts, attempts, searches, viewed, followed];

function becomeGuest({ tokenKept = false } = {}) {
  authorise(null);
  session.setState({ signedIn: false, tokenKept });
  cartStore.setState(({ guestQty }) => ({ guestQty: guestQty ?? {} }));
  forgetPersonalCache();
  // A token that cannot be erased is never used again, because `signedIn` is false.
  if (!tokenKept) eraseToken().catch(() => {});
}

function onUnauthorised(error) {
  if (error.body.accountDeleted) return forgetDeletedAccount();
  becomeGuest();
  lapse.setState({ lapsed: true });
}

function becomeMember(token, state) {
  authorise(token, onUnauthorised);
  cartStore.setState({ guestQty: null });
  session.setState({ ...state, signedIn: true });
}

/**
 * A token that outlived an iOS uninstall is erased. One that cannot be read just now, as on a locked phone,
 * is left for `resumeSession`.
 */
export async function restoreSession() {
  lapse.setState({ lapsed: false });
  if (!session.getState().signedIn) return becomeGuest();
  await readToken()
    .catch(readToken)
    .then(
      (token) => (token ? authorise(token, onUnauthorised) : becomeGuest()),
      () => becomeGuest({ tokenKept: true }),
    );
}

const awaitsKeychain = ({ tokenKept, signedIn } = session.getState()) => tokenKept && !signedIn;

/** Signs the buyer back in, if only an unreadable keychain made them a guest. */
export async function resumeSession() {
  const token = awaitsKeychain() && (await readToken().catch(() => null));
  if (token && awaitsKeychain()) becomeMember(token);
}

/** Drops all that the last buyer left, but not what the next has put in the cart. Tells whether there was any. */
function changeOwner() {
  const own = guestsOwnCart();
  const mixed = own.cart.lines.length > 0 && lineChanges(currentCart(), own.cart).length > 0;
  OWNED_STORES.forEach((store) => store.reset());
  forgetPersonalCache();
  cartStore.setState(own);
  if (mixed) noteOnCart('Items left by the last person to sign in here were taken out. Yours are kept.');
  return own.cart.lines.length > 0;
}

/** Takes a `{ token, user }` reply. The cart and drafts are kept unless they were somebody else's. */
export async function startSession({ token, user }) {
  const { ownerId } = session.getState();
  const cartKept = !ownerId || ownerId === user.id || changeOwner();
  // Without the keychain the session still works, until the app closes.
  const tokenKept = await writeToken(token).then(
    () => true,
    () => false,
  );
  showMe(user);
  lapse.setState({ lapsed: false });
  becomeMember(token, { ownerId: user.id, tokenKept });
  return { cartKept };
}

/** Leaves nothing of the account on the phone. */
function clearPhone() {
  [...OWNED_STORES, session].forEach((store) => store.reset());
  becomeGuest();
}

export function forgetDeletedAccount() {
  clearPhone();
  farewell.setState({ due: true });
}

export function signOut() {
  // The phone is cleared at once, with or without signal; a token that the server never hears about expires.
  server.logout().catch(() => {});
  clearPhone();
}
