import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sqliteFile } from '../core/database/index.js';
import { makePrivate } from '../core/database/privateFiles.js';
import { openStore } from '../core/store.js';
import { changedOrders, countDropped, listRevived } from './comparison.js';
import { writeOrders } from './ordersFile.js';
import { lastIds, reopen } from './reopening.js';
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

async function keepAside(live, time) {
  const keptAs = `${live}.before-restore-${time}`;
  makePrivate(live);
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

/** Gives undefined where the store is too damaged to answer. */
function readIfAble(file, read) {
  try {
    return withDatabase(file, read);
  } catch (error) {
    if (!error.code?.startsWith('SQLITE_')) throw error;
    return undefined;
  }
}

/** Keeps a copy of the store that `backup` is about to replace, and works out what would be lost with it. */
async function retire(settings, backup) {
  const live = sqliteFile(settings.dataDir);
  const time = new Date().toISOString().replace(/[:.]/g, '-');
  checkUnused(live);
  const keptAs = await keepAside(live, time);
  const usedIds = readIfAble(live, lastIds);
  if (!usedIds) return { keptAs };
  // Opening gives it the same tables as the backup. One that cannot be opened may still be readable.
  await openStore(settings, { create: false }).then(
    (store) => store.close(),
    () => {},
  );

  const unfinished = join(dirname(backup), 'orders.csv');
  const undone = readIfAble(live, (database) => {
    database.prepare('attach ? as backup').run(backup);
    return {
      dropped: countDropped(database),
      revived: listRevived(database),
      orderCount: writeOrders(unfinished, changedOrders(database)),
      ordersFile: join(settings.dataDir, `orders-since-backup-${time}.csv`),
    };
  });
  if (undone?.orderCount > 0) await publish(unfinished, undone.ordersFile);
  return { keptAs, undone, usedIds };
}

/** Replaces the store with a backup, keeping the one it replaces. A bad backup changes nothing. */
export async function restore(settings, file) {
  const live = sqliteFile(settings.dataDir);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  return inFolderBeside(live, async (dataDir) => {
    const counts = await prepare({ ...settings, dataDir }, file);
    const backup = sqliteFile(dataDir);
    const { keptAs, undone, usedIds } = existsSync(live) ? await retire(settings, backup) : {};
    const nextNumber = reopen(backup, usedIds);
    // A log left by another store would be replayed into this one.
    for (const suffix of ['-wal', '-shm']) await rm(live + suffix, { force: true });
    await publish(backup, live);
    return { counts, nextNumber, keptAs, undone };
  });
}
