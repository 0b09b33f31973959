import { refused } from '../core/errors.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { readProfile } from './profile.js';
import { startSession } from './sessions.js';
import { tradingChanges } from './trading.js';
import { emailKey, findUserByEmail, lockUser, refuseTakenEmail } from './users.js';

const badCredentials = () =>
  refused('bad_credentials', 'That email and password do not match. Check them and try again.');

export const admit = async (tx, userId) => ({
  token: await startSession(tx, userId),
  user: await readProfile(tx, userId),
});

export async function register(store, { name, email, phone, company = null, password, tradingAccountNo }) {
  const passwordHash = await hashPassword(password);
  return store.transact(async (tx) => {
    const { id } = await tx.db
      .insertInto('users')
      .values({
        name,
        email,
        emailKey: emailKey(email),
        phone,
        company,
        passwordHash,
        createdAt: tx.clock.now(),
        ...tradingChanges({ tradingStatus: 'none' }, tradingAccountNo),
      })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(refuseTakenEmail);
    return admit(tx, id);
  });
}

export async function userWithCredentials(store, { email, password }) {
  const user = await findUserByEmail(store, email);
  if (!(await passwordMatches(user?.passwordHash, password))) throw badCredentials();
  return user;
}

export async function logIn(store, credentials) {
  const user = await userWithCredentials(store, credentials);
  return store.transact(async (tx) => {
    // A password changed while this one was being checked must not leave a session behind.
    const { passwordHash } = await lockUser(tx, user.id, badCredentials);
    if (passwordHash !== user.passwordHash) throw badCredentials();
    return admit(tx, user.id);
  });
}
