// The PostgreSQL side of a move.
import { Kysely, sql } from 'kysely';
import { migrator } from '../core/database/index.js';
import { lockForMove } from '../core/database/moveLock.js';
import { postgresDialect } from '../core/database/postgres.js';

const listOf = (columns) => sql.join(columns.map((column) => sql.id(column)));

async function checkSuitable(db) {
  const { rows } = await sql`
    select current_setting('server_encoding') as encoding, min(tablename) as "someTable"
    from pg_tables where schemaname = any(current_schemas(false))`.execute(db);
  const [{ encoding, someTable }] = rows;
  if (someTable) throw new Error(`it is not empty (it has a table "${someTable}"). Use a new database`);
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}. Use a UTF8 database`);
}

/**
 * Gives `fill` an empty database in one transaction, so that however the process ends, the database is
 * either whole or still empty.
 */
export async function fillEmptyDatabase(databaseUrl, fill) {
  const pool = new Kysely({ dialect: postgresDialect(databaseUrl) });
  try {
    // Kysely's migrator will not run inside one of Kysely's own transactions.
    await pool.connection().execute(async (db) => {
      await sql`begin`.execute(db);
      await lockForMove(db);
      await checkSuitable(db);
      await fill(db);
      // Without statistics, the first buyers' queries would be planned as if the tables were empty.
      await sql`analyze`.execute(db);
      await sql`commit`.execute(db);
    });
  } finally {
    await pool.destroy();
  }
}

/** Applies the migrations up to `last`, or all that remain. */
export async function migrate(db, last) {
  const migrations = migrator(db, 'postgres', { disableTransactions: true });
  const { error } = await (last ? migrations.migrateTo(last) : migrations.migrateToLatest());
  if (error) throw error;
}

/** Lets `work` add rows in any order. Putting the keys back checks every reference at once. */
export async function withoutForeignKeys(db, work) {
  const { rows: keys } = await sql`
    select relname as "table", conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and pg_table_is_visible(conrelid)`.execute(db);
  for (const { table, name } of keys) await db.schema.alterTable(table).dropConstraint(name).execute();
  await work();
  for (const { table, name, definition } of keys) {
    await sql`alter table ${sql.id(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(db);
  }
}

/** Clears whatever a migration put in a table, and gives the function that adds a batch of rows to it. */
export async function startTable(db, { name, columns }) {
  await db.deleteFrom(name).execute();
  const { rows: described } = await sql`
    select attname, format_type(atttypid, atttypmod) as type
    from pg_attribute where attrelid = quote_ident(${name})::regclass`.execute(db);
  const types = Object.fromEntries(described.map(({ attname, type }) => [attname, sql.raw(type)]));

  // An array for each column keeps the statement short, however many rows there are.
  return (rows) => {
    const arrays = columns.map((column, at) => sql`${rows.map((row) => row[at])}::${types[column]}[]`);
    const values = sql`select * from unnest(${sql.join(arrays)})`;
    return sql`insert into ${sql.id(name)} (${listOf(columns)}) ${values}`.execute(db);
  };
}

/** The last id given out can be above every row's, after a deletion or a restore. */
export async function continueIds(db, { name, key, lastId }) {
  if (!lastId) return;
  await sql`select setval(pg_get_serial_sequence(quote_ident(${name}), ${key[0]}), ${lastId})`.execute(db);
}

/** A table's rows in batches, as `readSource` gives them. */
export async function* readTarget(db, { name, columns, batchSize }) {
  await sql`declare copied no scroll cursor for select ${listOf(columns)} from ${sql.id(name)}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(batchSize)} from copied`.execute(db);
    if (rows.length === 0) break;
    yield rows.map(Object.values);
  }
  await sql`close copied`.execute(db);
}
