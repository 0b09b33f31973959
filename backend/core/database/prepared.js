import { memoize, range } from 'es-toolkit';
import { sql } from 'kysely';
import { together } from './together.js';

class Slot {
  constructor(name, row) {
    this.read = row === undefined ? (values) => values[name] : (rows) => rows[row][name];
  }
}

/** The SQL of every query made here so far, which is worth PostgreSQL's keeping a plan for. */
export const preparedSql = new Set();

/** What a query marks its values with. In a statement about several rows, they are those of one `row`. */
function markers(sqlite, row) {
  const slot = (name) => sql.val(new Slot(name, row));
  // PostgreSQL plans afresh for a list whose length it can see, which costs more than finding a few rows.
  const unseen = (name) => sql`(select ${slot(name)}::integer[])::integer[]`;
  const eachId = (name) =>
    (sqlite ? sql`json_each(${slot(name)})` : sql`unnest(${unseen(name)})`).as('value');
  function oneOf(column, name, { fewIds = false } = {}) {
    if (sqlite) return sql`${sql.ref(column)} in (select value from ${eachId(name)})`;
    return sql`${sql.ref(column)} = any(${fewIds ? unseen(name) : slot(name)})`;
  }
  return [slot, oneOf, eachId];
}

function compiledOnce(build) {
  const compiled = {};
  function compile(db, sqlite) {
    const query = build(db, (row) => markers(sqlite, row)).compile();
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
 * A query that is built once and run many times, for paths where building would cost more than running.
 * `build(db, slot, oneOf, eachId)` marks a value with `slot('name')`, and a list with `oneOf('column', 'name')`.
 * `eachId('name')` is a list of ids as a table, whose column is `value`.
 * The result is called as `(store, { name: value })` and gives the rows.
 */
export const prepared = (build) => compiledOnce((db, markersOf) => build(db, ...markersOf()));

function forEachCount(build) {
  const forCount = memoize((count) =>
    compiledOnce((db, markersOf) => build(db, range(count).map(markersOf))),
  );
  return (store, rows) => forCount(rows.length)(store, rows);
}

/**
 * One statement about a few rows, prepared once for each number of them. `build(db, rows)` is given a `slot`
 * function for each row. The result is called as `(store, rows)`, with at least one.
 */
export const preparedForRows = (build) =>
  forEachCount((db, rows) =>
    build(
      db,
      rows.map(([slot]) => slot),
    ),
  );

/** A `prepared` query that gives one value. Callers that ask together share a statement, but never an answer. */
export function preparedValue(build) {
  const select = forEachCount((db, asks) =>
    db.selectNoFrom(asks.map((ask, at) => build(db, ...ask).as(`v${at}`))),
  );
  // More at once would leave this process waiting on one of PostgreSQL's, where several could be working.
  return together(async (store, asks) => Object.values((await select(store, asks))[0]), { mostAtOnce: 4 });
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
