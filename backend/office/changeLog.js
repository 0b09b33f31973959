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

/** Runs `work` and records it in one transaction. `work` returns the change as `{ subject, summary }`. */
export const logged = (store, request, work) =>
  store.transact(async (tx) => {
    const change = await work(tx);
    await recordChange(tx, request.staff.email, change.subject, change.summary);
    return change;
  });
