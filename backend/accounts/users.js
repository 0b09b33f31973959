import { domainToASCII } from 'node:url';
import { isDuplicate } from '../core/database/failures.js';
import { prepared } from '../core/database/prepared.js';
import { invalid, Refusal, signInRequired } from '../core/errors.js';

/** Emails are compared without case, and māori.nz is the same domain as xn--mori-qsa.nz. */
export const emailKey = (email) =>
  email
    .trim()
    .toLowerCase()
    .normalize('NFC')
    .replace(/(?<=@).+/, (domain) => domainToASCII(domain) || domain);

export const findUserByEmail = (store, email) =>
  store.db.selectFrom('users').selectAll().where('emailKey', '=', emailKey(email)).executeTakeFirst();

export async function requireUserByEmail(store, email) {
  const user = await findUserByEmail(store, email);
  if (!user) throw new Refusal(404, 'not_found', `No customer has the email ${email}.`);
  return user;
}

const byId = (db, slot) => db.selectFrom('users').selectAll().where('id', '=', slot('id'));
const selectUser = prepared(byId);
// PostgreSQL checks an order's user again when one transaction updates the order twice. Under `for update`
// that check would wait here while holding the order and its stock, which is a deadlock.
const selectUserLocked = prepared((db, slot) => byId(db, slot).forNoKeyUpdate());

// A user who has gone was deleted from another device a moment ago.
function stillThere([user], missing = signInRequired) {
  if (!user) throw missing();
  return user;
}

export const readUser = async (store, id) => stillThere(await selectUser(store, { id }));

/** Every change to what a user owns starts here, so that their changes happen one at a time. */
export const lockUser = async (tx, id, missing) => stillThere(await selectUserLocked(tx, { id }), missing);

export const updateUser = (tx, id, changes) =>
  tx.db.updateTable('users').set(changes).where('id', '=', id).execute();

/** For the `catch` of a write that sets an email. */
export function refuseTakenEmail(error) {
  if (!isDuplicate(error)) throw error;
  throw invalid({ email: 'An account already uses this email. Sign in with it, or use another' });
}
