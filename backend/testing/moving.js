import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { releasedEnvironment } from './released.js';
import { freshEnvironment } from './store.js';

export const MOVE = 'move-to-postgres';
export const EMBEDDED = { DATABASE_URL: '' };

/** The environment of the released store on SQLite, not yet migrated. */
export async function releasedSource(t) {
  const { env, remove } = await releasedEnvironment(EMBEDDED);
  t.after(remove);
  return env;
}

/** The environment that moves a source's store into a new database. */
export async function emptyTarget(t, { DATA_DIR }) {
  const { env, remove } = await freshEnvironment({ DATA_DIR });
  t.after(remove);
  return env;
}

/** A hash of each file in DATA_DIR, by name. */
export async function filesIn({ DATA_DIR }) {
  const hashes = {};
  for (const name of await readdir(DATA_DIR)) {
    hashes[name] = hash('sha256', await readFile(join(DATA_DIR, name)));
  }
  return hashes;
}
