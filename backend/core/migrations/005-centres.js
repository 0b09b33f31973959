import { defaulting } from '../database/columns.js';

export async function up(db) {
  await db.schema.alterTable('centres').addColumn('openDates', 'text', defaulting('[]')).execute();
  await db.schema.alterTable('centres').addColumn('active', 'integer', defaulting(1)).execute();
}
