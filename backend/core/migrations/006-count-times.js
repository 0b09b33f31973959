import { index, primary, required } from '../database/columns.js';

export async function up(db) {
  const statements = [
    // `times` lists [countedAt, [locationId, …]] pairs. A figure that is not listed has never been counted.
    db.schema
      .createTable('stockCountTimes')
      .addColumn('variantId', 'integer', primary)
      .addColumn('times', 'text', required),
    db.schema
      .createTable('locationCounts')
      .addColumn('locationId', 'integer', primary)
      .addColumn('countedAt', 'bigint', required),
    // Set on an upload for which staff gave no count time.
    db.schema.alterTable('importRuns').addColumn('savedAt', 'bigint'),
    index(db, 'importRuns', 'fileHash'),
  ];
  for (const statement of statements) await statement.execute();
}
