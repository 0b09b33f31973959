import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { seedDemoStore } from '../../backend/demo/seed.js';
import { assembleStore } from '../../backend/server/store.js';
import { settingsFor } from './shop.js';

/** Seeds the demo store once. Each test serves its own copy. Returns the function that removes it. */
export default async function seed() {
  const folder = await mkdtemp(join(tmpdir(), 'supplies-e2e-'));
  const store = await assembleStore(settingsFor(folder));
  await seedDemoStore(store);
  await store.close();
  process.env.SEEDED_STORE = folder;
  return () => rm(folder, { recursive: true, force: true });
}
