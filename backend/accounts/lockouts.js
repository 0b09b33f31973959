// Whose password an attempt was made on: known by email before signing in, and by id after.
import { endLockout } from '../core/attempts.js';
import { limitFailures } from '../core/http/limits.js';
import { emailKey } from './users.js';

export const buyerWithEmail = (email) => `buyer ${emailKey(email)}`;

const buyerWithId = (id) => `user ${id}`;

/** Somebody who picks up an unlocked phone must not be able to guess its password at leisure. */
export function passwordGuard(app) {
  const wrongPasswords = app.limit('confirm-password', { max: 10, minutes: 15 });
  return ({ userId }, work) => limitFailures([[wrongPasswords, userId, buyerWithId(userId)]], work);
}

export async function endLockoutsOf(store, user) {
  await endLockout(store, buyerWithEmail(user.email));
  await endLockout(store, buyerWithId(user.id));
}
