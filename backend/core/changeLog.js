/** Who a command's changes are put down to. */
export const COMMAND_LINE = 'command line';

/**
 * Records who changed what. `subject` is like "product:12". The log outlives a deleted account, so a
 * summary never holds a buyer's personal details.
 */
export async function recordChange(store, by, subject, summary) {
  await store.db.insertInto('changes').values({ at: store.clock.now(), by, subject, summary }).execute();
}

export const recentChanges = (store, subject) =>
  store.db
    .selectFrom('changes')
    .selectAll()
    .where('subject', '=', subject)
    .orderBy('id', 'desc')
    .limit(10)
    .execute();
