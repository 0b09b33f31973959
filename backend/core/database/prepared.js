import { memoize, range } from 'es-toolkit';
import { sql } from 'kysely';

class Slot {
  constructor(name, row) {
    this.read = row === undefined ? (values) => values[name] : (rows) => rows[row][name];
  }
}

/** The SQL of every query made here so far, which is worth PostgreSQL's keeping a plan for. */
export const preparedSql = new Set();

/**
 * A query that is built once and run many times, for paths where building would cost more than running.
 * `build(db, slot, oneOf, eachId)` marks a value with `slot('name')`, and a list with `oneOf('column', 'name')`.
 * `eachId('name')` is a list of ids as a table, whose column is `value`.
 * The result is called as `(store, { name: value })` and gives the rows.
 */
export function prepared(build) {
  const compiled = {};
  const slot = (name, row) => sql.val(new Slot(name, row));

  function compile(db, sqlite) {
    // PostgreSQL plans afresh for a list whose length it can see, which costs more than finding a few rows.
    const unseen = (name) => sql`(select ${slot(name)}::integer[])::integer[]`;
    const eachId = (name) =>
      (sqlite ? sql`json_each(${slot(name)})` : sql`unnest(${unseen(name)})`).as('value');
    function oneOf(column, name, { fewIds = false } = {}) {
      if (sqlite) return sql`${sql.ref(column)} in (select value from ${eachId(name)})`;
      return sql`${sql.ref(column)} = any(${fewIds ? unseen(name) : slot(name)})`;
    }
    const query = build(db, slot, oneOf, eachId).compile();
    preparedSql.add(query.sql);
    return query;
  }

  return async ({ db, engine }, values) => {
    const sqlite = engine === 'sqlite';
    const { sql, query, queryId, parameters: slots } = (compiled[engine] ??= compile(db, sqlite));
    const parameters = slots.map((parameter) => {
      const value = parameter instanceof Slot ? parameter.read(values) : parameter;
      return sqlite && Array.isArray(value) ? JSON.stringify(value) : value;
    });
    return (await db.executeQuery({ sql, query, queryId, parameters })).rows;
  };
}

/**
 * One statement about a few rows, prepared once for each number of them. `build(db, rows)` is given a `slot`
 * function for each row. The result is called as `(store, rows)`, with at least one.
 */
export function preparedForRows(build) {
  const forCount = memoize((count) =>
    prepared((db, slot) => {
      const rows = range(count).map((row) => (name) => slot(name, row));
      return build(db, rows);
    }),
  );
  return (store, rows) => forCount(rows.length)(store, rows);
}

/**
 * A prepared insert, called as `(store, ...rows)`. A column that a row lacks is null, and one not declared here
 * throws. It gives the first row's `returning` columns as stored.
 */
export function preparedInsert(table, columns, { returning = [] } = {}) {
  const declared = new Set(columns);
  const insert = preparedForRows((db, rows) =>
    db
      .insertInto(table)
      .values(rows.map((slot) => Object.fromEntries(columns.map((column) => [column, slot(column)]))))
      .$if(returning.length > 0, (query) => query.returning(returning)),
  );
  return async (store, ...rows) => {
    for (const row of rows) {
      const stray = Object.keys(row).find((column) => !declared.has(column));
      if (stray) throw new Error(`The insert into ${table} does not declare ${stray}.`);
    }
    return (await insert(store, rows))[0];
  };
}
