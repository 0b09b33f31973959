import { sql } from 'kysely';

export const EMPTY_LOG = 'pragma wal_checkpoint(truncate)';

/**
 * SQLite's write-ahead log keeps old copies of pages, with whatever has since been deleted from them.
 * This empties it, unless another process is in the middle of reading.
 */
export async function emptyLog(store) {
  if (store.engine === 'sqlite') await store.transact((tx) => sql.raw(EMPTY_LOG).execute(tx.db));
}
