import { bumpVersion } from '../core/versions.js';

/**
 * Call in the transaction that changed these products or their variants, so that running servers
 * re-read them. Categories are re-read after any call, so a category change needs no ids.
 */
export async function catalogueChanged(tx, productIds = []) {
  const version = await bumpVersion(tx, 'catalogue');
  if (productIds.length === 0) return;
  await tx.db.updateTable('products').set({ version }).where('id', 'in', productIds).execute();
}
