// Money owed back on an order that its account has already paid. Staff raise it in their own books.
import { conflict } from '../core/errors.js';

export const oweCredit = (tx, orderId, amountCents) =>
  tx.db.insertInto('credits').values({ orderId, amountCents, owedAt: tx.clock.now() }).execute();

/** A query of the credits that nobody has marked done. */
export const creditsToRaise = (store) => store.db.selectFrom('credits').where('raisedAt', 'is', null);

export const creditsOf = (store, orderId) =>
  store.db.selectFrom('credits').selectAll().where('orderId', '=', orderId).orderBy('id').execute();

export async function markCreditRaised(store, { id, number }, by) {
  const { numUpdatedRows } = await store.db
    .updateTable('credits')
    .set({ raisedAt: store.clock.now(), raisedBy: by })
    .where('orderId', '=', id)
    .where('raisedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw conflict('nothing_owing', `Order ${number} has no credit to raise.`);
}
