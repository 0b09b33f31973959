// What has become of an idempotency key: it made an order, it was withdrawn, or neither yet.
import { lockUser } from '../accounts/users.js';
import { prepared } from '../core/database/prepared.js';
import { showOrders } from './views.js';

const selectByKey = (table) =>
  prepared((db, slot) =>
    db
      .selectFrom(table)
      .selectAll()
      .where('userId', '=', slot('userId'))
      .where('idempotencyKey', '=', slot('idempotencyKey')),
  );
const selectOrder = selectByKey('orders');
const selectWithdrawn = selectByKey('withdrawnKeys');

export const orderMadeBy = async (tx, userId, idempotencyKey) =>
  (await selectOrder(tx, { userId, idempotencyKey }))[0];

export const isWithdrawn = async (tx, userId, idempotencyKey) =>
  (await selectWithdrawn(tx, { userId, idempotencyKey })).length > 0;

/** Gives the order that a key made. If it made none it never will, even if its request is still on the way. */
export const withdrawKey = (store, userId, idempotencyKey) =>
  store.transact(async (tx) => {
    await lockUser(tx, userId);
    const made = await orderMadeBy(tx, userId, idempotencyKey);
    if (made) return { order: (await showOrders(tx, [made]))[0] };
    await tx.db
      .insertInto('withdrawnKeys')
      .values({ userId, idempotencyKey })
      .onConflict((clash) => clash.doNothing())
      .execute();
    return { order: null };
  });
