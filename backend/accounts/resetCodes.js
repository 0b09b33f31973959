import { randomInt } from 'node:crypto';
import { invalid, notFound } from '../core/errors.js';
import { HOUR } from '../core/time.js';
import { endLockoutsOf } from './lockouts.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { endSessionsOf } from './sessions.js';
import { admit } from './signIn.js';
import { emailKey, lockUser, updateUser } from './users.js';

const DIGITS = 8;
const MOST_TRIES = 5;

// Unknown email, no code, wrong, expired or used up: a caller must not be able to tell which.
const badCode = () => invalid({ code: 'That code did not work. Check it, or phone us for a new one' });

export const dropResetCode = (store, userId) =>
  store.db.deleteFrom('resetCodes').where('userId', '=', userId).returning('codeHash').executeTakeFirst();

/** Gives a new code for staff to read out. It replaces any earlier one, and ends a lockout. */
export async function issueResetCode(store, userId) {
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  const codeHash = await hashPassword(code);
  await store.transact(async (tx) => {
    await endLockoutsOf(tx, await lockUser(tx, userId, () => notFound('customer')));
    await dropResetCode(tx, userId);
    await tx.db
      .insertInto('resetCodes')
      .values({ userId, codeHash, expiresAt: tx.clock.now() + HOUR })
      .execute();
  });
  return code;
}

export async function resetPassword(store, { email, code, newPassword }) {
  // The try is counted before the code is checked, so guesses sent at once cannot exceed the limit.
  const issued = await store.db
    .updateTable('resetCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('userId', '=', (eb) => eb.selectFrom('users').select('id').where('emailKey', '=', emailKey(email)))
    .where('tries', '<', MOST_TRIES)
    .where('expiresAt', '>', store.clock.now())
    .returning(['userId', 'codeHash'])
    .executeTakeFirst();
  if (!(await passwordMatches(issued?.codeHash, code))) throw badCode();

  const { userId } = issued;
  const passwordHash = await hashPassword(newPassword);
  return store.transact(async (tx) => {
    const user = await lockUser(tx, userId, badCode);
    if ((await dropResetCode(tx, userId))?.codeHash !== issued.codeHash) throw badCode();
    await updateUser(tx, userId, { passwordHash });
    await endSessionsOf(tx, userId);
    await endLockoutsOf(tx, user);
    return admit(tx, userId);
  });
}
