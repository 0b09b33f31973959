import { openDatabase } from './database/index.js';
import { systemClock } from './time.js';

const consoleLog = { error: (details, message) => console.error(message, details.err) };

/**
 * Opens the store that every service takes as its first argument.
 * `clock` replaces the system's. The other options are those of `openDatabase`.
 */
export async function openStore(settings, { clock = systemClock, ...opening } = {}) {
  const { db, engine } = await openDatabase(settings, opening);
  return {
    db,
    engine,
    settings,
    clock,
    log: consoleLog,
    /** What this process remembers between requests. All of it can be rebuilt from the database. */
    memory: new Map(),
    /**
     * Runs `work` in one transaction, giving it a store whose `db` is that transaction.
     * Called on such a store, it joins the transaction, so services can be combined.
     */
    transact(work) {
      if (this.db.isTransaction) return work(this);
      return db.transaction().execute((trx) => work({ ...this, db: trx }));
    },
    close: () => db.destroy(),
  };
}

/** The one value that a store keeps in memory under `key`, made on first use. */
export function remembered(store, key, create) {
  if (!store.memory.has(key)) store.memory.set(key, create());
  return store.memory.get(key);
}
