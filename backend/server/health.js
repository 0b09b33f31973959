import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { isOutage } from '../core/database/failures.js';
import { readVersions } from '../core/versions.js';

const LEAST_FREE_BYTES = 1024 * 1024;
// More than an order writes, so that the check cannot fit where an order would not.
const TRIAL_BYTES = 256 * 1024;

async function checkFreeSpace(folder) {
  const { bavail, bsize } = await fs.statfs(folder);
  if (bavail * bsize >= LEAST_FREE_BYTES) return;
  throw Object.assign(new Error(`The disk that holds ${folder} is full.`), { code: 'ENOSPC' });
}

const tryWriting = (store) =>
  store.transact(async ({ db }) => {
    await db
      .insertInto('trialWrites')
      .values({ filler: randomBytes(TRIAL_BYTES) })
      .execute();
    await db.deleteFrom('trialWrites').execute();
  });

/**
 * Adds `app.checkHealth()`, which throws unless the store could take an order. Free space does not show a
 * quota, or PostgreSQL's disk, so once the database has failed a request it must also accept a write.
 */
export function addHealthCheck(app, store) {
  let inDoubt = false;
  let trial;
  app.addHook('onError', async (_request, _reply, error) => {
    if (isOutage(error)) inDoubt = true;
  });

  app.decorate('checkHealth', async () => {
    await readVersions(store);
    if (store.engine === 'sqlite') await checkFreeSpace(store.settings.dataDir);
    if (!inDoubt) return;
    await (trial ??= tryWriting(store).finally(() => (trial = null)));
    inDoubt = false;
  });
}
