// What a backup needs before it can trade again, since the world has moved on from it.
import { orderNumberOf } from '../orders/numbers.js';
import { withDatabase } from './storeFile.js';

const SKIPPED_ORDER_NUMBERS = 10_000;

// Any of these may have been ended since, for a reason that the backup does not know.
const CREDENTIAL_TABLES = ['sessions', 'staffSessions', 'paymentSessions', 'resetCodes'];

/** The last id that each table gave out. */
export const lastIds = (database) =>
  Object.fromEntries(database.prepare('select name, seq from sqlite_sequence').raw().all());

/**
 * Ends every session, and moves ids past those that the replaced store `used`, which phones still hold.
 * Order numbers go further, to clear any that neither store knows of. Gives the next order's number.
 */
export const reopen = (file, used = {}) =>
  withDatabase(file, (database) => {
    for (const table of CREDENTIAL_TABLES) database.exec(`delete from ${table}`);

    const last = { orders: 0, ...lastIds(database) };
    for (const [table, id] of Object.entries(used)) last[table] = Math.max(last[table] ?? 0, id);
    last.orders += SKIPPED_ORDER_NUMBERS;
    database.exec('delete from sqlite_sequence');
    const insert = database.prepare('insert into sqlite_sequence values (?, cast(? as integer))');
    for (const entry of Object.entries(last)) insert.run(entry);
    // Closing would do this too, but would say nothing if the disk were too full for it.
    database.pragma('wal_checkpoint(truncate)');
    return orderNumberOf(last.orders + 1);
  });
