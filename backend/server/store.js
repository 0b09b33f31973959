import { openStore } from '../core/store.js';
import { loadProcessor } from '../payments/processor.js';

/** The store with its card processor. `processor` replaces the one that CARD_PROCESSOR names. */
export async function assembleStore(settings, { processor, ...opening } = {}) {
  const store = await openStore(settings, opening);
  try {
    return Object.assign(store, { processor: processor ?? (await loadProcessor(store)) });
  } catch (error) {
    await store.close();
    throw error;
  }
}
