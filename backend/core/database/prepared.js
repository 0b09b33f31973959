import { sql } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

/**
 * A query that is built once and run many times, for paths where building would cost more than running.
 * `build(db, slot, oneOf)` marks a value with `slot('name')`, and a list with `oneOf('column', 'name')`.
 * The result is called as `(store, { name: value })` and gives the rows.
 */
export function prepared(build) {
  const compiled = {};
  const slot = (name) => sql.val(new Slot(name));

  return async ({ db, engine }, values) => {
    const sqlite = engine === 'sqlite';
    const oneOf = (column, name) =>
      sqlite
        ? sql`${sql.ref(column)} in (select value from json_each(${slot(name)}))`
        : sql`${sql.ref(column)} = any(${slot(name)})`;
    const query = (compiled[engine] ??= build(db, slot, oneOf).compile());

    const parameters = query.parameters.map((parameter) => {
      const value = parameter instanceof Slot ? values[parameter.name] : parameter;
      return sqlite && Array.isArray(value) ? JSON.stringify(value) : value;
    });
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

/** A prepared insert of one row. Its columns are those of the first row given, so pass them all. */
export function preparedInsert(table, { returning = false } = {}) {
  let insert;
  return async (store, row) => {
    insert ??= prepared((db, slot) =>
      db
        .insertInto(table)
        .values(Object.fromEntries(Object.keys(row).map((column) => [column, slot(column)])))
        .$if(returning, (query) => query.returningAll()),
    );
    return (await insert(store, row))[0];
  };
}
