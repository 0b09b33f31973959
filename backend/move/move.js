import { storePlace } from '../core/settings.js';
import { holdSource, listTables } from './source.js';
import { checkTable, copyTable } from './tables.js';
import { fillEmptyDatabase, migrate, withoutForeignKeys } from './target.js';

/** The copy is made and checked at the source's own version, and only then brought up to date. */
async function copyStore({ database, lastMigration }, target, tables, say) {
  await migrate(target, lastMigration);
  const checksums = new Map();
  await withoutForeignKeys(target, async () => {
    for (const table of tables) checksums.set(table, await copyTable(database, target, table, say));
  });
  for (const [table, checksum] of checksums) await checkTable(target, table, checksum, say);
  say('The copy matches the source.');
  await migrate(target);
}

/** Copies the embedded store into an empty PostgreSQL database. Gives how many rows each table had. */
export async function moveToPostgres(settings, say) {
  if (!settings.databaseUrl) {
    throw new Error('Set DATABASE_URL to the empty PostgreSQL database that the store is to move to.');
  }
  const cannotMove = (error) => {
    const cause = error.message || error.code;
    throw new Error(`Cannot move the store to ${storePlace(settings)}: ${cause}.`, { cause: error });
  };

  const source = holdSource(settings.dataDir);
  try {
    const tables = listTables(source.database);
    const fill = (target) => copyStore(source, target, tables, say);
    await fillEmptyDatabase(settings.databaseUrl, fill).catch(cannotMove);
    return Object.fromEntries(tables.map(({ name, count }) => [name, count]));
  } finally {
    source.close();
  }
}
