import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { sqliteFile } from '../core/database/index.js';
import { openStore } from '../core/store.js';
import { inFolderBeside, inspect, publish, withDatabase } from './storeFile.js';

/** Every open connection holds a shared lock on the file, so the exclusive one is free only when none is. */
function checkUnused(live) {
  try {
    withDatabase(live, (database) =>
      database.exec('pragma busy_timeout = 500; pragma locking_mode = exclusive; begin exclusive; commit'),
    );
  } catch (error) {
    if (error.code === 'SQLITE_BUSY')
      throw new Error('The store is in use. Stop the server, then restore.', { cause: error });
    // A damaged store is what restoring is for.
    if (!/^SQLITE_(NOTADB|CORRUPT)/.test(error.code)) throw error;
  }
}

async function keepAside(live) {
  const keptAs = `${live}.before-restore-${new Date().toISOString().replace(/[:.]/g, '-')}`;
  await copyFile(live, keptAs);
  // Only a damaged store still has a log at this point.
  if (existsSync(`${live}-wal`)) await rename(`${live}-wal`, `${keptAs}-wal`);
  return keptAs;
}

/** Copies a backup into `dataDir`, checks it and brings its tables up to date. */
async function prepare(settings, file) {
  const copy = sqliteFile(settings.dataDir);
  try {
    await copyFile(file, copy);
    await chmod(copy, 0o600);
    const counts = inspect(copy);
    await (await openStore(settings)).close();
    return counts;
  } catch (error) {
    const cause = error.code === 'ENOENT' ? 'there is no such file' : (error.cause ?? error).message;
    throw new Error(`Nothing was changed. ${file} cannot be restored as a backup: ${cause}.`, {
      cause: error,
    });
  }
}

/** Replaces the store with a backup, keeping the one it replaces. A bad backup changes nothing. */
export async function restore(settings, file) {
  const live = sqliteFile(settings.dataDir);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  return inFolderBeside(live, async (dataDir) => {
    const counts = await prepare({ ...settings, dataDir }, file);
    const replacing = existsSync(live);
    if (replacing) checkUnused(live);
    const keptAs = replacing ? await keepAside(live) : null;
    // A log left by another store would be replayed into this one.
    for (const suffix of ['-wal', '-shm']) await rm(live + suffix, { force: true });
    await publish(sqliteFile(dataDir), live);
    return { counts, keptAs };
  });
}
