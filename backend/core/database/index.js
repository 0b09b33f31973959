import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Kysely, Migrator, sql } from 'kysely';
import { storePlace } from '../settings.js';
import { columnKit } from './columns.js';
import { checkNoMove } from './moveLock.js';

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

export const migrator = (db, engine, options) =>
  new Migrator({ db, provider: { getMigrations: () => loadMigrations(engine) }, ...options });

export const sqliteFile = (dataDir) => join(dataDir, 'store.sqlite');

async function connect({ databaseUrl, dataDir }, options) {
  const dialect = databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl, options)
    : (await import('./sqlite.js')).sqliteDialect(sqliteFile(dataDir));
  return new Kysely({ dialect });
}

/** Looks without making a file or a table. */
async function holdsStore(db, { databaseUrl, dataDir }) {
  if (!databaseUrl) return statSync(sqliteFile(dataDir), { throwIfNoEntry: false })?.size > 0;
  const { rows } = await sql`select to_regclass('versions') as found`.execute(db);
  return rows[0].found !== null;
}

/** Opens and migrates the database that the settings name. A missing one is made, unless `create` is false. */
export async function openDatabase(settings, { create = true, longestSilenceMs } = {}) {
  const engine = settings.databaseUrl ? 'postgres' : 'sqlite';
  const place = storePlace(settings);
  const cannotOpen = (error) => {
    throw new Error(`Cannot open the database at ${place}: ${error.message || error.code}`, { cause: error });
  };

  // A migration may take as long as it needs, so it has a connection of its own.
  const db = await connect(settings);
  try {
    if (engine === 'postgres') await checkNoMove(db).catch(cannotOpen);
    if (!create && !(await holdsStore(db, settings).catch(cannotOpen))) {
      throw new Error(`There is no store at ${place}. Set DATA_DIR or DATABASE_URL as the server has it.`);
    }
    const { error } = await migrator(db, engine).migrateToLatest();
    if (error) cannotOpen(error);
  } finally {
    await db.destroy();
  }
  return { db: await connect(settings, { longestSilenceMs }), engine };
}
