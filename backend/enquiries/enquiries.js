import { lockUser } from '../accounts/users.js';
import { newestPage } from '../core/database/paging.js';
import { invalid, notFound } from '../core/errors.js';
import { requestDigest } from '../core/secrets.js';
import { showTime } from '../core/time.js';
import { ownsOrderNumber } from '../orders/listing.js';

// The buyer is not told who replied, since that email is also a sign-in.
const showReply = ({ id, message, createdAt }) => ({
  id: String(id),
  message,
  createdAt: showTime(createdAt),
});

/** The replies to some enquiries, oldest first. */
export const repliesTo = (store, enquiryIds) =>
  store.db
    .selectFrom('enquiryReplies')
    .selectAll()
    .where('enquiryId', 'in', enquiryIds)
    .orderBy('id')
    .execute();

async function showEnquiries(store, rows) {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const replies = await repliesTo(store, ids);
  return rows.map((row) => ({
    id: String(row.id),
    userId: String(row.userId),
    topic: row.topic,
    orderNumber: row.orderNumber,
    message: row.message,
    status: row.status,
    createdAt: showTime(row.createdAt),
    replies: replies.filter(({ enquiryId }) => enquiryId === row.id).map(showReply),
  }));
}

export async function listEnquiries(store, userId, { page = 1 }) {
  const own = store.db.selectFrom('enquiries').where('userId', '=', userId);
  const { rows, ...paging } = await newestPage(own, page);
  return { items: await showEnquiries(store, rows), ...paging };
}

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
    return (await showEnquiries(tx, [row]))[0];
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
    .returning('id')
    .executeTakeFirst();
  if (!row) throw notFound('enquiry');
}

/** Writes to the buyer, and closes the enquiry. More can be written to one that is closed. */
export const replyToEnquiry = (store, enquiryId, message, by) =>
  store.transact(async (tx) => {
    await closeEnquiry(tx, enquiryId, by);
    await tx.db
      .insertInto('enquiryReplies')
      .values({ enquiryId, message, by, createdAt: tx.clock.now() })
      .execute();
  });

export const lockEnquiry = (tx, id) =>
  tx.db
    .selectFrom('enquiries')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('enquiry'));
