import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { EMPTY_LOG } from './log.js';
import { makePrivate } from './privateFiles.js';

const LONGEST_WAIT_MS = 10_000;

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // Deleted personal details are overwritten, rather than left in the file's free pages.
  'secure_delete = ON',
  'temp_store = MEMORY',
  'cache_size = -32000',
  'wal_autocheckpoint = 4000',
];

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
async function whenUnlocked(attempt, waitingSince = performance.now()) {
  const deadline = waitingSince + LONGEST_WAIT_MS;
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
    for (const pragma of PRAGMAS) await whenUnlocked(() => this.database.pragma(pragma));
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
  #batch;
  #lastInQueue = Promise.resolve();

  constructor(file) {
    this.#file = file;
  }

  async init() {
    makePrivate(this.#file);
    this.#writer = await new Handle(this.#file).configure();
    this.#reader = await new Handle(this.#file).configure();
  }

  async acquireConnection() {
    const connection = {
      endTurn: null,
      executeQuery: async (query) => (connection.endTurn ? this.#runInBatch(query) : this.#runAlone(query)),
    };
    return connection;
  }

  #runInBatch(query) {
    if (query.sql !== EMPTY_LOG) return this.#writer.run(query);
    // It cannot run inside a transaction, and a busy server is outside one only just after a commit.
    this.#batch.emptiesLog = true;
    return { rows: [] };
  }

  async #runAlone(query) {
    const arrivedAt = performance.now();
    const read = await whenUnlocked(() => {
      // The writer's page cache is the warm one, so it serves reads too whenever it is free.
      const handle = this.#writer.database.inTransaction ? this.#reader : this.#writer;
      return handle.prepare(query.sql).readonly ? handle.run(query) : null;
    });
    if (read) return read;

    const endTurn = await this.#takeTurn();
    const joined = this.#writer.database.inTransaction && this.#batch;
    const result = await whenUnlocked(() => this.#writer.run(query), arrivedAt).finally(endTurn);
    if (joined) await joined.committed;
    return result;
  }

  async #takeTurn() {
    const ahead = this.#lastInQueue;
    let endTurn;
    this.#lastInQueue = new Promise((resolve) => (endTurn = resolve));
    await ahead;
    return endTurn;
  }

  async beginTransaction(connection) {
    const arrivedAt = performance.now();
    connection.endTurn = await this.#takeTurn();
    if (!this.#writer.database.inTransaction) {
      await whenUnlocked(() => this.#writer.run({ sql: 'begin immediate' }), arrivedAt);
      this.#startBatch();
    }
    connection.batch = this.#batch;
    this.#writer.run({ sql: 'savepoint one' });
  }

  /**
   * Flushing to disk costs more than the rest of an order, so the transactions that arrive in one turn of
   * the event loop run as savepoints and share a commit. None of them returns until it is on disk.
   */
  #startBatch() {
    const batch = (this.#batch = {});
    batch.committed = nextTurn().then(async () => {
      const endTurn = await this.#takeTurn();
      try {
        // A full or failing disk makes SQLite roll back the whole batch, and another may have begun since.
        if (this.#batch !== batch)
          throw Object.assign(new Error('The write was lost.'), { code: 'SQLITE_IOERR' });
        this.#commit();
        if (batch.emptiesLog) this.#emptyLog();
      } finally {
        endTurn();
      }
    });
    batch.committed.catch(() => {});
  }

  #commit() {
    try {
      this.#writer.run({ sql: 'commit' });
    } finally {
      if (this.#writer.database.inTransaction) this.#writer.run({ sql: 'rollback' });
    }
  }

  #emptyLog() {
    try {
      this.#writer.run({ sql: EMPTY_LOG });
    } catch {
      // The batch is safe in the log, so a disk too full to take it from there must not fail its callers.
    }
  }

  async commitTransaction(connection) {
    this.#writer.run({ sql: 'release one' });
    await this.releaseConnection(connection);
    await connection.batch.committed;
  }

  async rollbackTransaction(connection) {
    if (!connection.endTurn || !connection.batch || !this.#writer.database.inTransaction) return;
    this.#writer.run({ sql: 'rollback to one' });
    this.#writer.run({ sql: 'release one' });
    await this.releaseConnection(connection);
    // A refusal may rest on what others in the batch wrote, so it too waits until that can be read.
    await connection.batch.committed;
  }

  async releaseConnection(connection) {
    connection.endTurn?.();
    connection.endTurn = null;
  }

  async destroy() {
    await this.#lastInQueue;
    await this.#batch?.committed.catch(() => {});
    this.#reader?.database.close();
    this.#writer?.database.close();
  }
}
