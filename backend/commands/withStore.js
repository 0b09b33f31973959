import { readSettings } from '../core/settings.js';

/**
 * Opens the store that the environment names for the length of one command. A missing store usually means
 * a forgotten setting, so only a command that can begin a store asks to `create` it.
 */
export async function withStore(work, { create = false } = {}) {
  const { assembleStore } = await import('../server/store.js');
  const store = await assembleStore(readSettings(), { create });
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}
