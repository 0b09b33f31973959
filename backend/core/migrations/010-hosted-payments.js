import { sql } from 'kysely';
import { defaulting, index, partOf, primary, required } from '../database/columns.js';

export async function up(db) {
  for (const statement of [...tables(db), ...testProcessor(db), ...earlierCharges(db)]) {
    await statement.execute();
  }
  await separateRefunds(db);
}

const tables = (db) => [
  db.schema.alterTable('orders').addColumn('refundedCents', 'bigint', defaulting(0)),
  db.schema.alterTable('paymentSessions').addColumn('chargeReference', 'text'),
  db.schema.alterTable('paymentSessions').addColumn('pageUrl', 'text'),
  index(db, 'paymentSessions', 'orderId'),

  db.schema.alterTable('charges').addColumn('providerRef', 'text'),
  db.schema.alterTable('charges').addColumn('paidCents', 'bigint'),
  db.schema.alterTable('charges').addColumn('askAt', 'bigint', defaulting(0)),
  // The last question about it went unanswered.
  db.schema.alterTable('charges').addColumn('inDoubt', 'integer', defaulting(0)),
  // When it was first asked about with its order no longer waiting for payment.
  db.schema.alterTable('charges').addColumn('unwantedAt', 'bigint'),
  db.schema.alterTable('charges').addColumn('closedAt', 'bigint'),
  db.schema.alterTable('charges').addColumn('checkedAt', 'bigint'),
  db.schema.alterTable('charges').addColumn('byHand', 'integer', defaulting(0)),

  db.schema
    .createTable('refunds')
    .addColumn('reference', 'text', primary)
    .addColumn('chargeReference', 'text', partOf('charges.reference'))
    .addColumn('orderId', 'integer', partOf('orders.id'))
    .addColumn('amountCents', 'bigint', required)
    .addColumn('owedAt', 'bigint', required)
    .addColumn('tryAt', 'bigint', defaulting(0))
    .addColumn('failures', 'integer', defaulting(0))
    .addColumn('byHand', 'integer', defaulting(0))
    .addColumn('sentAt', 'bigint'),
  index(db, 'refunds', 'chargeReference'),
  index(db, 'refunds', 'sentAt', 'orderId'),
];

const testProcessor = (db) => [
  db.schema
    .createTable('testProcessorPages')
    .addColumn('reference', 'text', primary)
    .addColumn('amountCents', 'bigint', required),
  db.schema.createTable('testProcessorRefunds').addColumn('reference', 'text', primary),
  db.schema.alterTable('testProcessorLedger').addColumn('refundedCents', 'bigint', defaulting(0)),
  db
    .updateTable('testProcessorLedger')
    .set({ refundedCents: sql.ref('amountCents') })
    .where('outcome', '=', 'refunded'),
  db
    .insertInto('testProcessorRefunds')
    .columns(['reference'])
    .expression(db.selectFrom('testProcessorLedger').select('reference').where('outcome', '=', 'refunded')),
];

// A module that took card numbers left no provider's reference, so its charges can only be looked up by staff.
function earlierCharges(db) {
  const charges = db.updateTable('charges');
  return [
    charges.set({ providerRef: sql.ref('reference') }).where('processor', '=', 'test'),
    charges.set({ byHand: 1 }).where('processor', '!=', 'test'),
    charges.set({ state: 'open', inDoubt: 1 }).where('state', '=', 'started').where('byHand', '=', 0),
    charges.set({ state: 'unanswered', inDoubt: 1 }).where('state', '=', 'started'),
    charges.set({ state: 'closed' }).where('state', 'in', ['declined', 'abandoned']),
    charges
      .set({ paidCents: sql.ref('amountCents') })
      .where('state', 'in', ['paid', 'refund_due', 'refunded']),
  ];
}

/** A refund was a state of its charge, and becomes a row of its own. */
async function separateRefunds(db) {
  const charges = await db
    .selectFrom('charges')
    .innerJoin('orders', 'orders.id', 'orderId')
    .selectAll('charges')
    .select(['paymentStatus', 'statusAt', 'refundedAt'])
    .where('state', 'in', ['refund_due', 'refunded'])
    .orderBy('startedAt')
    .execute();

  for (const { reference, orderId, amountCents, byHand, state, ...order } of charges) {
    const kept = await db
      .selectFrom('charges')
      .select('reference')
      .where('orderId', '=', orderId)
      .where('state', '=', 'paid')
      .executeTakeFirst();
    await db
      .updateTable('charges')
      .set({ state: order.paymentStatus === 'paid' && !kept ? 'paid' : 'surplus' })
      .where('reference', '=', reference)
      .execute();

    const sentAt = state === 'refunded' ? order.refundedAt : null;
    const refund = { reference, chargeReference: reference, orderId, amountCents, byHand, sentAt };
    await db
      .insertInto('refunds')
      .values({ ...refund, owedAt: order.statusAt })
      .execute();
    if (sentAt === null) continue;
    await db
      .updateTable('orders')
      .set((eb) => ({ refundedCents: eb('refundedCents', '+', amountCents) }))
      .where('id', '=', orderId)
      .execute();
  }
}
