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

/** A prepared insert of one row. A column that the row lacks is null, and one not declared here throws. */
export function preparedInsert(table, columns, { returning = false } = {}) {
  const blank = Object.fromEntries(columns.map((column) => [column, null]));
  const insert = prepared((db, slot) =>
    db
      .insertInto(table)
      .values(Object.fromEntries(columns.map((column) => [column, slot(column)])))
      .$if(returning, (query) => query.returningAll()),
  );
  return async (store, row) => {
    const stray = Object.keys(row).find((column) => !Object.hasOwn(blank, column));
    if (stray) throw new Error(`The insert into ${table} does not declare ${stray}.`);
    return (await insert(store, { ...blank, ...row }))[0];
  };
}
