import { buildServer } from './app.js';
import { assembleStore } from './store.js';

// Well inside the app's 15 seconds, so that a buyer gets a 503 rather than a timeout.
const LONGEST_DATABASE_SILENCE_MS = 5000;

function requirePublicUrl({ cardProcessor, publicUrl }) {
  if (!cardProcessor || cardProcessor === 'test' || publicUrl) return;
  throw new Error("Set PUBLIC_URL to the store's address, so that the card processor can send buyers back.");
}

/** Opens a store and listens. `overrides` are those of `assembleStore`. */
export async function startServer(settings, overrides) {
  const store = await assembleStore(settings, {
    longestSilenceMs: LONGEST_DATABASE_SILENCE_MS,
    ...overrides,
  });
  let app;
  let closing;
  const close = () =>
    (closing ??= (async () => {
      await app?.close();
      await store.close();
    })());
  try {
    requirePublicUrl(settings);
    app = await buildServer(store, overrides);
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await close();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.port} is in use. Set PORT to another.`, { cause: error });
  }
  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  return { url: `http://${host}:${app.server.address().port}`, store, app, close };
}
