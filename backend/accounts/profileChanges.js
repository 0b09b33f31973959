// What a buyer has changed about themselves. Password codes go to their phone, so staff need to see it.
import { DAY } from '../core/time.js';

const FIELDS = ['name', 'phone', 'company', 'email'];
const SHOWN_OF_EACH = 5;
const NEW_PHONE_DAYS = 30;

/** Call with the locked user as they were before `changes`. */
export async function logProfileChanges(tx, user, changes) {
  const rows = FIELDS.filter((field) => changes[field] !== undefined && changes[field] !== user[field]).map(
    (field) => ({ userId: user.id, at: tx.clock.now(), field, was: user[field], became: changes[field] }),
  );
  if (rows.length > 0) await tx.db.insertInto('profileChanges').values(rows).execute();
}

/** The last few changes of each field, newest first, so that many changes of name cannot bury one of phone. */
export async function recentProfileChanges(store, userId) {
  const lastOf = (field) =>
    store.db
      .selectFrom('profileChanges')
      .selectAll()
      .where('userId', '=', userId)
      .where('field', '=', field)
      .orderBy('id', 'desc')
      .limit(SHOWN_OF_EACH)
      .execute();
  const items = (await Promise.all(FIELDS.map(lastOf))).flat().sort((a, b) => b.id - a.id);
  const since = store.clock.now() - NEW_PHONE_DAYS * DAY;
  return { items, phoneIsNew: items.some(({ field, at }) => field === 'phone' && at > since) };
}
