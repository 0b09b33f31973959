import { readSettings } from '../core/settings.js';

/**
 * Opens the store that the environment names for the length of one command. A missing store usually means
 * a forgotten setting, so only a command that can begin a store asks to `create` it.
 */
export async function withStore(work, { create = false } = {}) {
  const { openStore } = await import('../core/store.js');
  const store = await openStore(readSettings(), { create });
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

/** The same, for a command that may refund a card. The rest work without the processor's module or keys. */
export const withCardStore = (work) =>
  withStore(async (store) => {
    const { loadProcessor } = await import('../payments/processor.js');
    store.processor = await loadProcessor(store);
    return work(store);
  }).finally(() => {
    // The module may have left a connection or a timer open.
    setTimeout(() => process.exit(), 100).unref();
  });
