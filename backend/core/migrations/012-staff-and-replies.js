import { index, partOf, required } from '../database/columns.js';

export async function up(db, { tableWithId }) {
  const statements = [
    // With no location a sign-in is an administrator's, as all those made until now become.
    db.schema.alterTable('staff').addColumn('locationId', 'integer'),
    // The location whose orders an administrator last chose to see.
    db.schema.alterTable('staff').addColumn('queueLocationId', 'integer'),

    tableWithId(db, 'enquiryReplies')
      .addColumn('enquiryId', 'integer', partOf('enquiries.id'))
      .addColumn('message', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('by', 'text', required),
    index(db, 'enquiryReplies', 'enquiryId'),

    // An administrator's queue counts these on every refresh.
    index(db, 'enquiries', 'status', 'id'),
    index(db, 'users', 'tradingStatus', 'id'),
  ];
  for (const statement of statements) await statement.execute();
}
