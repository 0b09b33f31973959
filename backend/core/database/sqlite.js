import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';

const LONGEST_WAIT_MS = 10_000;

/**
 * A Kysely dialect for SQLite that never blocks the process on a lock. Writers queue for one
 * connection; while it is mid-transaction, other callers read committed data through a second.
 */
export function sqliteDialect(file) {
  return {
    createDriver: () => new Driver(file),
    createQueryCompiler: () => new Compiler(),
    createAdapter: () => new Adapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Compiler extends SqliteQueryCompiler {
  // A transaction holds the whole database, so the row locks that PostgreSQL needs are left out.
  visitSelectModifier(node) {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
  }
}

/** SQLite's own busy timeout would stop every other request while it waited. */
async function whenUnlocked(attempt) {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  for (;;) {
    try {
      return attempt();
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
      await sleep(1);
    }
  }
}

class Handle {
  #statements = new LRUCache({ max: 400 });

  constructor(file) {
    this.database = new Database(file, { timeout: 0 });
  }

  async configure() {
    for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON']) {
      await whenUnlocked(() => this.database.pragma(pragma));
    }
    // Deleted personal details are overwritten, rather than left in the file's free pages.
    this.database.pragma('secure_delete = ON');
    return this;
  }

  prepare(sql) {
    let statement = this.#statements.get(sql);
    if (!statement) this.#statements.set(sql, (statement = this.database.prepare(sql)));
    return statement;
  }

  run({ sql, parameters = [] }) {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}

class Driver {
  #file;
  #writer;
  #reader;
  #lastInQueue = Promise.resolve();

  constructor(file) {
    this.#file = file;
  }

  async init() {
    mkdirSync(dirname(this.#file), { recursive: true, mode: 0o700 });
    this.#writer = await new Handle(this.#file).configure();
    this.#reader = await new Handle(this.#file).configure();
  }

  async acquireConnection() {
    const connection = {
      endTurn: null,
      executeQuery: async (query) => (connection.endTurn ? this.#writer.run(query) : this.#runAlone(query)),
    };
    return connection;
  }

  async #runAlone(query) {
    const read = await whenUnlocked(() => {
      // The writer's page cache is the warm one, so it serves reads too whenever it is free.
      const handle = this.#writer.database.inTransaction ? this.#reader : this.#writer;
      return handle.prepare(query.sql).readonly ? handle.run(query) : null;
    });
    if (read) return read;

    const endTurn = await this.#takeTurn();
    return whenUnlocked(() => this.#writer.run(query)).finally(endTurn);
  }

  async #takeTurn() {
    const ahead = this.#lastInQueue;
    let endTurn;
    this.#lastInQueue = new Promise((resolve) => (endTurn = resolve));
    await ahead;
    return endTurn;
  }

  async beginTransaction(connection) {
    connection.endTurn = await this.#takeTurn();
    await whenUnlocked(() => this.#writer.run({ sql: 'begin immediate' }));
  }

  async commitTransaction() {
    this.#writer.run({ sql: 'commit' });
  }

  async rollbackTransaction() {
    if (this.#writer.database.inTransaction) this.#writer.run({ sql: 'rollback' });
  }

  async releaseConnection(connection) {
    connection.endTurn?.();
  }

  async destroy() {
    await this.#lastInQueue;
    this.#reader?.database.close();
    this.#writer?.database.close();
  }
}
