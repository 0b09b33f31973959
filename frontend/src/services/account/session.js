// Who is signed in. `ownerId` outlives a 401: it says whose cart and drafts are on this phone.
import { createStore } from 'zustand';
import { lineChanges } from '#rules/cart';
import { forgetPersonalCache } from '../cache/offlineCache';
import { showMe } from '../cache/queries';
import { cartStore, currentCart, guestsOwnCart } from '../cart/cart';
import { noteOnCart } from '../cart/cartNews';
import { searches } from '../catalogue/recentSearches';
import { attempts } from '../device/attempts';
import { deviceStore } from '../device/deviceStorage';
import { drafts } from '../device/drafts';
import { eraseToken, readToken, writeToken } from '../device/tokenVault';
import { authorise, server } from '../network/server';
import { farewell } from './farewell';

export const session = deviceStore('session');

/** True from a 401 until the next sign-in. */
export const lapse = createStore(() => ({ lapsed: false }));

export const OWNED_STORES = [cartStore, drafts, attempts, searches];

function becomeGuest() {
  authorise(null);
  session.setState({ signedIn: false });
  cartStore.setState(({ guestQty }) => ({ guestQty: guestQty ?? {} }));
  forgetPersonalCache();
  // A token that cannot be erased is never used again, because `signedIn` is false.
  eraseToken().catch(() => {});
}

function onUnauthorised(error) {
  if (error.body.accountDeleted) return forgetDeletedAccount();
  becomeGuest();
  lapse.setState({ lapsed: true });
}

/** The keychain can outlive an iOS uninstall and can throw after an Android restore. Both start as a guest. */
export async function restoreSession() {
  lapse.setState({ lapsed: false });
  const token = await readToken().catch(() => null);
  if (token && session.getState().signedIn) authorise(token, onUnauthorised);
  else becomeGuest();
}

/** Drops all that the last buyer left, but not what the next has put in the cart. Tells whether there was any. */
function changeOwner() {
  const own = guestsOwnCart();
  const mixed = own.cart.lines.length > 0 && lineChanges(currentCart(), own.cart).length > 0;
  OWNED_STORES.forEach((store) => store.reset());
  cartStore.setState(own);
  if (mixed) noteOnCart('Items left by the last person to sign in here were taken out. Yours are kept.');
  return own.cart.lines.length > 0;
}

/** Takes a `{ token, user }` reply. The cart and drafts are kept unless they were somebody else's. */
export async function startSession({ token, user }) {
  const { ownerId } = session.getState();
  const cartKept = !ownerId || ownerId === user.id || changeOwner();
  // Without the keychain the session still works, until the app closes.
  await writeToken(token).catch(() => {});
  authorise(token, onUnauthorised);
  showMe(user);
  lapse.setState({ lapsed: false });
  cartStore.setState({ guestQty: null });
  session.setState({ ownerId: user.id, signedIn: true });
  return { cartKept };
}

/** Leaves nothing of the account on the phone. */
export function clearPhone() {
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
