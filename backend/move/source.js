// The SQLite side of a move. It is read as it stands, since opening it as a store would migrate it.
import { statSync } from 'node:fs';
import Database from 'better-sqlite3';
import { clamp } from 'es-toolkit';
import { sqliteFile } from '../core/database/index.js';

const BATCH_ROWS = 5000;
const BATCH_BYTES = 4_000_000;

const hasContents = (file) => statSync(file, { throwIfNoEntry: false })?.size > 0;

/** A locking mode takes effect with the next transaction. */
const setLocking = (database, mode) =>
  database.exec(`pragma locking_mode = ${mode}; begin exclusive; commit`);

/** The last connection to close folds the log into the file, unless that connection is read-only. */
function closeKeepingLog(database) {
  setLocking(database, 'normal');
  const last = new Database(database.name, { readonly: true });
  last.pragma('schema_version');
  database.close();
  last.close();
}

/** Opens the store and keeps every other process out of it until `close`. */
export function holdSource(dataDir) {
  const file = sqliteFile(dataDir);
  if (!hasContents(file)) {
    throw new Error(`There is no store at ${dataDir}. Set DATA_DIR as the server has it.`);
  }
  // A server that was killed leaves its latest orders in the log.
  const hasLog = hasContents(`${file}-wal`);
  const database = new Database(file, { fileMustExist: true, timeout: 500 });
  try {
    // This comes first: a connection that is exclusive before its first read can never go back.
    const lastMigration = database.prepare('select max(name) from kysely_migration').pluck().get();
    setLocking(database, 'exclusive');
    return { database, lastMigration, close: () => (hasLog ? closeKeepingLog(database) : database.close()) };
  } catch (error) {
    database.close();
    const trouble = error.code?.startsWith('SQLITE_BUSY')
      ? 'is in use. Stop the server, then move it'
      : `cannot be read: ${error.message}`;
    throw new Error(`The store at ${dataDir} ${trouble}.`, { cause: error });
  }
}

function describeTable(database, name) {
  // This leaves out generated columns, which PostgreSQL works out for itself.
  const described = database.pragma(`table_info("${name}")`);
  const columns = described.map((column) => column.name);
  const rowBytes = columns.map((column) => `ifnull(octet_length("${column}"), 0)`).join(' + ');
  const { count, widest } = database
    .prepare(`select count(*) as count, max(${rowBytes}) as widest from "${name}"`)
    .get();
  return {
    name,
    columns,
    count,
    key: described.filter((column) => column.pk).map((column) => column.name),
    lastId: database.prepare('select seq from sqlite_sequence where name = ?').pluck().get(name),
    batchSize: clamp(Math.floor(BATCH_BYTES / widest), 1, BATCH_ROWS),
  };
}

/** Every table of data. A search index is a virtual table, and PostgreSQL's triggers build its own. */
export const listTables = (database) =>
  database
    .pragma('main.table_list')
    .filter(({ name, type }) => type === 'table' && !/^(sqlite|kysely)_/.test(name))
    .map(({ name }) => name)
    .sort()
    .map((name) => describeTable(database, name));

/** A table's rows, each a list of values in the order of its `columns`. */
export function* readSource(database, { name, columns, batchSize }) {
  const query = database.prepare(`select ${columns.map((column) => `"${column}"`)} from "${name}"`);
  let batch = [];
  for (const row of query.raw().iterate()) {
    if (batch.push(row) < batchSize) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}
