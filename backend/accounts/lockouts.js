// Whose password an attempt was made on: known by email before signing in, and by id after.
import { endLockout } from '../core/attempts.js';
import { addressOf, limitFailures } from '../core/http/limits.js';
import { emailKey } from './users.js';

const buyerWithEmail = (email) => `buyer ${emailKey(email)}`;

const buyerWithId = (id) => `user ${id}`;

/** For every route that takes an email and its password. They all add to the same counts. */
export function signInGuard(app) {
  // A crew shares one address, so the tight limit is on one email from one address. A stranger
  // elsewhere has to work ten times as hard to lock somebody out.
  const wrongHere = app.limit('sign-in', { max: 10, minutes: 15 });
  const wrongFromAddress = app.limit('sign-in-address', { max: 100, minutes: 15 });
  const wrongForEmail = app.limit('sign-in-email', { max: 100, minutes: 15 });
  return (request, typedEmail, work) => {
    const [address, email] = [addressOf(request), emailKey(typedEmail)];
    const buyer = buyerWithEmail(email);
    const limits = [
      [wrongHere, `${address} ${email}`, buyer],
      [wrongFromAddress, address],
      [wrongForEmail, email, buyer],
    ];
    return limitFailures(limits, work);
  };
}

/** Somebody who picks up an unlocked phone must not be able to guess its password at leisure. */
export function passwordGuard(app) {
  const wrongPasswords = app.limit('confirm-password', { max: 10, minutes: 15 });
  return ({ userId }, work) => limitFailures([[wrongPasswords, userId, buyerWithId(userId)]], work);
}

export async function endLockoutsOf(store, user) {
  await endLockout(store, buyerWithEmail(user.email));
  await endLockout(store, buyerWithId(user.id));
}
