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

async function connect({ databaseUrl, dataDir }, options) {
  const dialect = databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl, options)
    : (await import('./sqlite.js')).sqliteDialect(sqliteFile(dataDir));
  return new Kysely({ dialect });
}

/** Opens the database that the settings name, creating or migrating it as needed. */
export async function openDatabase(settings, { longestSilenceMs } = {}) {
  const engine = settings.databaseUrl ? 'postgres' : 'sqlite';
  const kit = columnKit(engine);
  const getMigrations = async () =>
    Object.fromEntries(Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (trx) => up(trx, kit) }]));

  // A migration may take as long as it needs, so it has a connection of its own.
  const db = await connect(settings);
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  await db.destroy();
  if (error) {
    const place = settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
    throw new Error(`Cannot open the database ${place}: ${error.message || error.code}`, { cause: error });
  }
  return { db: await connect(settings, { longestSilenceMs }), engine };
}
