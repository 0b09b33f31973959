import { defaulting, partOf, required } from '../database/columns.js';

export async function up(db) {
  const statements = [
    db.schema.alterTable('orders').addColumn('contactCompany', 'text'),
    db.schema.alterTable('orders').addColumn('returnedToCartAt', 'bigint'),
    // Each phone's latest save, as JSON, so that one sent again is recognised.
    db.schema.alterTable('carts').addColumn('lastSaves', 'text', defaulting('[]')),
    db.schema
      .createTable('withdrawnKeys')
      .addColumn('userId', 'integer', partOf('users.id'))
      .addColumn('idempotencyKey', 'text', required)
      .addPrimaryKeyConstraint('withdrawnKeys_key', ['userId', 'idempotencyKey']),
  ];
  for (const statement of statements) await statement.execute();
}
