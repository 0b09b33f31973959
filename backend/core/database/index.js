import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { up as createOfficeTables } from '../../office/migration.js';
import { columnKit } from './columns.js';
import { createShopTables } from './tables.js';

// Applied in name order, once each. Change the schema by adding to this list.
const MIGRATIONS = {
  '001-shop': createShopTables,
  '002-office': createOfficeTables,
};

export const sqliteFile = (dataDir) => join(dataDir, 'store.sqlite');

/** Opens the database that the settings name, creating or migrating it as needed. */
export async function openDatabase({ databaseUrl, dataDir }) {
  const engine = databaseUrl ? 'postgres' : 'sqlite';
  const dialect = databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl)
    : (await import('./sqlite.js')).sqliteDialect(sqliteFile(dataDir));
  const db = new Kysely({ dialect });

  const kit = columnKit(engine);
  const getMigrations = async () =>
    Object.fromEntries(Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (trx) => up(trx, kit) }]));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    await db.destroy();
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new Error(`Cannot open the database ${place}: ${error.message || error.code}`, {
      cause: error,
    });
  }
  return { db, engine };
}
