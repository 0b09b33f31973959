// Whose password an attempt was made on: known by email before signing in, and by id after.
import { endLockout } from '../core/attempts.js';
import { emailKey } from './users.js';

export const buyerWithEmail = (email) => `buyer ${emailKey(email)}`;

export const buyerWithId = (id) => `user ${id}`;

export async function endLockoutsOf(store, user) {
  await endLockout(store, buyerWithEmail(user.email));
  await endLockout(store, buyerWithId(user.id));
}
