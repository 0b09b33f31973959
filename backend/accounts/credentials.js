import { invalid } from '../core/errors.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { readProfile } from './profile.js';
import { logProfileChanges } from './profileChanges.js';
import { dropResetCode } from './resetCodes.js';
import { endSessionsOf } from './sessions.js';
import { emailKey, lockUser, readUser, refuseTakenEmail, updateUser } from './users.js';

/**
 * Checks a password, which is slow, outside any transaction. The function it gives runs work in one,
 * provided that the password is still the user's.
 */
export async function confirmPassword(store, userId, password, field) {
  const wrong = () => invalid({ [field]: 'That is not your current password' });
  const { passwordHash } = await readUser(store, userId);
  if (!(await passwordMatches(passwordHash, password))) throw wrong();
  return (work) =>
    store.transact(async (tx) => {
      const user = await lockUser(tx, userId);
      if (user.passwordHash !== passwordHash) throw wrong();
      return work(tx, user);
    });
}

export async function changePassword(store, session, { currentPassword, newPassword }) {
  const { userId } = session;
  const asOwner = await confirmPassword(store, userId, currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(newPassword);
  await asOwner(async (tx) => {
    await updateUser(tx, userId, { passwordHash });
    await endSessionsOf(tx, userId, session);
    await dropResetCode(tx, userId);
  });
}

export async function changeEmail(store, userId, { email, password }) {
  const asOwner = await confirmPassword(store, userId, password, 'password');
  return asOwner(async (tx, user) => {
    await updateUser(tx, userId, { email, emailKey: emailKey(email) }).catch(refuseTakenEmail);
    await logProfileChanges(tx, user, { email });
    return readProfile(tx, userId);
  });
}
