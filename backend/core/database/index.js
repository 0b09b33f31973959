import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { columnKit } from './columns.js';

const MIGRATIONS = new URL('../migrations/', import.meta.url);

/** Each file is applied once, in name order. Stores remember the name, so a released file never changes. */
async function loadMigrations(engine) {
  const migrations = {};
  for (const file of (await readdir(MIGRATIONS)).filter((name) => /^\d+-[\w-]+\.js$/.test(name))) {
    const { up } = await import(new URL(file, MIGRATIONS));
    migrations[basename(file, '.js')] = { up: (trx) => up(trx, columnKit(engine)) };
  }
  return migrations;
}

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
  const getMigrations = () => loadMigrations(engine);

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
