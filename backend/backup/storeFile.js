// A backup is the embedded store's one SQLite file. Each is made beside its destination and then renamed,
// so that a crash or a full disk never leaves half of one under the real name.
import { mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';

const COUNTED_TABLES = ['products', 'pictures', 'users', 'orders'];

export function withDatabase(file, work) {
  const database = new Database(file, { fileMustExist: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

/** Checks every page of a store's file and counts what it holds. Throws if it is not a whole store. */
export const inspect = (file) =>
  withDatabase(file, (database) => {
    const verdict = database.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(verdict);
    const count = (table) => database.prepare(`select count(*) from ${table}`).pluck().get();
    return Object.fromEntries(COUNTED_TABLES.map((table) => [table, count(table)]));
  });

/** Gives `work` a private folder beside `file`, and removes it afterwards. */
export async function inFolderBeside(file, work) {
  const folder = await mkdtemp(join(dirname(file), '.unfinished-')).catch((error) => {
    const cause = error.code === 'ENOENT' ? 'there is no such folder' : error.code;
    throw new Error(`Cannot write in ${dirname(file)}: ${cause}.`, { cause: error });
  });
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Makes a finished file private and durable, then gives it its real name. */
export async function publish(finished, file) {
  const handle = await open(finished, 'r+');
  try {
    await handle.chmod(0o600);
    await handle.sync();
  } finally {
    await handle.close();
  }
  await rename(finished, file);
}
