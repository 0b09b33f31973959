import { sql } from 'kysely';
import { defaulting, index, partOf, required } from '../database/columns.js';

// Until now an order only went forward, so its statuses give the order of its steps whatever the clock did.
const POSITION = sql`row_number() over (partition by "orderId" order by case status
  when 'placed' then 0 when 'processing' then 1 when 'ready_for_pickup' then 2 when 'dispatched' then 2 else 3
  end) - 1`;

export async function up(db, { tableWithId, clustered }) {
  const statements = [
    db.schema.alterTable('orders').addColumn('revision', 'integer', defaulting(1)),
    ...['collectedBy', 'carrier', 'trackingNumber', 'cancelDeclinedNote'].map((column) =>
      db.schema.alterTable('orders').addColumn(column, 'text'),
    ),

    db.schema.alterTable('orderLines').addColumn('orderedQty', 'integer', defaulting(0)),
    db.updateTable('orderLines').set({ orderedQty: sql.ref('qty') }),

    // An unpacked order repeats a status, so the key changes, and SQLite cannot alter a key.
    db.schema
      .createTable('newOrderEvents')
      .addColumn('orderId', 'integer', partOf('orders.id'))
      .addColumn('position', 'integer', required)
      .addColumn('status', 'text', required)
      .addColumn('at', 'bigint', required)
      .addColumn('by', 'text', required)
      .addColumn('note', 'text')
      .addPrimaryKeyConstraint('orderEvents_orderId_position', ['orderId', 'position'])
      .$call(clustered),
    db
      .insertInto('newOrderEvents')
      .columns(['orderId', 'position', 'status', 'at', 'by'])
      .expression(
        db.selectFrom('orderEvents').select(['orderId', POSITION.as('position'), 'status', 'at', 'by']),
      ),
    db.schema.dropTable('orderEvents'),
    db.schema.alterTable('newOrderEvents').renameTo('orderEvents'),

    tableWithId(db, 'shortSupplies')
      .addColumn('orderId', 'integer', partOf('orders.id'))
      .addColumn('variantId', 'integer', required)
      .addColumn('fromQty', 'integer', required)
      .addColumn('qty', 'integer', required)
      // What came off the order's total.
      .addColumn('amountCents', 'bigint', required)
      .addColumn('buyerAsked', 'integer', required)
      .addColumn('at', 'bigint', required)
      .addColumn('by', 'text', required)
      .addColumn('note', 'text'),
    index(db, 'shortSupplies', 'orderId'),
  ];
  for (const statement of statements) await statement.execute();
}
