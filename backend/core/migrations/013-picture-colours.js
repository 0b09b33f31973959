import { defaulting } from '../database/columns.js';

export async function up(db) {
  // By picture id, the option value that the picture shows.
  await db.schema.alterTable('products').addColumn('pictureColours', 'text', defaulting('{}')).execute();
}
