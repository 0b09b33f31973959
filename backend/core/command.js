import { readSettings } from './settings.js';

/**
 * Opens the store that the environment names for the length of one command. A missing store usually means
 * a forgotten setting, so only a command that can begin a store asks to `create` it.
 */
export async function withStore(work, { create = false } = {}) {
  const { openStore } = await import('./store.js');
  const store = await openStore(readSettings(), { create });
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

/** Lets a server finish the requests in flight before the process ends. */
export function closeOnSignal(server) {
  const signals = ['SIGINT', 'SIGTERM'];
  const close = () => {
    // With no listener left, a second signal ends the process at once.
    for (const signal of signals) process.off(signal, close);
    return server.close();
  };
  for (const signal of signals) process.on(signal, close);
}
