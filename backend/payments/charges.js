// A charge is written down as `started` before the processor hears of it, so that a crash loses nothing.
// It then becomes `paid`, `declined` or `abandoned`; money to give back is `refund_due`, then `refunded`.
import { randomUUID } from 'node:crypto';

export const chargesIn = (store, state, orderId) =>
  store.db
    .selectFrom('charges')
    .selectAll()
    .where('state', '=', state)
    .$if(orderId !== undefined, (query) => query.where('orderId', '=', orderId))
    .execute();

export const startCharge = (tx, order) =>
  tx.db
    .insertInto('charges')
    .values({
      reference: randomUUID(),
      orderId: order.id,
      processor: tx.processor.name,
      amountCents: order.totalCents,
      state: 'started',
      startedAt: tx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();

/** Tells whether this call was the one that moved it. */
export async function moveCharge(store, { reference }, fromStates, state) {
  const { numUpdatedRows } = await store.db
    .updateTable('charges')
    .set({ state })
    .where('reference', '=', reference)
    .where('state', 'in', fromStates)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export const markRefundDue = (tx, orderId) =>
  tx.db
    .updateTable('charges')
    .set({ state: 'refund_due' })
    .where('orderId', '=', orderId)
    .where('state', '=', 'paid')
    .execute();
