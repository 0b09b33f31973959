// The counts behind the rate limits. They are in the database so that every process shares them and a
// command can end a lockout. Emails and addresses are stored only as hashes, and only while they count.
import { hash } from 'node:crypto';
import { rateLimited } from './errors.js';
import { remembered } from './store.js';
import { MINUTE } from './time.js';

// Rows are always locked in the order of their keys, and hex sorts alike here and in PostgreSQL.
const hidden = (text) => hash('sha256', text, 'hex');
const byKey = (one, other) => (one.key < other.key ? -1 : 1);

const owedBack = (store) => remembered(store, 'attempts to take back', () => []);

const addOne = (tx, row, now) =>
  tx.db
    .insertInto('attempts')
    .values({ ...row, count: 1 })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet((eb) => {
        const unlessEnded = (running, fresh) =>
          eb.case().when('attempts.endsAt', '>', now).then(running).else(eb.ref(fresh)).end();
        return {
          count: unlessEnded(eb('attempts.count', '+', 1), 'excluded.count'),
          endsAt: unlessEnded(eb.ref('attempts.endsAt'), 'excluded.endsAt'),
        };
      }),
    )
    .returning(['key', 'count', 'endsAt'])
    .executeTakeFirstOrThrow();

async function removeOne(tx, { key, endsAt }) {
  const left = await tx.db
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', '=', key)
    .where('endsAt', '=', endsAt)
    .returning('count')
    .executeTakeFirst();
  if (left?.count === 0) await tx.db.deleteFrom('attempts').where('key', '=', key).execute();
}

/** An outage that spoils an attempt can also stop it being taken back, so that waits for the next one. */
const takeBack = (store, counted) =>
  store
    .transact(async (tx) => {
      for (const row of counted) await removeOne(tx, row);
    })
    .catch(() => owedBack(store).push(counted));

/**
 * Counts an attempt under every `[{ name, max, minutes }, key, person]`, or under none and throws a 429.
 * `person` is optional, and is for `endLockout`. Gives a function that takes the attempt back.
 */
export async function countAttempt(store, limits) {
  await Promise.all(
    owedBack(store)
      .splice(0)
      .map((counted) => takeBack(store, counted)),
  );

  const now = store.clock.now();
  const rows = limits.map(([{ name, max, minutes }, key, person]) => ({
    key: hidden(`${name}:${key}`),
    person: person ? hidden(person) : null,
    endsAt: now + minutes * MINUTE,
    max,
  }));
  const counted = [];
  await store.transact(async (tx) => {
    for (const { max, ...row } of rows.sort(byKey)) {
      const tally = await addOne(tx, row, now);
      if (tally.count > max) throw rateLimited(tally.endsAt - now);
      counted.push(tally);
    }
  });
  return () => takeBack(store, counted);
}

const forget = ({ db }, ...condition) =>
  db
    .deleteFrom('attempts')
    .where(
      'key',
      'in',
      db
        .selectFrom('attempts')
        .select('key')
        .where(...condition)
        .orderBy('key')
        .forUpdate(),
    )
    .execute();

/** Forgets the attempts made on one person's password, from every address. */
export const endLockout = (store, person) => forget(store, 'person', '=', hidden(person));

export const forgetOldAttempts = (store) => forget(store, 'endsAt', '<=', store.clock.now());
