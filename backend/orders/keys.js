// What has become of an idempotency key: it made an order, it was withdrawn, or neither yet.
import { lockUser } from '../accounts/users.js';
import { prepared } from '../core/database/prepared.js';
import { findOrder } from './rows.js';
import { showOrders } from './views.js';

const selectFate = prepared((db, slot) => {
  const withKey = (table) =>
    db
      .selectFrom(table)
      .where('userId', '=', slot('userId'))
      .where('idempotencyKey', '=', slot('idempotencyKey'));
  return db.selectNoFrom([
    withKey('orders').select('id').as('orderId'),
    withKey('withdrawnKeys').select('userId').as('withdrawnBy'),
  ]);
});

export async function fateOfKey(tx, userId, idempotencyKey) {
  const [{ orderId, withdrawnBy }] = await selectFate(tx, { userId, idempotencyKey });
  return { order: orderId && (await findOrder(tx, orderId)), isWithdrawn: withdrawnBy !== null };
}

/** Gives the order that a key made. If it made none it never will, even if its request is still on the way. */
export const withdrawKey = (store, userId, idempotencyKey) =>
  store.transact(async (tx) => {
    await lockUser(tx, userId);
    const { order: made } = await fateOfKey(tx, userId, idempotencyKey);
    if (made) return { order: (await showOrders(tx, [made]))[0] };
    await tx.db
      .insertInto('withdrawnKeys')
      .values({ userId, idempotencyKey })
      .onConflict((clash) => clash.doNothing())
      .execute();
    return { order: null };
  });
