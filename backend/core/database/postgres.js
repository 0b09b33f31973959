import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { isOutdatedPlan } from './failures.js';
import { preparedSql } from './prepared.js';

const { INT8, NUMERIC } = pg.types.builtins;

// Times, counts and sums all fit a JavaScript number, and SQLite returns them as one.
const types = {
  getTypeParser: (type, format) =>
    type === INT8 || type === NUMERIC ? Number : pg.types.getTypeParser(type, format),
};

/** Names each prepared query, so that PostgreSQL parses and plans it once a connection. Kysely sends no names. */
class NamingClient extends pg.Client {
  #names = new Map();
  #named = 0;

  query(text, values, ...rest) {
    if (!preparedSql.has(text)) return super.query(text, values, ...rest);
    if (!this.#names.has(text)) this.#names.set(text, `q${++this.#named}`);
    return super.query({ name: this.#names.get(text), text, values }).catch((error) => {
      if (isOutdatedPlan(error)) this.#names.clear();
      throw error;
    });
  }
}

/** With `longestSilenceMs`, a connection in use that hears nothing for that long is given up as lost. */
export function postgresDialect(connectionString, { longestSilenceMs = 0 } = {}) {
  const pool = new pg.Pool({
    Client: NamingClient,
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: 3000,
    keepAlive: true,
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails the query that is using it, and the pool then opens another.
  // Without these listeners it would end the process as well.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', () => {});
    client.connection.stream.on('timeout', () => client.connection.stream.destroy());
  });
  // pg's own query timeout would hand the stuck connection, and its open transaction, to the next caller.
  pool.on('acquire', (client) => client.connection.stream.setTimeout(longestSilenceMs));
  pool.on('release', (_error, client) => client.connection.stream.setTimeout(0));
  return new PostgresDialect({ pool });
}
