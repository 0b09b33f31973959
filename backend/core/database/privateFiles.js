import { chmodSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

function tolerating(codes, work) {
  try {
    work();
  } catch (error) {
    if (!codes.includes(error.code)) throw error;
  }
}

/**
 * Leaves a database's file in place and readable by its owner alone, along with its log and kept copies.
 * SQLite gives the files that it makes later the same mode. Other files in the folder are not ours to change.
 */
export function makePrivate(file) {
  const folder = dirname(file);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // A file that exists must not be opened: closing it would drop every lock that this process has on it.
  tolerating(['EEXIST'], () => writeFileSync(file, '', { flag: 'wx', mode: 0o600 }));
  for (const name of readdirSync(folder).filter((name) => name.startsWith(basename(file)))) {
    // Another process may have just removed the log, and a copy may belong to root.
    tolerating(['ENOENT', 'EPERM'], () => chmodSync(join(folder, name), 0o600));
  }
}
