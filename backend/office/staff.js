// Staff sign-ins, which have nothing in common with buyers' accounts.
import { randomBytes } from 'node:crypto';
import { email as emailField } from '#rules/schemas/fields';
import { hashPassword, passwordMatches } from '../accounts/passwords.js';
import { endLockout } from '../core/attempts.js';
import { COMMAND_LINE, recordChange } from '../core/changeLog.js';
import { isDuplicate } from '../core/database/failures.js';
import { prepared } from '../core/database/prepared.js';
import { conflict, invalid, refused } from '../core/errors.js';
import { digest, newToken } from '../core/secrets.js';
import { HOUR } from '../core/time.js';
import { quoted } from '../values/index.js';

export const SESSION_MS = 12 * HOUR;

/** An email as staff records hold it, or null if it is not one. */
const staffEmail = (typed) => emailField.safeParse(typed).data?.toLowerCase() ?? null;

/** Whose password an attempt was made on, for the rate limits. */
export const staffWithEmail = (typed) => `staff ${staffEmail(typed)}`;

async function newPassword() {
  const password = randomBytes(10).toString('hex').match(/.{5}/g).join('-');
  return { password, passwordHash: await hashPassword(password) };
}

export const findStaff = (store, email) =>
  store.db
    .selectFrom('staff')
    .selectAll()
    .where('email', '=', staffEmail(email))
    .forUpdate()
    .executeTakeFirst();

/** What somebody is who works at `location`, or with none, everywhere. */
export const roleName = (location) => (location ? `Branch: ${location.name}` : 'Administrator');

const administrators = (tx) => tx.db.selectFrom('staff').select('id').where('locationId', 'is', null);

/**
 * `change(tx, member)` makes the change and says what it did. `check(tx)` may refuse it first. The command line
 * leaves `keepAdministrator` off, since it can always add another.
 */
function changeStaff(store, email, { by = COMMAND_LINE, check, keepAdministrator } = {}, change) {
  return store.transact(async (tx) => {
    // Two administrators who remove each other must take turns.
    await administrators(tx).orderBy('id').forUpdate().execute();
    const member = await findStaff(tx, email);
    if (!member) throw refused('no_such_staff', `${email} has no back-office sign-in.`);
    await check?.(tx);
    const { subject = `staff:${member.id}`, summary } = await change(tx, member);
    if (keepAdministrator && !(await administrators(tx).executeTakeFirst()))
      throw conflict('last_administrator', 'This is the last administrator. Add another first.');
    await recordChange(tx, by, subject, summary);
  });
}

async function signOutEverywhere(tx, { id, email }, keepSession = '') {
  await tx.db
    .deleteFrom('staffSessions')
    .where('staffId', '=', id)
    .where('tokenHash', '!=', digest(keepSession))
    .execute();
  await endLockout(tx, staffWithEmail(email));
}

const updateStaff = (store, id, changes) =>
  store.db.updateTable('staff').set(changes).where('id', '=', id).execute();

/** Adds a branch sign-in at `location`, or with none, an administrator. Returns the new, random password. */
export async function addStaff(store, typed, { location, by = COMMAND_LINE } = {}) {
  const email = staffEmail(typed);
  if (!email) throw invalid({ email: `${quoted(typed)} is not an email address.` });
  const { password, passwordHash } = await newPassword();
  await store
    .transact(async (tx) => {
      const { id } = await tx.db
        .insertInto('staff')
        .values({ email, passwordHash, locationId: location?.id })
        .returning('id')
        .executeTakeFirstOrThrow();
      await endLockout(tx, staffWithEmail(email));
      await recordChange(tx, by, `staff:${id}`, `Added the sign-in ${email} (${roleName(location)})`);
    })
    .catch((error) => {
      if (!isDuplicate(error)) throw error;
      throw invalid({ email: `${email} already has a sign-in. Reset it for a new password.` });
    });
  return password;
}

/** Ends that person's sessions, but for the token `keepSession`, and returns the new, random password. */
export async function resetStaff(store, email, options) {
  const { password, passwordHash } = await newPassword();
  await changeStaff(store, email, options, async (tx, member) => {
    await signOutEverywhere(tx, member, options?.keepSession);
    await updateStaff(tx, member.id, { passwordHash });
    return { summary: `Reset the password of ${member.email}` };
  });
  return password;
}

/** Takes effect on their next click, since a session holds no role of its own. */
export const moveStaff = (store, email, location, options) =>
  changeStaff(store, email, options, async (tx, member) => {
    await updateStaff(tx, member.id, { locationId: location?.id ?? null });
    return { summary: `Changed the role of ${member.email} (${roleName(location)})` };
  });

export const removeStaff = (store, email, options) =>
  changeStaff(store, email, options, async (tx, member) => {
    await signOutEverywhere(tx, member);
    await tx.db.deleteFrom('staff').where('id', '=', member.id).execute();
    return { subject: 'staff', summary: `Removed the sign-in ${member.email}` };
  });

/** Where this person's order queue opens from now on. With no location, everywhere. */
export const rememberQueue = (store, { id }, queueLocationId) => updateStaff(store, id, { queueLocationId });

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

const selectSignedIn = prepared((db, slot) =>
  db
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffId')
    .leftJoin('centres', 'centres.id', 'locationId')
    .select(['staff.id', 'email', 'locationId', 'queueLocationId', 'centres.name as centreName'])
    .where('tokenHash', '=', slot('tokenHash'))
    .where('expiresAt', '>', slot('now')),
);

/** Using a session never lengthens it, so a page that refreshes itself cannot keep one alive. */
export const staffOfSession = async (store, token) =>
  (await selectSignedIn(store, { tokenHash: digest(token), now: store.clock.now() }))[0];

export const endSession = (store, token) =>
  store.db.deleteFrom('staffSessions').where('tokenHash', '=', digest(token)).execute();
