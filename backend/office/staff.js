// Staff sign-ins, which have nothing in common with buyers' accounts.
import { randomBytes } from 'node:crypto';
import { email as emailField } from '#rules/schemas/fields';
import { hashPassword, passwordMatches } from '../accounts/passwords.js';
import { endLockout } from '../core/attempts.js';
import { recordChange } from '../core/changeLog.js';
import { isDuplicate } from '../core/database/failures.js';
import { refused } from '../core/errors.js';
import { digest, newToken } from '../core/secrets.js';
import { HOUR } from '../core/time.js';

export const SESSION_MS = 12 * HOUR;

/** An email as staff records hold it, or null if it is not one. */
export const staffEmail = (typed) => emailField.safeParse(typed).data?.toLowerCase() ?? null;

/** Whose password an attempt was made on, for the rate limits. */
export const staffWithEmail = (typed) => `staff ${staffEmail(typed)}`;

async function newPassword() {
  const password = randomBytes(10).toString('hex').match(/.{5}/g).join('-');
  return { password, passwordHash: await hashPassword(password) };
}

const findStaff = (store, email) =>
  store.db
    .selectFrom('staff')
    .selectAll()
    .where('email', '=', staffEmail(email))
    .forUpdate()
    .executeTakeFirst();

function changeStaff(store, email, summary, change) {
  return store.transact(async (tx) => {
    const member = await findStaff(tx, email);
    if (!member) throw refused('no_such_staff', `${email} has no back-office sign-in.`);
    await tx.db.deleteFrom('staffSessions').where('staffId', '=', member.id).execute();
    await endLockout(tx, staffWithEmail(email));
    await change(tx.db).where('id', '=', member.id).execute();
    await recordChange(tx, 'command line', 'staff', `${summary} ${member.email}`);
  });
}

/** Returns the new, random password. */
export async function addStaff(store, typed) {
  const email = staffEmail(typed);
  if (!email) throw refused('invalid', `"${typed}" is not an email address.`);
  const { password, passwordHash } = await newPassword();
  await store
    .transact(async (tx) => {
      await tx.db.insertInto('staff').values({ email, passwordHash }).execute();
      await endLockout(tx, staffWithEmail(email));
      await recordChange(tx, 'command line', 'staff', `Added the sign-in ${email}`);
    })
    .catch((error) => {
      if (!isDuplicate(error)) throw error;
      throw refused('staff_exists', `${email} already has a sign-in. "staff reset" gives it a new password.`);
    });
  return password;
}

/** Ends that person's sessions and returns the new, random password. */
export async function resetStaff(store, email) {
  const { password, passwordHash } = await newPassword();
  await changeStaff(store, email, 'Reset the password of', (db) =>
    db.updateTable('staff').set({ passwordHash }),
  );
  return password;
}

export const removeStaff = (store, email) =>
  changeStaff(store, email, 'Removed the sign-in', (db) => db.deleteFrom('staff'));

/** A new session's token, or null if the email or password is wrong. */
export async function startSession(store, email, password) {
  const member = await findStaff(store, email);
  if (!(await passwordMatches(member?.passwordHash, password))) return null;
  return store.transact(async (tx) => {
    // A reset that came while the password was being checked must still shut this person out.
    if ((await findStaff(tx, email))?.passwordHash !== member.passwordHash) return null;
    const [token, now] = [newToken(), tx.clock.now()];
    await tx.db.deleteFrom('staffSessions').where('expiresAt', '<=', now).execute();
    await tx.db
      .insertInto('staffSessions')
      .values({ tokenHash: digest(token), staffId: member.id, expiresAt: now + SESSION_MS })
      .execute();
    return token;
  });
}

export const staffOfSession = (store, token) =>
  store.db
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['staff.id', 'email'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', store.clock.now())
    .executeTakeFirst();

export const endSession = (store, token) =>
  store.db.deleteFrom('staffSessions').where('tokenHash', '=', digest(token)).execute();
