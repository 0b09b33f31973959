import { sql } from 'kysely';
import { index } from '../database/columns.js';

export async function up(db) {
  await index(db, 'products', 'categoryId').execute();
  await index(db, 'variants', 'priceCents', 'productId').where(sql.ref('priceCents'), '=', 0).execute();
}
