import { realpathSync, statSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { sqliteFile } from '../core/database/index.js';
import { openStore } from '../core/store.js';
import { inFolderBeside, inspect, publish, withDatabase } from './storeFile.js';

/** Only an earlier backup is replaced. Orders are never deleted, so one with more of them is not earlier. */
function checkReplaceable(file, live, counts) {
  const refusal = (reason) => new Error(`${file} ${reason}. Choose another file name.`);
  const target = join(realpathSync(dirname(file)), basename(file));
  if (['', '-wal', '-shm'].some((suffix) => target === realpathSync(live) + suffix)) {
    throw refusal('is part of the store itself');
  }
  const existing = statSync(file, { throwIfNoEntry: false });
  if (!existing) return;
  if (!existing.isFile()) throw refusal('is not a file');
  if (existing.size === 0) return;

  let earlier;
  try {
    earlier = inspect(file);
  } catch {
    throw refusal('already exists and is not a backup');
  }
  if (earlier.orders > counts.orders || (earlier.products > 0 && counts.products === 0)) {
    throw refusal(`holds more than the store at ${live} does, so it has been left alone`);
  }
}

/** Copies the store as it stood at one instant, without holding up a server that is using it. */
export async function backUp(settings, file) {
  await (await openStore(settings, { create: false })).close();
  const live = sqliteFile(settings.dataDir);
  return inFolderBeside(file, async (folder) => {
    const copy = join(folder, 'backup');
    withDatabase(live, (database) => database.prepare('vacuum into ?').run(copy));
    const counts = inspect(copy);
    checkReplaceable(file, live, counts);
    await publish(copy, file);
    return counts;
  });
}
