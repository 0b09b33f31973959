import { lockUser } from '../accounts/users.js';
import { invalid, notFound } from '../core/errors.js';
import { requestDigest } from '../core/secrets.js';
import { showTime } from '../core/time.js';
import { ownsOrderNumber } from '../orders/listing.js';

const showEnquiry = (row) => ({
  id: String(row.id),
  userId: String(row.userId),
  topic: row.topic,
  orderNumber: row.orderNumber,
  message: row.message,
  status: row.status,
  createdAt: showTime(row.createdAt),
});

export function createEnquiry(store, userId, { topic, orderNumber = null, message }, key) {
  // A retry with different words is a new enquiry: nothing that a buyer wrote is dropped.
  const idempotencyKey = key ? requestDigest([key, topic, orderNumber, message]) : null;
  return store.transact(async (tx) => {
    await lockUser(tx, userId);
    if (orderNumber && !(await ownsOrderNumber(tx, userId, orderNumber))) {
      throw invalid({ orderNumber: 'None of your orders has this number. Check it in My Orders' });
    }
    const row = await tx.db
      .insertInto('enquiries')
      .values({ userId, topic, orderNumber, message, idempotencyKey, createdAt: tx.clock.now() })
      .onConflict((clash) => clash.columns(['userId', 'idempotencyKey']).doUpdateSet({ idempotencyKey }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return showEnquiry(row);
  });
}

/** Closing one that is already closed changes nothing. */
export async function closeEnquiry(store, id, by) {
  const row = await store.db
    .updateTable('enquiries')
    .set(({ fn, val }) => ({
      status: 'closed',
      closedAt: fn.coalesce('closedAt', val(store.clock.now())),
      closedBy: fn.coalesce('closedBy', val(by)),
    }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw notFound('enquiry');
  return showEnquiry(row);
}
