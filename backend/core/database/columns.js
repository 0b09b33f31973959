import { sql } from 'kysely';

export const required = (column) => column.notNull();
export const unique = (column) => column.notNull().unique();
export const primary = (column) => column.notNull().primaryKey();
export const defaulting = (value) => (column) => column.notNull().defaultTo(value);
export const partOf = (target) => (column) => column.notNull().references(target).onDelete('cascade');
export const isSet = (column) => sql`${sql.ref(column)} is not null`;

export const index = (db, table, ...columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);

/** The few things that a migration has to spell differently for the two engines. */
export function columnKit(engine) {
  const sqlite = engine === 'sqlite';
  return {
    engine,
    bytes: sqlite ? 'blob' : 'bytea',
    /** Starts a table whose `id` counts up and is never used twice. */
    tableWithId: (db, name) =>
      db.schema
        .createTable(name)
        .addColumn('id', 'integer', (id) =>
          sqlite ? id.primaryKey().autoIncrement() : id.primaryKey().generatedByDefaultAsIdentity(),
        ),
    /** Stores a table's rows in the order of its primary key, where the engine can. */
    clustered: (table) => (sqlite ? table.modifyEnd(sql`without rowid`) : table),
  };
}
